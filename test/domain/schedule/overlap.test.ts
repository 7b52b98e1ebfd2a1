import {
  buildBellSchedule,
  buildRotation,
  buildSchedule,
  buildSession,
  buildSessionDraft,
} from '@test/support/builders';

import { findOverlap } from '@/domain/schedule/overlap';

const FIRST_HALF = [{ startDate: '2027-03-01', endDate: '2027-04-25' }];
const SECOND_HALF = [{ startDate: '2027-04-26', endDate: '2027-06-20' }];
const BY_WEEK = { rotation: buildRotation() };
const BY_DAY = { rotation: buildRotation({ unit: 'day', length: 6 }) };
const LATE_MONDAY = {
  bellSchedules: [
    buildBellSchedule(['08:00-08:50']),
    buildBellSchedule(['09:30-10:10'], { id: 'late', weekdays: [1] }),
  ],
};

function findPairOverlap(storedFields, candidateFields, scheduleFields) {
  return findOverlap(
    buildSchedule({ ...scheduleFields, sessions: [buildSession(storedFields)] }),
    buildSessionDraft(candidateFields),
  );
}

test.each([
  ['intersecting times on one weekday', {}, { startMin: 570 }, {}],
  ['an every-week class and a week B class', {}, { rotationIndexes: [1] }, BY_WEEK],
  ['a course and a class of the whole term', { dateRanges: FIRST_HALF }, {}, {}],
  ['a club and a rotation day that falls on its weekday', { rotationIndex: 3 }, {}, BY_DAY],
  ['a club and a period that is late on its weekday', { periods: [0] }, {}, LATE_MONDAY],
])('finds an overlap between %s', (_, storedFields, candidateFields, scheduleFields) => {
  expect(findPairOverlap(storedFields, candidateFields, scheduleFields).session.subject).toBe('Math');
});

test.each([
  ['back-to-back classes', {}, { startMin: 590 }, {}],
  ['different weekdays', {}, { weekday: 2 }, {}],
  ['weeks A and B', { rotationIndexes: [0] }, { rotationIndexes: [1] }, BY_WEEK],
  ['different rotation days', { rotationIndex: 0 }, { rotationIndex: 1 }, BY_DAY],
  ['consecutive courses', { dateRanges: FIRST_HALF }, { dateRanges: SECOND_HALF }, {}],
  [
    'courses whose ranges share no Monday',
    { dateRanges: FIRST_HALF },
    { dateRanges: [{ startDate: '2027-04-20', endDate: '2027-06-20' }] },
    {},
  ],
  [
    'a club and a rotation day that never falls on its weekday',
    { rotationIndex: 3 },
    {},
    { rotation: buildRotation({ unit: 'day', length: 5 }) },
  ],
  ['a one-date class and a repeating one', {}, { date: '2027-03-15' }, {}],
])('finds no overlap between %s', (_, storedFields, candidateFields, scheduleFields) => {
  expect(findPairOverlap(storedFields, candidateFields, scheduleFields)).toBeNull();
});

test('names the weekday and week of the overlap', () => {
  expect(findPairOverlap({ rotationIndexes: [1] }, {}, BY_WEEK)).toMatchObject({ weekday: 1, rotationIndex: 1 });
});

test('compares a course whose ranges repeat a whole century, as a link can', () => {
  const session = buildSession({ dateRanges: Array(9000).fill({ startDate: '2000-01-01', endDate: '2099-12-31' }) });

  expect(findOverlap(buildSchedule({ sessions: [session] }), buildSession()).session).toBe(session);
});
