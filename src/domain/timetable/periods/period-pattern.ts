import { getEndMin } from '@/domain/time/minutes';
import type { Period } from '@/domain/timetable/schemas';

/** The regular shape of a school day. */
export type PeriodPattern = {
  startMin: number;
  durationMin: number;
  breakMin: number;
  /** The index of the first period after lunch. Zero means no lunch. */
  lunchIndex: number;
  lunchMin: number;
  periodCount: number;
};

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

const MIN_INFERRED_LUNCH_MIN = 25;

/** Returns the most frequent of `values`, and the smallest one in a tie. */
export function findMode(values: readonly number[]): number | undefined {
  const countOccurrences = (value: number): number => values.filter((other) => other === value).length;
  return [...new Set(values)].sort(
    (first, second) => countOccurrences(second) - countOccurrences(first) || first - second,
  )[0];
}

/** Returns the minutes between the period at `index` and the previous one, or undefined unless both exist. */
export function getGapBefore(periods: readonly Period[], index: number): number | undefined {
  const period = periods[index];
  const previous = periods[index - 1];
  return period && previous && period.startMin - getEndMin(previous);
}

/** Returns the pattern that most of `periods` follow. The longest gap is lunch if it exceeds the usual break. */
export function inferPattern(periods: readonly Period[]): PeriodPattern {
  const defaults = DEFAULT_PERIOD_PATTERN;
  const gaps = periods.flatMap((_, index) => getGapBefore(periods, index) ?? []);
  const breakMin = findMode(gaps) ?? defaults.breakMin;
  const longestGap = Math.max(0, ...gaps);
  const hasLunch = longestGap > breakMin && longestGap >= MIN_INFERRED_LUNCH_MIN;
  return {
    startMin: periods[0]?.startMin ?? defaults.startMin,
    durationMin: findMode(periods.map(({ durationMin }) => durationMin)) ?? defaults.durationMin,
    breakMin,
    lunchIndex: hasLunch ? gaps.indexOf(longestGap) + 1 : 0,
    lunchMin: hasLunch ? longestGap : defaults.lunchMin,
    periodCount: periods.length,
  };
}

/** Returns `lunchIndex`, or 0 when no period follows lunch. */
export function getLunchIndex({ lunchIndex, periodCount }: PeriodPattern): number {
  return lunchIndex < periodCount ? lunchIndex : 0;
}

function getPatternGap(pattern: PeriodPattern, index: number): number {
  return index === pattern.lunchIndex ? pattern.lunchMin : pattern.breakMin;
}

/** Returns `value` if the user adjusted it, which means that it differs from `patternValue`. */
function getAdjustedValue(value: number | undefined, patternValue: number): number | undefined {
  return value === patternValue ? undefined : value;
}

/** Generates the periods of `pattern`, and keeps each length and break that deviates from the pattern in `previous`. */
export function generatePeriods(
  pattern: PeriodPattern,
  previous: { pattern: PeriodPattern; periods: readonly Period[] } = { pattern, periods: [] },
): Period[] {
  const periods: Period[] = [];
  for (let index = 0; index < pattern.periodCount; index++) {
    const adjustedDuration = getAdjustedValue(previous.periods[index]?.durationMin, previous.pattern.durationMin);
    const adjustedGap = getAdjustedValue(getGapBefore(previous.periods, index), getPatternGap(previous.pattern, index));
    const gapMin = index === pattern.lunchIndex ? pattern.lunchMin : (adjustedGap ?? pattern.breakMin);
    const precedingPeriod = periods.at(-1);
    periods.push({
      startMin: precedingPeriod ? getEndMin(precedingPeriod) + gapMin : pattern.startMin,
      durationMin: adjustedDuration ?? pattern.durationMin,
    });
  }
  return periods;
}
