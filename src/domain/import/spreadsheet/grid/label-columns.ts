import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { listDistinctCells } from '@/domain/import/spreadsheet/table/table';
import { mentionsTerm } from '@/domain/import/spreadsheet/values/headings';
import {
  type BareNumberUnit,
  inferBareNumberUnit,
  isPeriodOrTime,
  parseTimeLabel,
} from '@/domain/import/spreadsheet/values/time-label';
import { namesEveryWeek, parseNamedWeeks, parseWeeks } from '@/domain/import/spreadsheet/values/weeks';

import type { GridBlock } from './grid-blocks';

export type LabelColumn = { index: number; bareNumberUnit: BareNumberUnit };

/** Says to which week or group each row belongs. */
export type VariantColumn = { index: number; isWeekColumn: boolean };

const AXIS_TERMS = ['time', 'end', 'period', 'day', 'code'] as const;
const OTHER_TERMS = ['location', 'note', 'duration', 'weeks', 'group'] as const;

/** `cells` are distinct. Numbers that do not count upwards, such as credits, are no periods. */
function isLabelColumn(heading: string, cells: readonly string[]): boolean {
  if (cells.some((cell) => /\d[:.h]\d/.test(cell) && parseTimeLabel(cell, 'hour')?.times.length === 2)) return true;
  if (!cells.some(isPeriodOrTime)) return false;
  if (mentionsTerm(heading, 'time') || mentionsTerm(heading, 'period')) return true;
  const isDescending = Number(cells[1]) < Number(cells[0]) && heading !== '';
  return !isDescending && !OTHER_TERMS.some((term) => mentionsTerm(heading, term));
}

/** Returns the columns at `indexes` that have times or periods. A constant number, such as the year group, is neither. */
export function findLabelColumns({ header, body }: GridBlock, indexes: readonly number[]): LabelColumn[] {
  const columns = indexes.flatMap((index) => {
    const heading = header.cells[index] ?? '';
    const cells = listDistinctCells(body, index);
    return isLabelColumn(heading, cells) ? { index, bareNumberUnit: inferBareNumberUnit(cells, heading) } : [];
  });
  const varyingColumns = columns.filter(({ index }) => listDistinctCells(body, index).length > 1);
  return varyingColumns.length > 0 ? varyingColumns : columns;
}

export function findVariantColumns({ header, body }: GridBlock, indexes: readonly number[]): VariantColumn[] {
  return indexes.flatMap((index) => {
    const heading = header.cells[index] ?? '';
    const cells = listDistinctCells(body, index);
    const isWeekColumn = mentionsTerm(heading, 'weeks') || cells.every(parseNamedWeeks);
    return cells.length > 1 && (isWeekColumn || mentionsTerm(heading, 'group')) ? { index, isWeekColumn } : [];
  });
}

/** Returns the headings of `labelColumns` that say something else, and the cells of week columns that name no weeks. */
export function listUnusedLabels(
  { header, body }: GridBlock,
  labelColumns: readonly LabelColumn[],
  variantColumns: readonly VariantColumn[],
): string[] {
  const headings = labelColumns.map(({ index }) => header.cells[index] ?? '');
  const weekCells = variantColumns.flatMap(({ index, isWeekColumn }) =>
    isWeekColumn ? listDistinctCells(body, index) : [],
  );
  return [
    ...headings.filter((heading) => !AXIS_TERMS.some((term) => mentionsTerm(heading, term))),
    ...weekCells.filter((cell) => !parseWeeks(cell) && !namesEveryWeek(cell)),
  ];
}

/** Names the first cell in the columns at `indexes` that was probably meant as a time, if there is one. */
export function createMissingLabelError({ body }: GridBlock, indexes: readonly number[]): SpreadsheetError {
  for (const { rowNumber, cells } of body) {
    const value = indexes.map((index) => cells[index] ?? '').find((cell) => /\d/.test(cell));
    if (value) return { code: 'invalidLabel', rowNumber, value };
  }
  return { code: body.length > 0 ? 'noTimes' : 'noClasses' };
}
