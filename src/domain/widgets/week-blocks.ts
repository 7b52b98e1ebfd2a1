import { listSubjects } from '@/domain/layout/block-text';
import { CLASS_PALETTE, getBlockTextColor } from '@/domain/layout/color';
import type { DatedColumn } from '@/domain/layout/dated-week';
import { type DayOffPanel, listDayOffPanels } from '@/domain/layout/day-off-panels';
import { type FittedText, fitText, LINE_HEIGHT_RATIO, type Size } from '@/domain/layout/fit-text';
import { measureText } from '@/domain/layout/measure-text';
import { enlargeShortBlocks } from '@/domain/layout/short-blocks';
import { computeWeekLayout, getBlockCaption, type GridBlock } from '@/domain/layout/week-layout';
import type { Occurrence, Schedule } from '@/domain/schedule/types';
import { describeClosure } from '@/domain/text/day-text';
import type { Localizer } from '@/domain/text/localizer';
import { listOccurrenceTags } from '@/domain/text/occurrence-text';
import { getWeekday } from '@/domain/time/date';
import { getEndMin } from '@/domain/time/minutes';

import { roundRect } from './fraction';
import type { WidgetBlock, WidgetRect } from './snapshot-format';

/** The week's body in the large widget of a 6.1-inch iPhone, below columns with a caption, in points. */
export const WEEK_BODY_SIZE = { width: 308, height: 266 };
/** The part of a block's width and height that its margins and padding take. */
export const BLOCK_INSET = { width: 6, height: 2.5 };
export const MIN_BLOCK_FONT_SIZE = 9;
export const BLOCK_LINE_HEIGHT = MIN_BLOCK_FONT_SIZE * LINE_HEIGHT_RATIO;

const MIN_BLOCK_HEIGHT = 15;

const STYLES: Record<Occurrence['status'], WidgetBlock['style']> = {
  usual: 'filled',
  changed: 'filled',
  added: 'filled',
  cancelled: 'cancelled',
  suspended: 'muted',
};

function fitTitle(title: string, { width, height }: Size, peerTexts: readonly string[]): FittedText {
  const fontSize = MIN_BLOCK_FONT_SIZE;
  return fitText(title, { width, height, maxFontSize: fontSize, minFontSize: fontSize, weight: 'bold', peerTexts });
}

/** A widget can wrap and shrink text, but it would cut two subjects with the same beginning to the same text. */
function getShortTitle(title: string, { lines }: FittedText): string {
  return lines.join(' ') === title ? '' : lines.join('\n');
}

/** Keeps `caption` only when it fits whole and `title` stays whole below it. */
function fitTexts(
  title: string,
  caption: string,
  rect: WidgetRect,
  peerTexts: readonly string[],
): Pick<WidgetBlock, 'title' | 'shortTitle' | 'caption'> {
  const width = rect.width * WEEK_BODY_SIZE.width - BLOCK_INSET.width;
  const height = rect.height * WEEK_BODY_SIZE.height - BLOCK_INSET.height;
  if (caption !== '' && measureText(caption, 'medium') * MIN_BLOCK_FONT_SIZE <= width) {
    const fitted = fitTitle(title, { width, height: height - BLOCK_LINE_HEIGHT }, peerTexts);
    if (!fitted.isTruncated) return { title, shortTitle: getShortTitle(title, fitted), caption };
  }
  return { title, shortTitle: getShortTitle(title, fitTitle(title, { width, height }, peerTexts)), caption: '' };
}

function buildClassBlock(
  block: GridBlock,
  { day }: DatedColumn,
  subjects: readonly string[],
  localizer: Localizer,
): WidgetBlock {
  const { occurrence } = block;
  const { startMin, status, subject, color, dateNote } = occurrence;
  const style = STYLES[status];
  const tagText = style === 'muted' ? undefined : listOccurrenceTags(occurrence, localizer)[0];
  const texts = fitTexts(subject, tagText ?? getBlockCaption(block, localizer), block, subjects);
  const hasHiddenTag = tagText !== undefined && texts.caption === '';
  return {
    weekday: getWeekday(day.date),
    startMin,
    endMin: getEndMin(occurrence),
    style,
    ...texts,
    isMarked: style === 'filled' && (hasHiddenTag || dateNote !== ''),
    color,
    textColor: getBlockTextColor(color),
    ...roundRect(block),
  };
}

function buildDayOffBlock({ closure, dates, labelRect }: DayOffPanel, localizer: Localizer): WidgetBlock {
  return {
    weekday: getWeekday(dates[0]!),
    startMin: 0,
    endMin: 0,
    style: 'muted',
    ...fitTexts(describeClosure(closure, localizer), '', labelRect, []),
    isMarked: false,
    color: CLASS_PALETTE.grey,
    textColor: getBlockTextColor(CLASS_PALETTE.grey),
    ...roundRect(labelRect),
  };
}

/** Returns a block for each class of `columns`, and one for each run of days off. */
export function listWeekBlocks(schedule: Schedule, columns: DatedColumn[], localizer: Localizer): WidgetBlock[] {
  const minHeight = MIN_BLOCK_HEIGHT / WEEK_BODY_SIZE.height;
  const layout = enlargeShortBlocks(computeWeekLayout(schedule, columns), minHeight);
  const subjects = listSubjects(layout.blocks);
  const dayOffBlocks = listDayOffPanels(layout)
    .filter(({ labelRect }) => labelRect.height >= minHeight)
    .map((panel) => buildDayOffBlock(panel, localizer));
  return [
    ...dayOffBlocks,
    ...layout.blocks.map((block) => buildClassBlock(block, columns[block.columnIndex]!, subjects, localizer)),
  ];
}
