import type { AppData } from '@/domain/timetable/app-data';

import type { WallpaperConfig } from './config';

export function updateWallpaper(data: AppData, changes: Partial<WallpaperConfig>): AppData {
  return { ...data, wallpaper: { ...data.wallpaper, ...changes } };
}
