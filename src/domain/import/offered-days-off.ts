import { getUpcomingRotationIndex } from '@/domain/schedule/rotation';
import type { DaysOff, Schedule } from '@/domain/schedule/types';
import { addDays, compareDates, getWeekday, isDateInRanges } from '@/domain/time/date';
import { addDaysOff } from '@/domain/timetable/days-off';

/** Closes the dates of `daysOff`. Later dates keep the classes that the file gives them, even if the rotation pauses. */
export function acceptDaysOff(schedule: Schedule, daysOff: DaysOff): Schedule {
  const dayOverrides = schedule.dayOverrides.filter(({ date }) => !isDateInRanges(date, [daysOff]));
  const closedSchedule = addDaysOff({ ...schedule, dayOverrides }, daysOff);
  const { rotation } = schedule;
  if (!rotation?.pausesOverBreaks) return closedSchedule;

  let date = daysOff.endDate;
  while (isDateInRanges(date, closedSchedule.daysOff) || !rotation.schoolWeekdays.includes(getWeekday(date)))
    date = addDays(date, 1);
  const index = getUpcomingRotationIndex(schedule, date)!;
  if (index === getUpcomingRotationIndex(closedSchedule, date)) return closedSchedule;
  const anchors = [...rotation.anchors, { date, index }].sort(compareDates);
  return { ...closedSchedule, rotation: { ...rotation, anchors } };
}
