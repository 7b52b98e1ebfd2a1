import {
  buildData,
  buildLocalizer,
  buildSchedule,
  buildSession,
  buildTimetable,
  TIMETABLE_ID,
} from '@test/support/builders';

import { getRotationWeek } from '@/domain/schedule/rotation';
import { describeVacation } from '@/domain/text/vacation-text';
import { appDataSchema } from '@/domain/timetable/app-data';
import { addDaysOff } from '@/domain/timetable/days-off';
import { endExpiredVacations, endVacation, setVacation, suggestResumeDate } from '@/domain/timetable/vacation';

const ON_VACATION = setVacation(buildData(), TIMETABLE_ID, '2027-03-10', '2027-03-22');
const RANGE = { startDate: '2027-03-10', endDate: '2027-03-21' };

const getRanges = (data) => data.timetables[0].excludedDateRanges;
const getSummary = (data, today) => describeVacation(buildSchedule(data, TIMETABLE_ID), today, buildLocalizer());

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
  expect(appDataSchema.safeParse(setVacation(ON_VACATION, TIMETABLE_ID, '2027-03-09', '2027-03-10')).success).toBe(
    true,
  );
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
  expect(getRanges(endVacation(addDaysOff(ON_VACATION, TIMETABLE_ID, RANGE), TIMETABLE_ID, '2027-03-10'))).toEqual([
    RANGE,
  ]);
});

test.each([
  ['2027-03-21', true],
  ['2027-03-22', false],
])('on %s a vacation until 22 March has enabled = %s', (today, enabled) => {
  expect(endExpiredVacations(ON_VACATION, today).vacations).toMatchObject([{ enabled }]);
});

test('suggests the previous resumeDate while it is in the future', () => {
  expect(suggestResumeDate(endVacation(ON_VACATION, TIMETABLE_ID, '2027-03-10'), TIMETABLE_ID, '2027-03-10')).toBe(
    '2027-03-22',
  );
});

test('suggests the Monday after next on a Friday', () => {
  expect(suggestResumeDate(buildData(), TIMETABLE_ID, '2027-03-12')).toBe('2027-03-22');
});

test('counts D-3 from 2027-10-29 to 2027-11-01 in Berlin, across the clock change', () => {
  expect(getSummary(setVacation(buildData(), TIMETABLE_ID, '2027-10-29', '2027-11-01'), '2027-10-29')).toEqual({
    title: 'D-3 until school',
    description: 'Back on Monday 1 November',
  });
});

describe('week B, then a vacation week', () => {
  function buildVacation({ pausesOverBreaks = true, resumeDate = '2027-03-22' } = {}) {
    const timetables = [buildTimetable({ weekRotation: { anchorDate: '2027-03-01', pausesOverBreaks } })];
    return setVacation(buildData({ timetables, sessions: [buildSession()] }), TIMETABLE_ID, '2027-03-13', resumeDate);
  }

  test('resumes with week A when pausing is on', () => {
    expect(getSummary(buildVacation(), '2027-03-13').description).toBe('Back on Monday 22 March · Week A');
  });

  test('is still week A after the vacation has switched itself off', () => {
    const schedule = buildSchedule(endExpiredVacations(buildVacation(), '2027-03-22'), TIMETABLE_ID);

    expect(schedule.vacation).toBeNull();
    expect(getRotationWeek(schedule, '2027-03-22')).toBe('A');
  });

  test.each(['2027-03-22', '2027-03-20'])('resumes with week B from %s when pausing is off', (resumeDate) => {
    expect(getSummary(buildVacation({ pausesOverBreaks: false, resumeDate }), '2027-03-13').description).toMatch(
      /Week B$/,
    );
  });
});
