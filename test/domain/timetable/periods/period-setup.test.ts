import { buildBellSchedule, buildLocalizer, parseTimeRange } from '@test/support/builders';

import { describeSetupError } from '@/domain/text/period-text';
import { adjustPeriod, insertPeriodBefore, removePeriod } from '@/domain/timetable/periods/period-changes';
import { changePattern, createDefaultSetup, createSetup, spaceEvenly } from '@/domain/timetable/periods/period-setup';

const localizer = buildLocalizer();
const formatPeriods = (setup) => setup.periods.map((period) => period && localizer.formatTimeRange(period));
const buildSetup = (times, options) => createSetup(buildBellSchedule(times).periods, options);
const reopenSetup = (setup) => createSetup(setup.periods);

const REGULAR_SETUP = buildSetup(['09:00-09:50', '10:00-10:50', '11:00-11:50']);
const SCHOOL_DAY = reopenSetup(createDefaultSetup(7, 1));

describe('changePattern', () => {
  test('generates the periods from the start, length, break, lunch and count', () => {
    const pattern = { startMin: 510, durationMin: 45, breakMin: 5, lunchIndex: 2, lunchMin: 60, periodCount: 3 };

    expect(formatPeriods(changePattern(SCHOOL_DAY, pattern))).toEqual(['08:30–09:15', '09:20–10:05', '11:05–11:50']);
  });

  test('keeps an adjusted length when the usual length changes', () => {
    const setup = changePattern(adjustPeriod(REGULAR_SETUP, 2, parseTimeRange('11:00-11:25')), { durationMin: 45 });

    expect(formatPeriods(setup)).toEqual(['09:00–09:45', '09:55–10:40', '10:50–11:15']);
  });

  test('restores the usual break where lunch was', () => {
    const setup = changePattern(SCHOOL_DAY, { lunchIndex: 3 });

    expect(formatPeriods(setup).slice(2, 5)).toEqual(['11:00–11:50', '12:40–13:30', '13:40–14:30']);
  });

  test.each([
    ['startMin', 5],
    ['durationMin', 5],
    ['breakMin', 5],
    ['lunchIndex', 1],
    ['lunchMin', 40],
    ['periodCount', 5],
  ])('keeps an adjusted period when %s is lowered by %i and raised again', (field, step) => {
    const adjusted = adjustPeriod(SCHOOL_DAY, 2, parseTimeRange('10:55-11:40'));
    const value = adjusted.pattern[field];

    const setup = changePattern(changePattern(adjusted, { [field]: value - step }), { [field]: value });

    expect(setup.periods).toEqual(adjusted.periods);
  });

  test('keeps the order of the periods and those that are not held', () => {
    const setup = changePattern(buildSetup(['10:00-10:50', null, '09:00-09:50']), { durationMin: 40 });

    expect(formatPeriods(setup)).toEqual(['09:50–10:30', null, '09:00–09:40']);
  });

  test('marks the last periods of other times as not held', () => {
    const setup = createSetup(REGULAR_SETUP.periods, { isUsual: false });

    expect(formatPeriods(changePattern(setup, { periodCount: 2 }))).toEqual(['09:00–09:50', '10:00–10:50', null]);
  });

  test.each([{ startMin: 1380 }, { periodCount: 0 }, { periodCount: 17, durationMin: 10 }, { durationMin: 0 }])(
    'returns null for %j',
    (changes) => expect(changePattern(REGULAR_SETUP, changes)).toBeNull(),
  );
});

describe('adjustPeriod', () => {
  test.each([
    ['changes one period', '10:05-10:55', false, ['09:00–09:50', '10:05–10:55', '11:00–11:50']],
    ['leaves a period that it overlaps', '10:30-11:20', false, ['09:00–09:50', '10:30–11:20', '11:00–11:50']],
    ['moves a period before an earlier one', '08:00-08:50', false, ['09:00–09:50', '08:00–08:50', '11:00–11:50']],
    [
      'keeps the later gaps with shiftsLaterPeriods',
      '10:05-10:55',
      true,
      ['09:00–09:50', '10:05–10:55', '11:05–11:55'],
    ],
  ])('%s', (_, time, shiftsLaterPeriods, expected) => {
    expect(formatPeriods(adjustPeriod(REGULAR_SETUP, 1, parseTimeRange(time), shiftsLaterPeriods))).toEqual(expected);
  });

  test('returns null when a shifted period would leave the day', () => {
    expect(adjustPeriod(REGULAR_SETUP, 1, parseTimeRange('23:00-23:50'), true)).toBeNull();
  });

  test('returns null when no period would be held', () => {
    expect(adjustPeriod(buildSetup(['09:00-09:50']), 0, null)).toBeNull();
  });
});

test('describeSetupError names two overlapping periods by their numbers', () => {
  const setup = buildSetup(['09:00-09:50', '11:00-11:50', '09:30-10:20'], { firstNumber: 0 });

  expect(describeSetupError(setup, localizer)).toBe('Periods 0 and 2 overlap. Change one of them.');
});

test('spaceEvenly drops adjusted lengths and breaks', () => {
  const setup = spaceEvenly(buildSetup(['09:00-09:50', '10:00-10:50', '11:00-11:30']));

  expect(setup.periods).toEqual(REGULAR_SETUP.periods);
});

test('insertPeriodBefore moves no other period', () => {
  expect(formatPeriods(insertPeriodBefore(REGULAR_SETUP, 0))).toEqual(['08:00–08:50', ...formatPeriods(REGULAR_SETUP)]);
});

test('insertPeriodBefore returns null for a short break', () => {
  expect(insertPeriodBefore(REGULAR_SETUP, 1)).toBeNull();
});

test('removePeriod moves no other period', () => {
  expect(formatPeriods(removePeriod(REGULAR_SETUP, 1))).toEqual(['09:00–09:50', '11:00–11:50']);
});

test('createDefaultSetup fits the maximum period count before midnight', () => {
  expect(formatPeriods(createDefaultSetup(16, 1)).at(-1)).toBe('22:10–22:50');
});

describe('lunch', () => {
  test.each([15, 20, 50, 70, 120])('of %i minutes reopens as lunch', (lunchMin) => {
    expect(reopenSetup(changePattern(SCHOOL_DAY, { lunchMin })).pattern).toMatchObject({ lunchIndex: 4, lunchMin });
  });

  test('is the midday gap, not a longer morning break', () => {
    const setup = buildSetup(['08:00-09:00', '09:30-10:30', '10:35-11:35', '11:40-12:40', '13:05-14:05']);

    expect(setup.pattern).toMatchObject({ breakMin: 5, lunchIndex: 4, lunchMin: 25 });
  });

  test.each([
    [1, 3],
    [2, 3],
    [5, 4],
  ])('stays when the period at index %i is deleted, also after reopening', (index, lunchIndex) => {
    const setup = removePeriod(SCHOOL_DAY, index);

    expect(setup.pattern).toMatchObject({ lunchIndex, lunchMin: 50 });
    expect(reopenSetup(setup).pattern).toEqual(setup.pattern);
  });

  test('does not appear where a period is deleted from a day without one', () => {
    const setup = removePeriod(changePattern(SCHOOL_DAY, { lunchIndex: 0 }), 2);

    expect(reopenSetup(setup).pattern.lunchIndex).toBe(0);
  });
});
