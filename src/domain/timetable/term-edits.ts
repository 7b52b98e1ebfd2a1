import { isTermReversed } from '@/domain/schedule/consistency';
import type { Schedule, Term } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';

export const TERM_BOUNDS = ['startDate', 'endDate'] as const;

/** Sets one bound of the term, and clears the other when `date` is past it. */
export function setTermBound(schedule: Schedule, bound: keyof Term, date: IsoDate | null): Schedule {
  if (schedule.term[bound] === date) return schedule;
  const term = { ...schedule.term, [bound]: date };
  return { ...schedule, term: isTermReversed(term) ? { startDate: null, endDate: null, [bound]: date } : term };
}
