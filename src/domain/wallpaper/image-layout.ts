import { fitText, type Size } from '@/domain/layout/fit-text';
import { measureText } from '@/domain/layout/measure-text';
import { computeWeekLayout } from '@/domain/layout/week-layout';
import { describeRotationWeek } from '@/domain/text/rotation-text';
import type { PatternPage } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';
import type { TimetableDraft } from '@/domain/timetable/app-data';

import { centerText, type Rect, type TextLine } from './geometry';
import { layOutGrid, type SceneGrid } from './scene-grid';
import { layOutWeekBadge, type WeekBadge } from './week-badge';

export type ImageLayout = { size: Size; pixelSize: Size; title: TextLine[]; grid: SceneGrid; badge: WeekBadge | null };

const PIXEL_RATIO = 3;
const SCALE = 1.15;
const MARGIN = 16;
const TITLE_HEIGHT = 48;
const TITLE_INSET = 6;
/** The width of the margins and the axis. */
const BASE_WIDTH = 70;
const COLUMN_WIDTH = 86;
const ROW_HEIGHT = 72;
const GRID_HEIGHT_RANGE = { min: 420, max: 900 };

/** Aligns `name` to the left of `frame` and centres it vertically. */
function layOutTitle(name: string, frame: Rect): TextLine[] {
  const { lines, fontSize, lineHeight } = fitText(name, { ...frame, weight: 'bold', maxFontSize: 24, minFontSize: 14 });
  return lines.map((text, index) =>
    centerText(
      { text, fontSize, weight: 'bold' },
      frame.x + (measureText(text, 'bold') * fontSize) / 2,
      frame.y + frame.height / 2 + (index - (lines.length - 1) / 2) * lineHeight,
    ),
  );
}

/** Lays out the timetable-only image, whose size follows the number of columns and rows. */
export function layOutImage({ name, schedule }: TimetableDraft, page: PatternPage, localizer: Localizer): ImageLayout {
  const week = computeWeekLayout(schedule, page.columns);
  const rotationWeek = describeRotationWeek(schedule, page.rotationIndex, localizer);
  const { min, max } = GRID_HEIGHT_RANGE;
  const gridHeight = Math.min(max, Math.max(min, Math.round(week.totalWeight * ROW_HEIGHT)));
  const width = BASE_WIDTH + week.columns.length * COLUMN_WIDTH;
  const height = TITLE_HEIGHT + gridHeight + 2 * MARGIN;

  const badgeOptions = { right: width - MARGIN, centerY: (MARGIN + TITLE_HEIGHT) / 2, scale: 1.3, localizer };
  const badge = rotationWeek ? layOutWeekBadge(rotationWeek, badgeOptions) : null;
  const titleX = MARGIN + TITLE_INSET;
  const titleWidth = (badge?.rect.x ?? width) - MARGIN - titleX;
  const frame = { x: MARGIN, y: MARGIN + TITLE_HEIGHT, width: width - 2 * MARGIN, height: gridHeight };
  return {
    size: { width, height },
    pixelSize: { width: width * PIXEL_RATIO, height: height * PIXEL_RATIO },
    title: layOutTitle(name, { x: titleX, y: MARGIN / 2, width: titleWidth, height: TITLE_HEIGHT }),
    grid: layOutGrid(week, { schedule, frame, scale: SCALE, showsPeriodTimes: true, localizer }),
    badge,
  };
}
