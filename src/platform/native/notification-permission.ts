import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationPermission, Scheduler } from '@/platform/scheduler';

import { createStorage } from './storage';

/** Separate from the app's data, because it describes this device and must not travel in a backup. */
const REQUESTED_KEY = 'hasRequestedNotificationPermission';

export function createPermissionMethods(channelId: string): Pick<Scheduler, 'getPermissions' | 'requestPermission'> {
  const storage = createStorage();
  let hasRequested = false;

  async function getNotificationPermission(status: AuthorizationStatus): Promise<NotificationPermission> {
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (status !== AuthorizationStatus.DENIED)
      return (await notifee.isChannelBlocked(channelId)) ? 'denied' : 'granted';
    if (Platform.OS === 'ios' || hasRequested) return 'denied';
    // Android reports a permission that was never requested as denied.
    const entries = await storage.getMany([REQUESTED_KEY]);
    return entries[REQUESTED_KEY] ? 'denied' : 'undetermined';
  }

  return {
    async getPermissions() {
      const { authorizationStatus, android } = await notifee.getNotificationSettings();
      return {
        notificationPermission: await getNotificationPermission(authorizationStatus),
        canScheduleExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
      };
    },
    async requestPermission() {
      await notifee.requestPermission({ badge: false, carPlay: false });
      hasRequested = true;
      // A failed write must not block the reminders. Its only effect is one more request at the next launch.
      await storage.setMany({ [REQUESTED_KEY]: 'true' }).catch(() => {});
    },
  };
}
