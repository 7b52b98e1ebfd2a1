import { addDays, type DateRange, type IsoDate } from '@/domain/time/date';

import type { Closure, DaysOff, Schedule, Vacation } from './types';

export function getVacationRange({ startDate, resumeDate }: Vacation): DateRange {
  return { startDate, endDate: addDays(resumeDate, -1) };
}

/** Returns the days off, followed by the vacation as unnamed days off. */
export function listBreaks({ daysOff, vacation }: Schedule): DaysOff[] {
  return vacation ? [...daysOff, { ...getVacationRange(vacation), name: '' }] : daysOff;
}

/** Returns why the school calendar closes `date`. It ignores day overrides. */
export function findClosure({ term, vacation, daysOff }: Schedule, date: IsoDate): Closure | null {
  const isInVacation = vacation !== null && vacation.startDate <= date && date < vacation.resumeDate;
  // School starts when both the vacation and the wait for the term are over, so the later one counts.
  if (term.startDate !== null && term.startDate > (isInVacation ? vacation.resumeDate : date))
    return { reason: 'beforeTerm', name: '', endDate: addDays(term.startDate, -1) };
  if (isInVacation) return { reason: 'vacation', name: '', endDate: getVacationRange(vacation).endDate };
  if (term.endDate !== null && date > term.endDate) return { reason: 'afterTerm', name: '', endDate: null };
  const range = daysOff.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
  return range ? { reason: 'dayOff', name: range.name, endDate: range.endDate } : null;
}
