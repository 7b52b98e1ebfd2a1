import { memoizeByIdentity } from '@/domain/common/memoize';
import type { Steps } from '@/domain/import/steps';
import { findOverlap } from '@/domain/schedule/overlap';
import type { Schedule } from '@/domain/schedule/types';
import { areRangesOverlapping } from '@/domain/time/minutes';
import { SCHEDULE_LIMITS } from '@/domain/timetable/limits';

import { type Course, createCourseSession, mapLessonsByDate, MIN_LESSON_COUNT, removeDates } from './courses';
import type { SchoolDays } from './school-days';

/** Returns the part of `minor` that the user cannot attend beside `major`, or null if they collide only occasionally. */
function findRegularClash(major: Course, minor: Course, { isShort }: SchoolDays): Course | null {
  if (minor.usual.exportedClassId || !areRangesOverlapping(major.usual, minor.usual)) return null;
  const freeLessons = minor.lessons.filter((lesson) => {
    const other = mapLessonsByDate(major).get(lesson.date);
    return !other || !areRangesOverlapping(lesson, other);
  });
  const clashCount = minor.lessons.length - freeLessons.length;
  if (clashCount <= freeLessons.length) return null;
  const isParallelGroup =
    major.usual.subject === minor.usual.subject || major.usual.series?.choiceId === minor.usual.series?.choiceId;
  if (isParallelGroup || isShort || freeLessons.length === 0) return minor;
  const freeDates = new Set(freeLessons.map(({ date }) => date));
  return clashCount >= MIN_LESSON_COUNT ? removeDates(minor, (date) => freeDates.has(date)) : null;
}

/**
 * Returns the longest `courses`, longest first, so that only those that clash regularly overlap. The lessons that a
 * course loses become one-date classes.
 */
export function* separateCourses(courses: readonly Course[], schedule: Schedule, days: SchoolDays): Steps<Course[]> {
  const getSession = memoizeByIdentity((course: Course) => createCourseSession(course, '', days));
  const sortedCourses = [...courses].sort((first, second) => second.lessons.length - first.lessons.length);
  const keptCourses: Course[] = [];
  for (let minor of sortedCourses.slice(0, SCHEDULE_LIMITS.repeatingSessions)) {
    for (const major of keptCourses) {
      const clash = findRegularClash(major, minor, days);
      if (clash) {
        minor = clash;
      } else if (minor.lessons.length > 0 && findOverlap(schedule, getSession(minor), [getSession(major)])) {
        // The classes of a short file repeat without end, so they cannot take turns.
        minor = removeDates(minor, (date) => days.isShort || (major.dates.has(date) && !days.closedDates.has(date)));
      }
    }
    if (minor.lessons.length > 0) keptCourses.push(minor);
    yield 1;
  }
  return keptCourses;
}
