// Hermes's `Date` keeps the zone in which the process started, and assumes that daylight saving adds one hour, which is
// wrong in Dublin. This module converts by the name of the device's zone instead.
import { getTimeZone } from 'react-native-localize';

import { memoize } from '@/domain/common/memoize';
import { MILLISECONDS_PER_MINUTE } from '@/domain/time/minutes';
import { createTimeZone, type TimeZone } from '@/domain/time/time-zone';
import type { Clock } from '@/platform/clock';

const getZoneById = memoize(createTimeZone);

function getEngineOffset(utcMinute: number): number {
  return -new Date(utcMinute * MILLISECONDS_PER_MINUTE).getTimezoneOffset();
}

const ENGINE_ZONE: TimeZone = {
  getOffsetAtInstant: getEngineOffset,
  getOffsetAtWallClock: (minute) => getEngineOffset(minute - getEngineOffset(minute)),
};

/** Returns the zone of `Date` when `Intl` rejects the name of the device's zone. */
export function getDeviceZone(): TimeZone {
  try {
    return getZoneById(getTimeZone());
  } catch {
    return ENGINE_ZONE;
  }
}

/** The local fields of its dates are the wall-clock time of the device. */
export function createZoneCorrectedClock(): Clock {
  return {
    getNow() {
      const timestamp = Date.now();
      const utcMinute = Math.floor(timestamp / MILLISECONDS_PER_MINUTE);
      const offsetMin = getDeviceZone().getOffsetAtInstant(utcMinute);
      if (offsetMin === getEngineOffset(utcMinute)) return new Date(timestamp);
      // Without its `Z`, the text parses as local time.
      return new Date(new Date(timestamp + offsetMin * MILLISECONDS_PER_MINUTE).toISOString().replace('Z', ''));
    },
  };
}
