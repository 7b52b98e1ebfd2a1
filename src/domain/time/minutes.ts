export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;

/** A half-open interval of wall-clock minutes within one day. */
export type TimeRange = { startMin: number; durationMin: number };

export function getEndMin(range: TimeRange): number {
  return range.startMin + range.durationMin;
}

export function getMinuteOfDay(instant: Date): number {
  return instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes();
}

export function areRangesOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.startMin < getEndMin(second) && second.startMin < getEndMin(first);
}

export function isEndingByMidnight(range: TimeRange): boolean {
  return getEndMin(range) <= MINUTES_PER_DAY;
}

export function createTimeRange(startMin: number, endMin: number): TimeRange {
  return { startMin, durationMin: endMin - startMin };
}

export function compareStarts(first: TimeRange, second: TimeRange): number {
  return first.startMin - second.startMin;
}

/** Returns the range from the first start to the last end of `ranges`, or null when there is none. */
export function getEnclosingTimeRange(ranges: readonly TimeRange[]): TimeRange | null {
  if (ranges.length === 0) return null;
  return createTimeRange(Math.min(...ranges.map(({ startMin }) => startMin)), Math.max(...ranges.map(getEndMin)));
}
