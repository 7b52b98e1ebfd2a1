import { findMostFrequent } from '@/domain/common/most-frequent';
import { DAYS_PER_WEEK } from '@/domain/time/date';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';

import type { Calendar } from './read-calendar';

/** The device's clock is `shiftMin` minutes ahead of the clocks in `zoneId`. */
export type ZoneDifference = { zoneId: string; shiftMin: number };

/** Bounds the time of the search, which is a single step. */
const MAX_EVENT_COUNT = 1000;
/** Two zones can agree in one season only, as Phoenix and Los Angeles do. */
const HALF_YEAR_MIN = 26 * DAYS_PER_WEEK * MINUTES_PER_DAY;

/** A time in UTC does not say where the school is. */
function isUtc(zoneId: string | null): boolean {
  return /^(?:etc\/)?(?:utc|gmt)$/i.test(zoneId ?? '');
}

/** Returns null unless the zone of most events has another wall-clock time than the device. */
export function findZoneDifference({ events, defaultZoneId, convertMinute }: Calendar): ZoneDifference | null {
  const starts = events
    .slice(0, MAX_EVENT_COUNT)
    .flatMap(({ start }) =>
      start.isDate ? [] : { ...start, zoneId: isUtc(start.zoneId) ? defaultZoneId : start.zoneId },
    );
  if (starts.length === 0) return null;
  const { zoneId, minute } = findMostFrequent(starts, (start) => start.zoneId);
  if (!zoneId || isUtc(zoneId)) return null;
  const getShift = (zoneMinute: number): number => convertMinute(zoneMinute, zoneId, null) - zoneMinute;
  const shiftMin = getShift(minute) || getShift(minute + HALF_YEAR_MIN);
  return shiftMin === 0 ? null : { zoneId, shiftMin };
}
