import { buildDaysOff } from '@test/support/builders';
import { buildDay, importDays, listSchoolDates } from '@test/support/dated-events';

import { acceptDaysOff } from '@/domain/import/offered-days-off';
import { resolveDay } from '@/domain/schedule/resolve-day';

const DAYS = listSchoolDates(10, ['2027-03-17']).map((date, index) => buildDay(date, index % 2 ? 'EFGH' : 'ABCD'));
const OFFERED_DAY = buildDaysOff('2027-04-02', '2027-04-02', 'Sports day');

test('names days off after the all-day event that covers them', () => {
  const holiday = buildDaysOff('2027-03-17', '2027-03-17', 'Founders Day');
  expect(importDays(DAYS, { allDayEvents: [holiday] })).toMatchObject({
    schedule: { daysOff: [holiday] },
    notices: [],
  });
});

test('keeps the classes during an all-day event until the user accepts it as days off', () => {
  const { schedule } = importDays(DAYS, { allDayEvents: [OFFERED_DAY] });
  expect(resolveDay(schedule, '2027-04-02').occurrences).toHaveLength(4);
  expect(resolveDay(acceptDaysOff(schedule, OFFERED_DAY), '2027-04-02').occurrences).toEqual([]);
});

test('accepted days off do not shift a rotation that pauses', () => {
  const { schedule } = importDays(DAYS);
  expect(resolveDay(acceptDaysOff(schedule, OFFERED_DAY), '2027-04-05')).toEqual(resolveDay(schedule, '2027-04-05'));
});
