const MARKER_SEARCH_LENGTH = 1024;

export function isCalendarText(text: string): boolean {
  return /^\s*BEGIN:VCALENDAR/im.test(text.slice(0, MARKER_SEARCH_LENGTH));
}

/** A download that was interrupted lacks the last line. */
export function isCalendarComplete(text: string): boolean {
  return /END:VCALENDAR/i.test(text.trimEnd().slice(-MARKER_SEARCH_LENGTH));
}
