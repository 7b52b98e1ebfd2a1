export type ReminderText = { title: string; body: string };

export type Reminder = ReminderText & {
  /** The first delivery, in epoch milliseconds. */
  timestamp: number;
  repeatsWeekly: boolean;
};

export function compareTimestamps(first: { timestamp: number }, second: { timestamp: number }): number {
  return first.timestamp - second.timestamp;
}
