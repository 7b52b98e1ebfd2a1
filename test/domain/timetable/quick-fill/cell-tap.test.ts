import { buildBellSchedule, buildRotation, buildSchedule, buildSession } from '@test/support/builders';
import fc from 'fast-check';

import { isScheduleConsistent } from '@/domain/schedule/consistency';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { addDays } from '@/domain/time/date';
import { planCellTap } from '@/domain/timetable/quick-fill/cell-tap';
import { applyChange, findLostDetails } from '@/domain/timetable/quick-fill/session-change';

const MONDAY = '2027-03-08';
const NEXT_MONDAY = '2027-03-15';
const USUAL = buildBellSchedule(['09:00-09:50', '10:00-10:50', '11:00-11:50']);
const MATH = { subject: 'Math', location: 'Room 3', teacher: '', color: '#86CBFA' };
const ART = { subject: 'Art', location: '', teacher: '', color: '#FF9A90' };

const buildLesson = (fields) => buildSession({ periods: [0], ...fields });
const buildSchool = (sessions, fields) =>
  buildSchedule({ bellSchedules: [USUAL], rotation: buildRotation(), sessions, ...fields });
const listSubjects = (schedule, date) => resolveDay(schedule, date).occurrences.map(({ subject }) => subject);

function planTap(schedule, { preset = MATH, ...slot } = {}) {
  return planCellTap(schedule, { weekday: 1, rotationIndex: null, periodIndex: 0, ...slot }, preset, MONDAY);
}

const applyTap = (schedule, options) => applyChange(schedule, planTap(schedule, options)).value;
const tapCell = (sessions, options) => applyTap(buildSchool(sessions), options).sessions;

test('fills an empty cell with the subject, room and colour', () => {
  expect(tapCell([])).toMatchObject([{ ...MATH, recurrence: { weekday: 1 }, time: { firstIndex: 0, lastIndex: 0 } }]);
});

test('clears a cell that has the subject', () => {
  expect(tapCell([buildLesson()])).toEqual([]);
});

test('replaces another subject', () => {
  expect(tapCell([buildLesson()], { preset: ART })).toMatchObject([ART]);
});

test('keeps the teacher, note, dates and overrides when only the room changes', () => {
  const dateRanges = [{ startDate: MONDAY, endDate: NEXT_MONDAY }];
  const lesson = buildLesson({
    location: 'Room 9',
    teacher: 'Tutor',
    note: 'Calculator',
    dateRanges,
    cancelledDates: [MONDAY],
  });

  expect(tapCell([lesson])).toEqual([{ ...lesson, id: expect.any(String), location: 'Room 3' }]);
});

test('leaves a one-date class in the same period', () => {
  const exam = buildLesson({ date: MONDAY });

  expect(tapCell([exam])).toContain(exam);
});

describe('a class of several periods', () => {
  test.each([
    [0, 1],
    [1, 0],
  ])('keeps its other half and its note when period index %i is cleared', (periodIndex, keptIndex) => {
    const sessions = tapCell([buildLesson({ periods: [0, 1], note: 'Lab coat' })], { periodIndex });

    expect(sessions).toMatchObject([{ time: { firstIndex: keptIndex, lastIndex: keptIndex }, note: 'Lab coat' }]);
  });

  test('at a clock time splits when its middle period is cleared', () => {
    const sessions = tapCell([buildSession({ durationMin: 170 })], { periodIndex: 1 });

    expect(sessions).toMatchObject([{ time: USUAL.periods[0] }, { time: USUAL.periods[2] }]);
  });

  test('happens once on the date to which it was moved after it splits', () => {
    const overrides = [{ date: MONDAY, time: { kind: 'clock', startMin: 840, durationMin: 60 } }];

    const schedule = applyTap(buildSchool([buildLesson({ periods: [0, 2], overrides })]), { periodIndex: 1 });

    expect(listSubjects(schedule, MONDAY)).toEqual(['Math']);
  });
});

describe('a rotation by week', () => {
  test('filling one week leaves an every-week class in the others', () => {
    const schedule = buildSchool([buildLesson()], { rotation: buildRotation({ length: 4 }) });

    expect(applyTap(schedule, { preset: ART, rotationIndex: 1 }).sessions).toMatchObject([
      { subject: 'Math', recurrence: { rotationIndexes: [0, 2, 3] } },
      { subject: 'Art', recurrence: { rotationIndexes: [1] } },
    ]);
  });

  test('the same class in all weeks becomes one every-week class with its overrides', () => {
    const lesson = buildLesson({ rotationIndexes: [0], cancelledDates: [MONDAY] });

    expect(tapCell([lesson], { rotationIndex: 1 })).toMatchObject([
      { id: lesson.id, recurrence: { rotationIndexes: null }, overrides: lesson.overrides },
    ]);
  });

  test('filling every week replaces the classes of all weeks', () => {
    const sessions = [buildLesson({ rotationIndexes: [0] }), buildLesson({ ...ART, rotationIndexes: [1] })];

    expect(tapCell(sessions)).toMatchObject([{ subject: 'Math', recurrence: { rotationIndexes: null } }]);
  });
});

