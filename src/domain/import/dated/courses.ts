import { memoizeByIdentity } from '@/domain/common/memoize';
import { groupByFrequency, isMajority } from '@/domain/common/most-frequent';
import type { ClassSession } from '@/domain/schedule/types';
import { addDays, type DateRange, DAYS_PER_WEEK, getMonday, type IsoDate } from '@/domain/time/date';
import { clipDateRanges } from '@/domain/time/date-ranges';

import type { Column } from './columns';
import type { Lesson } from './dated-event';
import type { SchoolDays } from './school-days';
import { splitRuns } from './split-runs';

/** A repeating class. It recurs on `dates`, which are those of `lessons` and the dates of `column` in short gaps. */
export type Course = { column: Column; usual: Lesson; lessons: Lesson[]; dates: ReadonlySet<IsoDate> };

/** A class and its date range are two entries, so only from this many lessons does it save one. */
export const MIN_LESSON_COUNT = 3;
/** A course pauses over a gap of more than one date for this many lessons, or half that at an end of the term. */
const LESSONS_PER_CANCELLATION = 7;

/**
 * Separates parallel groups, and the lessons after a lasting change of room. `lessons` share a column and a time. Each
 * result starts with its most frequent subject and room.
 */
export function splitByRoom(lessons: readonly Lesson[]): Lesson[][] {
  const groups: Lesson[][][] = [];
  for (const variant of groupByFrequency(lessons, ({ subject, location }) => `${subject}\n${location}`)) {
    const dates = new Set(variant.map(({ date }) => date));
    const isParallel = (other: Lesson[]): boolean => other.some(({ date }) => dates.has(date));
    const isConsecutive = (other: Lesson[]): boolean =>
      variant.length >= MIN_LESSON_COUNT &&
      (variant[0].date > other.at(-1)!.date || other[0]!.date > variant.at(-1)!.date);
    const group = groups.find((variants) => !isConsecutive(variants[0]!) && !variants.some(isParallel));
    if (group) group.push(variant);
    else groups.push([variant]);
  }
  return groups.map((variants) => variants.flat());
}

/** Omits the substitutions of a short file. */
export const mapLessonsByDate = memoizeByIdentity(({ usual, lessons }: Course) => {
  const ownLessons = lessons.filter(({ subject }) => subject === usual.subject);
  return new Map(ownLessons.map((lesson) => [lesson.date, lesson]));
});

function listRuns({ column, dates }: Course): IsoDate[][] {
  return splitRuns(column.dates, (date) => dates.has(date));
}

/** Counts the cancellations and date ranges of `course`. */
function countDateExceptions(course: Course, { closedDates }: SchoolDays): number {
  const { column, dates, lessons } = course;
  const cancelledCount = [...dates].filter((date) => !closedDates.has(date)).length - lessons.length;
  return cancelledCount + (dates.size < column.dates.length ? listRuns(course).length : 0);
}

/** Another room is one exception, and another subject is two: a cancellation and a one-date class. */
export function countExceptions(course: Course, days: SchoolDays): number {
  const { usual, lessons } = course;
  const ownLessons = lessons.filter(({ subject }) => subject === usual.subject);
  const movedCount = ownLessons.filter(({ location }) => location !== usual.location).length;
  return countDateExceptions(course, days) + movedCount + 2 * (lessons.length - ownLessons.length);
}

/** Returns null when `lessons` have no rule, and are never consecutive or need no more entries as one-date classes. */
export function createCourse(lessons: Lesson[], column: Column, days: SchoolDays): Course | null {
  const lessonDates = new Set(lessons.map(({ date }) => date));
  const hasLesson = (date: IsoDate): boolean => lessonDates.has(date);
  const isOpen = (date: IsoDate): boolean => !days.closedDates.has(date);
  const maxGapLength = lessons.length / LESSONS_PER_CANCELLATION;
  const isShortGap = (gap: IsoDate[]): boolean =>
    gap[0] === column.dates[0] || gap.at(-1) === column.dates.at(-1)
      ? gap.length <= maxGapLength / 2
      : gap.filter(isOpen).length <= maxGapLength;
  const gaps = splitRuns(column.dates, (date) => !hasLesson(date));
  const dates = new Set(days.isShort ? column.dates : [...lessonDates, ...gaps.filter(isShortGap).flat()]);
  const course = { column, usual: lessons[0]!, lessons, dates };

  if (days.isShort) return isMajority(column.dates.filter(isOpen), hasLesson) ? course : null;
  if (lessons.some(({ isRecurring }) => isRecurring)) return course;
  const isRegular =
    lessons.length >= MIN_LESSON_COUNT && splitRuns(column.dates, hasLesson).some(({ length }) => length > 1);
  return isRegular && 1 + countDateExceptions(course, days) < lessons.length ? course : null;
}

/** Also removes each run of dates that is left without a lesson. */
export function removeDates(course: Course, isRemoved: (date: IsoDate) => boolean): Course {
  const lessons = course.lessons.filter(({ date }) => !isRemoved(date));
  const runs = splitRuns(course.column.dates, (date) => course.dates.has(date) && !isRemoved(date));
  const dates = runs.filter((run) => lessons.some(({ date }) => run.includes(date))).flat();
  return { ...course, lessons, dates: new Set(dates) };
}

/** A class on a weekday runs for whole weeks, which is how the editor shows its dates. */
function listDateRanges(course: Course, { range, isShort, schedule }: SchoolDays): DateRange[] | null {
  const { column, lessons, dates } = course;
  const endsWithTerm = isShort || schedule.term.endDate !== null || lessons.some(({ isOpenEnded }) => isOpenEnded);
  if (endsWithTerm && dates.size === column.dates.length) return null;
  const ranges = listRuns(course).map((run) =>
    column.recurrence.kind === 'weekday'
      ? { startDate: getMonday(run[0]!), endDate: addDays(getMonday(run.at(-1)!), DAYS_PER_WEEK - 1) }
      : { startDate: run[0]!, endDate: run.at(-1)! },
  );
  return clipDateRanges(ranges, range);
}

/** `course` has a lesson. */
export function createCourseSession(course: Course, id: string, days: SchoolDays): ClassSession {
  const { usual, lessons, column } = course;
  const { subject, teacher, color, time } = usual;
  // A class that is never in the same room twice has no usual room.
  const roomCount = new Set(lessons.map((lesson) => lesson.location)).size;
  const location = roomCount >= MIN_LESSON_COUNT && roomCount === lessons.length && !days.isShort ? '' : usual.location;
  const noteGroup = groupByFrequency(lessons, (lesson) => lesson.note)[0]!;
  const note = noteGroup.length > lessons.length / 2 ? noteGroup[0].note : '';
  const recurrence = { ...column.recurrence, dateRanges: listDateRanges(course, days) };
  return { id, subject, location, teacher, color, note, recurrence, time, overrides: [] };
}
