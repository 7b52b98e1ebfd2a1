import { addDays, getLocalDate, getWeekday, isDateInRanges, type IsoDate } from '@/domain/time/date';
import { getMinuteOfDay } from '@/domain/time/minutes';
import type { ClassSession } from '@/domain/timetable/schemas';

import { filterByRotationWeek, getRotationWeek } from './rotation';
import type { Schedule } from './schedule';

export type Occurrence = { date: IsoDate; session: ClassSession };

/** Returns the classes that happen on `date`, in time order, given A/B weeks, days off, skipped classes and vacation. */
export function listOccurrences(schedule: Schedule, date: IsoDate): ClassSession[] {
  if (isDateInRanges(date, schedule.excludedDateRanges)) return [];
  const weekday = getWeekday(date);
  const sessions = schedule.sessions.filter(
    (session) => session.weekday === weekday && !session.excludedDates.includes(date),
  );
  // A search visits many dates without classes, and the rotation week is the expensive step.
  if (sessions.length === 0) return sessions;
  return filterByRotationWeek(sessions, getRotationWeek(schedule, date));
}

const MAX_SEARCH_STEP_COUNT = 400;

/** Returns the first occurrence that starts after `afterMinute` on `fromDate`, or on a later date. */
export function findNextOccurrence(schedule: Schedule, fromDate: IsoDate, afterMinute: number): Occurrence | null {
  if (schedule.sessions.length === 0) return null;
  let date = fromDate;
  for (let stepIndex = 0; stepIndex < MAX_SEARCH_STEP_COUNT; stepIndex++) {
    const session = listOccurrences(schedule, date).find(({ startMin }) => date > fromDate || startMin > afterMinute);
    if (session) return { date, session };
    // An excluded range counts as one step, so that its length does not exhaust the search.
    const excludedRange = schedule.excludedDateRanges.find((range) => isDateInRanges(date, [range]));
    date = addDays(excludedRange?.endDate ?? date, 1);
  }
  return null;
}

/** Returns the next date of `session`, whether or not it is skipped, followed by its later skipped dates. */
export function listSkippableDates(schedule: Schedule, session: ClassSession, now: Date): IsoDate[] {
  const unskippedSchedule = { ...schedule, sessions: [{ ...session, excludedDates: [] }] };
  const nextOccurrence = findNextOccurrence(unskippedSchedule, getLocalDate(now), getMinuteOfDay(now));
  if (!nextOccurrence) return [];
  return [
    nextOccurrence.date,
    ...session.excludedDates.filter((date) => date > nextOccurrence.date && getWeekday(date) === session.weekday),
  ];
}
