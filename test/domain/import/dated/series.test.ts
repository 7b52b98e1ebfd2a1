import { buildLocalizer } from '@test/support/builders';
import { buildSingleEvents, importEvents } from '@test/support/calendar-files';

import { listCandidates, listSelectedSessions, toggleCandidate } from '@/domain/import/draft-review';
import { describeSessions } from '@/domain/import/session-slot';

/** One event on each of Monday to Thursday, in four different weeks. */
function buildIrregularEvents(properties) {
  return [0, 1, 4, 6].flatMap((week, index) => buildSingleEvents([week], { weekday: index + 1, ...properties }));
}

function importCandidates(events) {
  const { schedule, notices, seriesEntries } = importEvents(events);
  return { schedule, candidates: listCandidates(schedule, notices, seriesEntries) };
}

function selectLastOffer({ schedule, candidates }) {
  const { session } = candidates.findLast(({ isSelected }) => !isSelected);
  return listSelectedSessions(toggleCandidate(schedule, candidates, session));
}

const LAB_GROUPS = ['Lab A', 'Lab B', 'Lab C'].map((SUMMARY) => buildIrregularEvents({ SUMMARY }));

test('selects the first of the parallel groups on irregular dates', () => {
  expect(importEvents(LAB_GROUPS).schedule.sessions.map(({ subject }) => subject)).toEqual(Array(4).fill('Lab A'));
});

test('replaces every date of a group with one choice', () => {
  expect(selectLastOffer(importCandidates(LAB_GROUPS)).map(({ subject }) => subject)).toEqual(Array(4).fill('Lab C'));
});

test('distinguishes groups with one title by their room', () => {
  const review = importCandidates(['R1', 'R2'].map((LOCATION) => buildIrregularEvents({ LOCATION })));
  expect(selectLastOffer(review).map(({ location }) => location)).toEqual(Array(4).fill('R2'));
});

test('replaces the weekly class of a group together with its extra date', () => {
  const groups = ['Lab A', 'Lab B'].flatMap((SUMMARY) => [
    buildSingleEvents([0, 1, 2, 3, 4], { SUMMARY }),
    buildSingleEvents([2], { SUMMARY, weekday: 3, time: '140000' }),
  ]);
  expect(selectLastOffer(importCandidates(groups))).toMatchObject([{ subject: 'Lab B' }, { subject: 'Lab B' }]);
});

test('keeps two irregular classes that collide once', () => {
  const art = [
    ...buildSingleEvents([0], { SUMMARY: 'Art' }),
    ...buildIrregularEvents({ SUMMARY: 'Art', time: '140000' }),
  ];
  expect(importEvents([buildIrregularEvents({}), art]).notices).toEqual([]);
});

test('describes the dates of an irregular class as one candidate', () => {
  const { schedule, candidates } = importCandidates([buildIrregularEvents({})]);
  expect(
    candidates.map(({ sessions }) => describeSessions(schedule, sessions, '2027-03-01', buildLocalizer())),
  ).toEqual(['09:00–09:50 · Room 3\nMon 1 March, Tue 9 March, Wed 31 March, Thu 15 April']);
});
