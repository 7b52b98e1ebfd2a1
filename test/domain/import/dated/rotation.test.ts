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
  expect(draft.schedule.rotation).toMatchObject({
    anchors: [{ date: '2027-03-01', index: 0 }],
    pausesOverBreaks: false,
  });
});

test('does not turn the free weeks of a lone fortnightly class into days off', () => {
  const { draft } = importEvents([buildEvent({ RRULE: 'FREQ=WEEKLY;INTERVAL=2' })]);
  expect(draft.schedule).toMatchObject({
    daysOff: [],
    sessions: [{ recurrence: { rotationIndexes: [0] }, overrides: [] }],
  });
});

test.each([
  ['pauses over a break', [0, 2, 5, 7], [1, 3, 6, 8], 1],
  ['continues through a break', [0, 2, 6, 8], [1, 3, 5, 7], 1],
  ['pauses over one break and continues through another', [0, 2, 5, 7, 11, 13], [1, 3, 6, 8, 10, 12], 2],
  ['restarts with week A after a two-week break', [0, 2, 4, 7, 9], [1, 3, 8, 10], 2],
])('reproduces every date of a rotation that %s', (_, mathWeeks, artWeeks, anchorCount) => {
  const { draft } = importEvents([buildSingleEvents(mathWeeks), buildSingleEvents(artWeeks, { SUMMARY: 'Art' })]);
  const lastWeek = Math.max(...mathWeeks, ...artWeeks);
  expect(listClasses(draft)).toEqual(['Mon 09:00 Math A', 'Mon 09:00 Art B']);
  expect(draft.schedule.rotation.anchors).toHaveLength(anchorCount);
  expect(listSubjectWeeks(draft, 'Math', lastWeek)).toEqual(mathWeeks);
  expect(listSubjectWeeks(draft, 'Art', lastWeek)).toEqual(artWeeks);
});

test('splits a weekly class that alternates between two rooms', () => {
  const { draft } = importEvents([
    buildSingleEvents([0, 2, 4, 6]),
    buildSingleEvents([1, 3, 5, 7], { LOCATION: 'Lab' }),
  ]);
  expect(draft.schedule.sessions).toMatchObject([
    { location: 'Room 3', recurrence: { rotationIndexes: [0] } },
    { location: 'Lab', recurrence: { rotationIndexes: [1] } },
  ]);
});

test('makes an occurrence of a fortnightly class in the other week a one-date class', () => {
  const { draft } = importEvents([buildSingleEvents([0, 2, 4, 6, 8, 10, 11])]);
  expect(listClasses(draft)).toEqual(['Mon 09:00 Math A', 'Mon 17 May · 09:00 Math']);
});

test('finds a rotation of three weeks', () => {
  const events = ['Math', 'Art', 'Law'].map((SUMMARY, index) =>
    buildSingleEvents(
      [0, 3, 6, 9].map((week) => week + index),
      { SUMMARY },
    ),
  );
  expect(listClasses(importEvents(events).draft)).toEqual(['Mon 09:00 Math A', 'Mon 09:00 Art B', 'Mon 09:00 Law C']);
});
