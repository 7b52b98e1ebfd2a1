import { memoize } from '@/domain/common/memoize';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';
import { createTimeZone } from '@/domain/time/time-zone';

import { findZoneOffsets, type GetUtcOffset } from './zone-offsets';

/**
 * Returns the wall-clock minute in `toZoneId` at the instant when the clocks of `fromZoneId` show `minute`. A null
 * `fromZoneId` is a floating time, which is the same in every zone. A null `toZoneId` is the device's zone.
 */
export type ConvertMinute = (minute: number, fromZoneId: string | null, toZoneId: string | null) => number;

/** No zone changes its clocks and changes them back within this time. */
const CACHE_INTERVAL_MIN = 4 * MINUTES_PER_DAY;

function cacheOffsets(getUtcOffset: GetUtcOffset): GetUtcOffset {
  const getIntervalOffset = memoize((index: number) => getUtcOffset(index * CACHE_INTERVAL_MIN));
  return (minute) => {
    const index = Math.floor(minute / CACHE_INTERVAL_MIN);
    const offset = getIntervalOffset(index);
    return offset === getIntervalOffset(index + 1) ? offset : getUtcOffset(minute);
  };
}

/** `zoneDefinitions` maps each TZID to the content of its VTIMEZONE. */
export function createZoneConverter(zoneDefinitions: ReadonlyMap<string, string>, deviceZoneId: string): ConvertMinute {
  // An unknown zone is read as the device's, because a timetable is almost always for the zone that its student is in.
  const getZoneOffsets = memoize((zoneId: string) =>
    cacheOffsets(
      findZoneOffsets(zoneId, zoneDefinitions.get(zoneId)) ?? createTimeZone(deviceZoneId).getOffsetAtWallClock,
    ),
  );

  return (minute, fromZoneId, toZoneId) => {
    const targetZoneId = toZoneId ?? deviceZoneId;
    if (fromZoneId === null || fromZoneId === targetZoneId) return minute;
    const utcMinute = minute - getZoneOffsets(fromZoneId)(minute);
    const getTargetOffset = getZoneOffsets(targetZoneId);
    return utcMinute + getTargetOffset(utcMinute + getTargetOffset(utcMinute));
  };
}
