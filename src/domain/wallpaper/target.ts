import type { Size } from '@/domain/layout/fit-text';

import type { WallpaperDevice } from './config';

/** `pixelSize` is in portrait orientation. */
type Display = { pixelSize: Size; pixelRatio: number; isTablet: boolean };

/** The screen that a wallpaper is made for. `size` is in that screen's points, which are the scene's units. */
export type WallpaperTarget = { device: WallpaperDevice; pixelSize: Size; size: Size };

/** A 12.9-inch iPad. Smaller tablets scale its wallpaper down. */
const REFERENCE_TABLET: Display = { pixelSize: { width: 2048, height: 2732 }, pixelRatio: 2, isTablet: true };

/** `phone` means the device that runs the app, so on a tablet it gives the tablet's portrait shape. */
export function getWallpaperTarget(chosenDevice: WallpaperDevice, display: Display): WallpaperTarget {
  const device = chosenDevice === 'phone' && display.isTablet ? 'tabletPortrait' : chosenDevice;
  const { pixelSize: portraitSize, pixelRatio } = device === 'phone' || display.isTablet ? display : REFERENCE_TABLET;
  const pixelSize =
    device === 'tabletLandscape' ? { width: portraitSize.height, height: portraitSize.width } : portraitSize;
  return { device, pixelSize, size: { width: pixelSize.width / pixelRatio, height: pixelSize.height / pixelRatio } };
}
