import { buildDaysOff, buildRotation, buildSchedule, buildSession } from '@test/support/builders';

import {
  findCurrentBlock,
  getFirstClassMonday,
  getOpeningMonday,
  listDatedColumns,
  listRotationMondays,
} from '@/domain/layout/dated-week';
import { listDayOffPanels } from '@/domain/layout/day-off-panels';
import { computeWeekLayout } from '@/domain/layout/week-layout';

const MONDAY = '2027-03-08';

function computeLayout(fields) {
  const schedule = buildSchedule(fields);
  return computeWeekLayout(schedule, listDatedColumns(schedule, MONDAY));
}

function listBlockTexts(fields) {
  return computeLayout(fields).blocks.map(({ occurrence }) => `${occurrence.subject} ${occurrence.status}`);
}

describe('listDatedColumns', () => {
  const listColumnDates = (fields) => computeLayout(fields).columns.map(({ day }) => day.date.slice(-2));

  test('adds only the weekend day that has a class', () => {
    expect(listColumnDates({ sessions: [buildSession({ weekday: 7 })] })).toEqual(['08', '09', '10', '11', '12', '14']);
  });

  test('adds a Saturday that follows another date', () => {
    const dayOverrides = [{ date: '2027-03-13', sourceDate: MONDAY, bellScheduleId: null }];

    expect(listColumnDates({ sessions: [buildSession()], dayOverrides })).toContain('13');
  });

  test('keeps a cancelled class', () => {
    expect(listBlockTexts({ sessions: [buildSession({ cancelledDates: [MONDAY] })] })).toEqual(['Math cancelled']);
  });

  test('gives the slot of a cancelled class to the class that replaces it', () => {
    const sessions = [buildSession({ cancelledDates: [MONDAY] }), buildSession({ subject: 'Exam', date: MONDAY })];

    expect(listBlockTexts({ sessions })).toEqual(['Exam added']);
  });

  test('has no usual class on a day off', () => {
    expect(listBlockTexts({ sessions: [buildSession()], daysOff: [buildDaysOff(MONDAY)] })).toEqual([]);
  });

  test('suspends the usual classes in a vacation', () => {
    const vacation = { startDate: MONDAY, resumeDate: '2027-04-05' };

    expect(listBlockTexts({ sessions: [buildSession()], vacation })).toEqual(['Math suspended']);
  });

  test.each([
    ['before', { startDate: '2027-04-05', endDate: '2027-05-30' }],
    ['after', { startDate: '2027-01-04', endDate: '2027-02-28' }],
  ])('suspends a course with dates of its own %s the term', (_, term) => {
    expect(listBlockTexts({ sessions: [buildSession({ dateRanges: [term] })], term })).toEqual(['Math suspended']);
  });
});

describe('getOpeningMonday', () => {
  const schedule = buildSchedule({ sessions: [buildSession({ weekday: 5 })] });

  test.each([
    ['during the last class', '2027-03-12', 589, MONDAY],
    ['at the end of the last class', '2027-03-12', 590, '2027-03-15'],
    ['on Sunday', '2027-03-14', 0, '2027-03-15'],
  ])('%s', (_, today, minute, expectedMonday) => {
    expect(getOpeningMonday(schedule, today, minute)).toBe(expectedMonday);
  });

  test('stays on a week without classes until its weekend', () => {
    expect(['2027-03-12', '2027-03-13'].map((today) => getOpeningMonday(buildSchedule(), today, 0))).toEqual([
      MONDAY,
      '2027-03-15',
    ]);
  });
});

test.each([
  ['before', '2027-01-06'],
  ['after', '2027-09-01'],
])('getFirstClassMonday returns the first week of the term %s it', (_, today) => {
  const schedule = buildSchedule({ sessions: [buildSession()], term: { startDate: MONDAY, endDate: '2027-06-30' } });

  expect(getFirstClassMonday(schedule, today)).toBe(MONDAY);
});

test('listRotationMondays skips a week off to reach the other letter', () => {
  const daysOff = [buildDaysOff('2027-03-15', '2027-03-19')];
  const schedule = buildSchedule({ sessions: [buildSession()], rotation: buildRotation(), daysOff });

  expect(listRotationMondays(schedule, MONDAY)).toEqual([MONDAY, '2027-03-29']);
});

describe('findCurrentBlock', () => {
  const findSubject = (sessions, time) =>
    findCurrentBlock(computeLayout({ sessions }), new Date(time))?.occurrence.subject;

  test('returns the colliding class that started last', () => {
    expect(findSubject([buildSession(), buildSession({ subject: 'Club', startMin: 560 })], '2027-03-08T09:30')).toBe(
      'Club',
    );
  });

  test('ignores a cancelled class', () => {
    expect(findSubject([buildSession({ cancelledDates: [MONDAY] })], '2027-03-08T09:30')).toBeUndefined();
  });

  test('ignores the same weekday of another week', () => {
    expect(findSubject([buildSession()], '2027-03-15T09:30')).toBeUndefined();
  });
});

describe('listDayOffPanels', () => {
  test('joins adjacent days off that have the same name', () => {
    const daysOff = [buildDaysOff(MONDAY, '2027-03-09', 'Break'), buildDaysOff('2027-03-10')];

    expect(listDayOffPanels(computeLayout({ daysOff })).map(({ dates }) => dates)).toEqual([
      [MONDAY, '2027-03-09'],
      ['2027-03-10'],
    ]);
  });

  test('keeps a day off with a class apart', () => {
    const layout = computeLayout({
      daysOff: [buildDaysOff(MONDAY, '2027-03-09')],
      sessions: [buildSession({ date: MONDAY })],
    });

    expect(listDayOffPanels(layout)).toHaveLength(2);
  });

  test('puts the name below an exam', () => {
    const layout = computeLayout({
      daysOff: [buildDaysOff(MONDAY)],
      sessions: [buildSession({ date: MONDAY, durationMin: 240 })],
    });

    expect(listDayOffPanels(layout)[0].labelRect.top).toBeCloseTo(layout.blocks[0].top + layout.blocks[0].height);
  });
});
