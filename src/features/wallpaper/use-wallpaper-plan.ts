import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import type { PatternPage } from '@/domain/schedule/types';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import type { WallpaperConfig, WallpaperDevice } from '@/domain/wallpaper/config';
import { getWallpaperTarget, type WallpaperTarget } from '@/domain/wallpaper/target';
import { planWallpaper, type WallpaperPlan } from '@/domain/wallpaper/wallpaper-plan';
import { useAdapters } from '@/platform/adapters-context';
import { useToday } from '@/store/hooks';
import { useLocalizer } from '@/ui/use-localizer';

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The screen's size changes when a foldable opens. */
function useWallpaperTarget(device: WallpaperDevice): WallpaperTarget {
  const { deviceInfo } = useAdapters();
  const width = useSyncExternalStore(subscribeToDimensions, () => deviceInfo.getScreenPixelSize().width);
  const height = useSyncExternalStore(subscribeToDimensions, () => deviceInfo.getScreenPixelSize().height);
  return getWallpaperTarget(device, {
    pixelSize: { width, height },
    pixelRatio: deviceInfo.getPixelRatio(),
    isTablet: deviceInfo.isTablet(),
  });
}

/** A change of palette, material or photo computes nothing again. */
export function useWallpaperPlan(
  timetable: TimetableDraft,
  pages: PatternPage[],
  chosenIndex: number | null | undefined,
  { theme, device, cardTopPercent, cardBottomPercent, layout, showsTimes, showsLocations }: WallpaperConfig,
): WallpaperPlan {
  const target = useWallpaperTarget(device);
  const localizer = useLocalizer();
  const today = useToday();
  const choices = {
    cardTopPercent,
    cardBottomPercent,
    layout,
    showsTimes,
    showsLocations,
    hasBigText: theme === 'bigText',
  };
  return planWallpaper({ ...choices, timetable, pages, target, localizer }, today, chosenIndex);
}
