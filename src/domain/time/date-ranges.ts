import { addDays, areDateRangesOverlapping, clampDate, type DateRange } from './date';

export function compareStartDates(first: DateRange, second: DateRange): number {
  return Number(first.startDate > second.startDate) - Number(first.startDate < second.startDate);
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

/** Removes the dates of `removedRange`. A range that it does not overlap keeps its identity. */
export function subtractDateRange<Range extends DateRange>(ranges: readonly Range[], removedRange: DateRange): Range[] {
  return ranges.flatMap((range) => {
    if (!areDateRangesOverlapping(range, removedRange)) return [range];
    return [
      { ...range, endDate: addDays(removedRange.startDate, -1) },
      { ...range, startDate: addDays(removedRange.endDate, 1) },
    ].filter(({ startDate, endDate }) => startDate <= endDate);
  });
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
