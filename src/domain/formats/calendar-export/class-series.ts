import { groupByKey } from '@/domain/common/group-by-key';
import type { DatedOccurrence } from '@/domain/schedule/next-occurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import type { Schedule } from '@/domain/schedule/types';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekday,
  type IsoDate,
  listDates,
  WEEKDAY_CODES,
} from '@/domain/time/date';

/** Occurrences of one session on one weekday, in date order, with at most one on a date. */
export type ClassSeries = { id: string; instances: [DatedOccurrence, ...DatedOccurrence[]] };

/** `instanceCount` includes `excludedDates`, as the COUNT of an iCalendar rule does. */
type WeeklyRule = { weekInterval: number; instanceCount: number; excludedDates: IsoDate[] };

export function countOccurrences(schedule: Schedule, range: DateRange): number {
  return listDates(range).reduce((count, date) => count + resolveDay(schedule, date).occurrences.length, 0);
}

/**
 * Returns the classes within `range`. A session has a series for each of its weekdays, so that a weekly rule describes
 * it, and another for each further part of a double lesson whose periods are apart.
 */
export function listClassSeries(schedule: Schedule, range: DateRange): ClassSeries[] {
  const recurrencesById = new Map(schedule.sessions.map(({ id, recurrence }) => [id, recurrence]));

  function getSeriesId(sessionId: string, date: IsoDate, partIndex: number): string {
    const recurrence = recurrencesById.get(sessionId)!;
    const weekday = getWeekday(date);
    const isOwnDay =
      recurrence.kind === 'singleDate' || (recurrence.kind === 'weekday' && recurrence.weekday === weekday);
    return isOwnDay && partIndex === 0 ? sessionId : `${sessionId}-${WEEKDAY_CODES[weekday - 1]}-${partIndex}`;
  }

  const instances = listDates(range).flatMap((date) =>
    [...groupByKey(resolveDay(schedule, date).occurrences, ({ sessionId }) => sessionId)].flatMap(
      ([sessionId, parts]) =>
        parts.map((occurrence, partIndex) => ({ seriesId: getSeriesId(sessionId, date, partIndex), date, occurrence })),
    ),
  );
  return [...groupByKey(instances, ({ seriesId }) => seriesId)].map(([id, group]) => ({ id, instances: group }));
}

function findCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : findCommonDivisor(second, first % second);
}

/** Returns the rule with the longest interval that has every date of `series`. */
export function findWeeklyRule({ instances }: ClassSeries): WeeklyRule {
  const firstDate = instances[0].date;
  const weekOffsets = instances.map(({ date }) => countDaysBetween(firstDate, date) / DAYS_PER_WEEK);
  const weekInterval = weekOffsets.reduce(findCommonDivisor) || 1;
  const ruleDates = Array.from({ length: weekOffsets.at(-1)! / weekInterval + 1 }, (_, index) =>
    addDays(firstDate, index * weekInterval * DAYS_PER_WEEK),
  );
  const includedDates = new Set(instances.map(({ date }) => date));
  const excludedDates = ruleDates.filter((date) => !includedDates.has(date));
  return { weekInterval, instanceCount: ruleDates.length, excludedDates };
}
