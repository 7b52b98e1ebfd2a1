import { getBlockTextColor, getContrastRatio, MIN_TEXT_CONTRAST } from '@/domain/layout/color';

import type { ThemeName } from './config';
import { buildRectsPath, type Rect } from './geometry';
import { BIG_TEXT_PALETTES } from './palettes/big-text';
import { FLAT_PALETTES } from './palettes/flat';
import { GLASS_PALETTES } from './palettes/glass';
import { MONO_PALETTES } from './palettes/mono';
import { type CardPalette, getClassTone, type Palette } from './palettes/palette';
import { PASTEL_PALETTES } from './palettes/pastel';

/** `maxTintOpacity` is that of glass at full strength over a palette's background. The order of `palettes` is stored. */
type Theme = { blockRadius: number; maxTintOpacity: number; palettes: Palette[] };

export const THEMES = {
  glass: { blockRadius: 9, maxTintOpacity: 0.52, palettes: GLASS_PALETTES },
  flat: { blockRadius: 6, maxTintOpacity: 0.92, palettes: FLAT_PALETTES },
  mono: { blockRadius: 3, maxTintOpacity: 0.92, palettes: MONO_PALETTES },
  pastel: { blockRadius: 13, maxTintOpacity: 0.92, palettes: PASTEL_PALETTES },
  bigText: { blockRadius: 9, maxTintOpacity: 0.74, palettes: BIG_TEXT_PALETTES },
} satisfies Record<ThemeName, Theme>;

export const DEFAULT_CARD_BORDER_COLOR = 'rgba(255, 255, 255, 0.18)';

export function getPalette(theme: ThemeName, paletteIndex: number): (typeof THEMES)[ThemeName]['palettes'][number] {
  return THEMES[theme].palettes[paletteIndex]!;
}

/** An opaque block gets a text colour of its own unless it is a plain one on which the palette's is legible. */
export function getBlockColors(palette: CardPalette, classColor: string): { fill: string; textColor: string } {
  const { blocks, textColor } = palette;
  const fill = blocks.fill ?? getClassTone(palette, classColor);
  const keepsTextColor =
    blocks.fillOpacity < 1 || (blocks.fill && getContrastRatio(fill, textColor) >= MIN_TEXT_CONTRAST);
  return { fill, textColor: keepsTextColor ? textColor : getBlockTextColor(fill) };
}

/** A small block gets smaller corners, so that they stay clear of its text. */
export function buildBlocksPath(rects: readonly Rect[], radius: number): string {
  return buildRectsPath(rects, ({ width, height }) => Math.min(radius, width / 5, height / 4));
}
