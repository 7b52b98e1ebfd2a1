import { useMemo } from 'react';

import type { Schedule } from '@/domain/schedule/types';
import type { RotationWeek } from '@/domain/timetable/schemas';
import type { ThemeName, WallpaperConfig } from '@/domain/wallpaper/config';
import { getWallpaperTarget, type WallpaperTarget } from '@/domain/wallpaper/target';
import { layOutWallpaper, type WallpaperLayout } from '@/domain/wallpaper/wallpaper-layout';
import { useAdapters } from '@/platform/adapters-context';
import { useLocalizer } from '@/ui/use-localizer';

export type ThemeLayouts = Record<ThemeName, WallpaperLayout>;

/** Returns a layout for each theme. A change of theme, material or photo computes nothing again. */
export function useWallpaperLayouts(
  schedule: Schedule,
  rotationWeek: RotationWeek | null,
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
    const input = { schedule, rotationWeek, target, cardTopPercent, cardBottomPercent, localizer };
    const layout = layOutWallpaper(input, false);
    const layouts = {
      glass: layout,
      flat: layout,
      mono: layout,
      pastel: layout,
      bigText: layOutWallpaper(input, true),
    };
    return { target, layouts };
  }, [schedule, rotationWeek, device, cardTopPercent, cardBottomPercent, localizer, deviceInfo, width, height]);
}
