import { buildRotation, buildSchedule, buildSession } from '@test/support/builders';

import { resolvePattern } from '@/domain/schedule/resolve-pattern';

const FIRST_HALF = buildSession({ dateRanges: [{ startDate: '2027-03-01', endDate: '2027-03-28' }] });
const SECOND_HALF = buildSession({ subject: 'Art', dateRanges: [{ startDate: '2027-03-29', endDate: '2027-04-25' }] });

function listMondaySubjects(fields, date = '2027-03-10') {
  return resolvePattern(buildSchedule(fields), date)[0].columns[0].occurrences.map(({ subject }) => subject);
}

test.each([
  ['2027-01-04', 'Math'],
  ['2027-03-22', 'Math'],
  ['2027-03-27', 'Art'],
  ['2027-08-01', 'Art'],
])('on %s a slot with two consecutive courses shows %s', (date, expectedSubject) => {
  expect(listMondaySubjects({ sessions: [FIRST_HALF, SECOND_HALF] }, date)).toEqual([expectedSubject]);
});

test('of two alternating courses it shows the one that meets next', () => {
  const createRanges = (dates) => dates.map((date) => ({ startDate: date, endDate: date }));
  const sessions = [
    buildSession({ dateRanges: createRanges(['2027-03-08', '2027-03-22']) }),
    buildSession({ subject: 'Art', dateRanges: createRanges(['2027-03-01', '2027-03-15']) }),
  ];

  expect(listMondaySubjects({ sessions })).toEqual(['Art']);
});

test('has no one-date change', () => {
  const sessions = [
    buildSession({ overrides: [{ date: '2027-03-15', subject: 'Art' }] }),
    buildSession({ subject: 'Exam', date: '2027-03-15' }),
  ];

  expect(listMondaySubjects({ sessions })).toEqual(['Math']);
});

test('has one page for each week of a rotation', () => {
  expect(resolvePattern(buildSchedule({ rotation: buildRotation({ length: 3 }) }), '2027-03-10')).toHaveLength(3);
});

test('follows the rotation days with the weekday of a club', () => {
  const schedule = buildSchedule({
    rotation: buildRotation({ unit: 'day' }),
    sessions: [buildSession({ weekday: 4 })],
  });

  expect(resolvePattern(schedule, '2027-03-10')[0].columns).toMatchObject([
    { rotationIndex: 0 },
    { rotationIndex: 1 },
    { weekday: 4 },
  ]);
});

test.each([
  ['2027-03-10', [null, null]],
  ['2027-04-07', [1, 2, 3, 4, 5]],
])('on %s a school that changes from rotation days to a plain week has the weekday columns %j', (date, weekdays) => {
  const rotatingCourse = {
    ...FIRST_HALF,
    recurrence: { ...FIRST_HALF.recurrence, kind: 'rotationDay', rotationIndex: 0 },
  };
  const schedule = buildSchedule({ rotation: buildRotation({ unit: 'day' }), sessions: [rotatingCourse, SECOND_HALF] });

  expect(resolvePattern(schedule, date)[0].columns.map(({ weekday }) => weekday)).toEqual(weekdays);
});
