import {
  buildEvent,
  buildWeeklyEvent,
  importEvents,
  listClasses,
  listSubjectWeeks,
} from '@test/support/calendar-files';

const ART = buildWeeklyEvent({ SUMMARY: 'Art', DTSTART: '20270305T140000' });

test('creates one class for each weekday in BYDAY', () => {
  const { draft } = importEvents([buildEvent({ RRULE: 'FREQ=WEEKLY;BYDAY=MO,WE,FR' })]);
  expect(listClasses(draft)).toEqual(['Mon 09:00 Math', 'Wed 09:00 Math', 'Fri 09:00 Math']);
});

test.each(['freq=weekly;byday=mo,we', 'FREQ=WEEKLY;BYDAY=Mo, We', 'FREQ=WEEKLY;BYDAY=MO,WE,;COUNT=20;'])(
  'reads the rule %s as Monday and Wednesday',
  (RRULE) => {
    expect(listClasses(importEvents([buildEvent({ RRULE })]).draft)).toEqual(['Mon 09:00 Math', 'Wed 09:00 Math']);
  },
);

test('ignores a DTSTART whose weekday is not in BYDAY', () => {
  const { draft, notices } = importEvents([buildEvent({ RRULE: 'FREQ=WEEKLY;BYDAY=TU' })]);
  expect(listClasses(draft)).toEqual(['Tue 09:00 Math']);
  expect(notices).toEqual([]);
});

test('reads a daily rule that BYDAY restricts', () => {
  const { draft } = importEvents([buildEvent({ RRULE: 'FREQ=DAILY;BYDAY=TU,TH;COUNT=20' })]);
  expect(listClasses(draft)).toEqual(['Tue 09:00 Math', 'Thu 09:00 Math']);
});

test('takes the time from BYHOUR and BYMINUTE', () => {
  const { draft } = importEvents([buildEvent({ RRULE: 'FREQ=WEEKLY;BYHOUR=11;BYMINUTE=15' })]);
  expect(listClasses(draft)).toEqual(['Mon 11:15 Math']);
});

test.each([
  ['COUNT=3', [0, 1, 2]],
  ['UNTIL=20270315', [0, 1, 2]],
  ['UNTIL=20270315T080000Z', [0, 1, 2]],
  ['UNTIL=20270315T075959Z', [0, 1]],
  ['INTERVAL=2;BYDAY=SU;WKST=MO;COUNT=3', [0, 2, 4]],
  ['INTERVAL=2;BYDAY=SU;WKST=SU;COUNT=3', [1, 3, 5]],
])('a weekly rule with %s occurs in weeks %j', (ruleParts, expectedWeeks) => {
  const { draft } = importEvents([buildEvent({ RRULE: `FREQ=WEEKLY;${ruleParts}` }), ART]);
  expect(listSubjectWeeks(draft, 'Math', 8)).toEqual(expectedWeeks);
});

test.each(['FREQ=WEEKLY', 'FREQ=WEEKLY;COUNT=999999999', 'FREQ=WEEKLY;UNTIL=99991231T000000Z'])(
  'skips no date of the endless rule %s',
  (RRULE) => {
    const { draft } = importEvents([buildEvent({ RRULE })]);
    expect(draft).toMatchObject({ excludedDateRanges: [], sessions: [{ excludedDates: [] }] });
  },
);

test.each([
  ['EXDATE', '20270315T090000'],
  ['EXDATE', '20270315T080000Z'],
  ['EXDATE;VALUE=DATE', '20270315'],
  ['EXDATE;TZID=Europe/Berlin', '20270315T090000,20270316T090000'],
])('skips the date of %s:%s', (name, value) => {
  const { draft } = importEvents([buildWeeklyEvent({ [name]: value }), ART]);
  expect(draft.sessions[0].excludedDates).toEqual(['2027-03-15']);
});

test('finds a class in a list of RDATE values', () => {
  const { draft } = importEvents([buildEvent({ RDATE: '20270308T090000,20270315T090000,20270329T090000' }), ART]);
  expect(listSubjectWeeks(draft, 'Math', 9)).toEqual([0, 1, 2, 4]);
});

describe('an event with a RECURRENCE-ID', () => {
  function importReplacement(properties) {
    const replacement = buildEvent({
      UID: 'math',
      'RECURRENCE-ID': '20270315T090000',
      DTSTART: '20270315T090000',
      ...properties,
    });
    return importEvents([replacement, buildWeeklyEvent({ UID: 'math' }), ART]);
  }

  test('skips and reports a moved occurrence', () => {
    const { draft, notices } = importReplacement({ DTSTART: '20270316T150000' });
    expect(draft.sessions[0].excludedDates).toEqual(['2027-03-15']);
    expect(notices).toEqual([{ reason: 'happensOnce', title: 'Math' }]);
  });

  test('skips and reports a cancelled occurrence', () => {
    const { draft, notices } = importReplacement({ STATUS: 'CANCELLED' });
    expect(draft.sessions[0].excludedDates).toEqual(['2027-03-15']);
    expect(notices).toEqual([{ reason: 'cancelled', title: 'Math' }]);
  });

  test('applies a cancellation that has no start and no title', () => {
    const cancellation = { STATUS: 'CANCELLED' };
    expect(importReplacement({ ...cancellation, DTSTART: null, SUMMARY: null })).toEqual(
      importReplacement(cancellation),
    );
  });

  test('keeps an occurrence that has only another title and room', () => {
    const { draft } = importReplacement({ SUMMARY: 'Math (test)', LOCATION: 'Hall' });
    expect(draft.sessions[0]).toMatchObject({ subject: 'Math', location: 'Room 3', excludedDates: [] });
  });
});

test.each([
  ['notWeekly', { RRULE: 'FREQ=SECONDLY' }],
  ['notWeekly', { RRULE: 'FREQ=MONTHLY;BYDAY=1MO' }],
  ['notWeekly', { RRULE: 'FREQ=WEEKLY;INTERVAL=3;COUNT=4' }],
  ['notWeekly', { RRULE: 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30' }],
  ['notWeekly', { RRULE: 'FREQ=DAILY;INTERVAL=7;BYDAY=TU' }],
  ['happensOnce', { RRULE: 'FREQ=WEEKLY;COUNT=1' }],
  ['happensOnce', { RRULE: null }],
  ['cancelled', { STATUS: 'CANCELLED' }],
  ['allDay', { 'DTSTART;VALUE=DATE': '20270301' }],
  ['allDay', { DTSTART: '20270301' }],
  ['allDay', { DTSTART: '20270301T000000', DTEND: '20270301T235900' }],
  ['tooLong', { DURATION: 'PT5H1M' }],
  ['tooShort', { DURATION: null }],
  ['pastMidnight', { DTSTART: '20270301T233000' }],
  ['otherTerm', { DTSTART: '21270301T090000' }],
  ['unreadable', { DTSTART: null }],
  ['unreadable', { DTSTART: '20270230T090000' }],
  ['unreadable', { DTEND: '20270301T080000' }],
  ['unreadable', { RRULE: 'FREQ=SOMETIMES' }],
])('reports %s for %j and keeps the other classes', (reason, properties) => {
  const { draft, notices } = importEvents([buildWeeklyEvent(properties), ART]);
  expect(listClasses(draft)).toEqual(['Fri 14:00 Art']);
  expect(notices).toEqual([{ reason, title: 'Math' }]);
});
