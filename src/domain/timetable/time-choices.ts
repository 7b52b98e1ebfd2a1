import { getEndMin, type TimeRange } from '@/domain/time/minutes';

import { MAX_DURATION_MIN } from './limits';

const STANDARD_DURATIONS_MIN = [45, 50, 75, 90];

function sortUnique(values: readonly number[]): number[] {
  return [...new Set(values)].sort((first, second) => first - second);
}

/** Returns the start minutes that `sessions` use, except those that `periods` already offer. */
export function listStartChoices(sessions: readonly TimeRange[], periods: readonly TimeRange[]): number[] {
  const startMinutes = sortUnique(sessions.map(({ startMin }) => startMin));
  return startMinutes.filter((minute) => !periods.some(({ startMin }) => startMin === minute));
}

/** Returns the standard lengths, those that `sessions` use, and those of a single and double period at `startMin`. */
export function listDurationChoices(
  sessions: readonly TimeRange[],
  periods: readonly TimeRange[],
  startMin: number,
): number[] {
  const periodIndex = periods.findIndex((period) => period.startMin === startMin);
  const periodDurations =
    periodIndex < 0 ? [] : periods.slice(periodIndex, periodIndex + 2).map((period) => getEndMin(period) - startMin);
  const usedDurations = sessions.map(({ durationMin }) => durationMin);
  return sortUnique([...STANDARD_DURATIONS_MIN, ...usedDurations, ...periodDurations]).filter(
    (duration) => duration <= MAX_DURATION_MIN,
  );
}
