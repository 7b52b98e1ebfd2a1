import type { Result } from '@/domain/common/result';
import type { TableContent } from '@/domain/import/spreadsheet/entry';
import { findHeader, MIN_HEADER_DAY_COUNT } from '@/domain/import/spreadsheet/grid/grid-blocks';
import { readGrid, readTransposedGrid } from '@/domain/import/spreadsheet/grid/read-grid';
import { createClassList } from '@/domain/import/spreadsheet/list/class-list';
import {
  findCompetingIndex,
  recognizeColumnRoles,
  suggestColumnRoles,
} from '@/domain/import/spreadsheet/list/column-roles';
import { findMissingRole, readList } from '@/domain/import/spreadsheet/list/read-list';
import type { Answers, Resolution } from '@/domain/import/spreadsheet/questions';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { MAX_COLUMN_COUNT, type TableRow, transposeRows } from '@/domain/import/spreadsheet/table/table';
import { countDays } from '@/domain/import/spreadsheet/values/day-heading';
import { isPeriodOrTime } from '@/domain/import/spreadsheet/values/time-label';

const MIN_LIST_COLUMN_COUNT = 2;
const SAMPLE_ROW_COUNT = 30;

function convertResult(result: Result<TableContent, SpreadsheetError>): Resolution<TableContent> {
  return result.ok ? { status: 'resolved', value: result.value } : { status: 'failed', error: result.error };
}

/** Returns true when a row names days. If it has only one or two, the rows below must not, as they would in a list. */
function hasDayHeader(rows: readonly TableRow[]): boolean {
  const { index, dayCount } = findHeader(rows);
  if (dayCount === 0 || dayCount >= MIN_HEADER_DAY_COUNT) return dayCount > 0;
  const laterRows = rows.slice(index + 1, index + 1 + SAMPLE_ROW_COUNT);
  const dayRowCount = laterRows.filter(({ cells }) => countDays(cells) >= dayCount).length;
  return dayRowCount <= (dayCount === 1 ? 0 : laterRows.length / 2);
}

/** Returns true when a column names days, and a row without a day has mostly periods or times. */
function isTransposed(rows: readonly TableRow[]): boolean {
  if (rows.length > MAX_COLUMN_COUNT || findHeader(transposeRows(rows)).dayCount === 0) return false;
  return rows.some(({ cells }) => {
    const texts = cells.filter(Boolean);
    const labelCount = texts.filter((text) => /\d:\d/.test(text) || isPeriodOrTime(text)).length;
    return labelCount > 1 && labelCount >= texts.length / 2 && countDays(cells) === 0;
  });
}

/** Reads `rows` as a list with known headings or as a grid. Any other table that has days or times is a question. */
export function resolveLayout(rows: readonly TableRow[], { columnRoles }: Answers): Resolution<TableContent> {
  if (rows.length === 0) return { status: 'failed', error: { code: 'empty' } };
  const list = createClassList(rows);
  const roles = columnRoles ?? recognizeColumnRoles(list.columns);
  if (columnRoles || (findCompetingIndex(roles) < 0 && !findMissingRole(list, roles)))
    return convertResult(readList(list, roles));

  const grid = hasDayHeader(rows) ? readGrid(rows) : null;
  if (grid && findHeader(rows).dayCount > 1) return convertResult(grid);

  const suggestedRoles = suggestColumnRoles(list.columns, roles);
  const isList = !findMissingRole(list, suggestedRoles);
  const transposedGrid = !isList && isTransposed(rows) ? readTransposedGrid(rows) : null;
  const readableGrid = [transposedGrid, grid].find((result) => result?.ok);
  if (readableGrid && !isList) return convertResult(readableGrid);
  if (transposedGrid?.ok === false && 'rowNumber' in transposedGrid.error) return convertResult(transposedGrid);

  const hasDaysOrSubjects = suggestedRoles.includes('day') || roles.includes('subject') || isList;
  if (list.columns.length >= MIN_LIST_COLUMN_COUNT && (hasDaysOrSubjects || suggestedRoles.includes('end')))
    return { status: 'asking', question: { kind: 'columns', list, suggestedRoles } };
  return convertResult(grid ?? { ok: false, error: { code: list.rows.length === 0 ? 'noClasses' : 'noWeekdays' } });
}
