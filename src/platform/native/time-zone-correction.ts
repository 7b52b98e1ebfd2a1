// Hermes's `Date` keeps the time zone in which the process started, and React Native does not reset it. After the
// device changes zone, these adapters convert at the boundary, so that local `Date` fields remain its wall-clock time.
import { getTimeZone } from 'react-native-localize';

import { memoize } from '@/domain/common/memoize';
import { MILLISECONDS_PER_MINUTE } from '@/domain/time/minutes';
import { createTimeZone, type TimeZone } from '@/domain/time/time-zone';
import type { Clock } from '@/platform/clock';
import type { Scheduler } from '@/platform/scheduler';

const launchZoneId = getTimeZone();
const getZoneById = memoize(createTimeZone);

/** Returns null while the device is in the zone of the launch, or in one whose name `Intl` rejects. */
function findChangedZone(): TimeZone | null {
  const zoneId = getTimeZone();
  try {
    return zoneId === launchZoneId ? null : getZoneById(zoneId);
  } catch {
    return null;
  }
}

export function createZoneCorrectedClock(): Clock {
  return {
    getNow() {
      const timestamp = Date.now();
      const zone = findChangedZone();
      if (!zone) return new Date(timestamp);
      const offsetMin = zone.getOffsetAtInstant(Math.floor(timestamp / MILLISECONDS_PER_MINUTE));
      // Without its `Z`, the text parses as local time.
      return new Date(new Date(timestamp + offsetMin * MILLISECONDS_PER_MINUTE).toISOString().replace('Z', ''));
    },
  };
}

/** Returns the instant at which the clocks of `zone` show the local time of `timestamp`. */
function convertToZone(timestamp: number, zone: TimeZone): number {
  const wallClockMinute = timestamp / MILLISECONDS_PER_MINUTE - new Date(timestamp).getTimezoneOffset();
  return (wallClockMinute - zone.getOffsetAtWallClock(wallClockMinute)) * MILLISECONDS_PER_MINUTE;
}

export function createZoneCorrectedScheduler(scheduler: Scheduler): Scheduler {
  return {
    ...scheduler,
    replaceReminders(reminders, options) {
      const zone = findChangedZone();
      const correctedReminders = zone
        ? reminders.map((reminder) => ({ ...reminder, timestamp: convertToZone(reminder.timestamp, zone) }))
        : reminders;
      return scheduler.replaceReminders(correctedReminders, options);
    },
  };
}
