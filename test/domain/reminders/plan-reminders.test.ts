import { buildData, buildDaysOff, buildRotation, buildSession, buildTimetable, NOW } from '@test/support/builders';
import {
  buildRemindedData,
  buildSchoolWeek,
  createPlan,
  formatReminderTime,
  formatWallClock,
} from '@test/support/reminder-builders';

const TAP_REQUEST = 'Tap to keep your reminders coming.';

function buildVacation(resumeDate) {
  return { startDate: '2027-03-10', resumeDate };
}

function buildMondaySessions(count) {
  return Array.from({ length: count }, (_, index) =>
    buildSession({ subject: `Subject ${index}`, startMin: 480 + index * 5, durationMin: 5 }),
  );
}

describe('settings', () => {
  const firstClassSettings = { reminderScope: 'firstClass' };

  test.each([{ leadMin: 0 }, { remindTimetableIds: [] }])('plans nothing with %j', async (settings) => {
    const data = buildData({ sessions: [buildSession()], vacation: buildVacation('2027-03-22'), settings });

    expect(await createPlan(data)).toMatchObject({ reminders: [], renewal: null });
  });

  test('reminds of only the first class of each day with the firstClass scope', async () => {
    const { reminders } = await createPlan(
      buildData({ sessions: buildSchoolWeek(), settings: { ...firstClassSettings, leadMin: 30 } }),
    );

    expect(reminders).toMatchObject(
      [11, 12, 15, 16, 17].map((day) => ({ time: `2027-03-${day}T08:30`, repeatsWeekly: true })),
    );
  });

  test.each([
    ['today, after its reminder', '2027-03-15'],
    ['next week', '2027-03-22'],
    ['more than two weeks ahead', '2027-04-12'],
  ])('with firstClass, reminds of the second class only when the first is cancelled %s', async (_condition, date) => {
    const sessions = [buildSession({ cancelledDates: [date] }), buildSession({ subject: 'Art', startMin: 780 })];

    const { reminders } = await createPlan(buildData({ sessions, settings: firstClassSettings }), {
      now: new Date('2027-03-15T08:55'),
    });

    expect(reminders.filter(({ title }) => title === 'Art')).toMatchObject([
      { time: `${date}T12:50`, repeatsWeekly: false },
    ]);
  });
});

describe('occurrences', () => {
  test('ignores a deleted class', async () => {
    const data = buildData({ deletedSessions: [{ session: buildSession(), deletedAt: NOW.toISOString() }] });

    expect(await createPlan(data)).toMatchObject({ reminders: [] });
  });

  test('reminds of nothing but a one-date class after the term', async () => {
    const sessions = [buildSession(), buildSession({ subject: 'Exam', date: '2027-04-20' })];

    const { reminders } = await createPlan(buildData({ sessions, term: { startDate: null, endDate: '2027-03-12' } }));

    expect(reminders).toMatchObject([{ title: 'Exam', body: 'Starts at 09:00 · Room 3', time: '2027-04-20T08:50' }]);
  });

  test('reminds of both classes that overlap', async () => {
    const sessions = [buildSession(), buildSession({ subject: 'Club', date: '2027-03-15', startMin: 570 })];

    expect(await createPlan(buildData({ sessions }))).toMatchObject({
      reminders: [{ title: 'Math' }, { title: 'Club' }],
    });
  });

  test('schedules the classes after a vacation of two years', async () => {
    const { reminders } = await createPlan(
      buildData({ sessions: [buildSession()], vacation: buildVacation('2029-03-05') }),
    );

    expect(reminders.slice(0, 2).map(({ time }) => time)).toEqual(['2029-03-04T19:00', '2029-03-05T08:50']);
  });
});

describe('weekly triggers', () => {
  test('moves to the next week in the instant of delivery', async () => {
    const { reminders } = await createPlan(buildData({ sessions: [buildSession()] }), {
      now: new Date('2027-03-15T08:50'),
    });

    expect(reminders).toMatchObject([{ time: '2027-03-22T08:50', repeatsWeekly: true }]);
  });

  test('repeats a class that is the same in week A and week B', async () => {
    const sessions = [0, 1].map((index) => buildSession({ rotationIndexes: [index] }));

    expect(await createPlan(buildData({ rotation: buildRotation(), sessions }))).toMatchObject({
      reminders: [{ repeatsWeekly: true }],
    });
  });

  test('does not name a repeating class again in the one-shots of the same minute', async () => {
    const { oneShots } = await createPlan(
      buildRemindedData([
        buildTimetable({ sessions: [buildSession()] }),
        buildTimetable({
          id: 'child',
          label: 'Child',
          sessions: [buildSession({ subject: 'Art' })],
          vacation: buildVacation('2027-04-05'),
        }),
      ]),
    );

    expect(oneShots[1]).toMatchObject({ title: 'Art', time: '2027-04-05T08:50', timetableId: 'child' });
  });
});

