import { addDays, type IsoDate } from '@/domain/time/date';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time/minutes';

/** jCal (RFC 7265) is the JSON form of iCalendar, which ical.js serialises. */
export type JcalProperty = [name: string, parameters: Record<string, string>, valueType: string, value: unknown];
export type JcalComponent = [name: string, properties: JcalProperty[], components: JcalComponent[]];

/** Returns `HH:MM`. */
export function formatMinutes(minuteCount: number): string {
  const parts = [Math.floor(minuteCount / MINUTES_PER_HOUR), minuteCount % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** iCalendar has no hour 24, so minute 1440 is 00:00 on the next date. */
export function formatDateTime(date: IsoDate, minute: number): string {
  return minute === MINUTES_PER_DAY ? formatDateTime(addDays(date, 1), 0) : `${date}T${formatMinutes(minute)}:00`;
}

/** ical.js escapes only line feeds. Any other line break would end the property, and control characters are invalid. */
export function createTextProperty(name: string, text: string): JcalProperty {
  return [name, {}, 'text', text.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/(?![\n\t])\p{Cc}/gu, ' ')];
}
