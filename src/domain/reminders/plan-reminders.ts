import type { Localizer } from '@/domain/text/localizer';
import type { IsoDate } from '@/domain/time/date';
import type { AppData } from '@/domain/timetable/app-data';

import { compareTimestamps, type Reminder } from './reminder';
import { isTimetableReminded } from './reminder-settings';
import { describeClasses } from './reminder-text';
import { listSlots } from './slots';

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
export function planReminders(data: AppData, { now, localizer }: PlanOptions): ReminderPlan {
  const timetables = data.timetables.filter(({ id }) => isTimetableReminded(data.settings, id));
  const reminders = listSlots({ timetables, settings: data.settings, now }, MAX_PENDING_COUNT)
    .sort(compareTimestamps)
    .slice(0, MAX_PENDING_COUNT)
    .map(({ occurrences, timestamp }) => ({
      ...describeClasses(occurrences, localizer),
      timestamp,
      repeatsWeekly: false,
    }));
  return { reminders, endDate: null };
}
