import { MIN_FONT_SIZE } from '@/domain/layout/block-text';
import { getRowLabel, type WeekLayout } from '@/domain/layout/week-layout';

import { positionText, type Rect, type TextLine, type TextRun } from './geometry';
import { getCellHeight } from './scene-block';
import { RULE_THICKNESS, type SceneClass, type SceneOptions } from './scene-timetable';

const NUMBER_FONT_SIZE = 11;
const LINE_HEIGHT = 13;
const MIN_LINE_HEIGHT = 11;

/** Rows print their times when each has two lines, and a day with other times has the space to print its own. */
export function canShowRowTimes({ rows, blocks }: WeekLayout, bodyHeight: number): boolean {
  const periodRows = rows.filter(({ kind }) => kind === 'period');
  return (
    periodRows.length > 0 &&
    periodRows.every(({ height }) => height * bodyHeight >= 2 * MIN_LINE_HEIGHT) &&
    blocks.every(
      ({ showsTime, occurrence, height }) =>
        !showsTime || !occurrence.periodSpan || height * bodyHeight >= getCellHeight(2),
    )
  );
}

/** An hour is labelled where it starts and a period at its centre. A label that would touch the previous one is left out. */
export function layOutRowLabels(
  { rows }: WeekLayout,
  axis: Rect,
  showsRowTimes: boolean,
  { localizer }: SceneOptions,
): { lines: TextLine[]; labelledMinutes: number[] } {
  const lines: TextLine[] = [];
  const labelledMinutes: number[] = [];
  let previousCenterY = -Infinity;
  for (const row of rows) {
    const { number, time } = getRowLabel(row, localizer);
    const runs: TextRun[] = [];
    if (number) runs.push({ text: number, fontSize: NUMBER_FONT_SIZE, weight: 'bold' });
    if (time && showsRowTimes) runs.push({ text: time, fontSize: MIN_FONT_SIZE, weight: 'medium' });

    const rowHeight = row.height * axis.height;
    const lineHeight = Math.max(MIN_LINE_HEIGHT, Math.min(LINE_HEIGHT, rowHeight / runs.length));
    const offset = Math.min(row.kind === 'hour' ? 2 : Infinity, (rowHeight - runs.length * lineHeight) / 2);
    const centerY = axis.y + row.top * axis.height + offset + lineHeight / 2;
    if (runs.length === 0 || centerY - previousCenterY < MIN_FONT_SIZE) continue;
    for (const [index, run] of runs.entries()) {
      previousCenterY = centerY + index * lineHeight;
      lines.push(
        positionText(
          { ...run, fontSize: Math.min(run.fontSize, lineHeight) },
          axis.x + axis.width / 2,
          previousCenterY,
        ),
      );
    }
    if (showsRowTimes) labelledMinutes.push(row.startMin);
  }
  return { lines, labelledMinutes };
}

/** Each hour starts with a line, and a break between hours is a band. They stop at each class, which may be translucent. */
export function layOutRules({ rows, columns }: WeekLayout, classes: SceneClass[], body: Rect): Rect[] {
  if (!rows.some(({ kind }) => kind === 'hour')) return [];
  const isCovered = ({ x, y, width, height }: Rect): boolean =>
    classes.some(({ rect }) => x < rect.x && rect.x < x + width && rect.y < y + height && y < rect.y + rect.height);
  return rows
    .flatMap((row) =>
      columns.map(({ left, width }) => ({
        x: body.x + left * body.width,
        y: body.y + row.top * body.height,
        width: width * body.width,
        height: row.kind === 'break' ? row.height * body.height : RULE_THICKNESS,
      })),
    )
    .filter((rule) => !isCovered(rule));
}
