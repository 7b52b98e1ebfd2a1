import { fitText, type Size } from '@/domain/layout/fit-text';
import { computeWeekLayout } from '@/domain/layout/week-layout';
import type { PatternPage, Schedule } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';
import { describeRotationWeek } from '@/domain/text/rotation-text';
import type { TimetableDraft } from '@/domain/timetable/app-data';

import { positionText, type Rect, type TextLine } from './geometry';
import { getCellHeight } from './scene-block';
import { layOutGrid } from './scene-grid';
import type { SceneTimetable } from './scene-timetable';
import { layOutWeekBadge } from './week-badge';

export type ImageLayout = { size: Size; pixelSize: Size; title: TextLine[]; timetable: SceneTimetable };

const PIXEL_RATIO = 3;
const MARGIN = 16;
const TITLE_HEIGHT = 48;
const TITLE_INSET = 6;
const AXIS_WIDTH = 34;
const COLUMN_WIDTH = 78;
/** The title needs this width, also above the two columns of alternating days. */
const MIN_COLUMN_COUNT = 4;
const ROW_HEIGHT = 62;
const GRID_HEIGHT_RANGE = { min: 370, max: 800 };

/** Aligns `name` to the left of `frame` and centres it vertically. */
function layOutTitle(name: string, frame: Rect): TextLine[] {
  const { lines, fontSize, lineHeight } = fitText(name, { ...frame, weight: 'bold', maxFontSize: 22, minFontSize: 14 });
  return lines.map((text, index) => {
    const centerY = frame.y + frame.height / 2 + (index - (lines.length - 1) / 2) * lineHeight;
    return positionText({ text, fontSize, weight: 'bold' }, frame.x, centerY, 'start');
  });
}

function getGridHeight(schedule: Schedule, { columns }: PatternPage): number {
  const { min, max } = GRID_HEIGHT_RANGE;
  const maxClassCount = Math.max(...columns.map(({ occurrences }) => occurrences.length));
  const rowsHeight = computeWeekLayout(schedule, columns).totalWeight * ROW_HEIGHT;
  return Math.round(Math.min(max, Math.max(min, rowsHeight, maxClassCount * getCellHeight(3))));
}

/** Lays out the timetable-only image, whose size follows the number of weeks, columns and rows. */
export function layOutImage(
  { name, schedule }: TimetableDraft,
  pages: PatternPage[],
  localizer: Localizer,
): ImageLayout {
  const pagesPerRow = pages.length > 2 ? 2 : 1;
  const frame = {
    x: MARGIN,
    y: MARGIN + TITLE_HEIGHT,
    width:
      pagesPerRow *
      (AXIS_WIDTH + Math.max(...pages.map(({ columns }) => columns.length), MIN_COLUMN_COUNT) * COLUMN_WIDTH),
    height: Math.ceil(pages.length / pagesPerRow) * Math.max(...pages.map((page) => getGridHeight(schedule, page))),
  };
  const size = { width: frame.width + 2 * MARGIN, height: frame.y + frame.height + MARGIN };
  const timetable = layOutGrid({
    schedule,
    pages,
    frame,
    showsTimes: true,
    showsLocations: true,
    localizer,
  });

  const weekName = pages.length === 1 ? describeRotationWeek(schedule, pages[0]!.rotationIndex, localizer) : null;
  const badge = weekName
    ? layOutWeekBadge(weekName, {
        x: size.width - MARGIN,
        anchor: 'end',
        centerY: (MARGIN + TITLE_HEIGHT) / 2,
      })
    : null;
  const titleX = MARGIN + TITLE_INSET;
  const titleWidth = (badge?.rect.x ?? size.width) - MARGIN - titleX;
  return {
    size,
    pixelSize: { width: size.width * PIXEL_RATIO, height: size.height * PIXEL_RATIO },
    title: layOutTitle(name, { x: titleX, y: MARGIN / 2, width: titleWidth, height: TITLE_HEIGHT }),
    timetable: badge ? { ...timetable, badges: [badge] } : timetable,
  };
}
