import { memoize } from '@/domain/common/memoize';
import { convertDateToDay, type DateRange } from '@/domain/time/date';
import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from '@/domain/time/minutes';
import { createTimeZone } from '@/domain/time/time-zone';

import { createTextProperty, formatMinutes, type JcalComponent, type JcalProperty } from './jcal';

/** Every clock change is on a quarter of an hour. */
const TRANSITION_STEP_MIN = 15;

type Transition = { utcMinute: number; offsetFrom: number; offsetTo: number };

function createOffsetProperty(name: string, offsetMin: number): JcalProperty {
  return [name, {}, 'utc-offset', (offsetMin < 0 ? '-' : '+') + formatMinutes(Math.abs(offsetMin))];
}

/** Returns the offset at `fromMinute`, followed by each change of offset up to `toMinute`. */
function listTransitions(timeZoneId: string, fromMinute: number, toMinute: number): Transition[] {
  const getUtcOffset = memoize(createTimeZone(timeZoneId).getOffsetAtInstant);
  const onsetMinutes = [fromMinute];
  for (let dayStartMinute = fromMinute; dayStartMinute < toMinute; dayStartMinute += MINUTES_PER_DAY) {
    const nextOffset = getUtcOffset(dayStartMinute + MINUTES_PER_DAY);
    let minute = dayStartMinute;
    while (getUtcOffset(minute) !== nextOffset) minute += TRANSITION_STEP_MIN;
    if (minute > dayStartMinute) onsetMinutes.push(minute);
  }
  return onsetMinutes.map((utcMinute) => ({
    utcMinute,
    offsetFrom: getUtcOffset(utcMinute - 1),
    offsetTo: getUtcOffset(utcMinute),
  }));
}

function createObservance({ utcMinute, offsetFrom, offsetTo }: Transition, standardOffset: number): JcalComponent {
  // The onset is the wall-clock time in the offset that ends there.
  const onset = new Date((utcMinute + offsetFrom) * MILLISECONDS_PER_MINUTE).toISOString().replace('.000Z', '');
  const properties: JcalProperty[] = [
    ['dtstart', {}, 'date-time', onset],
    createOffsetProperty('tzoffsetfrom', offsetFrom),
    createOffsetProperty('tzoffsetto', offsetTo),
  ];
  return [offsetTo === standardOffset ? 'standard' : 'daylight', properties, []];
}

/** Describes the UTC offsets of `timeZoneId` during `range`, with a margin of one day for the zone's own offset. */
export function createTimeZoneComponent(timeZoneId: string, range: DateRange): JcalComponent {
  const fromMinute = (convertDateToDay(range.startDate) - 1) * MINUTES_PER_DAY;
  const toMinute = (convertDateToDay(range.endDate) + 2) * MINUTES_PER_DAY;
  const transitions = listTransitions(timeZoneId, fromMinute, toMinute);
  const standardOffset = Math.min(...transitions.map(({ offsetTo }) => offsetTo));
  const observances = transitions.map((transition) => createObservance(transition, standardOffset));
  return ['vtimezone', [createTextProperty('tzid', timeZoneId)], observances];
}
