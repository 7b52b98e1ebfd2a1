import { DAYS_PER_WEEK, WEEKDAY_CODES } from '@/domain/time/date';

import { type CalendarTime, parseCalendarTime } from './calendar-time';
import { getWeekdayOfDay } from './epoch';

export type RecurrenceRule = {
  /** Null for a rule that cannot describe a weekly class, such as a monthly or an hourly one. */
  frequency: 'DAILY' | 'WEEKLY' | null;
  interval: number;
  count: number;
  until: CalendarTime | null;
  /** ISO weekday numbers. An empty array is no restriction. */
  weekdays: number[];
  firstWeekday: number;
  hour: number | null;
  minute: number | null;
};

/** A `recur` value as ical.js parses it. `wkst` is 1 for Sunday. */
type RuleParts = { freq?: string; interval?: number; count?: number; until?: string; wkst?: number } & Partial<
  Record<'byday', string | string[]> & Record<'byhour' | 'byminute', number | number[]>
>;

const IRREGULAR_PARTS = ['bymonth', 'bymonthday', 'byyearday', 'byweekno', 'bysetpos'];

/** Returns null for an empty RRULE. */
export function parseRule(value: unknown): RecurrenceRule | null {
  const parts = value as RuleParts;
  const { freq, byday = [], byhour = [], byminute = [], wkst = 2 } = parts;
  if (freq === undefined) return null;
  const hours = [byhour].flat();
  const minutes = [byminute].flat();
  const isRegular = hours.length <= 1 && minutes.length <= 1 && !IRREGULAR_PARTS.some((name) => name in parts);
  return {
    frequency: isRegular && (freq === 'DAILY' || freq === 'WEEKLY') ? freq : null,
    interval: parts.interval ?? 1,
    count: parts.count ?? Infinity,
    until: parts.until === undefined ? null : parseCalendarTime(parts.until, null, Math.floor),
    weekdays: [byday].flat().map((code) => WEEKDAY_CODES.indexOf(code.slice(-2)) + 1),
    firstWeekday: wkst - 1 || DAYS_PER_WEEK,
    hour: hours[0] ?? null,
    minute: minutes[0] ?? null,
  };
}

/** Returns the days of the rule's first day or week in ascending order, including any before `startDay`. */
function listFirstPeriodDays({ frequency, weekdays, firstWeekday }: RecurrenceRule, startDay: number): number[] {
  if (frequency === 'DAILY' || weekdays.length === 0) return [startDay];
  const getOffset = (weekday: number): number => (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekStartDay = startDay - getOffset(getWeekdayOfDay(startDay));
  return [...new Set(weekdays)]
    .map((weekday) => weekStartDay + getOffset(weekday))
    .sort((first, second) => first - second);
}

/**
 * Returns the days of `rule` from `startDay` to `lastDay` inclusive. The iterator of ical.js cannot be used here: for a
 * rule without instances, such as `FREQ=DAILY;INTERVAL=7;BYDAY=TU` from a Monday, one call to it never returns.
 */
export function listRuleDays(rule: RecurrenceRule, startDay: number, lastDay: number): number[] {
  const { frequency, interval, count, weekdays } = rule;
  const firstPeriodDays = listFirstPeriodDays(rule, startDay);
  const hasWeekdayFilter = frequency === 'DAILY' && weekdays.length > 0;
  const days: number[] = [];
  for (let offset = 0; ; offset += frequency === 'DAILY' ? interval : interval * DAYS_PER_WEEK) {
    for (const firstDay of firstPeriodDays) {
      const day = firstDay + offset;
      if (day > lastDay || days.length >= count) return days;
      if (hasWeekdayFilter && !weekdays.includes(getWeekdayOfDay(day))) continue;
      if (day >= startDay) days.push(day);
    }
  }
}
