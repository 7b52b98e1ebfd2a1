import { decodeXML } from 'entities/decode';

import { formatClockTime } from '@/domain/import/spreadsheet/values/clock-time';
import { addDays, type IsoDate } from '@/domain/time/date';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';

import { walkXml } from './walk-xml';

/** `twoDecimals` matters because some schools write 9:30 as the number 9.30. */
export type NumberFormat = 'dateTime' | 'twoDecimals' | 'general';

const TWO_DECIMALS_ID = 2;
/** The built-in date and time formats, including those of Korean, Japanese and Chinese. */
const DATE_TIME_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
] as const;
/** Quoted or escaped text, and a colour or locale in brackets. */
const LITERAL_PATTERN = /"[^"]*"|\\.|\[[^\]]{0,40}\]/g;
/** Day 2,958,465 of the 1900 system is the last of the year 9999. This is safely below it in both systems. */
const MAX_SERIAL_DAY = 2_000_000;

function classifyFormat(id: number, code: string | undefined): NumberFormat {
  if (code === '0.00' || id === TWO_DECIMALS_ID) return 'twoDecimals';
  const isDateTime =
    code === undefined
      ? DATE_TIME_ID_RANGES.some(([firstId, lastId]) => firstId <= id && id <= lastId)
      : /[ymdh]|aaa/i.test(decodeXML(code).replace(LITERAL_PATTERN, ''));
  return isDateTime ? 'dateTime' : 'general';
}

/** Returns the number format of each style index. */
export function parseNumberFormats(stylesXml: string): NumberFormat[] {
  const customFormats = new Map<number, NumberFormat>();
  const formats: NumberFormat[] = [];
  let sectionName = '';
  walkXml(stylesXml, {
    onOpen(name, getAttributes) {
      if (name === 'numFmts' || name === 'cellXfs') sectionName = name;
      if (sectionName === '') return;
      const { numFmtId, formatCode } = getAttributes();
      const id = Number(numFmtId);
      if (name === 'numFmt') customFormats.set(id, classifyFormat(id, formatCode));
      if (name === 'xf') formats.push(customFormats.get(id) ?? classifyFormat(id, undefined));
    },
    onClose(name) {
      if (name === sectionName) sectionName = '';
    },
  });
  return formats;
}

/** A date or time counts days from `epochDate`, and becomes `2027-03-08`, `09:00` or both. */
export function formatNumber(value: number, format: NumberFormat, epochDate: IsoDate): string {
  if (format === 'twoDecimals') return value.toFixed(2);
  if (format === 'general' || !(value >= 0 && value < MAX_SERIAL_DAY)) return String(value);
  // A fraction of a day is inexact, so 09:50 can be stored as 09:49:59.999.
  const minuteCount = Math.round(value * MINUTES_PER_DAY);
  if (minuteCount <= MINUTES_PER_DAY) return formatClockTime(minuteCount);
  const date = addDays(epochDate, Math.floor(minuteCount / MINUTES_PER_DAY));
  const minute = minuteCount % MINUTES_PER_DAY;
  return minute === 0 ? date : `${date} ${formatClockTime(minute)}`;
}
