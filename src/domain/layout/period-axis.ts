import { getUsualPeriods, listHeldPeriods } from '@/domain/schedule/session-time';
import type { Occurrence, PeriodTimes, Schedule } from '@/domain/schedule/types';
import { compareStarts, createTimeRange, getEndMin, MINUTES_PER_DAY, type TimeRange } from '@/domain/time/minutes';

export type AxisPeriod = TimeRange & { index: number; periodNumber: number };
export type AxisRange = TimeRange & { occurrence: Occurrence };

/** A minute of a day and the minute of the axis at which it is drawn. */
type Anchor = { dayMin: number; axisMin: number };

/**
 * Returns the usual periods when each of `days` has them in the usual order, perhaps fewer at the end. Otherwise, or when
 * the user prefers hour rows, it returns none.
 */
export function listAxisPeriods(schedule: Schedule, days: readonly PeriodTimes[]): AxisPeriod[] {
  if (schedule.prefersHourRows) return [];
  const usualPeriods = listHeldPeriods(getUsualPeriods(schedule));
  const hasUsualOrder = (periods: PeriodTimes): boolean =>
    listHeldPeriods(periods).every(({ index }, rowIndex) => index === usualPeriods[rowIndex]?.index);
  if (![...new Set(days)].every(hasUsualOrder)) return [];
  return usualPeriods.map((period) => ({ ...period, periodNumber: period.index + schedule.firstPeriodNumber }));
}

function listEdgeMinutes(ranges: readonly TimeRange[]): number[] {
  return ranges.flatMap((range) => [range.startMin, getEndMin(range)]);
}

function countBellsBefore(minute: number, bellMinutes: readonly number[]): number {
  return bellMinutes.filter((bellMinute) => bellMinute < minute).length;
}

/**
 * Each bell of the day maps to the same bell of the axis. A class's start or end that lies between the same two bells on
 * both maps to itself, so that a club lines up across the week.
 */
function listAnchors(dayBells: number[], axisBells: number[], occurrences: readonly Occurrence[]): Anchor[] {
  const fixedMinutes = listEdgeMinutes(occurrences).filter(
    (minute) =>
      !dayBells.includes(minute) && countBellsBefore(minute, dayBells) === countBellsBefore(minute, axisBells),
  );
  return [
    ...dayBells.map((dayMin, index) => ({ dayMin, axisMin: axisBells[index]! })),
    ...[0, ...fixedMinutes, MINUTES_PER_DAY].map((minute) => ({ dayMin: minute, axisMin: minute })),
  ].sort((first, second) => first.dayMin - second.dayMin || first.axisMin - second.axisMin);
}

function interpolateMinute(minute: number, anchors: readonly Anchor[], nextIndex: number): number {
  const previous = anchors[nextIndex - 1]!;
  const next = anchors[nextIndex]!;
  const fraction = (minute - previous.dayMin) / (next.dayMin - previous.dayMin);
  return Math.round(previous.axisMin + fraction * (next.axisMin - previous.axisMin));
}

function mapRange(range: TimeRange, anchors: readonly Anchor[]): TimeRange {
  // Where one period ends as the next starts, a start belongs to the later bell and an end to the earlier one.
  const startIndex = anchors.findIndex(({ dayMin }) => dayMin > range.startMin);
  const endIndex = anchors.findIndex(({ dayMin }) => dayMin >= getEndMin(range));
  const startMin = interpolateMinute(range.startMin, anchors, startIndex);
  const endMin = interpolateMinute(getEndMin(range), anchors, endIndex);
  if (startMin < endMin) return createTimeRange(startMin, endMin);
  // The class is in a gap that the axis lacks, so it goes beside the next period.
  return { startMin: Math.min(startMin, MINUTES_PER_DAY - range.durationMin), durationMin: range.durationMin };
}

/**
 * Returns the part of the axis that each of `occurrences` covers on a day with `dayPeriods`. Each precedes, overlaps or
 * follows the same periods and classes as on its day.
 */
export function listAxisRanges(
  occurrences: readonly Occurrence[],
  dayPeriods: PeriodTimes,
  axisPeriods: readonly AxisPeriod[],
): AxisRange[] {
  const dayBells = listEdgeMinutes(listHeldPeriods(dayPeriods));
  const axisBells = listEdgeMinutes(axisPeriods).slice(0, dayBells.length);
  const hasOtherBells = axisBells.some((minute, index) => minute !== dayBells[index]);
  const anchors = hasOtherBells ? listAnchors(dayBells, axisBells, occurrences) : null;
  return occurrences
    .map((occurrence) => {
      const { startMin, durationMin } = anchors ? mapRange(occurrence, anchors) : occurrence;
      return { startMin, durationMin, occurrence };
    })
    .sort(compareStarts);
}
