import type { IsoDate } from '@/domain/date';
import { MINUTES_PER_DAY } from '@/domain/time';

export const MS_PER_MINUTE = 60_000;

/** Returns the number of days from 1970-01-01 to `date`. */
export function getEpochDay(date: IsoDate): number {
  // A date-only string parses as UTC midnight.
  return Date.parse(date) / MS_PER_MINUTE / MINUTES_PER_DAY;
}
