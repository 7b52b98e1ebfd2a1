import { formatLocalTime, formatReminderTime } from '@test/support/reminder-builders';

const NO_REPEAT = -1;

/** The twin of `findChanges` in ios/Shared/Reminders/ReminderRenewal.swift. Both run test/fixtures/renewal-cases.json. */
export function findRenewalChanges({ renewFrom, maxPendingCount, tapRequest, reminders }, pendingIds, nowMinute) {
  if (nowMinute < renewFrom) return { removedIds: [], addedReminders: [] };
  const laterReminders = reminders.filter(({ wallClockMinute }) => wallClockMinute > nowMinute);
  const nextReminders = laterReminders.slice(0, maxPendingCount);
  if (laterReminders.length > maxPendingCount) {
    const lastReminder = nextReminders.pop();
    nextReminders.push({ ...lastReminder, id: `${lastReminder.id}-last`, body: lastReminder.body + tapRequest });
  }
  const dueReminders = reminders.filter(({ wallClockMinute }) => wallClockMinute === nowMinute);
  const keptIds = [...dueReminders, ...nextReminders].map(({ id }) => id);
  return {
    removedIds: pendingIds.filter((id) => !keptIds.includes(id)),
    addedReminders: nextReminders.filter(({ id }) => !pendingIds.includes(id)),
  };
}

/** Replaces the app group's file and the Swift that applies it to the triggers of `notifeeModule`. */
export function createFakeReminderRenewer(notifeeModule) {
  const renewer = {
    renewal: null,
    writeReminderRenewal: async (renewalJson) => void (renewer.renewal = JSON.parse(renewalJson)),
    /** A widget reload, which does nothing unless it sees a pending reminder. */
    async renewReminders() {
      const pendingIds = await notifeeModule.getTriggerNotificationIds();
      if (!renewer.renewal || pendingIds.length === 0) return;
      const nowMinute = Date.parse(`${formatLocalTime(Date.now())}Z`) / 60_000;
      const { removedIds, addedReminders } = findRenewalChanges(renewer.renewal, pendingIds, nowMinute);
      await notifeeModule.cancelTriggerNotificationsWithIds(removedIds);
      for (const reminder of addedReminders) {
        const trigger = { timestamp: Date.parse(formatReminderTime(reminder)), repeatFrequency: NO_REPEAT };
        await notifeeModule.createTriggerNotification(reminder, trigger);
      }
    },
  };
  return renewer;
}
