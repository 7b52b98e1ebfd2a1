import type * as z from 'zod';

import type { WallpaperConfig } from '@/domain/wallpaper/config';

import type { wallpaperSchemaV1 } from './records';

export function mapWallpaperV1(record: z.infer<typeof wallpaperSchemaV1>): WallpaperConfig {
  return record;
}
