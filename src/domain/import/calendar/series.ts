import { groupByKey } from '@/domain/common/group-by-key';
import type { Weekday } from '@/domain/time/date';

import { getDayInWeek } from './epoch';
import type { CalendarEvent, ExportedFields } from './events';

/** The occurrences that share a title, a weekday and a time. */
export type Series = {
  title: string;
  /** The title of one occurrence, when `title` is only the words that the occurrences have in common. */
  fullTitle?: string;
  weekday: Weekday;
  startMin: number;
  durationMin: number;
  /** The weeks with an occurrence, in ascending order. */
  weeks: number[];
  eventsByWeek: Map<number, CalendarEvent>;
  hasRule: boolean;
  isOpenEnded: boolean;
  exportedFields: ExportedFields | null;
};

export type Cadence = 'weekly' | 'fortnightly';
export type ClassSeries = Series & { cadence: Cadence };

export function getFirstWeek({ weeks }: Series): number {
  return weeks[0] ?? Infinity;
}

export function getLastWeek({ weeks }: Series): number {
  return weeks.at(-1) ?? -Infinity;
}

export function getFirstDay(series: Series): number {
  return getDayInWeek(getFirstWeek(series), series.weekday);
}

export function getLastDay(series: Series): number {
  return getDayInWeek(getLastWeek(series), series.weekday);
}

export function sortAscending(numbers: Iterable<number>): number[] {
  return [...numbers].sort((first, second) => first - second);
}

/** Returns the weeks in which any of `seriesList` occurs, in ascending order. */
export function listActiveWeeks(seriesList: readonly Series[]): number[] {
  const activeWeeks = new Set<number>();
  for (const { weeks } of seriesList) for (const week of weeks) activeWeeks.add(week);
  return sortAscending(activeWeeks);
}

/** Returns the weeks of `series` for each distinct value of `field`, with the most frequent value first. */
export function groupWeeksByField(
  series: Series,
  field: 'location' | 'description',
): { text: string; weeks: number[] }[] {
  const weeksByText = groupByKey(series.weeks, (week) => series.eventsByWeek.get(week)?.[field] ?? '');
  return [...weeksByText]
    .map(([text, weeks]) => ({ text, weeks }))
    .sort((first, second) => second.weeks.length - first.weeks.length);
}
