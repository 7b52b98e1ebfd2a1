import { buildData, buildSession } from '@test/support/builders';
import { createReminderDevice } from '@test/support/reminder-device';

const MATH_DELIVERY = { time: '2027-09-06T08:50', title: 'Math', body: 'Room 3' };
const MONDAY_NOON = '2027-09-06T12:00';

function createDevice(platform, session = buildSession()) {
  return createReminderDevice(platform, { data: buildData({ sessions: [session] }), time: '2027-09-05T12:00' });
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('creates only the trigger that an edit adds', async () => {
    const device = createDevice(platform);
    const store = await device.launchApp();

    store.applyEdit((data) => ({ ...data, sessions: [...data.sessions, buildSession({ weekday: 2 })] }));
    await store.syncAll();

    expect(device.system.createdCount).toBe(2);
  });

  test('replaces a trigger whose text has changed', async () => {
    const device = createDevice(platform);
    const store = await device.launchApp();

    store.applyEdit((data) => ({ ...data, sessions: [buildSession({ location: 'Lab' })] }));
    await store.syncAll();

    expect(await device.advanceTo(MONDAY_NOON)).toEqual([{ ...MATH_DELIVERY, body: 'Lab' }]);
  });

  test('does not request a refused permission again after a restart', async () => {
    const device = createDevice(platform);
    device.system.promptResult = 'denied';
    await device.launchApp();

    const store = await device.launchApp();

    expect(device.system.requestPermission).toHaveBeenCalledTimes(1);
    expect(store.reminders.status.getState().notificationPermission).toBe('denied');
  });

  test('drops a one-shot and postpones a weekly reminder whose timestamp has just passed', async () => {
    const device = createDevice(platform);
    const reminder = { title: 'Math', body: 'Room 3', timestamp: Date.now() };
    const reminders = [true, false].map((repeatsWeekly) => ({ ...reminder, repeatsWeekly }));

    await device.createScheduler().replaceReminders(reminders, { channelName: 'Reminders' });

    expect([...device.system.triggers.values()]).toMatchObject([{ dueAt: new Date('2027-09-12T12:00').getTime() }]);
  });

  test.each([
    ['DELIVERED', 1],
    ['PRESS', 1],
    ['TRIGGER_NOTIFICATION_CREATED', 0],
  ])('handles a foreground %s event %i times', (type, expectedCount) => {
    const device = createDevice(platform);
    const handleEvent = jest.fn();
    device.createScheduler().setEventHandler(handleEvent);

    device.emitForegroundEvent(type);

    expect(handleEvent).toHaveBeenCalledTimes(expectedCount);
  });
});

test.each([
  ['ios', { sound: 'default' }],
  ['android', { sound: 'default', smallIcon: 'ic_notification', pressAction: { id: 'default' } }],
])('sets the presentation options of %s', async (platform, expectedOptions) => {
  const device = createDevice(platform);

  await device.launchApp();

  expect(device.system.findNextTrigger().notification[platform]).toMatchObject(expectedOptions);
});

test.each([
  ['ios', 'R&D <b>'],
  ['android', 'R&amp;D &lt;b&gt;'],
])('keeps markup in a subject as text on %s', async (platform, expectedTitle) => {
  const device = createDevice(platform, buildSession({ subject: 'R&D <b>' }));

  await device.launchApp();

  expect(device.system.findNextTrigger().notification.title).toBe(expectedTitle);
});

describe('on android', () => {
  test('re-arms the listed triggers at the launch after a force stop', async () => {
    const device = createDevice('android');
    await device.launchApp();

    device.system.removeAlarms();
    await device.launchApp();

    expect(await device.advanceTo(MONDAY_NOON)).toEqual([MATH_DELIVERY]);
  });

  test('uses inexact alarms without the exact-alarm permission', async () => {
    const device = createDevice('android');
    device.system.canScheduleExactAlarms = false;

    await device.launchApp();

    expect(await device.advanceTo(MONDAY_NOON)).toEqual([MATH_DELIVERY]);
  });

  test('replaces inexact alarms when the exact-alarm permission is granted', async () => {
    const device = createDevice('android');
    const { AlarmType } = require('@notifee/react-native');
    device.system.canScheduleExactAlarms = false;
    const store = await device.launchApp();

    device.system.canScheduleExactAlarms = true;
    await store.syncAll();

    expect([...device.system.triggers.values()]).toMatchObject([
      { trigger: { alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } } },
    ]);
  });

  test('opens the page of the exact-alarm permission', async () => {
    const device = createDevice('android');

    await device.createScheduler().openAlarmSettings();

    expect(device.system.openAlarmPermissionSettings).toHaveBeenCalled();
  });

  test('reports a blocked channel as a denied permission', async () => {
    const device = createDevice('android');
    device.system.hasBlockedChannel = true;

    const store = await device.launchApp();

    expect(store.reminders.status.getState().notificationPermission).toBe('denied');
  });

  test('schedules when notifications are unblocked while the app is closed', async () => {
    const device = createDevice('android');
    device.system.promptResult = 'denied';
    await device.launchApp();

    device.system.permission = 'granted';
    await device.emitBackgroundEvent('APP_BLOCKED');

    expect(await device.advanceTo(MONDAY_NOON)).toEqual([MATH_DELIVERY]);
  });

  test('requests a refused permission once while storage writes fail', async () => {
    const device = createDevice('android');
    device.system.promptResult = 'denied';
    device.storage.isWriteFailing = true;

    const store = await device.launchApp();
    await store.syncAll();

    expect(device.system.requestPermission).toHaveBeenCalledTimes(1);
  });
});
