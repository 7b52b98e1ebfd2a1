import { type Weekday, WEEKDAYS } from '@/domain/time/date';

const WEEKDAY_NAMES: Record<Weekday, string[]> = {
  1: ['monday', 'mon', 'mo', '월요일', '월', '月'],
  2: ['tuesday', 'tues', 'tue', 'tu', '화요일', '화', '火'],
  3: ['wednesday', 'weds', 'wed', 'we', '수요일', '수', '水'],
  4: ['thursday', 'thurs', 'thur', 'thu', 'th', '목요일', '목', '木'],
  5: ['friday', 'fri', 'fr', '금요일', '금', '金'],
  6: ['saturday', 'sat', 'sa', '토요일', '토', '土'],
  7: ['sunday', 'sun', 'su', '일요일', '일', '日'],
};
const WEEKDAYS_BY_NAME = new Map(WEEKDAYS.flatMap((weekday) => WEEKDAY_NAMES[weekday].map((name) => [name, weekday])));

const MAX_HEADING_LENGTH = 60;
/** In `3월 8일`, 월 and 일 mean month and day, not Monday and Sunday. In `8th`, "th" is not Thursday. */
const DATE_PATTERN =
  /\d+년|(?:\d+월\s*)?\d+일(?!요)|\d+(?:st|nd|rd|th)\b|\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|\bof\b/g;
/** In `Mon A` and `Monday (week 2)`, these words name the week. */
const WEEK_PATTERN = /\b(?:week|wk|a|b)\b/g;
const WORD_PATTERN = /\p{L}+/gu;
/** A single letter is ambiguous, so it counts only within a whole week. */
const INITIALS_PATTERN = /^(su?,)?m,tu?,w,(?:th?|r),f(?:,sa?(?:,su?)?)?$/;

/** Returns the word in `cell` if it is the only one besides a date. */
function extractName(cell: string): string {
  if (cell === '' || cell.length > MAX_HEADING_LENGTH) return '';
  const text = cell.normalize('NFKC').toLowerCase().replace(' 요 일', '요일');
  const words = text.replace(DATE_PATTERN, ' ').replace(WEEK_PATTERN, ' ').match(WORD_PATTERN) ?? [];
  // A heading can name its weekday in both languages.
  const distinctValues = new Set(words.map((word) => WEEKDAYS_BY_NAME.get(word) ?? word));
  return distinctValues.size === 1 ? (words[0] ?? '') : '';
}

/** Returns the weekday that each of `cells` names, or undefined for a cell that names none. */
export function parseWeekdays(cells: readonly string[]): (Weekday | undefined)[] {
  const names = cells.map(extractName);
  const isInitial = (name: string): boolean => /^(?:[mtwrfs]|tu|th|sa|su)$/.test(name);
  const initials = INITIALS_PATTERN.exec(names.filter(isInitial).join());
  if (!initials) return names.map((name) => WEEKDAYS_BY_NAME.get(name));
  const remainingWeekdays: Weekday[] = initials[1] ? [7, ...WEEKDAYS] : [...WEEKDAYS];
  return names.map((name) => (isInitial(name) ? remainingWeekdays.shift() : undefined));
}

export function countWeekdays(cells: readonly string[]): number {
  return new Set(parseWeekdays(cells).filter(Boolean)).size;
}
