import { type ClockTime, EARLIEST_MORNING_HOUR, extractClockTimes } from './clock-time';
import { foldText } from './fold-text';
import { mentionsTerm } from './headings';

/** Both period numbers are inclusive. They differ for a label such as `1-2교시`. */
export type PeriodNumbers = { first: number; last: number };

/** When in the day a class is. `words` is the text that is neither a period nor a time. */
export type TimeLabel = { span?: PeriodNumbers; times: ClockTime[]; words: string[] };

export type BareNumberUnit = 'period' | 'hour';

const MAX_LABEL_LENGTH = 100;
const CHINESE_DIGITS = '一二三四五六七八九';
const SPAN = String.raw`(\d\d?(?:\.?\s*[-,、・&+/]\s*\d\d?(?![:.h]?\d|\s*(?:시|[ap]\.?m)))*)`;
const PERIOD_WORD = 'period[eo]?s?|per|pd|lessons?|block|bloque|sess?ion|slot|hour|stunden?|std|heure|cours|hora|clase';
const ORDINAL_SUFFIX = String.raw`(?:\.|°|ere?|re|eme|e|(?:[rdtmvn]|er)?[ao])`;
const NAMED_PERIOD_PATTERNS = [
  new RegExp(String.raw`[제第]?\s*${SPAN}\s*(?:교시|時限目?|時間目|校時|限目?|コマ目?|[大小]?[节節]课?)`),
  /(\d\d?)(?:st|nd|rd|th)\b(?:\s*(?:period|lesson|hour|block))?/,
  new RegExp(String.raw`^${SPAN}\.?${ORDINAL_SUFFIX}?\s*(?:${PERIOD_WORD})\b`),
  new RegExp(String.raw`\b(?:${PERIOD_WORD}|p|l)[\s.#-]*${SPAN}(?![:.h]?\d)`),
  // A number before a time, as in `1 (9:00-9:50)`.
  /^(\d\d?)(?:[.:]?\s+|\s*[()[]\s*)(?=[([]?(?:\d|오[전후]))/,
];
const BARE_PERIOD_PATTERN = new RegExp(String.raw`^[#(]?${SPAN}(?:\.0|\)|[b-d]|${ORDINAL_SUFFIX})?$`);

/** Rewrites `十二` as 12, and `一二` as 1,2. */
function replaceChineseNumerals(text: string): string {
  const getValue = (numeral: string): number =>
    (numeral.startsWith('十') ? 10 : 0) + CHINESE_DIGITS.indexOf(numeral.slice(-1)) + 1;
  return text.replace(/[一二三四五六七八九十]+/g, (numerals) =>
    numerals
      .match(/十[^十]?|./g)!
      .map(getValue)
      .join(),
  );
}

/** A column of bare numbers has hours when it starts like `8, 9, 10`, and periods when it starts like `1, 2, 3`. */
export function inferBareNumberUnit(cells: readonly string[], heading: string): BareNumberUnit {
  if (mentionsTerm(heading, 'period')) return 'period';
  const firstCell = cells.find((cell) => BARE_PERIOD_PATTERN.test(foldText(cell)));
  return parseInt(foldText(firstCell ?? '')) >= EARLIEST_MORNING_HOUR ? 'hour' : 'period';
}

/** Returns null for periods that are not consecutive, such as `1,3` or `4-2`. */
function parseSpan(text: string): PeriodNumbers | null {
  const numbers = text.match(/\d+/g)!.map(Number);
  const span = { first: numbers[0]!, last: numbers.at(-1)! };
  const isRange = numbers.length === 2 && text.includes('-') && span.first <= span.last;
  return isRange || numbers.every((number, index) => number === span.first + index) ? span : null;
}

/** Returns null when `cell` has a number that is neither a period nor a time. */
export function parseTimeLabel(cell: string, bareNumberUnit: BareNumberUnit): TimeLabel | null {
  if (cell.length > MAX_LABEL_LENGTH) return null;
  if (cell === '') return { times: [], words: [] };
  const text = replaceChineseNumerals(foldText(cell));
  const patterns =
    bareNumberUnit === 'period' ? [BARE_PERIOD_PATTERN, ...NAMED_PERIOD_PATTERNS] : NAMED_PERIOD_PATTERNS;
  const match = patterns.find((pattern) => pattern.test(text))?.exec(text);
  const span = match ? parseSpan(match[1]!) : undefined;
  const content = extractClockTimes(match ? text.replace(match[0], ' ') : text);
  if (span === null || !content || content.times.length > 2) return null;
  // In `Week 12` and `BIO 011` the number is not a time.
  const isNumberedName = content.times.length === 1 && content.times[0]?.isBareNumber && content.words.length > 0;
  return isNumberedName ? null : { ...content, span };
}

export function hasPeriodOrTime(label: TimeLabel | null): boolean {
  return label !== null && (label.span !== undefined || label.times.length > 0);
}

/** Returns true when `cell` has a period or a time, and no other text. */
export function isPeriodOrTime(cell: string): boolean {
  const label = parseTimeLabel(cell, 'period');
  return hasPeriodOrTime(label) && label?.words.length === 0;
}

/** Returns the start and end of a `text` that is only a time range, and otherwise no times. */
export function parseTimeRange(text: string): ClockTime[] {
  // Without a colon or a unit, `301-302` is more likely a room.
  const label = /\d(?::\d|h| ?[ap]\.?m)/i.test(text) ? parseTimeLabel(text, 'hour') : null;
  return label?.times.length === 2 && label.words.length === 0 ? label.times : [];
}

/** Combines a period, a start and an end column. Returns null if one is invalid, unless another has a whole range. */
export function mergeTimeLabels(labels: readonly (TimeLabel | null)[]): TimeLabel | null {
  const validLabels = labels.filter((label) => label !== null);
  const range = validLabels.find((label) => label.times.length === 2)?.times;
  const times = range ?? validLabels.flatMap((label) => label.times);
  if (!range && (validLabels.length < labels.length || times.length > 2)) return null;
  // Of two columns with numbers, the first counts the rows.
  const span = validLabels.flatMap((label) => label.span ?? []).at(-1);
  return { span, times, words: validLabels.flatMap((label) => label.words) };
}
