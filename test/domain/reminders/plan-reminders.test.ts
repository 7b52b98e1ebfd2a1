import { buildData, buildLocalizer, buildSession, buildTimetable, NOW, TIMETABLE_ID } from '@test/support/builders';
import { buildSchoolWeek, formatLocalTime } from '@test/support/reminder-builders';

import { planReminders } from '@/domain/reminders/plan-reminders';
import { addDaysOff } from '@/domain/timetable/days-off';
import { setVacation } from '@/domain/timetable/vacation';

const TODAY = '2027-03-10';
const MATH = buildData({ sessions: [buildSession()] });

function createPlan(data, options = {}) {
  const plan = planReminders(data, { now: NOW, localizer: buildLocalizer(), replansOnDelivery: false, ...options });
  const reminders = plan.reminders.map(({ timestamp, ...fields }) => ({ ...fields, time: formatLocalTime(timestamp) }));
  return { ...plan, reminders, oneShots: reminders.filter(({ repeatsWeekly }) => !repeatsWeekly) };
}

function buildTwoTimetableData(childSessions) {
  return buildData({
    timetables: [buildTimetable(), buildTimetable({ id: 'child', kind: 'imported', label: 'Child' })],
    sessions: [buildSession(), ...childSessions.map((fields) => buildSession({ timetableId: 'child', ...fields }))],
    settings: { remindTimetableIds: [TIMETABLE_ID, 'child'] },
  });
}

function buildMondaySessions(count) {
  return Array.from({ length: count }, (_, index) => buildSession({ startMin: 480 + index * 5, durationMin: 5 }));
}

describe('text', () => {
  test('uses the subject as the title and the location as the body', () => {
    expect(createPlan(MATH).reminders).toEqual([
      { title: 'Math', body: 'Room 3', time: '2027-03-15T08:50', repeatsWeekly: true },
    ]);
  });

  test.each([
    [{}, 'Starts at 09:00'],
    [{ languageTag: 'ko', uses24HourClock: false }, '오전 9:00 시작'],
  ])('gives the start time when there is no location, with locale %j', (locale, expectedBody) => {
    const data = buildData({ sessions: [buildSession({ location: '' })] });

    expect(createPlan(data, { localizer: buildLocalizer(locale) }).reminders[0].body).toBe(expectedBody);
  });

  test('gives the label of an imported timetable', () => {
    expect(createPlan(buildTwoTimetableData([{ weekday: 4 }])).reminders[0].body).toBe('Child · Room 3');
  });

  test('merges classes that start in the same minute', () => {
    expect(createPlan(buildTwoTimetableData([{ subject: 'Art', location: 'Studio' }])).reminders).toMatchObject([
      { title: 'Math · Art', body: 'Math · Room 3\nChild · Art · Studio' },
    ]);
  });
});

describe('settings', () => {
  test.each([{ leadMin: 0 }, { remindTimetableIds: [] }])('plans nothing with %j', (settings) => {
    const data = setVacation(buildData({ sessions: [buildSession()], settings }), TIMETABLE_ID, TODAY, '2027-03-22');

    expect(createPlan(data).reminders).toEqual([]);
  });

  test('reminds of only the first class of each day with the firstClass scope', () => {
    const data = buildData({ sessions: buildSchoolWeek(), settings: { reminderScope: 'firstClass', leadMin: 30 } });

    expect(createPlan(data).reminders).toMatchObject(
      [11, 12, 15, 16, 17].map((day) => ({ time: `2027-03-${day}T08:30`, repeatsWeekly: true })),
    );
  });

  test('reminds of the second class when the first is skipped with the firstClass scope', () => {
    const sessions = [buildSession({ excludedDates: ['2027-03-15'] }), buildSession({ subject: 'Art', startMin: 600 })];
    const { reminders } = createPlan(buildData({ sessions, settings: { reminderScope: 'firstClass' } }));

    expect(reminders.slice(0, 3).map(({ title }) => title)).toEqual(['Art', 'Math', 'Math']);
  });
});

describe('weekly triggers', () => {
  test('ignores a deleted class', () => {
    expect(createPlan(buildData({ sessions: [buildSession({ deletedAt: NOW.toISOString() })] })).reminders).toEqual([]);
  });

  test('moves to the next week in the instant of delivery', () => {
    expect(createPlan(MATH, { now: new Date('2027-03-15T08:50') }).reminders).toMatchObject([
      { time: '2027-03-22T08:50', repeatsWeekly: true },
    ]);
  });

  test('repeats a class that is the same in week A and week B', () => {
    const timetables = [buildTimetable({ weekRotation: { anchorDate: '2027-03-08', pausesOverBreaks: false } })];
    const sessions = ['A', 'B'].map((rotationWeek) => buildSession({ rotationWeek }));

    expect(createPlan(buildData({ timetables, sessions })).reminders).toMatchObject([{ repeatsWeekly: true }]);
  });

  test('does not name a repeating class again in the one-shots of the same minute', () => {
    const data = setVacation(buildTwoTimetableData([{ subject: 'Art' }]), 'child', TODAY, '2027-04-05');

    expect(createPlan(data).oneShots[1]).toMatchObject({ title: 'Art', time: '2027-04-05T08:50' });
  });
});

