import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import type { Schedule } from '@/domain/schedule/types';
import { addDays, DAYS_PER_WEEK, getMonday, type IsoDate } from '@/domain/time/date';

const TERM_WEEK_COUNT = 16;
const YEAR_WEEK_COUNT = 53;

/** Both dates are Sundays, counted from the week of the next class, which may follow a long vacation. */
export function getEndDateBounds(schedule: Schedule, today: IsoDate): { defaultDate: IsoDate; maxDate: IsoDate } {
  const firstMonday = getMonday(findNextOccurrence(schedule, today, -1)?.date ?? today);
  return {
    defaultDate: addDays(firstMonday, TERM_WEEK_COUNT * DAYS_PER_WEEK - 1),
    maxDate: addDays(firstMonday, YEAR_WEEK_COUNT * DAYS_PER_WEEK - 1),
  };
}
