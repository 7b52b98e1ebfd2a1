import { groupByKey } from '@/domain/common/group-by-key';
import { sortUniqueNumbers } from '@/domain/common/number-lists';
import type { Result } from '@/domain/common/result';
import { normalizeText } from '@/domain/import/import-text';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import {
  MAX_CELL_COUNT,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  MAX_TEXT_LENGTH,
  type Table,
  type TableRow,
} from '@/domain/import/spreadsheet/table/table';

import type { MergedRange, TextCell, WorksheetCells } from './cell-values';

/** Returns null for too much text. A shared string can fill many cells, so the inflated size does not bound it. */
function normalizeCells(cells: readonly TextCell[]): TextCell[] | null {
  const textLength = cells.reduce((length, { text }) => length + text.length, 0);
  if (textLength > MAX_TEXT_LENGTH || cells.length > MAX_CELL_COUNT) return null;
  return cells
    .map((cell) => ({ ...cell, text: normalizeText(cell.text).replace(/\r\n?/g, '\n').trim() }))
    .filter(({ text }) => text !== '');
}

/** `columns` has the worksheet's column for each cell index. Only existing cells are visited, however large a range is. */
function fillMergedCells(rows: readonly TableRow[], columns: readonly number[], ranges: readonly MergedRange[]): void {
  const rowIndexes = new Map(rows.map(({ rowNumber }, index) => [rowNumber - 1, index]));
  for (const { first, last } of ranges) {
    const firstRowIndex = rowIndexes.get(first.row) ?? rows.length;
    const firstIndex = columns.indexOf(first.column);
    const text = rows[firstRowIndex]?.cells[firstIndex];
    if (!text) continue;
    const endIndex = columns.filter((column) => column <= last.column).length;
    for (let rowIndex = firstRowIndex; ; rowIndex++) {
      const row = rows[rowIndex];
      // Valid ranges never overlap, so a range ends at a cell that another one covers.
      if (!row || row.rowNumber - 1 > last.row || row.mergedCells[firstIndex]) break;
      row.mergedCells.fill(text, firstIndex, endIndex);
    }
  }
}

/** Rows and columns without text are dropped, so a distant cell costs no more than a near one. */
export function convertWorksheet(sheet: WorksheetCells): Result<Table, SpreadsheetError> {
  const textCells = normalizeCells(sheet.cells);
  if (!textCells) return { ok: false, error: { code: 'tooMuchText' } };
  const cellsByRow = groupByKey(textCells, ({ row }) => row);
  const columns = sortUniqueNumbers(textCells.map(({ column }) => column));
  if (cellsByRow.size > MAX_ROW_COUNT) return { ok: false, error: { code: 'tooManyRows' } };
  if (columns.length > MAX_COLUMN_COUNT) return { ok: false, error: { code: 'tooManyColumns' } };

  const rows = [...cellsByRow]
    .sort(([firstRow], [secondRow]) => firstRow - secondRow)
    .map(([row, rowCells]): TableRow => {
      const cells = columns.map(() => '');
      for (const { column, text } of rowCells) cells[columns.indexOf(column)] = text;
      return { rowNumber: row + 1, cells, mergedCells: columns.map(() => undefined) };
    });
  fillMergedCells(rows, columns, sheet.mergedRanges);
  return { ok: true, value: { rows, preservesMerges: true } };
}
