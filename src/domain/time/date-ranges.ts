import { compareStrings } from '@/domain/common/compare-strings';

import { addDays, areDateRangesOverlapping, clampDate, type DateRange } from './date';

export function compareStartDates(first: DateRange, second: DateRange): number {
  return compareStrings(first.startDate, second.startDate);
}

/** Returns the dates of `ranges` as ascending ranges that neither overlap nor touch. */
export function mergeDateRanges(ranges: readonly DateRange[]): DateRange[] {
  const mergedRanges: DateRange[] = [];
  for (const { startDate, endDate } of [...ranges].sort(compareStartDates)) {
    const previousRange = mergedRanges.at(-1);
    if (!previousRange || addDays(previousRange.endDate, 1) < startDate) mergedRanges.push({ startDate, endDate });
    else if (previousRange.endDate < endDate) previousRange.endDate = endDate;
  }
  return mergedRanges;
}

/** Removes the dates of `removedRanges`. A range that none of them overlaps keeps its identity. */
export function subtractDateRanges<Range extends DateRange>(
  ranges: readonly Range[],
  removedRanges: readonly DateRange[],
): Range[] {
  const mergedRanges = mergeDateRanges(removedRanges);
  return ranges.flatMap((range) => {
    const gaps = mergedRanges.filter((other) => areDateRangesOverlapping(range, other));
    if (gaps.length === 0) return [range];
    const startDates = [range.startDate, ...gaps.map(({ endDate }) => addDays(endDate, 1))];
    const endDates = [...gaps.map(({ startDate }) => addDays(startDate, -1)), range.endDate];
    return startDates
      .map((startDate, index) => ({ ...range, startDate, endDate: endDates[index]! }))
      .filter(({ startDate, endDate }) => startDate <= endDate);
  });
}

/** Returns the dates that are in both lists, as ascending ranges. */
export function intersectDateRanges(ranges: readonly DateRange[], otherRanges: readonly DateRange[]): DateRange[] {
  const mergedRanges = mergeDateRanges(ranges);
  return mergeDateRanges(otherRanges).flatMap((bounds) => clipDateRanges(mergedRanges, bounds));
}

/** Returns the parts of `ranges` that are within `bounds`. */
export function clipDateRanges(ranges: readonly DateRange[], bounds: DateRange): DateRange[] {
  return ranges
    .filter((range) => areDateRangesOverlapping(range, bounds))
    .map(({ startDate, endDate }) => ({
      startDate: clampDate(startDate, bounds.startDate, bounds.endDate),
      endDate: clampDate(endDate, bounds.startDate, bounds.endDate),
    }));
}

/** Returns the range from the first to the last date of `ranges`, or null when there is none. */
export function getEnclosingRange(ranges: readonly DateRange[]): DateRange | null {
  const mergedRanges = mergeDateRanges(ranges);
  return mergedRanges[0] ? { startDate: mergedRanges[0].startDate, endDate: mergedRanges.at(-1)!.endDate } : null;
}
