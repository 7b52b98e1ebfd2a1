import { addDays, countDaysBetween, type DateRange, DAYS_PER_WEEK, getMonday, type IsoDate } from '@/domain/time/date';

import type { Term } from './types';

/** Monday to Sunday. Week 1 contains the first day of the term. */
export type TermWeek = DateRange & { number: number };

const OPEN_TERM_WEEK_COUNT = 20;
const MAX_LISTED_WEEK_COUNT = 60;

export function getWeekNumber(termStartDate: IsoDate, date: IsoDate): number {
  return countDaysBetween(getMonday(termStartDate), getMonday(date)) / DAYS_PER_WEEK + 1;
}

/** Returns no week when `term` has no first day or is too long to list, and the first 20 when it has no last day. */
export function listTermWeeks({ startDate, endDate }: Term): TermWeek[] {
  if (startDate === null) return [];
  const weekCount = endDate === null ? OPEN_TERM_WEEK_COUNT : getWeekNumber(startDate, endDate);
  if (weekCount > MAX_LISTED_WEEK_COUNT) return [];
  return Array.from({ length: weekCount }, (_, index) => {
    const monday = addDays(getMonday(startDate), index * DAYS_PER_WEEK);
    return { number: index + 1, startDate: monday, endDate: addDays(monday, DAYS_PER_WEEK - 1) };
  });
}
