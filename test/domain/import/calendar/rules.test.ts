import {
  buildEvent,
  buildWeeklyEvent,
  importEvents,
  listClasses,
  listSubjectWeeks,
} from '@test/support/calendar-files';

import { resolveDay } from '@/domain/schedule/resolve-day';

const ART = buildWeeklyEvent({ SUMMARY: 'Art', DTSTART: '20270305T140000' });

test('creates one class for each weekday in BYDAY', () => {
  const { draft } = importEvents([buildEvent({ RRULE: 'FREQ=WEEKLY;BYDAY=MO,WE,FR' })]);
  expect(listClasses(draft)).toEqual(['Mon 09:00 Math', 'Wed 09:00 Math', 'Fri 09:00 Math']);
});

test.each([
  'freq=weekly;byday=mo,we',
  'FREQ=WEEKLY;BYDAY=Mo, We',
  'FREQ=WEEKLY;BYDAY=MON,WED;WKST=SUN',
  'FREQ=WEEKLY;BYDAY=MO,WE,;COUNT=20;',
])('reads the rule %s as Monday and Wednesday', (RRULE) => {
  expect(listClasses(importEvents([buildEvent({ RRULE })]).draft)).toEqual(['Mon 09:00 Math', 'Wed 09:00 Math']);
});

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
    expect(listSubjectWeeks(draft, 'Math', 199)).toHaveLength(200);
  },
);

test.each([
  ['EXDATE', '20270315T090000'],
  ['EXDATE', '20270315T080000Z'],
  ['EXDATE;VALUE=DATE', '20270315'],
  ['EXDATE;TZID=Europe/Berlin', '20270315T090000,20270316T090000'],
])('skips the date of %s:%s', (name, value) => {
  const { draft } = importEvents([buildWeeklyEvent({ [name]: value }), ART]);
  expect(listSubjectWeeks(draft, 'Math', 3)).toEqual([0, 1, 3]);
});

test('keeps an event that has an invalid EXDATE, and reports it', () => {
  const { draft, notices } = importEvents([buildWeeklyEvent({ EXDATE: '202703{day}T090000,20270315T090000' })]);
  expect(listSubjectWeeks(draft, 'Math', 3)).toEqual([0, 1, 3]);
  expect(notices).toMatchObject([{ reason: 'unreadableException', title: 'Math' }]);
});

test.each([
  ['FREQ=MONTHLY;COUNT=3', ['2027-03-01', '2027-04-01', '2027-05-01']],
  ['FREQ=MONTHLY;BYDAY=1MO;COUNT=3', ['2027-03-01', '2027-04-05', '2027-05-03']],
  ['FREQ=MONTHLY;INTERVAL=2;BYDAY=-1FR;COUNT=2', ['2027-03-26', '2027-05-28']],
  ['FREQ=MONTHLY;BYDAY=TU;BYSETPOS=2;COUNT=2', ['2027-03-09', '2027-04-13']],
  ['FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=2', ['2027-03-31', '2027-04-30']],
  ['FREQ=YEARLY;COUNT=2', ['2027-03-01', '2028-03-01']],
])('gives %s one-date classes on %j', (RRULE, expectedDates) => {
  const { sessions } = importEvents([buildEvent({ RRULE })]).schedule;
  expect(sessions.map(({ recurrence }) => recurrence.date)).toEqual(expectedDates);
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

  test('moves an occurrence to another date', () => {
    const { schedule } = importReplacement({ DTSTART: '20270316T150000' });
    expect(resolveDay(schedule, '2027-03-15').occurrences).toEqual([]);
    expect(resolveDay(schedule, '2027-03-16').occurrences).toMatchObject([{ subject: 'Math', startMin: 900 }]);
  });

  test('changes the time and room of an occurrence', () => {
    const { schedule } = importReplacement({ DTSTART: '20270315T150000', LOCATION: 'Hall' });
    expect(resolveDay(schedule, '2027-03-15').occurrences).toMatchObject([
      { status: 'changed', startMin: 900, location: 'Hall' },
    ]);
  });

  test('renames an occurrence', () => {
    const { schedule } = importReplacement({ SUMMARY: 'Math (test)' });
    expect(resolveDay(schedule, '2027-03-15').occurrences).toMatchObject([{ subject: 'Math (test)' }]);
  });

  test.each([{}, { DTSTART: null, SUMMARY: null }])('skips and reports a cancellation with %j', (properties) => {
    const { draft, notices } = importReplacement({ STATUS: 'CANCELLED', ...properties });
    expect(listSubjectWeeks(draft, 'Math', 3)).toEqual([0, 1, 3]);
    expect(notices).toEqual([{ reason: 'cancelled', title: 'Math', dates: ['2027-03-15'] }]);
  });

  test('moves every later occurrence with RANGE=THISANDFUTURE', () => {
    const { schedule } = importReplacement({
      'RECURRENCE-ID': null,
      'RECURRENCE-ID;RANGE=THISANDFUTURE': '20270315T090000',
      DTSTART: '20270315T110000',
    });
    const occurrences = ['2027-03-08', '2027-03-15', '2027-05-03'].flatMap(
      (date) => resolveDay(schedule, date).occurrences,
    );
    expect(occurrences.map(({ startMin }) => startMin)).toEqual([540, 660, 660]);
  });
});

test('offers an all-day event as days off, without its exclusive end date', () => {
  const holiday = buildEvent({
    SUMMARY: 'Spring break',
    'DTSTART;VALUE=DATE': '20270315',
    'DTEND;VALUE=DATE': '20270320',
  });
  expect(importEvents([ART, holiday]).notices).toEqual([
    { reason: 'daysOff', daysOff: { name: 'Spring break', startDate: '2027-03-15', endDate: '2027-03-19' } },
  ]);
});

test.each([
  ['cancelled', { STATUS: 'CANCELLED' }],
  ['allDay', { 'DTSTART;VALUE=DATE': '20270301' }],
  ['allDay', { DTSTART: '20270301' }],
  ['allDay', { DTSTART: '20270301T000000', DTEND: '20270301T235900' }],
  ['tooShort', { DURATION: null }],
  ['otherTerm', { DTSTART: '21270301T090000' }],
  ['unreadable', { DTSTART: null }],
  ['unreadable', { DTSTART: '20270230T090000' }],
  ['unreadable', { DTEND: '20270301T080000' }],
  ['unreadable', { RRULE: 'FREQ=SOMETIMES' }],
  ['unreadable', { RRULE: 'FREQ=SECONDLY' }],
  ['unreadable', { RRULE: 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30' }],
  ['unreadable', { RRULE: 'FREQ=DAILY;INTERVAL=7;BYDAY=TU' }],
])('reports %s for %j and keeps the other classes', (reason, properties) => {
  const { draft, notices } = importEvents([buildWeeklyEvent(properties), ART]);
  expect(listClasses(draft)).toEqual(['Fri 14:00 Art']);
  expect(notices).toMatchObject([{ reason, title: 'Math' }]);
});
