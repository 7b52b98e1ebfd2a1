import type { Weekday } from '@/domain/date';
import type { Result } from '@/domain/result';

import type { GridError } from './grid-error';
import { type GridTable, listColumnIndexes, MIN_HEADER_WEEKDAY_COUNT } from './grid-table';
import { type BareNumberUnit, hasPeriodOrTime, inferBareNumberUnit, parseLabel } from './row-label';
import { countWeekdays, parseWeekdays } from './weekday-names';

/** A weekday has several `indexes` when its heading was merged across columns, such as a subject and a room. */
type DayColumn = { weekday: Weekday; indexes: number[] };
type LabelColumn = { index: number; bareNumberUnit: BareNumberUnit; isEnd: boolean };

export type GridColumns = { dayColumns: DayColumn[]; labelColumns: LabelColumn[]; otherIndexes: number[] };

const END_HEADING_PATTERN = /^(?:end|finish|to$|until|종료|끝)/i;
const NON_LABEL_HEADING_PATTERN = /^(?:room|note|length|duration|min|교실|강의실|비고|분$)/i;

/** Returns true for the heading of a column that continues the weekday before it. */
function isDetailHeading(heading = ''): boolean {
  return /^(?:room|location|교실|강의실|장소)?$/i.test(heading);
}

function parseLabelColumn({ header, body }: GridTable, index: number): LabelColumn[] {
  const heading = header.cells[index] ?? '';
  const cells = body.map((row) => row.cells[index] ?? '');
  const bareNumberUnit = inferBareNumberUnit(cells, heading);
  const hasLabel = cells.some((cell) => {
    const label = parseLabel(cell, bareNumberUnit);
    // `English 204` is a class, although 204 could be a time.
    return hasPeriodOrTime(label) && (label?.words.length === 0 || label?.times.length === 2);
  });
  return hasLabel && !NON_LABEL_HEADING_PATTERN.test(heading)
    ? [{ index, bareNumberUnit, isEnd: END_HEADING_PATTERN.test(heading) }]
    : [];
}

/** Finds a second week, beside the first or below it. */
function findRepeatedWeekday({ header, body }: GridTable): GridError | null {
  const headerWeekdayCount = countWeekdays(header.cells);
  const row =
    body.find(({ cells }) => countWeekdays(cells) >= Math.max(MIN_HEADER_WEEKDAY_COUNT, headerWeekdayCount - 1)) ??
    header;
  const weekdays = parseWeekdays(row.cells);
  const index = weekdays.findIndex((weekday, at) => weekday && (row !== header || weekdays.indexOf(weekday) < at));
  return index < 0 ? null : { code: 'repeatedWeekday', rowNumber: row.rowNumber, value: row.cells[index] ?? '' };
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
  const repetition = findRepeatedWeekday(table);
  if (repetition) return { ok: false, error: repetition };

  const weekdays = parseWeekdays(header.cells);
  const indexes = listColumnIndexes([header, ...body]);
  const dayIndexes = indexes.filter((index) => weekdays[index]);
  const leadingIndexes = indexes.filter((index) => index < Math.min(...dayIndexes));
  const trailingIndexes = indexes.filter((index) => index > Math.max(...dayIndexes));
  const leadingLabels = leadingIndexes.flatMap((index) => parseLabelColumn(table, index));
  const trailingLabels = trailingIndexes.flatMap((index) => parseLabelColumn(table, index));
  const labelColumns = leadingLabels.length > 0 ? leadingLabels : trailingLabels;
  labelColumns.sort((first, second) => Number(first.isEnd) - Number(second.isEnd));
  if (labelColumns.length === 0) return { ok: false, error: createMissingLabelError(table, leadingIndexes) };

  const innerIndexes = indexes.filter(
    (index) => ![...leadingIndexes, ...dayIndexes, ...trailingIndexes].includes(index),
  );
  const unknownHeading = innerIndexes.map((index) => header.cells[index]).find((heading) => !isDetailHeading(heading));
  if (unknownHeading) {
    return { ok: false, error: { code: 'unknownWeekday', rowNumber: header.rowNumber, value: unknownHeading } };
  }

  const dayColumns: DayColumn[] = [];
  const otherIndexes: number[] = [];
  for (const index of indexes.filter((candidate) => !labelColumns.some((column) => column.index === candidate))) {
    const weekday = weekdays[index];
    const previousDay = dayColumns.at(-1);
    if (weekday) dayColumns.push({ weekday, indexes: [index] });
    else if (previousDay && innerIndexes.length > 0 && isDetailHeading(header.cells[index]))
      previousDay.indexes.push(index);
    else otherIndexes.push(index);
  }
  return { ok: true, value: { dayColumns, labelColumns, otherIndexes } };
}
