import {
  buildBellSchedule,
  buildDaysOff,
  buildLocalizer,
  buildRotation,
  buildSchedule,
  buildSession,
} from '@test/support/builders';

import { resolveDay } from '@/domain/schedule/resolve-day';

const MONDAY = '2027-03-15';
const SATURDAY = '2027-03-20';
const USUAL = buildBellSchedule(['09:00-09:50', '10:00-10:50', '11:00-11:50']);

function listClasses(fields, date = MONDAY) {
  const { formatTimeRange } = buildLocalizer();
  const { occurrences } = resolveDay(buildSchedule({ sessions: [buildSession()], ...fields }), date);
  return occurrences.map((occurrence) => `${formatTimeRange(occurrence)} ${occurrence.subject}`);
}

describe.each([
  ['beforeTerm', { term: { startDate: '2027-03-16', endDate: null } }],
  ['afterTerm', { term: { startDate: null, endDate: '2027-03-14' } }],
  ['vacation', { vacation: { startDate: '2027-03-10', resumeDate: '2027-03-16' } }],
  ['dayOff', { daysOff: [buildDaysOff(MONDAY)] }],
])('a date that is closed as %s', (reason, fields) => {
  test('suspends its repeating classes', () => {
    expect(resolveDay(buildSchedule({ ...fields, sessions: [buildSession()] }), MONDAY)).toMatchObject({
      closure: { reason },
      occurrences: [],
      suspendedOccurrences: [{ subject: 'Math', status: 'suspended' }],
    });
  });

  test('holds a one-date class', () => {
    expect(listClasses({ ...fields, sessions: [buildSession({ date: MONDAY })] })).toEqual(['09:00–09:50 Math']);
  });

  test('is open when it follows another date', () => {
    const dayOverrides = [{ date: MONDAY, sourceDate: '2027-03-22', bellScheduleId: null }];

    expect(listClasses({ ...fields, dayOverrides })).toEqual(['09:00–09:50 Math']);
  });
});

test('the first and last day belong to the term', () => {
  expect(listClasses({ term: { startDate: MONDAY, endDate: MONDAY } })).toHaveLength(1);
});

test('a make-up day takes the weekday, week and courses of the holiday that it follows', () => {
  const fields = {
    rotation: buildRotation(),
    daysOff: [buildDaysOff('2027-03-08')],
    dayOverrides: [{ date: SATURDAY, sourceDate: '2027-03-08', bellScheduleId: null }],
    sessions: [
      buildSession({ rotationIndexes: [0], dateRanges: [{ startDate: '2027-03-08', endDate: '2027-03-14' }] }),
      buildSession({ subject: 'Art', rotationIndexes: [1] }),
    ],
  };

  expect(listClasses(fields, SATURDAY)).toEqual(['09:00–09:50 Math']);
});

test('a course does not happen outside its date ranges', () => {
  const dateRanges = [{ startDate: '2027-03-01', endDate: '2027-03-14' }];

  expect(listClasses({ sessions: [buildSession({ dateRanges })] })).toEqual([]);
});

describe('other bell times on Mondays', () => {
  function listMondayClasses(times, sessionFields, fields = {}) {
    const bellSchedules = [USUAL, buildBellSchedule(times, { id: 'other', weekdays: [1] })];
    return listClasses({ bellSchedules, sessions: [buildSession(sessionFields)], ...fields });
  }

  test('move a class in periods', () => {
    expect(listMondayClasses(['10:30-11:10', '11:15-11:55', null], { periods: [0, 1] })).toEqual(['10:30–11:55 Math']);
  });

  test('leave a class at a clock time', () => {
    expect(listMondayClasses(['10:30-11:10', null, null], {})).toEqual(['09:00–09:50 Math']);
  });

  test('omit a class whose period is not held', () => {
    expect(listMondayClasses(['10:30-11:10', null, null], { periods: [1, 2] })).toEqual([]);
  });

  test('split a double lesson around another period', () => {
    expect(listMondayClasses(['09:00-09:50', '11:00-11:50', '10:00-10:50'], { periods: [0, 1] })).toEqual([
      '09:00–09:50 Math',
      '11:00–11:50 Math',
    ]);
  });

  test('give way to the bell schedule of a day override', () => {
    const dayOverrides = [{ date: MONDAY, sourceDate: null, bellScheduleId: 'usual' }];

    expect(listMondayClasses(['10:30-11:10', null, null], { periods: [0] }, { dayOverrides })).toEqual([
      '09:00–09:50 Math',
    ]);
  });
});

describe('an occurrence override', () => {
  const resolveOverride = (fields, date = MONDAY) =>
    resolveDay(buildSchedule({ sessions: [buildSession({ overrides: [{ date: MONDAY, ...fields }] })] }), date);

  test('changes the location and keeps the usual one', () => {
    expect(resolveOverride({ location: 'Library' }).occurrences).toMatchObject([
      { location: 'Library', status: 'changed', usual: { location: 'Room 3' } },
    ]);
  });

  test('leaves other dates alone', () => {
    expect(resolveOverride({ location: 'Library' }, '2027-03-22').occurrences).toMatchObject([{ location: 'Room 3' }]);
  });

  test('adds a test and a note without marking a change', () => {
    expect(resolveOverride({ isTest: true, note: 'Chapter 4' }).occurrences).toMatchObject([
      { status: 'usual', isTest: true, dateNote: 'Chapter 4' },
    ]);
  });

  test('cancels the class', () => {
    expect(resolveOverride({ isCancelled: true })).toMatchObject({
      occurrences: [],
      cancelledOccurrences: [{ status: 'cancelled' }],
    });
  });
});

test('colliding classes both happen', () => {
  const sessions = [buildSession({ subject: 'Exam', date: MONDAY, startMin: 570 }), buildSession()];

  expect(listClasses({ sessions })).toEqual(['09:00–09:50 Math', '09:30–10:20 Exam']);
});
