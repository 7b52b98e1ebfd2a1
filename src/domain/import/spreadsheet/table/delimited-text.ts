import { parse } from 'papaparse';

import type { Result } from '@/domain/common/result';
import { normalizeText } from '@/domain/import/import-text';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';

import { MAX_CELL_COUNT, MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_TEXT_LENGTH, type Table, type TableRow } from './table';

/** In order of preference. A comma is more likely than a semicolon to be text within the cells of every row. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 10_000;
/** Portals save HTML or XML under a name that ends in .xls. */
const MARKUP_PATTERN = /^\s*<(?:[!?]|html|head|meta|table|style)/i;

/** Papa Parse reads the second cell of `a, "b"` as unquoted. The first group skips the content of quoted cells. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`("[^"]*")|([${delimiter}]) +(?=")`, 'g'), '$1$2');
}

/** Returns the delimiter that splits most of the rows. Papa Parse's own guess expects equal field counts. */
function chooseDelimiter(sample: string): string {
  const lines = sample.replace(/"[^"]*"/g, 'quoted').split('\n');
  const lineCounts = DELIMITERS.map((delimiter) => lines.filter((line) => line.includes(delimiter)).length);
  return DELIMITERS[lineCounts.indexOf(Math.max(...lineCounts))]!;
}

/** Reads CSV, TSV or pasted cells. Empty rows and columns, which a spreadsheet also saves, count towards no limit. */
export function readDelimitedText(rawText: string): Result<Table, SpreadsheetError> {
  if (MARKUP_PATTERN.test(rawText)) return { ok: false, error: { code: 'markup' } };
  if (rawText.length > MAX_TEXT_LENGTH) return { ok: false, error: { code: 'tooMuchText' } };
  // The line break after Excel's `sep=` line stays, so that the row numbers do not change.
  const text = rawText.replace(/\r\n?/g, '\n').replace(/^\uFEFF?(?:sep=.(?=\n))?/, '');
  const delimiter = chooseDelimiter(text.slice(0, SAMPLE_LENGTH));
  const { data, errors } = parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), { delimiter, newline: '\n' });

  // Two stray quotation marks, such as ditto marks, form one valid cell that holds the tab-separated cells between them.
  const invalidRowIndex =
    errors.find(({ type }) => type === 'Quotes')?.row ??
    data.findIndex((cells) => delimiter === '\t' && cells.join().includes('\t'));
  if (invalidRowIndex >= 0) return { ok: false, error: { code: 'invalidQuotes', rowNumber: invalidRowIndex + 1 } };

  const rows: TableRow[] = [];
  let cellCount = 0;
  for (const [index, fields] of data.entries()) {
    if (fields.join('').trim() === '') continue;
    if (rows.length === MAX_ROW_COUNT) return { ok: false, error: { code: 'tooManyRows' } };
    if (fields.slice(MAX_COLUMN_COUNT).join('').trim() !== '') return { ok: false, error: { code: 'tooManyColumns' } };
    const cells = fields.slice(0, MAX_COLUMN_COUNT).map((field) => field && normalizeText(field.trim()));
    cellCount += cells.filter(Boolean).length;
    if (cellCount > MAX_CELL_COUNT) return { ok: false, error: { code: 'tooMuchText' } };
    rows.push({ rowNumber: index + 1, cells, mergedCells: [] });
  }
  return { ok: true, value: { rows, preservesMerges: false } };
}
