import { buildSchedule, buildSession, NOW, parseTime, TIMETABLE_ID } from '@test/support/builders';
import fc from 'fast-check';
import ICAL from 'ical.js';

import { buildCalendarFile } from '@/domain/formats/calendar-export/calendar-file';
import { listOccurrences } from '@/domain/schedule/occurrences';
import { addDays } from '@/domain/time/date';

const ROTATION = { anchorDate: '2027-03-15', pausesOverBreaks: false };
const HOLIDAY_WEEK = { startDate: '2027-03-22', endDate: '2027-03-28' };

function exportFile(scheduleFields, endDate = '2027-04-19') {
  const schedule = buildSchedule({ sessions: [buildSession()], ...scheduleFields });
  return buildCalendarFile(schedule, { endDate, now: NOW, timeZoneId: 'Europe/Berlin' });
}

function parseEvents(text) {
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

function listStartTimes(text) {
  return parseEvents(text).flatMap((event) => {
    const iterator = event.iterator();
    const times = [];
    for (let time = iterator.next(); time; time = iterator.next()) times.push(time);
    return times;
  });
}

function listDates(text) {
  return listStartTimes(text).map((time) => time.toString().slice(0, 10));
}

test('repeats a class weekly from today to the end date inclusive', () => {
  const text = exportFile({ sessions: [buildSession({ weekday: 3 })] }, '2027-03-24');

  expect(listDates(text)).toEqual(['2027-03-10', '2027-03-17', '2027-03-24']);
});

test.each([
  ['days off', { excludedDateRanges: [HOLIDAY_WEEK] }],
  ['a skipped class', { sessions: [buildSession({ excludedDates: ['2027-03-22'] })] }],
])('leaves out %s', (_name, scheduleFields) => {
  expect(listDates(exportFile(scheduleFields, '2027-03-29'))).toEqual(['2027-03-15', '2027-03-29']);
});

test('starts after the vacation', () => {
  const vacation = { timetableId: TIMETABLE_ID, enabled: true, startDate: '2027-03-01', resumeDate: '2027-04-12' };

  expect(listDates(exportFile({ vacations: [vacation] }))).toEqual(['2027-04-12', '2027-04-19']);
});

test('writes a B class as a fortnightly rule', () => {
  const text = exportFile({ weekRotation: ROTATION, sessions: [buildSession({ rotationWeek: 'B' })] });

  expect(text).toContain('RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=3;BYDAY=MO');
  expect(listDates(text)).toEqual(['2027-03-22', '2027-04-05', '2027-04-19']);
});

test('shifts an A class by a week after a paused week', () => {
  const text = exportFile({
    weekRotation: { ...ROTATION, pausesOverBreaks: true },
    excludedDateRanges: [HOLIDAY_WEEK],
    sessions: [buildSession({ rotationWeek: 'A' })],
  });

  expect(listDates(text)).toEqual(['2027-03-15', '2027-04-05', '2027-04-19']);
});

test('keeps the wall-clock time across both clock changes', () => {
  const instants = listStartTimes(exportFile({}, '2027-11-08')).map((time) => time.toJSDate());

  expect(new Set(instants.map((instant) => instant.getHours()))).toEqual(new Set([9]));
  expect(new Set(instants.map((instant) => instant.getUTCHours()))).toEqual(new Set([7, 8]));
});

test('gives the onset of a clock change in the offset that it ends', () => {
  expect(exportFile({})).toContain(
    ['BEGIN:DAYLIGHT', 'DTSTART:20270328T020000', 'TZOFFSETFROM:+0100', 'TZOFFSETTO:+0200'].join('\r\n'),
  );
});

test('ends a class that runs to midnight on the next date', () => {
  const text = exportFile({ sessions: [buildSession({ startMin: parseTime('23:00'), durationMin: 60 })] });

  expect(text).toContain('DTEND;TZID=Europe/Berlin:20270316T000000');
});

test('keeps iCalendar syntax in user text as text', () => {
  const fields = {
    subject: 'A;B,C\\n 수학 🧪',
    location: 'Hall: "1"',
    teacher: 'Kim',
    note: 'END:VEVENT\nBEGIN:VEVENT',
  };

  const events = parseEvents(exportFile({ sessions: [buildSession(fields)] }));

  expect(events.map(({ summary, location, description }) => [summary, location, description])).toEqual([
    [fields.subject, fields.location, `Kim\n${fields.note}`],
  ]);
});

test('escapes a carriage return and replaces a control character', () => {
  const text = exportFile({ sessions: [buildSession({ note: 'a\rSTATUS:CANCELLED\u0000b' })] });

  expect(text).toContain('DESCRIPTION:a\\nSTATUS:CANCELLED b\r\n');
});

test('expands to exactly the dates of listOccurrences', () => {
  const dates = Array.from({ length: 120 }, (_value, index) => addDays('2027-03-10', index));
  const rangeArbitrary = fc
    .tuple(fc.constantFrom(...dates), fc.nat(20))
    .map(([startDate, dayCount]) => ({ startDate, endDate: addDays(startDate, dayCount) }));
  const sessionArbitrary = fc.record({
    weekday: fc.integer({ min: 1, max: 7 }),
    rotationWeek: fc.constantFrom('A', 'B', null),
    excludedDates: fc.subarray(dates, { maxLength: 20 }),
  });
  const scheduleArbitrary = fc.record({
    weekRotation: fc.boolean().map((pausesOverBreaks) => ({ ...ROTATION, pausesOverBreaks })),
    excludedDateRanges: fc.array(rangeArbitrary, { maxLength: 3 }),
    sessions: sessionArbitrary.map((session) => [buildSession(session)]),
  });

  fc.assert(
    fc.property(scheduleArbitrary, (fields) => {
      const schedule = buildSchedule(fields);
      const expectedDates = dates.filter((date) => listOccurrences(schedule, date).length > 0);
      expect(listDates(exportFile(fields, dates.at(-1)))).toEqual(expectedDates);
    }),
    { seed: 1, numRuns: 60 },
  );
});
