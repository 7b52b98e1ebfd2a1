import type { Result } from '@/domain/common/result';
import { joinText } from '@/domain/text/join-text';
import type { Weekday } from '@/domain/time/date';

import type { GridError } from './grid-error';
import { type GridTable, listColumnIndexes, MIN_HEADER_WEEKDAY_COUNT } from './grid-table';
import { type BareNumberUnit, hasPeriodOrTime, inferBareNumberUnit, parseLabel } from './row-label';
import { countWeekdays, parseWeekdays } from './weekday-names';

/** A weekday has several `indexes` when its heading was merged across columns, such as a subject and a room. */
type DayColumn = { weekday: Weekday; indexes: number[] };
type LabelColumn = { index: number; bareNumberUnit: BareNumberUnit };

/** `omittedTexts` has the content of each column that is neither a weekday nor a label. */
export type GridColumns = { dayColumns: DayColumn[]; labelColumns: LabelColumn[]; omittedTexts: string[] };

const NON_LABEL_HEADING_PATTERN = /^(?:room|note|length|duration|min|교실|강의실|비고|분$)/i;

/** Returns true for the heading of a column or a row that continues the one before it. */
export function isDetailHeading(heading = ''): boolean {
  return /^(?:room|location|교실|강의실|장소)?$/i.test(heading);
}

function listDistinctCells({ body }: GridTable, index: number): string[] {
  return [...new Set(body.flatMap(({ cells }) => cells[index] || []))];
}

function parseLabelColumn(table: GridTable, index: number): LabelColumn[] {
  const heading = table.header.cells[index] ?? '';
  const cells = listDistinctCells(table, index);
  const bareNumberUnit = inferBareNumberUnit(cells, heading);
  const hasLabel = cells.some((cell) => {
    const label = parseLabel(cell, bareNumberUnit);
    // `English 204` is not a label, although 204 could be a time.
    return hasPeriodOrTime(label) && (label?.words.length === 0 || label?.times.length === 2);
  });
  return hasLabel && !NON_LABEL_HEADING_PATTERN.test(heading) ? [{ index, bareNumberUnit }] : [];
}

/** A number that is the same in every row, such as the year group, is neither a period nor an hour. */
function findLabelColumns(table: GridTable, indexes: readonly number[]): LabelColumn[] {
  const columns = indexes.flatMap((index) => parseLabelColumn(table, index));
  const varyingColumns = columns.filter(({ index }) => listDistinctCells(table, index).length > 1);
  return varyingColumns.length > 0 ? varyingColumns : columns;
}

/** Finds a second week, beside the first or below it. */
function findRepeatedWeekday({ header, body }: GridTable): GridError | null {
  const minWeekdayCount = Math.max(MIN_HEADER_WEEKDAY_COUNT, countWeekdays(header.cells) - 1);
  const headerRows = [header, ...body.filter(({ cells }) => countWeekdays(cells) >= minWeekdayCount)];
  const seenWeekdays = new Set<Weekday>();
  for (const { rowNumber, cells } of headerRows) {
    for (const [index, weekday] of parseWeekdays(cells).entries()) {
      if (!weekday) continue;
      if (seenWeekdays.has(weekday)) return { code: 'repeatedWeekday', rowNumber, value: cells[index] ?? '' };
      seenWeekdays.add(weekday);
    }
  }
  return null;
}

/** Finds a row that an unquoted delimiter has shifted. A spreadsheet writes the same number of cells in every row. */
function findExtraCell({ header, body }: GridTable): GridError | null {
  for (const { rowNumber, cells } of body) {
    const value = cells.slice(header.cells.length).find(Boolean);
    if (value && hasPeriodOrTime(parseLabel(cells[0] ?? '', 'period'))) return { code: 'extraCell', rowNumber, value };
  }
  return null;
}

/** Names the first cell in the columns at `indexes` that was probably meant as a time, if there is one. */
function createMissingLabelError({ body }: GridTable, indexes: readonly number[]): GridError {
  for (const { rowNumber, cells } of body) {
    const value = indexes.map((index) => cells[index] ?? '').find((cell) => /\d/.test(cell));
    if (value) return { code: 'invalidLabel', rowNumber, value };
  }
  return { code: body.length > 0 ? 'noTimes' : 'noClasses' };
}

export function classifyColumns(table: GridTable): Result<GridColumns, GridError> {
  const { header, body } = table;
  const error = findRepeatedWeekday(table) ?? findExtraCell(table);
  if (error) return { ok: false, error };

  const weekdays = parseWeekdays(header.cells);
  const indexes = listColumnIndexes([header, ...body]);
  const dayIndexes = indexes.filter((index) => weekdays[index]);
  const firstDayIndex = Math.min(...dayIndexes);
  const lastDayIndex = Math.max(...dayIndexes);

  const leadingIndexes = indexes.filter((index) => index < firstDayIndex);
  const labelColumns = findLabelColumns(table, leadingIndexes);
  if (labelColumns.length === 0) return { ok: false, error: createMissingLabelError(table, leadingIndexes) };

  const innerIndexes = indexes.filter((index) => firstDayIndex < index && index < lastDayIndex && !weekdays[index]);
  const unknownHeading = innerIndexes.map((index) => header.cells[index]).find((heading) => !isDetailHeading(heading));
  if (unknownHeading) {
    return { ok: false, error: { code: 'unknownWeekday', rowNumber: header.rowNumber, value: unknownHeading } };
  }

  const dayColumns: DayColumn[] = [];
  const omittedTexts: string[] = [];
  for (const index of indexes.filter((candidate) => !labelColumns.some((column) => column.index === candidate))) {
    const weekday = weekdays[index];
    const heading = header.cells[index];
    const previousDay = dayColumns.at(-1);
    const cells = listDistinctCells(table, index);
    if (weekday) dayColumns.push({ weekday, indexes: [index] });
    else if (previousDay && innerIndexes.length > 0 && isDetailHeading(heading)) previousDay.indexes.push(index);
    else if (cells.length > 0) omittedTexts.push(joinText([heading, ...cells]));
  }
  return { ok: true, value: { dayColumns, labelColumns, omittedTexts } };
}
