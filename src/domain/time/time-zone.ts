import { HOURS_PER_DAY, MILLISECONDS_PER_MINUTE } from './minutes';

/** An offset is the minutes by which the zone is ahead of UTC. Arguments are whole minutes from 1970-01-01. */
export type TimeZone = {
  getOffsetAtInstant: (utcMinute: number) => number;
  getOffsetAtWallClock: (wallClockMinute: number) => number;
};

/** Throws a RangeError when the device does not know the IANA name `zoneId`. */
export function createTimeZone(zoneId: string): TimeZone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: zoneId,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

  function getOffsetAtInstant(utcMinute: number): number {
    const numbers = formatter.format(utcMinute * MILLISECONDS_PER_MINUTE).match(/\d+/g) ?? [];
    const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = numbers.map(Number);
    // Some engines format midnight as hour 24.
    return Date.UTC(year, month - 1, day, hour % HOURS_PER_DAY, minute) / MILLISECONDS_PER_MINUTE - utcMinute;
  }

  return {
    getOffsetAtInstant,
    getOffsetAtWallClock: (minute) => getOffsetAtInstant(minute - getOffsetAtInstant(minute)),
  };
}
