import ICAL from 'ical.js';

import { getLocalDate, type IsoDate } from '@/domain/time/date';
import type { TimetableDraft } from '@/domain/timetable/app-data';

import { listClassSeries } from './class-series';
import { createTextProperty, type JcalProperty } from './jcal';
import { createSeriesEvents, type EventOptions } from './series-events';
import { createTimeZoneComponent } from './time-zone';

/** Returns an iCalendar file with the classes from the date of `now` to `endDate` inclusive. */
export function buildCalendarFile(
  { name, schedule }: TimetableDraft,
  options: EventOptions & { endDate: IsoDate },
): string {
  const range = { startDate: getLocalDate(options.now), endDate: options.endDate };
  const properties: JcalProperty[] = [
    createTextProperty('version', '2.0'),
    createTextProperty('prodid', '-//Weekglass//Timetable//EN'),
    createTextProperty('x-wr-calname', name),
  ];
  const events = listClassSeries(schedule, range).flatMap((series) => createSeriesEvents(schedule, series, options));
  return ICAL.stringify(['vcalendar', properties, [createTimeZoneComponent(options.timeZoneId, range), ...events]]);
}
