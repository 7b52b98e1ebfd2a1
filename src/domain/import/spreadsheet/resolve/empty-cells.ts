import { groupByKey } from '@/domain/common/group-by-key';
import { getEntryDayKey, joinParts, type Slot, type TableContent } from '@/domain/import/spreadsheet/entry';
import type { Answers, Resolution } from '@/domain/import/spreadsheet/questions';
import { SCHEDULE_LIMITS } from '@/domain/timetable/limits';

/** A grid that writes a double period in both of its rows has no merged classes. */
function repeatsDoublePeriods({ entries, slots }: TableContent): boolean {
  const getSlotKey = ({ startMin, span }: Slot): string => `${startMin} ${span?.first}`;
  const nextSlotKeys = new Map(slots.slice(1).map((slot, index) => [getSlotKey(slots[index]!), getSlotKey(slot)]));
  const classes = groupByKey(entries, (entry) => `${getEntryDayKey(entry)} ${joinParts(entry.parts, 'subject')}`);
  return [...classes.values()].some((sameEntries) =>
    sameEntries
      .slice(1)
      .some(({ slot }, index) => nextSlotKeys.get(getSlotKey(sameEntries[index]!.slot)) === getSlotKey(slot)),
  );
}

/** Asks whether the empty cells below classes are free, or were covered by merged cells that delimited text has lost. */
export function resolveEmptyCells(content: TableContent, { continuedSlotCounts }: Answers): Resolution<TableContent> {
  if (continuedSlotCounts) {
    const entries = content.entries.flatMap((entry, index) => [
      entry,
      ...entry.emptySlots.slice(0, continuedSlotCounts[index] ?? 0).map((slot) => ({ ...entry, slot })),
    ]);
    return { status: 'resolved', value: { ...content, entries } };
  }
  const candidates = content.entries
    .map((entry, entryIndex) => ({ entry, entryIndex }))
    .filter(({ entry }) => entry.emptySlots.length > 0)
    .sort(
      ({ entry: first }, { entry: second }) =>
        (first.weekday ?? first.rotationDay ?? 0) - (second.weekday ?? second.rotationDay ?? 0),
    );
  if (candidates.length > SCHEDULE_LIMITS.repeatingSessions)
    return { status: 'failed', error: { code: 'tooManyClasses' } };
  return candidates.length > 0 && !repeatsDoublePeriods(content)
    ? { status: 'asking', question: { kind: 'emptyCells', candidates } }
    : { status: 'resolved', value: content };
}
