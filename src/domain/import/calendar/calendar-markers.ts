const MARKER_SEARCH_LENGTH = 1024;

export function isCalendarText(text: string): boolean {
  return /^\s*BEGIN:VCALENDAR/im.test(text.slice(0, MARKER_SEARCH_LENGTH));
}

/** An interrupted download ends within an event. A file that lacks only its last line has all of its events. */
export function isCalendarComplete(text: string): boolean {
  return /END:VCALENDAR|END:VEVENT$/i.test(text.trimEnd().slice(-MARKER_SEARCH_LENGTH));
}
