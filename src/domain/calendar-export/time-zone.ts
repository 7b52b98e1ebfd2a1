import { addDays, type DateRange, getLocalInstant } from '@/domain/date';
import { MINUTES_PER_DAY } from '@/domain/time';

import { createTextProperty, formatMinutes, type JcalComponent, type JcalProperty } from './jcal';

const MILLISECONDS_PER_MINUTE = 60_000;

function getUtcOffset(epochMinute: number): number {
  return -new Date(epochMinute * MILLISECONDS_PER_MINUTE).getTimezoneOffset();
}

function createOffsetProperty(name: string, offsetMin: number): JcalProperty {
  return [name, {}, 'utc-offset', (offsetMin < 0 ? '-' : '+') + formatMinutes(Math.abs(offsetMin))];
}

/** Returns the first epoch minute of each new UTC offset. */
function listTransitions(fromMinute: number, toMinute: number): number[] {
  const transitions: number[] = [];
  for (let dayStartMinute = fromMinute; dayStartMinute < toMinute; dayStartMinute += MINUTES_PER_DAY) {
    const nextOffset = getUtcOffset(dayStartMinute + MINUTES_PER_DAY);
    let minute = dayStartMinute;
    while (getUtcOffset(minute) !== nextOffset) minute++;
    if (minute > dayStartMinute) transitions.push(minute);
  }
  return transitions;
}

function createObservance(epochMinute: number, standardOffset: number): JcalComponent {
  const offsetFrom = getUtcOffset(epochMinute - 1);
  const offsetTo = getUtcOffset(epochMinute);
  // The onset is the wall-clock time in the offset that ends there.
  const onset = new Date((epochMinute + offsetFrom) * MILLISECONDS_PER_MINUTE).toISOString().replace('.000Z', '');
  const properties: JcalProperty[] = [
    ['dtstart', {}, 'date-time', onset],
    createOffsetProperty('tzoffsetfrom', offsetFrom),
    createOffsetProperty('tzoffsetto', offsetTo),
  ];
  return [offsetTo === standardOffset ? 'standard' : 'daylight', properties, []];
}

/** Describes the UTC offsets of the device's time zone during `range`, under the name `timeZoneId`. */
export function createTimeZoneComponent(timeZoneId: string, range: DateRange): JcalComponent {
  const fromMinute = getLocalInstant(addDays(range.startDate, -1), 0).getTime() / MILLISECONDS_PER_MINUTE;
  const toMinute = getLocalInstant(range.endDate, MINUTES_PER_DAY).getTime() / MILLISECONDS_PER_MINUTE;
  const onsetMinutes = [fromMinute, ...listTransitions(fromMinute, toMinute)];
  const standardOffset = Math.min(...onsetMinutes.map(getUtcOffset));
  const observances = onsetMinutes.map((epochMinute) => createObservance(epochMinute, standardOffset));
  return ['vtimezone', [createTextProperty('tzid', timeZoneId)], observances];
}
