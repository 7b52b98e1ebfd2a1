import { getRowLabel, type GridRow, type WeekLayout } from '@/domain/layout/week-layout';
import type { Localizer } from '@/domain/text/localizer';
import type { PatternColumn, Schedule } from '@/domain/schedule/types';
import { describePatternColumn } from '@/domain/text/rotation-text';

import { centerText, type Rect, type TextLine } from './geometry';
import { layOutBlocks, type SceneBlock } from './scene-block';

/** A week in absolute coordinates, ready to draw. `scale` multiplies the sizes that suit a phone. */
export type SceneGrid = { scale: number; labels: TextLine[]; rules: Rect[]; blocks: SceneBlock[] };

type GridOptions = { schedule: Schedule; frame: Rect; scale: number; showsPeriodTimes: boolean; localizer: Localizer };

const HEADER_HEIGHT = 26;
const NUMBER_AXIS_WIDTH = 20;
const TIME_AXIS_WIDTH = 34;
const WEEKDAY_FONT_SIZE = 12;
const NUMBER_FONT_SIZE = 11;
const TIME_FONT_SIZE = 10;
const AXIS_LINE_HEIGHT = 13;
const RULE_THICKNESS = 0.6;

/** An hour is labelled where it starts and a period at its centre. A time is left out before a number is. */
function layOutRowLabel(row: GridRow, axis: Rect, { scale, showsPeriodTimes, localizer }: GridOptions): TextLine[] {
  const { number, time } = getRowLabel(row, localizer);
  const rowHeight = row.height * axis.height;
  const lineHeight = Math.min(AXIS_LINE_HEIGHT * scale, rowHeight);
  const runs: Omit<TextLine, 'x' | 'y'>[] = [];
  if (number) runs.push({ text: number, fontSize: Math.min(NUMBER_FONT_SIZE * scale, rowHeight), weight: 'bold' });
  if (time && (!number || (showsPeriodTimes && rowHeight >= 2 * lineHeight)))
    runs.push({ text: time, fontSize: Math.min(TIME_FONT_SIZE * scale, rowHeight), weight: 'medium' });

  const freeHeight = rowHeight - runs.length * lineHeight;
  const offset = row.kind === 'hour' ? Math.min(2 * scale, freeHeight / 2) : freeHeight / 2;
  const top = axis.y + row.top * axis.height + offset;
  return runs.map((run, index) => centerText(run, axis.x + axis.width / 2, top + (index + 0.5) * lineHeight));
}

/** An hour starts with a line, which stops at each class so that it cannot show through. A break is a band. */
function layOutRules(row: GridRow, { columns, blocks }: WeekLayout, body: Rect): Rect[] {
  const y = body.y + row.top * body.height;
  if (row.kind === 'break') return [{ ...body, y, height: row.height * body.height }];
  if (row.kind !== 'hour') return [];
  const crossingBlocks = blocks.filter(({ top, height }) => top < row.top && row.top < top + height);
  return columns
    .filter((_, index) => !crossingBlocks.some(({ columnIndex }) => columnIndex === index))
    .map(({ left, width }) => ({
      x: body.x + left * body.width,
      y,
      width: width * body.width,
      height: RULE_THICKNESS,
    }));
}

/** Positions the axes and blocks of `week` inside `options.frame`. */
export function layOutGrid(week: WeekLayout<PatternColumn>, options: GridOptions): SceneGrid {
  const { frame, scale, showsPeriodTimes, localizer } = options;
  const hasTimes = week.rows.some(({ kind }) => kind === 'extra' || (kind === 'period' && showsPeriodTimes));
  const axisWidth = (hasTimes ? TIME_AXIS_WIDTH : NUMBER_AXIS_WIDTH) * scale;
  const headerHeight = HEADER_HEIGHT * scale;
  const body = {
    x: frame.x + axisWidth,
    y: frame.y + headerHeight,
    width: frame.width - axisWidth,
    height: frame.height - headerHeight,
  };
  const axis = { ...body, x: frame.x, width: axisWidth - 3 * scale };

  const weekdayLabels = week.columns.map(({ left, width, ...column }) =>
    centerText(
      {
        text: describePatternColumn(options.schedule, column, 'short', localizer),
        fontSize: WEEKDAY_FONT_SIZE * scale,
        weight: 'bold',
      },
      body.x + (left + width / 2) * body.width,
      frame.y + headerHeight * 0.45,
    ),
  );
  return {
    scale,
    labels: [...weekdayLabels, ...week.rows.flatMap((row) => layOutRowLabel(row, axis, options))],
    rules: week.rows.flatMap((row) => layOutRules(row, week, body)),
    blocks: layOutBlocks(week.blocks, body, scale),
  };
}
