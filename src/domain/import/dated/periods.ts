import { groupByKey } from '@/domain/common/group-by-key';
import { groupByFrequency, isMajority } from '@/domain/common/most-frequent';
import type { Steps } from '@/domain/import/steps';
import { matchPeriods } from '@/domain/schedule/session-time';
import type { PeriodTimes, SessionTime } from '@/domain/schedule/types';
import { getWeekday } from '@/domain/time/date';
import { areRangesOverlapping, compareStarts, type TimeRange } from '@/domain/time/minutes';
import { MAX_PERIOD_COUNT } from '@/domain/timetable/limits';

import { getRangeKey, getTimeKey, type Lesson } from './dated-event';
import { FULL_DAY_LESSON_COUNT, type SchoolDays } from './school-days';

/** Returns the times of the longest usual day and the frequent times between them, or none for sparse days. */
export function findUsualPeriods({ lessons, lessonsByDate }: SchoolDays): TimeRange[] {
  if (lessons.length < FULL_DAY_LESSON_COUNT * lessonsByDate.size) return [];
  const daysByWeekday = groupByKey([...lessonsByDate.values()], ([lesson]) => getWeekday(lesson!.date));
  const [longestDay = []] = [...daysByWeekday.values()]
    .map((days) => groupByFrequency(days, (day) => day.map(getRangeKey).join())[0]![1] ?? [])
    .sort((first, second) => second.length - first.length);
  const weekCount = lessonsByDate.size / daysByWeekday.size;
  const frequentLessons = groupByFrequency(lessons, getRangeKey).flatMap((group) =>
    group.length >= weekCount / 2 ? group[0] : [],
  );

  const periods: TimeRange[] = [];
  for (const { startMin, durationMin } of [...longestDay, ...frequentLessons]) {
    const range = { startMin, durationMin };
    if (!periods.some((period) => areRangesOverlapping(period, range))) periods.push(range);
  }
  return periods.length >= FULL_DAY_LESSON_COUNT && periods.length <= MAX_PERIOD_COUNT
    ? periods.sort(compareStarts)
    : [];
}

function isInPeriods({ time }: Pick<Lesson, 'time'>): boolean {
  return time.kind === 'periods';
}

/** Returns undefined for a clock time or a double lesson. */
export function getPeriodIndex(time: SessionTime): number | undefined {
  return time.kind === 'periods' && time.firstIndex === time.lastIndex ? time.firstIndex : undefined;
}

/** A lesson without an index, or with one that an earlier lesson has, keeps its clock time. */
function applyPeriodIndexes(day: readonly Lesson[], indexes: readonly (number | undefined)[]): Lesson[] {
  return day.map((lesson, position) => {
    const index = indexes[position];
    if (index === undefined || indexes.indexOf(index) < position) return lesson;
    return { ...lesson, time: { kind: 'periods', firstIndex: index, lastIndex: index } };
  });
}

/**
 * Returns the lessons in `periods`. On a day with other bell times, a lesson gets its period from its subject,
 * or else from its position in the day.
 */
export function* assignPeriods({ lessonsByDate }: SchoolDays, periods: PeriodTimes): Steps<Lesson[]> {
  const days: Lesson[][] = [];
  for (const day of lessonsByDate.values()) {
    days.push(day.map((lesson) => ({ ...lesson, time: matchPeriods(lesson, periods) })));
    yield 0;
  }
  const usualDays = days.filter((day) => day.every(isInPeriods));
  const indexesBySubject = new Map(
    [...groupByKey(usualDays.flat(), ({ subject }) => subject)]
      .filter(([, lessons]) => new Set(lessons.map(({ time }) => getTimeKey(time))).size === 1)
      .map(([subject, [{ time }]]) => [subject, getPeriodIndex(time)]),
  );

  function findIndexes(day: Lesson[]): (number | undefined)[] | null {
    if (day.length === 1 || !isMajority(day, (lesson) => !isInPeriods(lesson))) return null;
    const subjectIndexes = day.map(({ subject }) => indexesBySubject.get(subject));
    if (subjectIndexes.filter((index) => index !== undefined).length > day.length / 2) return subjectIndexes;
    return day.length >= FULL_DAY_LESSON_COUNT && day.length <= periods.length ? [...day.keys()] : null;
  }

  return days.flatMap((day) => {
    const indexes = findIndexes(day);
    return indexes ? applyPeriodIndexes(lessonsByDate.get(day[0]!.date)!, indexes) : day;
  });
}
