import { createStore, type StoreApi } from 'zustand/vanilla';

import { planReminders, type ReminderPlan } from '@/domain/reminders/plan-reminders';
import type { IsoDate } from '@/domain/time/date';
import type { Adapters } from '@/platform/adapters';
import type { SchedulerPermissions } from '@/platform/scheduler';

import { reportFailure, type StateStore } from './app-state';
import { createSerialJob } from './serial-job';

/** The outcome of the last synchronisation. `endDate` is that of the scheduled plan. */
export type ReminderStatus = SchedulerPermissions & { endDate: IsoDate | null; hasFailed: boolean };

export type ReminderSync = { status: StoreApi<ReminderStatus>; syncReminders: () => Promise<void> };

const EMPTY_PLAN: ReminderPlan = { reminders: [], endDate: null };

export function createReminderSync(state: StateStore, { scheduler, clock, deviceInfo }: Adapters): ReminderSync {
  const status = createStore<ReminderStatus>(() => ({
    notificationPermission: 'undetermined',
    canScheduleExactAlarms: true,
    endDate: null,
    hasFailed: false,
  }));

  function createPlan(): ReminderPlan {
    const { data, localizer } = state.getState();
    // `state.now` does not advance while the app is in the background.
    return planReminders(data, {
      now: clock.getNow(),
      localizer,
      replansOnDelivery: deviceInfo.platform === 'android',
    });
  }

  /** Requests the notification permission the first time that there is something to remind of. */
  async function resolvePermissions(): Promise<SchedulerPermissions> {
    const permissions = await scheduler.getPermissions();
    if (permissions.notificationPermission !== 'undetermined' || createPlan().reminders.length === 0)
      return permissions;
    await scheduler.requestPermission();
    return scheduler.getPermissions();
  }

  const syncReminders = createSerialJob(async () => {
    if (state.getState().loadStatus !== 'loaded') return;
    try {
      const permissions = await resolvePermissions();
      status.setState(permissions);
      const { reminders, endDate } = permissions.notificationPermission === 'granted' ? createPlan() : EMPTY_PLAN;
      const channelName = state.getState().localizer.translate('reminders.channelName');
      await scheduler.replaceReminders(reminders, { channelName });
      status.setState({ endDate, hasFailed: false });
    } catch {
      status.setState({ endDate: null, hasFailed: true });
      reportFailure(state, 'reminders');
    }
  });

  return { status, syncReminders };
}
