import type { DaysOff, Schedule } from '@/domain/schedule/types';
import type { DateRange } from '@/domain/time/date';
import { compareStartDates, subtractDateRanges } from '@/domain/time/date-ranges';

import { optionalNameSchema } from './schemas';

/** Opens the dates of `range`. Days off that extend past it keep their other dates. */
export function removeDaysOff(schedule: Schedule, range: DateRange): Schedule {
  return { ...schedule, daysOff: subtractDateRanges(schedule.daysOff, [range]) };
}

/** Removes one element of `daysOff`. Its dates stay closed where another one, such as a past vacation, covers them. */
export function deleteDaysOffEntry(schedule: Schedule, entry: DaysOff): Schedule {
  return { ...schedule, daysOff: schedule.daysOff.filter((other) => other !== entry) };
}

/** Closes the dates of `range` under its name, which replaces the name of those that are already off. */
export function addDaysOff(schedule: Schedule, { startDate, endDate, name }: DaysOff): Schedule {
  const range = { startDate, endDate, name: optionalNameSchema.parse(name) };
  return { ...schedule, daysOff: [...removeDaysOff(schedule, range).daysOff, range].sort(compareStartDates) };
}
