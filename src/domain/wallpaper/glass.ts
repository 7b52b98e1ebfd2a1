import { memoizeByIdentity } from '@/domain/common/memoize';
import { BLACK, CLASS_COLORS, getContrastRatio, mixColors, WHITE } from '@/domain/layout/color';

import { DEFAULT_STRENGTH, type ThemeName, type ThemeSettings } from './config';
import { getGrainOpacity } from './grain';
import type { Palette } from './palettes/palette';
import { getBlockColors, getPalette, THEMES } from './themes';

export type Glass = {
  /** The standard deviation of the blur in points. It is 0 for clear glass. */
  blurRadius: number;
  tintColor: string;
  tintOpacity: number;
  /** The opacities of a second layer of `tintColor`, behind the text on the card and behind each block. */
  panelScrimOpacity: number;
  blockScrimOpacity: number;
  /** The opacity of the diagonal reflection on clear glass. */
  reflectionOpacity: number;
};

const BLUR_RADIUS_RANGE = { min: 2, max: 26 };
/** The tint's opacity at strength 0, as a fraction of its opacity at strength 100. */
const MIN_TINT_FRACTION = { frosted: 0.3, clear: 0.15 };
const MAX_PHOTO_TINT_OPACITY = { frosted: 0.82, clear: 0.9 };
const REFLECTION_OPACITY_RANGE = { min: 0.02, max: 0.16 };
/** Above 4.5 and 3, to leave a margin for each renderer's rounding. */
const TARGET_CONTRAST = { text: 4.7, headline: 3.2 };
const OPACITY_PRECISION = 0.01;
/** The opacity of the lines of big text that are behind glass or on a flat card. */
export const COVERED_TEXT_OPACITY = { glass: 0.6, glassOverPhoto: 0.85, flat: 0.14 };

function interpolateRange({ min, max }: { min: number; max: number }, percent: number): number {
  return min + ((max - min) * percent) / 100;
}

/** Bisects for the least opacity at which `getColor` contrasts enough with `textColor`. */
function findMinOpacity(
  getColor: (opacity: number) => string,
  textColor: string,
  contrast = TARGET_CONTRAST.text,
): number {
  const isLegible = (opacity: number): boolean => getContrastRatio(getColor(opacity), textColor) >= contrast;
  const range = { min: 0, max: isLegible(0) ? 0 : 1 };
  while (range.max - range.min > OPACITY_PRECISION) {
    const opacity = (range.min + range.max) / 2;
    range[isLegible(opacity) ? 'max' : 'min'] = opacity;
  }
  return range.max;
}

function findNearestInLuminance(colors: string[], targetColor: string): string {
  const contrasts = colors.map((color) => getContrastRatio(color, targetColor));
  return colors[contrasts.indexOf(Math.min(...contrasts))]!;
}

/** The app cannot read a photo's pixels, so it assumes white behind light text and black behind dark text. */
const getWorstColors = memoizeByIdentity((palette: Palette) => {
  const { backgroundColor, glows = [], discs = [], pattern, textColor } = palette;
  const shapeColors = [...glows, ...discs, ...(pattern ? [pattern] : [])].map(({ color }) => color);
  const blockColors = CLASS_COLORS.map((color) => getBlockColors(palette, color).fill);
  const photo = findNearestInLuminance([WHITE, BLACK], textColor);
  return {
    photo,
    background: findNearestInLuminance([backgroundColor, ...shapeColors], photo),
    block: findNearestInLuminance(blockColors, photo),
  };
});

function getTintColor({ tintColor, photoTintColor, cardColor }: Palette, hasPhoto: boolean): string {
  return (hasPhoto ? photoTintColor : tintColor) ?? cardColor;
}

export function getDisplayColor(palette: Palette, hasPhoto: boolean): string {
  return hasPhoto ? palette.textColor : palette.displayColor;
}

/** Returns the tint between a photo and the headline of big text. */
export function getHeadlineTint(palette: Palette): { color: string; opacity: number } {
  const color = getTintColor(palette, true);
  const getTintedColor = (opacity: number): string => mixColors(getWorstColors(palette).photo, color, opacity);
  return { color, opacity: findMinOpacity(getTintedColor, getDisplayColor(palette, true), TARGET_CONTRAST.headline) };
}

/** From the default strength on, the tint alone reaches `legibleOpacity`. Weaker glass gets scrims behind its text. */
function getTintOpacity({ glassType, strength }: ThemeSettings, max: number, legibleOpacity: number): number {
  const min = max * MIN_TINT_FRACTION[glassType];
  const usual = Math.max(legibleOpacity, interpolateRange({ min, max }, DEFAULT_STRENGTH));
  if (strength <= DEFAULT_STRENGTH) return interpolateRange({ min, max: usual }, (100 * strength) / DEFAULT_STRENGTH);
  const upperRange = { min: usual, max: Math.max(max, (usual + 1) / 2) };
  return interpolateRange(upperRange, (100 * (strength - DEFAULT_STRENGTH)) / (100 - DEFAULT_STRENGTH));
}

export function getGlass(theme: ThemeName, settings: ThemeSettings, hasPhoto: boolean): Glass {
  const { paletteIndex, glassType, strength, detail } = settings;
  const palette = getPalette(theme, paletteIndex);
  const { textColor, blocks } = palette;
  const worstColors = getWorstColors(palette);
  const tintColor = getTintColor(palette, hasPhoto);
  const reflectionOpacity = glassType === 'clear' ? interpolateRange(REFLECTION_OPACITY_RANGE, detail) : 0;

  const plainColor = hasPhoto ? worstColors.photo : worstColors.background;
  const coveredTextOpacity = COVERED_TEXT_OPACITY[hasPhoto ? 'glassOverPhoto' : 'glass'];
  const letterColor = mixColors(
    plainColor,
    getDisplayColor(palette, hasPhoto),
    theme === 'bigText' ? coveredTextOpacity : 0,
  );
  const backdropColor = findNearestInLuminance([plainColor, letterColor], worstColors.photo);
  // Grain has white and black specks, and the reflection is white.
  const textureOpacity = getGrainOpacity(detail) + (worstColors.photo === WHITE ? reflectionOpacity : 0);
  const getCardColor = (opacity: number): string =>
    mixColors(mixColors(backdropColor, tintColor, opacity), worstColors.photo, textureOpacity);

  const maxOpacity = hasPhoto ? MAX_PHOTO_TINT_OPACITY[glassType] : THEMES[theme].maxTintOpacity;
  const tintOpacity = getTintOpacity(settings, maxOpacity, findMinOpacity(getCardColor, textColor));
  const cardColor = getCardColor(tintOpacity);
  const getScrimColor = (opacity: number): string => mixColors(cardColor, tintColor, opacity);
  const getBlockColor = (opacity: number): string =>
    mixColors(getScrimColor(opacity), worstColors.block, blocks.fillOpacity);
  return {
    blurRadius: glassType === 'frosted' ? interpolateRange(BLUR_RADIUS_RANGE, strength) : 0,
    tintColor,
    tintOpacity,
    panelScrimOpacity: findMinOpacity(getScrimColor, textColor),
    blockScrimOpacity: blocks.fillOpacity < 1 ? findMinOpacity(getBlockColor, textColor) : 0,
    reflectionOpacity,
  };
}
