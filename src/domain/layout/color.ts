import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { memoize } from '@/domain/common/memoize';

extend([a11yPlugin]);

/** The class colours, in the order given to new subjects. */
export const CLASS_PALETTE = {
  blue: '#86CBFA',
  coral: '#FF9A90',
  mint: '#6FDED3',
  orange: '#FFB873',
  violet: '#C3ABFF',
  lime: '#C6E375',
  pink: '#FFA8D0',
  yellow: '#FFDA66',
  indigo: '#A0B2FF',
  green: '#86DFA4',
  sand: '#E0C3A1',
  grey: '#B9C4D1',
} as const;

export const CLASS_COLORS: readonly string[] = Object.values(CLASS_PALETTE);

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';
export const MIN_TEXT_CONTRAST = 4.5;

/** Returns `overlay` composited over `base` in sRGB, where `opacity` is between 0 and 1. */
export function mixColors(base: string, overlay: string, opacity: number): string {
  const from = colord(base).toRgb();
  const to = colord(overlay).toRgb();
  const mixChannel = (channel: 'r' | 'g' | 'b'): number => from[channel] + (to[channel] - from[channel]) * opacity;
  return colord({ r: mixChannel('r'), g: mixChannel('g'), b: mixChannel('b') }).toHex();
}

/** Returns the WCAG contrast ratio, between 1 and 21. */
export function getContrastRatio(first: string, second: string): number {
  return colord(first).contrast(second);
}

/** Returns a text colour with a contrast ratio of at least 4.5 on any `fill`. */
export const getBlockTextColor = memoize((fill: string): string => {
  const candidates = [mixColors(fill, BLACK, 0.8), WHITE];
  return candidates.find((color) => getContrastRatio(fill, color) >= MIN_TEXT_CONTRAST) ?? BLACK;
});
