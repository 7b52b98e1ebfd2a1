import { buildBellSchedule, buildDaysOff, buildLocalizer, buildSchedule, buildSession } from '@test/support/builders';

import { buildStatusCard } from '@/domain/text/status-card';

const SESSIONS = [
  buildSession(),
  buildSession({ subject: 'Art', location: 'Studio', startMin: 610 }),
  buildSession({ subject: 'PE', weekday: 4 }),
];

function getCard(time, timetableFields = {}) {
  return buildStatusCard(buildSchedule({ sessions: SESSIONS, ...timetableFields }), new Date(time), buildLocalizer());
}

test('before school it counts down to the first class', () => {
  expect(getCard('2027-03-08T07:40')).toMatchObject({
    title: 'Math · Room 3',
    description: 'First class today',
    countdown: { remainingText: 'in 1 h 20 min', progress: 0 },
  });
});

test('in class it counts down to the end and names the next class', () => {
  expect(getCard('2027-03-08T09:25')).toMatchObject({
    description: 'Next: Art, Studio at 10:10',
    countdown: { remainingText: '25 min left', deadlineText: 'ends 09:50', progress: 0.5 },
  });
});

test('at the end minute of a class it counts down to the next one', () => {
  expect(getCard('2027-03-08T09:50')).toMatchObject({
    title: 'Art · Studio',
    countdown: { remainingText: 'in 20 min' },
  });
});

test('after the last class it names the next class and its day', () => {
  expect(getCard('2027-03-08T11:00')).toMatchObject({
    title: 'Done for today',
    description: 'Next: PE, Thursday at 09:00',
  });
});

test('calls the following day tomorrow', () => {
  expect(getCard('2027-03-14T12:00')).toMatchObject({
    title: 'No classes today',
    description: 'Next: Math, tomorrow at 09:00',
  });
});

test('gives the date of a class that is a week or more away', () => {
  const daysOff = [buildDaysOff('2027-03-08', '2027-03-19')];

  expect(getCard('2027-03-08T09:10', { daysOff })).toMatchObject({
    title: 'Day off',
    description: 'Next: Math, Mon 22 March at 09:00',
  });
});

test('gives the year of a class in another school year', () => {
  const sessions = [buildSession({ date: '2028-06-05' })];

  expect(getCard('2027-03-08T09:10', { sessions }).description).toContain('2028');
});

describe('between two classes', () => {
  const bellSchedules = [buildBellSchedule(['09:00-09:50', '10:00-10:50', '11:00-11:50', '12:00-12:50'])];

  test.each([
    [1, 'Up next after the break'],
    [2, 'After a free period'],
    [3, 'After 2 free periods'],
  ])('before the period at index %i it reads %s', (periodIndex, expectedDescription) => {
    const sessions = [buildSession({ periods: [0] }), buildSession({ periods: [periodIndex] })];

    expect(getCard('2027-03-08T09:55', { bellSchedules, sessions }).description).toBe(expectedDescription);
  });

  test('a gap of hours without periods is free time', () => {
    const sessions = [buildSession(), buildSession({ startMin: 840 })];

    expect(getCard('2027-03-08T09:55', { sessions }).description).toBe('Free until then');
  });
});

test("names the date's room and its test", () => {
  const sessions = [buildSession({ overrides: [{ date: '2027-03-08', location: 'Hall', isTest: true }] })];

  expect(getCard('2027-03-08T08:00', { sessions }).title).toBe('Math · Hall · Test');
});
