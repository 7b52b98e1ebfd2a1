import type { Result } from '@/domain/common/result';
import { getFirstPeriodNumber, type Slot } from '@/domain/import/spreadsheet/entry';
import type { SpreadsheetError } from '@/domain/import/spreadsheet/spreadsheet-error';
import { resolveSlot, uses24HourClock } from '@/domain/import/spreadsheet/values/label-slot';
import { hasPeriodOrTime, type TimeLabel } from '@/domain/import/spreadsheet/values/time-label';
import { MAX_PERIOD_COUNT } from '@/domain/timetable/limits';

import { type BodyRow, hasOwnText } from './body-rows';

/** `slot` is null for a row without a period or a time. */
export type SlotRow = BodyRow & { slot: Slot | null };

function isLabelled(row: BodyRow): row is BodyRow & { label: TimeLabel } {
  // A footer such as `Printed 14:32` has a time, but is not a row of the day.
  return hasPeriodOrTime(row.label) && (hasOwnText(row) || row.isBreak || row.label?.words.length === 0);
}

/** A footer below the last period may have any text, unless it is only a mistyped time. */
function findInvalidRow(rows: readonly BodyRow[]): BodyRow | undefined {
  const lastRowNumber = rows.filter(isLabelled).at(-1)?.rowNumber ?? 0;
  const isFooter = ({ rowNumber, labelText }: BodyRow): boolean =>
    rowNumber > lastRowNumber && /\p{L}/u.test(labelText);
  return rows.find((row) => row.label === null && hasOwnText(row) && !isFooter(row));
}

/** Converts the label of each row to a slot. */
export function resolveSlotRows(rows: readonly BodyRow[]): Result<SlotRow[], SpreadsheetError> {
  const invalidRow = findInvalidRow(rows);
  if (invalidRow)
    return { ok: false, error: { code: 'invalidLabel', rowNumber: invalidRow.rowNumber, value: invalidRow.labelText } };

  const labels = rows.filter(isLabelled).map(({ label }) => label);
  const hasTimedPeriods = labels.some(({ span, times }) => span && times.length > 0);
  const is24HourClock = uses24HourClock(labels);
  const maxPeriodNumber = getFirstPeriodNumber(labels) + MAX_PERIOD_COUNT - 1;

  function findProblem({ span, startMin, endMin }: Slot): 'missingTime' | 'periodTooHigh' | 'endBeforeStart' | null {
    if (startMin !== undefined) return endMin !== undefined && endMin <= startMin ? 'endBeforeStart' : null;
    if (hasTimedPeriods) return 'missingTime';
    return span && span.last > maxPeriodNumber ? 'periodTooHigh' : null;
  }

  const slots = new Map<BodyRow, Slot>();
  const previousStartsByVariant = new Map<string, number>();
  for (const row of rows.filter(isLabelled)) {
    const variantKey = JSON.stringify(row.variant);
    const slot = resolveSlot(row.label, is24HourClock, previousStartsByVariant.get(variantKey));
    const code = findProblem(slot);
    if (code && hasOwnText(row)) return { ok: false, error: { code, rowNumber: row.rowNumber, value: row.labelText } };
    if (code) continue;
    if (slot.startMin !== undefined) previousStartsByVariant.set(variantKey, slot.startMin);
    slots.set(row, slot);
  }
  return { ok: true, value: rows.map((row) => ({ ...row, slot: slots.get(row) ?? null })) };
}
