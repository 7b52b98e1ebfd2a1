import type { Schedule, Term } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';

/** Sets one bound of the term, and clears the other when `date` is past it. */
export function setTermBound(schedule: Schedule, bound: keyof Term, date: IsoDate | null): Schedule {
  if (schedule.term[bound] === date) return schedule;
  const term = { ...schedule.term, [bound]: date };
  const isReversed = term.startDate !== null && term.endDate !== null && term.startDate > term.endDate;
  return { ...schedule, term: isReversed ? { startDate: null, endDate: null, [bound]: date } : term };
}
