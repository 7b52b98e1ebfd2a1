import { findMostFrequent } from '@/domain/common/most-frequent';
import { getRotationWeeks } from '@/domain/schedule/recurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import type { Occurrence, Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import { getRotationSymbol } from '@/domain/text/rotation-text';
import { getWeekday, type IsoDate, WEEKDAY_CODES } from '@/domain/time/date';
import { getEndMin } from '@/domain/time/minutes';
import { findSession } from '@/domain/timetable/session-edits';

import { type ClassSeries, findWeeklyRule } from './class-series';
import { createTextProperty, formatDateTime, type JcalComponent, type JcalProperty } from './jcal';

/** `timeZoneId` is the IANA name of the device's time zone. */
export type EventOptions = { now: Date; timeZoneId: string };

/** The import reads the `x-weekglass` properties. */
function getTexts({ subject, location, teacher, note, dateNote, color, isTest }: Occurrence): Record<string, string> {
  return {
    summary: subject,
    location,
    description: joinText([teacher, note, dateNote], '\n'),
    'x-weekglass-color': color,
    'x-weekglass-teacher': teacher,
    'x-weekglass-datenote': dateNote,
    'x-weekglass-test': isTest ? 'TRUE' : '',
  };
}

function getContentKey(occurrence: Occurrence): string {
  return JSON.stringify([occurrence.startMin, occurrence.durationMin, ...Object.values(getTexts(occurrence))]);
}

function removeDateChanges(occurrence: Occurrence): Occurrence {
  return { ...occurrence, ...occurrence.usual, dateNote: '', isTest: false };
}

/** Returns the letter of a class in one of two weeks, because dates alone do not tell week A from week B. */
function getWeekLetter(schedule: Schedule, sessionId: string): string {
  const recurrence = findSession(schedule, sessionId)?.recurrence;
  const indexes = recurrence && getRotationWeeks(recurrence);
  return schedule.rotation?.length === 2 && indexes?.length === 1 ? getRotationSymbol(schedule, indexes[0]!) : '';
}

/** Returns a recurring event and a replacement for each date that differs from it, or one event for a one-date class. */
export function createSeriesEvents(
  schedule: Schedule,
  series: ClassSeries,
  { now, timeZoneId }: EventOptions,
): JcalComponent[] {
  // Times name their zone: a rule in UTC drifts at a clock change, and Google Calendar has no floating times.
  function createTimeProperty(name: string, date: IsoDate, minute: number): JcalProperty {
    return [name, { tzid: timeZoneId }, 'date-time', formatDateTime(date, minute)];
  }

  function createEvent(date: IsoDate, occurrence: Occurrence, otherProperties: JcalProperty[]): JcalComponent {
    const properties: JcalProperty[] = [
      createTextProperty('uid', `${series.id}@weekglass`),
      ...Object.entries(getTexts(occurrence)).map(([name, text]) => createTextProperty(name, text)),
      ['dtstamp', {}, 'date-time', now.toISOString().replace(/\.\d+/, '')],
      createTimeProperty('dtstart', date, occurrence.startMin),
      createTimeProperty('dtend', date, getEndMin(occurrence)),
      ...otherProperties,
    ];
    return ['vevent', properties.filter(([, , , value]) => value !== ''), []];
  }

  const { instances } = series;
  const [{ date: firstDate, occurrence: firstOccurrence }] = instances;
  const isOnFollowedDay = instances.some(({ date }) => resolveDay(schedule, date).sourceDate !== null);
  if (firstOccurrence.status === 'added' || (isOnFollowedDay && instances.length === 1))
    return [createEvent(firstDate, firstOccurrence, [])];

  const usual = findMostFrequent(
    instances.map(({ occurrence }) => removeDateChanges(occurrence)),
    getContentKey,
  );
  const usualKey = getContentKey(usual);
  const { weekInterval, instanceCount, excludedDates } = findWeeklyRule(series);
  const byday = WEEKDAY_CODES[getWeekday(firstDate) - 1];
  return [
    createEvent(firstDate, usual, [
      createTextProperty('x-weekglass-week', isOnFollowedDay ? '' : getWeekLetter(schedule, usual.sessionId)),
      ['rrule', {}, 'recur', { freq: 'WEEKLY', interval: weekInterval, count: instanceCount, byday }],
      ...excludedDates.map((date) => createTimeProperty('exdate', date, usual.startMin)),
    ]),
    ...instances
      .filter(({ occurrence }) => getContentKey(occurrence) !== usualKey)
      .map(({ date, occurrence }) =>
        createEvent(date, occurrence, [createTimeProperty('recurrence-id', date, usual.startMin)]),
      ),
  ];
}
