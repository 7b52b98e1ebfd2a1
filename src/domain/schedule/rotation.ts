import {
  addDays,
  convertDateToDay,
  convertDayToDate,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  getMonday,
  type IsoDate,
  MONDAY_TO_FRIDAY,
  WEEKDAYS,
} from '@/domain/time/date';
import type { RotationWeek, WeekRotation } from '@/domain/timetable/schemas';

import type { WeeklySlot } from './overlap';

type PauseInput = { weekRotation: WeekRotation | null; excludedDateRanges: DateRange[]; sessions: WeeklySlot[] };
type RotationCalendar = { weekRotation: WeekRotation | null; pausedMondays: IsoDate[] };
/** A `DateRange` in days from 1970-01-01. */
type DayRange = { firstMonday: number; startDay: number; endDay: number };

/** Returns, ascending, the Monday of each week that does not advance the rotation because all its class days are off. */
export function listPausedMondays({ weekRotation, excludedDateRanges, sessions }: PauseInput): IsoDate[] {
  if (!weekRotation?.pausesOverBreaks) return [];
  const classWeekdays =
    sessions.length > 0 ? WEEKDAYS.filter((day) => sessions.some(({ weekday }) => weekday === day)) : MONDAY_TO_FRIDAY;
  const ranges = excludedDateRanges.map(convertToDayRange).sort((first, second) => first.startDay - second.startDay);
  let rangeIndex = 0;

  /** `startDay` never decreases between calls, so a range that has ended is never examined again. */
  function isInOneRange(startDay: number, endDay = startDay): boolean {
    let range = ranges[rangeIndex];
    while (range && range.endDay < startDay) range = ranges[++rangeIndex];
    return range !== undefined && range.startDay <= startDay && endDay <= range.endDay;
  }

  function isWeekPaused(monday: number): boolean {
    const isWholeWeekOff = isInOneRange(monday, monday + DAYS_PER_WEEK - 1);
    return isWholeWeekOff || classWeekdays.every((weekday) => isInOneRange(monday + weekday - 1));
  }

  return listIntersectedMondays(ranges).filter(isWeekPaused).map(convertDayToDate);
}

function convertToDayRange({ startDate, endDate }: DateRange): DayRange {
  return {
    firstMonday: convertDateToDay(getMonday(startDate)),
    startDay: convertDateToDay(startDate),
    endDay: convertDateToDay(endDate),
  };
}

/** Returns the Monday of each week that intersects `sortedRanges`, once. */
function listIntersectedMondays(sortedRanges: DayRange[]): number[] {
  const mondays: number[] = [];
  let monday = -Infinity;
  for (const { firstMonday, endDay } of sortedRanges) {
    for (monday = Math.max(monday, firstMonday); monday <= endDay; monday += DAYS_PER_WEEK) mondays.push(monday);
  }
  return mondays;
}

/** A binary search, because one long range pauses thousands of weeks. */
function countDatesBefore(sortedDates: IsoDate[], date: IsoDate): number {
  let lowIndex = 0;
  let highIndex = sortedDates.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (sortedDates[middleIndex]! < date) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns null when there is no rotation. A paused week has the letter that school resumes with. */
export function getRotationWeek({ weekRotation, pausedMondays }: RotationCalendar, date: IsoDate): RotationWeek | null {
  if (!weekRotation) return null;
  const monday = getMonday(date);
  const { anchorDate } = weekRotation;
  const weekCount = countDaysBetween(anchorDate, monday) / DAYS_PER_WEEK;
  const pausedWeekCount = countDatesBefore(pausedMondays, monday) - countDatesBefore(pausedMondays, anchorDate);
  return (weekCount - pausedWeekCount) % 2 === 0 ? 'A' : 'B';
}

/** Returns the `anchorDate` for which the week of `date` is `rotationWeek`. */
export function findAnchorDate(pausedMondays: IsoDate[], date: IsoDate, rotationWeek: RotationWeek): IsoDate {
  let monday = getMonday(date);
  if (rotationWeek === 'A') return monday;
  do {
    monday = addDays(monday, -DAYS_PER_WEEK);
  } while (pausedMondays.includes(monday));
  return monday;
}

export function getOtherRotationWeek(rotationWeek: RotationWeek): RotationWeek {
  return rotationWeek === 'A' ? 'B' : 'A';
}

/** Returns the sessions that belong to `rotationWeek` or to every week. */
export function filterByRotationWeek<Session extends WeeklySlot>(
  sessions: readonly Session[],
  rotationWeek: RotationWeek | null,
): Session[] {
  return sessions.filter((session) => session.rotationWeek === null || session.rotationWeek === rotationWeek);
}
