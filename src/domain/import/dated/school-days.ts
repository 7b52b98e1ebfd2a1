import { groupByKey } from '@/domain/common/group-by-key';
import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import type { DaysOff, Schedule } from '@/domain/schedule/types';
import {
  countRangeDays,
  type DateRange,
  getMonday,
  getWeekday,
  type IsoDate,
  listDates,
  MONDAY_TO_FRIDAY,
  type Weekday,
  WEEKDAYS,
} from '@/domain/time/date';

import type { Lesson } from './dated-event';
import { splitRuns } from './split-runs';

/** What a file says about its dates, whatever the pattern of its classes. */
export type SchoolDays = {
  /** From the first lesson to the last. */
  range: DateRange;
  lessons: readonly Lesson[];
  lessonsByDate: ReadonlyMap<IsoDate, Lesson[]>;
  /** The weekdays that usually have a class. */
  weekdays: Weekday[];
  /** The dates of `schedule.daysOff`. */
  closedDates: ReadonlySet<IsoDate>;
  /** The file lists a few weeks of a longer timetable. */
  isShort: boolean;
  /** The file says which classes are in week A or B. */
  hasWeekLetters: boolean;
  /** Has the term, and as days off every date without a lesson that would usually have one. */
  schedule: Schedule;
};

const MAX_SHORT_DAY_COUNT = 21;
/** With fewer lessons, a date has appointments or lectures and is not a whole school day. */
export const FULL_DAY_LESSON_COUNT = 3;

/** Returns Monday to Friday, and the weekend days among `weekdays`. */
export function getSchoolWeek(weekdays: readonly Weekday[]): Weekday[] {
  return WEEKDAYS.filter((weekday) => MONDAY_TO_FRIDAY.includes(weekday) || weekdays.includes(weekday));
}

function listUsualWeekdays(lessonsByDate: SchoolDays['lessonsByDate'], isShort: boolean): Weekday[] {
  const datesByWeekday = groupByKey([...lessonsByDate.keys()], getWeekday);
  const weekCount = Math.max(...[...datesByWeekday.values()].map(({ length }) => length));
  const isFullDay = (date: IsoDate): boolean => lessonsByDate.get(date)!.length >= FULL_DAY_LESSON_COUNT;
  return WEEKDAYS.filter((weekday) => {
    const dates = datesByWeekday.get(weekday) ?? [];
    // In two weeks, one holiday removes half of a weekday's dates.
    return dates.length > weekCount / 2 || (isShort && dates.some(isFullDay));
  });
}

function listDaysOff(range: DateRange, lessonsByDate: SchoolDays['lessonsByDate'], weekdays: Weekday[]): DaysOff[] {
  const activeMondays = new Set([...lessonsByDate.keys()].map(getMonday));
  const isUsualDay = (date: IsoDate): boolean =>
    (activeMondays.has(getMonday(date)) ? weekdays : getSchoolWeek(weekdays)).includes(getWeekday(date));
  return splitRuns(listDates(range), (date) => !lessonsByDate.has(date))
    .map((dates) => dates.filter(isUsualDay))
    .flatMap((dates) => (dates[0] ? { startDate: dates[0], endDate: dates.at(-1)!, name: '' } : []));
}

function getRange(lessons: readonly Lesson[]): DateRange {
  return { startDate: lessons[0]!.date, endDate: lessons.at(-1)!.date };
}

/** `lessons` is the whole file, in time order and not empty. */
export function isShortFile(lessons: readonly Lesson[]): boolean {
  const statesRepetition = lessons.some(({ isRecurring, exportedClassId }) => isRecurring || exportedClassId);
  return !statesRepetition && countRangeDays(getRange(lessons)) <= MAX_SHORT_DAY_COUNT;
}

/** `lessons` is in time order and not empty. */
export function createSchoolDays(lessons: readonly Lesson[], isShort: boolean): SchoolDays {
  const range = getRange(lessons);
  const lessonsByDate = groupByKey(lessons, ({ date }) => date);
  const weekdays = listUsualWeekdays(lessonsByDate, isShort);
  const daysOff = listDaysOff(range, lessonsByDate, weekdays);
  const term = isShort || lessons.some(({ isOpenEnded }) => isOpenEnded) ? { ...range, endDate: null } : range;
  const closedDates = new Set(daysOff.flatMap(listDates));
  return {
    range,
    lessons,
    lessonsByDate,
    weekdays,
    closedDates,
    isShort,
    hasWeekLetters: lessons.some(({ weekIndex }) => weekIndex !== undefined),
    schedule: { ...EMPTY_SCHEDULE, term, daysOff },
  };
}
