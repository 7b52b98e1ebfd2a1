import { getContrastRatio, mixColors } from '@/domain/layout/color';

import type { MaterialConfig } from './config';
import { getGrainOpacity } from './grain';
import type { Theme } from './themes';

export type Glass = {
  /** The standard deviation of the blur in points. It is 0 for clear glass. */
  blurRadius: number;
  tintColor: string;
  tintOpacity: number;
  /** The opacity of a second layer of `tintColor` behind each block. */
  scrimOpacity: number;
  /** The opacity of the diagonal reflection on clear glass. */
  reflectionOpacity: number;
};

const WHITE = '#FFFFFF';
const BLUR_RADIUS_RANGE = { min: 2, max: 26 };
/** The tint's opacity at strength 0, as a fraction of its opacity at strength 100. */
const MIN_TINT_FRACTION = { frosted: 0.3, clear: 0.15 };
const MAX_PHOTO_TINT_OPACITY = { frosted: 0.82, clear: 0.9 };
const REFLECTION_OPACITY_RANGE = { min: 0.02, max: 0.16 };
/** Above 4.5, to leave a margin for each renderer's rounding. */
const TARGET_CONTRAST = 4.7;
const SCRIM_OPACITY_STEP = 0.02;

function interpolate({ min, max }: { min: number; max: number }, percent: number): number {
  return min + ((max - min) * percent) / 100;
}

/** Returns the least opacity of `tintColor` over `cardColor` at which the text of a translucent block is legible. */
function findScrimOpacity(theme: Theme, cardColor: string, tintColor: string): number {
  // The class colour affects only the marker of a translucent block.
  const { fill, fillOpacity, textColor } = theme.getBlockStyle(WHITE);
  for (let opacity = 0; opacity < 1; opacity += SCRIM_OPACITY_STEP) {
    const blockColor = mixColors(mixColors(cardColor, tintColor, opacity), fill, fillOpacity);
    if (getContrastRatio(blockColor, textColor) >= TARGET_CONTRAST) return opacity;
  }
  return 1;
}

/** The app cannot read a photo's pixels, so glass over a photo is made for the worst case, which is white. */
export function getGlass(theme: Theme, { glassType, strength, detail }: MaterialConfig, hasPhoto: boolean): Glass {
  const tintColor = hasPhoto ? theme.photoTintColor : theme.tint.color;
  const max = hasPhoto ? MAX_PHOTO_TINT_OPACITY[glassType] : theme.tint.maxOpacity;
  const tintOpacity = interpolate({ min: max * MIN_TINT_FRACTION[glassType], max }, strength);
  const reflectionOpacity = glassType === 'clear' ? interpolate(REFLECTION_OPACITY_RANGE, detail) : 0;

  let scrimOpacity = 0;
  if (theme.lightestColor) {
    const tintedColor = mixColors(hasPhoto ? WHITE : theme.lightestColor, tintColor, tintOpacity);
    const lightestCardColor = mixColors(tintedColor, WHITE, reflectionOpacity + getGrainOpacity(detail));
    scrimOpacity = findScrimOpacity(theme, lightestCardColor, tintColor);
  }
  const blurRadius = glassType === 'frosted' ? interpolate(BLUR_RADIUS_RANGE, strength) : 0;
  return { blurRadius, tintColor, tintOpacity, scrimOpacity, reflectionOpacity };
}
