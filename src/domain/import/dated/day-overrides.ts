import type { Steps } from '@/domain/import/steps';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { resolveTime } from '@/domain/schedule/session-time';
import type { DayOverride, Occurrence, PeriodTimes, Schedule, SessionTime } from '@/domain/schedule/types';
import { addDays, type IsoDate } from '@/domain/time/date';
import { SCHEDULE_LIMITS } from '@/domain/timetable/limits';

import type { BellTimes } from './bell-schedules';
import { getClassKey, type Lesson } from './dated-event';
import type { SchoolDays } from './school-days';

/** The days from a date to those that it may follow, nearest first. */
const SOURCE_OFFSETS = Array.from({ length: 14 }, (_, index) => [-index - 1, index + 1]).flat();

function getSessionTime({ periodSpan, startMin, durationMin }: Occurrence): SessionTime {
  return periodSpan ? { kind: 'periods', ...periodSpan } : { kind: 'clock', startMin, durationMin };
}

/** Returns the nearest date whose usual classes, in `periods`, differ from `lessons` far less than those of `date` do. */
function findSourceDate(
  schedule: Schedule,
  date: IsoDate,
  lessons: readonly Lesson[],
  periods: PeriodTimes,
): IsoDate | null {
  const lessonKeys = new Set(lessons.map(getClassKey));

  function countDifferences(sourceDate: IsoDate): number {
    const usualKeys = resolveDay(schedule, sourceDate)
      .occurrences.map((occurrence) => ({ subject: occurrence.subject, time: getSessionTime(occurrence) }))
      .filter(({ time }) => resolveTime(time, periods).length > 0)
      .map(getClassKey);
    const allKeyCount = new Set([...lessonKeys, ...usualKeys]).size;
    return allKeyCount - lessonKeys.size + (allKeyCount - new Set(usualKeys).size);
  }

  // Following a day is one exception itself. It has to halve them, or else a single class has moved on its own.
  const maxCount = Math.min(countDifferences(date), lessonKeys.size) / 2 - 1;
  if (maxCount < 0) return null;
  const counts = SOURCE_OFFSETS.map((offset) => countDifferences(addDays(date, offset)));
  const minCount = Math.min(...counts);
  return minCount <= maxCount ? addDays(date, SOURCE_OFFSETS[counts.indexOf(minCount)]!) : null;
}

/** Returns the dates that have other bell times than their weekday, or the classes of another day. */
export function* listDayOverrides(
  schedule: Schedule,
  { lessonsByDate }: SchoolDays,
  { bellSchedulesByDate }: BellTimes,
): Steps<DayOverride[]> {
  const overrides: DayOverride[] = [];
  for (const [date, lessons] of lessonsByDate) {
    const bellSchedule = bellSchedulesByDate.get(date) ?? resolveDay(schedule, date).bellSchedule;
    const sourceDate = findSourceDate(schedule, date, lessons, bellSchedule?.periods ?? []);
    const hasOtherTimes =
      bellSchedule !== null && bellSchedule !== resolveDay(schedule, sourceDate ?? date).bellSchedule;
    if (sourceDate || hasOtherTimes)
      overrides.push({ date, sourceDate, bellScheduleId: hasOtherTimes ? bellSchedule.id : null });
    yield 1;
  }
  return overrides.slice(0, SCHEDULE_LIMITS.dayOverrides);
}
