import { buildSchedule } from '@/domain/schedule/schedule';
import type { Localizer } from '@/domain/text/localizer';
import { getLocalDate, type IsoDate } from '@/domain/time/date';
import type { AppData } from '@/domain/timetable/app-data';

import { listDayOffNotices, listVacationReminders } from './evening-reminders';
import { compareTimestamps, type Reminder } from './reminder';
import { isTimetableReminded } from './reminder-settings';
import { describeClasses } from './reminder-text';
import type { ReminderSlot } from './slots';
import { splitSlots } from './weekly-slots';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_PENDING_COUNT = 60;

type PlanOptions = {
  now: Date;
  localizer: Localizer;
  /** True when the platform runs the app at each delivery, which renews the plan without the user. */
  replansOnDelivery: boolean;
};

export type ReminderPlan = {
  /** Soonest first. */
  reminders: Reminder[];
  /** The date after which reminders are missing unless the app is opened. Null when the plan does not run out. */
  endDate: IsoDate | null;
};

/** Returns every notification that should be pending at `now`. docs/reminders.md gives the rules and their reasons. */
export function planReminders(data: AppData, { now, localizer, replansOnDelivery }: PlanOptions): ReminderPlan {
  const schedules = data.timetables
    .filter(({ id }) => isTimetableReminded(data.settings, id))
    .map(({ id }) => buildSchedule(data, id));
  const query = { schedules, settings: data.settings, now };

  function createReminder({ sessions, timestamp }: ReminderSlot, repeatsWeekly: boolean): Reminder {
    return { ...describeClasses(data, sessions, localizer), timestamp, repeatsWeekly };
  }

  const vacationReminders = listVacationReminders(query, localizer);
  const { weeklySlots, oneShotSlots } = splitSlots(query, MAX_PENDING_COUNT - vacationReminders.length);
  const reservedReminders = [...vacationReminders, ...weeklySlots.map((slot) => createReminder(slot, true))];
  const classReminders = oneShotSlots.map((slot) => createReminder(slot, false));
  const notices = replansOnDelivery ? [] : listDayOffNotices(query, weeklySlots, localizer);
  const oneShots = [...classReminders, ...notices]
    .sort(compareTimestamps)
    .slice(0, MAX_PENDING_COUNT - reservedReminders.length);

  const isTruncated = classReminders.some((reminder) => !oneShots.includes(reminder));
  const finalReminder = isTruncated ? oneShots.at(-1) : undefined;
  if (finalReminder) finalReminder.body += `\n${localizer.translate('reminders.tapToContinue')}`;
  return {
    reminders: [...reservedReminders, ...oneShots].sort(compareTimestamps),
    endDate: finalReminder && !replansOnDelivery ? getLocalDate(new Date(finalReminder.timestamp)) : null,
  };
}
