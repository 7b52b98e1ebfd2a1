import {
  buildBellSchedule,
  buildData,
  buildLocalizer,
  buildRotation,
  buildSession,
  buildTimetable,
} from '@test/support/builders';
import { buildRemindedData, createPlan } from '@test/support/reminder-builders';

const MONDAY = '2027-03-15';

async function listMondayReminders(data, options) {
  const { reminders } = await createPlan(data, options);
  return reminders.filter(({ time }) => time.startsWith(MONDAY));
}

function buildChild(label, sessionFields = {}, fields = {}) {
  return buildTimetable({ id: label, label, sessions: [buildSession(sessionFields)], ...fields });
}

test.each([
  [{}, 'Starts at 09:00 · Room 3'],
  [{ languageTag: 'ko', uses24HourClock: false }, '오전 9:00 시작 · Room 3'],
])('gives the subject, start time and location with locale %j', async (locale, body) => {
  const data = buildData({ sessions: [buildSession()] });

  expect(await listMondayReminders(data, { localizer: buildLocalizer(locale) })).toMatchObject([
    { title: 'Math', body },
  ]);
});

test('gives only the start time when there is no location', async () => {
  const data = buildData({ sessions: [buildSession({ location: '' })] });

  expect(await listMondayReminders(data)).toMatchObject([{ body: 'Starts at 09:00' }]);
});

test("names week B's room in week B", async () => {
  const sessions = ['Room A', 'Room B'].map((location, index) => buildSession({ location, rotationIndexes: [index] }));

  const { reminders } = await createPlan(buildData({ rotation: buildRotation(), sessions }));

  expect(reminders.slice(0, 2)).toMatchObject([
    { time: '2027-03-15T08:50', body: 'Starts at 09:00 · Room B', repeatsWeekly: false },
    { time: '2027-03-22T08:50', body: 'Starts at 09:00 · Room A', repeatsWeekly: false },
  ]);
});

test.each([
  [{ location: 'Lab' }, { body: 'Starts at 09:00 · Lab · Usually Room 3' }],
  [{ subject: 'Art' }, { title: 'Art', body: 'Starts at 09:00 · Room 3 · Usually Math' }],
  [{ teacher: 'Substitute' }, { body: 'Starts at 09:00 · Room 3 · Substitute' }],
  [
    { time: { kind: 'clock', startMin: 600, durationMin: 50 } },
    { time: `${MONDAY}T09:50`, body: 'Starts at 10:00 · Room 3 · Usually 09:00' },
  ],
  [{ isTest: true, note: 'Chapter 4\nand 5' }, { body: 'Starts at 09:00 · Room 3 · Test · Chapter 4 and 5' }],
])('follows the change %j of one date', async (override, expected) => {
  const data = buildData({
    sessions: [buildSession({ note: 'Every week', overrides: [{ date: MONDAY, ...override }] })],
  });

  expect(await listMondayReminders(data)).toMatchObject([expected]);
});

test('names both classes that collide in the same minute', async () => {
  const sessions = [buildSession(), buildSession({ date: MONDAY, subject: 'Art', location: 'Studio' })];

  expect(await listMondayReminders(buildData({ sessions }))).toMatchObject([
    { title: 'Art · Math', body: 'Art at 09:00 · Studio\nMath at 09:00 · Room 3' },
  ]);
});

describe('double lesson', () => {
  const bellSchedules = [buildBellSchedule(['09:00-09:50', '10:00-10:50', '11:50-12:40'])];

  function listPeriodReminders(...sessionFields) {
    return listMondayReminders(
      buildData({ bellSchedules, sessions: sessionFields.map((fields) => buildSession(fields)) }),
    );
  }

  test.each([
    ['one class over two periods', [{ periods: [0, 1] }]],
    ['two back-to-back cells', [{ periods: [0] }, { periods: [1] }]],
  ])('reminds once, until its end, as %s', async (_name, sessionFields) => {
    expect(await listPeriodReminders(...sessionFields)).toMatchObject([{ time: `${MONDAY}T08:50`, lifetimeMin: 120 }]);
  });

  test('mentions a test in its second half', async () => {
    const secondHalf = { periods: [1], overrides: [{ date: MONDAY, isTest: true, note: 'Fractions' }] };

    expect(await listPeriodReminders({ periods: [0] }, secondHalf)).toMatchObject([
      { body: 'Starts at 09:00 · Room 3 · Test · Fractions' },
    ]);
  });

  test.each([
    ['is in another room', [{ periods: [0], location: 'Lab' }, { periods: [1] }], '09:50'],
    ['follows a cancelled first half', [{ periods: [0], cancelledDates: [MONDAY] }, { periods: [1] }], '09:50'],
    [
      'follows another class',
      [{ periods: [0] }, { subject: 'Assembly', startMin: 590, durationMin: 10 }, { periods: [1] }],
      '09:50',
    ],
    ['follows lunch', [{ periods: [1] }, { periods: [2] }], '11:40'],
  ])('reminds of a second half that %s', async (_name, sessionFields, expectedTime) => {
    const reminders = await listPeriodReminders(...sessionFields);

    expect(reminders.at(-1).time).toBe(`${MONDAY}T${expectedTime}`);
  });
});

describe('labels', () => {
  async function getBody(...timetables) {
    const [reminder] = await listMondayReminders(buildRemindedData(timetables));
    return reminder.body;
  }

  test('gives the label of the only timetable', async () => {
    expect(await getBody(buildChild('Older'))).toBe('Older · Starts at 09:00 · Room 3');
  });

  test('calls one of two timetables by its name when it has no label', async () => {
    const unlabelledTimetable = buildTimetable({ sessions: [buildSession({ subject: 'Art' })] });

    expect(await getBody(buildChild('Older'), unlabelledTimetable)).toBe(
      'Older · Math at 09:00 · Room 3\nSpring · Art at 09:00 · Room 3',
    );
  });

  test.each([
    ['an empty timetable', {}],
    ['the next term', { sessions: [buildSession()], term: { startDate: '2027-09-06', endDate: null } }],
  ])('adds no name beside %s', async (_name, fields) => {
    const timetable = buildTimetable({ sessions: [buildSession()], term: { startDate: null, endDate: '2027-07-01' } });

    expect(await getBody(timetable, buildTimetable({ id: 'other', ...fields }))).toBe('Starts at 09:00 · Room 3');
  });

  test('does not double the line of a duplicated timetable', async () => {
    expect(await getBody(buildChild('Older'), buildChild('Older', {}, { id: 'copy' }))).toBe(
      'Older · Starts at 09:00 · Room 3',
    );
  });

  test('gives one line to children in the same class', async () => {
    expect(await getBody(buildChild('Older'), buildChild('Younger'))).toBe('Older, Younger · Starts at 09:00 · Room 3');
  });
});
