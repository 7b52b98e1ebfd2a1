import { getOtherRotationWeek } from '@/domain/schedule/rotation';
import type { RotationWeek } from '@/domain/timetable/schemas';

import { type ClassSeries, listActiveWeeks } from './series';

/** Consecutive weeks with classes. Letters alternate within a block, starting with `firstLetter`. */
export type WeekBlock = { firstWeek: number; lastWeek: number; firstLetter: RotationWeek };

type WeekLetters = { blocks: WeekBlock[]; getClassLetter: (series: ClassSeries) => RotationWeek | null };

/** Continues the alternation of `block` to `week`. */
export function getWeekLetter({ firstWeek, firstLetter }: WeekBlock, week: number): RotationWeek {
  return (week - firstWeek) % 2 === 0 ? firstLetter : getOtherRotationWeek(firstLetter);
}

function listBlocks(activeWeeks: readonly number[]): WeekBlock[] {
  const blocks: WeekBlock[] = [];
  for (const week of activeWeeks) {
    const block = blocks.at(-1);
    if (block?.lastWeek === week - 1) block.lastWeek = week;
    else blocks.push({ firstWeek: week, lastWeek: week, firstLetter: 'A' });
  }
  return blocks;
}

/** Returns the occurrences of `series` in the A weeks of `block` minus those in its B weeks. */
function computeBalance(series: ClassSeries, block: WeekBlock): number {
  return series.weeks
    .filter((week) => block.firstWeek <= week && week <= block.lastWeek)
    .reduce((balance, week) => balance + (getWeekLetter(block, week) === 'A' ? 1 : -1), 0);
}

/**
 * Gives each block the letters under which most fortnightly classes keep their letter from the blocks before it.
 * Without evidence, the first week is A and the letters follow the calendar.
 */
export function assignWeekLetters(classes: readonly ClassSeries[]): WeekLetters {
  const fortnightlyClasses = classes.filter(({ cadence }) => cadence === 'fortnightly');
  const balances = new Map<ClassSeries, number>();

  /** Positive for a class of week A, negative for week B, and zero while unknown. */
  function getSign(series: ClassSeries): number {
    if (series.exportedFields) return series.exportedFields.rotationWeek === 'A' ? 1 : -1;
    return Math.sign(balances.get(series) ?? 0);
  }

  const blocks = listBlocks(listActiveWeeks(classes));
  for (const [index, block] of blocks.entries()) {
    block.firstLetter = getWeekLetter(blocks[index - 1] ?? block, block.firstWeek);
    const agreementScore = fortnightlyClasses.reduce(
      (sum, series) => sum + getSign(series) * computeBalance(series, block),
      0,
    );
    if (agreementScore < 0) block.firstLetter = getOtherRotationWeek(block.firstLetter);
    for (const series of fortnightlyClasses)
      balances.set(series, (balances.get(series) ?? 0) + computeBalance(series, block));
  }

  function getClassLetter(series: ClassSeries): RotationWeek | null {
    if (series.cadence === 'weekly') return null;
    return getSign(series) >= 0 ? 'A' : 'B';
  }
  return { blocks, getClassLetter };
}
