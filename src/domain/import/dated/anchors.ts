import { groupByKey } from '@/domain/common/group-by-key';
import { getRotationIndex } from '@/domain/schedule/rotation';
import type { Rotation, RotationAnchor } from '@/domain/schedule/types';
import { countDaysBetween, DAYS_PER_WEEK, getMonday, type IsoDate } from '@/domain/time/date';

import type { SchoolDays } from './school-days';
import { splitRuns } from './split-runs';

/** Dates with the same classes have the same `signature`. A special day, such as one of exams, has no fixed index. */
export type DaySignature = { date: IsoDate; signature: number; isSpecial: boolean };

/** `index` is the rotation index of `date` if the rotation never restarts. */
type Day = DaySignature & { index: number };

/** The rotation can restart only between blocks. The block at `seedIndex` shows best which classes each index has. */
type Blocks = { blocks: Day[][]; seedIndex: number };

type IndexesBySignature = Map<number, number[]>;

function findLongest<Item>(lists: readonly Item[][]): Item[] {
  return lists.reduce((longest, list) => (list.length > longest.length ? list : longest), []);
}

/** A rotation by week restarts only after a week without classes. */
function splitAtBreaks(days: readonly Day[]): Blocks {
  const blocks: Day[][] = [];
  for (const day of days) {
    const previous = blocks.at(-1)?.at(-1);
    if (previous && countDaysBetween(getMonday(previous.date), getMonday(day.date)) <= DAYS_PER_WEEK)
      blocks.at(-1)!.push(day);
    else blocks.push([day]);
  }
  return { blocks, seedIndex: blocks.indexOf(findLongest(blocks)) };
}

/** A rotation by day can restart on any date outside its longest run of days that repeat the previous cycle. */
function splitIntoDays(days: readonly Day[], length: number): Blocks {
  const run = findLongest(
    splitRuns([...days.keys()], (index) => days[index]!.signature === days[index + length]?.signature),
  );
  const seedIndex = run[0] ?? 0;
  const endIndex = seedIndex + run.length + length;
  const separateDays = (otherDays: Day[]): Day[][] => otherDays.map((day) => [day]);
  const blocks = [
    ...separateDays(days.slice(0, seedIndex)),
    days.slice(seedIndex, endIndex),
    ...separateDays(days.slice(endIndex)),
  ];
  return { blocks, seedIndex };
}

/**
 * Returns for each block the number to add to its indexes, so that most of its days get an index at which their signature
 * was first seen. Without such evidence a block keeps the shift of the previous one. Adds new signatures to `knownIndexes`.
 */
function listShifts(blocks: readonly Day[][], length: number, knownIndexes: IndexesBySignature): number[] {
  const shifts: number[] = [];
  for (const block of blocks) {
    const options = Array.from({ length }, (_, offset) => ((shifts.at(-1) ?? 0) + offset) % length);
    const matchCounts = options.map(
      (option) =>
        block.filter(({ signature, index }) => knownIndexes.get(signature)?.includes((index + option) % length)).length,
    );
    const shift = options[matchCounts.indexOf(Math.max(...matchCounts))]!;
    shifts.push(shift);
    for (const [signature, days] of groupByKey(block, (day) => day.signature)) {
      if (!knownIndexes.has(signature) && !days[0].isSpecial)
        knownIndexes.set(
          signature,
          days.map(({ index }) => (index + shift) % length),
        );
    }
  }
  return shifts;
}

/** Returns an anchor with index 0 for the first of `signatures`, and one wherever the file restarts `rotation`. */
export function findAnchors(
  { schedule }: SchoolDays,
  rotation: Rotation,
  signatures: readonly DaySignature[],
): RotationAnchor[] {
  const { unit, length } = rotation;
  const rotatingSchedule = { ...schedule, rotation };
  const days = signatures.flatMap((day) => {
    const index = getRotationIndex(rotatingSchedule, day.date);
    return index === null ? [] : { ...day, index };
  });
  const { blocks, seedIndex } = unit === 'week' ? splitAtBreaks(days) : splitIntoDays(days, length);

  const knownIndexes: IndexesBySignature = new Map();
  const laterShifts = listShifts(blocks.slice(seedIndex), length, knownIndexes);
  const earlierShifts = listShifts(blocks.slice(0, seedIndex).reverse(), length, knownIndexes).reverse();
  const shifts = [...earlierShifts, ...laterShifts];
  return blocks.flatMap((block, blockIndex) => {
    if (shifts[blockIndex] === shifts[blockIndex - 1]) return [];
    const { date, index } = block[0]!;
    const offset = shifts[blockIndex]! - shifts[0]! - days[0]!.index;
    return { date: unit === 'week' ? getMonday(date) : date, index: (index + offset + 2 * length) % length };
  });
}
