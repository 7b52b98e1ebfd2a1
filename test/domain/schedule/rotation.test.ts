import { buildSchedule, buildSession } from '@test/support/builders';

import { findAnchorDate, getRotationWeek } from '@/domain/schedule/rotation';

const HOLIDAY_WEEK = { startDate: '2027-03-15', endDate: '2027-03-19' };

/** The week of 2027-03-01 is A, and there are classes on Monday and Wednesday. */
function buildRotation({
  anchorDate = '2027-03-01',
  pausesOverBreaks = true,
  excludedDateRanges = [HOLIDAY_WEEK],
} = {}) {
  const sessions = [buildSession(), buildSession({ weekday: 3 })];
  return buildSchedule({ sessions, weekRotation: { anchorDate, pausesOverBreaks }, excludedDateRanges });
}

test('returns null without a rotation', () => {
  expect(getRotationWeek(buildSchedule(), '2027-03-10')).toBeNull();
});

test('the week after A week 2026-12-28 is B, although both ISO week numbers are odd', () => {
  expect(getRotationWeek(buildRotation({ anchorDate: '2026-12-28' }), '2027-01-04')).toBe('B');
});

test('alternates backwards from the anchor', () => {
  expect(getRotationWeek(buildRotation(), '2027-02-28')).toBe('B');
});

test('with pausing on, B and then a holiday week gives A', () => {
  expect(['2027-03-08', '2027-03-22'].map((date) => getRotationWeek(buildRotation(), date))).toEqual(['B', 'A']);
});

test('with pausing off, a holiday week takes its letter', () => {
  expect(getRotationWeek(buildRotation({ pausesOverBreaks: false }), '2027-03-22')).toBe('B');
});

test('pauses when only the weekdays that have classes are off', () => {
  const excludedDateRanges = ['2027-03-15', '2027-03-17'].map((date) => ({ startDate: date, endDate: date }));

  expect(getRotationWeek(buildRotation({ excludedDateRanges }), '2027-03-22')).toBe('A');
});

test('does not pause when one class day remains', () => {
  const excludedDateRanges = [{ startDate: '2027-03-16', endDate: '2027-03-21' }];

  expect(getRotationWeek(buildRotation({ excludedDateRanges }), '2027-03-22')).toBe('B');
});

test('counts a week once when two ranges cover it', () => {
  expect(getRotationWeek(buildRotation({ excludedDateRanges: [HOLIDAY_WEEK, HOLIDAY_WEEK] }), '2027-03-22')).toBe('A');
});

test('pauses when ranges that are out of order cover the class days between them', () => {
  const excludedDateRanges = [
    { startDate: '2027-03-17', endDate: '2027-03-18' },
    { startDate: '2027-03-13', endDate: '2027-03-13' },
    { startDate: '2027-03-11', endDate: '2027-03-15' },
  ];

  expect(buildRotation({ excludedDateRanges }).pausedMondays).toEqual(['2027-03-15']);
});

test('a paused week before the anchor does not advance the rotation', () => {
  expect(getRotationWeek(buildRotation({ anchorDate: '2027-03-22' }), '2027-03-08')).toBe('B');
});

test('resumes with the next letter after decades of days off', () => {
  const excludedDateRanges = [{ startDate: '2027-03-08', endDate: '2099-12-27' }, HOLIDAY_WEEK];

  expect(getRotationWeek(buildRotation({ excludedDateRanges }), '2099-12-28')).toBe('B');
});

test.each(['A', 'B'].flatMap((letter) => ['2027-03-10', '2027-03-17', '2027-03-24'].map((date) => [date, letter])))(
  'findAnchorDate makes the week of %s %s',
  (date, letter) => {
    const anchorDate = findAnchorDate(buildRotation().pausedMondays, date, letter);

    expect(getRotationWeek(buildRotation({ anchorDate }), date)).toBe(letter);
  },
);
