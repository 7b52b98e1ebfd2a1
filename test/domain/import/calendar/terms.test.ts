import {
  buildEvent,
  buildSingleEvents,
  buildWeeklyEvent,
  importEvents,
  listClasses,
} from '@test/support/calendar-files';

const SPRING_CLASS = buildWeeklyEvent();
const AUTUMN_CLASS = buildWeeklyEvent({ SUMMARY: 'Art', DTSTART: '20270906T090000' });
const FULL_YEAR_CLASSES = buildEvent({ SUMMARY: 'Latin', RRULE: 'FREQ=WEEKLY;BYDAY=TH,FR;UNTIL=20271231' });

test.each([
  ['the first term before it starts', '2027-01-10', 'Math', 'Art'],
  ['the current term', '2027-04-01', 'Math', 'Art'],
  ['the next term between terms', '2027-07-01', 'Art', 'Math'],
  ['the latest term after all have ended', '2029-01-01', 'Art', 'Math'],
])('selects %s', (_, today, expectedSubject, otherSubject) => {
  const { draft, notices } = importEvents([AUTUMN_CLASS, SPRING_CLASS], today);
  expect(draft.sessions).toMatchObject([{ subject: expectedSubject }]);
  expect(notices).toEqual([{ reason: 'otherTerm', title: otherSubject }]);
});

test('separates terms that have no break between them', () => {
  const { notices } = importEvents([SPRING_CLASS, buildWeeklyEvent({ SUMMARY: 'Art', DTSTART: '20270511T090000' })]);
  expect(notices).toEqual([{ reason: 'otherTerm', title: 'Art' }]);
});

test('keeps a rule without an end in a later term', () => {
  const club = buildEvent({ SUMMARY: 'Choir', DTSTART: '20250107T180000', RRULE: 'FREQ=WEEKLY' });
  const { draft } = importEvents([club, SPRING_CLASS, AUTUMN_CLASS], '2027-09-01');
  expect(listClasses(draft)).toEqual(['Mon 09:00 Art', 'Tue 18:00 Choir']);
});

test.each([
  ['2027-03-01', 'Art'],
  ['2027-09-06', 'Math'],
])('on %s, leaves out the half-year course %s from among full-year courses', (today, title) => {
  const { notices } = importEvents([FULL_YEAR_CLASSES, SPRING_CLASS, AUTUMN_CLASS], today);
  expect(notices).toEqual([{ reason: 'otherTerm', title }]);
});

test('makes the weeks before a future term days off', () => {
  const { draft } = importEvents([AUTUMN_CLASS], '2027-08-04');
  expect(draft.excludedDateRanges).toEqual([{ startDate: '2027-08-02', endDate: '2027-09-05' }]);
});

describe('a class that changes its time during the term', () => {
  const events = [
    buildEvent({ SUMMARY: 'Latin', RRULE: 'FREQ=WEEKLY;BYDAY=TH,FR;COUNT=20' }),
    buildSingleEvents([0, 1, 2, 3]),
    buildSingleEvents([4, 5, 6, 7, 8, 9], { time: '110000' }),
  ];

  test('has both times, and skips the new one until the change', () => {
    const { draft } = importEvents(events);
    expect(listClasses(draft).slice(0, 2)).toEqual(['Mon 09:00 Math', 'Mon 11:00 Math']);
    expect(draft.sessions.find(({ startMin }) => startMin === 660).excludedDates).toEqual([
      '2027-03-01',
      '2027-03-08',
      '2027-03-15',
      '2027-03-22',
    ]);
  });

  test('has only its new time when the change is past', () => {
    const { draft } = importEvents(events, '2027-04-19');
    expect(listClasses(draft)).toEqual(['Mon 11:00 Math', 'Thu 09:00 Latin', 'Fri 09:00 Latin']);
  });
});

test('prefers a term-long class to a brief one that overlaps it', () => {
  const workshop = buildSingleEvents([0, 1, 2], { SUMMARY: 'Workshop', time: '083000' });
  expect(importEvents([workshop, SPRING_CLASS]).notices).toMatchObject([
    { reason: 'overlap', session: { subject: 'Workshop' } },
  ]);
});
