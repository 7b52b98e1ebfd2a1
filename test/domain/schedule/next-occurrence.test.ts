import { buildBellSchedule, buildDaysOff, buildSchedule, buildSession } from '@test/support/builders';

import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { findCountdownDate, isTermOver } from '@/domain/schedule/term-status';

const TODAY = '2027-03-10';
const ENDED_TERM = { startDate: null, endDate: '2027-03-09' };

test.each([
  ['in the next week', {}, '2027-03-15'],
  ['after ten years off', { daysOff: [buildDaysOff(TODAY, '2037-03-01')] }, '2037-03-02'],
  [
    'of a course in ten years',
    { sessions: [buildSession({ dateRanges: [{ startDate: '2037-03-01', endDate: '2037-04-01' }] })] },
    '2037-03-02',
  ],
  [
    'that is an exam after the term',
    { term: ENDED_TERM, sessions: [buildSession({ date: '2027-06-01' })] },
    '2027-06-01',
  ],
])('finds a class %s', (_, fields, expectedDate) => {
  expect(findNextOccurrence(buildSchedule({ sessions: [buildSession()], ...fields }), TODAY).date).toBe(expectedDate);
});

test('finds nothing for a class whose period is never held', () => {
  const schedule = buildSchedule({
    bellSchedules: [buildBellSchedule([null])],
    sessions: [buildSession({ periods: [0] })],
  });

  expect(findNextOccurrence(schedule, TODAY)).toBeNull();
});

test('the term is over after its last class', () => {
  expect(
    isTermOver(buildSchedule({ term: { startDate: null, endDate: '2027-03-12' }, sessions: [buildSession()] }), TODAY),
  ).toBe(true);
});

test('the countdown runs to the later of the first day and the end of the vacation', () => {
  const fields = {
    term: { startDate: '2027-04-05', endDate: null },
    vacation: { startDate: TODAY, resumeDate: '2027-03-22' },
  };

  expect(findCountdownDate(buildSchedule(fields), TODAY)).toBe('2027-04-05');
});
