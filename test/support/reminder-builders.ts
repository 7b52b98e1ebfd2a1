import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';

import { planReminders } from '@/domain/reminders/plan-reminders';

import { buildData, buildLocalizer, buildSession, NOW } from './builders';

export function formatLocalTime(instant) {
  return format(instant, "yyyy-MM-dd'T'HH:mm");
}

export function formatWallClock(wallClockMinute) {
  return new Date(wallClockMinute * 60_000).toISOString().slice(0, 16);
}

/** Returns the first delivery, like `2027-03-15T08:50`. */
export function formatReminderTime({ wallClockMinute }) {
  return formatWallClock(wallClockMinute);
}

/** Returns data in which all of `timetables` are reminded. */
export function buildRemindedData(timetables, settings = {}) {
  return buildData({ timetables, settings: { remindTimetableIds: timetables.map(({ id }) => id), ...settings } });
}

/** Returns the plan for iOS at `NOW`, in which each reminder has a `time`. */
export async function createPlan(data, options = {}) {
  const plan = await planReminders(data, {
    now: NOW,
    localizer: buildLocalizer(),
    replansOnDelivery: false,
    ...options,
  });
  const reminders = plan.reminders.map((reminder) => ({ ...reminder, time: formatReminderTime(reminder) }));
  return { ...plan, reminders, oneShots: reminders.filter(({ repeatsWeekly }) => !repeatsWeekly) };
}

/** Returns 35 sessions, hourly from `firstStartMin` on Monday to Friday, each with its own subject. */
export function buildSchoolWeek({ firstStartMin = 540, ...fields } = {}) {
  return Array.from({ length: 35 }, (_, index) =>
    buildSession({
      subject: `Subject ${index}`,
      weekday: Math.floor(index / 7) + 1,
      startMin: firstStartMin + (index % 7) * 60,
      ...fields,
    }),
  );
}

/** Returns the time and title of a reminder 10 minutes before each session, without using the domain's date logic. */
export function listExpectedDeliveries(sessions, firstDate, lastDate) {
  return eachDayOfInterval({ start: `${firstDate}T00:00`, end: `${lastDate}T00:00` })
    .flatMap((day) =>
      sessions
        .filter(({ recurrence }) => recurrence.weekday === day.getDay())
        .map(({ time, subject }) => ({
          time: formatLocalTime(new Date(day).setMinutes(time.startMin - 10)),
          title: subject,
        })),
    )
    .sort((first, second) => first.time.localeCompare(second.time));
}
