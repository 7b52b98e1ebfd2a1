import { getUpcomingRotationIndex } from '@/domain/schedule/rotation';
import type { Occurrence, PatternPage, Schedule } from '@/domain/schedule/types';
import { addDays, DAYS_PER_WEEK, getMonday, getWeekday, type IsoDate } from '@/domain/time/date';

type CurrentWeek = { monday: IsoDate; rotationIndex: number | null };

export function listPageOccurrences(pages: readonly PatternPage[]): Occurrence[] {
  return pages.flatMap(({ columns }) => columns.flatMap(({ occurrences }) => occurrences));
}

/** Returns the page of week `rotationIndex`, or all `pages` when it is null or names no week. */
export function selectPages(pages: PatternPage[], rotationIndex: number | null): PatternPage[] {
  const page = pages.find((candidate) => candidate.rotationIndex === rotationIndex);
  return page ? [page] : pages;
}

/** Returns the week of `today` or, after its last column, the coming one. */
export function getCurrentWeek(schedule: Schedule, pages: PatternPage[], today: IsoDate): CurrentWeek {
  if (pages.length === 1) return { monday: getMonday(today), rotationIndex: null };
  const [page] = selectPages(pages, getUpcomingRotationIndex(schedule, today));
  const isWeekOver = page!.columns.every(({ weekday }) => weekday! < getWeekday(today));
  const date = isWeekOver ? addDays(getMonday(today), DAYS_PER_WEEK) : today;
  return { monday: getMonday(date), rotationIndex: getUpcomingRotationIndex(schedule, date) };
}
