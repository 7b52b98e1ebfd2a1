const MARKER_SEARCH_LENGTH = 1024;
/** Above a year of the fullest timetable, written as one event a lesson. */
const MAX_EVENT_COUNT = 20_000;

export function isCalendarText(text: string): boolean {
  return /^\s*BEGIN:VCALENDAR/im.test(text.slice(0, MARKER_SEARCH_LENGTH));
}

/** An interrupted download ends within an event. A file that lacks only its last line has all of its events. */
export function isCalendarComplete(text: string): boolean {
  return /END:VCALENDAR|END:VEVENT$/i.test(text.trimEnd().slice(-MARKER_SEARCH_LENGTH));
}

export function hasTooManyEvents(text: string): boolean {
  return (text.match(/^BEGIN:VEVENT/gim)?.length ?? 0) > MAX_EVENT_COUNT;
}
