import { decodeHTMLStrict } from 'entities/decode';
import ICAL from 'ical.js';

import { groupByKey } from '@/domain/common/group-by-key';
import { ROTATION_WEEKS, type RotationWeek } from '@/domain/timetable/schemas';

import { type CalendarTime, parseCalendarTime } from './calendar-time';
import { createLinePattern, parseProperties, type Property } from './components';
import { SECONDS_PER_MINUTE } from './epoch';
import { parseRule, type RecurrenceRule } from './recurrence';

/** What a Weekglass export states about a class, beyond the standard properties. */
export type ExportedFields = { rotationWeek: RotationWeek | null; teacher: string; color: string };

export type CalendarEvent = {
  uid: string;
  title: string;
  location: string;
  description: string;
  isCancelled: boolean;
  start: CalendarTime;
  end: CalendarTime;
  rules: RecurrenceRule[];
  addedTimes: CalendarTime[];
  excludedTimes: CalendarTime[];
  /** The start of the occurrence that this event replaces, in the recurring event with the same `uid`. */
  replacedTime: CalendarTime | null;
  exportedFields: ExportedFields | null;
};

const EVENT_LINE_PATTERN = createLinePattern([
  ...['uid', 'summary', 'location', 'description', 'status', 'x-weekglass-[a-z]+'],
  ...['dtstart', 'dtend', 'duration', 'rrule', 'rdate', 'exdate', 'recurrence-id'],
]);

function parseTimes(properties: readonly Property[] | undefined): CalendarTime[] {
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
  const replacedTime = parseTimes(properties.get('recurrence-id'))[0] ?? null;
  // The cancellation of one occurrence needs no DTSTART.
  const start = parseTimes(properties.get('dtstart')).at(-1) ?? replacedTime;
  if (!start) return null;

  const exportedWeek = getValue('x-weekglass-week');
  // Registrars' web applications leave HTML entities in text. In a Weekglass export, the user typed them.
  const getText = (name: string): string => (exportedWeek ? getValue(name) : decodeHTMLStrict(getValue(name)));
  return {
    uid: getValue('uid'),
    title: getText('summary'),
    location: getText('location'),
    description: getText('description'),
    isCancelled: /^cancell?ed$/i.test(getValue('status')),
    start,
    end: parseTimes(properties.get('dtend')).at(-1) ?? addDuration(start, getValue('duration')),
    rules: (properties.get('rrule') ?? []).flatMap((property) => parseRule(property[3]) ?? []),
    addedTimes: parseTimes(properties.get('rdate')),
    excludedTimes: parseTimes(properties.get('exdate')),
    replacedTime,
    exportedFields: exportedWeek
      ? {
          rotationWeek: ROTATION_WEEKS.find((letter) => letter === exportedWeek) ?? null,
          teacher: getValue('x-weekglass-teacher'),
          color: getValue('x-weekglass-color'),
        }
      : null,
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
