import { groupByKey } from '@/domain/common/group-by-key';
import { sortUniqueNumbers } from '@/domain/common/number-lists';
import { type Entry, getEntryDayKey, type Slot, type TableContent } from '@/domain/import/spreadsheet/entry';
import type { Answers, Resolution } from '@/domain/import/spreadsheet/questions';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@/domain/timetable/limits';
import { DEFAULT_PERIOD_PATTERN, findMode } from '@/domain/timetable/periods/period-pattern';

function listStarts(slots: readonly Slot[]): number[] {
  return sortUniqueNumbers(slots.flatMap(({ startMin }) => startMin ?? []));
}

/** Returns a function that finds the start of the next row or, on the day of `entry`, of the next class. */
function createNextStartFinder({ entries, slots }: TableContent): (startMin: number, entry?: Entry) => number {
  const rowStarts = listStarts(slots);
  const days = [...groupByKey(entries, getEntryDayKey)];
  const startsByDay = new Map(days.map(([key, dayEntries]) => [key, listStarts(dayEntries.map(({ slot }) => slot))]));
  return (startMin, entry) => {
    const findNext = (starts: readonly number[] = []): number =>
      starts.find((minute) => minute > startMin) ?? MINUTES_PER_DAY;
    return Math.min(findNext(rowStarts), findNext(entry && startsByDay.get(getEntryDayKey(entry))));
  };
}

/** Returns the usual interval between the start times of `content`. */
export function suggestDuration(content: TableContent): number {
  const findNextStart = createNextStartFinder(content);
  const intervals = content.entries
    .map((entry) => findNextStart(entry.slot.startMin!, entry) - entry.slot.startMin!)
    .filter((interval) => interval >= MIN_DURATION_MIN && interval <= MAX_DURATION_MIN);
  return findMode(intervals) ?? DEFAULT_PERIOD_PATTERN.durationMin;
}

/** Ends each slot that has no end after `durationMin`, or at the next start if that is earlier. */
export function applyDuration(content: TableContent, durationMin: number): TableContent {
  const findNextStart = createNextStartFinder(content);
  const findEnd = ({ startMin, endMin }: Slot, entry?: Entry): number | undefined =>
    startMin === undefined ? undefined : (endMin ?? Math.min(startMin + durationMin, findNextStart(startMin, entry)));
  return {
    ...content,
    entries: content.entries.map((entry) => ({
      ...entry,
      slot: { ...entry.slot, endMin: findEnd(entry.slot, entry) },
    })),
    slots: content.slots.map((slot) => ({ ...slot, endMin: findEnd(slot) })),
  };
}

/** Asks for the length of a class, when one has a start and no end. */
export function resolveDurations(content: TableContent, { durationMin }: Answers): Resolution<TableContent> {
  if (content.entries.every(({ slot }) => slot.endMin !== undefined)) return { status: 'resolved', value: content };
  return durationMin === undefined
    ? { status: 'asking', question: { kind: 'duration', content } }
    : { status: 'resolved', value: applyDuration(content, durationMin) };
}
