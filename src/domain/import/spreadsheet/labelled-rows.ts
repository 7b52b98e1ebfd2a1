import type { Result } from '@/domain/common/result';
import { joinText } from '@/domain/text/join-text';

import { type BodyRow, hasClasses } from './body-rows';
import { isDittoText } from './class-cell';
import type { GridError } from './grid-error';
import { hasPeriodOrTime, type RowLabel } from './row-label';

export type LabelledRow = BodyRow & { label: RowLabel };

type RowSelection = { rows: LabelledRow[]; omittedTexts: string[]; periodNumberBeforeLunch?: number };

function isLabelled(row: BodyRow): row is LabelledRow {
  // A footer such as `Printed 14:32` has a time, but is not a row of the day.
  return hasPeriodOrTime(row.label) && (hasClasses(row) || row.isBreak || row.label?.words.length === 0);
}

/** Returns the rows that have a period or a time, and the text of the others. */
export function selectLabelledRows(bodyRows: readonly BodyRow[]): Result<RowSelection, GridError> {
  const lastRowNumber = bodyRows.filter(isLabelled).at(-1)?.rowNumber ?? 0;
  const selection: RowSelection = { rows: [], omittedTexts: [] };

  for (const row of bodyRows) {
    const previousRow = selection.rows.at(-1);
    if (isLabelled(row)) {
      const classTexts = row.classTexts.map((text, index) =>
        isDittoText(text) ? (previousRow?.classTexts[index] ?? '') : text,
      );
      selection.rows.push({ ...row, classTexts });
      continue;
    }
    if (row.isLunch) selection.periodNumberBeforeLunch ??= previousRow?.label.span?.last;
    if (!hasClasses(row)) continue;

    const isFooter = row.rowNumber > lastRowNumber && !/^\d/.test(row.labelText);
    if (row.label === null && !isFooter) {
      return { ok: false, error: { code: 'invalidLabel', rowNumber: row.rowNumber, value: row.labelText } };
    }
    selection.omittedTexts.push(joinText([row.labelText, ...new Set(row.classTexts)]));
  }
  return selection.rows.some(hasClasses) ? { ok: true, value: selection } : { ok: false, error: { code: 'noClasses' } };
}
