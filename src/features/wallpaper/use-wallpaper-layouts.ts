import { useMemo } from 'react';

import type { PatternPage } from '@/domain/schedule/types';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import type { ThemeName, WallpaperConfig } from '@/domain/wallpaper/config';
import { getWallpaperTarget, type WallpaperTarget } from '@/domain/wallpaper/target';
import { layOutWallpaper, type WallpaperLayout } from '@/domain/wallpaper/wallpaper-layout';
import { useAdapters } from '@/platform/adapters-context';
import { useLocalizer } from '@/ui/use-localizer';

export type ThemeLayouts = Record<ThemeName, WallpaperLayout>;

/** Returns a layout for each theme. A change of theme, material or photo computes nothing again. */
export function useWallpaperLayouts(
  timetable: TimetableDraft,
  page: PatternPage,
  { device, cardTopPercent, cardBottomPercent }: WallpaperConfig,
): { target: WallpaperTarget; layouts: ThemeLayouts } {
  const { deviceInfo } = useAdapters();
  const localizer = useLocalizer();
  // The size changes when a foldable opens.
  const { width, height } = deviceInfo.getScreenPixelSize();

  return useMemo(() => {
    const display = {
      pixelSize: { width, height },
      pixelRatio: deviceInfo.getPixelRatio(),
      isTablet: deviceInfo.isTablet(),
    };
    const target = getWallpaperTarget(device, display);
    const input = { timetable, page, target, cardTopPercent, cardBottomPercent, localizer };
    const layout = layOutWallpaper(input, false);
    const layouts = {
      glass: layout,
      flat: layout,
      mono: layout,
      pastel: layout,
      bigText: layOutWallpaper(input, true),
    };
    return { target, layouts };
  }, [timetable, page, device, cardTopPercent, cardBottomPercent, localizer, deviceInfo, width, height]);
}
