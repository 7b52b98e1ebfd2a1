import { buildSchedule, getVacationRange, type Schedule } from '@/domain/schedule/schedule';
import { addDays, countDaysBetween, type DateRange, type IsoDate } from '@/domain/time/date';

import type { AppData } from './app-data';
import { updateTimetable } from './timetable-edits';

const MAX_DAYS_AHEAD = 730;

/** Returns the last date that the user can choose as a day off or as the end of a vacation. */
export function getMaxSelectableDate(today: IsoDate): IsoDate {
  return addDays(today, MAX_DAYS_AHEAD);
}

function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

/** Returns the part of `range` before `today`, as zero or one range. A/B rotation depends on past weeks off. */
export function listElapsedPart({ startDate }: DateRange, today: IsoDate): DateRange[] {
  return startDate < today ? [{ startDate, endDate: addDays(today, -1) }] : [];
}

/** Returns the timetable's `excludedDateRanges` without the entry of its current vacation. */
export function listDaysOff({ timetable, vacation }: Schedule): DateRange[] {
  const ranges = timetable.excludedDateRanges;
  const vacationIndex = vacation ? ranges.findIndex((range) => isSameRange(range, getVacationRange(vacation))) : -1;
  return ranges.filter((_range, index) => index !== vacationIndex);
}

/** Returns the days off that end on or after `today`, soonest first. */
export function listUpcomingDaysOff(schedule: Schedule, today: IsoDate): DateRange[] {
  return listDaysOff(schedule)
    .filter(({ endDate }) => endDate >= today)
    .sort((first, second) => (first.startDate < second.startDate ? -1 : 1));
}

/** Replaces the days off with the result of `update`, and keeps the entry of the current vacation. */
export function updateDaysOff(
  data: AppData,
  timetableId: string,
  update: (ranges: DateRange[]) => DateRange[],
): AppData {
  // An undo can follow the deletion of the timetable.
  if (!data.timetables.some(({ id }) => id === timetableId)) return data;
  const schedule = buildSchedule(data, timetableId);
  const vacationRanges = schedule.vacation ? [getVacationRange(schedule.vacation)] : [];
  const excludedDateRanges = [...update(listDaysOff(schedule)), ...vacationRanges];
  return updateTimetable(data, timetableId, { excludedDateRanges });
}

/** Adds `range`, merged with the days off that it intersects. */
export function addDaysOff(data: AppData, timetableId: string, range: DateRange): AppData {
  const isIntersecting = (other: DateRange): boolean =>
    other.startDate <= range.endDate && range.startDate <= other.endDate;
  return updateDaysOff(data, timetableId, (ranges) => [
    ...ranges.filter((other) => !isIntersecting(other)),
    ranges.filter(isIntersecting).reduce(mergeRanges, range),
  ]);
}

function mergeRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate < second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate > second.endDate ? first.endDate : second.endDate,
  };
}

/** Removes the dates of the upcoming `range` from `today` onwards. */
export function removeDaysOff(data: AppData, timetableId: string, range: DateRange, today: IsoDate): AppData {
  return updateDaysOff(data, timetableId, (ranges) =>
    ranges.flatMap((other) => (isSameRange(other, range) ? listElapsedPart(range, today) : other)),
  );
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}
