import { sortUniqueNumbers } from '@/domain/common/number-lists';
import { resolveTime } from '@/domain/schedule/session-time';
import type { ClassSession, PeriodTimes } from '@/domain/schedule/types';
import { MAX_DURATION_MIN } from '@/domain/timetable/limits';

import { getEnteredRange, type TimeEntry } from './time-entry';

const STANDARD_DURATIONS_MIN = [45, 50, 75, 90];

/** Returns the clock times at which `sessions` start, except those that `periods` already offer. */
export function listStartChoices(sessions: readonly ClassSession[], periods: PeriodTimes): number[] {
  const startMinutes = sortUniqueNumbers(sessions.flatMap(({ time }) => (time.kind === 'clock' ? time.startMin : [])));
  return startMinutes.filter((minute) => !periods.some((period) => period?.startMin === minute));
}

/** Returns the standard lengths, those that `sessions` use, and those of one and two periods from the start of `entry`. */
export function listDurationChoices(
  sessions: readonly ClassSession[],
  periods: PeriodTimes,
  entry: TimeEntry,
): number[] {
  const periodRanges =
    entry.kind === 'period'
      ? [1, 2].flatMap((count) => getEnteredRange({ ...entry, length: { kind: 'periods', count } }, periods) ?? [])
      : [];
  const usedRanges = sessions.flatMap(({ time }) => resolveTime(time, periods));
  const durations = [...periodRanges, ...usedRanges].map(({ durationMin }) => durationMin);
  return sortUniqueNumbers([...STANDARD_DURATIONS_MIN, ...durations]).filter(
    (duration) => duration <= MAX_DURATION_MIN,
  );
}
