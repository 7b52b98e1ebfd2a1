import type { DaysOff, Schedule } from '@/domain/schedule/types';
import { addDays, areDateRangesOverlapping, type DateRange, type IsoDate } from '@/domain/time/date';

import { optionalNameSchema } from './schemas';

export function compareStartDates(first: DateRange, second: DateRange): number {
  return Number(first.startDate > second.startDate) - Number(first.startDate < second.startDate);
}

/** Opens the dates of `range`. Days off that extend past it keep their other dates. */
export function removeDaysOff(schedule: Schedule, range: DateRange): Schedule {
  const daysOff = schedule.daysOff.flatMap((other) => {
    if (!areDateRangesOverlapping(other, range)) return other;
    return [
      { ...other, endDate: addDays(range.startDate, -1) },
      { ...other, startDate: addDays(range.endDate, 1) },
    ].filter(({ startDate, endDate }) => startDate <= endDate);
  });
  return { ...schedule, daysOff };
}

/** Closes the dates of `range` under its name, which replaces the name of those that are already off. */
export function addDaysOff(schedule: Schedule, { startDate, endDate, name }: DaysOff): Schedule {
  const range = { startDate, endDate, name: optionalNameSchema.parse(name) };
  return { ...schedule, daysOff: [...removeDaysOff(schedule, range).daysOff, range].sort(compareStartDates) };
}
