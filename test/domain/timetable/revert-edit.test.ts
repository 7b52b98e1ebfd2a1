import { buildDaysOff, buildSchedule, buildSession } from '@test/support/builders';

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
