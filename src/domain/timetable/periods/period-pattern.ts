import { listHeldPeriods } from '@/domain/schedule/session-time';
import type { PeriodTimes } from '@/domain/schedule/types';
import { createTimeRange, getEndMin, type TimeRange } from '@/domain/time/minutes';
import { MAX_PERIOD_COUNT } from '@/domain/timetable/limits';

/** The regular shape of a school day. */
export type PeriodPattern = {
  startMin: number;
  durationMin: number;
  breakMin: number;
  /** The index, among the held periods in time order, of the first one after lunch. Zero means no lunch. */
  lunchIndex: number;
  lunchMin: number;
  /** No period from this index on is held. */
  periodCount: number;
};

/** A held period. It has a length, or a gap before it, only where that deviates from the pattern. */
export type PatternEntry = { index: number; durationMin?: number; gapMin?: number };

export const DEFAULT_PERIOD_PATTERN: PeriodPattern = {
  startMin: 540,
  durationMin: 50,
  breakMin: 10,
  lunchIndex: 4,
  lunchMin: 50,
  periodCount: 7,
};

/** The increment of the time and length steppers. */
export const MINUTE_STEP = 5;

const TYPICAL_LUNCH_MINUTE = 765;
const MAX_LUNCH_DISTANCE_MIN = 120;
/** A gap of exactly the length of whole periods is more often a deleted period, so it has to be closer. */
const MAX_PERIOD_SIZED_LUNCH_DISTANCE_MIN = 30;

/** Returns the most frequent of `values`, and the smallest one in a tie. */
export function findMode(values: readonly number[]): number | undefined {
  const countOccurrences = (value: number): number => values.filter((other) => other === value).length;
  return [...new Set(values)].sort(
    (first, second) => countOccurrences(second) - countOccurrences(first) || first - second,
  )[0];
}

/** Returns the time after each held period but the last, in time order. An overlap has a negative length. */
export function listGaps(periods: PeriodTimes): TimeRange[] {
  const heldPeriods = listHeldPeriods(periods);
  return heldPeriods.slice(1).map((next, index) => createTimeRange(getEndMin(heldPeriods[index]!), next.startMin));
}

/** Lunch is not stored. It is the gap above the usual break that is longest, less its distance from `lunchMinute`. */
function findLunchGap(gaps: TimeRange[], pattern: PeriodPattern, lunchMinute: number): TimeRange | undefined {
  const getDistance = (gap: TimeRange): number => Math.max(0, gap.startMin - lunchMinute, lunchMinute - getEndMin(gap));
  const getScore = (gap: TimeRange): number => gap.durationMin - getDistance(gap);
  const candidates = gaps.filter((gap) => {
    const excessMin = gap.durationMin - pattern.breakMin;
    const isPeriodSized = excessMin % (pattern.durationMin + pattern.breakMin) === 0;
    const maxDistanceMin = isPeriodSized ? MAX_PERIOD_SIZED_LUNCH_DISTANCE_MIN : MAX_LUNCH_DISTANCE_MIN;
    return excessMin > 0 && getDistance(gap) <= maxDistanceMin;
  });
  return candidates.sort((first, second) => getScore(second) - getScore(first))[0];
}

/** Returns the pattern that most of `periods` follow, with lunch near `lunchMinute`, or without it for null. */
export function inferPattern(periods: PeriodTimes, lunchMinute: number | null = TYPICAL_LUNCH_MINUTE): PeriodPattern {
  const defaults = DEFAULT_PERIOD_PATTERN;
  const heldPeriods = listHeldPeriods(periods);
  const gaps = listGaps(periods);
  const pattern = {
    startMin: heldPeriods[0]?.startMin ?? defaults.startMin,
    durationMin: findMode(heldPeriods.map(({ durationMin }) => durationMin)) ?? defaults.durationMin,
    breakMin: findMode(gaps.map(({ durationMin }) => Math.max(0, durationMin))) ?? defaults.breakMin,
    lunchIndex: 0,
    lunchMin: defaults.lunchMin,
    periodCount: periods.length,
  };
  const lunchGap = lunchMinute === null ? undefined : findLunchGap(gaps, pattern, lunchMinute);
  return lunchGap ? { ...pattern, lunchIndex: gaps.indexOf(lunchGap) + 1, lunchMin: lunchGap.durationMin } : pattern;
}

/** Returns the held `periods` in time order, followed by those that a higher `periodCount` would add. */
export function listPatternEntries(periods: PeriodTimes, pattern: PeriodPattern): PatternEntry[] {
  const gaps = listGaps(periods);
  const heldEntries = listHeldPeriods(periods).map(({ index, durationMin }, heldIndex) => {
    const gapMin = heldIndex === pattern.lunchIndex ? undefined : gaps[heldIndex - 1]?.durationMin;
    return {
      index,
      durationMin: durationMin === pattern.durationMin ? undefined : durationMin,
      gapMin: gapMin === pattern.breakMin ? undefined : gapMin,
    };
  });
  return [...heldEntries, ...listRegularEntries().slice(pattern.periodCount)];
}

export function listRegularEntries(): PatternEntry[] {
  return Array.from({ length: MAX_PERIOD_COUNT }, (_, index) => ({ index }));
}

export function generatePeriods(pattern: PeriodPattern, entries: readonly PatternEntry[]): PeriodTimes {
  const periods: PeriodTimes = Array.from({ length: pattern.periodCount }, () => null);
  let previous: TimeRange | null = null;
  for (const [heldIndex, entry] of entries.filter(({ index }) => index < pattern.periodCount).entries()) {
    const gapMin = heldIndex === pattern.lunchIndex ? pattern.lunchMin : (entry.gapMin ?? pattern.breakMin);
    const startMin: number = previous ? getEndMin(previous) + gapMin : pattern.startMin;
    previous = { startMin, durationMin: entry.durationMin ?? pattern.durationMin };
    periods[entry.index] = previous;
  }
  return periods;
}
