import type { Result } from '@/domain/common/result';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { listColumnIndexes, listDistinctCells, type TableRow } from '@/domain/import/spreadsheet/table/table';
import { type DayHeading, parseDayHeadings } from '@/domain/import/spreadsheet/values/day-heading';
import { findFieldTerm } from '@/domain/import/spreadsheet/values/headings';
import { isPeriodOrTime } from '@/domain/import/spreadsheet/values/time-label';
import { joinText } from '@/domain/text/join-text';

import { applySubheader, type DayColumn, distinguishRepeatedDays } from './day-columns';
import type { GridBlock } from './grid-blocks';
import {
  createMissingLabelError,
  findLabelColumns,
  findVariantColumns,
  type LabelColumn,
  listUnusedLabels,
  type VariantColumn,
} from './label-columns';

export type GridColumns = {
  dayColumns: DayColumn[];
  labelColumns: LabelColumn[];
  variantColumns: VariantColumn[];
  /** The rows below the header, which has one row or two. */
  body: TableRow[];
  unusedTexts: string[];
};

/** Finds a row that an unquoted delimiter has shifted. A spreadsheet writes the same number of cells in every row. */
function findExtraCell({ header, body }: GridBlock): SpreadsheetError | null {
  for (const { rowNumber, cells } of body) {
    const value = cells.slice(header.cells.length).find(Boolean);
    if (value && isPeriodOrTime(cells[0] ?? '')) return { code: 'extraCell', rowNumber, value };
  }
  return null;
}

/** A column with no heading, or one such as `Room`, belongs to the day before it. The last day is no wider than another. */
function listDayColumns(
  header: TableRow,
  headings: readonly (DayHeading | undefined)[],
  indexes: readonly number[],
): DayColumn[] {
  const columns: DayColumn[] = [];
  for (const index of indexes) {
    const day = headings[index];
    const fieldName = header.cells[index] ?? '';
    if (day) columns.push({ day, sources: [{ index, fieldName: '' }] });
    else if (fieldName === '' || findFieldTerm(fieldName)) columns.at(-1)?.sources.push({ index, fieldName });
  }
  columns.at(-1)?.sources.splice(Math.max(1, ...columns.slice(0, -1).map(({ sources }) => sources.length)));
  return columns;
}

export function classifyColumns(block: GridBlock): Result<GridColumns, SpreadsheetError> {
  const { titleRows, header, body } = block;
  const error = findExtraCell(block);
  if (error) return { ok: false, error };

  const headings = parseDayHeadings(header.cells);
  const indexes = listColumnIndexes([header, ...body]);
  const dayIndexes = indexes.filter((index) => headings[index]);
  const leadingIndexes = indexes.filter((index) => index < dayIndexes[0]!);
  const trailingIndexes = indexes.filter((index) => index > dayIndexes.at(-1)!);
  const labelColumns = [leadingIndexes, trailingIndexes]
    .map((side) => findLabelColumns(block, side))
    .find(({ length }) => length > 0);
  if (!labelColumns) return { ok: false, error: createMissingLabelError(block, leadingIndexes) };

  // A wide grid repeats its labels between the weeks or at its end.
  const isLabel = (index: number): boolean =>
    labelColumns.some((column) => body.every(({ cells }) => (cells[index] ?? '') === (cells[column.index] ?? '')));
  const otherIndexes = indexes.filter((index) => headings[index] || !isLabel(index));
  const variantColumns = findVariantColumns(
    block,
    otherIndexes.filter((index) => index < dayIndexes[0]! || index > dayIndexes.at(-1)!),
  );
  const columns = listDayColumns(header, headings, otherIndexes);

  const usedIndexes = new Set(
    [...variantColumns, ...columns.flatMap(({ sources }) => sources)].map(({ index }) => index),
  );
  const unusedIndexes = otherIndexes.filter((index) => !usedIndexes.has(index));
  const innerIndex = unusedIndexes.find((index) => index > dayIndexes[0]! && index < dayIndexes.at(-1)!);
  if (innerIndex !== undefined)
    return {
      ok: false,
      error: { code: 'unknownWeekday', rowNumber: header.rowNumber, value: header.cells[innerIndex] ?? '' },
    };

  const isFirstRowLabelled = labelColumns.some(({ index }) => /\d/.test(body[0]!.cells[index] ?? ''));
  const subdividedColumns = isFirstRowLabelled ? null : applySubheader(columns, body[0]!);
  return {
    ok: true,
    value: {
      dayColumns: distinguishRepeatedDays(subdividedColumns ?? columns, titleRows.at(-1)),
      labelColumns,
      variantColumns,
      body: subdividedColumns ? body.slice(1) : body,
      unusedTexts: [
        ...listUnusedLabels(block, labelColumns, variantColumns),
        ...unusedIndexes.map((index) => joinText([header.cells[index], ...listDistinctCells(body, index)])),
      ],
    },
  };
}