describe('limit of 60', () => {
  test('repeats 60 classes without an end date', async () => {
    expect(await createPlan(buildData({ sessions: buildMondaySessions(60) }))).toMatchObject({
      oneShots: [],
      endDate: null,
    });
  });

  test('uses one-shots only for 61 classes', async () => {
    const { oneShots, endDate } = await createPlan(buildData({ sessions: buildMondaySessions(61) }));

    expect(oneShots).toHaveLength(60);
    expect(endDate).toBe('2027-03-15');
  });

  test('uses one-shots only when 60 repeats would leave no capacity for a later class', async () => {
    const sessions = [...buildMondaySessions(60), buildSession({ weekday: 2, cancelledDates: ['2027-03-16'] })];

    expect((await createPlan(buildData({ sessions }))).oneShots).toHaveLength(60);
  });

  test('has no end date or renewal on a platform that plans again at each delivery', async () => {
    const plan = await createPlan(buildData({ sessions: buildMondaySessions(61) }), { replansOnDelivery: true });

    expect(plan).toMatchObject({ endDate: null, renewal: null });
  });

  test('includes the reminder before a start of school when 60 earlier reminders are due', async () => {
    const { reminders } = await createPlan(
      buildRemindedData([
        buildTimetable({ sessions: [buildSession()], vacation: buildVacation('2027-05-31') }),
        buildTimetable({ id: 'child', sessions: buildMondaySessions(70) }),
      ]),
    );

    expect(reminders).toHaveLength(60);
    expect(reminders.at(-1)).toMatchObject({ title: 'Spring · School starts tomorrow', time: '2027-05-30T19:00' });
  });

  test('asks for a tap when fewer than 60 one-shots reach the end of the planned days', async () => {
    const { reminders } = await createPlan(
      buildData({ rotation: buildRotation(), sessions: [buildSession({ rotationIndexes: [0] })] }),
    );

    expect(reminders.at(-1)).toMatchObject({ time: '2028-04-17T08:50', body: expect.stringContaining(TAP_REQUEST) });
  });
});

describe('renewal', () => {
  const DAY_OFF = { sessions: [buildSession()], daysOff: [buildDaysOff('2027-05-03')] };

  test('is not needed for a week that repeats for ever', async () => {
    expect(await createPlan(buildData({ sessions: buildSchoolWeek() }))).toMatchObject({ renewal: null });
  });

  test.each([
    [
      'a changed room',
      { sessions: [buildSession({ overrides: [{ date: '2027-05-03', location: 'Lab' }] })] },
      '2027-05-01T08:50',
    ],
    ['the notice of a day off', DAY_OFF, '2027-04-30T19:00'],
    ['the request for a tap', { sessions: buildMondaySessions(61) }, '2027-03-13T12:45'],
  ])('starts two days before %s', async (_name, fields, expectedTime) => {
    const { renewal } = await createPlan(buildData(fields));

    expect(formatWallClock(renewal.renewFrom)).toBe(expectedTime);
  });

  test('asks for a tap at the end of its 400 days', async () => {
    const lastReminder = (await createPlan(buildData(DAY_OFF))).renewal.reminders.at(-1);

    expect(formatReminderTime(lastReminder)).toBe('2028-04-17T08:50');
    expect(lastReminder.body).toContain(TAP_REQUEST);
  });

  test('stays under a million characters for 20 timetables', async () => {
    const timetables = Array.from({ length: 20 }, (_, index) =>
      buildTimetable({
        id: `timetable-${index}`.padEnd(16, '0'),
        sessions: buildSchoolWeek({ firstStartMin: 480 + index }),
      }),
    );

    const { renewal } = await createPlan(buildRemindedData(timetables));

    expect(renewal.reminders.length).toBeGreaterThan(4000);
    expect(JSON.stringify(renewal).length).toBeLessThan(1_000_000);
  });
});
