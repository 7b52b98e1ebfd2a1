import { buildSingleEvents, importEvents, listClasses, listSubjectWeeks } from '@test/support/calendar-files';

const TERM_WEEKS = [0, 1, 2, 3, 4, 5, 6, 7];

describe('a term of single events', () => {
  test('gives a class its most frequent room, and another room to its date', () => {
    const { schedule } = importEvents([buildSingleEvents([0], { LOCATION: 'Hall' }), buildSingleEvents([1, 2, 3, 4])]);
    expect(schedule.sessions).toMatchObject([
      { location: 'Room 3', overrides: [{ date: '2027-03-01', location: 'Hall' }] },
    ]);
  });

  test('splits a class at a lasting change of room', () => {
    const { schedule } = importEvents([
      buildSingleEvents([0, 1, 2, 3, 4]),
      buildSingleEvents([5, 6, 7], { LOCATION: 'Hall' }),
    ]);
    expect(schedule.sessions).toMatchObject([
      { location: 'Room 3', recurrence: { dateRanges: [{ endDate: '2027-04-04' }] } },
      { location: 'Hall', recurrence: { dateRanges: [{ startDate: '2027-04-05' }] } },
    ]);
  });

  test('gives a class that is in another room every week no usual room', () => {
    const { schedule } = importEvents(TERM_WEEKS.map((week) => buildSingleEvents([week], { LOCATION: `Lab ${week}` })));
    expect(schedule.sessions).toMatchObject([
      { location: '', overrides: TERM_WEEKS.map((week) => ({ location: `Lab ${week}` })) },
    ]);
  });

  test('gives an irregular course its weeks instead of cancellations', () => {
    const { schedule } = importEvents([
      buildSingleEvents(TERM_WEEKS),
      buildSingleEvents([0, 1, 3, 6, 7], { SUMMARY: 'Lab', time: '140000' }),
    ]);
    expect(schedule.sessions[1].recurrence.dateRanges).toHaveLength(3);
    expect(schedule.sessions[1].overrides).toEqual([]);
  });

  test('does not take two tests for a fortnightly class', () => {
    const { draft } = importEvents([
      buildSingleEvents(TERM_WEEKS),
      buildSingleEvents([3, 5], { SUMMARY: 'Quiz', weekday: 3 }),
    ]);
    expect(listClasses(draft)).toEqual(['Mon 09:00 Math', 'Wed 24 March · 09:00 Quiz', 'Wed 7 April · 09:00 Quiz']);
  });

  test('turns an empty week into days off', () => {
    const { schedule } = importEvents([buildSingleEvents([0, 1, 2, 4, 5])]);
    expect(schedule.daysOff).toEqual([{ startDate: '2027-03-22', endDate: '2027-03-26', name: '' }]);
  });

  test('gives a class no course dates when its first date is a day off', () => {
    const weeks = [...Array(30).keys()];
    const { schedule } = importEvents([buildSingleEvents(weeks, { weekday: 5 }), buildSingleEvents(weeks.slice(2))]);
    expect(schedule.daysOff).toMatchObject([{ startDate: '2027-03-08' }]);
    expect(schedule.sessions[1]).toMatchObject({ recurrence: { dateRanges: null }, overrides: [] });
  });

  test('keeps what one description adds to the usual one as the note of its date', () => {
    const { schedule } = importEvents([
      buildSingleEvents([0, 1, 2, 3], { DESCRIPTION: 'Set 2' }),
      buildSingleEvents([4], { DESCRIPTION: 'Set 2\\nBring a ruler' }),
    ]);
    expect(schedule.sessions).toMatchObject([{ note: 'Set 2', overrides: [{ note: 'Bring a ruler' }] }]);
  });

  test('keeps a description as the note only when most occurrences share it', () => {
    const math = buildSingleEvents(TERM_WEEKS, { DESCRIPTION: 'Bring a ruler' });
    const art = TERM_WEEKS.flatMap((week) =>
      buildSingleEvents([week], { SUMMARY: 'Art', weekday: 2, DESCRIPTION: `Unit ${week}` }),
    );
    expect(importEvents([math, art]).schedule.sessions.map(({ note }) => note)).toEqual(['Bring a ruler', '']);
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

  test('starts on its first date and repeats after its last', () => {
    const { draft, repeatsAfterDate } = importEvents([buildSingleEvents([6, 7])]);
    expect(listSubjectWeeks(draft, 'Math', 9)).toEqual([6, 7, 8, 9]);
    expect(repeatsAfterDate).toBe('2027-04-19');
  });

  test('does not repeat an event that occurs in only one of two weeks', () => {
    const { draft } = importEvents([
      buildSingleEvents([0, 1], { weekday: 5 }),
      buildSingleEvents([0], { SUMMARY: 'Trip' }),
    ]);
    expect(listSubjectWeeks(draft, 'Trip', 9)).toEqual([0]);
  });

  test('repeats a school day that is a holiday in the other week', () => {
    const tuesday = ['090000', '100000', '110000'].flatMap((time) =>
      buildSingleEvents([1], { SUMMARY: 'Art', weekday: 2, time }),
    );
    expect(listSubjectWeeks(importEvents([buildSingleEvents([0, 1]), tuesday]).draft, 'Art', 3)).toEqual([1, 2, 3]);
  });

  test('finds A/B weeks when most lessons of two weeks differ', () => {
    const { draft } = importEvents([buildSingleEvents([0]), buildSingleEvents([1], { SUMMARY: 'Art' })]);
    expect(listClasses(draft)).toEqual(['Mon 09:00 Math A', 'Mon 09:00 Art B']);
  });

  test.each([0, 1])('does not repeat a substitution in week %i', (week) => {
    const otherLessons = [2, 3, 4].flatMap((weekday) => buildSingleEvents([0, 1], { weekday }));
    const { draft } = importEvents([
      otherLessons,
      buildSingleEvents([1 - week]),
      buildSingleEvents([week], { SUMMARY: 'Art' }),
    ]);
    expect(listSubjectWeeks(draft, 'Art', 9)).toEqual([week]);
    expect(listClasses(draft)).toContain('Mon 09:00 Math');
  });
});

test('keeps a weekly class although most of its weeks are days off', () => {
  expect(listClasses(importEvents([buildSingleEvents([0, 1, 5, 6, 10, 11, 15])]).draft)).toEqual(['Mon 09:00 Math']);
});
