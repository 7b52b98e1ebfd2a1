import {
  buildEvent,
  buildSingleEvents,
  buildWeeklyEvent,
  importEvents,
  listClasses,
  listSubjectWeeks,
} from '@test/support/calendar-files';

function buildWindowsZone(daylightRule = 'FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3') {
  return [
    ...['BEGIN:VTIMEZONE', 'TZID:GMT Standard Time'],
    ...['BEGIN:STANDARD', 'DTSTART:16011028T020000', 'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10'],
    ...['TZOFFSETFROM:+0100', 'TZOFFSETTO:-0000', 'END:STANDARD'],
    ...['BEGIN:DAYLIGHT', 'DTSTART:16010325T010000', `RRULE:${daylightRule}`],
    ...['TZOFFSETFROM:-0000', 'TZOFFSETTO:+0100', 'END:DAYLIGHT', 'END:VTIMEZONE'],
  ];
}

function buildZonedEvent(zoneId) {
  return buildWeeklyEvent({ [`DTSTART;TZID=${zoneId}`]: '20270301T090000' });
}

test.each([
  ['Europe/Berlin', '09:00'],
  ['Europe/London', '10:00'],
  ['/mozilla.org/20050126_1/Europe/London', '10:00'],
  ['"W. Europe Standard Time"', '09:00'],
])('converts 09:00 in %s, without a VTIMEZONE, to %s in Berlin', (zoneId, expectedTime) => {
  expect(listClasses(importEvents([buildZonedEvent(zoneId)]).draft)).toEqual([`Mon ${expectedTime} Math`]);
});

test('resolves a Windows zone name through a VTIMEZONE that follows the event', () => {
  const { draft, notices } = importEvents([buildZonedEvent('"GMT Standard Time"'), buildWindowsZone()]);
  expect(listClasses(draft)).toEqual(['Mon 10:00 Math']);
  expect(notices).toEqual([]);
});

test('follows a VTIMEZONE that gives the name GMT a daylight saving time', () => {
  const zone = buildWindowsZone().map((line) => line.replace('GMT Standard Time', 'GMT'));
  const event = buildWeeklyEvent({ 'DTSTART;TZID=GMT': '20270412T090000' });
  expect(listClasses(importEvents([zone, event]).draft)).toEqual(['Mon 10:00 Math']);
});

test('ignores a VTIMEZONE whose rule repeats every second', () => {
  const { draft } = importEvents([buildWindowsZone('FREQ=SECONDLY'), buildZonedEvent('GMT Standard Time')]);
  expect(listClasses(draft)).toEqual(['Mon 09:00 Math']);
});

test('ignores a VTIMEZONE with an invalid date', () => {
  const zone = buildWindowsZone().map((line) => line.replace('16011028T020000', 'unknown'));
  expect(listClasses(importEvents([zone, buildZonedEvent('GMT Standard Time')]).draft)).toEqual(['Mon 09:00 Math']);
});

test('finds one class in UTC events on both sides of a clock change', () => {
  const { draft } = importEvents([
    buildSingleEvents([2, 3], { time: '080000Z' }),
    buildSingleEvents([4, 5], { time: '070000Z' }),
  ]);
  expect(listClasses(draft)).toEqual(['Mon 09:00 Math']);
  expect(listSubjectWeeks(draft, 'Math', 5)).toEqual([2, 3, 4, 5]);
});

test('keeps the wall-clock time of a UTC rule after a clock change', () => {
  const { draft } = importEvents([buildWeeklyEvent({ DTSTART: '20270301T080000Z' })], '2027-04-12');
  expect(listClasses(draft)).toEqual(['Mon 09:00 Math']);
});

test('moves the weekday when the conversion crosses midnight', () => {
  const event = buildEvent({ 'DTSTART;TZID=Asia/Seoul': '20270302T060000', RRULE: 'FREQ=WEEKLY;BYDAY=TU;COUNT=3' });
  expect(listClasses(importEvents([event]).draft)).toEqual(['Mon 22:00 Math']);
});

test.each([
  ['UTC', 'MO,WE'],
  ['local', 'TU,TH'],
])('reads %s weekdays in the BYDAY of a UTC rule that starts on another local date', (_, weekdays) => {
  const event = buildEvent({ DTSTART: '20270301T233000Z', RRULE: `FREQ=WEEKLY;BYDAY=${weekdays};COUNT=6` });
  expect(listClasses(importEvents([event]).draft)).toEqual(['Tue 00:30 Math', 'Thu 00:30 Math']);
});

test('computes the duration when DTEND is in another zone', () => {
  const event = buildWeeklyEvent({ 'DTSTART;TZID=Europe/Berlin': '20270301T090000', DTEND: '20270301T093000Z' });
  expect(importEvents([event]).schedule.sessions[0].time.durationMin).toBe(90);
});

test.each(['20270301T080000.000Z', '2027-03-01T08:00:00Z', '20270301T0900'])('reads the time %s', (DTSTART) => {
  expect(listClasses(importEvents([buildWeeklyEvent({ DTSTART })]).draft)).toEqual(['Mon 09:00 Math']);
});
