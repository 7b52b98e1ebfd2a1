import { convertDayToDate, getWeekday, type Weekday } from '@/domain/time/date';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';

// A file can hold hundreds of thousands of occurrences, so they are expanded as wall-clock minutes and days, counted
// from 1970-01-01.

export const SECONDS_PER_MINUTE = 60;

export function getDayOfMinute(minute: number): number {
  return Math.floor(minute / MINUTES_PER_DAY);
}

export function getWeekdayOfDay(day: number): Weekday {
  return getWeekday(convertDayToDate(day));
}
