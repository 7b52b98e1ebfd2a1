import {
  buildBellSchedule,
  buildDaysOff,
  buildRotation,
  buildSchedule,
  buildSession,
  NOW,
  parseTime,
} from '@test/support/builders';
import { SCHEDULE_RANGE, scheduleArbitrary } from '@test/support/schedule-arbitrary';
import fc from 'fast-check';
import ICAL from 'ical.js';

import { buildCalendarFile } from '@/domain/formats/calendar-export/calendar-file';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { getLocalDate, listDates } from '@/domain/time/date';

const ROTATION = buildRotation({ anchors: [{ date: '2027-03-15', index: 0 }] });
const HOLIDAY_WEEK = buildDaysOff('2027-03-22', '2027-03-28');

function exportFile(scheduleFields, endDate = '2027-04-19') {
  const schedule = buildSchedule({ sessions: [buildSession()], ...scheduleFields });
  return buildCalendarFile({ name: 'Spring', schedule }, { endDate, now: NOW, timeZoneId: 'Europe/Berlin' });
}

function parseEvents(text) {
  const components = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  const events = components.map((component) => new ICAL.Event(component, { exceptions: [] }));
  const parents = events.filter((event) => !event.isRecurrenceException());
  for (const exception of events.filter((event) => event.isRecurrenceException()))
    parents.find(({ uid }) => uid === exception.uid).relateException(exception);
  return parents;
}

/** Expands `text` with ical.js. */
function listInstances(text) {
  return parseEvents(text).flatMap((event) => {
    const iterator = event.iterator();
    const instances = [];
    for (let time = iterator.next(); time; time = iterator.next()) {
      const { startDate, endDate, item } = event.getOccurrenceDetails(time);
      instances.push({
        instant: startDate.toJSDate(),
        date: startDate.toString().slice(0, 10),
        startMin: startDate.hour * 60 + startDate.minute,
        durationMin: endDate.subtractDate(startDate).toSeconds() / 60,
        subject: item.summary,
        location: item.location ?? '',
      });
    }
    return instances;
  });
}

function listEventDates(text) {
  return listInstances(text)
    .map(({ date }) => date)
    .sort();
}

test('repeats a class weekly from today to the end date inclusive', () => {
  const text = exportFile({ sessions: [buildSession({ weekday: 3 })] }, '2027-03-24');

  expect(listEventDates(text)).toEqual(['2027-03-10', '2027-03-17', '2027-03-24']);
});

test.each([
  ['days off', { daysOff: [HOLIDAY_WEEK] }],
  ['a skipped class', { sessions: [buildSession({ cancelledDates: ['2027-03-22'] })] }],
])('leaves out %s', (_name, scheduleFields) => {
  expect(listEventDates(exportFile(scheduleFields, '2027-03-29'))).toEqual(['2027-03-15', '2027-03-29']);
});

test('starts after the vacation', () => {
  const vacation = { startDate: '2027-03-01', resumeDate: '2027-04-12' };

  expect(listEventDates(exportFile({ vacation }))).toEqual(['2027-04-12', '2027-04-19']);
});

test('writes a B class as a fortnightly rule', () => {
  const text = exportFile({ rotation: ROTATION, sessions: [buildSession({ rotationIndexes: [1] })] });

  expect(text).toContain('RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=3;BYDAY=MO');
  expect(listEventDates(text)).toEqual(['2027-03-22', '2027-04-05', '2027-04-19']);
});

test('shifts an A class by a week after a paused week', () => {
  const text = exportFile({
    rotation: { ...ROTATION, pausesOverBreaks: true },
    daysOff: [HOLIDAY_WEEK],
    sessions: [buildSession({ rotationIndexes: [0] })],
  });

  expect(listEventDates(text)).toEqual(['2027-03-15', '2027-04-05', '2027-04-19']);
});

