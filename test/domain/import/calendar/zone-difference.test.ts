import {
  buildCalendar,
  buildSingleEvents,
  buildWeeklyEvent,
  importText,
  listClasses,
  TERM_START,
} from '@test/support/calendar-files';

function buildZonedEvent(zoneId, start = '20270301T090000') {
  return buildWeeklyEvent({ [`DTSTART;TZID=${zoneId}`]: start });
}

/** 09:00 in New York, where the clocks change two weeks before those of the tests' time zone. */
const UTC_EVENTS = [
  ...buildSingleEvents([0, 1], { time: '140000Z' }),
  ...buildSingleEvents([2, 3, 4, 5], { time: '130000Z' }),
];

describe.each([
  ['TZID', buildCalendar(buildZonedEvent('America/New_York'))],
  ['X-WR-TIMEZONE', buildCalendar('X-WR-TIMEZONE:America/New_York', UTC_EVENTS)],
])('a calendar whose %s is not the zone of the device', (_, text) => {
  test('reports the zone and its shift', () => {
    expect(importText(text).zoneDifference).toEqual({ zoneId: 'America/New_York', shiftMin: 360 });
  });

  test('keeps its own times when zoneId is that zone', () => {
    const { draft } = importText(text, TERM_START, 'America/New_York').value;
    expect(listClasses(draft)).toEqual(['Mon 09:00 Math']);
  });
});

test('reports a zone that differs only in summer', () => {
  const text = buildCalendar(buildZonedEvent('Africa/Lagos'));
  expect(importText(text).zoneDifference).toEqual({ zoneId: 'Africa/Lagos', shiftMin: 60 });
});

test.each([
  ['floating times', ['X-WR-TIMEZONE:Asia/Seoul', buildWeeklyEvent()]],
  ['UTC times', ['X-WR-TIMEZONE:Etc/UTC', UTC_EVENTS]],
  ['another zone with the same offsets', [buildZonedEvent('Europe/Vienna')]],
  [
    'a minority of events in another zone',
    ['Asia/Seoul', 'Europe/Berlin', 'Europe/Berlin'].map((id) => buildZonedEvent(id)),
  ],
])('reports no difference for %s', (_, components) => {
  expect(importText(buildCalendar(...components)).zoneDifference).toBeNull();
});
