import type { Closure } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';

import type { DatedColumn } from './dated-week';
import { type FittedText, fitText, type Size } from './fit-text';
import type { GridRect, WeekLayout } from './week-layout';

/** Adjacent empty days off with one name, or one with a class. `labelRect` is the tallest part that no class covers. */
export type DayOffPanel = { closure: Closure; dates: IsoDate[]; rect: GridRect; labelRect: GridRect };

export const PANEL_ICON_SIZE = 22;
const LABEL_INSET = 8;
const LABEL_FONT_SIZES = { min: 10, oneDate: 12, severalDates: 16 };

function findTallestGap(blocks: readonly GridRect[]): Pick<GridRect, 'top' | 'height'> {
  const gaps = [0, ...blocks.map(({ top, height }) => top + height)].map((top) => {
    const laterTops = blocks.filter((block) => block.top + block.height > top).map((block) => block.top);
    return { top, height: Math.min(1, ...laterTops) - top };
  });
  return gaps.reduce((tallest, gap) => (gap.height > tallest.height ? gap : tallest));
}

export function listDayOffPanels({ columns, blocks }: WeekLayout<DatedColumn>): DayOffPanel[] {
  const runs: { closure: Closure; columnIndexes: number[] }[] = [];
  for (const [index, { day }] of columns.entries()) {
    if (day.closure?.reason !== 'dayOff') continue;
    const run = runs.at(-1);
    const canJoin = columns.slice(index - 1, index + 1).every(({ occurrences }) => occurrences.length === 0);
    if (canJoin && run?.columnIndexes.at(-1) === index - 1 && run.closure.name === day.closure.name)
      run.columnIndexes.push(index);
    else runs.push({ closure: day.closure, columnIndexes: [index] });
  }
  return runs.map(({ closure, columnIndexes }) => {
    const { left, width } = columns[columnIndexes[0]!]!;
    const rect = { left, width: width * columnIndexes.length, top: 0, height: 1 };
    const gap = findTallestGap(blocks.filter(({ columnIndex }) => columnIndexes.includes(columnIndex)));
    return {
      closure,
      dates: columnIndexes.map((index) => columns[index]!.day.date),
      rect,
      labelRect: { ...rect, ...gap },
    };
  });
}

/** Fits `name`, in bold, below the panel's icon. */
export function fitPanelLabel(
  name: string,
  { dates, labelRect }: DayOffPanel,
  gridSize: Size,
  fontScale = 1,
): FittedText {
  return fitText(name, {
    width: labelRect.width * gridSize.width - LABEL_INSET,
    height: labelRect.height * gridSize.height - LABEL_INSET - PANEL_ICON_SIZE,
    weight: 'bold',
    maxFontSize: Math.round(LABEL_FONT_SIZES[dates.length > 1 ? 'severalDates' : 'oneDate'] * fontScale),
    minFontSize: LABEL_FONT_SIZES.min,
  });
}
