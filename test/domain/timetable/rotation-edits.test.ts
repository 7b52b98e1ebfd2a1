import { buildBellSchedule, buildDaysOff, buildRotation, buildSchedule, buildSession } from '@test/support/builders';

import { isScheduleConsistent } from '@/domain/schedule/consistency';
import { getRotationIndex } from '@/domain/schedule/rotation';
import { countSessionChanges, DEFAULT_CONVERSION_OPTIONS } from '@/domain/timetable/rotation-conversion';
import {
  changeRotation,
  getReferenceDate,
  setRotationIndex,
  updateRotationCounting,
} from '@/domain/timetable/rotation-edits';

const TODAY = '2027-03-10';
const TWO_WEEKS = { unit: 'week', length: 2 };
const SIX_DAYS = { unit: 'day', length: 6 };
const HOLIDAY_WEEK = buildDaysOff('2027-02-15', '2027-02-19');

function applyCycle(fields, cycle, { today = TODAY, ...options } = {}) {
  return changeRotation(buildSchedule(fields), cycle, { ...DEFAULT_CONVERSION_OPTIONS, ...options }, today);
}

const listRecurrences = ({ sessions }) => sessions.map(({ recurrence }) => recurrence);

test.each([
  ['a Saturday', {}, '2027-03-13', '2027-03-15'],
  ['a holiday', { daysOff: [HOLIDAY_WEEK] }, '2027-02-16', '2027-02-22'],
  ['a date before the term', { term: { startDate: '2027-09-01', endDate: null } }, TODAY, '2027-09-01'],
  ['a date after the term', { term: { startDate: null, endDate: '2027-02-01' } }, TODAY, TODAY],
])('finds the reference date of %s', (_name, fields, today, expected) => {
  expect(getReferenceDate(buildSchedule(fields), today)).toBe(expected);
});

describe('indexes', () => {
  test('the week after A week 2026-12-28 is B', () => {
    expect(getRotationIndex(applyCycle({}, TWO_WEEKS, { today: '2026-12-28' }), '2027-01-04')).toBe(1);
  });

  test('with pausing, the week after a B week and a holiday week is A', () => {
    const schedule = applyCycle({ daysOff: [HOLIDAY_WEEK] }, TWO_WEEKS, { today: '2027-02-10' });

    expect(getRotationIndex(setRotationIndex(schedule, '2027-02-10', 1), '2027-02-22')).toBe(0);
  });

  test('the first index of a new rotation also numbers the earlier dates', () => {
    expect(getRotationIndex(setRotationIndex(applyCycle({}, SIX_DAYS), TODAY, 2), '2027-03-08')).toBe(0);
  });

  test('a later index leaves the earlier dates unchanged', () => {
    const schedule = setRotationIndex(applyCycle({}, SIX_DAYS), '2027-03-12', 5);

    expect(['2027-03-11', '2027-03-12'].map((date) => getRotationIndex(schedule, date))).toEqual([1, 5]);
  });

  test('a Wednesday whose classes move to the third rotation day is that day', () => {
    expect(getRotationIndex(applyCycle({ sessions: [buildSession({ weekday: 3 })] }, SIX_DAYS), TODAY)).toBe(2);
  });

  test('a longer cycle keeps the index of today', () => {
    expect(getRotationIndex(applyCycle({ rotation: buildRotation(SIX_DAYS) }, { unit: 'day', length: 8 }), TODAY)).toBe(
      2,
    );
  });

  test('enabling pausing after a holiday keeps the letter of the current week', () => {
    const rotation = buildRotation({ anchors: [{ date: '2027-02-08', index: 0 }] });
    const schedule = updateRotationCounting(
      buildSchedule({ rotation, daysOff: [HOLIDAY_WEEK] }),
      { pausesOverBreaks: true },
      '2027-02-22',
    );

    expect(getRotationIndex(schedule, '2027-02-22')).toBe(0);
  });

  test('the last school weekday cannot be removed', () => {
    const schedule = buildSchedule({ rotation: buildRotation({ ...SIX_DAYS, schoolWeekdays: [1] }) });

    expect(updateRotationCounting(schedule, { schoolWeekdays: [] }, TODAY)).toBe(schedule);
  });
});

describe('classes', () => {
  const byWeeks = {
    rotation: buildRotation({ length: 3 }),
    sessions: [null, [0], [1, 2], [2]].map((rotationIndexes, index) =>
      buildSession({ weekday: index + 1, rotationIndexes }),
    ),
  };
  const byDays = {
    rotation: buildRotation(SIX_DAYS),
    sessions: [1, 5].map((rotationIndex) => buildSession({ rotationIndex })),
  };

  test('ending a rotation by week repeats the kept week and removes the others', () => {
    expect(listRecurrences(applyCycle(byWeeks, null, { keptWeekIndex: 1 }))).toMatchObject([
      { weekday: 1, rotationIndexes: null },
      { weekday: 3, rotationIndexes: null },
    ]);
  });

  test('fewer weeks remove only the classes that have no week left', () => {
    expect(countSessionChanges(buildSchedule(byWeeks), applyCycle(byWeeks, TWO_WEEKS))).toEqual({
      changedCount: 1,
      removedCount: 1,
    });
  });

  test('rotation days fill the weekdays, week after week', () => {
    expect(listRecurrences(applyCycle(byDays, TWO_WEEKS))).toMatchObject([
      { weekday: 2, rotationIndexes: [0] },
      { weekday: 1, rotationIndexes: [1] },
    ]);
  });

  test('a lesson moves to a rotation day and a club stays on its weekday', () => {
    const bellSchedules = [buildBellSchedule(['09:00-09:50'])];
    const sessions = [buildSession({ weekday: 2, periods: [0] }), buildSession({ weekday: 2, startMin: 1020 })];

    expect(listRecurrences(applyCycle({ bellSchedules, sessions }, SIX_DAYS))).toMatchObject([
      { rotationIndex: 1 },
      { weekday: 2 },
    ]);
  });

  test('classes stay on their weekdays on request', () => {
    const sessions = [buildSession()];

    expect(applyCycle({ sessions }, SIX_DAYS, { convertsWeekdays: false }).sessions).toEqual(sessions);
  });

  test.each([null, TWO_WEEKS, { unit: 'week', length: 4 }, { unit: 'day', length: 2 }, { unit: 'day', length: 12 }])(
    'the change to %j leaves a consistent schedule',
    (cycle) => {
      expect([byWeeks, byDays].map((fields) => isScheduleConsistent(applyCycle(fields, cycle)))).toEqual([true, true]);
    },
  );
});
