import type { Result } from '@/domain/result';
import { joinText } from '@/domain/session-text';

import { isBreakText, isDittoText, isFreeText, isLunchText } from './class-cell';
import type { GridColumns } from './grid-columns';
import type { GridError } from './grid-error';
import type { GridTable, TableRow } from './grid-table';
import { hasPeriodOrTime, mergeLabels, parseLabel, type RowLabel } from './row-label';

type BodyRow = {
  rowNumber: number;
  labelText: string;
  label: RowLabel | null;
  isBreak: boolean;
  isLunch: boolean;
  /** One text per day column, which is empty where there is no class. */
  classTexts: string[];
};

export type LabelledRow = BodyRow & { label: RowLabel; precedesLunch?: boolean };

function parseBodyRow({ rowNumber, cells }: TableRow, { dayColumns, labelColumns }: GridColumns): BodyRow {
  const labelText = joinText(
    labelColumns.map(({ index }) => cells[index]),
    ' ',
  );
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

function isLabelled(row: BodyRow): row is LabelledRow {
  return hasPeriodOrTime(row.label);
}

export function hasClasses(row: BodyRow): boolean {
  return row.classTexts.some(Boolean);
}

/** Returns true when `row` has text only below the classes of `previous`, and no time of its own. */
function canContinue(row: BodyRow, previous: BodyRow | undefined): boolean {
  return row.labelText === '' && row.classTexts.every((text, index) => text === '' || previous?.classTexts[index]);
}

/** Returns true when most labels were merged over several rows, such as one for subjects and one for rooms. */
function hasMergedLabels(rows: readonly BodyRow[]): boolean {
  const classRows = rows.filter(hasClasses);
  const continuationCount = classRows.filter((row, index) => {
    const previous = classRows[index - 1];
    return previous && isLabelled(previous) && canContinue(row, previous);
  }).length;
  return continuationCount > classRows.filter(isLabelled).length / 2;
}

/** Returns the rows that have a period or a time, and the text of the cells that belong to no such row. */
export function parseLabelledRows(
  { header, body }: GridTable,
  columns: GridColumns,
): Result<{ rows: LabelledRow[]; omittedTexts: string[] }, GridError> {
  const bodyRows = body.map((row) => parseBodyRow(row, columns));
  const lastRowNumber = bodyRows.filter(isLabelled).at(-1)?.rowNumber ?? 0;
  const allowsContinuation = hasMergedLabels(bodyRows);
  const rows: LabelledRow[] = [];
  const omittedTexts = columns.otherIndexes.flatMap((index) => {
    const texts = new Set(body.flatMap(({ cells }) => cells[index] || []));
    return texts.size > 0 ? joinText([header.cells[index], ...texts]) : [];
  });

  for (const [rowIndex, row] of bodyRows.entries()) {
    const previous = rows.at(-1);
    const isAdjacent = bodyRows[rowIndex - 1]?.rowNumber === row.rowNumber - 1;
    if (isLabelled(row)) {
      const classTexts = row.classTexts.map((text, index) =>
        isDittoText(text) ? (previous?.classTexts[index] ?? '') : text,
      );
      const next = bodyRows[rowIndex + 1];
      rows.push({ ...row, classTexts, precedesLunch: next?.isLunch && !isLabelled(next) });
    } else if (previous && allowsContinuation && isAdjacent && canContinue(row, previous)) {
      previous.classTexts = previous.classTexts.map((text, index) => joinText([text, row.classTexts[index]], '\n'));
    } else if (hasClasses(row)) {
      const isFooter = row.rowNumber > lastRowNumber && !/^\d/.test(row.labelText);
      if (row.label === null && !isFooter) {
        return { ok: false, error: { code: 'invalidLabel', rowNumber: row.rowNumber, value: row.labelText } };
      }
      omittedTexts.push(joinText([row.labelText, ...new Set(row.classTexts)]));
    }
  }
  return { ok: true, value: { rows, omittedTexts } };
}
