import { allowLoggedErrors } from '@test/fakes/error-log';
import { buildData, buildSession, TIMETABLE_ID } from '@test/support/builders';
import { createPlan } from '@test/support/reminder-builders';
import { createReminderDevice } from '@test/support/reminder-device';

import { updateSettings } from '@/domain/timetable/settings-edits';

const MATH_DELIVERY = { time: '2027-09-06T08:50', title: 'Math', body: 'Starts at 09:00 · Room 3' };
const MONDAY_NOON = '2027-09-06T12:00';

function createDevice(platform, session = buildSession()) {
  return createReminderDevice(platform, { data: buildData({ sessions: [session] }), time: '2027-09-05T12:00' });
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('creates only the trigger that an edit adds', async () => {
    const device = createDevice(platform);
    const store = await device.launchApp();

    store.applyEdit(() => buildData({ sessions: [buildSession(), buildSession({ weekday: 2 })] }));
    await store.syncAll();

    expect(device.system.createdCount).toBe(2);
  });

  test('replaces a trigger whose text has changed', async () => {
    const device = createDevice(platform);
    const store = await device.launchApp();

    store.applyEdit(() => buildData({ sessions: [buildSession({ location: 'Lab' })] }));
    await store.syncAll();

    expect(await device.advanceTo(MONDAY_NOON)).toEqual([{ ...MATH_DELIVERY, body: 'Starts at 09:00 · Lab' }]);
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
    const sessions = [buildSession(), buildSession({ date: '2027-09-06', startMin: 660 })];
    const plan = await createPlan(buildData({ sessions }), { now: device.clock.now });

    device.clock.now = new Date(MONDAY_NOON);
    await device.createScheduler().replaceReminders(plan, { channelName: 'Reminders' });

    expect([...device.system.triggers.values()]).toMatchObject([{ dueAt: new Date('2027-09-13T08:50').getTime() }]);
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

  test('reports a tap that came before the first listener, and only to that listener', async () => {
    const device = createDevice(platform);
    await device.launchApp();
    const scheduler = device.createScheduler();
    scheduler.setEventHandler(async () => {});
    const listener = jest.fn();

    device.emitForegroundEvent('PRESS', device.system.findNextTrigger().notification);
    scheduler.subscribeToTaps(listener);
    scheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[TIMETABLE_ID]]);
  });
});

test.each([
  ['ios', { sound: 'default', interruptionLevel: 'timeSensitive' }],
  [
    'android',
    { sound: 'default', smallIcon: 'ic_notification', pressAction: { id: 'default' }, timeoutAfter: 60 * 60_000 },
  ],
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

describe('on ios', () => {
  const SESSION_WITH_RENEWAL = buildSession({ cancelledDates: ['2027-10-04'] });

  test('registers the category of its reminders, so that clearing one launches the app', async () => {
    const device = createDevice('ios');

    await device.launchApp();

    const { categoryId } = device.system.findNextTrigger().notification.ios;
    expect(device.system.setNotificationCategories).toHaveBeenCalledWith([{ id: categoryId }]);
  });

  test('allows no renewal while it replaces the triggers', async () => {
    const { launchApp, system, renewer } = createDevice('ios', SESSION_WITH_RENEWAL);
    await launchApp();
    const storedRenewals = [];
    jest.spyOn(system, 'getTriggerNotificationIds').mockImplementation(async () => {
      storedRenewals.push(renewer.renewal);
      return [];
    });

    await launchApp();

    expect(storedRenewals).toEqual([null]);
  });

  test('removes the renewal when the reminders are turned off', async () => {
    const device = createDevice('ios', SESSION_WITH_RENEWAL);
    const store = await device.launchApp();

    store.applyEdit((data) => updateSettings(data, { leadMin: 0 }));
    await store.syncAll();

    expect(device.renewer.renewal).toBeNull();
  });

  test('schedules the reminders and reports a failure when the renewal cannot be written', async () => {
    allowLoggedErrors();
    const device = createDevice('ios', SESSION_WITH_RENEWAL);
    jest.spyOn(device.renewer, 'writeReminderRenewal').mockRejectedValue(new Error('The disk is full'));

    const store = await device.launchApp();

    expect(await device.advanceTo(MONDAY_NOON)).toEqual([MATH_DELIVERY]);
    expect(store.reminders.status.getState().hasFailed).toBe(true);
  });
});

describe('on android', () => {
  // Jest's `Date` stays in Berlin, so these instants can only come from the name of the zone.
  test.each([
    ['Europe/Dublin', '2027-10-25', '+01:00'],
    ['Europe/Dublin', '2027-11-01', '+00:00'],
    ['Australia/Lord_Howe', '2027-09-27', '+10:30'],
    ['Australia/Lord_Howe', '2027-10-04', '+11:00'],
    ['Asia/Seoul', '2027-11-01', '+09:00'],
    ['America/New_York', '2027-11-01', '-04:00'],
    ['Unknown/Zone', '2027-11-01', '+01:00'],
  ])('in %s, schedules 08:50 on %s at the offset %s', async (zoneId, date, expectedOffset) => {
    const device = createDevice('android', buildSession({ date }));
    device.deviceInfo.getTimeZoneId = () => zoneId;

    await device.launchApp();

    expect(device.system.findNextTrigger().dueAt).toBe(Date.parse(`${date}T08:50${expectedOffset}`));
  });

  test('removes the reminders of finished classes after a restart, and keeps that of the running class', async () => {
    const sessions = ['Math', 'Art', 'Music'].map((subject, index) =>
      buildSession({ subject, date: '2027-09-06', startMin: 540 + index * 60 }),
    );
    const device = createReminderDevice('android', { data: buildData({ sessions }), time: '2027-09-05T12:00' });
    await device.launchApp();

    device.clock.now = new Date('2027-09-06T11:05');
    device.system.rearmAlarms();
    await device.emitBackgroundEvent('DELIVERED');

    expect([...device.system.displayedNotifications.values()]).toMatchObject([{ title: 'Music' }]);
  });

  test('keeps the previous trigger when the process ends before its replacement exists', async () => {
    allowLoggedErrors();
    const device = createDevice('android');
    const store = await device.launchApp();
    jest.spyOn(device.system, 'createTriggerNotification').mockRejectedValue(new Error('The process ended'));

    store.applyEdit((data) => updateSettings(data, { leadMin: 5 }));
    await store.syncAll();

    expect(await device.advanceTo(MONDAY_NOON)).toEqual([MATH_DELIVERY]);
  });

  test('reports the tap that launched the app', async () => {
    const device = createDevice('android');
    await device.launchApp();
    device.system.launchNotification = device.system.findNextTrigger().notification;

    const timetableId = await new Promise(device.createScheduler().subscribeToTaps);

    expect(timetableId).toBe(TIMETABLE_ID);
  });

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
    allowLoggedErrors();
    const device = createDevice('android');
    device.system.promptResult = 'denied';
    device.storage.isWriteFailing = true;

    const store = await device.launchApp();
    await store.syncAll();

    expect(device.system.requestPermission).toHaveBeenCalledTimes(1);
  });
});
