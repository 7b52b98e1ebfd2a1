import { buildLocalizer, parseTime } from '@test/support/builders';

import { inferPattern } from '@/domain/timetable/periods/period-pattern';
import {
  adjustPeriod,
  changePattern,
  createDefaultSetup,
  createSetup,
  insertPeriodBefore,
  removePeriod,
} from '@/domain/timetable/periods/period-setup';

const { formatTimeRange } = buildLocalizer();
const formatPeriods = (setup) => setup.periods.map(formatTimeRange);
const buildPeriod = (start, durationMin = 50) => ({ startMin: parseTime(start), durationMin });

const REGULAR_SETUP = createSetup([buildPeriod('09:00'), buildPeriod('10:00'), buildPeriod('11:00')]);

describe('changePattern', () => {
  test('generates the periods from the start, length, break, lunch and count', () => {
    const pattern = { startMin: 510, durationMin: 45, breakMin: 5, lunchIndex: 2, lunchMin: 60, periodCount: 3 };

    expect(formatPeriods(changePattern(createSetup([]), pattern))).toEqual([
      '08:30–09:15',
      '09:20–10:05',
      '11:05–11:50',
    ]);
  });

  test('keeps an adjusted length when the usual length changes', () => {
    const adjustedSetup = adjustPeriod(REGULAR_SETUP, 2, buildPeriod('11:00', 25), false);

    expect(formatPeriods(changePattern(adjustedSetup, { durationMin: 45 }))).toEqual([
      '09:00–09:45',
      '09:55–10:40',
      '10:50–11:15',
    ]);
  });

  test('restores the usual break where lunch was', () => {
    const setup = changePattern(createSetup([]), { lunchIndex: 3 });

    expect(formatPeriods(setup).slice(2, 5)).toEqual(['11:00–11:50', '12:40–13:30', '13:40–14:30']);
  });

  test('links a period to its stored one again after the count is lowered and raised', () => {
    const setup = changePattern(changePattern(REGULAR_SETUP, { periodCount: 2 }), { periodCount: 3 });

    expect(setup.periods[2].original).toEqual(buildPeriod('11:00'));
  });

  test.each([{ startMin: 1380 }, { periodCount: 0 }, { periodCount: 17, durationMin: 10 }, { durationMin: 0 }])(
    'returns null for %j',
    (changes) => expect(changePattern(REGULAR_SETUP, changes)).toBeNull(),
  );
});

describe('adjustPeriod', () => {
  test.each([
    ['changes one period when it overlaps no other', '10:05', false, ['09:00–09:50', '10:05–10:55', '11:00–11:50']],
    ['pushes a later period', '10:30', false, ['09:00–09:50', '10:30–11:20', '11:20–12:10']],
    ['pushes an earlier period', '09:30', false, ['08:40–09:30', '09:30–10:20', '11:00–11:50']],
    ['keeps the later gaps with shiftsLaterPeriods', '10:05', true, ['09:00–09:50', '10:05–10:55', '11:05–11:55']],
  ])('%s', (_, start, shiftsLaterPeriods, expected) => {
    expect(formatPeriods(adjustPeriod(REGULAR_SETUP, 1, buildPeriod(start), shiftsLaterPeriods))).toEqual(expected);
  });

  test.each(['00:10', '23:00'])('returns null when a start of %s pushes a period out of the day', (start) => {
    expect(adjustPeriod(REGULAR_SETUP, 1, buildPeriod(start), false)).toBeNull();
  });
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

test('inferPattern takes the longest gap as lunch', () => {
  const periods = ['09:00', '09:55', '11:05', '12:00', '13:30'].map((start) => buildPeriod(start));

  expect(inferPattern(periods)).toMatchObject({ breakMin: 5, lunchIndex: 4, lunchMin: 40 });
});
