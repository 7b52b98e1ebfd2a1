import * as z from 'zod';

export const wallpaperConfigSchema = z.object({
  theme: z.enum(['glass', 'flat', 'mono', 'pastel', 'bigText']),
});

export type WallpaperConfig = z.infer<typeof wallpaperConfigSchema>;

export const DEFAULT_WALLPAPER_CONFIG: WallpaperConfig = { theme: 'flat' };
