import ICAL from 'ical.js';

import type { Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import { getLocalDate, type IsoDate, WEEKDAY_CODES } from '@/domain/time/date';
import { getEndMin } from '@/domain/time/minutes';

import { type ClassSeries, findWeeklyRule, listClassSeries } from './class-series';
import { createTextProperty, formatDateTime, type JcalComponent, type JcalProperty } from './jcal';
import { createTimeZoneComponent } from './time-zone';

/** `timeZoneId` is the IANA name of the device's time zone. */
type ExportOptions = { endDate: IsoDate; now: Date; timeZoneId: string };

function createEvent(series: ClassSeries, { now, timeZoneId }: ExportOptions): JcalComponent {
  const { session, dates } = series;
  const { weekInterval, instanceCount, excludedDates } = findWeeklyRule(series);
  const rule = {
    freq: 'WEEKLY',
    interval: weekInterval,
    count: instanceCount,
    byday: WEEKDAY_CODES[session.weekday - 1],
  };
  const texts = {
    uid: `${session.id}@weekglass`,
    summary: session.subject,
    location: session.location,
    description: joinText([session.teacher, session.note], '\n'),
    // Import reads these: dates alone do not tell week A from week B, or a class from an event that happens once.
    'x-weekglass-week': session.rotationWeek ?? 'EVERY',
    'x-weekglass-color': session.color,
    'x-weekglass-teacher': session.teacher,
  };

  // Times name their zone: a rule in UTC drifts at a clock change, and Google Calendar has no floating times.
  function createTimeProperty(name: string, date: IsoDate, minute: number): JcalProperty {
    return [name, { tzid: timeZoneId }, 'date-time', formatDateTime(date, minute)];
  }

  const properties: JcalProperty[] = [
    ...Object.entries(texts).flatMap(([name, text]) => (text === '' ? [] : [createTextProperty(name, text)])),
    ['dtstamp', {}, 'date-time', now.toISOString().replace(/\.\d+/, '')],
    createTimeProperty('dtstart', dates[0], session.startMin),
    createTimeProperty('dtend', dates[0], getEndMin(session)),
    ['rrule', {}, 'recur', rule],
    ...excludedDates.map((date) => createTimeProperty('exdate', date, session.startMin)),
  ];
  return ['vevent', properties, []];
}

/** Returns an iCalendar file with one recurring event per class, from the date of `now` to `endDate` inclusive. */
export function buildCalendarFile(schedule: Schedule, options: ExportOptions): string {
  const range = { startDate: getLocalDate(options.now), endDate: options.endDate };
  const properties: JcalProperty[] = [
    createTextProperty('version', '2.0'),
    createTextProperty('prodid', '-//Weekglass//Timetable//EN'),
    createTextProperty('x-wr-calname', schedule.timetable.name),
  ];
  const events = listClassSeries(schedule, range).map((series) => createEvent(series, options));
  return ICAL.stringify(['vcalendar', properties, [createTimeZoneComponent(options.timeZoneId, range), ...events]]);
}
