import { type Entry, joinParts, type TableContent } from '@/domain/import/spreadsheet/entry';
import type { Answers, DateOrder, Resolution } from '@/domain/import/spreadsheet/questions';
import type { WrittenDate } from '@/domain/import/spreadsheet/values/written-date';
import { joinText } from '@/domain/text/join-text';
import { countDaysBetween, createDate, getWeekday, type IsoDate, splitDate } from '@/domain/time/date';

/** Returns null for a date that does not exist. A date without a year is the nearest one to `today`. */
function convertDate(written: WrittenDate, order: DateOrder, today: IsoDate): IsoDate | null {
  const isSwapped = written.isOrderAmbiguous && order === 'monthFirst';
  const [month, day] = isSwapped ? [written.day, written.month] : [written.month, written.day];
  const years = written.year === null ? [-1, 0, 1].map((offset) => splitDate(today).year + offset) : [written.year];
  const getDistance = (date: IsoDate): number => Math.abs(countDaysBetween(today, date));
  const dates = years
    .filter((year) => new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1)
    .map((year) => createDate(year, month, day));
  return dates.sort((first, second) => getDistance(first) - getDistance(second))[0] ?? null;
}

/** Returns null when a date of `entry` does not exist, its range is reversed, or its only date is on another weekday. */
function applyOrder(entry: Entry, order: DateOrder, today: IsoDate): Entry | null {
  if (entry.writtenDates.length === 0) return entry;
  const [startDate, endDate = startDate] = entry.writtenDates.map((written) => convertDate(written, order, today));
  if (!startDate || !endDate || endDate < startDate) return null;
  if (startDate < endDate) return { ...entry, dateRanges: [{ startDate, endDate }] };
  if (entry.weekday && entry.weekday !== getWeekday(startDate)) return null;
  return { ...entry, date: startDate, weeks: undefined, rotationDay: undefined };
}

/** Converts the written dates in the order of day and month that fits more of them, and asks when both fit. */
export function resolveDates(content: TableContent, { dateOrder }: Answers, today: IsoDate): Resolution<TableContent> {
  const ambiguousDates = content.entries
    .flatMap(({ writtenDates }) => writtenDates)
    .filter(({ isOrderAmbiguous, day, month }) => isOrderAmbiguous && day !== month);
  const countValid = (order: DateOrder): number =>
    content.entries.filter((entry) => applyOrder(entry, order, today)).length;
  const monthFirstLead =
    dateOrder || ambiguousDates.length === 0 ? 0 : countValid('monthFirst') - countValid('dayFirst');

  for (const written of !dateOrder && monthFirstLead === 0 ? ambiguousDates : []) {
    const dayFirst = convertDate(written, 'dayFirst', today);
    const monthFirst = convertDate(written, 'monthFirst', today);
    if (dayFirst && monthFirst)
      return { status: 'asking', question: { kind: 'dateOrder', text: written.text, dates: { dayFirst, monthFirst } } };
  }

  const order = dateOrder ?? (monthFirstLead > 0 ? 'monthFirst' : 'dayFirst');
  const datedEntries = content.entries.map((entry) => applyOrder(entry, order, today));
  const invalidTexts = content.entries
    .filter((_, index) => !datedEntries[index])
    .map(({ parts, writtenDates }) => joinText([joinParts(parts, 'subject'), ...writtenDates.map(({ text }) => text)]));
  const entries = datedEntries.filter((entry) => entry !== null);
  if (entries.length === 0) return { status: 'failed', error: { code: 'noValidClasses', value: invalidTexts[0]! } };
  return { status: 'resolved', value: { ...content, entries, unusedTexts: [...content.unusedTexts, ...invalidTexts] } };
}
