import { fillEmptyTexts, getShownText, type TableRow } from '@/domain/import/spreadsheet/table/table';
import { isBreakText, isFreeText, isLunchText } from '@/domain/import/spreadsheet/values/cell-marks';
import { findFieldTerm } from '@/domain/import/spreadsheet/values/headings';
import {
  hasPeriodOrTime,
  mergeTimeLabels,
  parseTimeLabel,
  type TimeLabel,
} from '@/domain/import/spreadsheet/values/time-label';
import { parseWeeks } from '@/domain/import/spreadsheet/values/weeks';
import { joinText } from '@/domain/text/join-text';

import type { DayColumn } from './day-columns';
import type { GridColumns } from './grid-columns';
import { mergeVariants, type Variant } from './variant';

type DayCell = {
  /** Empty where there is no class. */
  text: string;
  /** True when the cell has no text of its own, not even a mark for a free period. A merged cell may cover it. */
  isBlank: boolean;
};

export type BodyRow = {
  rowNumber: number;
  labelText: string;
  /** Null when `labelText` has a number that is neither a period nor a time. */
  label: TimeLabel | null;
  /** True when `labelText` has more than a period and a time. */
  hasLabelRemainder: boolean;
  variant: Variant;
  isBreak: boolean;
  isLunch: boolean;
  /** One for each day column. */
  dayCells: DayCell[];
};

const MAX_ROWS_PER_PERIOD = 6;

export function hasOwnText(row: BodyRow): boolean {
  return row.dayCells.some(({ text, isBlank }) => text !== '' && !isBlank);
}

/** Writes a heading such as `Room` before `text`, where `parseClassCell` reads it as a label. */
function addFieldName(fieldName: string, text: string): string {
  return text !== '' && fieldName !== '' && findFieldTerm(fieldName) ? `${fieldName}: ${text}` : text;
}

function readDayCell(row: TableRow, { sources }: DayColumn): DayCell {
  const texts = sources.map(({ index }) => getShownText(row, index));
  const lines = texts.map((text, position) =>
    isFreeText(text) || texts.indexOf(text) < position
      ? ''
      : addFieldName(isBreakText(text) ? '' : sources[position]!.fieldName, text),
  );
  return { text: joinText(lines, '\n'), isBlank: sources.every(({ index }) => !row.cells[index]) };
}

function parseBodyRow(row: TableRow, variant: Variant, { dayColumns, labelColumns }: GridColumns): BodyRow {
  const labelText = joinText(
    labelColumns.map(({ index }) => row.cells[index]),
    ' ',
  );
  const labels = labelColumns.map(({ index, bareNumberUnit }) =>
    parseTimeLabel(row.cells[index] ?? '', bareNumberUnit),
  );
  const hasLabelRemainder = labels.some((label) => label?.words.length !== 0);
  const cells = dayColumns.map((column) => readDayCell(row, column));
  // The word can be spread over the weekdays, one letter each.
  const spellsBreak = isBreakText(cells.map(({ text }) => text).join(''));
  const breakFlags = cells.map(({ text }) => spellsBreak || isBreakText(text));
  const isBreak = isBreakText(labelText) || breakFlags.filter(Boolean).length > cells.length / 2;
  const dayCells = cells.map((cell, index) => {
    // A merged class does not run through a break, and a label that is merged across the days is no class.
    const isCovered = cell.isBlank && (isBreak || labelText.includes(cell.text));
    return breakFlags[index] || isCovered ? { ...cell, text: '' } : cell;
  });
  const isLunch = isBreak && isLunchText(row.cells.join(''));
  return {
    rowNumber: row.rowNumber,
    labelText,
    label: mergeTimeLabels(labels),
    hasLabelRemainder,
    variant,
    isBreak,
    isLunch,
    dayCells,
  };
}

/** Returns true when `row` can be the rest of `group`: the time of its period, or text below its classes. */
function isContinuation(row: BodyRow, group: readonly [BodyRow, ...BodyRow[]]): boolean {
  const [first] = group;
  const isAdjacent = row.rowNumber === first.rowNumber + group.length;
  const addsTime =
    (isAdjacent || group.length === 1) &&
    first.label?.times.length === 0 &&
    hasPeriodOrTime(row.label) &&
    !row.label?.span;
  const addsDetails =
    isAdjacent && (row.labelText === '' || findFieldTerm(row.labelText) !== undefined) && hasOwnText(row);
  const isBelowClasses = row.dayCells.every(({ text }, index) => text === '' || first.dayCells[index]?.text);
  return hasPeriodOrTime(first.label) && !row.isBreak && (addsTime || addsDetails) && isBelowClasses;
}

function joinRows(first: BodyRow, second: BodyRow): BodyRow {
  const dayCells = first.dayCells.map((cell, index) => {
    const { text } = second.dayCells[index]!;
    return cell.text.startsWith(text)
      ? cell
      : { ...cell, text: `${cell.text}\n${addFieldName(second.labelText, text)}` };
  });
  return { ...first, label: mergeTimeLabels([first.label, second.label]), dayCells };
}

function listRowVariants({ body, variantColumns }: GridColumns): Variant[] {
  const columns = variantColumns.map(({ index, isWeekColumn }) =>
    fillEmptyTexts(body.map(({ cells }) => cells[index] ?? '')).map((text) =>
      isWeekColumn ? { weeks: parseWeeks(text) } : { group: text },
    ),
  );
  return body.map((_, rowIndex) => mergeVariants(columns.map((variants) => variants[rowIndex])));
}

/** When most periods fill several rows, such as one for subjects and one for rooms, each becomes one row. */
export function parseBodyRows(columns: GridColumns): BodyRow[] {
  const variants = listRowVariants(columns);
  const rows = columns.body.map((row, index) => parseBodyRow(row, variants[index]!, columns));
  const groups: [BodyRow, ...BodyRow[]][] = [];
  for (const row of rows) {
    const group = groups.at(-1);
    if (group && group.length < MAX_ROWS_PER_PERIOD && isContinuation(row, group)) group.push(row);
    else groups.push([row]);
  }
  const classGroups = groups.filter(([first]) => hasPeriodOrTime(first.label) && hasOwnText(first));
  const multiRowCount = classGroups.filter((group) => group.length > 1).length;
  return multiRowCount > classGroups.length / 2 ? groups.map((group) => group.reduce(joinRows)) : rows;
}
