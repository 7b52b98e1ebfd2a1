import {
  buildData,
  buildDaysOff,
  buildLocalizer,
  buildRotation,
  buildSession,
  buildTimetable,
  TIMETABLE_ID,
} from '@test/support/builders';

import { listBreaks } from '@/domain/schedule/closures';
import { getRotationIndex } from '@/domain/schedule/rotation';
import { describeVacation } from '@/domain/text/vacation-text';
import { addDaysOff } from '@/domain/timetable/days-off';
import { endExpiredVacations, endVacation, setVacation, suggestResumeDate } from '@/domain/timetable/vacation';

const ON_VACATION = setVacation(buildData(), TIMETABLE_ID, '2027-03-10', '2027-03-22');
const RANGE = buildDaysOff('2027-03-10', '2027-03-21');

const getSchedule = (data) => data.timetables[0].schedule;
const getRanges = (data) => listBreaks(getSchedule(data));
const getSummary = (data, today) => describeVacation(getSchedule(data), today, buildLocalizer());

test('records today to the day before resumeDate as excluded', () => {
  expect(getRanges(ON_VACATION)).toEqual([RANGE]);
});

test('ignores a resumeDate that is not in the future', () => {
  expect(setVacation(ON_VACATION, TIMETABLE_ID, '2027-03-12', '2027-03-12')).toBe(ON_VACATION);
});

test('keeps startDate when resumeDate changes', () => {
  expect(getRanges(setVacation(ON_VACATION, TIMETABLE_ID, '2027-03-12', '2027-03-15'))).toEqual([
    { ...RANGE, endDate: '2027-03-14' },
  ]);
});

test('stores a valid range when the local date has moved before startDate', () => {
  expect(getRanges(setVacation(ON_VACATION, TIMETABLE_ID, '2027-03-09', '2027-03-10'))).toEqual([
    buildDaysOff('2027-03-09'),
  ]);
});

test('keeps only the elapsed days when the vacation ends early', () => {
  expect(getRanges(endVacation(ON_VACATION, TIMETABLE_ID, '2027-03-16'))).toEqual([
    { ...RANGE, endDate: '2027-03-15' },
  ]);
});

test('leaves no range when the vacation ends on its first day', () => {
  expect(getRanges(endVacation(ON_VACATION, TIMETABLE_ID, '2027-03-10'))).toEqual([]);
});

test('keeps days off with the same dates when the vacation ends', () => {
  expect(
    getRanges(endVacation(buildData(addDaysOff(getSchedule(ON_VACATION), RANGE)), TIMETABLE_ID, '2027-03-10')),
  ).toEqual([RANGE]);
});

test.each([
  ['2027-03-21', true],
  ['2027-03-22', false],
])('on %s a vacation until 22 March has enabled = %s', (today, enabled) => {
  expect(getSchedule(endExpiredVacations(ON_VACATION, today)).vacation !== null).toBe(enabled);
});

test('suggests the previous resumeDate while it is in the future', () => {
  expect(suggestResumeDate(endVacation(ON_VACATION, TIMETABLE_ID, '2027-03-10').timetables[0], '2027-03-10')).toBe(
    '2027-03-22',
  );
});

test('suggests the Monday after next on a Friday', () => {
  expect(suggestResumeDate(buildTimetable(), '2027-03-12')).toBe('2027-03-22');
});

test('counts D-3 from 2027-10-29 to 2027-11-01 in Berlin, across the clock change', () => {
  expect(getSummary(setVacation(buildData(), TIMETABLE_ID, '2027-10-29', '2027-11-01'), '2027-10-29')).toEqual({
    title: 'D-3 until school',
    description: 'Back on Monday 1 November',
  });
});

describe('week B, then a vacation week', () => {
  function buildVacation({ pausesOverBreaks = true, resumeDate = '2027-03-22' } = {}) {
    const rotation = buildRotation({ anchors: [{ date: '2027-03-01', index: 0 }], pausesOverBreaks });
    return setVacation(buildData({ rotation, sessions: [buildSession()] }), TIMETABLE_ID, '2027-03-13', resumeDate);
  }

  test('resumes with week A when pausing is on', () => {
    expect(getSummary(buildVacation(), '2027-03-13').description).toBe('Back on Monday 22 March · Week A');
  });

  test('is still week A after the vacation has switched itself off', () => {
    const schedule = getSchedule(endExpiredVacations(buildVacation(), '2027-03-22'));

    expect(schedule.vacation).toBeNull();
    expect(getRotationIndex(schedule, '2027-03-22')).toBe(0);
  });

  test.each(['2027-03-22', '2027-03-20'])('resumes with week B from %s when pausing is off', (resumeDate) => {
    expect(getSummary(buildVacation({ pausesOverBreaks: false, resumeDate }), '2027-03-13').description).toMatch(
      /Week B$/,
    );
  });
});
