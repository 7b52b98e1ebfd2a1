import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from '@/domain/time';

import { findZoneOffsets } from './zone-offsets';

/**
 * Returns the wall-clock minute in `toZoneId` at the instant when the clocks of `fromZoneId` show `minute`. A null
 * `fromZoneId` is a floating time, which is the same in every zone. A null `toZoneId` is the device's zone.
 */
export type ConvertMinute = (minute: number, fromZoneId: string | null, toZoneId: string | null) => number;

/** Returns the minutes by which the device's clock is ahead of a zone's clock that shows `minute`. */
type GetShift = (minute: number) => number;

/** No zone changes its clocks and changes them back within this time. */
const CACHE_INTERVAL_MIN = 4 * MINUTES_PER_DAY;

function createShiftGetter(zoneId: string, definition: string | undefined): GetShift {
  const getUtcOffset = findZoneOffsets(zoneId, definition);
  // A timetable is almost always for the zone that its student is in.
  if (!getUtcOffset) return () => 0;

  const computeShift: GetShift = (minute) => {
    const utcOffset = getUtcOffset(minute);
    return -new Date((minute - utcOffset) * MILLISECONDS_PER_MINUTE).getTimezoneOffset() - utcOffset;
  };
  const shiftsByInterval: Record<number, number> = {};
  const getCachedShift = (index: number): number =>
    (shiftsByInterval[index] ??= computeShift(index * CACHE_INTERVAL_MIN));
  return (minute) => {
    const index = Math.floor(minute / CACHE_INTERVAL_MIN);
    const shift = getCachedShift(index);
    return shift === getCachedShift(index + 1) ? shift : computeShift(minute);
  };
}

/** `zoneDefinitions` maps each TZID to the content of its VTIMEZONE. */
export function createZoneConverter(zoneDefinitions: ReadonlyMap<string, string>): ConvertMinute {
  const shiftGetters = new Map<string, GetShift>();

  function getShift(minute: number, zoneId: string): number {
    let getZoneShift = shiftGetters.get(zoneId);
    if (!getZoneShift) {
      getZoneShift = createShiftGetter(zoneId, zoneDefinitions.get(zoneId));
      shiftGetters.set(zoneId, getZoneShift);
    }
    return getZoneShift(minute);
  }

  return (minute, fromZoneId, toZoneId) => {
    if (fromZoneId === null || fromZoneId === toZoneId) return minute;
    const deviceMinute = minute + getShift(minute, fromZoneId);
    if (toZoneId === null) return deviceMinute;
    const estimatedMinute = deviceMinute - getShift(deviceMinute, toZoneId);
    return deviceMinute - getShift(estimatedMinute, toZoneId);
  };
}
