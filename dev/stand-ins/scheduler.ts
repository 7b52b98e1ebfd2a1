import { addWeeks } from 'date-fns/addWeeks';
import { createStore } from 'zustand/vanilla';

import type { Reminder } from '@/domain/reminders/reminder';
import { getLocalInstant } from '@/domain/time/date';
import { splitWallClockMinute } from '@/domain/time/wall-clock';
import type { Scheduler } from '@/platform/scheduler';

import { deviceState, throwIfFailing } from '../device-state';
import { createLocalState } from '../local-state';
import { clock } from './clock';

const POLL_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 3 * 60_000;

type PendingReminder = Pick<Reminder, 'title' | 'body' | 'repeatsWeekly' | 'timetableId'> & { timestamp: number };

export const pendingReminders = createLocalState<PendingReminder[]>('dev.reminders', []);
export const displayedReminder = createStore<PendingReminder | null>(() => null);
const tapListeners = new Set<(timetableId: string) => void>();

export function tapReminder({ timetableId }: PendingReminder): void {
  displayedReminder.setState(null, true);
  for (const listener of tapListeners) listener(timetableId);
}

function createPendingReminder({
  title,
  body,
  wallClockMinute,
  repeatsWeekly,
  timetableId,
}: Reminder): PendingReminder {
  const { date, minute } = splitWallClockMinute(wallClockMinute);
  return { title, body, timestamp: getLocalInstant(date, minute).getTime(), repeatsWeekly, timetableId };
}

function isRecentlyDue({ timestamp }: PendingReminder): boolean {
  const ageMs = clock.getNow().getTime() - timestamp;
  return ageMs >= 0 && ageMs < BANNER_DURATION_MS;
}

/** Displays the latest due reminder and re-arms the weekly ones. Returns whether any reminder was due. */
function deliverDueReminders(): boolean {
  const reminders = pendingReminders.getState();
  const dueReminders = reminders.filter(({ timestamp }) => timestamp <= clock.getNow().getTime());
  const latestReminder = dueReminders.at(-1) ?? displayedReminder.getState();
  displayedReminder.setState(latestReminder && isRecentlyDue(latestReminder) ? latestReminder : null, true);
  if (dueReminders.length === 0) return false;

  const rearmedReminders = dueReminders
    .filter(({ repeatsWeekly }) => repeatsWeekly)
    .map((reminder) => ({ ...reminder, timestamp: addWeeks(reminder.timestamp, 1).getTime() }));
  pendingReminders.setState(
    [...reminders.slice(dueReminders.length), ...rearmedReminders].sort(
      (first, second) => first.timestamp - second.timestamp,
    ),
    true,
  );
  return true;
}

export function createScheduler(): Scheduler {
  let eventHandler: (() => Promise<void>) | undefined;
  setInterval(() => {
    if (deliverDueReminders()) void eventHandler?.();
  }, POLL_INTERVAL_MS);

  return {
    async getPermissions() {
      const { notificationPermission, exactAlarmPermission } = deviceState.getState();
      return { notificationPermission, canScheduleExactAlarms: exactAlarmPermission === 'granted' };
    },
    async requestPermission() {
      if (deviceState.getState().notificationPermission !== 'undetermined') return;
      deviceState.setState({ notificationPermission: 'granted' });
    },
    async replaceReminders({ reminders }) {
      throwIfFailing('scheduler');
      // Moving the panel's clock causes a new plan before the next poll.
      deliverDueReminders();
      pendingReminders.setState(reminders.map(createPendingReminder), true);
    },
    openAlarmSettings: async () => deviceState.setState({ exactAlarmPermission: 'granted' }),
    setEventHandler: (handleEvent) => void (eventHandler = handleEvent),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
