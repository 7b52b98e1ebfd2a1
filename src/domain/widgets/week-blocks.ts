import { listSubjects } from '@/domain/layout/block-text';
import { CLASS_PALETTE, getBlockTextColor } from '@/domain/layout/color';
import type { DatedColumn } from '@/domain/layout/dated-week';
import { fitText, LINE_HEIGHT_RATIO, type Size } from '@/domain/layout/fit-text';
import { enlargeShortBlocks } from '@/domain/layout/short-blocks';
import { computeWeekLayout, getBlockCaption, type GridBlock, type GridColumn } from '@/domain/layout/week-layout';
import type { Occurrence, Schedule } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';
import { listOccurrenceTags } from '@/domain/text/occurrence-text';
import { getWeekday } from '@/domain/time/date';
import { getEndMin } from '@/domain/time/minutes';

import { roundRect } from './fraction';
import type { WidgetBlock } from './snapshot-format';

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

/** A widget can wrap and shrink text, but it would cut two subjects with the same beginning to the same text. */
function getShortTitle(title: string, box: Size, peerTexts: readonly string[]): string {
  const fontSizes = { maxFontSize: MIN_BLOCK_FONT_SIZE, minFontSize: MIN_BLOCK_FONT_SIZE };
  const { lines } = fitText(title, { ...box, ...fontSizes, weight: 'bold', peerTexts });
  return lines.join(' ') === title ? '' : lines.join('\n');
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
  const width = block.width * WEEK_BODY_SIZE.width - BLOCK_INSET.width;
  const height = block.height * WEEK_BODY_SIZE.height - BLOCK_INSET.height;
  const caption = height >= 2 * BLOCK_LINE_HEIGHT ? (tagText ?? getBlockCaption(block, localizer)) : '';
  return {
    weekday: getWeekday(day.date),
    startMin,
    endMin: getEndMin(occurrence),
    style,
    title: subject,
    shortTitle: getShortTitle(subject, { width, height: caption ? height - BLOCK_LINE_HEIGHT : height }, subjects),
    caption,
    isMarked: style === 'filled' && (tagText !== undefined || dateNote !== ''),
    color,
    textColor: getBlockTextColor(color),
    ...roundRect(block),
  };
}

function buildDayOffBlock({ day, left, width }: GridColumn<DatedColumn>, name: string): WidgetBlock {
  const box = { width: width * WEEK_BODY_SIZE.width - BLOCK_INSET.width, height: WEEK_BODY_SIZE.height };
  return {
    weekday: getWeekday(day.date),
    startMin: 0,
    endMin: 0,
    style: 'muted',
    title: name,
    shortTitle: getShortTitle(name, box, []),
    caption: '',
    isMarked: false,
    color: CLASS_PALETTE.grey,
    textColor: getBlockTextColor(CLASS_PALETTE.grey),
    ...roundRect({ left, top: 0, width, height: 1 }),
  };
}

/** Returns a block for each class of `columns`, and one that fills each closed column without any. */
export function listWeekBlocks(schedule: Schedule, columns: DatedColumn[], localizer: Localizer): WidgetBlock[] {
  const layout = enlargeShortBlocks(computeWeekLayout(schedule, columns), MIN_BLOCK_HEIGHT / WEEK_BODY_SIZE.height);
  const subjects = listSubjects(layout.blocks);
  const dayOffBlocks = layout.columns.flatMap((column) => {
    const { closure } = column.day;
    if (!closure || column.occurrences.length > 0) return [];
    return buildDayOffBlock(column, closure.name || localizer.translate('week.noSchool'));
  });
  return [
    ...dayOffBlocks,
    ...layout.blocks.map((block) => buildClassBlock(block, columns[block.columnIndex]!, subjects, localizer)),
  ];
}
