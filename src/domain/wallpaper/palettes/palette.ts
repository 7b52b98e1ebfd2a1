import { colord } from 'colord';

import { memoize } from '@/domain/common/memoize';
import { CLASS_COLORS } from '@/domain/layout/color';
import type { PatternName } from '@/domain/wallpaper/patterns';

/** `x` and `y` are fractions of the screen's width and height, and `radius` is a fraction of its longer side. */
type BackgroundCircle = { x: number; y: number; radius: number; color: string };

/** Without `fill`, a block has the tone of its class. */
type BlockPaint = { fill?: string; fillOpacity: number; borderColor?: string; hasMarker?: boolean };

/** The colours of a timetable and of the card below it. */
export type CardPalette = {
  /** The colour of a flat card. */
  cardColor: string;
  textColor: string;
  blocks: BlockPaint;
  /** Without it, each class keeps its own colour. */
  getTone?: (classColor: string) => string;
};

export type Palette<Name extends string = string> = CardPalette & {
  name: Name;
  swatchColors: [string, string];
  backgroundColor: string;
  /** Circles that fade out from their centre. */
  glows?: BackgroundCircle[];
  /** Circles with a sharp edge, drawn above the glows. They fade out from top to bottom. */
  discs?: BackgroundCircle[];
  pattern?: { name: PatternName; color: string; opacity: number };
  /** The colour of glass over the background, when it is not `cardColor`. */
  tintColor?: string;
  /** The colour of glass over a photo, when it is not `cardColor`. */
  photoTintColor?: string;
  cardBorderColor?: string;
  /** The colour of big text, and of the clock in the preview. */
  displayColor: string;
};

export const SOLID_BLOCKS: BlockPaint = { fillOpacity: 1 };

/** Keeps the names as literal types, which the translation keys need. */
export function definePalettes<Name extends string>(palettes: Palette<Name>[]): Palette<Name>[] {
  return palettes;
}

/** A colour from a link or a file stands for the class colour with the nearest hue. */
const findClassColorIndex = memoize((color: string): number => {
  const distances = CLASS_COLORS.map((classColor) => {
    const difference = Math.abs(colord(classColor).hue() - colord(color).hue());
    return Math.min(difference, 360 - difference);
  });
  return distances.indexOf(Math.min(...distances));
});

/** Maps the class colours to `tones` in turn, so that subjects that were added one after another differ. */
export function cycleTones(...tones: string[]): (classColor: string) => string {
  return (classColor) => tones[findClassColorIndex(classColor) % tones.length]!;
}

export function getClassTone({ getTone }: CardPalette, classColor: string): string {
  return getTone?.(classColor) ?? classColor;
}
