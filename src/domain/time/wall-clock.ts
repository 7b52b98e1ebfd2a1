// A wall-clock minute counts from 1970-01-01 00:00 on the device's clock. It has no zone, so each day has 1,440 of them.
import { convertDateToDay, convertDayToDate, getLocalDate, type IsoDate } from './date';
import { getMinuteOfDay, MINUTES_PER_DAY } from './minutes';

/** A negative `minute` is on the previous day. */
export function getWallClockMinute(date: IsoDate, minute: number): number {
  return convertDateToDay(date) * MINUTES_PER_DAY + minute;
}

export function readWallClock(now: Date): number {
  return getWallClockMinute(getLocalDate(now), getMinuteOfDay(now));
}

export function splitWallClockMinute(wallClockMinute: number): { date: IsoDate; minute: number } {
  return {
    date: convertDayToDate(Math.floor(wallClockMinute / MINUTES_PER_DAY)),
    minute: wallClockMinute % MINUTES_PER_DAY,
  };
}
