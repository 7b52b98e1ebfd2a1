import type { CellValue, MergeRange, Sheet } from 'hucre/xlsx';

import { groupByKey } from '@/domain/common/group-by-key';
import type { Result } from '@/domain/common/result';
import { normalizeText } from '@/domain/import/import-text';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { MILLISECONDS_PER_MINUTE } from '@/domain/time/minutes';

import { MAX_CELL_COUNT, MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_TEXT_LENGTH, type Table, type TableRow } from './table';

type TextCell = { row: number; column: number; text: string };

/** A time without a date is stored on the first day of the workbook's date system, which starts in 1900 or 1904. */
const LAST_EPOCH_YEAR = 1904;

/** Returns `09:00`, `2027-03-08` or both. The wall-clock value of a cell is in the UTC fields of `value`. */
function formatDateValue(value: Date): string {
  if (Number.isNaN(value.getTime())) return '';
  // A fraction of a day is inexact, so 09:50 can be stored as 09:49:59.999.
  const instant = new Date(Math.round(value.getTime() / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE);
  const [date = '', time = ''] = instant.toISOString().split(/T|:00\.000Z/);
  if (instant.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

function formatValue(value: CellValue): string {
  if (value instanceof Date) return formatDateValue(value);
  return value === null ? '' : normalizeText(String(value)).replace(/\r\n?/g, '\n').trim();
}

/** Returns null for too much text. A shared string can fill many cells, so the inflated size does not bound it. */
function listTextCells(sheet: Sheet): TextCell[] | null {
  const textCells: TextCell[] = [];
  let textLength = 0;
  for (const [key, { value }] of sheet.cells ?? []) {
    const text = formatValue(value);
    if (text === '') continue;
    textLength += text.length;
    if (textLength > MAX_TEXT_LENGTH || textCells.length === MAX_CELL_COUNT) return null;
    const [row = 0, column = 0] = key.split(',').map(Number);
    textCells.push({ row, column, text });
  }
  return textCells;
}

/** `columns` has the worksheet's column for each cell index. Only existing cells are visited, however large a range is. */
function fillMergedCells(rows: readonly TableRow[], columns: readonly number[], merges: readonly MergeRange[]): void {
  const rowIndexes = new Map(rows.map(({ rowNumber }, index) => [rowNumber - 1, index]));
  for (const { startRow, startCol, endRow, endCol } of merges) {
    const firstRowIndex = rowIndexes.get(startRow) ?? rows.length;
    const firstIndex = columns.indexOf(startCol);
    const text = rows[firstRowIndex]?.cells[firstIndex];
    if (!text) continue;
    const endIndex = columns.filter((column) => column <= endCol).length;
    for (let rowIndex = firstRowIndex; ; rowIndex++) {
      const row = rows[rowIndex];
      // Valid ranges never overlap, so a range ends at a cell that another one covers.
      if (!row || row.rowNumber - 1 > endRow || row.mergedCells[firstIndex]) break;
      row.mergedCells.fill(text, firstIndex, endIndex);
    }
  }
}

/** Converts a sparse `sheet`. Rows and columns without text are dropped, so a distant cell costs no more than a near one. */
export function convertWorksheet(sheet: Sheet): Result<Table, SpreadsheetError> {
  const textCells = listTextCells(sheet);
  if (!textCells) return { ok: false, error: { code: 'tooMuchText' } };
  const cellsByRow = groupByKey(textCells, ({ row }) => row);
  const columns = [...new Set(textCells.map(({ column }) => column))].sort((first, second) => first - second);
  if (cellsByRow.size > MAX_ROW_COUNT) return { ok: false, error: { code: 'tooManyRows' } };
  if (columns.length > MAX_COLUMN_COUNT) return { ok: false, error: { code: 'tooManyColumns' } };

  const rows = [...cellsByRow]
    .sort(([firstRow], [secondRow]) => firstRow - secondRow)
    .map(([row, rowCells]): TableRow => {
      const cells = columns.map(() => '');
      for (const { column, text } of rowCells) cells[columns.indexOf(column)] = text;
      return { rowNumber: row + 1, cells, mergedCells: columns.map(() => undefined) };
    });
  fillMergedCells(rows, columns, sheet.merges ?? []);
  const floatingTexts = (sheet.textBoxes ?? []).map(({ text }) => formatValue(text)).filter(Boolean);
  return { ok: true, value: { rows, preservesMerges: true, floatingTexts } };
}
