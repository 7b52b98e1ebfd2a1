import type { AddNotice } from '@/domain/file-import/notice-list';

import { splitComponents, unfoldLines } from './components';
import { type CalendarEvent, parseEvent, parseTitle } from './events';
import type { Steps } from './steps';

export type Calendar = { title: string; events: CalendarEvent[]; zoneDefinitions: Map<string, string> };

/** One component is one step, so this bounds the time of a step. */
const MAX_COMPONENT_LENGTH = 128 * 1024;

function findZoneId(definition: string): string {
  const zoneId = /^TZID:(.*)/im.exec(unfoldLines(definition))?.[1] ?? '';
  return zoneId.replaceAll('\\', '').trim();
}

/** Reads every VCALENDAR in `fileText` as one calendar. */
export function* readCalendar(fileText: string, addNotice: AddNotice): Steps<Calendar> {
  const calendar: Calendar = { title: '', events: [], zoneDefinitions: new Map() };
  for (const component of splitComponents(fileText)) {
    const text = component.text.slice(0, MAX_COMPONENT_LENGTH);
    if (component.name === 'VCALENDAR') calendar.title ||= parseTitle(text);
    if (component.name === 'VTIMEZONE') calendar.zoneDefinitions.set(findZoneId(text), text);
    if (component.name === 'VEVENT') {
      const event = text.length === component.text.length ? parseEvent(text) : null;
      if (event) calendar.events.push(event);
      else addNotice('unreadable', parseTitle(text));
    }
    yield component.endIndex / fileText.length;
  }
  return calendar;
}
