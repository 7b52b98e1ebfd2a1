import { parse } from 'papaparse';

import type { Result } from '@/domain/result';

import { type GridError, MAX_GRID_COLUMN_COUNT, MAX_GRID_ROW_COUNT, MAX_GRID_TEXT_LENGTH } from './grid-error';
import { countWeekdays } from './weekday-names';

export type TableRow = { rowNumber: number; cells: string[] };

/** `header` names the weekdays, and `body` has the non-empty rows below it. */
export type GridTable = { header: TableRow; body: TableRow[]; isTransposed: boolean };

type Candidate = GridTable & { weekdayCount: number; error: GridError | null };

/** A title can name two weekdays, and so can a row of one-letter Korean subjects. */
export const MIN_HEADER_WEEKDAY_COUNT = 3;

const DELIMITERS = ['\t', ',', ';', '|'];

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

function parseRows(text: string, delimiter: string): { rows: TableRow[]; error: GridError | null } {
  const { data, errors } = parse<string[]>(text, { delimiter, newline: '\n', transform: (cell) => cell.trim() });
  const rows = data.map((cells, index) => ({ rowNumber: index + 1, cells })).filter(({ cells }) => cells.some(Boolean));
  if (rows.length > MAX_GRID_ROW_COUNT || listColumnIndexes(rows).length > MAX_GRID_COLUMN_COUNT) {
    return { rows: [], error: { code: 'tooLarge' } };
  }
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  return { rows, error: quoteError ? { code: 'invalidQuotes', rowNumber: (quoteError.row ?? 0) + 1 } : null };
}

/** The header is the first row with enough weekdays, or else with the most. The rows above it are titles. */
function findHeader(rows: TableRow[], isTransposed: boolean, error: GridError | null): Candidate[] {
  const weekdayCounts = rows.map(({ cells }) => countWeekdays(cells));
  const weekdayCount = Math.max(1, ...weekdayCounts);
  const index = weekdayCounts.findIndex((count) => count >= Math.min(weekdayCount, MIN_HEADER_WEEKDAY_COUNT));
  const header = rows[index];
  return header ? [{ header, body: rows.slice(index + 1), isTransposed, weekdayCount, error }] : [];
}

/**
 * Splits `text` with the delimiter and orientation that give a header with the most weekdays. Papa Parse would choose
 * by field counts, which title rows and Excel's `sep=` line distort.
 */
export function readGridTable(text: string): Result<GridTable, GridError> {
  if (text.length > MAX_GRID_TEXT_LENGTH) return { ok: false, error: { code: 'tooLarge' } };
  const normalizedText = text.normalize('NFC').replace(/\r\n?/g, '\n');
  const delimiters = DELIMITERS.filter((delimiter) => text.includes(delimiter));
  const results = delimiters.map((delimiter) => parseRows(normalizedText, delimiter));
  const [best] = [
    ...results.flatMap(({ rows, error }) => findHeader(rows, false, error)),
    ...results.flatMap(({ rows, error }) => findHeader(transposeRows(rows), true, error)),
  ].sort((first, second) => second.weekdayCount - first.weekdayCount);

  if (best) return best.error ? { ok: false, error: best.error } : { ok: true, value: best };
  if (results.some(({ error }) => error?.code === 'tooLarge')) return { ok: false, error: { code: 'tooLarge' } };
  return { ok: false, error: { code: text.trim() === '' ? 'empty' : 'noWeekdays' } };
}
