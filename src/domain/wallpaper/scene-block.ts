import { fitBlockText } from '@/domain/layout/block-text';
import type { FittedText } from '@/domain/layout/fit-text';
import { type FontWeight, measureText } from '@/domain/layout/measure-text';
import type { GridBlock } from '@/domain/layout/week-layout';

import { centerText, insetRect, type Rect, type TextLine } from './geometry';

/** `marker` is a short bar above the text, for themes whose blocks have no colour of their own. */
export type SceneBlock = { rect: Rect; marker: Rect; color: string; lines: TextLine[] };

const BLOCK_MARGIN = 1.25;
const TEXT_PADDING = { width: 2.5, height: 1.5 };
/** The narrow columns of a seven-day week need their width for text. */
const MAX_PADDING_FRACTION = 0.035;
/** Larger text, and the least size of a cell that holds it: a width per em of the subject, and a height. */
const LARGE_TEXT = { fontScale: 1.2, widthPerEm: 16, minHeight: 46 };
const MARKER_INSET = 3;
const MARKER_SIZE = { width: 18, height: 2.5 };

function layOutBlock(
  { occurrence, left, top, width, height }: GridBlock,
  body: Rect,
  scale: number,
  fontScale: number,
): SceneBlock {
  const cell = {
    x: body.x + left * body.width,
    y: body.y + top * body.height,
    width: width * body.width,
    height: height * body.height,
  };
  // A very short class gives up its margin before its colour.
  const rect = insetRect(cell, BLOCK_MARGIN * scale, Math.min(BLOCK_MARGIN * scale, cell.height / 8));
  const paddingX = Math.min(TEXT_PADDING.width * scale, rect.width * MAX_PADDING_FRACTION);
  const textBox = insetRect(rect, paddingX, TEXT_PADDING.height * scale);
  const { subject, location } = fitBlockText(occurrence, textBox, fontScale);

  const subjectHeight = subject.lines.length * subject.lineHeight;
  const textTop = rect.y + (rect.height - subjectHeight - location.lines.length * location.lineHeight) / 2;
  const stackLines = ({ lines, fontSize, lineHeight }: FittedText, weight: FontWeight, y: number): TextLine[] =>
    lines.map((text, index) =>
      centerText({ text, fontSize, weight }, rect.x + rect.width / 2, y + (index + 0.5) * lineHeight),
    );
  const lines = [...stackLines(subject, 'bold', textTop), ...stackLines(location, 'medium', textTop + subjectHeight)];
  const marker = {
    x: rect.x + (rect.width - MARKER_SIZE.width * scale) / 2,
    // The marker moves up to the block's edge when the text needs the space.
    y: rect.y + Math.max(0, Math.min(MARKER_INSET * scale, textTop - rect.y - MARKER_SIZE.height * scale)),
    width: MARKER_SIZE.width * scale,
    height: Math.min(MARKER_SIZE.height * scale, rect.height),
  };
  return { rect, marker, color: occurrence.color, lines };
}

/**
 * Positions classes inside the grid's `body`. Of a class only the subject, room and colour are kept. When every subject
 * is short, as with abbreviations, all text is set larger.
 */
export function layOutBlocks(blocks: GridBlock[], body: Rect, scale: number): SceneBlock[] {
  const fitsLargeText = blocks.every(
    ({ occurrence, width, height }) =>
      height * body.height >= LARGE_TEXT.minHeight * scale &&
      width * body.width >= measureText(occurrence.subject, 'bold') * LARGE_TEXT.widthPerEm * scale,
  );
  return blocks.map((block) => layOutBlock(block, body, scale, fitsLargeText ? scale * LARGE_TEXT.fontScale : scale));
}
