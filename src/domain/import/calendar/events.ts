import ICAL from 'ical.js';

import { groupByKey } from '@/domain/common/group-by-key';

import { type CalendarTime, parseCalendarTime } from './calendar-time';
import { createLinePattern, parseProperties, type Property } from './components';
import { SECONDS_PER_MINUTE } from './epoch';
import { type EventDetails, readEventDetails } from './event-details';
import { parseRule, type RecurrenceRule } from './recurrence';

export type CalendarEvent = {
  uid: string;
  details: EventDetails;
  isCancelled: boolean;
  start: CalendarTime;
  end: CalendarTime;
  rules: RecurrenceRule[];
  addedTimes: CalendarTime[];
  excludedTimes: CalendarTime[];
  /** An RDATE or EXDATE value was ignored. */
  hasInvalidException: boolean;
  /** The start of the occurrence that this event replaces, in the recurring event with the same `uid`. */
  replacedTime: CalendarTime | null;
  /** The event also replaces every occurrence after `replacedTime`. */
  replacesLaterTimes: boolean;
};

const EVENT_LINE_PATTERN = createLinePattern([
  ...['uid', 'summary', 'location', 'description', 'status', 'x-weekglass-[a-z]+'],
  ...['dtstart', 'dtend', 'duration', 'rrule', 'rdate', 'exdate', 'recurrence-id'],
]);

/** An invalid value gives null. */
function parseTimes(properties: readonly Property[] | undefined): (CalendarTime | null)[] {
  if (!properties) return [];
  return properties.flatMap((property) =>
    property
      .slice(3)
      .filter((value) => value !== '')
      .map((value) => parseCalendarTime(value, property[1].tzid ?? null)),
  );
}

function addDuration(start: CalendarTime, duration: string): CalendarTime {
  if (duration === '' || start.isDate) return start;
  const durationMin = Math.round(ICAL.Duration.fromString(duration).toSeconds() / SECONDS_PER_MINUTE);
  return { ...start, minute: start.minute + durationMin };
}

function createEvent(properties: ReadonlyMap<string, Property[]>): CalendarEvent | null {
  const getValue = (name: string): string => String(properties.get(name)?.[0]?.[3] ?? '').trim();
  const [replacedTime] = parseTimes(properties.get('recurrence-id'));
  // The cancellation of one occurrence needs no DTSTART.
  const start = [replacedTime, ...parseTimes(properties.get('dtstart'))].at(-1);
  const end = start && [addDuration(start, getValue('duration')), ...parseTimes(properties.get('dtend'))].at(-1);
  if (!start || !end || replacedTime === null) return null;

  const addedTimes = parseTimes(properties.get('rdate'));
  const excludedTimes = parseTimes(properties.get('exdate'));
  return {
    uid: getValue('uid'),
    details: readEventDetails(getValue),
    isCancelled: /^cancell?ed$/i.test(getValue('status')),
    start,
    end,
    rules: (properties.get('rrule') ?? []).flatMap((property) => parseRule(property[3]) ?? []),
    addedTimes: addedTimes.filter((time) => time !== null),
    excludedTimes: excludedTimes.filter((time) => time !== null),
    hasInvalidException: [...addedTimes, ...excludedTimes].includes(null),
    replacedTime: replacedTime ?? null,
    replacesLaterTimes: properties.get('recurrence-id')?.[0]?.[1].range?.toUpperCase() === 'THISANDFUTURE',
  };
}

/** Returns null when the event has no start, or when a property that the import reads is invalid. */
export function parseEvent(componentText: string): CalendarEvent | null {
  try {
    return createEvent(groupByKey(parseProperties(componentText, EVENT_LINE_PATTERN), (property) => property[0]));
  } catch {
    return null;
  }
}
