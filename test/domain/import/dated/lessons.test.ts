import { buildSingleEvents, buildWeeklyEvent, importEvents, listClasses } from '@test/support/calendar-files';

import { resolveDay } from '@/domain/schedule/resolve-day';

function buildTitledEvents(titles, properties = {}) {
  return titles.flatMap((SUMMARY, week) => buildSingleEvents([week], { SUMMARY, ...properties }));
}

test.each([
  ['Week #: EU Law', 'EU Law'],
  ['Lecture # - Equity', 'Equity'],
  ['Statistics (Week #)', 'Statistics'],
  ['#주차: 자료구조', '자료구조'],
  ['Vecka #: Statistik', 'Statistik'],
  ['Physics lab #', 'Physics lab'],
  ['Physics - Room 3', 'Physics'],
  ['CS 10: Programming', 'CS 10: Programming'],
  ['Lunch club', 'Lunch club'],
])('gives events titled %s the subject %s', (template, subject) => {
  const titles = [1, 2, 3, 4, 5].map((number) => template.replace('#', number));
  expect(listClasses(importEvents(buildTitledEvents(titles)).draft)).toEqual([`Mon 09:00 ${subject}`]);
});

test('keeps the topic in a title as the note of its date', () => {
  const { schedule } = importEvents(
    buildTitledEvents(['Kant', 'Mill', 'Hume', 'Plato'].map((topic) => `Ethics 101: ${topic}`)),
  );
  expect(resolveDay(schedule, '2027-03-08').occurrences).toMatchObject([
    { subject: 'Ethics 101', dateNote: 'Ethics 101: Mill' },
  ]);
});

test('does not take subjects that share a group name for topics', () => {
  const titles = ['Art', 'Law', 'Math', 'Music'].map((subject) => `${subject}: Group A`);
  const { schedule } = importEvents([buildTitledEvents(titles), buildTitledEvents(titles, { weekday: 2 })]);
  expect(resolveDay(schedule, '2027-03-08').occurrences).toMatchObject([{ subject: 'Law: Group A' }]);
});

test.each(['Lunch', 'Morning break (15 min)', 'Break 10B/Zb1', 'Mittagspause', '점심시간'])(
  'leaves out %s',
  (SUMMARY) => {
    const { draft, notices } = importEvents([
      buildWeeklyEvent(),
      buildWeeklyEvent({ SUMMARY, DTSTART: '20270301T120000' }),
    ]);
    expect(listClasses(draft)).toEqual(['Mon 09:00 Math']);
    expect(notices).toMatchObject([{ reason: 'break', title: SUMMARY }]);
  },
);

test('splits a class of eight hours into two consecutive classes', () => {
  expect(listClasses(importEvents([buildWeeklyEvent({ DURATION: 'PT8H' })]).draft)).toEqual([
    'Mon 09:00 Math',
    'Mon 13:00 Math',
  ]);
});

test('splits a class at midnight', () => {
  const { draft } = importEvents([buildWeeklyEvent({ DTSTART: '20270301T233000' })]);
  expect(listClasses(draft)).toEqual(['Mon 23:30 Math', 'Tue 00:00 Math']);
});

test('keeps the endings of long titles that differ only there', () => {
  const events = ['Lecture 1', 'Tutorial'].map((kind, index) =>
    buildSingleEvents([0], { SUMMARY: `Foundations of International Commercial Law ${kind}`, weekday: index + 1 }),
  );
  expect(
    importEvents(events)
      .schedule.sessions.map(({ subject }) => subject)
      .sort(),
  ).toEqual(['Foundations of International… Lecture 1', 'Foundations of Internation… Law Tutorial']);
});