describe('limit of 60', () => {
  test('repeats 60 classes without an end date', () => {
    expect(createPlan(buildData({ sessions: buildMondaySessions(60) }))).toMatchObject({ oneShots: [], endDate: null });
  });

  test('uses one-shots only for 61 classes', () => {
    const { oneShots, endDate } = createPlan(buildData({ sessions: buildMondaySessions(61) }));

    expect(oneShots).toHaveLength(60);
    expect(endDate).toBe('2027-03-15');
  });

  test('uses one-shots only when 60 repeats would leave no capacity for a later class', () => {
    const sessions = [...buildMondaySessions(60), buildSession({ weekday: 2, excludedDates: ['2027-03-16'] })];

    expect(createPlan(buildData({ sessions })).oneShots).toHaveLength(60);
  });

  test('has no end date on a platform that plans again at each delivery', () => {
    expect(
      createPlan(buildData({ sessions: buildMondaySessions(61) }), { replansOnDelivery: true }).endDate,
    ).toBeNull();
  });

  test('includes the vacation reminder when 60 earlier reminders are due', () => {
    const twoTimetableData = buildTwoTimetableData(
      buildMondaySessions(70).map((session) => ({ ...session, timetableId: 'child' })),
    );
    const { reminders } = createPlan(setVacation(twoTimetableData, TIMETABLE_ID, TODAY, '2027-06-01'));

    expect(reminders).toHaveLength(60);
    expect(reminders.at(-1)).toMatchObject({ title: 'School starts tomorrow', time: '2027-05-31T19:00' });
  });
});

describe('vacation', () => {
  test('schedules the classes after a vacation of two years', () => {
    const { reminders } = createPlan(setVacation(MATH, TIMETABLE_ID, TODAY, '2029-03-05'));

    expect(reminders.slice(0, 2).map(({ time }) => time)).toEqual(['2029-03-04T19:00', '2029-03-05T08:50']);
  });

  test('omits the evening reminder once 19:00 has passed', () => {
    const data = setVacation(MATH, TIMETABLE_ID, TODAY, '2027-03-11');

    expect(createPlan(data, { now: new Date('2027-03-10T19:00') }).oneShots).toEqual([]);
  });

  test('merges the evening reminders of vacations that end on the same date', () => {
    const data = setVacation(
      setVacation(buildTwoTimetableData([]), 'child', TODAY, '2027-03-12'),
      TIMETABLE_ID,
      TODAY,
      '2027-03-12',
    );

    expect(createPlan(data).oneShots).toMatchObject([{ time: '2027-03-11T19:00' }]);
  });
});

describe('notice before a distant day off', () => {
  test('is omitted for a day without classes', () => {
    const data = addDaysOff(MATH, TIMETABLE_ID, { startDate: '2027-05-04', endDate: '2027-05-04' });

    expect(createPlan(data).oneShots).toEqual([]);
  });

  test('is given once for days off with no class between them', () => {
    const excludedDateRanges = ['2027-05-03', '2027-05-10'].map((date) => ({ startDate: date, endDate: date }));

    expect(createPlan({ ...MATH, timetables: [buildTimetable({ excludedDateRanges })] }).oneShots).toMatchObject([
      { time: '2027-05-02T19:00' },
    ]);
  });

  test('is given for a date on which every class is skipped', () => {
    const data = buildData({ sessions: [buildSession({ excludedDates: ['2027-05-03'] })] });

    expect(createPlan(data).oneShots).toMatchObject([{ title: 'No school tomorrow', time: '2027-05-02T19:00' }]);
  });
});

test.each([
  ['today, after its reminder', '2027-03-15'],
  ['more than two weeks ahead', '2027-04-12'],
])('with firstClass, reminds of the second class when the first is skipped %s', (_condition, date) => {
  const sessions = [buildSession({ excludedDates: [date] }), buildSession({ subject: 'Art', startMin: 780 })];
  const data = buildData({ sessions, settings: { reminderScope: 'firstClass' } });

  const { oneShots } = createPlan(data, { now: new Date('2027-03-15T08:55') });

  expect(oneShots).toMatchObject([{ title: 'Art', time: `${date}T12:50` }]);
});
