import type { Localizer } from '@/domain/text/localizer';
import { DAYS_PER_WEEK, type IsoDate } from '@/domain/time/date';
import { readWallClock, splitWallClockMinute } from '@/domain/time/wall-clock';
import type { AppData } from '@/domain/timetable/app-data';
import { ROTATION_LENGTH_RANGES } from '@/domain/timetable/limits';

import { listComingSlots } from './coming-slots';
import { listDayOffNotices } from './day-off-notices';
import { compareDeliveryTimes, MAX_PENDING_COUNT, type Reminder } from './reminder';
import { selectReminderInputs } from './reminder-inputs';
import { createRenewal, type ReminderRenewal } from './renewal';
import { MINUTES_PER_WEEK, splitSlots } from './weekly-slots';

/** The days that a plan covers when it has to last for a school year, and when the next delivery replaces it. */
const LASTING_DAY_COUNT = 400;
const REPLANNED_DAY_COUNT = 6 * DAYS_PER_WEEK;
const MAX_ROTATION_MIN = ROTATION_LENGTH_RANGES.week.max * MINUTES_PER_WEEK;

type PlanOptions = {
  now: Date;
  localizer: Localizer;
  /** True when the platform runs the app at each delivery, which renews the plan without the user. */
  replansOnDelivery: boolean;
  /** Awaited between the steps of the work. */
  waitForIdle?: () => Promise<void>;
};

export type ReminderPlan = {
  /** What should be pending now, soonest first. */
  reminders: Reminder[];
  /** Null when `reminders` stay right, and on a platform that plans again at each delivery. */
  renewal: ReminderRenewal | null;
  /** The date after which reminders are missing unless the plan is renewed. Null when it does not run out. */
  endDate: IsoDate | null;
};

/** Returns the one of `oneShots` after which a reminder would be missing. `dueReminders` were listed up to `endMinute`. */
function findFinalReminder(oneShots: Reminder[], dueReminders: Reminder[], endMinute: number): Reminder | undefined {
  const lastDueReminder = dueReminders.at(-1);
  if (!lastDueReminder) return undefined;
  if (!oneShots.includes(lastDueReminder)) return oneShots.at(-1);
  // A one-shot within a rotation of `endMinute` can recur after it.
  return endMinute - lastDueReminder.wallClockMinute <= MAX_ROTATION_MIN ? lastDueReminder : undefined;
}

/** docs/reminders.md gives the rules and their reasons. */
export async function planReminders(
  data: AppData,
  { now, localizer, replansOnDelivery, waitForIdle }: PlanOptions,
): Promise<ReminderPlan> {
  const inputs = selectReminderInputs(data, localizer);
  const nowMinute = readWallClock(now);
  const dayCount = replansOnDelivery ? REPLANNED_DAY_COUNT : LASTING_DAY_COUNT;
  const comingSlots = await listComingSlots(inputs, { nowMinute, dayCount, waitForIdle });
  const { slots, startSlots, endMinute } = comingSlots;
  await waitForIdle?.();

  const { weeklySlots, oneShotSlots } = splitSlots(inputs, slots, nowMinute, MAX_PENDING_COUNT - startSlots.length);
  const reservedReminders = [
    ...startSlots.map(({ reminder }) => reminder),
    ...weeklySlots.map(({ reminder }) => ({ ...reminder, repeatsWeekly: true })),
  ];
  const dueReminders = oneShotSlots.map(({ reminder }) => reminder);
  const notices = replansOnDelivery ? [] : listDayOffNotices(inputs, comingSlots, weeklySlots);
  const oneShots = [...dueReminders, ...notices]
    .sort(compareDeliveryTimes)
    .slice(0, MAX_PENDING_COUNT - reservedReminders.length);
  const finalReminder = findFinalReminder(oneShots, dueReminders, endMinute);
  const tapRequest = `\n${localizer.translate('reminders.tapToContinue')}`;
  const reminders = [...reservedReminders, ...oneShots]
    .map((reminder) => (reminder === finalReminder ? { ...reminder, body: reminder.body + tapRequest } : reminder))
    .sort(compareDeliveryTimes);
  if (replansOnDelivery) return { reminders, renewal: null, endDate: null };
  await waitForIdle?.();

  // The notices and the request for a tap are fallbacks, so a renewal has to come before them too.
  const fallbacks = finalReminder ? [...notices, finalReminder] : notices;
  const firstWrongMinute = Math.min(
    ...weeklySlots.map((slot) => slot.firstWrongMinute),
    ...fallbacks.map(({ wallClockMinute }) => wallClockMinute),
  );
  return {
    reminders,
    renewal: firstWrongMinute < endMinute ? createRenewal(comingSlots, firstWrongMinute, tapRequest) : null,
    endDate: finalReminder ? splitWallClockMinute(finalReminder.wallClockMinute).date : null,
  };
}
