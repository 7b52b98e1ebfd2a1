import { measureText } from '@/domain/layout/measure-text';

import { centerText, type Rect, type TextLine } from './geometry';

export type WeekBadge = { rect: Rect; line: TextLine };

type BadgeOptions = { right: number; centerY: number; scale: number };

export const BADGE_HEIGHT = 20;
const FONT_SIZE = 11;
const PADDING = 10;

/** Lays out the pill that says which of the two weeks an image shows. */
export function layOutWeekBadge(text: string, { right, centerY, scale }: BadgeOptions): WeekBadge {
  const width = (measureText(text, 'bold') * FONT_SIZE + 2 * PADDING) * scale;
  const height = BADGE_HEIGHT * scale;
  return {
    rect: { x: right - width, y: centerY - height / 2, width, height },
    line: centerText({ text, fontSize: FONT_SIZE * scale, weight: 'bold' }, right - width / 2, centerY),
  };
}
