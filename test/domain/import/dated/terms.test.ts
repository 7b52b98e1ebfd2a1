import {
  buildEvent,
  buildWeeklyEvent,
  importEvents,
  listClasses,
  listSubjectWeeks,
} from '@test/support/calendar-files';

const SPRING_CLASS = buildEvent({ RRULE: 'FREQ=WEEKLY;COUNT=4' });
const AUTUMN_CLASS = buildEvent({ SUMMARY: 'Art', DTSTART: '20270906T090000', RRULE: 'FREQ=WEEKLY;COUNT=3' });

test('takes the term from the first and last event', () => {
  expect(importEvents([buildWeeklyEvent()], '2027-01-10').schedule.term).toEqual({
    startDate: '2027-03-01',
    endDate: '2027-05-03',
  });
});

test.each(['2027-01-10', '2027-03-17', '2029-01-01'])('on %s, gives each of two terms its own weeks', (today) => {
  const { draft, notices } = importEvents([AUTUMN_CLASS, SPRING_CLASS], today);
  expect(listSubjectWeeks(draft, 'Math', 40)).toEqual([0, 1, 2, 3]);
  expect(listSubjectWeeks(draft, 'Art', 40)).toEqual([27, 28, 29]);
  expect(notices).toEqual([]);
});

test('leaves out a term that is over when another follows', () => {
  const { draft, notices } = importEvents([AUTUMN_CLASS, SPRING_CLASS], '2027-07-01');
  expect(listClasses(draft)).toEqual(['Mon 09:00 Art']);
  expect(notices).toMatchObject([{ reason: 'otherTerm', title: 'Math' }]);
});

test('ends a course although another rule has no end', () => {
  const { draft } = importEvents([
    SPRING_CLASS,
    buildEvent({ SUMMARY: 'Choir', DTSTART: '20250107T180000', RRULE: 'FREQ=WEEKLY' }),
  ]);
  expect(listSubjectWeeks(draft, 'Math', 149)).toEqual([0, 1, 2, 3]);
  expect(listSubjectWeeks(draft, 'Choir', 149)).toHaveLength(150);
});

test('leaves out the past when the whole term exceeds the limits', () => {
  const pastEvents = Array.from({ length: 2001 }, (_, index) => buildEvent({ SUMMARY: `Talk${index}` }));
  expect(listClasses(importEvents([pastEvents, SPRING_CLASS], '2027-03-02').draft)).toEqual(['Mon 09:00 Math']);
});
