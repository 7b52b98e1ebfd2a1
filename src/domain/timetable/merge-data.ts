import { type AppData, findTimetable, type Timetable } from './app-data';
import { isSameContent } from './same-content';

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
    stored.timetables.some((other) => other.id === timetable.id && isSameContent(other, timetable));
  const changedTimetables = edited.timetables.filter(
    (timetable) => !base.timetables.includes(timetable) && !isStored(timetable),
  );
  const isChanged = (timetableId: string): boolean => changedTimetables.some(({ id }) => id === timetableId);
  const getUniqueId = (id: string): string =>
    findTimetable(stored, id) ? `${id}-${base.settings.activeTimetableId}` : id;
  const pickValue = <Value>(select: (data: AppData) => Value): Value =>
    select(edited) === select(base) ? select(stored) : select(edited);
  const { activeTimetableId, remindTimetableIds } = edited.settings;

  return {
    timetables: [
      ...stored.timetables,
      ...changedTimetables.map((timetable) => ({ ...timetable, id: getUniqueId(timetable.id) })),
    ],
    wallpaper: { ...pickValue((data) => data.wallpaper), photoUri: pickValue((data) => data.wallpaper.photoUri) },
    settings: {
      ...stored.settings,
      leadMin: pickValue((data) => data.settings.leadMin),
      reminderScope: pickValue((data) => data.settings.reminderScope),
      hasEveningSummary: pickValue((data) => data.settings.hasEveningSummary),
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
