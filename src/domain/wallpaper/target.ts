import type { Size } from '@/domain/layout/fit-text';

import type { WallpaperDevice } from './config';

/** `pixelSize` is in portrait orientation. */
type Display = { pixelSize: Size; pixelRatio: number; isTablet: boolean };

/** The screen that a wallpaper is made for. `size` is in scene units, which are its points or larger. */
export type WallpaperTarget = { device: WallpaperDevice; pixelSize: Size; size: Size };

/** A 12.9-inch iPad. Smaller tablets scale its wallpaper down. */
const REFERENCE_TABLET: Display = { pixelSize: { width: 2048, height: 2732 }, pixelRatio: 2, isTablet: true };

/** A screen that is wider than this many points shows the scene enlarged. */
const MAX_SCENE_WIDTHS = { phone: 400, tabletPortrait: 640, tabletLandscape: 1000 };

/** A photo loses little when it covers a screen whose aspect ratio is within this factor of its own. */
const MAX_ASPECT_RATIO_FACTOR = 1.1;

export function hasSimilarShape(first: Size, second: Size): boolean {
  const factor = first.width / first.height / (second.width / second.height);
  return Math.max(factor, 1 / factor) <= MAX_ASPECT_RATIO_FACTOR;
}

/** `phone` means the device that runs the app, so on a tablet it gives the tablet's portrait shape. */
export function getWallpaperTarget(chosenDevice: WallpaperDevice, display: Display): WallpaperTarget {
  const device = chosenDevice === 'phone' && display.isTablet ? 'tabletPortrait' : chosenDevice;
  const { pixelSize: portraitSize, pixelRatio } = device === 'phone' || display.isTablet ? display : REFERENCE_TABLET;
  const pixelSize =
    device === 'tabletLandscape' ? { width: portraitSize.height, height: portraitSize.width } : portraitSize;
  const pixelsPerUnit = Math.max(pixelRatio, pixelSize.width / MAX_SCENE_WIDTHS[device]);
  return {
    device,
    pixelSize,
    size: { width: pixelSize.width / pixelsPerUnit, height: pixelSize.height / pixelsPerUnit },
  };
}
