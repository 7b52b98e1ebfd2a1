import { isScheduleEmpty } from '@/domain/schedule/empty-schedule';
import { isTermOver } from '@/domain/schedule/term-status';
import type { Schedule, Term } from '@/domain/schedule/types';
import { addDays, DAYS_PER_WEEK, getLatestDate, getLocalDate, getMonday, type IsoDate } from '@/domain/time/date';

import { type AppData, getActiveTimetable, type Timetable, type TimetableDraft } from './app-data';
import type { EditResult } from './edit-error';
import { removeDanglingIds, setTimetableReminded } from './settings-edits';
import { setTermBound } from './term-edits';
import { addTimetable, applyHandover, updateTimetable } from './timetable-edits';

// The rule for reminders: adding, updating or deleting a timetable changes no other timetable's. The one exception is a
// handover, which the user chooses and which deleting the new term in time takes back.

/** What the user chooses for a timetable that is added beside others. */
export type StartOptions = {
  /** Null starts it today, and stores no first day. */
  startDate: IsoDate | null;
  /** The timetable whose term ends on the day before `startDate`. */
  previousTimetableId: string | null;
  isReminded: boolean;
};

type NewTimetableFields = Partial<Pick<Timetable, 'kind' | 'label' | 'baseline'>>;

/** Returns the timetable with classes that a new own term would follow: the active one, or else a reminded own one. */
export function findPreviousTerm(data: AppData): Timetable | undefined {
  const remindedTimetables = data.timetables.filter(({ id }) => data.settings.remindTimetableIds.includes(id));
  return [getActiveTimetable(data), ...remindedTimetables.reverse()].find(
    ({ kind, schedule }) => kind === 'own' && schedule.sessions.length > 0,
  );
}

/** Returns the timetable that took over from `timetable`, or else the same person's that starts after its last class. */
export function findNextTerm({ timetables }: AppData, timetable: Timetable): Timetable | undefined {
  const { id, label, schedule } = timetable;
  const laterTimetables = timetables.slice(timetables.findIndex((other) => other.id === id) + 1);
  return (
    laterTimetables.find(({ handover }) => handover?.timetableId === id) ??
    laterTimetables.find((other) => {
      const { startDate } = other.schedule.term;
      return other.label === label && startDate !== null && isTermOver(schedule, startDate);
    })
  );
}

/** Returns the active timetable when the user has added it and it has no classes yet. */
export function findUnfilledTimetable(data: AppData): Timetable | undefined {
  const timetable = getActiveTimetable(data);
  return timetable !== data.timetables[0] && timetable.schedule.sessions.length === 0 ? timetable : undefined;
}

/** Returns the first day of the term after `schedule`: the end of its vacation, or the Monday after its last day. */
export function suggestNextTermStart({ vacation, term }: Schedule, today: IsoDate): IsoDate {
  const lastDate = getLatestDate(today, term.endDate);
  return vacation?.resumeDate ?? addDays(getMonday(lastDate), DAYS_PER_WEEK);
}

/** Returns true when `term` starts before `startDate` and would still run on it. */
export function canHandOver(term: Term, startDate: IsoDate): boolean {
  return (
    (term.startDate === null || term.startDate < startDate) && (term.endDate === null || term.endDate >= startDate)
  );
}

/** Adds `draft` as the active timetable, and applies `options`. */
export function startTimetable(
  data: AppData,
  draft: TimetableDraft,
  { startDate, previousTimetableId, isReminded, ...fields }: StartOptions & NewTimetableFields,
  now: Date,
): EditResult<AppData> {
  const schedule = startDate === null ? draft.schedule : setTermBound(draft.schedule, 'startDate', startDate);
  const result = addTimetable(data, { ...draft, schedule }, fields, now);
  if (!result.ok) return result;

  const timetableId = result.value.settings.activeTimetableId;
  const addedData = setTimetableReminded(result.value, timetableId, isReminded);
  const firstDate = startDate ?? getLocalDate(now);
  const previous = data.timetables.find(({ id }) => id === previousTimetableId);
  if (!previous || !canHandOver(previous.schedule.term, firstDate)) return { ok: true, value: addedData };
  const handover = {
    timetableId: previous.id,
    originalEndDate: previous.schedule.term.endDate,
    endDate: addDays(firstDate, -1),
  };
  return { ok: true, value: applyHandover(updateTimetable(addedData, timetableId, { handover }), handover) };
}

/** Removes the timetable of a fresh install, if it is still untouched, once it has been joined by the first import. */
export function removeUntouchedTimetable(data: AppData, defaultName: string): AppData {
  const [first, ...otherTimetables] = data.timetables;
  const isUntouched =
    first?.name === defaultName &&
    first.label === null &&
    first.deletedSessions.length === 0 &&
    isScheduleEmpty(first.schedule);
  return isUntouched && otherTimetables.length === 1
    ? removeDanglingIds({ ...data, timetables: otherTimetables })
    : data;
}
