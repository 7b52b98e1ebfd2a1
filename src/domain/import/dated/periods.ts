import { groupByKey } from '@/domain/common/group-by-key';
import { groupByFrequency } from '@/domain/common/most-frequent';
import type { Steps } from '@/domain/import/steps';
import { matchPeriods } from '@/domain/schedule/session-time';
import type { PeriodTimes, SessionTime } from '@/domain/schedule/types';
import { areRangesOverlapping, compareStarts, type TimeRange } from '@/domain/time/minutes';
import { MAX_PERIOD_COUNT } from '@/domain/timetable/limits';

import { getRangeKey, getTimeKey, type Lesson } from './dated-event';
import { FULL_DAY_LESSON_COUNT, type SchoolDays } from './school-days';

/** Bell times that occur at least this often, relative to the most frequent ones, are ordinary. */
const MIN_ORDINARY_SHARE = 0.25;
/** A period is held on at least this share of the school days. */
const MIN_PERIOD_SHARE = 0.05;

/** Returns the times of the longest ordinary day and the frequent times between them, or none for sparse days. */
export function findUsualPeriods({ lessons, lessonsByDate }: SchoolDays): TimeRange[] {
  if (lessons.length < FULL_DAY_LESSON_COUNT * lessonsByDate.size) return [];
  const dayGroups = groupByFrequency([...lessonsByDate.values()], (day) => day.map(getRangeKey).join());
  const [longestDay = []] = dayGroups
    .filter(({ length }) => length > 1 && length >= MIN_ORDINARY_SHARE * dayGroups[0]!.length)
    .map(([day]) => day)
    .sort((first, second) => second.length - first.length);
  const minCount = MIN_PERIOD_SHARE * lessonsByDate.size;
  const frequentLessons = groupByFrequency(lessons, getRangeKey).flatMap((group) =>
    group.length >= minCount ? group[0] : [],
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

function getSubjectsKey(day: readonly Lesson[]): string {
  return day.map(({ subject }) => subject).join('\n');
}

/** A lesson without an index, or with one that an earlier lesson has, keeps its clock time. */
function applyPeriodIndexes(day: readonly Lesson[], indexes: readonly (number | undefined)[]): Lesson[] {
  return day.map((lesson, position) => {
    const index = indexes[position];
    const { startMin, durationMin } = lesson;
    if (index === undefined || indexes.indexOf(index) < position)
      return { ...lesson, time: { kind: 'clock', startMin, durationMin } };
    return { ...lesson, time: { kind: 'periods', firstIndex: index, lastIndex: index } };
  });
}

/**
 * Returns the lessons in `periods`. On a day with other bell times, a lesson gets its period from a usual day with the
 * same subjects, or else from its subject, or else from its position in the day.
 */
export function* assignPeriods({ lessonsByDate }: SchoolDays, periods: PeriodTimes): Steps<Lesson[]> {
  const days: Lesson[][] = [];
  for (const day of lessonsByDate.values()) {
    days.push(day.map((lesson) => ({ ...lesson, time: matchPeriods(lesson, periods) })));
    yield 0;
  }
  const usualDays = days.filter((day) => day.every(isInPeriods));
  const usualDaysBySubjects = groupByKey(usualDays, getSubjectsKey);
  const indexesBySubject = new Map(
    [...groupByKey(usualDays.flat(), ({ subject }) => subject)]
      .filter(([, lessons]) => new Set(lessons.map(({ time }) => getTimeKey(time))).size === 1)
      .map(([subject, [{ time }]]) => [subject, getPeriodIndex(time)]),
  );

  function findIndexes(day: Lesson[]): (number | undefined)[] | null {
    if (day.length === 1 || day.every(isInPeriods)) return null;
    const usualDay = usualDaysBySubjects.get(getSubjectsKey(day))?.[0];
    if (usualDay) return usualDay.map(({ time }) => getPeriodIndex(time));
    if (day.filter(isInPeriods).length >= day.length / 2) return null;
    const subjectIndexes = day.map(({ subject }) => indexesBySubject.get(subject));
    if (subjectIndexes.filter((index) => index !== undefined).length > day.length / 2) return subjectIndexes;
    return day.length >= FULL_DAY_LESSON_COUNT && day.length <= periods.length ? [...day.keys()] : null;
  }

  return days.flatMap((day) => {
    const indexes = findIndexes(day);
    return indexes ? applyPeriodIndexes(day, indexes) : day;
  });
}
