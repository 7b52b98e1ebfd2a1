import isEqual from 'fast-deep-equal';

import { getUsualPeriods } from '@/domain/schedule/session-time';
import type { Occurrence, PeriodTimes, Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { getEndMin } from '@/domain/time/minutes';

import { listGridRows, type RowSpec } from './grid-rows';
import { assignLanes } from './lanes';
import { listAxisPeriods, listAxisRanges } from './period-axis';

/** What one column shows: a `PatternColumn` or a `DatedColumn`. */
export type ColumnContent = { periods: PeriodTimes; occurrences: readonly Occurrence[] };

/** A rectangle in fractions, from 0 to 1, of the grid's body. */
export type GridRect = { left: number; top: number; width: number; height: number };
type GridColumn<Column = ColumnContent> = Column & { left: number; width: number };
export type GridRow = RowSpec & { top: number; height: number };

export type GridBlock = GridRect & {
  occurrence: Occurrence;
  columnIndex: number;
  /** True when the block's day has other times than the usual ones. */
  showsTime: boolean;
  /** The number of the block's first period, when the rows cannot show it. */
  periodNumber: number | null;
};

export type WeekLayout<Column = ColumnContent> = {
  columns: GridColumn<Column>[];
  rows: GridRow[];
  /** Ordered by column and top edge. Colliding blocks are side by side. */
  blocks: GridBlock[];
  /** The body's height in units of one period or hour row. */
  totalWeight: number;
};

/** With fewer rows than this, the rest of the body stays empty instead of stretching them. */
const MIN_TOTAL_WEIGHT = 4;

/** Returns the vertical fraction of `minute`. Minutes between two rows map to their shared edge. */
function getMinuteOffset(rows: readonly GridRow[], minute: number): number {
  const row = rows.find((candidate) => minute < getEndMin(candidate)) ?? rows.at(-1)!;
  const elapsedMin = Math.min(Math.max(0, minute - row.startMin), row.durationMin);
  return row.top + (row.height * elapsedMin) / row.durationMin;
}

function stackRows(rowSpecs: RowSpec[]): Pick<WeekLayout, 'rows' | 'totalWeight'> {
  const rowWeight = rowSpecs.reduce((sum, row) => sum + row.weight, 0);
  const totalWeight = Math.max(rowWeight, MIN_TOTAL_WEIGHT);
  const rows: GridRow[] = [];
  let precedingWeight = 0;
  for (const row of rowSpecs) {
    rows.push({ ...row, top: precedingWeight / totalWeight, height: row.weight / totalWeight });
    precedingWeight += row.weight;
  }
  return { rows, totalWeight };
}

/** Lays out `contents` as equal columns, on the period or hour rows of `schedule`. */
export function computeWeekLayout<Column extends ColumnContent>(
  schedule: Schedule,
  contents: readonly Column[],
  { showsLunchGap = false } = {},
): WeekLayout<Column> {
  const width = 1 / contents.length;
  const columns = contents.map((content, index) => ({ ...content, left: index * width, width }));
  const usualPeriods = getUsualPeriods(schedule);
  const axisPeriods = listAxisPeriods(
    schedule,
    contents.filter(({ occurrences }) => occurrences.length > 0).map(({ periods }) => periods),
  );
  const needsPeriodNumbers = axisPeriods.length === 0 && !schedule.prefersHourRows;
  const rangesByColumn = contents.map(({ periods, occurrences }) => listAxisRanges(occurrences, periods, axisPeriods));
  const { rows, totalWeight } = stackRows(listGridRows(rangesByColumn.flat(), axisPeriods, showsLunchGap));

  const blocks = rangesByColumn.flatMap((ranges, columnIndex) => {
    const lanes = assignLanes(ranges);
    const showsTime = contents[columnIndex]!.periods.some(
      (period, index) => period && !isEqual(period, usualPeriods[index]),
    );
    return ranges.map((range, index): GridBlock => {
      const { occurrence } = range;
      const lane = lanes[index]!;
      const top = getMinuteOffset(rows, range.startMin);
      const periodSpan = needsPeriodNumbers ? occurrence.periodSpan : null;
      return {
        occurrence,
        columnIndex,
        showsTime,
        periodNumber: periodSpan && periodSpan.firstIndex + schedule.firstPeriodNumber,
        left: (columnIndex + lane.index / lane.count) * width,
        width: width / lane.count,
        top,
        height: getMinuteOffset(rows, getEndMin(range)) - top,
      };
    });
  });
  return { columns, rows, blocks, totalWeight };
}

/** Returns the line above a block's subject, such as `10:30` or `P3 · 10:30`. It is empty when the rows say as much. */
export function getBlockCaption({ occurrence, showsTime, periodNumber }: GridBlock, localizer: Localizer): string {
  return joinText([
    periodNumber === null ? null : localizer.translate('common.shortPeriod', { number: periodNumber }),
    showsTime ? localizer.formatShortTime(occurrence.startMin) : null,
  ]);
}

/** Returns the axis text of `row`: a number, a start time, both or neither. */
export function getRowLabel(row: GridRow, localizer: Localizer): { number?: string; time?: string } {
  switch (row.kind) {
    case 'hour':
      return { number: localizer.formatHour(row.startMin) };
    case 'period':
      return { number: String(row.periodNumber), time: localizer.formatShortTime(row.startMin) };
    case 'extra':
      return row.hasTrueStart ? { time: localizer.formatShortTime(row.startMin) } : {};
    case 'break':
      return {};
  }
}
