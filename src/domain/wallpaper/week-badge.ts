import { measureText } from '@/domain/layout/measure-text';

import { positionText, type Rect, type TextLine } from './geometry';

export type WeekBadge = { rect: Rect; line: TextLine };

type BadgeOptions = { x: number; anchor: TextLine['anchor']; centerY: number };

export const BADGE_HEIGHT = 17;
const FONT_SIZE = 11;
const PADDING = 9;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

/** Lays out the pill that names a week of a rotation. A single letter gets a circle. */
export function layOutWeekBadge(text: string, { x, anchor, centerY }: BadgeOptions): WeekBadge {
  const height = BADGE_HEIGHT;
  const width = text.length === 1 ? height : measureText(text, 'bold') * FONT_SIZE + 2 * PADDING;
  const rect = { x: x - width * ANCHOR_FRACTIONS[anchor], y: centerY - height / 2, width, height };
  return {
    rect,
    line: positionText({ text, fontSize: FONT_SIZE, weight: 'bold' }, rect.x + width / 2, centerY),
  };
}
