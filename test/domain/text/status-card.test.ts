import { buildLocalizer, buildSchedule, buildSession } from '@test/support/builders';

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
  const excludedDateRanges = [{ startDate: '2027-03-08', endDate: '2027-03-19' }];

  expect(getCard('2027-03-08T09:10', { excludedDateRanges })).toMatchObject({
    title: 'Day off',
    description: 'Next: Math, Mon 22 March at 09:00',
  });
});
