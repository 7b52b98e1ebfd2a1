import { memoize, memoizeByIdentity } from '@/domain/common/memoize';
import {
  addDays,
  type DateRange,
  DAYS_PER_WEEK,
  getEarliestDate,
  getLatestDate,
  getMonday,
  type IsoDate,
  MONDAY_TO_FRIDAY,
  type Weekday,
  WEEKDAYS,
} from '@/domain/time/date';
import { areRangesOverlapping } from '@/domain/time/minutes';

import { findNextOccurrence } from './next-occurrence';
import { type DayType, isOnDayType, isRepeating } from './recurrence';
import { resolveDay } from './resolve-day';
import { listRotationIndexes } from './rotation';
import { compareOccurrences, listUsualOccurrences } from './session-occurrences';
import { getWeekdayPeriods } from './session-time';
import type { ClassSession, PatternColumn, PatternPage, RepeatingSession, Schedule } from './types';

/** Sorts after every date. */
const NEVER = '9999';
const SEARCHED_DAY_COUNT = 366;

const removeOneDateChanges = memoizeByIdentity((schedule: Schedule): Schedule & { sessions: RepeatingSession[] } => ({
  ...schedule,
  dayOverrides: [],
  sessions: schedule.sessions.filter(isRepeating).map((session) => ({ ...session, overrides: [] })),
}));

/** Returns the date of the next repeating class or, when none follows, the last date that the term and a course cover. */
function findReferenceDate(schedule: Schedule, date: IsoDate): IsoDate {
  const nextDate = findNextOccurrence(schedule, date)?.date;
  if (nextDate) return nextDate;
  const courseEndDates = schedule.sessions
    .filter(isRepeating)
    .flatMap(({ recurrence }) => recurrence.dateRanges?.map(({ endDate }) => endDate) ?? date);
  return getEarliestDate(date, schedule.term.endDate, courseEndDates.sort().at(-1));
}

function countCycleWeeks({ rotation }: Schedule): number {
  if (!rotation) return 1;
  return rotation.unit === 'week' ? rotation.length : Math.ceil(rotation.length / rotation.schoolWeekdays.length);
}

/** Returns one cycle of the rotation from the week of `date`, so that the result changes at most once a week. */
function getCycleRange(schedule: Schedule, date: IsoDate): DateRange {
  const startDate = getLatestDate(getMonday(date), schedule.term.startDate);
  return { startDate, endDate: addDays(startDate, countCycleWeeks(schedule) * DAYS_PER_WEEK - 1) };
}

function isRunning({ recurrence: { dateRanges } }: RepeatingSession, cycle: DateRange): boolean {
  if (dateRanges === null) return true;
  const hasStarted = dateRanges.some(({ startDate }) => startDate <= cycle.endDate);
  return hasStarted && dateRanges.some(({ endDate }) => endDate >= cycle.startDate);
}

function isOnRotationDay({ recurrence }: ClassSession): boolean {
  return recurrence.kind === 'rotationDay';
}

/** All courses search the same resolved days. Returns `NEVER` for one that does not meet within a year. */
function findNextCourseDate(schedule: Schedule, { id }: RepeatingSession, fromDate: IsoDate): IsoDate {
  for (let dayIndex = 0; dayIndex < SEARCHED_DAY_COUNT; dayIndex++) {
    const { date, occurrences } = resolveDay(schedule, addDays(fromDate, dayIndex));
    if (occurrences.some(({ sessionId }) => sessionId === id)) return date;
  }
  return NEVER;
}

function resolveColumn(
  schedule: Schedule,
  courses: RepeatingSession[],
  dayType: DayType,
  getNextDate: (course: RepeatingSession) => IsoDate,
): Pick<PatternColumn, 'periods' | 'occurrences'> {
  const periods = getWeekdayPeriods(schedule, dayType.weekday);
  const entries = courses
    .filter(({ recurrence }) => isOnDayType(recurrence, dayType))
    .flatMap((course) => listUsualOccurrences(course, periods).map((occurrence) => ({ course, occurrence })));
  // A class of the whole term that overlaps another one collides with it, and both are kept.
  const datedEntries = entries.filter(({ course }) => course.recurrence.dateRanges !== null);
  const displacedEntries = datedEntries.filter(({ course, occurrence }) =>
    datedEntries.some(
      (other) =>
        other.course !== course &&
        areRangesOverlapping(occurrence, other.occurrence) &&
        getNextDate(other.course) < getNextDate(course),
    ),
  );
  const occurrences = entries.filter((entry) => !displacedEntries.includes(entry)).map(({ occurrence }) => occurrence);
  return { periods, occurrences: occurrences.sort(compareOccurrences) };
}

/**
 * Returns the columns of the whole rotation, with the courses that are running around `date` and no one-date change. Of
 * two courses in one slot, it has the one that meets next. Rotation days are followed by the weekdays that have a class.
 */
export function resolvePattern(fullSchedule: Schedule, date: IsoDate): PatternPage[] {
  const schedule = removeOneDateChanges(fullSchedule);
  const { rotation } = schedule;
  const referenceDate = findReferenceDate(schedule, date);
  const cycle = getCycleRange(schedule, referenceDate);
  const courses = schedule.sessions.filter(isRepeating).filter((course) => isRunning(course, cycle));
  const getNextDate = memoize((course: RepeatingSession) => findNextCourseDate(schedule, course, referenceDate));

  function listWeekdayColumns(rotationIndex: number | null, baseWeekdays: readonly Weekday[]): PatternColumn[] {
    return WEEKDAYS.map((weekday) => ({
      weekday,
      rotationIndex: null,
      ...resolveColumn(schedule, courses, { weekday, rotationIndex }, getNextDate),
    })).filter(({ weekday, occurrences }) => baseWeekdays.includes(weekday) || occurrences.length > 0);
  }

  // A school can change between rotation days and a plain week during the year.
  const isPlainWeek = courses.length > 0 && !courses.some(isOnRotationDay) && schedule.sessions.some(isOnRotationDay);
  if (!rotation || isPlainWeek) return [{ rotationIndex: null, columns: listWeekdayColumns(null, MONDAY_TO_FRIDAY) }];
  const indexes = listRotationIndexes(schedule);
  if (rotation.unit === 'week')
    return indexes.map((rotationIndex) => ({
      rotationIndex,
      columns: listWeekdayColumns(rotationIndex, MONDAY_TO_FRIDAY),
    }));
  const dayColumns = indexes
    .map((rotationIndex) => ({ weekday: null, rotationIndex }))
    .map((dayType) => ({ ...dayType, ...resolveColumn(schedule, courses, dayType, getNextDate) }));
  return [{ rotationIndex: null, columns: [...dayColumns, ...listWeekdayColumns(null, [])] }];
}
