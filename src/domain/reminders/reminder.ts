/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_PENDING_COUNT = 60;

export type ReminderText = { title: string; body: string };

export type Reminder = ReminderText & {
  /** The first delivery. Only the scheduler converts it to an instant. */
  wallClockMinute: number;
  repeatsWeekly: boolean;
  /** The timetable that a tap opens. */
  timetableId: string;
  /** True when a Focus on iOS must not withhold it. */
  isTimeSensitive: boolean;
  /** The minutes from the delivery until the reminder is obsolete. */
  lifetimeMin: number;
};

export function compareDeliveryTimes(first: Reminder, second: Reminder): number {
  return first.wallClockMinute - second.wallClockMinute;
}
