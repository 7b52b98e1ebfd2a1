import { memoizeByIdentity } from '@/domain/common/memoize';
import type { Steps } from '@/domain/import/steps';
import { findOverlap } from '@/domain/schedule/overlap';
import type { Schedule } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import { areRangesOverlapping } from '@/domain/time/minutes';
import { SCHEDULE_LIMITS } from '@/domain/timetable/limits';

import { createCourseSession } from './course-session';
import { type Course, listCourseRuns } from './courses';
import type { SchoolDays } from './school-days';

const mapLessonsByDate = memoizeByIdentity(({ lessons }: Course) => new Map(lessons.map((lesson) => [lesson.date, lesson])));

/** Also removes each run of dates that is left without a lesson. */
function removeDates(course: Course, isRemoved: (date: IsoDate) => boolean): Course {
  const lessons = course.lessons.filter(({ date }) => !isRemoved(date));
  const shortenedCourse = { ...course, lessons, dates: new Set([...course.dates].filter((date) => !isRemoved(date))) };
  const lessonsByDate = mapLessonsByDate(shortenedCourse);
  const runs = listCourseRuns(shortenedCourse).filter((run) => run.some((date) => lessonsByDate.has(date)));
  return { ...shortenedCourse, dates: new Set(runs.flat()) };
}

/** Returns true when most lessons of `minor` are at the time of one of `major`, so that the user attends only one. */
function isRegularClash(major: Course, minor: Course): boolean {
  if (minor.usual.exportedClassId || !areRangesOverlapping(major.usual, minor.usual)) return false;
  const majorLessons = mapLessonsByDate(major);
  const clashingLessons = minor.lessons.filter((lesson) => {
    const other = majorLessons.get(lesson.date);
    return other && areRangesOverlapping(lesson, other);
  });
  return clashingLessons.length > minor.lessons.length / 2;
}

/** Gives each date that both courses have to `major`, unless only `minor` has a lesson on it. */
function divideDates(major: Course, minor: Course, { closedDates, isShort }: SchoolDays): [Course, Course] {
  // The classes of a short file repeat without end, so they cannot take turns.
  if (isShort) return [major, removeDates(minor, () => true)];
  const majorLessons = mapLessonsByDate(major);
  const minorLessons = mapLessonsByDate(minor);
  const shortenedMajor = removeDates(major, (date) => minorLessons.has(date) && !majorLessons.has(date));
  return [shortenedMajor, removeDates(minor, (date) => shortenedMajor.dates.has(date) && !closedDates.has(date))];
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
    for (const [index, major] of keptCourses.entries()) {
      if (!isRegularClash(major, minor) && findOverlap(schedule, getSession(minor), [getSession(major)]))
        [keptCourses[index], minor] = divideDates(major, minor, days);
    }
    if (minor.lessons.length > 0) keptCourses.push(minor);
    yield 1;
  }
  return keptCourses;
}
