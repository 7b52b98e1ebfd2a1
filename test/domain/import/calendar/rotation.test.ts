import {
  buildEvent,
  buildSingleEvents,
  importEvents,
  listClasses,
  listSubjectWeeks,
} from '@test/support/calendar-files';

test('gives two alternating fortnightly rules the weeks A and B', () => {
  const RRULE = 'FREQ=WEEKLY;INTERVAL=2';
  const { draft } = importEvents([
    buildEvent({ RRULE }),
    buildEvent({ RRULE, SUMMARY: 'Art', DTSTART: '20270308T090000' }),
  ]);
  expect(listClasses(draft)).toEqual(['Mon 09:00 Math A', 'Mon 09:00 Art B']);
  expect(draft.weekRotation).toEqual({ anchorDate: '2027-03-01', pausesOverBreaks: false });
});

test('does not turn the free weeks of a lone fortnightly class into days off', () => {
  const { draft } = importEvents([buildEvent({ RRULE: 'FREQ=WEEKLY;INTERVAL=2' })]);
  expect(draft).toMatchObject({ excludedDateRanges: [], sessions: [{ rotationWeek: 'A', excludedDates: [] }] });
});

test.each([
  ['pauses over a break', [0, 2, 5, 7], [1, 3, 6, 8], true],
  ['continues through a break', [0, 2, 6, 8], [1, 3, 5, 7], false],
  ['pauses over one break and continues through another', [0, 2, 5, 7, 11, 13], [1, 3, 6, 8, 10, 12], true],
  ['restarts with week A after a two-week break', [0, 2, 4, 7, 9], [1, 3, 8, 10], true],
])('reproduces every date of a rotation that %s', (_, mathWeeks, artWeeks, pausesOverBreaks) => {
  const { draft } = importEvents([buildSingleEvents(mathWeeks), buildSingleEvents(artWeeks, { SUMMARY: 'Art' })]);
  const lastWeek = Math.max(...mathWeeks, ...artWeeks);
  expect(draft.weekRotation.pausesOverBreaks).toBe(pausesOverBreaks);
  expect(listSubjectWeeks(draft, 'Math', lastWeek)).toEqual(mathWeeks);
  expect(listSubjectWeeks(draft, 'Art', lastWeek)).toEqual(artWeeks);
});

test('splits a weekly class that alternates between two rooms', () => {
  const { draft } = importEvents([
    buildSingleEvents([0, 2, 4, 6]),
    buildSingleEvents([1, 3, 5, 7], { LOCATION: 'Lab' }),
  ]);
  expect(draft.sessions).toMatchObject([
    { location: 'Room 3', rotationWeek: 'A' },
    { location: 'Lab', rotationWeek: 'B' },
  ]);
});

test('reports an occurrence of a fortnightly class in the other week', () => {
  const { draft, notices } = importEvents([buildSingleEvents([0, 2, 4, 6, 8, 10, 11])]);
  expect(listClasses(draft)).toEqual(['Mon 09:00 Math A']);
  expect(notices).toEqual([{ reason: 'happensOnce', title: 'Math' }]);
});
