import type { Size } from '@/domain/layout/fit-text';
import type { FontWeight } from '@/domain/layout/measure-text';

export type Rect = Size & { x: number; y: number };
export type RoundedRect = Rect & { rx: number };

export type TextRun = { text: string; fontSize: number; weight: FontWeight };

/** One line of text. `x` is the position of its `anchor` and `y` is its baseline. */
export type TextLine = TextRun & { anchor: 'start' | 'middle' | 'end'; x: number; y: number };

/** Pretendard's cap height in ems. */
export const CAP_HEIGHT = 0.71;

export function insetRect({ x, y, width, height }: Rect, insetX: number, insetY = insetX): Rect {
  return { x: x + insetX, y: y + insetY, width: width - 2 * insetX, height: height - 2 * insetY };
}

/** Computes the baseline here, because SVG baseline alignment differs between iOS, Android and browsers. */
export function positionText(
  { text, fontSize, weight }: TextRun,
  x: number,
  centerY: number,
  anchor: TextLine['anchor'] = 'middle',
): TextLine {
  return { text, fontSize, weight, anchor, x, y: centerY + (fontSize * CAP_HEIGHT) / 2 };
}

/** Returns SVG path data. One path for many rectangles is one native view instead of many. */
export function buildRectsPath(rects: readonly Rect[], getRadius: (rect: Rect) => number = () => 0): string {
  return rects
    .map((rect) => {
      const radius = getRadius(rect);
      const width = rect.width - 2 * radius;
      const height = rect.height - 2 * radius;
      const buildArc = (signX: number, signY: number): string =>
        radius > 0 ? `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}` : '';
      return `M${rect.x + radius} ${rect.y}h${width}${buildArc(1, 1)}v${height}${buildArc(-1, 1)}h${-width}${buildArc(-1, -1)}v${-height}${buildArc(1, -1)}z`;
    })
    .join('');
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
