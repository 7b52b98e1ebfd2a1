import { memoize } from '@/domain/common/memoize';
import { addDays, type DateRange, getLatestDate, getWeekday, type IsoDate, type Weekday } from '@/domain/time/date';
import { intersectDateRanges, mergeDateRanges } from '@/domain/time/date-ranges';
import { areRangesOverlapping, type TimeRange } from '@/domain/time/minutes';

import { findClosure } from './closures';
import { type DayType, isOnDayType, isRepeating } from './recurrence';
import { resolveDay } from './resolve-day';
import { getRotationIndex, listRotationIndexes } from './rotation';
import { getWeekdayPeriods, resolveTime } from './session-time';
import type {
  ClassSession,
  Occurrence,
  PeriodTimes,
  RepeatingRecurrence,
  Schedule,
  SessionDraft,
  SessionTime,
} from './types';

/** `session` is in the way at `range`. `weekday` and `rotationIndex` are null when they do not narrow the dates. */
export type Overlap = DayType & { session: ClassSession; range: TimeRange };

/** Each weekday meets each rotation day that it ever meets within this many days, breaks included. */
const COMPARED_DAY_COUNT = 366;

function findWeekday(recurrences: RepeatingRecurrence[]): Weekday | null {
  return recurrences.find((recurrence) => recurrence.kind === 'weekday')?.weekday ?? null;
}

/** Returns the dates from the term's first day that are within every course of `recurrences`. */
function listSharedRanges({ term, rotation }: Schedule, recurrences: RepeatingRecurrence[]): DateRange[] {
  const courses = recurrences.flatMap(({ dateRanges }) => (dateRanges ? [mergeDateRanges(dateRanges)] : []));
  if (courses.length > 0)
    return courses
      .reduce(intersectDateRanges)
      .map(({ startDate, endDate }) => ({ startDate: getLatestDate(startDate, term.startDate), endDate }));
  const startDate = term.startDate ?? rotation?.anchors.at(-1)?.date;
  return startDate ? [{ startDate, endDate: addDays(startDate, COMPARED_DAY_COUNT) }] : [];
}

/** Returns the dates that can decide whether `recurrences` share one. A course from a link can span a century. */
function listComparedDates(schedule: Schedule, recurrences: RepeatingRecurrence[]): IsoDate[] {
  const dates: IsoDate[] = [];
  for (const { startDate, endDate } of listSharedRanges(schedule, recurrences)) {
    for (let date = startDate; date <= endDate && dates.length <= COMPARED_DAY_COUNT; date = addDays(date, 1))
      dates.push(date);
  }
  return dates;
}

/** Returns a day type on which all `recurrences` happen. Its `rotationIndex` is null when every week qualifies. */
function findSharedDayType(schedule: Schedule, recurrences: RepeatingRecurrence[]): DayType | undefined {
  const weekday = findWeekday(recurrences);
  const dayTypes = [null, ...listRotationIndexes(schedule)]
    .map((rotationIndex) => ({ weekday, rotationIndex }))
    .filter((dayType) => recurrences.every((recurrence) => isOnDayType(recurrence, dayType)));
  const dependsOnDates = recurrences.some(({ kind, dateRanges }) => dateRanges || kind !== recurrences[0]?.kind);
  if (dayTypes.length === 0 || !dependsOnDates) return dayTypes[0];

  const dates = listComparedDates(schedule, recurrences).filter(
    (date) => (weekday === null || getWeekday(date) === weekday) && findClosure(schedule, date) === null,
  );
  return dayTypes.find(({ rotationIndex }) =>
    dates.some((date) => rotationIndex === null || rotationIndex === getRotationIndex(schedule, date)),
  );
}

/**
 * Returns the first repeating session in `sessions` whose time intersects that of `candidate` on a date that they
 * share. A one-date `candidate` overlaps nothing: see `listCollidingOccurrences`.
 */
export function findOverlap(
  schedule: Schedule,
  candidate: Pick<SessionDraft, 'recurrence' | 'time'>,
  sessions: readonly ClassSession[] = schedule.sessions,
): Overlap | null {
  const { recurrence, time } = candidate;
  if (recurrence.kind === 'singleDate') return null;
  // Only a rotation day meets sessions of several weekdays, whose bell times can differ.
  const getPeriods = memoize((weekday: Weekday | null) => getWeekdayPeriods(schedule, weekday));
  const listCandidateRanges = memoize((periods: PeriodTimes) => resolveTime(time, periods));
  const canShareWeekday = ({ recurrence: other }: ClassSession): boolean =>
    recurrence.kind !== 'weekday' || other.kind !== 'weekday' || other.weekday === recurrence.weekday;

  for (const session of sessions.filter(canShareWeekday).filter(isRepeating)) {
    const recurrences = [recurrence, session.recurrence];
    const periods = getPeriods(findWeekday(recurrences));
    const range = resolveTime(session.time, periods).find((other) =>
      isIntersecting(other, listCandidateRanges(periods)),
    );
    const dayType = range && findSharedDayType(schedule, recurrences);
    if (dayType) return { ...dayType, session, range };
  }
  return null;
}

function isIntersecting(range: TimeRange, otherRanges: readonly TimeRange[]): boolean {
  return otherRanges.some((other) => areRangesOverlapping(range, other));
}

/** Returns the classes that happen on `date` during `time`. */
export function listCollidingOccurrences(schedule: Schedule, date: IsoDate, time: SessionTime): Occurrence[] {
  const { occurrences, periods } = resolveDay(schedule, date);
  const ranges = resolveTime(time, periods);
  return occurrences.filter((occurrence) => isIntersecting(occurrence, ranges));
}
