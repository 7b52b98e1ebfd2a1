import { allowLoggedErrors } from '@test/fakes/error-log';
import {
  buildData,
  buildDaysOff,
  buildRotation,
  buildSession,
  buildTimetable,
  TIMETABLE_ID,
} from '@test/support/builders';
import { buildRemindedData, buildSchoolWeek, listExpectedDeliveries } from '@test/support/reminder-builders';
import { createReminderDevice } from '@test/support/reminder-device';

import { setVacation } from '@/domain/timetable/vacation';

const SUNDAY_NOON = '2027-09-05T12:00';
const TAP_REQUEST = 'Tap to keep your reminders coming.';
const WEEK_SESSIONS = buildSchoolWeek();
const SCHOOL_DATA = buildData({ sessions: WEEK_SESSIONS });
const EARLY_SESSIONS = buildSchoolWeek({ firstStartMin: 510 });
const TWO_CHILDREN = buildRemindedData([
  buildTimetable({ id: 'Older', label: 'Older', sessions: WEEK_SESSIONS }),
  buildTimetable({ id: 'Younger', label: 'Younger', sessions: EARLY_SESSIONS }),
]);
const DAY_OFF = buildData({ sessions: WEEK_SESSIONS, daysOff: [buildDaysOff('2027-09-14')] });
const CHRISTMAS = buildData({ sessions: WEEK_SESSIONS, daysOff: [buildDaysOff('2027-12-18', '2028-01-02')] });

async function launchDevice(platform, data, time = SUNDAY_NOON) {
  const device = createReminderDevice(platform, { data, time });
  return { ...device, store: await device.launchApp() };
}

function listDeliveriesAroundDayOff(lastDate) {
  return listExpectedDeliveries(WEEK_SESSIONS, '2027-09-06', lastDate).filter(
    ({ time }) => !time.startsWith('2027-09-14'),
  );
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'])('on %s, with the app closed', (platform) => {
  test('delivers all 560 reminders of 16 weeks at the right local minute across a clock change', async () => {
    const device = await launchDevice(platform, SCHOOL_DATA);

    const deliveries = await device.advanceTo('2027-12-26T12:00');

    expect(deliveries).toHaveLength(560);
    expect(deliveries).toMatchObject(listExpectedDeliveries(WEEK_SESSIONS, '2027-09-06', '2027-12-26'));
  });

  test('keeps the local minute when the clocks go forward', async () => {
    const device = await launchDevice(platform, SCHOOL_DATA, '2027-03-21T12:00');

    expect(await device.advanceTo('2027-04-04T12:00')).toMatchObject(
      listExpectedDeliveries(WEEK_SESSIONS, '2027-03-22', '2027-04-04'),
    );
  });

  test('delivers only the 19:00 reminder during a vacation of 20 days, then reminds of the first school day', async () => {
    const device = await launchDevice(
      platform,
      setVacation(SCHOOL_DATA, TIMETABLE_ID, '2027-09-07', '2027-09-27'),
      '2027-09-07T08:00',
    );

    expect(await device.advanceTo('2027-09-27T23:00')).toMatchObject([
      { time: '2027-09-26T19:00', title: 'School starts tomorrow' },
      ...listExpectedDeliveries(WEEK_SESSIONS, '2027-09-27', '2027-09-27'),
    ]);
  });

  test('reminds of a 00:05 class on the day before, every week', async () => {
    const device = await launchDevice(platform, buildData({ sessions: [buildSession({ startMin: 5 })] }));

    const deliveries = await device.advanceTo('2027-09-21T12:00');

    expect(deliveries.map(({ time }) => time)).toEqual(['2027-09-05T23:55', '2027-09-12T23:55', '2027-09-19T23:55']);
  });

  test('alternates A and B weeks, and pauses the rotation over a week off', async () => {
    const data = buildData({
      rotation: buildRotation({ anchors: [{ date: '2027-09-06', index: 0 }], pausesOverBreaks: true }),
      daysOff: [buildDaysOff('2027-09-20', '2027-09-24')],
      sessions: ['A', 'B'].map((subject, index) => buildSession({ subject, rotationIndexes: [index] })),
    });
    const device = await launchDevice(platform, data);

    expect(await device.advanceTo('2027-10-05T12:00')).toMatchObject([
      { time: '2027-09-06T08:50', title: 'A' },
      { time: '2027-09-13T08:50', title: 'B' },
      { time: '2027-09-27T08:50', title: 'A' },
      { time: '2027-10-04T08:50', title: 'B' },
    ]);
  });

  test('leaves exactly the last plan pending after twenty quick edits', async () => {
    const { store, system, advanceTo } = await launchDevice(platform, SCHOOL_DATA);

    for (let editIndex = 1; editIndex <= 20; editIndex++) {
      store.applyEdit(() => buildData({ sessions: buildSchoolWeek({ firstStartMin: 540 + editIndex }) }));
      // Each edit interrupts the running synchronisation at a different step.
      for (let stepIndex = 0; stepIndex < editIndex * 5; stepIndex++) await Promise.resolve();
    }
    await store.syncAll();

    expect(system.triggers.size).toBe(35);
    expect(await advanceTo('2027-09-12T12:00')).toMatchObject(
      listExpectedDeliveries(buildSchoolWeek({ firstStartMin: 560 }), '2027-09-06', '2027-09-12'),
    );
  });
});

