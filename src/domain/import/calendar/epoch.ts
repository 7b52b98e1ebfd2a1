import { DAYS_PER_WEEK, type Weekday } from '@/domain/time/date';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';

// A file can hold hundreds of thousands of occurrences, so the import counts wall-clock minutes, days and weeks as
// integers from 1970-01-01. Weeks start on Monday.

export const SECONDS_PER_MINUTE = 60;
/** 1970-01-01 was a Thursday. */
const FIRST_MONDAY = -3;

export function getDayOfMinute(minute: number): number {
  return Math.floor(minute / MINUTES_PER_DAY);
}

export function getWeekOfDay(day: number): number {
  return Math.floor((day - FIRST_MONDAY) / DAYS_PER_WEEK);
}

export function getDayInWeek(week: number, weekday: Weekday): number {
  return FIRST_MONDAY + week * DAYS_PER_WEEK + weekday - 1;
}

export function getWeekdayOfDay(day: number): Weekday {
  return (day - getDayInWeek(getWeekOfDay(day), 1) + 1) as Weekday;
}
