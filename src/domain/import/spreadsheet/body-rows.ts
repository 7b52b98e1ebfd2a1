import { joinText } from '@/domain/text/join-text';

import { isBreakText, isFreeText, isLunchText } from './class-cell';
import { type GridColumns, isDetailHeading } from './grid-columns';
import type { TableRow } from './grid-table';
import { hasPeriodOrTime, mergeLabels, parseLabel, type RowLabel } from './row-label';

export type BodyRow = {
  rowNumber: number;
  labelText: string;
  /** Null when `labelText` has a number that is neither a period nor a time. */
  label: RowLabel | null;
  isBreak: boolean;
  isLunch: boolean;
  /** One text per day column, which is empty where there is no class. */
  classTexts: string[];
};

export function hasClasses(row: BodyRow): boolean {
  return row.classTexts.some(Boolean);
}

function parseBodyRow({ rowNumber, cells }: TableRow, { dayColumns, labelColumns }: GridColumns): BodyRow {
  const labelCells = labelColumns.map(({ index }) => cells[index]);
  const labelText = joinText(labelCells, ' ');
  const label = mergeLabels(labelColumns.map((column) => parseLabel(cells[column.index] ?? '', column.bareNumberUnit)));
  const texts = dayColumns.map(({ indexes }) =>
    indexes
      .map((index) => cells[index] ?? '')
      .filter((cell) => !isFreeText(cell))
      .join('\n'),
  );
  // The word can be spread over the weekdays, one letter each.
  const spellsBreak = isBreakText(texts.join(''));
  const classTexts = texts.map((text) => (spellsBreak || isBreakText(text) ? '' : text));
  const isBreak = spellsBreak || isBreakText(labelText) || texts.filter(isBreakText).length > texts.length / 2;
  const isLunch = isBreak && isLunchText(cells.join(''));
  return { rowNumber, labelText, label, isBreak, isLunch, classTexts };
}

/** Returns true when `row` can be the rest of `first`: the time of its period, or text below its classes. */
function isContinuation(row: BodyRow, first: BodyRow): boolean {
  const addsTime = first.label?.times.length === 0 && hasPeriodOrTime(row.label) && !row.label?.span;
  const addsDetails = isDetailHeading(row.labelText) && hasClasses(row);
  const isBelowClasses = row.classTexts.every((text, index) => text === '' || first.classTexts[index]);
  return hasPeriodOrTime(first.label) && !row.isBreak && (addsTime || addsDetails) && isBelowClasses;
}

function joinRows(first: BodyRow, second: BodyRow): BodyRow {
  const classTexts = first.classTexts.map((text, index) => joinText([text, second.classTexts[index]], '\n'));
  return { ...first, label: mergeLabels([first.label, second.label]), classTexts };
}

/** When most periods fill several rows, such as one for subjects and one for rooms, each becomes one row. */
export function parseBodyRows(body: readonly TableRow[], columns: GridColumns): BodyRow[] {
  const rows = body.map((row) => parseBodyRow(row, columns));
  const groups: [BodyRow, ...BodyRow[]][] = [];
  for (const row of rows) {
    const group = groups.at(-1);
    const isAdjacent = group && row.rowNumber === group[0].rowNumber + group.length;
    if (isAdjacent && isContinuation(row, group[0])) group.push(row);
    else groups.push([row]);
  }
  const classGroups = groups.filter(([first]) => hasPeriodOrTime(first.label) && hasClasses(first));
  const multiRowCount = classGroups.filter((group) => group.length > 1).length;
  return multiRowCount > classGroups.length / 2 ? groups.map((group) => group.reduce(joinRows)) : rows;
}
