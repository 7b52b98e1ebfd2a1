import { buildBellSchedule, parseTime, parseTimeRange } from '@test/support/builders';

import {
  chooseDuration,
  chooseEndTime,
  choosePeriod,
  chooseStartTime,
  createTimeEntry,
  getEnteredTime,
} from '@/domain/timetable/class-form/time-entry';

const { periods: PERIODS } = buildBellSchedule(['09:00-09:50', '10:00-10:50', '11:10-12:00', '12:05-12:55']);

const buildClockTime = (text) => ({ kind: 'clock', ...parseTimeRange(text) });
const buildPeriodTime = (firstIndex, lastIndex = firstIndex) => ({ kind: 'periods', firstIndex, lastIndex });
const getTime = (entry) => getEnteredTime(entry, PERIODS);

const LECTURE = createTimeEntry(buildClockTime('09:00-09:50'));
const LESSON = createTimeEntry(buildPeriodTime(0));
const DOUBLE_LESSON = createTimeEntry(buildPeriodTime(0, 1));

describe('a new start time', () => {
  test('keeps the length', () => {
    expect(getTime(chooseStartTime(DOUBLE_LESSON, parseTime('14:00'), PERIODS))).toEqual(buildClockTime('14:00-15:50'));
  });

  test('keeps a chosen end', () => {
    const entry = chooseEndTime(LECTURE, parseTime('12:00'));

    expect(getTime(chooseStartTime(entry, parseTime('11:00'), PERIODS))).toEqual(buildClockTime('11:00-12:00'));
  });

  test('keeps the length when it is past the chosen end', () => {
    const entry = chooseEndTime(LECTURE, parseTime('10:00'));

    expect(getTime(chooseStartTime(entry, parseTime('14:00'), PERIODS))).toEqual(buildClockTime('14:00-15:00'));
  });

  test('is a clock time although a period has the same times', () => {
    expect(getTime(chooseStartTime(LECTURE, parseTime('10:00'), PERIODS))).toEqual(buildClockTime('10:00-10:50'));
  });
});

describe('a new period', () => {
  test('keeps a double lesson', () => {
    expect(getTime(choosePeriod(DOUBLE_LESSON, 1, PERIODS))).toEqual(buildPeriodTime(1, 2));
  });

  test('ends a double lesson with the last period', () => {
    expect(getTime(choosePeriod(DOUBLE_LESSON, 3, PERIODS))).toEqual(buildPeriodTime(3));
  });

  test('restores the double lesson that the last period cut short', () => {
    expect(getTime(choosePeriod(choosePeriod(DOUBLE_LESSON, 3, PERIODS), 2, PERIODS))).toEqual(buildPeriodTime(2, 3));
  });

  test('keeps a double lesson that was chosen by its length', () => {
    expect(getTime(choosePeriod(chooseDuration(LESSON, 110, PERIODS), 1, PERIODS))).toEqual(buildPeriodTime(1, 2));
  });

  test('keeps a chosen length that fills no whole periods', () => {
    expect(getTime(choosePeriod(chooseDuration(LESSON, 75, PERIODS), 1, PERIODS))).toEqual(
      buildClockTime('10:00-11:15'),
    );
  });

  test('keeps a chosen end', () => {
    expect(getTime(choosePeriod(chooseEndTime(LESSON, parseTime('12:00')), 1, PERIODS))).toEqual(buildPeriodTime(1, 2));
  });

  test.each([
    ['14:00-14:40', buildPeriodTime(1)],
    ['14:00-15:45', buildPeriodTime(1, 2)],
  ])('gives a class at %s the nearest number of periods', (text, expected) => {
    expect(getTime(choosePeriod(createTimeEntry(buildClockTime(text)), 1, PERIODS))).toEqual(expected);
  });
});

test('the length of a period returns a lengthened lesson to that period', () => {
  expect(getTime(chooseDuration(chooseDuration(LESSON, 75, PERIODS), 50, PERIODS))).toEqual(buildPeriodTime(0));
});
