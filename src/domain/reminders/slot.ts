import type { Occurrence } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';

import { compareDeliveryTimes, type Reminder } from './reminder';
import type { RemindedTimetable } from './reminder-inputs';

/** `details` is the text after the subject and start time of `lesson`. */
export type RemindedClass = { timetable: RemindedTimetable; lesson: Occurrence; details: string };

/** One delivery that is due, with what it announces. */
export type ReminderSlot = {
  reminder: Reminder;
  /** The announced date, which can be the day after the delivery. */
  date: IsoDate;
  timetables: RemindedTimetable[];
  /** Empty for an evening reminder. */
  classes: RemindedClass[];
};

export function compareSlots(first: ReminderSlot, second: ReminderSlot): number {
  return compareDeliveryTimes(first.reminder, second.reminder);
}
