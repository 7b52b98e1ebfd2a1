import {
  buildCalendar,
  buildEvent,
  buildWeeklyEvent,
  importEvents,
  importText,
  listClasses,
} from '@test/support/calendar-files';

const CALENDAR = buildCalendar(buildWeeklyEvent({ SUMMARY: '자료구조 & Lab' }));

function importWithoutIds(text) {
  return JSON.stringify(importText(text), (key, value) => (key === 'id' ? undefined : value));
}

test.each([
  ['LF line ends', (text) => text.replaceAll('\r\n', '\n')],
  ['CR line ends', (text) => text.replaceAll('\r\n', '\r')],
  ['empty lines', (text) => text.replaceAll('\r\n', '\r\n\r\n')],
  ['trailing spaces', (text) => text.replaceAll('\r\n', ' \r\n')],
  ['a byte-order mark', (text) => `\uFEFF${text}`],
  ['a folded line', (text) => text.replace('구조', '구\r\n 조')],
  ['lower-case property names', (text) => text.replace(/^[A-Z]+/gm, (name) => name.toLowerCase())],
  ['decomposed Hangul', (text) => text.normalize('NFD')],
  ['an HTML entity', (text) => text.replace('&', '&amp\\;')],
  ['a line that is not a property', (text) => text.replace('END:VEVENT', 'stray text\r\nEND:VEVENT')],
  [
    'an alarm',
    (text) => text.replace('SUMMARY', 'BEGIN:VALARM\r\nSUMMARY:Ring\r\nDURATION:PT5M\r\nEND:VALARM\r\nSUMMARY'),
  ],
  ['no END:VCALENDAR', (text) => text.replace('END:VCALENDAR', '')],
  ['every event twice', (text) => text + text],
])('gives the same result for a file with %s', (_, changeText) => {
  expect(importWithoutIds(changeText(CALENDAR))).toBe(importWithoutIds(CALENDAR));
});

test('leaves text that only resembles an HTML entity', () => {
  expect(importEvents([buildWeeklyEvent({ SUMMARY: 'Print&copy' })]).schedule.sessions[0].subject).toBe('Print&copy');
});

test('reads the events of several calendars in one file', () => {
  const text = buildCalendar(buildWeeklyEvent()) + buildCalendar(buildWeeklyEvent({ DTSTART: '20270302T090000' }));
  expect(listClasses(importText(text).value.draft)).toEqual(['Mon 09:00 Math', 'Tue 09:00 Math']);
});

test('names the timetable after the calendar', () => {
  expect(importEvents(['X-WR-CALNAME:Spring\\, Year 2', buildWeeklyEvent()]).draft.name).toBe('Spring, Year 2');
});

function buildDistinctEvents(eventCount, RRULE) {
  return Array.from({ length: eventCount }, (_, index) => buildEvent({ SUMMARY: `Course ${index}`, RRULE }));
}

test('refuses over 20,000 events before it parses one', () => {
  expect(importText(buildCalendar(Array(20_001).fill('BEGIN:VEVENT'))).error).toEqual({ code: 'tooManyClasses' });
});

test.each([
  ['notCalendar', '<html>Sign in</html>'],
  ['incomplete', CALENDAR.slice(0, CALENDAR.indexOf('END:VEVENT'))],
  ['noEvents', buildCalendar()],
  ['noClasses', buildCalendar(buildEvent({ RRULE: 'FREQ=SECONDLY' }))],
  ['tooManyClasses', buildCalendar(buildDistinctEvents(2301, 'FREQ=WEEKLY;COUNT=3'))],
  ['tooManyOccurrences', buildCalendar(buildDistinctEvents(150, 'FREQ=DAILY'))],
])('fails with the code %s', (code, text) => {
  expect(importText(text)).toMatchObject({ ok: false, error: { code } });
});
