import type { Result } from '@/domain/common/result';

import { parseBodyRows } from './body-rows';
import { classifyColumns } from './grid-columns';
import type { GridError } from './grid-error';
import { type GridTable, readGridTable } from './grid-table';
import { selectLabelledRows } from './labelled-rows';
import { type ParsedRow, resolveRows } from './resolve-rows';

export type ParsedGrid = { rows: ParsedRow[]; omittedTexts: string[]; periodNumberBeforeLunch?: number };

function parseTable(table: GridTable): Result<ParsedGrid, GridError> {
  const columns = classifyColumns(table);
  if (!columns.ok) return columns;

  const selection = selectLabelledRows(parseBodyRows(table.body, columns.value));
  if (!selection.ok) return selection;

  const weekdays = columns.value.dayColumns.map(({ weekday }) => weekday);
  const rows = resolveRows(selection.value.rows, weekdays);
  if (!rows.ok) return rows;

  const omittedTexts = [...columns.value.omittedTexts, ...selection.value.omittedTexts];
  return { ok: true, value: { ...selection.value, rows: rows.value, omittedTexts } };
}

/** Parses delimited `text` that has weekdays on one axis, and times or period numbers on the other. */
export function parseGrid(text: string): Result<ParsedGrid, GridError> {
  const table = readGridTable(text);
  if (!table.ok) return table;
  const result = parseTable(table.value);
  // Weekdays down the side may instead be a list of classes, and the row numbers would be those of columns.
  return !result.ok && table.value.isTransposed ? { ok: false, error: { code: 'weekdaysInColumn' } } : result;
}
