import { groupByKey } from '@/domain/common/group-by-key';
import { joinText } from '@/domain/text/join-text';
import { addDays, getWeekday, type IsoDate, type Weekday } from '@/domain/time/date';

import type { ComingSlots } from './coming-slots';
import { createEveningSlot, getEveningBefore } from './evening-reminders';
import type { Reminder } from './reminder';
import type { RemindedTimetable, ReminderInputs } from './reminder-inputs';
import { joinLabels } from './reminder-text';
import type { ReminderSlot } from './slot';

/** Timetables with the same label, such as a term and the next one, belong to one student. */
function listAnnouncedDates(slots: ReminderSlot[], { label }: RemindedTimetable): IsoDate[] {
  const studentSlots = slots.filter(({ timetables }) => timetables.some((other) => other.label === label));
  return [...new Set(studentSlots.map(({ date }) => date))].sort();
}

/** `weekdays` must not be empty. */
function findNextWeekdayDate(afterDate: IsoDate, weekdays: Weekday[]): IsoDate {
  let date = addDays(afterDate, 1);
  while (!weekdays.includes(getWeekday(date))) date = addDays(date, 1);
  return date;
}

/** Returns, for the gap after each of `classDates`, its first date on one of `weekdays`. */
function listBreakStartDates(classDates: IsoDate[], weekdays: Weekday[]): IsoDate[] {
  return classDates.flatMap((classDate, index) => {
    const date = findNextWeekdayDate(classDate, weekdays);
    const nextClassDate = classDates[index + 1];
    return nextClassDate === undefined || date < nextClassDate ? date : [];
  });
}

/** Returns a notice before each break and end of term in which `weeklySlots` would go on repeating. */
export function listDayOffNotices(
  { timetables, localizer: { translate } }: ReminderInputs,
  { slots, endMinute }: ComingSlots,
  weeklySlots: ReminderSlot[],
): Reminder[] {
  const breaks = timetables.flatMap((timetable) => {
    const weekdays = listAnnouncedDates(weeklySlots, timetable).map(getWeekday);
    if (weekdays.length === 0) return [];
    return listBreakStartDates(listAnnouncedDates(slots, timetable), weekdays)
      .filter((date) => getEveningBefore(date) < endMinute)
      .map((date) => ({ timetable, date }));
  });
  return [...groupByKey(breaks, ({ date }) => date)].map(([date, group]) => {
    const title = joinText([joinLabels(group), translate('reminders.dayOff.title')]);
    return createEveningSlot(date, [group[0].timetable], { title, body: translate('reminders.dayOff.body') }).reminder;
  });
}
