import { groupByKey } from '@/domain/common/group-by-key';
import { groupByFrequency } from '@/domain/common/most-frequent';
import type { Steps } from '@/domain/import/steps';
import type { Rotation } from '@/domain/schedule/types';
import { compareDates, getWeekday, type IsoDate } from '@/domain/time/date';

import { type Column, mapDatesToColumns } from './columns';
import { countCourseExceptions, type Course, createCourse, getVariantKey, splitByRoom } from './courses';
import { getClassKey, getTimeKey, hasWeekLetter, type Lesson } from './dated-event';
import type { SchoolDays } from './school-days';

/** `exceptionCount` is the number of entries that a schedule needs beside `courses` to match the file. */
export type Fit = { courses: Course[]; exceptionCount: number };

/** The lessons of one subject at one time, by weekday, each with its fit to a plain week. */
export type ClassGroup = { lessons: Lesson[]; weeklyFit: Fit }[];

/** An exception costs as much as two repeating classes, so that two alternating classes are cheaper than one exception. */
export const EXCEPTION_COST = 2;
/** A class that gains less from a rotation only has a few irregular dates. */
const MIN_SAVING_PER_LESSON = 0.5;

export function getFitCost({ courses, exceptionCount }: Fit): number {
  return EXCEPTION_COST * exceptionCount + courses.length;
}

export function mergeFits(fits: readonly Fit[]): Fit {
  return {
    courses: fits.flatMap(({ courses }) => courses),
    exceptionCount: fits.reduce((count, fit) => count + fit.exceptionCount, 0),
  };
}

function fitColumns(lessons: readonly Lesson[], columnsByDate: Map<IsoDate, Column>, days: SchoolDays): Fit {
  const fits = [...groupByKey(lessons, ({ date }) => columnsByDate.get(date)!)].flatMap(([column, columnLessons]) =>
    splitByRoom(columnLessons).map((group): Fit => {
      const course = createCourse(group, column, days);
      return course
        ? { courses: [course], exceptionCount: countCourseExceptions(course, days) }
        : { courses: [], exceptionCount: group.length };
    }),
  );
  return mergeFits(fits);
}

export function* listClassGroups(days: SchoolDays): Steps<ClassGroup[]> {
  // In a short file a slot repeats with its most common subject, or else its latest, because a substitute is as frequent.
  const lessonGroups = days.isShort
    ? groupByKey(groupByFrequency([...days.lessons].reverse(), ({ subject }) => subject).flat(), ({ time }) =>
        getTimeKey(time),
      )
    : groupByKey(days.lessons, (lesson) => `${lesson.exportedClassId} ${getClassKey(lesson)}`);
  const columnsByDate = mapDatesToColumns(days.schedule, days.range);
  const groups: ClassGroup[] = [];
  for (const group of lessonGroups.values()) {
    const weekdayGroups = [...groupByKey(group, ({ date }) => getWeekday(date)).values()];
    groups.push(weekdayGroups.map((lessons) => ({ lessons, weeklyFit: fitColumns(lessons, columnsByDate, days) })));
    yield groups.length / lessonGroups.size;
  }
  return groups;
}

function countSuspendedDates({ courses }: Fit, { closedDates }: SchoolDays): number {
  return courses.flatMap(({ dates }) => [...dates].filter((date) => closedDates.has(date))).length;
}

/** Returns true when `rotatingFit` differs between the indexes of `rotation`, and saves many exceptions or days off. */
function isClearlyBetter(
  rotatingFit: Fit,
  weeklyFit: Fit,
  lessonCount: number,
  rotation: Rotation,
  days: SchoolDays,
): boolean {
  const { courses } = rotatingFit;
  if (courses.length === rotation.length && new Set(courses.map(({ usual }) => getVariantKey(usual))).size === 1)
    return false;
  const getCost = (fit: Fit): number => getFitCost(fit) + EXCEPTION_COST * countSuspendedDates(fit, days);
  return getCost(weeklyFit) - getCost(rotatingFit) >= MIN_SAVING_PER_LESSON * lessonCount;
}

/** A class follows `rotation` where the file says so, where it is on every school day, or where that is clearly better. */
export function fitRotation(
  group: ClassGroup,
  rotation: Rotation,
  columnsByDate: Map<IsoDate, Column>,
  days: SchoolDays,
): Fit[] {
  return (rotation.unit === 'day' ? [group] : group.map((weekdayGroup) => [weekdayGroup])).map((part) => {
    const lessons = part.flatMap((weekdayGroup) => weekdayGroup.lessons);
    if (part.length > 1) lessons.sort(compareDates);
    const weeklyFit = mergeFits(part.map((weekdayGroup) => weekdayGroup.weeklyFit));
    const rotatingFit = fitColumns(lessons, columnsByDate, days);
    const isRotating = days.hasWeekLetters
      ? lessons.some(hasWeekLetter)
      : part.length >= rotation.schoolWeekdays.length ||
        isClearlyBetter(rotatingFit, weeklyFit, lessons.length, rotation, days);
    return isRotating ? rotatingFit : weeklyFit;
  });
}
