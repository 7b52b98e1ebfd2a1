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

export const CHANNEL_ID = 'reminders';

/**
 * Returns an id that changes with anything that requires a new trigger. A weekly id is the same in every week with the
 * same UTC offset: Android re-arms the old id 168 hours later, which must not overwrite the corrected trigger.
 */
export function getTriggerId({ title, body, timestamp, repeatsWeekly }: Reminder, isExact: boolean): string {
  const time = repeatsWeekly ? timestamp % millisecondsInWeek : timestamp;
  return JSON.stringify([time, new Date(timestamp).getTimezoneOffset(), isExact, title, body]);
}

/** notifee parses the title and body as HTML on Android. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeText(text).replaceAll('\n', '<br>') : text;
}

export async function createTrigger(id: string, reminder: Reminder, isExact: boolean): Promise<void> {
  // notifee throws for a timestamp that has passed since the plan was made.
  const hasPassed = reminder.timestamp <= Date.now();
  if (hasPassed && !reminder.repeatsWeekly) return;

  const body = encodeText(reminder.body);
  await notifee.createTriggerNotification(
    {
      id,
      title: encodeText(reminder.title),
      body,
      ios: { sound: 'default' },
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        // Android 7 has no channels and reads these two from the notification.
        importance: AndroidImportance.HIGH,
        sound: 'default',
        showTimestamp: true,
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: body },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: hasPassed ? addWeeks(reminder.timestamp, 1).getTime() : reminder.timestamp,
      repeatFrequency: reminder.repeatsWeekly ? RepeatFrequency.WEEKLY : RepeatFrequency.NONE,
      alarmManager: { type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}
