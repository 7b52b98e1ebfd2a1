import {
  areRangesOverlapping,
  compareStarts,
  createTimeRange,
  getEndMin,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type TimeRange,
} from '@/domain/time/minutes';

import type { AxisPeriod, AxisRange } from './period-axis';

/**
 * `weight` is the row's height relative to one period or hour. An `extra` row holds classes outside the periods. Its
 * `startMin` is not a true start when it comes from a day with other bell times.
 */
export type RowSpec = TimeRange & { weight: number } & (
    | { kind: 'period'; periodIndex: number; periodNumber: number }
    | { kind: 'extra'; hasTrueStart: boolean }
    | { kind: 'hour' | 'break' }
  );

const DEFAULT_FIRST_HOUR = 9;
const MIN_HOUR_ROW_COUNT = 7;
const MIN_BREAK_DURATION_MIN = 2 * MINUTES_PER_HOUR;
const BREAK_ROW_WEIGHT = 0.2;
const MIN_LUNCH_DURATION_MIN = 20;
const LUNCH_ROW_WEIGHT = 0.14;
/** A class that extends past its period by less than this is drawn within the period's row. */
const MIN_OVERHANG_MIN = 30;
const MINUTES_PER_EXTRA_ROW = 90;

function listHourRows(ranges: readonly TimeRange[]): RowSpec[] {
  const hours = new Set<number>();
  for (const range of ranges) {
    const endHour = getEndMin(range) / MINUTES_PER_HOUR;
    for (let hour = Math.floor(range.startMin / MINUTES_PER_HOUR); hour < endHour; hour++) hours.add(hour);
  }
  if (hours.size === 0) hours.add(DEFAULT_FIRST_HOUR);

  // Padding rows extend the morning: back to the default first hour, then forward.
  let paddingHour = Math.min(...hours);
  while (hours.size < MIN_HOUR_ROW_COUNT && paddingHour > DEFAULT_FIRST_HOUR) hours.add(--paddingHour);
  while (hours.size < MIN_HOUR_ROW_COUNT) hours.add(++paddingHour);
  // A single empty hour between classes keeps its row.
  for (const hour of [...hours]) {
    if (hours.has(hour + 2)) hours.add(hour + 1);
  }
  return [...hours].map((hour) => ({
    kind: 'hour',
    startMin: hour * MINUTES_PER_HOUR,
    durationMin: MINUTES_PER_HOUR,
    weight: 1,
  }));
}

/** Returns the parts of `ranges` within `gap` that need a row. A double period crosses its gap and needs none. */
function listPartsInGap(ranges: readonly TimeRange[], gap: TimeRange): TimeRange[] {
  const gapEndMin = getEndMin(gap);
  return ranges
    .filter((range) => areRangesOverlapping(range, gap))
    .flatMap((range) => {
      const part = createTimeRange(Math.max(range.startMin, gap.startMin), Math.min(getEndMin(range), gapEndMin));
      const crossesGap = range.startMin < gap.startMin && getEndMin(range) > gapEndMin;
      return !crossesGap && part.durationMin >= Math.min(MIN_OVERHANG_MIN, range.durationMin / 2) ? [part] : [];
    });
}

function mergeOverlappingRanges(ranges: TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const range of sortByStart(ranges)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && areRangesOverlapping(previousRange, range)) {
      previousRange.durationMin = Math.max(getEndMin(previousRange), getEndMin(range)) - previousRange.startMin;
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

function isTrueStart(minute: number, ranges: readonly AxisRange[]): boolean {
  const startingRanges = ranges.filter(({ startMin }) => startMin === minute);
  return startingRanges.length === 0 || startingRanges.some(({ occurrence }) => occurrence.startMin === minute);
}

function listPeriodRows(ranges: readonly AxisRange[], periods: readonly AxisPeriod[]): RowSpec[] {
  const gaps = [0, ...periods.map(getEndMin)].map((startMin, index) =>
    createTimeRange(startMin, periods[index]?.startMin ?? MINUTES_PER_DAY),
  );
  const extraRows = mergeOverlappingRanges(gaps.flatMap((gap) => listPartsInGap(ranges, gap))).map(
    (range): RowSpec => ({
      ...range,
      kind: 'extra',
      hasTrueStart: isTrueStart(range.startMin, ranges),
      weight: Math.max(1, range.durationMin / MINUTES_PER_EXTRA_ROW),
    }),
  );
  const periodRows = periods.map(({ index, ...period }): RowSpec => ({
    ...period,
    kind: 'period',
    periodIndex: index,
    weight: 1,
  }));
  return [...periodRows, ...extraRows];
}

function sortByStart<Range extends TimeRange>(ranges: readonly Range[]): Range[] {
  return [...ranges].sort(compareStarts);
}

/** Returns the least duration of a gap between `periods` that stands out from the usual ones, as lunch does. */
function getMinLunchDuration(periods: readonly AxisPeriod[]): number {
  const gapDurations = periods.slice(1).map(({ startMin }, index) => startMin - getEndMin(periods[index]!));
  const medianDuration = gapDurations.sort((first, second) => first - second)[Math.floor((periods.length - 2) / 2)];
  return Math.max(MIN_LUNCH_DURATION_MIN, (medianDuration ?? Infinity) + 1);
}

/** Returns the grid's rows in time order: period rows when there are `periods`, otherwise hour rows. */
export function listGridRows(
  ranges: readonly AxisRange[],
  periods: readonly AxisPeriod[],
  showsLunchGap: boolean,
): RowSpec[] {
  const rows = sortByStart(periods.length > 0 ? listPeriodRows(ranges, periods) : listHourRows(ranges));
  const minLunchDuration = showsLunchGap ? getMinLunchDuration(periods) : Infinity;
  return rows.flatMap((row, index): RowSpec[] => {
    const gap = createTimeRange(getEndMin(row), rows[index + 1]?.startMin ?? getEndMin(row));
    const isBreak =
      gap.durationMin >= MIN_BREAK_DURATION_MIN &&
      !ranges.some((range) => range.startMin < gap.startMin && getEndMin(range) > getEndMin(gap));
    if (isBreak) return [row, { ...gap, kind: 'break', weight: BREAK_ROW_WEIGHT }];
    return gap.durationMin >= minLunchDuration ? [row, { ...gap, kind: 'break', weight: LUNCH_ROW_WEIGHT }] : [row];
  });
}
