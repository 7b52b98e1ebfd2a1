import { getEndMin, MINUTES_PER_DAY, type TimeRange } from '@/domain/time/minutes';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@/domain/timetable/limits';
import { DEFAULT_PERIOD_PATTERN, findMode } from '@/domain/timetable/periods/period-pattern';
import { changePattern, createDefaultSetup, type PeriodSetup } from '@/domain/timetable/periods/period-setup';

import type { ParsedGrid } from './parse-grid';
import { getFirstPeriodNumber, type ParsedRow } from './resolve-rows';

export type TimedRow = ParsedRow & TimeRange;

/** Returns what the user has to supply before every row has a start and an end. */
export function findMissingInput({ rows }: ParsedGrid): 'periods' | 'duration' | null {
  const classRows = rows.filter(({ classes }) => classes.length > 0);
  if (classRows.some(({ startMin }) => startMin === undefined)) return 'periods';
  return classRows.some(({ endMin }) => endMin === undefined) ? 'duration' : null;
}

/** Returns the rows that have a start and an end, in time order. */
export function listTimedRows({ rows }: ParsedGrid): TimedRow[] {
  return rows
    .flatMap(({ startMin, endMin, ...row }) =>
      startMin === undefined || endMin === undefined ? [] : { ...row, startMin, durationMin: endMin - startMin },
    )
    .sort((first, second) => first.startMin - second.startMin);
}

export function getLastPeriodNumber({ rows }: ParsedGrid): number {
  return Math.max(...rows.map(({ span }) => span?.last ?? 0));
}

export function createGridSetup(grid: ParsedGrid): PeriodSetup {
  const firstNumber = getFirstPeriodNumber(grid.rows);
  const setup = createDefaultSetup(getLastPeriodNumber(grid) - firstNumber + 1, firstNumber);
  const numberBeforeLunch = grid.periodNumberBeforeLunch ?? DEFAULT_PERIOD_PATTERN.lunchIndex;
  return changePattern(setup, { lunchIndex: numberBeforeLunch - firstNumber + 1 }) ?? setup;
}

/** Gives each numbered row the time of its period. Returns null when `setup` has too few periods. */
export function applyPeriodSetup(grid: ParsedGrid, { periods, firstNumber }: PeriodSetup): ParsedGrid | null {
  if (getLastPeriodNumber(grid) - firstNumber >= periods.length) return null;
  const getSpanTimes = (first: number, last: number): Partial<ParsedRow> => ({
    span: { first, last },
    startMin: periods[first - firstNumber]!.startMin,
    endMin: getEndMin(periods[last - firstNumber]!),
  });
  // Every period gets a row, so that the timetable also has those without a class.
  const periodRows = periods.map((_, index) => ({
    ...getSpanTimes(firstNumber + index, firstNumber + index),
    isBreak: false,
    classes: [],
  }));
  const classRows = grid.rows.map((row) =>
    row.span ? { ...row, ...getSpanTimes(row.span.first, row.span.last) } : row,
  );
  return { ...grid, rows: [...periodRows, ...classRows] };
}

function findNextStartMin({ rows }: ParsedGrid, startMin: number): number {
  return Math.min(MINUTES_PER_DAY, ...rows.flatMap((row) => row.startMin ?? []).filter((minute) => minute > startMin));
}

/** Returns the usual interval between the start times of `grid`. */
export function suggestDuration(grid: ParsedGrid): number {
  const intervals = grid.rows
    .flatMap(({ startMin }) => (startMin === undefined ? [] : findNextStartMin(grid, startMin) - startMin))
    .filter((interval) => interval >= MIN_DURATION_MIN && interval <= MAX_DURATION_MIN);
  return findMode(intervals) ?? DEFAULT_PERIOD_PATTERN.durationMin;
}

/** Ends each row that has no end after `durationMin`, or at the start of the next row if that is earlier. */
export function applyDuration(grid: ParsedGrid, durationMin: number): ParsedGrid {
  const rows = grid.rows.map((row) =>
    row.startMin === undefined || row.endMin !== undefined
      ? row
      : { ...row, endMin: Math.min(row.startMin + durationMin, findNextStartMin(grid, row.startMin)) },
  );
  return { ...grid, rows };
}
