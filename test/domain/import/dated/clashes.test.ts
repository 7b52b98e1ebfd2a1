import {
  buildEvent,
  buildSingleEvents,
  buildWeeklyEvent,
  importEvents,
  listSubjectWeeks,
} from '@test/support/calendar-files';

import { resolveDay } from '@/domain/schedule/resolve-day';

test('selects one of three parallel groups and offers the others', () => {
  const { schedule, notices } = importEvents(['R1', 'R2', 'R3'].map((LOCATION) => buildWeeklyEvent({ LOCATION })));
  expect(schedule.sessions).toMatchObject([{ location: 'R1' }]);
  expect(notices).toMatchObject([{ session: { location: 'R2' } }, { session: { location: 'R3' } }]);
});

test('prefers a term-long class to a brief one that always overlaps it', () => {
  const workshop = buildSingleEvents([0, 1, 2], { SUMMARY: 'Workshop', time: '083000' });
  expect(importEvents([workshop, buildWeeklyEvent()]).notices).toMatchObject([
    { reason: 'overlap', session: { subject: 'Workshop' } },
  ]);
});

test('keeps both of two courses that share one date', () => {
  const { draft, notices } = importEvents([
    buildSingleEvents([0, 1, 2, 3]),
    buildSingleEvents([3, 4, 5, 6], { SUMMARY: 'Art' }),
  ]);
  expect(listSubjectWeeks(draft, 'Math', 9)).toEqual([0, 1, 2, 3]);
  expect(listSubjectWeeks(draft, 'Art', 9)).toEqual([3, 4, 5, 6]);
  expect(notices).toEqual([]);
});

test('keeps an exam beside the class that it overlaps', () => {
  const { schedule } = importEvents([buildWeeklyEvent(), buildEvent({ SUMMARY: 'Exam' })]);
  expect(resolveDay(schedule, '2027-03-01').occurrences).toMatchObject([{ subject: 'Exam' }, { subject: 'Math' }]);
});

test('shows a clashing class on the dates on which it does not clash', () => {
  const workshop = buildSingleEvents([6, 7, 8, 9, 10, 11], { SUMMARY: 'Workshop', time: '083000' });
  expect(listSubjectWeeks(importEvents([workshop, buildWeeklyEvent()]).draft, 'Workshop', 12)).toEqual([10, 11]);
});

test('leaves out a parallel group on a date on which the selected group is cancelled', () => {
  const { draft } = importEvents([
    buildSingleEvents([0, 1, 3, 4, 5, 6, 7, 8], { SUMMARY: 'Lab A' }),
    buildSingleEvents([0, 1, 2, 3, 4, 5, 6], { SUMMARY: 'Lab B' }),
  ]);
  expect(listSubjectWeeks(draft, 'Lab B', 9)).toEqual([]);
});

test('keeps a class that has a second room in its first weeks', () => {
  const { draft } = importEvents([buildSingleEvents([0, 1, 2], { LOCATION: 'Lab' }), buildWeeklyEvent()]);
  expect(listSubjectWeeks(draft, 'Math', 9)).toHaveLength(10);
});
