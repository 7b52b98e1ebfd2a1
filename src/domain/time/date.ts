import { compareStrings } from '@/domain/common/compare-strings';
import { memoize } from '@/domain/common/memoize';

import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from './minutes';

export const DAYS_PER_WEEK = 7;
const MILLISECONDS_PER_UTC_DAY = MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;

/** ISO weekday numbers: Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];
/** The iCalendar code of each of `WEEKDAYS`. */
export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
export const MONDAY_TO_FRIDAY: readonly Weekday[] = [1, 2, 3, 4, 5];

/** A calendar date as `YYYY-MM-DD`. String comparison orders these chronologically. */
export type IsoDate = string;

/** Both bounds are inclusive. */
export type DateRange = { startDate: IsoDate; endDate: IsoDate };

/** `month` is 1 for January. */
export function createDate(year: number, month: number, day: number): IsoDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function splitDate(date: IsoDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): IsoDate {
  return createDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns the instant of a wall-clock time in the device's time zone. A negative `minute` is on the previous day. */
export function getLocalInstant(date: IsoDate, minute: number): Date {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, 0, minute);
}

// A date-only string parses as UTC, which has no clock changes. The three conversions are memoized, because each edit
// plans reminders and widgets over the same few hundred dates.

/** Returns the number of days from 1970-01-01 to `date`. */
export const convertDateToDay = memoize((date: IsoDate): number => Date.parse(date) / MILLISECONDS_PER_UTC_DAY);

export const convertDayToDate = memoize((day: number): IsoDate =>
  new Date(day * MILLISECONDS_PER_UTC_DAY).toISOString().slice(0, 10),
);

export const getWeekday = memoize((date: IsoDate): Weekday => (new Date(date).getUTCDay() || DAYS_PER_WEEK) as Weekday);

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return convertDayToDate(convertDateToDay(date) + dayCount);
}

/** Returns a negative count when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: IsoDate, toDate: IsoDate): number {
  return convertDateToDay(toDate) - convertDateToDay(fromDate);
}

export function getMonday(date: IsoDate): IsoDate {
  return addDays(date, 1 - getWeekday(date));
}

/** Ignores each of `otherDates` that is null or undefined. */
export function getEarliestDate(date: IsoDate, ...otherDates: (IsoDate | null | undefined)[]): IsoDate {
  return otherDates.reduce<IsoDate>((earliest, other) => (other && other < earliest ? other : earliest), date);
}

/** Ignores each of `otherDates` that is null or undefined. */
export function getLatestDate(date: IsoDate, ...otherDates: (IsoDate | null | undefined)[]): IsoDate {
  return otherDates.reduce<IsoDate>((latest, other) => (other && other > latest ? other : latest), date);
}

export function clampDate(date: IsoDate, minDate: IsoDate, maxDate: IsoDate): IsoDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

export function isDateInRanges(date: IsoDate, ranges: readonly DateRange[]): boolean {
  return ranges.some((range) => range.startDate <= date && date <= range.endDate);
}

export function areDateRangesOverlapping(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listDates(range: DateRange): IsoDate[] {
  return Array.from({ length: countRangeDays(range) }, (_, dayIndex) => addDays(range.startDate, dayIndex));
}

export function compareDates(first: { date: IsoDate }, second: { date: IsoDate }): number {
  return compareStrings(first.date, second.date);
}
