import { buildSingleEvents, importEvents, listClasses } from '@test/support/calendar-files';

const TERM_WEEKS = [0, 1, 2, 3, 4, 5, 6, 7];

describe('a term of single events', () => {
  test('gives a class its most frequent room', () => {
    const { draft } = importEvents([buildSingleEvents([0], { LOCATION: 'Hall' }), buildSingleEvents([1, 2, 3, 4])]);
    expect(draft.sessions).toMatchObject([{ location: 'Room 3', excludedDates: [] }]);
  });

  test('gives a class its new room after a permanent change', () => {
    const events = [buildSingleEvents([0, 1, 2, 3, 4]), buildSingleEvents([5, 6, 7], { LOCATION: 'Hall' })];
    expect(importEvents(events, '2027-04-05').draft.sessions).toMatchObject([{ location: 'Hall' }]);
  });

  test('keeps the usual room when only the last occurrence is elsewhere', () => {
    const events = [buildSingleEvents([0, 1, 2, 3, 4]), buildSingleEvents([5], { LOCATION: 'Hall' })];
    expect(importEvents(events, '2027-04-05').draft.sessions).toMatchObject([{ location: 'Room 3' }]);
  });

  test('does not take two tests for a fortnightly class', () => {
    const { draft, notices } = importEvents([
      buildSingleEvents(TERM_WEEKS),
      buildSingleEvents([3, 5], { SUMMARY: 'Quiz', weekday: 3 }),
    ]);
    expect(draft.weekRotation).toBeNull();
    expect(notices).toEqual([{ reason: 'notWeekly', title: 'Quiz' }]);
  });

  test('turns an empty week into days off', () => {
    const { draft } = importEvents([buildSingleEvents([0, 1, 2, 4, 5])]);
    expect(draft.excludedDateRanges).toEqual([{ startDate: '2027-03-22', endDate: '2027-03-28' }]);
  });

  test('merges lessons that have a topic in their title, and reports the shortened title', () => {
    const lessons = ['Kant', 'Mill', 'Hume', 'Plato'].map((topic, week) =>
      buildSingleEvents([week], { SUMMARY: `Ethics 101: ${topic}` }),
    );
    const { draft, notices } = importEvents(lessons);
    expect(listClasses(draft)).toEqual(['Mon 09:00 Ethics 101']);
    expect(notices).toEqual([{ reason: 'textShortened', title: 'Ethics 101: Kant' }]);
  });

  test('keeps a description as the note only when most occurrences share it', () => {
    const math = buildSingleEvents(TERM_WEEKS, { DESCRIPTION: 'Bring a ruler' });
    const art = TERM_WEEKS.flatMap((week) =>
      buildSingleEvents([week], { SUMMARY: 'Art', weekday: 2, DESCRIPTION: `Unit ${week}` }),
    );
    expect(importEvents([math, art]).draft.sessions.map(({ note }) => note)).toEqual(['Bring a ruler', '']);
  });
});

describe('a file of up to three weeks', () => {
  test('takes every event of seven days as a class, also across a weekend', () => {
    const { draft } = importEvents([
      buildSingleEvents([0], { weekday: 4 }),
      buildSingleEvents([1], { SUMMARY: 'Art', weekday: 3 }),
    ]);
    expect(listClasses(draft)).toEqual(['Wed 09:00 Art', 'Thu 09:00 Math']);
  });

  test('adds no days off before its first week', () => {
    expect(importEvents([buildSingleEvents([6])]).draft.excludedDateRanges).toEqual([]);
  });

  test('reports an event that occurs in only one of two weeks', () => {
    const { notices } = importEvents([
      buildSingleEvents([0, 1], { weekday: 5 }),
      buildSingleEvents([0], { SUMMARY: 'Trip' }),
    ]);
    expect(notices).toEqual([{ reason: 'happensOnce', title: 'Trip' }]);
  });

  test('finds A/B weeks when most lessons of two weeks differ', () => {
    const { draft } = importEvents([buildSingleEvents([0]), buildSingleEvents([1], { SUMMARY: 'Art' })]);
    expect(listClasses(draft)).toEqual(['Mon 09:00 Math A', 'Mon 09:00 Art B']);
  });

  test('offers a single substitution as an overlap', () => {
    const otherLessons = [2, 3, 4].flatMap((weekday) => buildSingleEvents([0, 1], { weekday }));
    const { notices } = importEvents([
      otherLessons,
      buildSingleEvents([0]),
      buildSingleEvents([1], { SUMMARY: 'Art' }),
    ]);
    expect(notices).toMatchObject([{ reason: 'overlap', session: { subject: 'Art', rotationWeek: null } }]);
  });
});
