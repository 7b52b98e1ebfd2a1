import { MILLISECONDS_PER_MINUTE } from '@/domain/time/minutes';

export const UTC_ZONE_ID = 'UTC';

/** `minute` is the wall-clock time in `zoneId`, which is null for a floating time or a date. */
export type CalendarTime = { minute: number; zoneId: string | null; isDate: boolean };

/** A date, a date-time or the start of a period, with or without separators. */
const TIME_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-4]):?([0-5]\d):?(\d\d)?(?:\.\d+)?)?(Z)?(?:\/.*)?$/;

/** Returns null for an invalid `value`. Rounds by default, because some exporters end a class at 09:49:59. */
export function parseCalendarTime(
  value: unknown,
  zoneId: string | null,
  roundMinute = Math.round,
): CalendarTime | null {
  const match = TIME_PATTERN.exec(String(value).trim());
  if (!match) return null;
  const [, year, month, day, hour, minute = 0, second = 0, utcSuffix] = match;
  const date = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  if (date.getUTCMonth() !== Number(month) - 1) return null;

  const isDate = hour === undefined;
  const timestamp = date.setUTCHours(Number(hour ?? 0), Number(minute), Number(second));
  const timeZoneId = utcSuffix ? UTC_ZONE_ID : zoneId;
  return { minute: roundMinute(timestamp / MILLISECONDS_PER_MINUTE), zoneId: isDate ? null : timeZoneId, isDate };
}
