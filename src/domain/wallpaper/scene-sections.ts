import { computeWeekLayout, type GridRect, type WeekLayout } from '@/domain/layout/week-layout';
import type { PatternColumn, PatternPage } from '@/domain/schedule/types';

import { type Rect, sumValues } from './geometry';
import type { SceneOptions } from './scene-timetable';

/** One grid with its own headings. `rect` includes them and the axis. */
export type Section = {
  rotationIndex: number | null;
  week: WeekLayout<PatternColumn>;
  rect: Rect;
  headerHeight: number;
};

const HEADER_HEIGHT = 26;
const STACKED_HEADER_HEIGHT = 21;
const GAP = { width: 14, height: 2 };
/** A frame of at least this width has its sections in two columns. */
const MIN_TWO_COLUMN_WIDTH = 680;
const EPSILON = 1e-9;

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Removes the rows after the last class, which leaves their height to the other sections. */
function cropEmptyRows<Column>(week: WeekLayout<Column>): WeekLayout<Column> {
  const classBottom = Math.max(0, ...week.blocks.map(({ top, height }) => top + height));
  const rows = week.rows.filter(({ top }, index) => index === 0 || top < classBottom - EPSILON);
  const usedHeight = sumValues(rows.map(({ height }) => height));
  const stretchItem = <Item extends Pick<GridRect, 'top' | 'height'>>(item: Item): Item => ({
    ...item,
    top: item.top / usedHeight,
    height: item.height / usedHeight,
  });
  return {
    ...week,
    rows: rows.map(stretchItem),
    blocks: week.blocks.map(stretchItem),
    totalWeight: week.totalWeight * usedHeight,
  };
}

/** Divides the frame among `pages`, so that their rows are about equally high. */
export function layOutSections(pages: PatternPage[], { schedule, frame }: SceneOptions): Section[] {
  const columnCount = frame.width >= MIN_TWO_COLUMN_WIDTH ? Math.min(2, pages.length) : 1;
  const isStacked = pages.length > columnCount;
  const bands = splitIntoChunks(pages, columnCount).map((bandPages) =>
    bandPages.map(({ rotationIndex, columns }) => {
      const week = computeWeekLayout(schedule, columns, { showsLunchGap: true });
      return { rotationIndex, week: isStacked ? cropEmptyRows(week) : week };
    }),
  );

  const headerHeight = isStacked ? STACKED_HEADER_HEIGHT : HEADER_HEIGHT;
  const width = (frame.width + GAP.width) / columnCount - GAP.width;
  const weights = bands.map((band) => Math.max(...band.map(({ week }) => week.totalWeight)));
  const heightPerWeight = (frame.height + GAP.height - bands.length * (headerHeight + GAP.height)) / sumValues(weights);
  return bands.flatMap((band, bandIndex) => {
    const y =
      frame.y + bandIndex * (headerHeight + GAP.height) + sumValues(weights.slice(0, bandIndex)) * heightPerWeight;
    const height = headerHeight + weights[bandIndex]! * heightPerWeight;
    return band.map((section, index) => ({
      ...section,
      headerHeight,
      rect: { x: frame.x + index * (width + GAP.width), y, width, height },
    }));
  });
}
