import type { WidgetRect } from './snapshot-format';

const PRECISION = 10_000;

/** Rounds to four decimals, which is below one pixel on any widget and keeps the JSON short. */
export function roundFraction(fraction: number): number {
  return Math.round(fraction * PRECISION) / PRECISION;
}

export function roundRect({ left, top, width, height }: WidgetRect): WidgetRect {
  return {
    left: roundFraction(left),
    top: roundFraction(top),
    width: roundFraction(width),
    height: roundFraction(height),
  };
}
