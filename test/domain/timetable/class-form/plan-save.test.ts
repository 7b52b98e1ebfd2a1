import { buildBellSchedule, buildDaysOff, buildRotation, buildSchedule, buildSession } from '@test/support/builders';

import { resolveDay } from '@/domain/schedule/resolve-day';
import { createFormTarget } from '@/domain/timetable/class-form/form-target';
import { applyEnteredValues, getInitialValues } from '@/domain/timetable/class-form/form-values';
import { planSave } from '@/domain/timetable/class-form/plan-save';
import { createTimeEntry } from '@/domain/timetable/class-form/time-entry';
import { removeSession } from '@/domain/timetable/session-edits';

const THURSDAY = '2027-03-18';
const FRIDAY = '2027-03-19';
const MATH = buildSession({ weekday: 4 });
const SCHEDULE = buildSchedule({ sessions: [MATH] });
const MATH_REQUEST = { sessionId: MATH.id, date: THURSDAY };

function saveForm(schedule, request, enteredValues) {
  const target = createFormTarget(schedule, request);
  const initialValues = getInitialValues(target, enteredValues.scope ?? target.scopes[0]);
  const result = planSave(target, applyEnteredValues(schedule, initialValues, enteredValues), []);
  return result.ok ? result.value : result;
}

describe('one date', () => {
  test('stores only what differs from the usual class', () => {
    const { schedule } = saveForm(SCHEDULE, MATH_REQUEST, { scope: 'date', location: 'Lab ' });

    expect(schedule.sessions).toEqual([
      { ...MATH, overrides: [{ date: THURSDAY, location: 'Lab', isCancelled: false, isTest: false }] },
    ]);
  });

  test('entering the usual values again removes the override', () => {
    const { schedule } = saveForm(SCHEDULE, MATH_REQUEST, { scope: 'date', location: 'Lab' });

    expect(saveForm(schedule, MATH_REQUEST, { location: MATH.location }).schedule).toEqual(SCHEDULE);
  });

  test('a substitute subject brings its room and colour', () => {
    const sessions = [MATH, buildSession({ subject: 'Art', location: 'Studio', color: '#FFA8D0' })];

    const { schedule } = saveForm(buildSchedule({ sessions }), MATH_REQUEST, { scope: 'date', subject: 'Art' });

    expect(resolveDay(schedule, THURSDAY).occurrences).toMatchObject([{ location: 'Studio', color: '#FFA8D0' }]);
  });

  test('cannot be edited while school is closed', () => {
    const vacation = { startDate: '2027-03-15', resumeDate: '2027-03-22' };

    expect(createFormTarget({ ...SCHEDULE, vacation }, MATH_REQUEST).scopes).toEqual(['usual']);
  });

  test('refuses a date on which the period is not held', () => {
    const bellSchedules = [
      buildBellSchedule(['09:00-09:50']),
      buildBellSchedule([null], { id: 'friday', weekdays: [5] }),
    ];
    const schedule = buildSchedule({
      bellSchedules,
      sessions: [buildSession({ id: MATH.id, weekday: 4, periods: [0] })],
    });

    expect(saveForm(schedule, MATH_REQUEST, { scope: 'date', date: FRIDAY }).error.code).toBe('periodNotHeld');
  });

  test('a one-date class takes its test mark to another date', () => {
    const exam = buildSession({ date: THURSDAY, overrides: [{ date: THURSDAY, isTest: true }] });

    const { schedule } = saveForm(
      buildSchedule({ sessions: [exam] }),
      { sessionId: exam.id, date: THURSDAY },
      { date: FRIDAY },
    );

    expect(resolveDay(schedule, FRIDAY).occurrences).toMatchObject([{ isTest: true }]);
  });
});

