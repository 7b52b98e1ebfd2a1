import ICAL from 'ical.js';

import { MILLISECONDS_PER_MINUTE } from '@/domain/time/minutes';
import { createTimeZone } from '@/domain/time/time-zone';

import { UTC_ZONE_ID } from './calendar-time';
import { unfoldLines } from './components';
import { SECONDS_PER_MINUTE } from './epoch';

/** Returns the minutes by which a zone is ahead of UTC when its clocks show `minute`. */
export type GetUtcOffset = (minute: number) => number;

/** Throws when `definition`, the content of a VTIMEZONE, is invalid. */
function createDefinedZone(definition: string): GetUtcOffset {
  // Outlook's rules start in 1601, and ical.js would expand every year since.
  const lines = unfoldLines(definition)
    .replace(/DTSTART:(0\d|1[0-7])\d\d/g, 'DTSTART:1999')
    .split(/[\r\n]+/);
  // ical.js expands a zone's rules without a bound on their instances.
  const invalidRule = lines.find(
    (line) => /^RRULE/i.test(line) && /FREQ=(?!YEARLY)|BY(HOUR|MINUTE|SECOND)=\d+,/i.test(line),
  );
  if (invalidRule) throw new RangeError(`A VTIMEZONE rule must repeat yearly, received ${invalidRule}`);
  const zone = new ICAL.Timezone(ICAL.Component.fromString(['BEGIN:VTIMEZONE', ...lines, 'END:VTIMEZONE'].join('\n')));
  const getUtcOffset: GetUtcOffset = (minute) =>
    zone.utcOffset(ICAL.Time.fromJSDate(new Date(minute * MILLISECONDS_PER_MINUTE), true)) / SECONDS_PER_MINUTE;
  // ical.js validates the definition at the first lookup.
  getUtcOffset(0);
  return getUtcOffset;
}

function createNamedZone(zoneId: string): GetUtcOffset {
  // Thunderbird and libical put a vendor path before the name.
  return createTimeZone(zoneId.replace(/^\/(?:[^A-Z/][^/]*\/|Tzfile\/)*/, '')).getOffsetAtWallClock;
}

/**
 * Prefers the device's data for a name such as `Europe/London`, because `definition` is often outdated. Any other name,
 * such as `GMT` or `EST`, means what `definition` says. Returns null for an unknown zone.
 */
export function findZoneOffsets(zoneId: string, definition: string | undefined): GetUtcOffset | null {
  if (zoneId === UTC_ZONE_ID) return () => 0;
  const factories = [() => createNamedZone(zoneId)];
  if (definition?.includes('TZOFFSETTO')) factories.push(() => createDefinedZone(definition));
  for (const createZone of zoneId.includes('/') ? factories : factories.reverse()) {
    try {
      return createZone();
    } catch {
      continue;
    }
  }
  return null;
}
