import type { AppData } from './app-data';
import type { Timetable } from './schemas';
import { serializeContent } from './timetable-draft';

type MergeInput = {
  /** The empty data that was shown while storage was unreadable. */
  base: AppData;
  /** `base` with the user's edits. */
  edited: AppData;
  /** The data that storage returned on a later read. */
  stored: AppData;
};

/** Three-way merge that keeps all of `stored` and adds each timetable and setting that the user changed in `edited`. */
export function mergeData({ base, edited, stored }: MergeInput): AppData {
  if (edited === base) return stored;

  // A backup that was restored into `edited` can repeat the timetables of `stored`, or only their identifiers.
  const isStored = (timetable: Timetable): boolean =>
    stored.timetables.some(
      (other) => other.id === timetable.id && serializeContent(stored, other) === serializeContent(edited, timetable),
    );
  const isEdited = (timetable: Timetable): boolean =>
    !base.timetables.includes(timetable) || edited.sessions.some(({ timetableId }) => timetableId === timetable.id);
  const changedTimetables = edited.timetables.filter((timetable) => isEdited(timetable) && !isStored(timetable));
  const isChanged = (timetableId: string): boolean => changedTimetables.some(({ id }) => id === timetableId);
  const storedIds = new Set([...stored.timetables, ...stored.sessions].map(({ id }) => id));
  const getUniqueId = (id: string): string => (storedIds.has(id) ? `${id}-${base.settings.activeTimetableId}` : id);
  const pickValue = <Value>(select: (data: AppData) => Value): Value =>
    select(edited) === select(base) ? select(stored) : select(edited);

  const { activeTimetableId, remindTimetableIds } = edited.settings;
  const timetables = changedTimetables.map((timetable) => ({ ...timetable, id: getUniqueId(timetable.id) }));
  const sessions = edited.sessions
    .filter(({ timetableId }) => isChanged(timetableId))
    .map((session) => ({
      ...session,
      id: getUniqueId(session.id),
      timetableId: getUniqueId(session.timetableId),
    }));
  const vacations = edited.vacations
    .filter(({ timetableId }) => isChanged(timetableId))
    .map((entry) => ({ ...entry, timetableId: getUniqueId(entry.timetableId) }));
  return {
    timetables: [...stored.timetables, ...timetables],
    sessions: [...stored.sessions, ...sessions],
    vacations: [...stored.vacations, ...vacations],
    wallpaper: { ...pickValue((data) => data.wallpaper), photoUri: pickValue((data) => data.wallpaper.photoUri) },
    settings: {
      leadMin: pickValue((data) => data.settings.leadMin),
      reminderScope: pickValue((data) => data.settings.reminderScope),
      activeTimetableId: isChanged(activeTimetableId)
        ? getUniqueId(activeTimetableId)
        : stored.settings.activeTimetableId,
      remindTimetableIds: [
        ...stored.settings.remindTimetableIds,
        ...remindTimetableIds.filter(isChanged).map(getUniqueId),
      ],
      dismissedReminderBannerIds: [
        ...stored.settings.dismissedReminderBannerIds,
        ...edited.settings.dismissedReminderBannerIds.map(getUniqueId),
      ],
    },
  };
}
