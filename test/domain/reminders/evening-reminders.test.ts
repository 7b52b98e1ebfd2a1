import { buildData, buildDaysOff, buildLocalizer, buildSession, buildTimetable } from '@test/support/builders';
import { buildRemindedData, createPlan } from '@test/support/reminder-builders';

const MONDAY = '2027-03-15';
const SUNDAY_EVENING = '2027-03-14T19:00';
const sessions = [buildSession()];

function buildVacation(resumeDate) {
  return { startDate: '2027-03-10', resumeDate };
}

async function listEveningReminders(data, options) {
  const { reminders } = await createPlan(data, options);
  return reminders.filter(({ time }) => time.endsWith('T19:00'));
}

describe('start of school', () => {
  test.each([
    ['a vacation', { vacation: buildVacation(MONDAY) }],
    ['the wait for the term', { term: { startDate: MONDAY, endDate: null } }],
    [
      'a vacation that ends before the term',
      { vacation: buildVacation('2027-03-12'), term: { startDate: MONDAY, endDate: null } },
    ],
    [
      'a vacation that ends within the term',
      { vacation: buildVacation(MONDAY), term: { startDate: '2027-03-12', endDate: null } },
    ],
  ])('is announced once after %s', async (_name, fields) => {
    expect(await listEveningReminders(buildData({ sessions, ...fields }))).toMatchObject([
      { time: SUNDAY_EVENING, title: 'School starts tomorrow', body: 'Tap to see the timetable.' },
    ]);
  });

  test('gives the date of the first class when tomorrow has none', async () => {
    expect(await listEveningReminders(buildData({ sessions, vacation: buildVacation('2027-03-13') }))).toMatchObject([
      { time: '2027-03-12T19:00', title: 'Classes start on Mon 15 March' },
    ]);
  });

  test('promises no school after the last day of the term', async () => {
    const data = buildData({
      sessions,
      vacation: buildVacation(MONDAY),
      term: { startDate: null, endDate: '2027-03-09' },
    });

    expect(await listEveningReminders(data)).toMatchObject([{ title: 'Vacation ends today' }]);
  });

  test("is announced once, for the new term, when it starts at the end of the old term's vacation", async () => {
    const data = buildRemindedData([
      buildTimetable({ sessions, vacation: buildVacation(MONDAY), term: { startDate: null, endDate: '2027-03-14' } }),
      buildTimetable({ id: 'next', sessions, term: { startDate: MONDAY, endDate: null } }),
    ]);

    expect(await listEveningReminders(data)).toMatchObject([
      { title: 'School starts tomorrow', body: 'Tap to see the timetable.', timetableId: 'next' },
    ]);
  });

  test('has a line for a second child whose classes start later', async () => {
    const vacation = buildVacation(MONDAY);
    const data = buildRemindedData([
      buildTimetable({ label: 'Older', vacation, sessions: [buildSession({ weekday: 2 })] }),
      buildTimetable({ id: 'younger', label: 'Younger', vacation, sessions }),
    ]);

    expect(await listEveningReminders(data)).toMatchObject([
      {
        title: 'Younger · School starts tomorrow',
        body: 'Older · Classes start on Tue 16 March\nTap to see the timetable.',
      },
    ]);
  });

  test('is omitted once 19:00 has passed', async () => {
    const data = buildData({ sessions, vacation: buildVacation(MONDAY) });

    expect(await listEveningReminders(data, { now: new Date(SUNDAY_EVENING) })).toEqual([]);
  });
});

describe('summary', () => {
  const settings = { hasEveningSummary: true };

  test.each([
    ['en', { title: 'Tomorrow', body: 'Math at 09:00 · Day ends at 09:50' }],
    ['ko', { title: '내일 수업', body: 'Math 09:00 시작 · 09:50 하교' }],
  ])('repeats only before a day with classes, in %s', async (languageTag, text) => {
    const reminders = await listEveningReminders(buildData({ sessions, settings }), {
      localizer: buildLocalizer({ languageTag }),
    });

    expect(reminders).toMatchObject([{ ...text, time: SUNDAY_EVENING, repeatsWeekly: true, isTimeSensitive: false }]);
  });

  test('has a line for each child, with the tests and notes', async () => {
    const art = buildSession({
      subject: 'Art',
      startMin: 840,
      overrides: [{ date: MONDAY, isTest: true, note: 'Apron' }],
    });
    const timetables = [
      buildTimetable({ label: 'Older', sessions: [...sessions, art] }),
      buildTimetable({ id: 'younger', label: 'Younger', sessions }),
    ];

    const [summary] = await listEveningReminders(buildRemindedData(timetables, settings));

    expect(summary.body.split('\n')).toEqual([
      'Older · Math at 09:00 · Day ends at 14:50 · Art: Test, Apron',
      'Younger · Math at 09:00 · Day ends at 09:50',
    ]);
  });

  test('is part of the reminder before a start of school', async () => {
    const reminders = await listEveningReminders(buildData({ sessions, settings, vacation: buildVacation(MONDAY) }));

    expect(reminders.filter(({ time }) => time === SUNDAY_EVENING)).toMatchObject([
      { title: 'School starts tomorrow', body: 'Math at 09:00 · Day ends at 09:50' },
    ]);
  });

  test('comes alone when the reminders before classes are off', async () => {
    const { reminders } = await createPlan(buildData({ sessions, settings: { ...settings, leadMin: 0 } }));

    expect(reminders).toMatchObject([{ title: 'Tomorrow' }]);
  });
});

describe('notice before weekly triggers go wrong', () => {
  const NOTICE = { title: 'No school tomorrow', body: 'Tap to pause reminders.', time: '2027-05-02T19:00' };

  test.each([
    [
      'days off with no class between them',
      { sessions, daysOff: [buildDaysOff('2027-05-03'), buildDaysOff('2027-05-10')] },
    ],
    ['a date on which every class is cancelled', { sessions: [buildSession({ cancelledDates: ['2027-05-03'] })] }],
    ['the end of the term', { sessions, term: { startDate: null, endDate: '2027-04-30' } }],
  ])('is given once for %s', async (_name, fields) => {
    expect(await listEveningReminders(buildData(fields))).toMatchObject([NOTICE]);
  });

  test('is omitted for a day off that would have no class', async () => {
    expect(await listEveningReminders(buildData({ sessions, daysOff: [buildDaysOff('2027-05-04')] }))).toEqual([]);
  });

  test('names the only child that has no school', async () => {
    const data = buildRemindedData([
      buildTimetable({ label: 'Older', sessions }),
      buildTimetable({ id: 'younger', label: 'Younger', sessions, daysOff: [buildDaysOff('2027-05-03')] }),
    ]);

    expect(await listEveningReminders(data)).toMatchObject([{ title: 'Younger · No school tomorrow' }]);
  });

  test('is omitted when the next term follows at once', async () => {
    const data = buildRemindedData([
      buildTimetable({ sessions, term: { startDate: null, endDate: '2027-05-02' } }),
      buildTimetable({ id: 'next', sessions, term: { startDate: '2027-05-03', endDate: null } }),
    ]);

    expect(await listEveningReminders(data)).toMatchObject([{ title: 'School starts tomorrow' }]);
  });
});