test('keeps the wall-clock time across both clock changes', () => {
  const instants = listInstances(exportFile({}, '2027-11-08')).map(({ instant }) => instant);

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
    teacher: 'Tutor',
    note: 'END:VEVENT\nBEGIN:VEVENT',
  };

  const events = parseEvents(exportFile({ sessions: [buildSession(fields)] }));

  expect(events.map(({ summary, location, description }) => [summary, location, description])).toEqual([
    [fields.subject, fields.location, `Tutor\n${fields.note}`],
  ]);
});

test('escapes a carriage return and replaces a control character', () => {
  const text = exportFile({ sessions: [buildSession({ note: 'a\rSTATUS:CANCELLED\u0000b' })] });

  expect(text).toContain('DESCRIPTION:a\\nSTATUS:CANCELLED b\r\n');
});

test('writes a changed date as a replacement in its recurring event', () => {
  const text = exportFile(
    { sessions: [buildSession({ overrides: [{ date: '2027-03-22', location: 'Hall' }] })] },
    '2027-03-29',
  );

  expect(text).toContain('RECURRENCE-ID;TZID=Europe/Berlin:20270322T090000');
  expect(listInstances(text).map(({ location }) => location)).toEqual(['Room 3', 'Hall', 'Room 3']);
});

test('writes a one-date class without a rule', () => {
  const text = exportFile({ sessions: [buildSession({ date: '2027-03-20' })] });

  expect(text).not.toContain('RRULE');
  expect(listEventDates(text)).toEqual(['2027-03-20']);
});

test('stops at the end of the term', () => {
  expect(listEventDates(exportFile({ term: { startDate: null, endDate: '2027-03-26' } }))).toEqual([
    '2027-03-15',
    '2027-03-22',
  ]);
});

test('follows a rotation by day', () => {
  const text = exportFile(
    { rotation: buildRotation({ unit: 'day', length: 3 }), sessions: [buildSession({ rotationIndex: 0 })] },
    '2027-03-24',
  );

  expect(listEventDates(text)).toEqual(['2027-03-11', '2027-03-16', '2027-03-19', '2027-03-24']);
});

test('has the classes of the followed day on a date that follows another', () => {
  const dayOverrides = [{ date: '2027-03-20', sourceDate: '2027-03-15', bellScheduleId: null }];

  expect(listEventDates(exportFile({ dayOverrides }, '2027-03-21'))).toEqual(['2027-03-15', '2027-03-20']);
});

test('writes both parts of a double lesson whose periods are apart on one date', () => {
  const text = exportFile(
    {
      bellSchedules: [
        buildBellSchedule(['09:00-09:50', '10:00-10:50', '11:00-11:50']),
        buildBellSchedule(['09:00-09:30', '11:00-11:30', '10:00-10:30'], { id: 'assembly' }),
      ],
      dayOverrides: [{ date: '2027-03-22', sourceDate: null, bellScheduleId: 'assembly' }],
      sessions: [buildSession({ periods: [0, 1] })],
    },
    '2027-03-22',
  );

  expect(listInstances(text)).toMatchObject([
    { date: '2027-03-15', startMin: 540, durationMin: 110 },
    { date: '2027-03-22', startMin: 540, durationMin: 30 },
    { date: '2027-03-22', startMin: 660, durationMin: 30 },
  ]);
});

test('expands to exactly the occurrences of resolveDay', () => {
  const range = { ...SCHEDULE_RANGE, startDate: getLocalDate(NOW) };
  const serializeOccurrence = ({ date, startMin, durationMin, subject, location }) =>
    [date, startMin, durationMin, subject, location].join();

  fc.assert(
    fc.property(scheduleArbitrary, (schedule) => {
      const expected = listDates(range).flatMap((date) =>
        resolveDay(schedule, date).occurrences.map((occurrence) => serializeOccurrence({ ...occurrence, date })),
      );
      expect(listInstances(exportFile(schedule, range.endDate)).map(serializeOccurrence).sort()).toEqual(
        expected.sort(),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});
