import { groupByKey } from '@/domain/common/group-by-key';
import { findMostFrequent, groupByFrequency } from '@/domain/common/most-frequent';
import { formatMinutes } from '@/domain/formats/calendar-export/jcal';
import { createUsualBellSchedules, listHeldPeriods } from '@/domain/schedule/session-time';
import type { BellSchedule, PeriodTimes } from '@/domain/schedule/types';
import { getWeekday, type IsoDate } from '@/domain/time/date';
import { getEndMin } from '@/domain/time/minutes';
import { SCHEDULE_LIMITS } from '@/domain/timetable/limits';

import { getRangeKey, type Lesson } from './dated-event';
import { getPeriodIndex } from './periods';
import type { SchoolDays } from './school-days';

export type BellTimes = { bellSchedules: BellSchedule[]; bellSchedulesByDate: ReadonlyMap<IsoDate, BellSchedule> };

function listPeriodTimes(day: readonly Lesson[], periodCount: number): PeriodTimes {
  return Array.from({ length: periodCount }, (_, index) => {
    const lesson = day.find(({ time }) => getPeriodIndex(time) === index);
    return lesson ? { startMin: lesson.startMin, durationMin: lesson.durationMin } : null;
  });
}

/** Counts the periods that `periods` holds and `otherPeriods` does not hold at the same time. */
function countDifferences(periods: PeriodTimes, otherPeriods: PeriodTimes): number {
  return periods.filter((period, index) => {
    const other = otherPeriods[index];
    return period && (!other || getRangeKey(period) !== getRangeKey(other));
  }).length;
}

function hasOverlap(periods: PeriodTimes): boolean {
  return listHeldPeriods(periods).some(
    (period, index, held) => index > 0 && period.startMin < getEndMin(held[index - 1]!),
  );
}

/** Days with different free periods each show a part of one bell schedule. Returns null unless the parts agree. */
function mergePeriods(first: PeriodTimes, second: PeriodTimes): PeriodTimes | null {
  const merged = first.map((period, index) => period ?? second[index] ?? null);
  const sharesPeriod = first.some((period, index) => period && second[index]);
  return sharesPeriod && countDifferences(second, merged) === 0 && !hasOverlap(merged) ? merged : null;
}

/** Returns `10:30–15:26`, which reads the same in every language. */
function formatSpan(periods: PeriodTimes): string {
  const heldPeriods = listHeldPeriods(periods);
  return `${formatMinutes(heldPeriods[0]!.startMin)}–${formatMinutes(getEndMin(heldPeriods.at(-1)!))}`;
}

/** Returns `usualPeriods` and the other bell times of `days`. A weekday gets the times of most of its dates. */
export function findBellTimes({ lessonsByDate, weekdays }: SchoolDays, usualPeriods: PeriodTimes): BellTimes {
  const bellSchedules = createUsualBellSchedules(usualPeriods);
  const bellSchedulesByDate = new Map<IsoDate, BellSchedule>();

  function findOrAddBellSchedule(periods: PeriodTimes, dateCount: number): BellSchedule | undefined {
    for (const bellSchedule of bellSchedules) {
      const mergedPeriods = mergePeriods(bellSchedule.periods, periods);
      if (mergedPeriods) return Object.assign(bellSchedule, { periods: mergedPeriods });
    }
    const savesOverrides = dateCount * countDifferences(periods, usualPeriods) > 1;
    if (!savesOverrides || hasOverlap(periods) || bellSchedules.length === SCHEDULE_LIMITS.bellSchedules)
      return undefined;
    bellSchedules.push({ id: `bells-${bellSchedules.length}`, name: '', weekdays: [], periods });
    return bellSchedules.at(-1);
  }

  const days = [...lessonsByDate].map(([date, day]) => ({ date, periods: listPeriodTimes(day, usualPeriods.length) }));
  for (const group of groupByFrequency(days, ({ periods }) => JSON.stringify(periods))) {
    const bellSchedule = findOrAddBellSchedule(group[0].periods, group.length);
    if (bellSchedule) for (const { date } of group) bellSchedulesByDate.set(date, bellSchedule);
  }

  for (const namesakes of groupByKey(bellSchedules.slice(1), ({ periods }) => formatSpan(periods)).values()) {
    for (const [index, bellSchedule] of namesakes.entries())
      bellSchedule.name = formatSpan(bellSchedule.periods) + (index > 0 ? ` (${index + 1})` : '');
  }
  for (const weekday of weekdays) {
    const dates = [...lessonsByDate.keys()].filter((date) => getWeekday(date) === weekday);
    const bellSchedule = bellSchedulesByDate.get(findMostFrequent(dates, (date) => bellSchedulesByDate.get(date)));
    if (bellSchedule !== bellSchedules[0]) bellSchedule?.weekdays.push(weekday);
  }
  return { bellSchedules, bellSchedulesByDate };
}
