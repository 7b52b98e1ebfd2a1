import { addDays, type IsoDate } from '@/domain/time/date';

import { findNextOccurrence } from './next-occurrence';
import { resolveDay } from './resolve-day';
import type { Schedule } from './types';

/** Returns the date on which school starts, when `date` is in the vacation or before the term. */
export function findCountdownDate(schedule: Schedule, date: IsoDate): IsoDate | null {
  const { closure } = resolveDay(schedule, date);
  return closure?.endDate && closure.reason !== 'dayOff' ? addDays(closure.endDate, 1) : null;
}

/** Returns true when `schedule` has classes, and none of them happens on or after `date`. */
export function isTermOver(schedule: Schedule, date: IsoDate): boolean {
  return schedule.sessions.length > 0 && findNextOccurrence(schedule, date) === null;
}