describe('a moved class', () => {
  const { schedule: movedSchedule } = saveForm(SCHEDULE, MATH_REQUEST, { scope: 'date', date: FRIDAY });
  const movedRequest = { sessionId: movedSchedule.sessions[1].id, date: FRIDAY };

  test('is cancelled on its usual date and happens on the new one', () => {
    expect(resolveDay(movedSchedule, THURSDAY).cancelledOccurrences).toMatchObject([{ subject: 'Math' }]);
    expect(resolveDay(movedSchedule, FRIDAY).occurrences).toMatchObject([{ subject: 'Math', location: 'Room 3' }]);
  });

  test.each([MATH_REQUEST, movedRequest])('moves again from $date without leaving a copy', (request) => {
    const { sessions } = saveForm(movedSchedule, request, { date: '2027-03-20' }).schedule;

    expect(sessions.slice(1)).toMatchObject([{ id: movedRequest.sessionId, recurrence: { date: '2027-03-20' } }]);
  });

  test('is the usual class again on its usual date', () => {
    expect(saveForm(movedSchedule, movedRequest, { date: THURSDAY }).schedule).toEqual(SCHEDULE);
  });

  test('follows a new room of the usual class', () => {
    const { schedule } = saveForm(movedSchedule, MATH_REQUEST, { scope: 'usual', location: 'Lab' });

    expect(resolveDay(schedule, FRIDAY).occurrences).toMatchObject([{ location: 'Lab' }]);
  });

  test('is a one-date class after the usual class is deleted', () => {
    expect(createFormTarget(removeSession(movedSchedule, MATH.id), movedRequest)).toMatchObject({
      date: FRIDAY,
      scopes: ['date'],
    });
  });
});

describe('collisions', () => {
  const plan = saveForm(SCHEDULE, { date: THURSDAY, scope: 'date' }, { subject: 'Exam' });

  test('a one-date class reports the class at its time', () => {
    expect(plan.collisions).toMatchObject([{ subject: 'Math' }]);
  });

  test('an accepted collision is not reported again', () => {
    expect(
      saveForm(plan.schedule, { sessionId: plan.schedule.sessions[1].id, date: THURSDAY }, { location: 'Hall' })
        .collisions,
    ).toEqual([]);
  });

  test('a class does not collide with its own usual time', () => {
    const timeEntry = createTimeEntry({ ...MATH.time, startMin: 560 });

    expect(saveForm(SCHEDULE, MATH_REQUEST, { scope: 'date', timeEntry }).collisions).toEqual([]);
  });

  test('a class that moves onto its next occurrence collides with it', () => {
    expect(saveForm(SCHEDULE, MATH_REQUEST, { scope: 'date', date: '2027-03-25' }).collisions).toHaveLength(1);
  });
});

describe('overrides of a changed class', () => {
  const schedule = buildSchedule({
    daysOff: [buildDaysOff(THURSDAY)],
    sessions: [buildSession({ id: MATH.id, weekday: 4, cancelledDates: [THURSDAY, '2027-04-01'] })],
  });

  test('another day removes and reports them', () => {
    expect(saveForm(schedule, MATH_REQUEST, { weekdays: [5] })).toMatchObject({
      orphanedDates: [THURSDAY, '2027-04-01'],
      schedule: { sessions: [{ overrides: [] }] },
    });
  });

  test('fewer weeks keep those within them, also on a day off', () => {
    const dateRanges = [{ startDate: '2027-03-01', endDate: '2027-03-31' }];

    expect(saveForm(schedule, MATH_REQUEST, { dateRanges }).schedule.sessions[0].overrides).toMatchObject([
      { date: THURSDAY },
    ]);
  });

  test('another time keeps them', () => {
    const timeEntry = createTimeEntry({ ...MATH.time, startMin: 600 });

    expect(saveForm(schedule, MATH_REQUEST, { timeEntry }).schedule.sessions[0].overrides).toHaveLength(2);
  });
});

describe('a new repeating class', () => {
  const addClass = (fields, enteredValues) =>
    saveForm(buildSchedule(fields), { date: '2027-03-10' }, { subject: 'Art', weekdays: [1], ...enteredValues });

  test.each([
    ['the shown week', {}, {}, null],
    ['a term that has not begun', { term: { startDate: '2027-09-01', endDate: null } }, {}, null],
    ['the other rotation week', { rotation: buildRotation() }, { rotationWeeks: [1] }, '2027-03-15'],
    [
      'a later rotation day',
      { rotation: buildRotation({ unit: 'day', length: 8 }) },
      { weekdays: [], rotationDays: [6] },
      '2027-03-16',
    ],
    ['later weeks', {}, { dateRanges: [{ startDate: '2027-04-24', endDate: '2027-06-18' }] }, '2027-04-26'],
    ['past weeks', {}, { dateRanges: [{ startDate: '2027-01-01', endDate: '2027-01-31' }] }, '2027-01-04'],
  ])('in %s has the date to show', (_name, fields, enteredValues, expected) => {
    expect(addClass(fields, enteredValues).shownDate).toBe(expected);
  });

  test('is refused when its dates hold none of its weekday', () => {
    expect(addClass({}, { dateRanges: [{ startDate: THURSDAY, endDate: FRIDAY }] }).error.code).toBe('neverMeets');
  });
});
