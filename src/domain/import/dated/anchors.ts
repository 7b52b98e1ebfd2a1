import { groupByKey } from '@/domain/common/group-by-key';
import { getRotationIndex } from '@/domain/schedule/rotation';
import type { Rotation, RotationAnchor } from '@/domain/schedule/types';
import { addDays, DAYS_PER_WEEK, getMonday, type IsoDate } from '@/domain/time/date';

import type { SchoolDays } from './school-days';
import { splitRuns } from './split-runs';

/** Dates with the same classes have the same `signature`. */
export type DaySignature = { date: IsoDate; signature: string };

/** `index` is the rotation index of `date` if the rotation never restarts. */
type Day = DaySignature & { index: number };

function splitAtEmptyWeeks(days: readonly Day[]): Day[][] {
  const daysByMonday = groupByKey(days, ({ date }) => getMonday(date));
  const blocks: Day[][] = [];
  for (const [monday, week] of daysByMonday) {
    if (daysByMonday.has(addDays(monday, -DAYS_PER_WEEK))) blocks.at(-1)!.push(...week);
    else blocks.push(week);
  }
  return blocks;
}

/** Returns the longest run of `days` that recur one cycle later, so that it has no restart. */
function findRepeatingRun(days: readonly Day[], length: number): Day[] {
  const runs = splitRuns(days, ({ signature }, position) => signature === days[position + length]?.signature);
  return runs.sort((first, second) => second.length - first.length)[0] ?? [];
}

/**
 * Returns an anchor with index 0 for the first of `signatures`, and one wherever more days then get an index at which
 * their signature was first seen. A rotation by day can restart on any date, and one by week after an empty week.
 */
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
  const indexesBySignature = new Map<string, Set<number>>();

  function addSignatures(block: readonly Day[], shift: number): void {
    for (const [signature, group] of groupByKey(block, (day) => day.signature)) {
      if (!indexesBySignature.has(signature))
        indexesBySignature.set(signature, new Set(group.map(({ index }) => (index + shift) % length)));
    }
  }

  if (unit === 'day') addSignatures(findRepeatingRun(days, length), 0);
  const anchors: RotationAnchor[] = [];
  let shift = 0;
  for (const block of unit === 'week' ? splitAtEmptyWeeks(days) : days.map((day) => [day])) {
    const countMatches = (option: number): number =>
      block.filter(({ signature, index }) => indexesBySignature.get(signature)?.has((index + option) % length)).length;
    const previousShift = shift;
    for (let option = 0; option < length; option++) if (countMatches(option) > countMatches(shift)) shift = option;
    addSignatures(block, shift);
    const { date, index } = block[0]!;
    if (anchors.length === 0 || shift !== previousShift)
      anchors.push({ date: unit === 'week' ? getMonday(date) : date, index: (index + shift) % length });
  }
  return anchors.map(({ date, index }) => ({ date, index: (index - anchors[0]!.index + length) % length }));
}
