// Changes to one period of a `PeriodSetup`. Each returns null when the resulting periods would be invalid.
import { listHeldPeriods } from '@/domain/schedule/session-time';
import type { PeriodTimes } from '@/domain/schedule/types';
import { getEndMin, MINUTES_PER_DAY, type TimeRange } from '@/domain/time/minutes';
import { MAX_PERIOD_COUNT } from '@/domain/timetable/limits';

import { arePeriodsValid, changePattern, type PeriodSetup, replacePeriods } from './period-setup';

/** A shorter gap is a break, and is too short for another period. */
const MIN_INSERTION_GAP_MIN = 15;

function tryReplacePeriods(setup: PeriodSetup, periods: PeriodTimes): PeriodSetup | null {
  return arePeriodsValid(periods) ? replacePeriods(setup, periods) : null;
}

function createPeriodId({ periodIds }: PeriodSetup): number {
  return Math.max(...periodIds) + 1;
}

function insertItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Returns the time of the period at `index` or, when it is not held, one that follows the periods before it. */
export function suggestPeriodTime({ periods, pattern }: PeriodSetup, index: number): TimeRange {
  const { durationMin, breakMin } = pattern;
  const previous = listHeldPeriods(periods.slice(0, index)).at(-1);
  const startMin = previous ? getEndMin(previous) + breakMin : pattern.startMin;
  return periods[index] ?? { startMin: Math.min(startMin, MINUTES_PER_DAY - durationMin), durationMin };
}

/** Returns the indexes of the periods that start after the one at `index`. */
export function listLaterIndexes(periods: PeriodTimes, index: number): number[] {
  const startMin = periods[index]?.startMin ?? MINUTES_PER_DAY;
  return listHeldPeriods(periods).flatMap((period) => (period.startMin > startMin ? period.index : []));
}

/** A null `range` marks the period as not held. With `shiftsLaterPeriods` the later periods move as far as its end. */
export function adjustPeriod(
  setup: PeriodSetup,
  index: number,
  range: TimeRange | null,
  shiftsLaterPeriods = false,
): PeriodSetup | null {
  const previousRange = setup.periods[index];
  const shiftMin = shiftsLaterPeriods && range && previousRange ? getEndMin(range) - getEndMin(previousRange) : 0;
  const laterIndexes = listLaterIndexes(setup.periods, index);
  const periods = setup.periods.map((period, otherIndex) =>
    period && laterIndexes.includes(otherIndex) ? { ...period, startMin: period.startMin + shiftMin } : period,
  );
  periods[index] = range;
  return tryReplacePeriods({ ...setup, lastEnteredIndex: Math.max(setup.lastEnteredIndex, index) }, periods);
}

export function appendPeriod(setup: PeriodSetup): PeriodSetup | null {
  const { periods } = setup;
  if (setup.isUsual) return changePattern(setup, { periodCount: periods.length + 1 });
  return tryReplacePeriods(setup, [...periods, suggestPeriodTime(setup, periods.length)]);
}

/** Adds a period in the free time before the one at `index`. Returns null when that gap is too short. */
export function insertPeriodBefore(setup: PeriodSetup, index: number): PeriodSetup | null {
  const { pattern, periods } = setup;
  const nextStartMin = periods[index]?.startMin ?? 0;
  const earlierPeriods = listHeldPeriods(periods).filter(({ startMin }) => startMin < nextStartMin);
  const gapMin = nextStartMin - Math.max(0, ...earlierPeriods.map(getEndMin));
  if (gapMin < MIN_INSERTION_GAP_MIN) return null;
  const durationMin = Math.min(pattern.durationMin, gapMin);
  const startMin = nextStartMin - Math.min(durationMin + pattern.breakMin, gapMin);
  const periodIds = insertItem(setup.periodIds, index, createPeriodId(setup)).slice(0, MAX_PERIOD_COUNT);
  return tryReplacePeriods({ ...setup, periodIds }, insertItem(periods, index, { startMin, durationMin }));
}

export function removePeriod(setup: PeriodSetup, index: number): PeriodSetup | null {
  const isKept = (_: unknown, otherIndex: number): boolean => otherIndex !== index;
  const periodIds = [...setup.periodIds.filter(isKept), createPeriodId(setup)];
  return tryReplacePeriods({ ...setup, periodIds }, setup.periods.filter(isKept));
}
