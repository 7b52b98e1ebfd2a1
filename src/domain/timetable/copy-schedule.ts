import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import { getCourseDates, isRepeating } from '@/domain/schedule/recurrence';
import { isTermOver } from '@/domain/schedule/term-status';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import { addDays, countDaysBetween, getMonday, type IsoDate } from '@/domain/time/date';
import { getEnclosingRange } from '@/domain/time/date-ranges';

import { renewSessionIds } from './session-edits';

/** Returns a schedule with the periods of `source` and nothing else. */
export function copyPeriods({ bellSchedules, firstPeriodNumber, prefersHourRows }: Schedule): Schedule {
  return { ...EMPTY_SCHEDULE, bellSchedules, firstPeriodNumber, prefersHourRows };
}

/** Gives each course the same week numbers in a term from `startDate`. */
function shiftCourses({ term, sessions }: Schedule, startDate: IsoDate): ClassSession[] {
  const courseRange = getEnclosingRange(sessions.flatMap(({ recurrence }) => getCourseDates(recurrence) ?? []));
  const dayCount = countDaysBetween(
    getMonday(term.startDate ?? courseRange?.startDate ?? startDate),
    getMonday(startDate),
  );
  return sessions.map((session) => {
    if (!isRepeating(session) || session.recurrence.dateRanges === null) return session;
    const dateRanges = session.recurrence.dateRanges.map((range) => ({
      startDate: addDays(range.startDate, dayCount),
      endDate: addDays(range.endDate, dayCount),
    }));
    return { ...session, recurrence: { ...session.recurrence, dateRanges } };
  });
}

/**
 * Returns a copy of `source` for a term from `startDate`. Its earlier one-date classes would remind a second time, and
 * after the last class of `source` its courses would never meet on their own dates.
 */
export function copySchedule(source: Schedule, startDate: IsoDate | null): Schedule {
  if (startDate === null) return renewSessionIds(source);
  const sessions = isTermOver(source, startDate) ? shiftCourses(source, startDate) : source.sessions;
  return renewSessionIds({
    ...source,
    sessions: sessions.filter(({ recurrence }) => recurrence.kind !== 'singleDate' || recurrence.date >= startDate),
  });
}
