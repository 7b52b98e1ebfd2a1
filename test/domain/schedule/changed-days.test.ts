import { buildBellSchedule, buildDaysOff, buildLocalizer, buildSchedule, buildSession } from '@test/support/builders';

import { listChangedDays, listTests } from '@/domain/schedule/changed-days';
import { describeChangedDay } from '@/domain/text/school-year-text';

const TODAY = '2027-03-10';

test('describes each kind of changed day, in date order', () => {
  const schedule = buildSchedule({
    bellSchedules: [
      buildBellSchedule(['09:00-09:50']),
      buildBellSchedule(['10:00-10:40'], { id: 'late', name: 'Late start' }),
    ],
    dayOverrides: [
      { date: '2027-03-17', sourceDate: null, bellScheduleId: 'late' },
      { date: '2027-04-24', sourceDate: '2027-04-09', bellScheduleId: null },
    ],
    sessions: [
      buildSession({ cancelledDates: ['2027-03-15', '2027-03-22'] }),
      buildSession({ subject: 'Exam', date: '2027-03-22' }),
    ],
  });

  expect(listChangedDays(schedule).map((day) => describeChangedDay(day, TODAY, buildLocalizer()))).toEqual([
    'Math cancelled',
    'Late start',
    '2 classes changed',
    'Follows Fri 9 April',
  ]);
});

test('omits an override that a day off hides', () => {
  const sessions = [buildSession({ cancelledDates: ['2027-03-15'] })];

  expect(listChangedDays(buildSchedule({ sessions, daysOff: [buildDaysOff('2027-03-15')] }))).toEqual([]);
});

test('lists the tests that are neither past nor cancelled', () => {
  const overrides = [
    { date: '2027-03-08', isTest: true },
    { date: '2027-03-15', isTest: true, isCancelled: true },
    { date: '2027-03-22', isTest: true },
  ];

  expect(listTests(buildSchedule({ sessions: [buildSession({ overrides })] }), TODAY)).toMatchObject([
    { date: '2027-03-22' },
  ]);
});

test('keeps a test whose class a day off has removed', () => {
  const sessions = [buildSession({ overrides: [{ date: '2027-03-15', isTest: true, note: 'Chapter 4' }] })];

  expect(listTests(buildSchedule({ sessions, daysOff: [buildDaysOff('2027-03-15')] }), TODAY)).toEqual([
    { date: '2027-03-15', subject: 'Math', note: 'Chapter 4', startMin: null },
  ]);
});
