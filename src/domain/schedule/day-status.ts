import { getEndMin, type TimeRange } from '@/domain/time/minutes';

export type DayStatus<Item> =
  | { phase: 'beforeSchool'; next: Item }
  | { phase: 'inClass'; current: Item; next: Item | undefined }
  | { phase: 'betweenClasses'; previous: Item; next: Item }
  | { phase: 'done' }
  | { phase: 'noClasses' };

/**
 * Returns the position of `minute` within one day's `occurrences`, which are in time order. Of several that are running,
 * the one that started last is current. `previous` is the one that ended last.
 */
export function getDayStatus<Item extends TimeRange>(occurrences: readonly Item[], minute: number): DayStatus<Item> {
  const startedOccurrences = occurrences.filter(({ startMin }) => startMin <= minute);
  const next = occurrences[startedOccurrences.length];
  const current = startedOccurrences.filter((occurrence) => minute < getEndMin(occurrence)).at(-1);
  if (current) return { phase: 'inClass', current, next };
  const previous = startedOccurrences.sort((first, second) => getEndMin(first) - getEndMin(second)).at(-1);
  if (!previous) return next ? { phase: 'beforeSchool', next } : { phase: 'noClasses' };
  return next ? { phase: 'betweenClasses', previous, next } : { phase: 'done' };
}
