import type { Occurrence, PeriodTimes, SessionTime } from '@/domain/schedule/types';
import { createTimeRange, getEndMin, MINUTES_PER_DAY, MINUTES_PER_HOUR, type TimeRange } from '@/domain/time/minutes';

import type { GridRect, GridRow, WeekLayout } from './week-layout';

/** `time` is the initial time of a class added there, and `startMin` its start on that day. */
type FreeCell = GridRect & { columnIndex: number; startMin: number; time: SessionTime };

/** The remainder of a row that is shorter than this is too small to tap. */
const MIN_FREE_DURATION_MIN = 20;

/** Returns the first minute of `range` that none of `occurrences`, which are in time order, occupies. */
function findFreeMinute(range: TimeRange, occurrences: readonly Occurrence[]): number {
  return occurrences.reduce(
    (minute, occurrence) => (occurrence.startMin <= minute ? Math.max(minute, getEndMin(occurrence)) : minute),
    range.startMin,
  );
}

function findFreeTime(
  row: GridRow,
  periods: PeriodTimes,
  occurrences: readonly Occurrence[],
): Pick<FreeCell, 'startMin' | 'time'> | null {
  const range = row.kind === 'period' ? periods[row.periodIndex] : row;
  if (!range || row.kind === 'break') return null;
  const startMin = findFreeMinute(range, occurrences);
  if (getEndMin(range) - startMin < Math.min(MIN_FREE_DURATION_MIN, range.durationMin)) return null;
  if (row.kind === 'period' && startMin === range.startMin)
    return { startMin, time: { kind: 'periods', firstIndex: row.periodIndex, lastIndex: row.periodIndex } };
  const nextStartMin = occurrences.find((occurrence) => occurrence.startMin > startMin)?.startMin ?? MINUTES_PER_DAY;
  const endMin = Math.min(startMin + MINUTES_PER_HOUR, nextStartMin);
  return { startMin, time: { kind: 'clock', ...createTimeRange(startMin, endMin) } };
}

/** Returns each grid cell with free time. A period that is not held on its day has no cell. */
export function listFreeCells({ columns, rows }: WeekLayout): FreeCell[] {
  return columns.flatMap(({ periods, occurrences, left, width }, columnIndex) =>
    rows.flatMap((row) => {
      const freeTime = findFreeTime(row, periods, occurrences);
      return freeTime ? { ...freeTime, columnIndex, left, width, top: row.top, height: row.height } : [];
    }),
  );
}
