import { buildSchedule } from '@test/support/builders';

import { setTermBound } from '@/domain/timetable/term-edits';

const SCHEDULE = buildSchedule({ term: { startDate: '2027-03-02', endDate: '2027-07-16' } });

test('clears one bound and keeps the other', () => {
  expect(setTermBound(SCHEDULE, 'startDate', null).term).toEqual({ startDate: null, endDate: '2027-07-16' });
});

test('a first day after the last day clears the last day', () => {
  expect(setTermBound(SCHEDULE, 'startDate', '2027-09-01').term).toEqual({ startDate: '2027-09-01', endDate: null });
});
