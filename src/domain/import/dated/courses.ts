import { groupByFrequency } from '@/domain/common/most-frequent';
import type { IsoDate } from '@/domain/time/date';

import type { Column } from './columns';
import type { Lesson } from './dated-event';
import type { SchoolDays } from './school-days';
import { splitRuns } from './split-runs';

/** A repeating class. It recurs on `dates`, which are those of `lessons` and the dates of `column` in short gaps. */
export type Course = { column: Column; usual: Lesson; lessons: Lesson[]; dates: ReadonlySet<IsoDate> };

/** Without a rule, fewer events are more often tests or substitutions than a class. */
const MIN_LESSON_COUNT = 3;
/** A class that misses more dates in a row pauses, instead of being cancelled on each. */
const MAX_CANCELLED_RUN_LENGTH = 2;
/** A class that misses more than this share of its dates has weeks of its own, and no cancellations. */
const MAX_CANCELLED_SHARE = 0.25;
/** A class that misses up to this share of its dates at one end of the term, as in exams, runs for the whole term. */
const MAX_EDGE_SHARE = 0.07;
const MIN_USUAL_ROOM_SHARE = 0.35;

export function getVariantKey({ subject, location }: Lesson): string {
  return `${subject}\n${location}`;
}

/**
 * Separates parallel groups, and the lessons after a lasting change of room. `lessons` share a column and a time. Each
 * result starts with its most frequent room.
 */
export function splitByRoom(lessons: readonly Lesson[]): Lesson[][] {
  const groups: { usualLessons: Lesson[]; lessonsByDate: Map<IsoDate, Lesson> }[] = [];
  for (const variant of groupByFrequency(lessons, getVariantKey)) {
    const isConsecutive = (other: Lesson[]): boolean =>
      variant.length >= MIN_LESSON_COUNT &&
      (variant[0].date > other.at(-1)!.date || other[0]!.date > variant.at(-1)!.date);
    let group = groups.find(
      ({ usualLessons, lessonsByDate }) =>
        !isConsecutive(usualLessons) && !variant.some(({ date }) => lessonsByDate.has(date)),
    );
    if (!group) {
      group = { usualLessons: variant, lessonsByDate: new Map() };
      groups.push(group);
    }
    for (const lesson of variant) group.lessonsByDate.set(lesson.date, lesson);
  }
  return groups.map(({ lessonsByDate }) => [...lessonsByDate.values()]);
}

function isAtEdge(gap: readonly IsoDate[], { dates }: Column): boolean {
  return gap[0] === dates[0] || gap.at(-1) === dates.at(-1);
}

/** A class that is in another room nearly every time has no usual room. */
function findUsualLesson(lessons: readonly Lesson[]): Lesson {
  const usual = lessons[0]!;
  const usualCount = lessons.filter(({ location }) => location === usual.location).length;
  return usualCount >= MIN_USUAL_ROOM_SHARE * lessons.length ? usual : { ...usual, location: '' };
}

/** Returns null when `lessons` are too few or too scattered to be a repeating class. */
export function createCourse(lessons: Lesson[], column: Column, { closedDates, isShort }: SchoolDays): Course | null {
  const course = { column, usual: isShort ? lessons[0]! : findUsualLesson(lessons), lessons };
  const countOpenDates = (dates: IsoDate[]): number => dates.filter((date) => !closedDates.has(date)).length;
  if (isShort)
    return lessons.length > countOpenDates(column.dates) / 2 ? { ...course, dates: new Set(column.dates) } : null;

  const isRecurring = lessons.some((lesson) => lesson.isRecurring);
  if (!isRecurring && lessons.length < MIN_LESSON_COUNT) return null;

  const lessonDates = new Set(lessons.map(({ date }) => date));
  const innerGaps = splitRuns(column.dates, (date) => !lessonDates.has(date)).filter((gap) => !isAtEdge(gap, column));
  const shortGaps = innerGaps.filter((gap) => countOpenDates(gap) <= MAX_CANCELLED_RUN_LENGTH);
  const runCount = innerGaps.filter(({ length }) => length > MAX_CANCELLED_RUN_LENGTH).length + 1;
  if (!isRecurring && lessons.length < MIN_LESSON_COUNT * runCount) return null;

  const isRarelyCancelled = countOpenDates(shortGaps.flat()) <= MAX_CANCELLED_SHARE * lessons.length;
  const coveredGaps = shortGaps.filter((gap) => isRarelyCancelled || countOpenDates(gap) === 0);
  return { ...course, dates: new Set([...lessonDates, ...coveredGaps.flat()]) };
}

/** Adds the few dates that `course` misses at the start or end of the term, so that it stays on the wallpaper. */
export function extendToTerm(course: Course): Course {
  const { column, dates, lessons } = course;
  const edgeGaps = splitRuns(column.dates, (date) => !dates.has(date)).filter(
    (gap) => isAtEdge(gap, column) && gap.length <= MAX_EDGE_SHARE * lessons.length,
  );
  return edgeGaps.length > 0 ? { ...course, dates: new Set([...dates, ...edgeGaps.flat()]) } : course;
}

/** Returns the runs of consecutive dates of its column on which `course` recurs. */
export function listCourseRuns({ column, dates }: Course): IsoDate[][] {
  return splitRuns(column.dates, (date) => dates.has(date));
}

/** Counts the cancellations, changes of room and pauses of `course`. A substitution is a cancellation and a class. */
export function countCourseExceptions(course: Course, { closedDates }: SchoolDays): number {
  const openDateCount = [...course.dates].filter((date) => !closedDates.has(date)).length;
  const usualKey = getVariantKey(course.usual);
  const usualCount = course.lessons.filter((lesson) => getVariantKey(lesson) === usualKey).length;
  const substitutionCount = course.lessons.filter(({ subject }) => subject !== course.usual.subject).length;
  return openDateCount - usualCount + substitutionCount + listCourseRuns(course).length - 1;
}
