import { listIndexes } from '@/domain/common/number-lists';
import { listHeldPeriods } from '@/domain/schedule/session-time';
import type { PeriodTimes } from '@/domain/schedule/types';
import { areRangesOverlapping } from '@/domain/time/minutes';
import { MAX_PERIOD_COUNT } from '@/domain/timetable/limits';
import { timeRangeSchema } from '@/domain/timetable/schemas';

import {
  DEFAULT_PERIOD_PATTERN,
  generatePeriods,
  inferPattern,
  listGaps,
  listPatternEntries,
  listRegularEntries,
  type PatternEntry,
  type PeriodPattern,
} from './period-pattern';

/** The form state of one bell schedule's times. Periods may overlap until it is saved, so any order of entry works. */
export type PeriodSetup = {
  periods: PeriodTimes;
  pattern: PeriodPattern;
  /** A change of `pattern` leaves these alone, so reverting it restores `periods` exactly. */
  entries: PatternEntry[];
  /**
   * Identifies the period at each index through insertions and deletions. A stored period has its stored index. There
   * are always `MAX_PERIOD_COUNT`, so a period regains its classes when the count is lowered and raised again.
   */
  periodIds: number[];
  /** The periods after this index have generated times, which the user has not entered or stored. */
  lastEnteredIndex: number;
  /** The usual bell schedule determines which periods exist. Another one only determines which of them are held. */
  isUsual: boolean;
  firstNumber: number;
};

const INITIAL_PERIOD_IDS = listIndexes(MAX_PERIOD_COUNT);
/** With this length the maximum period count ends by midnight. */
const SHORT_DURATION_MIN = 40;

export function arePeriodsValid(periods: PeriodTimes): boolean {
  const heldPeriods = periods.filter((period) => period !== null);
  const isCountValid = heldPeriods.length > 0 && periods.length <= MAX_PERIOD_COUNT;
  return isCountValid && heldPeriods.every((period) => timeRangeSchema.safeParse(period).success);
}

function analyzePeriods(
  periods: PeriodTimes,
  isUsual: boolean,
  lunchMinute?: number | null,
): Pick<PeriodSetup, 'periods' | 'pattern' | 'entries'> {
  const lastHeldIndex = Math.max(-1, ...listHeldPeriods(periods).map(({ index }) => index));
  const pattern = { ...inferPattern(periods, lunchMinute), periodCount: isUsual ? periods.length : lastHeldIndex + 1 };
  return { periods, pattern, entries: listPatternEntries(periods, pattern) };
}

export function createSetup(storedPeriods: PeriodTimes, { firstNumber = 1, isUsual = true } = {}): PeriodSetup {
  return {
    ...analyzePeriods(storedPeriods, isUsual),
    periodIds: INITIAL_PERIOD_IDS,
    lastEnteredIndex: MAX_PERIOD_COUNT,
    isUsual,
    firstNumber,
  };
}

export function createDefaultSetup(periodCount: number, firstNumber: number): PeriodSetup {
  const pattern = { ...DEFAULT_PERIOD_PATTERN, periodCount };
  const entries = listRegularEntries();
  if (!arePeriodsValid(generatePeriods(pattern, entries))) pattern.durationMin = SHORT_DURATION_MIN;
  return { ...createSetup(generatePeriods(pattern, entries), { firstNumber }), pattern, entries, lastEnteredIndex: -1 };
}

/** Returns `setup` with `periods` and the pattern that they follow. Lunch stays where it is. */
export function replacePeriods(setup: PeriodSetup, periods: PeriodTimes): PeriodSetup {
  const lunchGap = listGaps(setup.periods)[setup.pattern.lunchIndex - 1];
  const lunchMinute = lunchGap ? lunchGap.startMin + lunchGap.durationMin / 2 : null;
  return { ...setup, ...analyzePeriods(periods, setup.isUsual, lunchMinute) };
}

/** Returns null when the resulting periods would be invalid. */
export function changePattern(setup: PeriodSetup, changes: Partial<PeriodPattern>): PeriodSetup | null {
  const pattern = { ...setup.pattern, ...changes };
  const generatedPeriods = generatePeriods(pattern, setup.entries);
  const periods = setup.isUsual ? generatedPeriods : setup.periods.map((_, index) => generatedPeriods[index] ?? null);
  return arePeriodsValid(periods) && pattern.periodCount <= periods.length ? { ...setup, pattern, periods } : null;
}

/** Drops every deviation from the pattern. The same periods are held, in the same order. */
export function spaceEvenly(setup: PeriodSetup): PeriodSetup {
  return changePattern({ ...setup, entries: setup.entries.map(({ index }) => ({ index })) }, {}) ?? setup;
}

/** Returns the pattern's `lunchIndex`, or 0 when no period follows lunch. */
export function getLunchIndex({ pattern, periods }: PeriodSetup): number {
  return pattern.lunchIndex < listHeldPeriods(periods).length ? pattern.lunchIndex : 0;
}

/** Returns the index of the first other period that intersects the one at `index`. */
export function findOverlappedIndex(periods: PeriodTimes, index: number): number | null {
  const period = periods[index];
  const otherIndex = periods.findIndex(
    (other, candidateIndex) => candidateIndex !== index && period && other && areRangesOverlapping(period, other),
  );
  return otherIndex < 0 ? null : otherIndex;
}
