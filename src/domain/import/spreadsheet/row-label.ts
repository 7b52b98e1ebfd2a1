import { type ClockTime, EARLIEST_MORNING_HOUR, extractClockTimes } from './clock-time';

/** Both period numbers are inclusive. They differ for a label such as `1-2교시`. */
export type PeriodSpan = { first: number; last: number };

/** What the cells before the weekdays say about a row. `words` is the text that is neither a period nor a time. */
export type RowLabel = { span?: PeriodSpan; times: ClockTime[]; words: string[] };

export type BareNumberUnit = 'period' | 'hour';

const MAX_LABEL_LENGTH = 100;
const SPAN = String.raw`(\d\d?)(?:\s*[-,&+/]\s*(\d\d?)(?![:.]?\d|\s*(?:시|[ap]\.?m)))?`;
const NAMED_PERIOD_PATTERNS = [
  new RegExp(String.raw`제?\s*${SPAN}\s*교시`),
  /(\d\d?)(?:st|nd|rd|th)\b(?:\s*(?:period|lesson|hour|block))?/,
  new RegExp(String.raw`\b(?:periods?|per|pd|p|lessons?|l|block|session|slot|hour)[\s.#-]*${SPAN}(?![:.]?\d)`),
  // A number before a time, as in `1 (9:00-9:50)`.
  /^(\d\d?)(?:[.:]?\s+|\s*[()[]\s*)(?=[([]?(?:\d|오[전후]))/,
];
const BARE_PERIOD_PATTERN = new RegExp(String.raw`^[#(]?${SPAN}(?:\.0|[.)])?$`);

function normalizeLabel(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{Pd}~∼−]/gu, '-');
}

/** A column of bare numbers has hours when it starts like `8, 9, 10`, and periods when it starts like `1, 2, 3`. */
export function inferBareNumberUnit(cells: readonly string[], heading: string): BareNumberUnit {
  if (/period|lesson|교시/i.test(heading)) return 'period';
  const firstMatch = cells.map((cell) => BARE_PERIOD_PATTERN.exec(normalizeLabel(cell))).find(Boolean);
  return Number(firstMatch?.[1]) >= EARLIEST_MORNING_HOUR ? 'hour' : 'period';
}

/** Returns null when `cell` has a number that is neither a period nor a time. */
export function parseLabel(cell: string, bareNumberUnit: BareNumberUnit): RowLabel | null {
  if (cell.length > MAX_LABEL_LENGTH) return null;
  const text = normalizeLabel(cell);
  const patterns =
    bareNumberUnit === 'period' ? [BARE_PERIOD_PATTERN, ...NAMED_PERIOD_PATTERNS] : NAMED_PERIOD_PATTERNS;
  const match = patterns.map((pattern) => pattern.exec(text)).find(Boolean);
  const content = extractClockTimes(match ? text.replace(match[0], ' ') : text);
  if (!content || content.times.length > 2) return null;
  // In `Week 12` the number is not an hour.
  const hasOnlyBareNumbers = content.times.length > 0 && content.times.every(({ isBareNumber }) => isBareNumber);
  if (hasOnlyBareNumbers && content.times.length === 1 && content.words.length > 0) return null;
  return { ...content, span: match ? { first: Number(match[1]), last: Number(match[2] ?? match[1]) } : undefined };
}

export function hasPeriodOrTime(label: RowLabel | null): boolean {
  return label !== null && (label.span !== undefined || label.times.length > 0);
}

/** Combines the labels of a period column, a start column and an end column. Returns null if any is invalid. */
export function mergeLabels(labels: readonly (RowLabel | null)[]): RowLabel | null {
  if (!labels.every((label) => label !== null)) return null;
  const times = labels.flatMap((label) => label.times);
  // Of two columns with numbers, the first counts the rows.
  const span = labels.flatMap((label) => label.span ?? []).at(-1);
  if (times.length > 2 || (span && span.last < span.first)) return null;
  return { span, times, words: labels.flatMap((label) => label.words) };
}
