import type { AddNotice } from '@/domain/import/notice-list';
import type { Steps } from '@/domain/import/steps';

import { findPropertyText, splitComponents } from './components';
import { type CalendarEvent, parseEvent } from './events';
import { type ConvertMinute, createZoneConverter } from './zone-converter';

export type Calendar = {
  title: string;
  /** The zone in which the file's UTC times are meant to be shown, or an empty string. */
  defaultZoneId: string;
  events: CalendarEvent[];
  convertMinute: ConvertMinute;
};

/** One component is one step, so this bounds the time of a step. */
const MAX_COMPONENT_LENGTH = 128 * 1024;

/** Reads every VCALENDAR in `fileText` as one calendar. */
export function* readCalendar(fileText: string, deviceZoneId: string, addNotice: AddNotice): Steps<Calendar> {
  let title = '';
  let defaultZoneId = '';
  const events: CalendarEvent[] = [];
  const zoneDefinitions = new Map<string, string>();
  for (const component of splitComponents(fileText)) {
    const text = component.text.slice(0, MAX_COMPONENT_LENGTH);
    if (component.name === 'VCALENDAR') {
      title ||= findPropertyText(text, ['x-wr-calname', 'name']);
      defaultZoneId ||= findPropertyText(text, ['x-wr-timezone']);
    } else if (component.name === 'VTIMEZONE') {
      zoneDefinitions.set(findPropertyText(text, ['tzid']), text);
    } else {
      const event = text.length === component.text.length ? parseEvent(text) : null;
      if (event) events.push(event);
      else addNotice('unreadable', findPropertyText(text, ['summary']));
    }
    yield component.endIndex / fileText.length;
  }
  return { title, defaultZoneId, events, convertMinute: createZoneConverter(zoneDefinitions, deviceZoneId) };
}
