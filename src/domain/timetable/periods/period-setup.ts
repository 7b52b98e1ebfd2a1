import { getEndMin } from '@/domain/time/minutes';
import { type Period, periodsSchema } from '@/domain/timetable/schemas';

import {
  DEFAULT_PERIOD_PATTERN,
  generatePeriods,
  getGapBefore,
  inferPattern,
  type PeriodPattern,
} from './period-pattern';

/** `original` is the stored period that this one replaces, or null for an added period. */
export type EditedPeriod = Period & { original: Period | null };

/** The state of the period form. */
export type PeriodSetup = {
  pattern: PeriodPattern;
  periods: EditedPeriod[];
  /** The periods that a lower `periodCount` removed. They regain their classes when the count rises again. */
  truncatedPeriods?: EditedPeriod[];
  /** 0 for an imported grid that has a period 0, and otherwise 1. */
  firstNumber: number;
};

/** A shorter gap is a break, and is too short for another period. */
const MIN_INSERTION_GAP_MIN = 15;
/** With this length the maximum period count ends by midnight. */
const SHORT_DURATION_MIN = 40;

/** Returns the form state for `storedPeriods`, or for the default school day when there are none. */
export function createSetup(storedPeriods: readonly Period[]): PeriodSetup {
  if (storedPeriods.length === 0) return createDefaultSetup(DEFAULT_PERIOD_PATTERN.periodCount, 1);
  const periods = storedPeriods.map((period) => ({ ...period, original: period }));
  return { pattern: inferPattern(periods), periods, firstNumber: 1 };
}

export function createDefaultSetup(periodCount: number, firstNumber: number): PeriodSetup {
  const pattern = { ...DEFAULT_PERIOD_PATTERN, periodCount };
  if (!arePeriodsValid(generatePeriods(pattern))) pattern.durationMin = SHORT_DURATION_MIN;
  return { pattern, periods: generatePeriods(pattern).map((period) => ({ ...period, original: null })), firstNumber };
}

/** Returns `periods` in their stored form. */
export function stripOriginals(periods: readonly EditedPeriod[]): Period[] {
  return periods.map(({ startMin, durationMin }) => ({ startMin, durationMin }));
}

function arePeriodsValid(periods: readonly Period[]): boolean {
  return periods.length > 0 && periodsSchema.safeParse(periods).success;
}

function replacePeriods(setup: PeriodSetup, periods: EditedPeriod[]): PeriodSetup | null {
  return arePeriodsValid(periods) ? { ...setup, pattern: inferPattern(periods), periods } : null;
}

/** Returns null when the resulting periods would be invalid. */
export function changePattern(setup: PeriodSetup, changes: Partial<PeriodPattern>): PeriodSetup | null {
  const pattern = { ...setup.pattern, ...changes };
  const knownPeriods = [...setup.periods, ...(setup.truncatedPeriods ?? [])];
  const truncatedPeriods = knownPeriods.slice(pattern.periodCount);
  const periods = generatePeriods(pattern, setup).map((period, index) => ({
    ...period,
    original: knownPeriods[index]?.original ?? null,
  }));
  return arePeriodsValid(periods) ? { ...setup, pattern, periods, truncatedPeriods } : null;
}

/**
 * Sets the period at `index` to `range`, and pushes the other periods as far as needed to avoid an overlap. With
 * `shiftsLaterPeriods` the later periods keep their gaps. Returns null when a period would leave the day.
 */
export function adjustPeriod(
  setup: PeriodSetup,
  index: number,
  range: Period,
  shiftsLaterPeriods: boolean,
): PeriodSetup | null {
  const periods = setup.periods.map((period) => ({ ...period }));
  const target = periods[index];
  if (!target) throw new RangeError(`index must be below ${periods.length}, received ${index}`);
  const shiftMin = shiftsLaterPeriods ? getEndMin(range) - getEndMin(target) : 0;
  target.startMin = range.startMin;
  target.durationMin = range.durationMin;

  let earliestStartMin = getEndMin(range);
  for (const period of periods.slice(index + 1)) {
    period.startMin = Math.max(period.startMin + shiftMin, earliestStartMin);
    earliestStartMin = getEndMin(period);
  }
  let latestEndMin = range.startMin;
  for (const period of periods.slice(0, index).reverse()) {
    period.startMin = Math.min(period.startMin, latestEndMin - period.durationMin);
    latestEndMin = period.startMin;
  }
  return replacePeriods(setup, periods);
}

/** Adds a period in the free time before the one at `index`. Returns null when that gap is too short. */
export function insertPeriodBefore(setup: PeriodSetup, index: number): PeriodSetup | null {
  const { pattern, periods } = setup;
  const nextStartMin = periods[index]?.startMin ?? 0;
  const gapMin = getGapBefore(periods, index) ?? nextStartMin;
  if (gapMin < MIN_INSERTION_GAP_MIN) return null;
  const durationMin = Math.min(pattern.durationMin, gapMin);
  const startMin = nextStartMin - Math.min(durationMin + pattern.breakMin, gapMin);
  const period = { startMin, durationMin, original: null };
  return replacePeriods(setup, [...periods.slice(0, index), period, ...periods.slice(index)]);
}

/** Returns null for the only period. */
export function removePeriod(setup: PeriodSetup, index: number): PeriodSetup | null {
  const periods = setup.periods.filter((_, otherIndex) => otherIndex !== index);
  return replacePeriods(setup, periods);
}
