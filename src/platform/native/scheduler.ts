import notifee, { AndroidImportance, type Event, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Scheduler } from '@/platform/scheduler';

import { createPermissionMethods } from './notification-permission';
import { CHANNEL_ID, createTrigger, getTriggerId } from './notification-trigger';

/** notifee also emits an event for each created trigger, which must not cause another plan. */
const HANDLED_EVENT_TYPES = [EventType.DELIVERED, EventType.PRESS, EventType.APP_BLOCKED, EventType.CHANNEL_BLOCKED];

export function createScheduler(): Scheduler {
  const { getPermissions, requestPermission } = createPermissionMethods(CHANNEL_ID);
  /**
   * Android removes the app's alarms on a force stop or a revoked exact-alarm permission, and notifee still lists their
   * ids. Both end the process, so only a trigger that this process created is known to be armed.
   */
  const createdIds = new Set<string>();

  return {
    getPermissions,
    requestPermission,
    async replaceReminders(reminders, { channelName }) {
      const { canScheduleExactAlarms: isExact } = await getPermissions();
      const remindersById = new Map(reminders.map((reminder) => [getTriggerId(reminder, isExact), reminder]));
      const listedIds = await notifee.getTriggerNotificationIds();

      // Cancelling first keeps the pending count within the limit of iOS.
      const obsoleteIds = listedIds.filter((id) => !remindersById.has(id));
      for (const id of obsoleteIds) createdIds.delete(id);
      if (obsoleteIds.length > 0) await notifee.cancelTriggerNotifications(obsoleteIds);
      if (reminders.length === 0) return;

      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      for (const [id, reminder] of remindersById) {
        const isArmed = listedIds.includes(id) && (Platform.OS === 'ios' || createdIds.has(id));
        if (isArmed) continue;
        await createTrigger(id, reminder, isExact);
        createdIds.add(id);
      }
    },
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    setEventHandler(handleEvent) {
      async function filterEvent({ type }: Event): Promise<void> {
        if (HANDLED_EVENT_TYPES.includes(type)) await handleEvent();
      }
      notifee.onForegroundEvent(filterEvent);
      notifee.onBackgroundEvent(filterEvent);
    },
  };
}
