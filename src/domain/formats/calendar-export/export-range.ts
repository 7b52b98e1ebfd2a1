import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import type { Schedule } from '@/domain/schedule/types';
import { addDays, clampDate, DAYS_PER_WEEK, getMonday, type IsoDate } from '@/domain/time/date';

const TERM_WEEK_COUNT = 16;
const YEAR_WEEK_COUNT = 53;

/** Returns `termEndDate`, or the date of the last class after it, such as an exam. */
function findLastDate(schedule: Schedule, termEndDate: IsoDate): IsoDate {
  let lastDate = termEndDate;
  for (;;) {
    const next = findNextOccurrence(schedule, addDays(lastDate, 1));
    if (!next) return lastDate;
    lastDate = next.date;
  }
}

/**
 * Both dates are the end of the term. Without one they are Sundays, counted from the week of the next class, which may
 * follow a long vacation.
 */
export function getEndDateBounds(schedule: Schedule, today: IsoDate): { defaultDate: IsoDate; maxDate: IsoDate } {
  const firstMonday = getMonday(findNextOccurrence(schedule, today)?.date ?? today);
  const yearEndDate = addDays(firstMonday, YEAR_WEEK_COUNT * DAYS_PER_WEEK - 1);
  if (schedule.term.endDate === null)
    return { defaultDate: addDays(firstMonday, TERM_WEEK_COUNT * DAYS_PER_WEEK - 1), maxDate: yearEndDate };
  const lastDate = clampDate(findLastDate(schedule, schedule.term.endDate), today, yearEndDate);
  return { defaultDate: lastDate, maxDate: lastDate };
}
