import type { Occurrence } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';

import { type BlockText, fitBlockText, MIN_FONT_SIZE, MIN_LINE_HEIGHT } from './block-text';
import { getBlockTextColor, mixColors } from './color';
import type { FittedText, Size } from './fit-text';
import { enlargeShortBlocks } from './short-blocks';
import { getBlockCaption, type GridBlock, type WeekLayout } from './week-layout';

/** An icon in the top right corner of a block. */
export type BlockMark = 'test' | 'changed' | 'added' | 'note';

/** What the app and the viewer draw in a block. `padding` keeps the text clear of `marks`. */
export type BlockContent = BlockText & {
  /** The text of the pill below the location. A block that is too small for it has the `test` mark instead. */
  testLabel: FittedText | null;
  marks: BlockMark[];
  padding: { top: number; right: number };
  isLocationChanged: boolean;
};

type BlockContext = { gridSize: Size; subjects?: readonly string[]; fontScale: number; localizer: Localizer };

export const BLOCK_MARGIN = 1.5;
export const MARK_SIZE = 11;
const TEST_PILL_HEIGHT = 14;
const TEST_LABEL_METRICS = { fontSize: MIN_FONT_SIZE, lineHeight: 13, isTruncated: false };
/** Less than `MARK_SIZE`, because an icon and a line of text both have empty edges. */
const MARK_ROW_HEIGHT = 9;
const TEXT_PADDING = 2;
const MIN_TEST_PILL_WIDTH = 32;
/** Columns of at least this width, as on a tablet, get larger text. */
const WIDE_COLUMN_WIDTH = 110;
const WIDE_COLUMN_FONT_SCALE = 1.25;
/** The width in points of a typical word at font scale 1. */
const TYPICAL_WORD_WIDTH = 42;
const FADED_OPACITY = 0.3;

/** Returns the blocks of `layout`, each with a line for its subject and, where time is empty, one for its location. */
export function listLegibleBlocks(layout: WeekLayout, gridHeight: number): GridBlock[] {
  const getHeight = (lineCount: number): number =>
    (lineCount * MIN_LINE_HEIGHT + 2 * BLOCK_MARGIN + TEXT_PADDING) / gridHeight;
  return enlargeShortBlocks(layout, getHeight(1), ({ occurrence }) => getHeight(occurrence.location ? 2 : 1)).blocks;
}

/** Stops growing once a typical word fills the column, so that short subjects stay close to the others in font size. */
function getBlockFontScale(userFontScale: number, textWidth: number): number {
  const fontScale = userFontScale * (textWidth >= WIDE_COLUMN_WIDTH ? WIDE_COLUMN_FONT_SCALE : 1);
  return Math.min(fontScale, Math.max(1, textWidth / TYPICAL_WORD_WIDTH));
}

function listMarks({ status, isTest, dateNote }: Occurrence): BlockMark[] {
  if (status === 'cancelled') return [];
  const hasMark = { test: isTest, note: dateNote !== '', changed: status === 'changed', added: status === 'added' };
  return (['test', 'note', 'changed', 'added'] as const).filter((mark) => hasMark[mark]);
}

/** The pill and the marks take height while two lines of text remain. The subject's line outranks them all. */
function arrangeMarks(
  occurrence: Occurrence,
  box: Size,
): Pick<BlockContent, 'marks' | 'padding'> & { pillHeight: number } {
  const marks = listMarks(occurrence);
  const otherMarks = marks.filter((mark) => mark !== 'test');
  const spareHeight = box.height - 2 * MIN_LINE_HEIGHT;
  const top = otherMarks.length > 0 ? MARK_ROW_HEIGHT : 0;
  if (marks.includes('test') && spareHeight >= TEST_PILL_HEIGHT + top && box.width >= MIN_TEST_PILL_WIDTH)
    return { marks: otherMarks, padding: { top, right: 0 }, pillHeight: TEST_PILL_HEIGHT };
  if (marks.length > 0 && spareHeight < MARK_ROW_HEIGHT && box.width >= TYPICAL_WORD_WIDTH + MARK_SIZE)
    return { marks: marks.slice(0, 1), padding: { top: 0, right: MARK_SIZE }, pillHeight: 0 };
  if (marks.length > 0 && box.height >= MIN_LINE_HEIGHT + MARK_ROW_HEIGHT)
    return { marks, padding: { top: MARK_ROW_HEIGHT, right: 0 }, pillHeight: 0 };
  return { marks: [], padding: { top: 0, right: 0 }, pillHeight: 0 };
}

/** Returns true for a clock time that holds on this date alone, which the reader cannot know from other weeks. */
function hasOneDateTime({ status, periodSpan, startMin, usual }: Occurrence): boolean {
  return periodSpan === null && (status === 'added' || (usual !== null && usual.startMin !== startMin));
}

export function fitBlockContent(
  block: GridBlock,
  { gridSize, subjects, fontScale, localizer }: BlockContext,
): BlockContent {
  const { subject, location, status, usual } = block.occurrence;
  const box = {
    width: block.width * gridSize.width - 2 * (BLOCK_MARGIN + TEXT_PADDING),
    height: block.height * gridSize.height - 2 * BLOCK_MARGIN - TEXT_PADDING,
  };
  const { marks, padding, pillHeight } = arrangeMarks(block.occurrence, box);
  const showsTime = block.showsTime || hasOneDateTime(block.occurrence);
  const text = fitBlockText(
    { subject, location: status === 'cancelled' ? localizer.translate('week.tags.cancelled') : location },
    { width: box.width - padding.right, height: box.height - padding.top - pillHeight },
    getBlockFontScale(fontScale, box.width),
    { caption: getBlockCaption({ ...block, showsTime }, localizer), subjects },
  );
  return {
    ...text,
    testLabel: pillHeight > 0 ? { ...TEST_LABEL_METRICS, lines: [localizer.translate('week.tags.test')] } : null,
    marks,
    padding,
    isLocationChanged: usual !== null && usual.location !== location,
  };
}

/** A cancelled class has the page's colours, and a suspended one fades towards them. */
export function getBlockColors(
  { status, color }: Occurrence,
  page: { background: string; textSecondary: string },
): { fill: string; text: string } {
  if (status === 'cancelled') return { fill: page.background, text: page.textSecondary };
  const fill = status === 'suspended' ? mixColors(page.background, color, FADED_OPACITY) : color;
  return { fill, text: getBlockTextColor(fill) };
}
