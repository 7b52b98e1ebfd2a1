import { parse } from 'papaparse';

import type { Result } from '@/domain/common/result';

import { type GridError, MAX_GRID_COLUMN_COUNT, MAX_GRID_ROW_COUNT, MAX_GRID_TEXT_LENGTH } from './grid-error';
import { hasPeriodOrTime, parseLabel } from './row-label';
import { countWeekdays, parseWeekdays } from './weekday-names';

export type TableRow = { rowNumber: number; cells: string[] };

/** `header` names the weekdays, and `body` has the non-empty rows below it. */
export type GridTable = { header: TableRow; body: TableRow[]; isTransposed: boolean };

type Candidate = GridTable & { weekdayCount: number; error: GridError | null };

/** A title can name two weekdays, and so can a row of one-letter Korean subjects. */
export const MIN_HEADER_WEEKDAY_COUNT = 3;

const DELIMITERS = ['\t', ',', ';', '|'];
const CONTENT_PATTERN = /[^\s,;|"]/;

export function listColumnIndexes(rows: readonly TableRow[]): number[] {
  const indexes = new Set(rows.flatMap(({ cells }) => cells.flatMap((cell, index) => (cell === '' ? [] : index))));
  return [...indexes].sort((first, second) => first - second);
}

function transposeRows(rows: readonly TableRow[]): TableRow[] {
  return listColumnIndexes(rows).map((index) => ({
    rowNumber: index + 1,
    cells: rows.map(({ cells }) => cells[index] ?? ''),
  }));
}

/** Papa Parse reads the second cell of `a, "b"` as unquoted. The first group skips the content of quoted cells. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`("[^"]*")|([${delimiter}]) +(?=")`, 'g'), '$1$2');
}

function parseRows(rawText: string, delimiter: string): { rows: TableRow[]; error: GridError | null } {
  const text = removeSpacesBeforeQuotes(rawText, delimiter);
  const { data, errors, meta } = parse<string[]>(text, { delimiter, newline: '\n', preview: MAX_GRID_ROW_COUNT });
  // A spreadsheet also saves the empty rows and columns that are formatted, so only content counts towards the limits.
  const excessTexts = [text.slice(meta.cursor), ...data.map((cells) => cells.slice(MAX_GRID_COLUMN_COUNT).join(''))];
  if (excessTexts.some((excessText) => CONTENT_PATTERN.test(excessText)))
    return { rows: [], error: { code: 'tooLarge' } };

  const rows = data
    .map((cells) => cells.slice(0, MAX_GRID_COLUMN_COUNT).map((cell) => cell.trim()))
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some(Boolean));
  // Two stray quotation marks, such as ditto marks, form one valid cell that holds the tab-separated cells between them.
  const invalidRowIndex =
    errors.find(({ type }) => type === 'Quotes')?.row ??
    data.findIndex((cells) => delimiter === '\t' && cells.join().includes('\t'));
  return { rows, error: invalidRowIndex < 0 ? null : { code: 'invalidQuotes', rowNumber: invalidRowIndex + 1 } };
}

/** Restores the empty cells above the row labels, which are lost when pasted text is trimmed. */
function padHeader(header: TableRow, firstRow: TableRow | undefined): TableRow {
  if (!firstRow || !parseWeekdays(header.cells)[0]) return header;
  const labels = firstRow.cells.map((cell) => parseLabel(cell, 'period'));
  const labelCount = labels.findIndex((label) => !hasPeriodOrTime(label) || label?.words.length !== 0);
  const padding = Array<string>(labelCount < 0 ? labels.length : labelCount).fill('');
  return { ...header, cells: [...padding, ...header.cells] };
}

/** The header is the first row with enough weekdays, or else with the most. The rows above it are titles. */
function findHeader(rows: TableRow[], isTransposed: boolean, error: GridError | null): Candidate[] {
  const weekdayCounts = rows.map(({ cells }) => countWeekdays(cells));
  const weekdayCount = Math.max(1, ...weekdayCounts);
  const index = weekdayCounts.findIndex((count) => count >= Math.min(weekdayCount, MIN_HEADER_WEEKDAY_COUNT));
  const header = rows[index];
  const body = rows.slice(index + 1);
  return header ? [{ header: padHeader(header, body[0]), body, isTransposed, weekdayCount, error }] : [];
}

/**
 * Splits `text` with the delimiter and orientation that give a header with the most weekdays. Papa Parse would choose
 * by field counts, which title rows and Excel's `sep=` line distort.
 */
export function readGridTable(text: string): Result<GridTable, GridError> {
  if (text.length > MAX_GRID_TEXT_LENGTH) return { ok: false, error: { code: 'tooLarge' } };
  const normalizedText = text
    .replace(/^\uFEFF/, '')
    .normalize('NFC')
    .replace(/\r\n?/g, '\n');
  const delimiters = DELIMITERS.filter((delimiter) => text.includes(delimiter));
  const results = delimiters.map((delimiter) => parseRows(normalizedText, delimiter));
  const [bestCandidate] = [
    ...results.flatMap(({ rows, error }) => findHeader(rows, false, error)),
    ...results.flatMap(({ rows, error }) => findHeader(transposeRows(rows), true, error)),
  ].sort((first, second) => second.weekdayCount - first.weekdayCount);

  if (bestCandidate)
    return bestCandidate.error ? { ok: false, error: bestCandidate.error } : { ok: true, value: bestCandidate };
  if (results.some(({ error }) => error?.code === 'tooLarge')) return { ok: false, error: { code: 'tooLarge' } };
  return { ok: false, error: { code: text.trim() === '' ? 'empty' : 'noWeekdays' } };
}
