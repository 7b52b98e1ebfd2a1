import { getUsualPeriods, listHeldPeriods } from '@/domain/schedule/session-time';
import type { Occurrence, PeriodTimes, Schedule } from '@/domain/schedule/types';
import { createTimeRange, getEndMin, MINUTES_PER_DAY, type TimeRange } from '@/domain/time/minutes';

export type AxisPeriod = TimeRange & { index: number; periodNumber: number };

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

/** Maps `minute` linearly between the bells of a day, `dayMinutes`, and the same bells on the axis. */
function interpolateMinute(minute: number, dayMinutes: number[], axisMinutes: number[]): number {
  const nextIndex = dayMinutes.findIndex((bellMinute) => bellMinute > minute);
  if (nextIndex === 0) return Math.min(minute, axisMinutes[0]!);
  if (nextIndex < 0) return Math.max(minute, axisMinutes[dayMinutes.length - 1] ?? 0);
  const fraction = (minute - dayMinutes[nextIndex - 1]!) / (dayMinutes[nextIndex]! - dayMinutes[nextIndex - 1]!);
  return Math.round(axisMinutes[nextIndex - 1]! + fraction * (axisMinutes[nextIndex]! - axisMinutes[nextIndex - 1]!));
}

function listBellMinutes(periods: readonly TimeRange[]): number[] {
  return periods.flatMap((period) => [period.startMin, getEndMin(period)]);
}

/** Places a class at a clock time so that it precedes, overlaps or follows the same periods as on its day. */
function mapClockRange(range: TimeRange, dayPeriods: PeriodTimes, axisPeriods: readonly AxisPeriod[]): TimeRange {
  const dayMinutes = listBellMinutes(listHeldPeriods(dayPeriods));
  const axisMinutes = listBellMinutes(axisPeriods);
  const startMin = interpolateMinute(range.startMin, dayMinutes, axisMinutes);
  // The last minute is mapped, because the end may coincide with the start of the next period.
  const endMin = interpolateMinute(getEndMin(range) - 1, dayMinutes, axisMinutes) + 1;
  if (getEndMin(range) <= (dayMinutes[0] ?? 0)) {
    const earlyEndMin = Math.min(getEndMin(range), axisMinutes[0]!);
    return { startMin: Math.max(0, earlyEndMin - range.durationMin), durationMin: range.durationMin };
  }
  const isCollapsed = endMin - startMin < range.durationMin / 2;
  return createTimeRange(startMin, isCollapsed ? Math.min(MINUTES_PER_DAY, startMin + range.durationMin) : endMin);
}

/** Returns the part of the axis that `occurrence` covers on a day with `dayPeriods`. */
export function getAxisRange(
  occurrence: Occurrence,
  dayPeriods: PeriodTimes,
  axisPeriods: readonly AxisPeriod[],
): TimeRange {
  const { startMin, durationMin, periodSpan } = occurrence;
  if (axisPeriods.length === 0) return { startMin, durationMin };
  if (!periodSpan) return mapClockRange(occurrence, dayPeriods, axisPeriods);
  const periods = axisPeriods.filter(({ index }) => periodSpan.firstIndex <= index && index <= periodSpan.lastIndex);
  return createTimeRange(periods[0]!.startMin, getEndMin(periods.at(-1)!));
}
