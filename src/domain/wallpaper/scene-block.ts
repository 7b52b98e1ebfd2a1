import { fitBlockText } from '@/domain/layout/block-text';
import type { FittedText } from '@/domain/layout/fit-text';
import type { FontWeight } from '@/domain/layout/measure-text';
import type { GridBlock } from '@/domain/layout/week-layout';

import { centerText, insetRect, type Rect, type TextLine } from './geometry';

/** `marker` is a short bar on the top edge, for themes whose blocks have no colour of their own. */
export type SceneBlock = { rect: Rect; marker: Rect; color: string; lines: TextLine[] };

const BLOCK_MARGIN = 1.25;
const TEXT_PADDING = { width: 2.5, height: 1.5 };
const MARKER_SIZE = { width: 18, height: 2.5 };

/** Positions a class inside the grid's `body`. Of its fields only the subject, room and colour are kept. */
export function layOutBlock({ session, left, top, width, height }: GridBlock, body: Rect, scale: number): SceneBlock {
  const cell = {
    x: body.x + left * body.width,
    y: body.y + top * body.height,
    width: width * body.width,
    height: height * body.height,
  };
  // A very short class gives up its margin before its colour.
  const rect = insetRect(cell, BLOCK_MARGIN * scale, Math.min(BLOCK_MARGIN * scale, cell.height / 8));
  const textBox = insetRect(rect, TEXT_PADDING.width * scale, TEXT_PADDING.height * scale);
  const { subject, location } = fitBlockText(session, textBox, scale);

  const subjectHeight = subject.lines.length * subject.lineHeight;
  const textTop = rect.y + (rect.height - subjectHeight - location.lines.length * location.lineHeight) / 2;
  const stackLines = ({ lines, fontSize, lineHeight }: FittedText, weight: FontWeight, y: number): TextLine[] =>
    lines.map((text, index) =>
      centerText({ text, fontSize, weight }, rect.x + rect.width / 2, y + (index + 0.5) * lineHeight),
    );
  const lines = [...stackLines(subject, 'bold', textTop), ...stackLines(location, 'medium', textTop + subjectHeight)];
  const marker = {
    x: rect.x + (rect.width - MARKER_SIZE.width * scale) / 2,
    y: rect.y,
    width: MARKER_SIZE.width * scale,
    height: Math.min(MARKER_SIZE.height * scale, rect.height),
  };
  return { rect, marker, color: session.color, lines };
}
