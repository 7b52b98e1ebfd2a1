import { buildBellSchedule, buildDaysOff, buildSchedule, buildSession } from '@test/support/builders';

import { addDaysOff } from '@/domain/timetable/days-off';
import { revertEdit } from '@/domain/timetable/revert-edit';
import { removeSession } from '@/domain/timetable/session-edits';

const MATH = buildSession();
const BEFORE = buildSchedule({ sessions: [MATH] });

test('keeps days off that were added after the edit', () => {
  const after = addDaysOff(BEFORE, buildDaysOff('2027-03-11'));
  const current = addDaysOff(after, buildDaysOff('2027-03-18'));

  expect(revertEdit({ before: BEFORE, after, current }).value.daysOff).toEqual([buildDaysOff('2027-03-18')]);
});

test('does not bring back a class that was deleted after the edit', () => {
  const after = { ...BEFORE, sessions: [{ ...MATH, location: 'Library' }] };

  expect(revertEdit({ before: BEFORE, after, current: removeSession(after, MATH.id) }).value.sessions).toEqual([]);
});

test('refuses to restore a class whose slot has been filled', () => {
  const after = removeSession(BEFORE, MATH.id);
  const current = { ...after, sessions: [buildSession({ subject: 'Art' })] };

  expect(revertEdit({ before: BEFORE, after, current }).error.code).toBe('overlap');
});

test('names the class that has filled the slot', () => {
  const after = removeSession(BEFORE, MATH.id);
  const current = { ...after, sessions: [buildSession({ subject: 'Art' })] };

  expect(revertEdit({ before: BEFORE, after, current }).error.session.subject).toBe('Art');
});

test('keeps a later cancellation of the same class', () => {
  const cancelDates = (...cancelledDates) => ({ ...BEFORE, sessions: [buildSession({ id: MATH.id, cancelledDates })] });
  const versions = {
    before: BEFORE,
    after: cancelDates('2027-03-15'),
    current: cancelDates('2027-03-15', '2027-03-22'),
  };

  expect(revertEdit(versions).value).toEqual(cancelDates('2027-03-22'));
});

test('keeps a last day that was set after the first day', () => {
  const after = { ...BEFORE, term: { startDate: '2027-03-02', endDate: null } };
  const current = { ...BEFORE, term: { startDate: '2027-03-02', endDate: '2027-07-16' } };

  expect(revertEdit({ before: BEFORE, after, current }).value.term).toEqual({ startDate: null, endDate: '2027-07-16' });
});

test('a later class keeps its time when the insertion of a period is reverted', () => {
  const before = buildSchedule({ bellSchedules: [buildBellSchedule(['10:00-10:50', '11:00-11:50'])] });
  const after = buildSchedule({ bellSchedules: [buildBellSchedule(['09:00-09:50', '10:00-10:50', '11:00-11:50'])] });
  const current = { ...after, sessions: [buildSession({ periods: [1] })] };

  expect(revertEdit({ before, after, current }).value.sessions[0].time.firstIndex).toBe(0);
});
