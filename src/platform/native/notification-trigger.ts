import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { addWeeks } from 'date-fns/addWeeks';
import { millisecondsInWeek } from 'date-fns/constants';
import { escapeText } from 'entities/escape';
import { Platform } from 'react-native';

import type { Reminder } from '@/domain/reminders/reminder';
import { MILLISECONDS_PER_MINUTE } from '@/domain/time/minutes';
import type { TimeZone } from '@/domain/time/time-zone';

export const CHANNEL_ID = 'reminders';
/** iOS launches the app when a notification with a category is cleared. ReminderRequest.swift has the same id. */
export const CATEGORY_ID = 'reminder';

/** `timestamp` is the first delivery, in epoch milliseconds. */
export type ReminderTrigger = { id: string; reminder: Reminder; timestamp: number; isExact: boolean };

/**
 * The id changes with anything that requires a new trigger. A weekly id is the same in every week with the same UTC
 * offset: Android re-arms the old id 168 hours later, which must not overwrite the corrected trigger.
 */
export function resolveTrigger(reminder: Reminder, zone: TimeZone, isExact: boolean): ReminderTrigger {
  const { title, body, wallClockMinute, repeatsWeekly, timetableId, lifetimeMin } = reminder;
  const offsetMin = zone.getOffsetAtWallClock(wallClockMinute);
  const timestamp = (wallClockMinute - offsetMin) * MILLISECONDS_PER_MINUTE;
  const time = repeatsWeekly ? timestamp % millisecondsInWeek : timestamp;
  const id = JSON.stringify([time, offsetMin, isExact, lifetimeMin, timetableId, title, body]);
  return { id, reminder, timestamp, isExact };
}

/** notifee parses the title and body as HTML on Android. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeText(text).replaceAll('\n', '<br>') : text;
}

export async function createTrigger({ id, reminder, timestamp, isExact }: ReminderTrigger): Promise<void> {
  // notifee throws for a timestamp that has passed since the plan was made.
  const hasPassed = timestamp <= Date.now();
  if (hasPassed && !reminder.repeatsWeekly) return;

  const body = encodeText(reminder.body);
  const lifetimeMs = reminder.lifetimeMin * MILLISECONDS_PER_MINUTE;
  const expiry = reminder.repeatsWeekly ? null : { expiresAt: String(timestamp + lifetimeMs) };
  await notifee.createTriggerNotification(
    {
      id,
      title: encodeText(reminder.title),
      body,
      data: { timetableId: reminder.timetableId, ...expiry },
      ios: {
        sound: 'default',
        categoryId: CATEGORY_ID,
        interruptionLevel: reminder.isTimeSensitive ? 'timeSensitive' : 'active',
      },
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        // Android 7 has no channels and reads these two from the notification.
        importance: AndroidImportance.HIGH,
        sound: 'default',
        showTimestamp: true,
        timeoutAfter: lifetimeMs,
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: body },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: hasPassed ? addWeeks(timestamp, 1).getTime() : timestamp,
      repeatFrequency: reminder.repeatsWeekly ? RepeatFrequency.WEEKLY : RepeatFrequency.NONE,
      alarmManager: { type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** At boot, Android displays every one-shot that was due while the phone was off, and their timeouts start only then. */
export async function removeExpiredNotifications(): Promise<void> {
  const expiredIds = (await notifee.getDisplayedNotifications())
    .filter(({ notification }) => Number(notification.data?.expiresAt ?? Infinity) <= Date.now())
    .flatMap(({ id }) => id ?? []);
  if (expiredIds.length > 0) await notifee.cancelDisplayedNotifications(expiredIds);
}
