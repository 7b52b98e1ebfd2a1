import notifee, { AndroidImportance, type Event, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { ReminderRenewal } from '@/domain/reminders/renewal';
import type { Scheduler } from '@/platform/scheduler';

import { createPermissionMethods } from './notification-permission';
import { createTapChannel } from './notification-taps';
import {
  CATEGORY_ID,
  CHANNEL_ID,
  createTrigger,
  type ReminderTrigger,
  removeExpiredNotifications,
  resolveTrigger,
} from './notification-trigger';
import NativeWeekglass from './specs/NativeWeekglass';
import { getDeviceZone } from './time-zone-correction';

/** notifee also emits an event for each created trigger, which must not cause another plan. */
const HANDLED_EVENT_TYPES = [EventType.DELIVERED, EventType.PRESS, EventType.APP_BLOCKED, EventType.CHANNEL_BLOCKED];

/** Cancels each of `listedIds` that is not among `triggers`. */
async function cancelObsoleteTriggers(listedIds: string[], triggers: ReminderTrigger[]): Promise<void> {
  const plannedIds = new Set(triggers.map(({ id }) => id));
  const obsoleteIds = listedIds.filter((id) => !plannedIds.has(id));
  if (obsoleteIds.length > 0) await notifee.cancelTriggerNotifications(obsoleteIds);
}

async function replaceIosTriggers(triggers: ReminderTrigger[], renewal: ReminderRenewal | null): Promise<void> {
  // A widget that reloads meanwhile must not renew from the previous plan. A full disk must not block the reminders,
  // so only the second write reports a failure.
  await NativeWeekglass.writeReminderRenewal('null').catch(() => {});
  await notifee.setNotificationCategories([{ id: CATEGORY_ID }]);
  const listedIds = await notifee.getTriggerNotificationIds();
  // Cancelling first keeps the pending count within the limit of 64.
  await cancelObsoleteTriggers(listedIds, triggers);
  for (const trigger of triggers) if (!listedIds.includes(trigger.id)) await createTrigger(trigger);
  await NativeWeekglass.writeReminderRenewal(JSON.stringify(renewal));
}

export function createScheduler(): Scheduler {
  const { getPermissions, requestPermission } = createPermissionMethods(CHANNEL_ID);
  const { reportTap, subscribeToTaps } = createTapChannel();
  /**
   * Android removes the app's alarms on a force stop or a revoked exact-alarm permission, and notifee still lists their
   * ids. Both end the process, so the listed triggers are known to be armed only once this process has created them.
   */
  let areListedTriggersArmed = false;

  async function replaceAndroidTriggers(triggers: ReminderTrigger[], channelName: string): Promise<void> {
    const listedIds = await notifee.getTriggerNotificationIds();
    const newTriggers = triggers.filter(({ id }) => !areListedTriggersArmed || !listedIds.includes(id));
    if (newTriggers.length > 0)
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
    for (const trigger of newTriggers) await createTrigger(trigger);
    // The system can end a background process at any step, so nothing is cancelled before its replacement exists.
    await cancelObsoleteTriggers(listedIds, triggers);
    areListedTriggersArmed = true;
  }

  return {
    getPermissions,
    requestPermission,
    subscribeToTaps,
    async replaceReminders({ reminders, renewal }, { channelName }) {
      const { canScheduleExactAlarms } = await getPermissions();
      const zone = getDeviceZone();
      const triggers = reminders.map((reminder) => resolveTrigger(reminder, zone, canScheduleExactAlarms));
      await (Platform.OS === 'ios'
        ? replaceIosTriggers(triggers, renewal)
        : replaceAndroidTriggers(triggers, channelName));
    },
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    setEventHandler(handleEvent) {
      async function dispatchEvent({ type, detail }: Event): Promise<void> {
        if (!HANDLED_EVENT_TYPES.includes(type)) return;
        if (type === EventType.PRESS) reportTap(detail.notification);
        // A failure of one must not end Android's headless task during the other.
        await Promise.allSettled([handleEvent(), Platform.OS === 'android' && removeExpiredNotifications()]);
      }
      notifee.onForegroundEvent(dispatchEvent);
      notifee.onBackgroundEvent(dispatchEvent);
    },
  };
}
