import { matchPeriods, resolveTime } from '@/domain/schedule/session-time';
import type { PeriodTimes, SessionTime } from '@/domain/schedule/types';
import { createTimeRange, getEndMin, type TimeRange } from '@/domain/time/minutes';

export const DEFAULT_TIME_RANGE: TimeRange = { startMin: 9 * 60, durationMin: 50 };

/** An `initial` length is one that the user has not chosen. */
type ClockLength = { kind: 'initial' | 'minutes'; durationMin: number } | { kind: 'end'; endMin: number };

/** A time in the terms in which it was entered, so that a new start keeps the chosen length, period count or end. */
export type TimeEntry =
  | { kind: 'clock'; startMin: number; length: ClockLength }
  | { kind: 'period'; index: number; length: ClockLength | { kind: 'periods'; count: number } };

export function createTimeEntry(time: SessionTime): TimeEntry {
  return time.kind === 'clock'
    ? { kind: 'clock', startMin: time.startMin, length: { kind: 'initial', durationMin: time.durationMin } }
    : {
        kind: 'period',
        index: time.firstIndex,
        length: { kind: 'periods', count: time.lastIndex - time.firstIndex + 1 },
      };
}

function applyLength(startMin: number, length: ClockLength): TimeRange {
  return { startMin, durationMin: length.kind === 'end' ? length.endMin - startMin : length.durationMin };
}

/** Only an entry that starts with a period, and ends with one, follows the bell times. */
export function getEnteredTime(entry: TimeEntry, periods: PeriodTimes): SessionTime {
  if (entry.kind === 'clock') return { kind: 'clock', ...applyLength(entry.startMin, entry.length) };
  const { index, length } = entry;
  const period = periods[index];
  if (period && length.kind !== 'periods') return matchPeriods(applyLength(period.startMin, length), periods);
  const count = length.kind === 'periods' ? length.count : 1;
  return { kind: 'periods', firstIndex: index, lastIndex: Math.min(index + count, periods.length) - 1 };
}

/** Returns the range from the first start to the last end, or null when none of the entry's periods is held. */
export function getEnteredRange(entry: TimeEntry, periods: PeriodTimes): TimeRange | null {
  const ranges = resolveTime(getEnteredTime(entry, periods), periods);
  return ranges[0] ? createTimeRange(ranges[0].startMin, getEndMin(ranges.at(-1)!)) : null;
}

/** Returns the length that the user chose in minutes or as an end, unless that end is not after `startMin`. */
function findChosenLength({ length }: TimeEntry, startMin: number): ClockLength | undefined {
  return length.kind === 'minutes' || (length.kind === 'end' && length.endMin > startMin) ? length : undefined;
}

function getDuration(entry: TimeEntry, periods: PeriodTimes): number {
  const range = getEnteredRange(entry, periods);
  return range && range.durationMin > 0 ? range.durationMin : DEFAULT_TIME_RANGE.durationMin;
}

export function chooseStartTime(entry: TimeEntry, startMin: number, periods: PeriodTimes): TimeEntry {
  const length = findChosenLength(entry, startMin) ?? { kind: 'initial', durationMin: getDuration(entry, periods) };
  return { kind: 'clock', startMin, length };
}

/** A length that the user has not chosen becomes the nearest number of periods. */
export function choosePeriod(entry: TimeEntry, index: number, periods: PeriodTimes): TimeEntry {
  const period = periods[index];
  if (!period || entry.length.kind === 'periods') return { kind: 'period', index, length: entry.length };
  const count = Math.max(1, Math.round(getDuration(entry, periods) / period.durationMin));
  return { kind: 'period', index, length: findChosenLength(entry, period.startMin) ?? { kind: 'periods', count } };
}

/** A length that fills whole periods is kept as their number, since the breaks between other periods differ. */
export function chooseDuration(previous: TimeEntry, durationMin: number, periods: PeriodTimes): TimeEntry {
  const entry: TimeEntry = { ...previous, length: { kind: 'minutes', durationMin } };
  const time = getEnteredTime(entry, periods);
  return time.kind === 'periods' ? createTimeEntry(time) : entry;
}

export function chooseEndTime(entry: TimeEntry, endMin: number): TimeEntry {
  return { ...entry, length: { kind: 'end', endMin } };
}
