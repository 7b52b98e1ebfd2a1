import type { Weekday } from '@/domain/time/date';

import { foldText } from './fold-text';
import { findWeekday, findWeekdays } from './weekday-names';
import { parseWeeks, type Weeks } from './weeks';
import { extractDates, type WrittenDate } from './written-date';

/** Has a weekday, a rotation day or a date. `rotationDay` counts from 0. */
export type DayHeading = { weekday?: Weekday; rotationDay?: number; date?: WrittenDate; weeks?: Weeks };

type HeadingText = Omit<DayHeading, 'weekday'> & { word: string };

const MAX_HEADING_LENGTH = 60;
const ROTATION_DAY_PATTERN =
  /^(?:(?:day|tag|jour|dia)(?:[ -]?(\d\d?)|[ -]([a-l]))|([a-l])[ -](?:day|tag)|第?(\d\d?) ?(?:일차|日目|天))$/;
/** The week in `Mon A`, `Monday (week 2)` or `A주 월`. */
const WEEK_PATTERN =
  /\b(?:week|wk|woche|semaine|semana)\.? ?(?:[a-d]|\d\d?)\b|\b(?:[a-d]|\d\d?) ?(?:주차?|週)|\b[ab]\b/;

/** Returns the index of `Day 3`, `B day` or `3일차`. `text` must be folded. */
export function parseRotationDay(text: string): number | undefined {
  const symbol = ROTATION_DAY_PATTERN.exec(text.trim())?.slice(1).find(Boolean);
  if (!symbol || Number(symbol) === 0) return undefined;
  return /\d/.test(symbol) ? Number(symbol) - 1 : symbol.charCodeAt(0) - 'a'.charCodeAt(0);
}

/** `word` is empty unless it is the only one besides a date and a week. */
function splitHeading(cell: string): HeadingText {
  if (cell === '' || cell.length > MAX_HEADING_LENGTH) return { word: '' };
  const { dates, remainder } = extractDates(foldText(cell).replace(' 요 일', '요일'));
  const rotationDay = parseRotationDay(remainder);
  if (rotationDay !== undefined) return { word: '', rotationDay };

  const weekText = WEEK_PATTERN.exec(remainder)?.[0];
  const words =
    remainder
      .replace(WEEK_PATTERN, ' ')
      .replace(/\d(?:st|nd|rd|th)\b|\d일(?!요)/, ' ')
      .match(/\p{L}+/gu) ?? [];
  // A heading can name its weekday in two languages.
  if (new Set(words.map((word) => findWeekday(word) ?? word)).size > 1) return { word: '' };
  return { word: words[0] ?? '', date: dates[0], weeks: weekText ? parseWeeks(weekText) : undefined };
}

/** Returns the day that each of `cells` names, or undefined for a cell that names none. */
export function parseDayHeadings(cells: readonly string[]): (DayHeading | undefined)[] {
  const headings = cells.map(splitHeading);
  const weekdays = findWeekdays(headings.map(({ word }) => word));
  return headings.map(({ word, ...heading }, index) => {
    const weekday = weekdays[index];
    if (weekday) return { ...heading, weekday };
    return word === '' && (heading.date || heading.rotationDay !== undefined) ? heading : undefined;
  });
}

/** Identifies the day of `heading` regardless of its week. */
export function getDayKey({ weekday, rotationDay, date }: DayHeading): string {
  return weekday ? `weekday ${weekday}` : (date?.text ?? `day ${rotationDay}`);
}

/** Counts the days of the most frequent kind, so that a row of a list with a weekday and a date counts as one. */
export function countDays(cells: readonly string[]): number {
  const headings = parseDayHeadings(cells).filter((heading) => heading !== undefined);
  const kinds = [
    headings.flatMap(({ weekday }) => weekday ?? []),
    headings.flatMap(({ rotationDay }) => rotationDay ?? []),
    headings.flatMap(({ date }) => date?.text ?? []),
  ];
  return Math.max(...kinds.map((values) => new Set<number | string>(values).size));
}
