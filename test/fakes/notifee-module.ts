const WEEK_MS = 168 * 3_600_000;
const IOS_PENDING_LIMIT = 64;
const REPEAT_WEEKLY = 2;
const DISPLAYED_TYPE = 1;
const FIRST_EXACT_ALARM_TYPE = 2;
const AUTHORIZATION_STATUSES = { undetermined: -1, denied: 0, granted: 1 };

/** An iOS weekly trigger keeps only the local weekday and time of `timestamp`. */
function findNextWeekdayMatch(timestamp) {
  const source = new Date(timestamp);
  const match = new Date(Date.now());
  match.setHours(source.getHours(), source.getMinutes(), 0, 0);
  while (match.getDay() !== source.getDay() || match.getTime() <= Date.now()) match.setDate(match.getDate() + 1);
  return match.getTime();
}

/** Replaces notifee's native module, below its JavaScript API and validators. A trigger that is not armed has no `dueAt`. */
export function createFakeNotifeeModule(platform) {
  const isIos = platform === 'ios';
  const triggers = new Map();
  const displayedNotifications = new Map();
  const channelIds = new Set();

  function getDueTime({ timestamp, repeatFrequency, alarmManager }) {
    if (isIos) return repeatFrequency === REPEAT_WEEKLY ? findNextWeekdayMatch(timestamp) : timestamp;
    return alarmManager.type >= FIRST_EXACT_ALARM_TYPE && !fakeModule.canScheduleExactAlarms ? null : timestamp;
  }

  const fakeModule = {
    ANDROID_API_LEVEL: 34,
    triggers,
    displayedNotifications,
    launchNotification: null,
    permission: 'undetermined',
    promptResult: 'granted',
    canScheduleExactAlarms: true,
    hasBlockedChannel: false,

    async getNotificationSettings() {
      const permission = !isIos && fakeModule.permission === 'undetermined' ? 'denied' : fakeModule.permission;
      return {
        authorizationStatus: AUTHORIZATION_STATUSES[permission],
        android: { alarm: Number(fakeModule.canScheduleExactAlarms) },
      };
    },
    requestPermission: jest.fn(() => {
      fakeModule.permission = fakeModule.promptResult;
      return fakeModule.getNotificationSettings();
    }),
    isChannelBlocked: async () => fakeModule.hasBlockedChannel,
    createChannel: async ({ id }) => void channelIds.add(id),
    openAlarmPermissionSettings: jest.fn(async () => {}),
    getTriggerNotificationIds: async () => [...triggers.keys()],
    cancelTriggerNotificationsWithIds: async (ids) => ids.forEach((id) => triggers.delete(id)),
    cancelAllNotificationsWithIds: async (ids, type) =>
      ids.forEach((id) => (type === DISPLAYED_TYPE ? displayedNotifications : triggers).delete(id)),
    getDisplayedNotifications: async () =>
      [...displayedNotifications].map(([id, notification]) => ({ id, notification })),
    getInitialNotification: async () =>
      fakeModule.launchNotification && { notification: fakeModule.launchNotification },
    setNotificationCategories: jest.fn(async () => {}),

    createdCount: 0,
    maxPendingCount: 0,
    async createTriggerNotification(notification, trigger) {
      if (isIos && triggers.size >= IOS_PENDING_LIMIT) return;
      triggers.set(notification.id, { notification, trigger, dueAt: getDueTime(trigger) });
      fakeModule.createdCount++;
      fakeModule.maxPendingCount = Math.max(fakeModule.maxPendingCount, triggers.size);
    },

    findNextTrigger: () =>
      [...triggers.values()].filter(({ dueAt }) => dueAt).sort((first, second) => first.dueAt - second.dueAt)[0],
    /** Fires `entry` and returns whether the system displayed it. */
    fireTrigger(entry) {
      if (entry.trigger.repeatFrequency !== REPEAT_WEEKLY) triggers.delete(entry.notification.id);
      else entry.dueAt = isIos ? findNextWeekdayMatch(entry.trigger.timestamp) : entry.dueAt + WEEK_MS;
      const isDisplayed =
        fakeModule.permission === 'granted' && (isIos || channelIds.has(entry.notification.android.channelId));
      if (isDisplayed) displayedNotifications.set(entry.notification.id, entry.notification);
      return isDisplayed;
    },
    /** A boot on Android: a past weekly trigger moves to its next repeat, and every past one-shot fires at once. */
    rearmAlarms() {
      for (const entry of triggers.values()) {
        while (entry.trigger.repeatFrequency === REPEAT_WEEKLY && entry.dueAt < Date.now()) entry.dueAt += WEEK_MS;
        if (entry.dueAt < Date.now()) fakeModule.fireTrigger(entry);
      }
    },
    /** A force stop on Android: the alarms are removed and their ids are still listed. */
    removeAlarms: () => triggers.forEach((entry) => (entry.dueAt = null)),
  };
  return fakeModule;
}