describe('a rotation by day', () => {
  const rotation = buildRotation({ unit: 'day', length: 12 });

  test('fills one rotation day and leaves the others', () => {
    const schedule = buildSchool([buildLesson({ rotationIndex: 0 })], { rotation });

    const { sessions } = applyTap(schedule, { weekday: null, rotationIndex: 11 });

    expect(sessions.map(({ recurrence }) => recurrence.rotationIndex)).toEqual([0, 11]);
  });

  test('refuses a weekday class over that of a rotation day', () => {
    const schedule = buildSchool([buildLesson({ rotationIndex: 0 })], { rotation });

    expect(applyChange(schedule, planTap(schedule, { preset: ART })).error.code).toBe('overlap');
  });
});

test.each([
  ['has not started', '2027-05-03', '2027-06-25'],
  ['has ended', '2027-01-04', '2027-02-26'],
])('a new class takes the dates that are left by a course which %s', (_, startDate, endDate) => {
  const course = buildLesson({ ...ART, dateRanges: [{ startDate, endDate }] });

  const schedule = applyTap(buildSchool([course, buildLesson({ weekday: 2 })]));

  expect([MONDAY, startDate].map((date) => listSubjects(schedule, date))).toEqual([['Math'], ['Art']]);
});

test('fills and clears a period that the weekday does not hold', () => {
  const monday = buildBellSchedule([null, '09:00-10:30', null], { id: 'block', weekdays: [1] });

  const filled = applyTap(buildSchool([], { bellSchedules: [USUAL, monday] }));

  expect([filled, applyTap(filled)].map(({ sessions }) => sessions.length)).toEqual([1, 0]);
});

describe('findLostDetails', () => {
  const findLoss = (fields, options, presets = [MATH]) =>
    findLostDetails(planTap(buildSchool([buildLesson(fields)]), options), presets);

  test.each([
    [{ note: 'Calculator' }, { note: 'Calculator' }],
    [{ teacher: 'Tutor' }, { teacher: 'Tutor' }],
    [{ dateRanges: [{ startDate: MONDAY, endDate: NEXT_MONDAY }] }, { hasDates: true }],
    [{ overrides: [{ date: MONDAY, isTest: true }] }, { overrideCount: 1 }],
  ])('reports a cleared class with %j', (fields, expected) => {
    expect(findLoss(fields)).toMatchObject(expected);
  });

  test('counts only the overrides of the cleared week', () => {
    expect(findLoss({ cancelledDates: [MONDAY, NEXT_MONDAY] }, { rotationIndex: 1 }).overrideCount).toBe(1);
  });

  test('ignores a teacher that the subject restores', () => {
    expect(findLoss({ teacher: 'Tutor' }, {}, [{ ...MATH, teacher: 'Tutor' }])).toBeUndefined();
  });

  test('ignores a note that the other half of a double period keeps', () => {
    expect(findLoss({ note: 'Lab coat', periods: [0, 1] })).toBeUndefined();
  });
});

test('after any sequence of taps, each period of each week has the one subject that the taps give it', () => {
  const weekIndexes = [0, 1, 2];
  const tapArbitrary = fc.record({
    preset: fc.constantFrom(MATH, ART),
    periodIndex: fc.nat(2),
    rotationIndex: fc.constantFrom(...weekIndexes, null),
  });
  const readWeek = (schedule, weekIndex) =>
    USUAL.periods.map((_, index) =>
      resolveDay(schedule, addDays(MONDAY, 7 * weekIndex))
        .occurrences.filter(({ periodSpan }) => periodSpan.firstIndex <= index && index <= periodSpan.lastIndex)
        .map(({ subject }) => subject)
        .join(),
    );

  const property = fc.property(fc.array(tapArbitrary), (taps) => {
    let schedule = buildSchool([buildLesson({ periods: [0, 2] })], { rotation: buildRotation({ length: 3 }) });
    const expected = weekIndexes.map(() => ['Math', 'Math', 'Math']);
    for (const tap of taps) {
      schedule = applyTap(schedule, tap);
      const weeks = tap.rotationIndex === null ? expected : [expected[tap.rotationIndex]];
      const isCleared = weeks.every((week) => week[tap.periodIndex] === tap.preset.subject);
      for (const week of weeks) week[tap.periodIndex] = isCleared ? '' : tap.preset.subject;
    }

    expect(weekIndexes.map((weekIndex) => readWeek(schedule, weekIndex))).toEqual(expected);
    expect(isScheduleConsistent(schedule)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
