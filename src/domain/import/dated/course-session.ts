import { memoizeByIdentity } from '@/domain/common/memoize';
import { groupByFrequency } from '@/domain/common/most-frequent';
import type { ClassSession } from '@/domain/schedule/types';
import { addDays, clampDate, type DateRange, DAYS_PER_WEEK, getMonday, type IsoDate } from '@/domain/time/date';

import { type Course, listCourseRuns } from './courses';
import type { SchoolDays } from './school-days';

/** Returns null when the description changes with every lesson, and so says nothing about the class. */
export const findUsualNote = memoizeByIdentity(({ lessons }: Course): string | null => {
  const [group] = groupByFrequency(lessons, ({ note }) => note);
  return group && group.length > lessons.length / 2 ? group[0].note : null;
});

/** A class on a weekday runs for whole weeks, which is how the editor shows its dates. */
function listCourseRanges(course: Course, { range, isShort, schedule }: SchoolDays): DateRange[] | null {
  const { column, lessons, dates } = course;
  const endsWithTerm = isShort || schedule.term.endDate !== null || lessons.some(({ isOpenEnded }) => isOpenEnded);
  if (endsWithTerm && dates.size === column.dates.length) return null;
  const clampToFile = (date: IsoDate): IsoDate => clampDate(date, range.startDate, range.endDate);
  return listCourseRuns(course).map((run) =>
    column.recurrence.kind === 'weekday'
      ? {
          startDate: clampToFile(getMonday(run[0]!)),
          endDate: clampToFile(addDays(getMonday(run.at(-1)!), DAYS_PER_WEEK - 1)),
        }
      : { startDate: run[0]!, endDate: run.at(-1)! },
  );
}

/** `color` is empty unless the file states it. */
export function createCourseSession(course: Course, id: string, days: SchoolDays): ClassSession {
  const { subject, location, teacher, color = '', time } = course.usual;
  const recurrence = { ...course.column.recurrence, dateRanges: listCourseRanges(course, days) };
  return { id, subject, location, teacher, color, note: findUsualNote(course) ?? '', recurrence, time, overrides: [] };
}
