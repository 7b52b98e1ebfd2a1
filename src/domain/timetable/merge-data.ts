import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';

import { type AppData, findTimetable, getActiveTimetable, type Timetable } from './app-data';
import { addDaysOff } from './days-off';
import { mergeTerm } from './merge/merge-schedules';
import { isSameContent } from './same-content';
import { updateTimetable } from './timetable-edits';
import { setVacation } from './vacation';

type MergeInput = {
  /** The empty data that was shown while storage was unreadable. */
  base: AppData;
  /** `base` with the user's edits. */
  edited: AppData;
  /** The data that storage returned on a later read. */
  stored: AppData;
};

/**
 * Term dates, days off and a vacation that were set on the placeholder, while it had no class, were meant for the
 * timetable that could not be read. This moves them there.
 */
function moveBreaksToStored({ base, edited, stored }: MergeInput): MergeInput {
  const [original] = base.timetables;
  const placeholder = original && findTimetable(edited, original.id);
  if (!placeholder || placeholder === original || placeholder.schedule.sessions.length > 0)
    return { base, edited, stored };

  const { term, daysOff, vacation } = placeholder.schedule;
  const target = getActiveTimetable(stored);
  const schedule = {
    ...daysOff.reduce(addDaysOff, target.schedule),
    term: mergeTerm({ baseline: EMPTY_SCHEDULE.term, current: target.schedule.term, incoming: term }),
  };
  const storedWithDaysOff = updateTimetable(stored, target.id, { schedule });
  const remainder = { ...placeholder.schedule, term: EMPTY_SCHEDULE.term, daysOff: [], vacation: null };
  const hasOtherEdits = !isSameContent(original, { ...placeholder, schedule: remainder });
  return {
    base,
    edited: {
      ...edited,
      timetables: edited.timetables.filter((timetable) => hasOtherEdits || timetable !== placeholder),
    },
    stored: vacation
      ? setVacation(storedWithDaysOff, target.id, vacation.startDate, vacation.resumeDate)
      : storedWithDaysOff,
  };
}

/** Three-way merge that keeps all of `stored` and adds each timetable and setting that the user changed in `edited`. */
export function mergeData(input: MergeInput): AppData {
  if (input.edited === input.base) return input.stored;
  const { base, edited, stored } = moveBreaksToStored(input);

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