describe('on android, with the app closed', () => {
  test('never runs out for two children with 35 classes each', async () => {
    const device = await launchDevice('android', TWO_CHILDREN);

    const deliveries = await device.advanceTo('2027-09-26T12:00');

    expect(deliveries).toMatchObject(
      listExpectedDeliveries([...WEEK_SESSIONS, ...EARLY_SESSIONS], '2027-09-06', '2027-09-26'),
    );
    expect(deliveries.filter(({ body }) => body.includes(TAP_REQUEST))).toEqual([]);
  });

  test('is silent on a day off next week and never runs out', async () => {
    const device = await launchDevice('android', DAY_OFF);

    expect(await device.advanceTo('2027-10-17T12:00')).toMatchObject(listDeliveriesAroundDayOff('2027-10-17'));
  });

  test('is silent during a distant break and resumes after it', async () => {
    const device = await launchDevice('android', CHRISTMAS, '2027-11-28T12:00');

    expect(await device.advanceTo('2028-01-09T12:00')).toMatchObject([
      ...listExpectedDeliveries(WEEK_SESSIONS, '2027-11-29', '2027-12-17'),
      ...listExpectedDeliveries(WEEK_SESSIONS, '2028-01-03', '2028-01-09'),
    ]);
  });

  test('plans from the stored data when the handler starts in a cold process', async () => {
    const device = createReminderDevice('android', { data: SCHOOL_DATA, time: SUNDAY_NOON });
    device.system.permission = 'granted';

    await device.emitBackgroundEvent('DELIVERED');

    expect(device.system.triggers.size).toBe(35);
  });

  test('keeps the triggers when the handler cannot read the stored data', async () => {
    allowLoggedErrors();
    const device = await launchDevice('android', SCHOOL_DATA);
    device.storage.isReadFailing = true;

    await device.emitBackgroundEvent('DELIVERED');

    expect(device.system.triggers.size).toBe(35);
  });
});

describe('on ios, with the app closed', () => {
  test('asks for a tap in the last of 60 correct reminders for two children with 35 classes each', async () => {
    const device = await launchDevice('ios', TWO_CHILDREN);

    const deliveries = await device.advanceTo('2027-09-26T12:00');

    expect(deliveries).toMatchObject(
      listExpectedDeliveries([...WEEK_SESSIONS, ...EARLY_SESSIONS], '2027-09-06', '2027-09-26').slice(0, 60),
    );
    expect(deliveries.findIndex(({ body }) => body.includes(TAP_REQUEST))).toBe(59);
  });

  test('is silent on a day off next week and asks for a tap before the first missing reminder', async () => {
    const device = await launchDevice('ios', DAY_OFF);

    // 28 repeats leave 32 one-shots: four Tuesdays and four of the fifth one's seven classes.
    const deliveries = await device.advanceTo('2027-10-12T23:00');

    expect(deliveries).toMatchObject(listDeliveriesAroundDayOff('2027-10-12').slice(0, -3));
    expect(deliveries.at(-1).body).toContain(TAP_REQUEST);
  });

  test('keeps repeating from September when Christmas is entered, and gives notice the evening before it', async () => {
    const device = await launchDevice('ios', CHRISTMAS);

    expect(await device.advanceTo('2027-12-19T23:00')).toMatchObject([
      ...listExpectedDeliveries(WEEK_SESSIONS, '2027-09-06', '2027-12-17'),
      { time: '2027-12-19T19:00', title: 'No school tomorrow', body: 'Tap to pause reminders.' },
    ]);
  });

  test('pauses until the end of the break after a tap on that notice', async () => {
    const device = await launchDevice('ios', CHRISTMAS);
    await device.advanceTo('2027-12-19T19:01');

    await device.launchApp();

    expect(await device.advanceTo('2028-01-09T12:00')).toMatchObject(
      listExpectedDeliveries(WEEK_SESSIONS, '2028-01-03', '2028-01-09'),
    );
  });

  test('never has more than 60 triggers pending while it replaces a full plan', async () => {
    const { store, system } = await launchDevice('ios', TWO_CHILDREN);

    store.applyEdit((data) => setVacation(data, 'Older', '2027-09-05', '2027-12-01'));
    await store.syncAll();

    expect(system.maxPendingCount).toBe(60);
  });
});
