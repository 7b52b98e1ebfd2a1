import type { ReminderPlan } from '@/domain/reminders/plan-reminders';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export type SchedulerPermissions = {
  notificationPermission: NotificationPermission;
  /** False when Android may deliver a reminder late. */
  canScheduleExactAlarms: boolean;
};

export type Scheduler = {
  getPermissions: () => Promise<SchedulerPermissions>;
  /** Shows the system's prompt, and resolves when the user has answered. */
  requestPermission: () => Promise<void>;
  /** Makes the reminders of `plan` the only pending notifications, and stores its renewal. Calls must not overlap. */
  replaceReminders: (plan: ReminderPlan, options: { channelName: string }) => Promise<void>;
  /** Opens Android's page for the exact-alarm permission. */
  openAlarmSettings: () => Promise<void>;
  /** Registers the handler for a delivery, a tap or a permission change. Call it once, at the start of the process. */
  setEventHandler: (handleEvent: () => Promise<void>) => void;
  /** Reports the timetable of each tapped reminder, also of one that launched the app. Returns the unsubscriber. */
  subscribeToTaps: (listener: (timetableId: string) => void) => () => void;
};
