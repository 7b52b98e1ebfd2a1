import { convertDateToDay } from '@/domain/time/date';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time/minutes';

import { type CalendarTime, UTC_ZONE_ID } from './calendar-time';
import { getDayOfMinute, getWeekdayOfDay } from './epoch';
import type { CalendarEvent } from './events';
import type { RecurrenceRule } from './recurrence';
import { listRuleDays } from './rule-days';
import type { ConvertMinute } from './zone-converter';

export type ExpansionContext = {
  /** The last day to which a rule is expanded. */
  horizonDay: number;
  /** The zone of the timetable. Null is the device's zone. */
  zoneId: string | null;
  convertMinute: ConvertMinute;
};

/** `startMinutes` are in the zone of the timetable. An open-ended event continues after the last of them. */
type EventTimes = { startMinutes: number[]; isOpenEnded: boolean };

/** The dates that the formats accept, less a margin for the weeks around a class. */
const MIN_DAY = convertDateToDay('2000-02-01');
const MAX_DAY = convertDateToDay('2099-11-30');

function isSupportedDay(day: number): boolean {
  return MIN_DAY <= day && day <= MAX_DAY;
}

export function hasSupportedDates({ start, end }: CalendarEvent): boolean {
  return isSupportedDay(getDayOfMinute(start.minute)) && isSupportedDay(getDayOfMinute(end.minute));
}

function getRuleMinuteOfDay({ hour, minute }: RecurrenceRule, startMin: number): number {
  return (hour ?? Math.floor(startMin / MINUTES_PER_HOUR)) * MINUTES_PER_HOUR + (minute ?? startMin % MINUTES_PER_HOUR);
}

/**
 * Some exporters convert DTSTART to UTC but leave the school's weekdays in BYDAY. Returns the days by which those
 * weekdays are ahead of UTC, or 0 for a correct rule.
 */
function findWeekdayOffset({ weekdays }: RecurrenceRule, utcStartDay: number, localStartDay: number): number {
  const isInRule = (day: number): boolean => weekdays.some(({ weekday }) => weekday === getWeekdayOfDay(day));
  return isInRule(localStartDay) && !isInRule(utcStartDay) ? localStartDay - utcStartDay : 0;
}

/** DTSTART is an occurrence only if a rule yields it, because registrars set it to the first day of term. */
export function expandEvent(
  event: CalendarEvent,
  replacedTimes: readonly CalendarTime[],
  { horizonDay, zoneId, convertMinute }: ExpansionContext,
): EventTimes {
  const { start, rules, addedTimes, excludedTimes } = event;
  const startDay = getDayOfMinute(start.minute);
  const startMin = start.minute - startDay * MINUTES_PER_DAY;

  function convertToEventZone(time: CalendarTime): number {
    if (time.isDate) return time.minute + startMin;
    // The offset of a far date, such as UNTIL=99991231, is irrelevant and slow to compute.
    if (!isSupportedDay(getDayOfMinute(time.minute))) return time.minute;
    return convertMinute(time.minute, time.zoneId, start.zoneId);
  }

  // An event occurs at most once a day, and exporters often write a wrong time of day in an exception.
  const excludedDays = new Set([...excludedTimes, ...replacedTimes].map(convertToEventZone).map(getDayOfMinute));

  const startMinutes = (rules.length === 0 ? [start, ...addedTimes] : addedTimes)
    .map(convertToEventZone)
    .filter((minute) => isSupportedDay(getDayOfMinute(minute)) && !excludedDays.has(getDayOfMinute(minute)))
    .map((minute) => convertMinute(minute, start.zoneId, zoneId));

  let isOpenEnded = false;
  for (const rule of rules) {
    const isUtc = start.zoneId === UTC_ZONE_ID;
    const startShift = convertMinute(start.minute, start.zoneId, zoneId) - start.minute;
    const dayOffset = isUtc ? findWeekdayOffset(rule, startDay, getDayOfMinute(start.minute + startShift)) : 0;
    const minuteOfDay = getRuleMinuteOfDay(rule, startMin);
    const untilDay = rule.until ? getDayOfMinute(convertToEventZone(rule.until) - minuteOfDay) : Infinity;
    const ruleDays = listRuleDays(rule, startDay + dayOffset, Math.min(untilDay, horizonDay, MAX_DAY) + dayOffset);
    isOpenEnded ||= untilDay > horizonDay && ruleDays.length < rule.count;

    for (const ruleDay of ruleDays) {
      const day = ruleDay - dayOffset;
      if (excludedDays.has(day)) continue;
      const minute = day * MINUTES_PER_DAY + minuteOfDay;
      // A rule in UTC would move by an hour at a clock change, whereas the class keeps its time.
      startMinutes.push(isUtc ? minute + startShift : convertMinute(minute, start.zoneId, zoneId));
    }
  }
  return { startMinutes, isOpenEnded };
}
