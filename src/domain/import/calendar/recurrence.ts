import { DAYS_PER_WEEK, WEEKDAY_CODES } from '@/domain/time/date';

import { type CalendarTime, parseCalendarTime } from './calendar-time';

/** An empty array is no restriction. A negative ordinal, month day or position counts from the end. */
export type RecurrenceRule = {
  frequency: (typeof FREQUENCIES)[number];
  interval: number;
  count: number;
  until: CalendarTime | null;
  /** ISO weekday numbers, each with its ordinal in the month, or 0 for every such weekday. */
  weekdays: { weekday: number; ordinal: number }[];
  months: number[];
  monthDays: number[];
  positions: number[];
  firstWeekday: number;
  hour: number | null;
  minute: number | null;
};

/** A `recur` value as ical.js parses it. `wkst` is 1 for Sunday. */
type RuleParts = { freq?: string; interval?: number; count?: number; until?: string; wkst?: number } & Partial<
  Record<'byday', string | string[]> &
    Record<'byhour' | 'byminute' | 'bymonth' | 'bymonthday' | 'bysetpos', number | number[]>
>;

const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;

function listValues<Value>(part: Value | Value[] = []): Value[] {
  return Array.isArray(part) ? part : [part];
}

/** Returns null for an empty RRULE, and throws for one that cannot describe a class, such as an hourly one. */
export function parseRule(value: unknown): RecurrenceRule | null {
  const parts = value as RuleParts;
  if (parts.freq === undefined) return null;
  const frequency = FREQUENCIES.find((name) => name === parts.freq);
  const hours = listValues(parts.byhour);
  const minutes = listValues(parts.byminute);
  const until = parts.until === undefined ? null : parseCalendarTime(parts.until, null, Math.floor);
  if (parts.until !== undefined && !until) throw new RangeError(`UNTIL must be a date, received ${parts.until}`);
  if (!frequency || hours.length > 1 || minutes.length > 1 || 'byyearday' in parts || 'byweekno' in parts)
    throw new RangeError(`value must be a supported rule, received ${JSON.stringify(value)}`);
  return {
    frequency,
    interval: parts.interval ?? 1,
    count: parts.count ?? Infinity,
    until,
    weekdays: listValues(parts.byday).map((code) => ({
      weekday: WEEKDAY_CODES.indexOf(code.slice(-2)) + 1,
      ordinal: Number(code.slice(0, -2)),
    })),
    months: listValues(parts.bymonth),
    monthDays: listValues(parts.bymonthday),
    positions: listValues(parts.bysetpos),
    firstWeekday: (parts.wkst ?? 2) - 1 || DAYS_PER_WEEK,
    hour: hours[0] ?? null,
    minute: minutes[0] ?? null,
  };
}
