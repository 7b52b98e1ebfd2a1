import { memoize } from '@/domain/common/memoize';
import { convertDayToDate, DAYS_PER_WEEK, splitDate } from '@/domain/time/date';
import { MILLISECONDS_PER_MINUTE } from '@/domain/time/minutes';

import { getDayOfMinute, getWeekdayOfDay } from './epoch';
import type { RecurrenceRule } from './recurrence';

/** `month` is 1 for January, and may exceed 12. */
function getMonthStartDay(year: number, month: number): number {
  return getDayOfMinute(Date.UTC(year, month - 1) / MILLISECONDS_PER_MINUTE);
}

/** `remainingDayCount` is the number of later days in the month. */
const splitDay = memoize((day: number) => {
  const { year, month, day: monthDay } = splitDate(convertDayToDate(day));
  return { year, month, monthDay, remainingDayCount: getMonthStartDay(year, month + 1) - day - 1 };
});

/** Returns the first day of the day, week, month or year that is `offset` such periods after that of `startDay`. */
function getPeriodStartDay({ frequency, firstWeekday }: RecurrenceRule, startDay: number, offset: number): number {
  if (frequency === 'DAILY') return startDay + offset;
  if (frequency === 'WEEKLY')
    return (
      startDay - ((getWeekdayOfDay(startDay) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK) + offset * DAYS_PER_WEEK
    );
  const { year, month } = splitDay(startDay);
  return frequency === 'MONTHLY' ? getMonthStartDay(year, month + offset) : getMonthStartDay(year + offset, 1);
}

/** A rule that names no day repeats the weekday, the day of the month or the date of `startDay`. */
function addDefaults(rule: RecurrenceRule, startDay: number): RecurrenceRule {
  const { frequency, weekdays, months, monthDays } = rule;
  if (frequency === 'DAILY' || weekdays.length + monthDays.length > 0) return rule;
  if (frequency === 'WEEKLY') return { ...rule, weekdays: [{ weekday: getWeekdayOfDay(startDay), ordinal: 0 }] };
  const { month, monthDay } = splitDay(startDay);
  return { ...rule, monthDays: [monthDay], months: frequency === 'YEARLY' && months.length === 0 ? [month] : months };
}

function isRuleDay({ weekdays, months, monthDays }: RecurrenceRule, day: number): boolean {
  const { month, monthDay, remainingDayCount } = splitDay(day);
  const ordinals = [0, Math.ceil(monthDay / DAYS_PER_WEEK), -1 - Math.floor(remainingDayCount / DAYS_PER_WEEK)];
  return (
    (months.length === 0 || months.includes(month)) &&
    (monthDays.length === 0 || monthDays.includes(monthDay) || monthDays.includes(-1 - remainingDayCount)) &&
    (weekdays.length === 0 ||
      weekdays.some(({ weekday, ordinal }) => weekday === getWeekdayOfDay(day) && ordinals.includes(ordinal)))
  );
}

/**
 * Returns the days of `statedRule` from `startDay` to `lastDay` inclusive. The iterator of ical.js cannot be used here:
 * for a rule without instances, such as `FREQ=DAILY;INTERVAL=7;BYDAY=TU` from a Monday, one call to it never returns.
 */
export function listRuleDays(statedRule: RecurrenceRule, startDay: number, lastDay: number): number[] {
  const rule = addDefaults(statedRule, startDay);
  const { interval, count, positions } = rule;
  const days: number[] = [];
  for (
    let offset = 0;
    getPeriodStartDay(rule, startDay, offset) <= lastDay && days.length < count;
    offset += interval
  ) {
    const periodDays: number[] = [];
    const nextPeriodDay = getPeriodStartDay(rule, startDay, offset + 1);
    for (let day = getPeriodStartDay(rule, startDay, offset); day < nextPeriodDay; day++)
      if (isRuleDay(rule, day)) periodDays.push(day);

    for (const [index, day] of periodDays.entries()) {
      const isSelected =
        positions.length === 0 || positions.includes(index + 1) || positions.includes(index - periodDays.length);
      if (isSelected && startDay <= day && day <= lastDay && days.length < count) days.push(day);
    }
  }
  return days;
}
