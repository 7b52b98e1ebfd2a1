import { listOccurrences } from '@/domain/schedule/occurrences';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import { addDays, type DateRange, DAYS_PER_WEEK, type IsoDate } from '@/domain/time/date';

/** `dates` is ascending. */
export type ClassSeries = { session: ClassSession; dates: [IsoDate, ...IsoDate[]] };

/** `instanceCount` includes `excludedDates`, as the COUNT of an iCalendar rule does. */
type WeeklyRule = { weekInterval: number; instanceCount: number; excludedDates: IsoDate[] };

/** Returns each class that happens within `range`, with its dates. */
export function listClassSeries(schedule: Schedule, range: DateRange): ClassSeries[] {
  const seriesById = new Map<string, ClassSeries>();
  for (let date = range.startDate; date <= range.endDate; date = addDays(date, 1)) {
    for (const session of listOccurrences(schedule, date)) {
      const series = seriesById.get(session.id);
      if (series) series.dates.push(date);
      else seriesById.set(session.id, { session, dates: [date] });
    }
  }
  return [...seriesById.values()];
}

function createRule(dates: ClassSeries['dates'], weekInterval: number): WeeklyRule {
  const lastDate = dates.at(-1) ?? dates[0];
  const ruleDates: IsoDate[] = [];
  for (let date = dates[0]; date <= lastDate; date = addDays(date, weekInterval * DAYS_PER_WEEK)) ruleDates.push(date);
  const includedDates = new Set(dates);
  const excludedDates = ruleDates.filter((date) => !includedDates.has(date));
  return { weekInterval, instanceCount: ruleDates.length, excludedDates };
}

/** An A or B class is fortnightly, unless a paused week shifts it. It is then weekly with the other weeks excluded. */
export function findWeeklyRule({ session, dates }: ClassSeries): WeeklyRule {
  if (session.rotationWeek !== null) {
    const rule = createRule(dates, 2);
    if (rule.instanceCount - rule.excludedDates.length === dates.length) return rule;
  }
  return createRule(dates, 1);
}
