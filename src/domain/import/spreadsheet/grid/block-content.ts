import { memoize } from '@/domain/common/memoize';
import type { Entry, Slot, TableContent } from '@/domain/import/spreadsheet/entry';
import { isDittoText } from '@/domain/import/spreadsheet/values/cell-marks';
import { type CellClass, parseClassCell } from '@/domain/import/spreadsheet/values/class-cell';
import { resolveEndMin, resolveNearestMin, resolveStartMin } from '@/domain/import/spreadsheet/values/clock-time';
import { joinText } from '@/domain/text/join-text';

import type { DayColumn } from './day-columns';
import type { SlotRow } from './slot-rows';
import { mergeVariants } from './variant';

const MAX_EMPTY_SLOT_COUNT = 7;

/** A class's own time is in the half of the day that is nearest to the start of its row. */
function resolveOwnSlot({ times }: CellClass, rowStartMin: number | undefined): Slot | null {
  const [start, end] = times ?? [];
  if (!start || !end) return null;
  const startMin = rowStartMin === undefined ? resolveStartMin(start, end, 0) : resolveNearestMin(start, rowStartMin);
  return { startMin, endMin: resolveEndMin(end, startMin) };
}

/** Returns the slots of the blank cells below a class, up to a break or the end of its week or group. */
function listEmptySlots(rows: readonly SlotRow[], rowIndex: number, columnIndex: number): Slot[] {
  const variantKey = JSON.stringify(rows[rowIndex]!.variant);
  const slots: Slot[] = [];
  for (const { slot, dayCells, isBreak, variant } of rows.slice(rowIndex + 1, rowIndex + 1 + MAX_EMPTY_SLOT_COUNT)) {
    if (!slot || isBreak || !dayCells[columnIndex]!.isBlank || JSON.stringify(variant) !== variantKey) break;
    slots.push(slot);
  }
  return slots;
}

function findPeriodNumberBeforeLunch(rows: readonly SlotRow[]): number | undefined {
  const lunchIndex = rows.findIndex(({ isLunch, slot }) => isLunch && !slot?.span);
  return rows[lunchIndex - 1]?.slot?.span?.last;
}

/** Makes an entry of each class that has a time, which is its own or its row's. */
export function collectBlockContent(rows: readonly SlotRow[], dayColumns: readonly DayColumn[]): TableContent {
  const parseCell = memoize(parseClassCell);
  const entries: Entry[] = [];
  const unusedTexts: string[] = [];
  let previousTexts: string[] = [];
  let rowStartMin: number | undefined;

  for (const [rowIndex, row] of rows.entries()) {
    const texts = row.dayCells.map(({ text }, index) => (isDittoText(text) ? (previousTexts[index] ?? '') : text));
    const untimedTexts = new Set<string>();
    if (row.slot && !row.isBreak) previousTexts = texts;
    rowStartMin = row.slot?.startMin ?? rowStartMin;

    for (const [columnIndex, { day, variant }] of dayColumns.entries()) {
      for (const cellClass of parseCell(texts[columnIndex]!)) {
        const slot = resolveOwnSlot(cellClass, rowStartMin) ?? row.slot;
        if (!slot && !row.dayCells[columnIndex]!.isBlank) untimedTexts.add(texts[columnIndex]!);
        if (!slot) continue;
        entries.push({
          ...mergeVariants([row.variant, variant, day, cellClass]),
          parts: cellClass.parts,
          slot,
          weekday: day.weekday,
          rotationDay: day.rotationDay,
          writtenDates: day.date ? [day.date] : [],
          emptySlots: cellClass.times ? [] : listEmptySlots(rows, rowIndex, columnIndex),
        });
      }
    }
    if (!row.slot || row.hasLabelRemainder)
      unusedTexts.push(joinText([row.isBreak ? '' : row.labelText, ...untimedTexts]));
  }
  return {
    entries,
    slots: rows.flatMap(({ slot, isBreak }) => (slot ? { ...slot, isBreak } : [])),
    unusedTexts,
    periodNumberBeforeLunch: findPeriodNumberBeforeLunch(rows),
    rotationDayCount: Math.max(...dayColumns.map(({ day }) => (day.rotationDay ?? -1) + 1)),
  };
}
