import { buildSchedule, buildSession, NOW, TIMETABLE_ID } from '@test/support/builders';

import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { listOccurrences, listSkippableDates } from '@/domain/schedule/occurrences';

const MONDAY = '2027-03-15';
const MATH = buildSession();

describe('listOccurrences', () => {
  test("returns the weekday's sessions in time order", () => {
    const laterSession = buildSession({ startMin: 700 });
    const schedule = buildSchedule({ sessions: [laterSession, buildSession({ weekday: 2 }), MATH] });

    expect(listOccurrences(schedule, MONDAY)).toEqual([MATH, laterSession]);
  });

  test.each([
    ['deleted', { sessions: [buildSession({ deletedAt: NOW.toISOString() })] }],
    ['skipped', { sessions: [buildSession({ excludedDates: [MONDAY] })] }],
    ['on a day off', { sessions: [MATH], excludedDateRanges: [{ startDate: MONDAY, endDate: MONDAY }] }],
    [
      'in the other week',
      {
        sessions: [buildSession({ rotationWeek: 'B' })],
        weekRotation: { anchorDate: MONDAY, pausesOverBreaks: false },
      },
    ],
    [
      'in a vacation',
      {
        sessions: [MATH],
        vacations: [{ timetableId: TIMETABLE_ID, enabled: true, startDate: '2027-03-10', resumeDate: '2027-03-16' }],
      },
    ],
  ])('omits a session that is %s', (_condition, fields) => {
    expect(listOccurrences(buildSchedule(fields), MONDAY)).toEqual([]);
  });
});

describe('findNextOccurrence', () => {
  test('returns a class later on the same day', () => {
    expect(findNextOccurrence(buildSchedule({ sessions: [MATH] }), MONDAY, 539).date).toBe(MONDAY);
  });

  test('returns the next week once the class has started', () => {
    expect(findNextOccurrence(buildSchedule({ sessions: [MATH] }), MONDAY, 540).date).toBe('2027-03-22');
  });

  test('finds the class after a break of two years', () => {
    const schedule = buildSchedule({
      sessions: [MATH],
      excludedDateRanges: [{ startDate: MONDAY, endDate: '2029-03-15' }],
    });

    expect(findNextOccurrence(schedule, MONDAY, 0).date).toBe('2029-03-19');
  });
});

test('listSkippableDates keeps offering a date that is already skipped', () => {
  const session = buildSession({ excludedDates: ['2027-03-01', MONDAY] });

  expect(listSkippableDates(buildSchedule({ sessions: [session] }), session, NOW)).toEqual([MONDAY]);
});
