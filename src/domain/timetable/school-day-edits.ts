import { findClosure } from '@/domain/schedule/closures';
import type { Schedule } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';

import { updateDayOverride } from './day-edits';
import { addDaysOff } from './days-off';

/** Makes `date` a day off. A date that was open only because it followed another returns to its own closure. */
export function closeDate(schedule: Schedule, date: IsoDate): Schedule {
  const editedSchedule = updateDayOverride(schedule, date, { sourceDate: null });
  if (findClosure(schedule, date)) return editedSchedule;
  return addDaysOff(editedSchedule, { startDate: date, endDate: date, name: '' });
}

/** Gives `date` the usual classes of `sourceDate`. An open date needs no override to have its own. */
export function followDate(schedule: Schedule, date: IsoDate, sourceDate: IsoDate): Schedule {
  const isRedundant = sourceDate === date && findClosure(schedule, date) === null;
  return updateDayOverride(schedule, date, { sourceDate: isRedundant ? null : sourceDate });
}

/** Returns true when bell times were chosen for `date` itself, not for its weekday. */
export function hasOwnBellSchedule({ dayOverrides }: Schedule, date: IsoDate): boolean {
  return dayOverrides.some((override) => override.date === date && override.bellScheduleId !== null);
}
