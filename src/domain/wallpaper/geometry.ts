import type { Size } from '@/domain/layout/fit-text';
import type { FontWeight } from '@/domain/layout/measure-text';

export type Rect = Size & { x: number; y: number };

/** One line of text. `x` is its horizontal centre and `y` is its baseline. */
export type TextLine = { text: string; fontSize: number; weight: FontWeight; x: number; y: number };

/** Pretendard's cap height in ems. */
export const CAP_HEIGHT = 0.71;

export function insetRect({ x, y, width, height }: Rect, insetX: number, insetY = insetX): Rect {
  return { x: x + insetX, y: y + insetY, width: width - 2 * insetX, height: height - 2 * insetY };
}

/** Computes the baseline here, because SVG baseline alignment differs between iOS, Android and browsers. */
export function centerText(
  { text, fontSize, weight }: Omit<TextLine, 'x' | 'y'>,
  centerX: number,
  centerY: number,
): TextLine {
  return { text, fontSize, weight, x: centerX, y: centerY + (fontSize * CAP_HEIGHT) / 2 };
}
