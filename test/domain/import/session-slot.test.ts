import { buildBellSchedule, buildLocalizer, buildRotation, buildSchedule, buildSession } from '@test/support/builders';

import { describeSlot } from '@/domain/import/session-slot';

test.each([
  ['Mon 09:00–09:50 · Week B · Room 3', { rotationIndexes: [1] }, { rotation: buildRotation() }],
  ['Day 3 · 09:00–09:50 · Room 3', { rotationIndex: 2 }, { rotation: buildRotation({ unit: 'day', length: 6 }) }],
  ['Mon 08:00–08:45 · Room 3', { periods: [0] }, { bellSchedules: [buildBellSchedule(['08:00-08:45'])] }],
  ['Fri 19 March · 09:00–09:50 · Room 3', { date: '2027-03-19' }, {}],
  ['Mon 09:00–09:50 · Room 3\n1–28 March', { dateRanges: [{ startDate: '2027-03-01', endDate: '2027-03-28' }] }, {}],
])('describes a class as %s', (expected, sessionFields, scheduleFields) => {
  expect(describeSlot(buildSchedule(scheduleFields), buildSession(sessionFields), buildLocalizer())).toBe(expected);
});
