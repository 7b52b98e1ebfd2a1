/** `reminders` holds the pending items. A permission request sets `notificationPermission` to `promptResult`. */
export function createFakeScheduler() {
  const tapListeners = new Set();
  const scheduler = {
    reminders: [],
    notificationPermission: 'undetermined',
    promptResult: 'granted',
    canScheduleExactAlarms: true,
    isFailing: false,
    getPermissions: async () => ({
      notificationPermission: scheduler.notificationPermission,
      canScheduleExactAlarms: scheduler.canScheduleExactAlarms,
    }),
    requestPermission: jest.fn(async () => void (scheduler.notificationPermission = scheduler.promptResult)),
    replaceReminders: jest.fn(async ({ reminders }) => {
      if (scheduler.isFailing) throw new Error('replaceReminders failed');
      scheduler.reminders = reminders;
    }),
    openAlarmSettings: jest.fn(async () => {}),
    setEventHandler: jest.fn(),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    emitTap: (timetableId) => tapListeners.forEach((listener) => listener(timetableId)),
  };
  return scheduler;
}
