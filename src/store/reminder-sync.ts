import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { planReminders, type ReminderPlan } from '@/domain/reminders/plan-reminders';
import { type ReminderInputs, selectReminderInputs } from '@/domain/reminders/reminder-inputs';
import { restoreReminderBanners } from '@/domain/reminders/reminder-settings';
import { getLocalDate, type IsoDate } from '@/domain/time/date';
import { readWallClock } from '@/domain/time/wall-clock';
import type { Adapters } from '@/platform/adapters';
import type { SchedulerPermissions } from '@/platform/scheduler';

import { type AppState, canReplaceOutputs, reportFailure, type StateStore } from './app-state';
import { createSerialJob } from './serial-job';
import { waitUntilStable } from './wait-until-stable';

/** The outcome of the last synchronisation. `endDate` is that of the scheduled plan. */
export type ReminderStatus = SchedulerPermissions & { endDate: IsoDate | null; hasFailed: boolean };

export type ReminderSync = {
  status: StoreApi<ReminderStatus>;
  syncReminders: () => Promise<void>;
  /** Plans once for a burst of timetable edits: when they pause, or as soon as the app leaves the foreground. */
  syncAfterEdits: () => Promise<void>;
};

type PlanInputs = ReminderInputs & { permissions: SchedulerPermissions; zoneId: string; today: IsoDate };

/** The scheduled plan is current for equal `inputs`, from the minute in which it was made until its first delivery. */
type PlanValidity = { inputs: PlanInputs; startMinute: number; endMinute: number };

const EMPTY_PLAN: ReminderPlan = { reminders: [], renewal: null, endDate: null };

function isPlanCurrent(
  { inputs, startMinute, endMinute }: PlanValidity,
  currentInputs: PlanInputs,
  nowMinute: number,
): boolean {
  return startMinute <= nowMinute && nowMinute < endMinute && isEqual(inputs, currentInputs);
}

export function createReminderSync(
  state: StateStore,
  { scheduler, clock, deviceInfo, errorLog, widgetBridge: { waitForIdle, waitForDebounce } }: Adapters,
): ReminderSync {
  const status = createStore<ReminderStatus>(() => ({
    notificationPermission: 'undetermined',
    canScheduleExactAlarms: true,
    endDate: null,
    hasFailed: false,
  }));
  let validity: PlanValidity | null = null;

  // A dismissed warning covers one denial, so that home warns of the next one.
  status.subscribe((current, previous) => {
    if (previous.notificationPermission !== 'denied' || current.notificationPermission !== 'granted') return;
    state.setState(({ data }) => ({ data: restoreReminderBanners(data, data.settings.remindTimetableIds) }));
  });

  function createPlan({ data, localizer }: AppState, now: Date): Promise<ReminderPlan> {
    return planReminders(data, { now, localizer, replansOnDelivery: deviceInfo.platform === 'android', waitForIdle });
  }

  /** Requests the notification permission the first time that there is something to remind of. */
  async function resolvePermissions(): Promise<SchedulerPermissions> {
    const permissions = await scheduler.getPermissions();
    if (permissions.notificationPermission !== 'undetermined') return permissions;
    const { reminders } = await createPlan(state.getState(), clock.getNow());
    if (reminders.length === 0) return permissions;
    await scheduler.requestPermission();
    return scheduler.getPermissions();
  }

  async function updatePlan(permissions: SchedulerPermissions): Promise<void> {
    const appState = state.getState();
    const { data, localizer } = appState;
    // `state.now` does not advance while the app is in the background.
    const now = clock.getNow();
    const nowMinute = readWallClock(now);
    const zoneId = deviceInfo.getTimeZoneId();
    const inputs = { ...selectReminderInputs(data, localizer), permissions, zoneId, today: getLocalDate(now) };
    if (validity && isPlanCurrent(validity, inputs, nowMinute)) return;

    const plan = permissions.notificationPermission === 'granted' ? await createPlan(appState, now) : EMPTY_PLAN;
    await scheduler.replaceReminders(plan, { channelName: localizer.translate('reminders.channelName') });
    validity = { inputs, startMinute: nowMinute, endMinute: plan.reminders[0]?.wallClockMinute ?? Infinity };
    status.setState({ endDate: plan.endDate, hasFailed: false });
  }

  const syncReminders = createSerialJob(async () => {
    try {
      // The edit that requested this run is drawn first.
      await waitForIdle();
      if (!canReplaceOutputs(state.getState())) return;
      const permissions = await resolvePermissions();
      status.setState(permissions);
      await updatePlan(permissions);
    } catch (error) {
      errorLog.logError('reminders', error);
      validity = null;
      status.setState({ endDate: null, hasFailed: true });
      reportFailure(state, 'reminders');
    }
  });

  const syncAfterEdits = createSerialJob(async () => {
    await waitUntilStable(() => state.getState().data.timetables, waitForDebounce);
    await syncReminders();
  });

  return { status, syncReminders, syncAfterEdits };
}
