import * as z from 'zod';

export const THEME_NAMES = ['glass', 'flat', 'mono', 'pastel', 'bigText'] as const;
export const MATERIALS = ['glass', 'flat'] as const;
export const GLASS_TYPES = ['frosted', 'clear'] as const;
export const DEVICES = ['phone', 'tabletPortrait', 'tabletLandscape'] as const;

/** The part of a lock screen between the clock and the buttons, in percent of its height from the top. */
const SAFE_AREA = { topPercent: 30, bottomPercent: 88 };

export const CONFIG_RANGES = {
  strength: { min: 0, max: 100 },
  detail: { min: 0, max: 100 },
  cardTopPercent: { min: SAFE_AREA.topPercent, max: 45 },
  cardBottomPercent: { min: 65, max: SAFE_AREA.bottomPercent },
};

function createRangeSchema({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

export const wallpaperConfigSchema = z.object({
  theme: z.enum(THEME_NAMES),
  material: z.enum(MATERIALS),
  glassType: z.enum(GLASS_TYPES),
  strength: createRangeSchema(CONFIG_RANGES.strength),
  detail: createRangeSchema(CONFIG_RANGES.detail),
  /**
   * A file name relative to the app's photo directory, which moves when iOS updates the app. Any other value, such as a
   * path in an edited backup file, is read as no photo.
   */
  photoUri: z
    .string()
    .regex(/^[a-z0-9]{1,32}\.jpg$/)
    .nullable()
    .catch(null),
  device: z.enum(DEVICES),
  cardTopPercent: createRangeSchema(CONFIG_RANGES.cardTopPercent),
  cardBottomPercent: createRangeSchema(CONFIG_RANGES.cardBottomPercent),
  /** What the last saved wallpaper shows. Null before the first save and after the update offer is dismissed. */
  lastSaved: z
    .object({
      timetableId: z.string(),
      rotationWeek: z.enum(['A', 'B']).nullable(),
      theme: z.enum(THEME_NAMES),
      contentHash: z.int(),
    })
    .nullable(),
});

export type WallpaperConfig = z.infer<typeof wallpaperConfigSchema>;
export type ThemeName = WallpaperConfig['theme'];
export type WallpaperDevice = WallpaperConfig['device'];
export type MaterialConfig = Pick<WallpaperConfig, 'material' | 'glassType' | 'strength' | 'detail'>;
export type CardEdges = Pick<WallpaperConfig, 'cardTopPercent' | 'cardBottomPercent'>;

const FROSTED_GLASS: MaterialConfig = { material: 'glass', glassType: 'frosted', strength: 60, detail: 20 };
const FLAT_CARD: MaterialConfig = { ...FROSTED_GLASS, material: 'flat' };

const DEFAULT_MATERIALS: Record<ThemeName, MaterialConfig> = {
  glass: FROSTED_GLASS,
  flat: FLAT_CARD,
  mono: FLAT_CARD,
  pastel: FLAT_CARD,
  bigText: { material: 'glass', glassType: 'clear', strength: 60, detail: 15 },
};

export const DEFAULT_WALLPAPER_CONFIG: WallpaperConfig = {
  theme: 'glass',
  ...DEFAULT_MATERIALS.glass,
  photoUri: null,
  device: 'phone',
  // An iPhone's widget row ends at 32% and its buttons start at 87.5%.
  cardTopPercent: 33,
  cardBottomPercent: 86,
  lastSaved: null,
};

/** Returns `config` with `theme` and its default material. The current theme keeps the user's material. */
export function applyTheme(config: WallpaperConfig, theme: ThemeName): WallpaperConfig {
  return theme === config.theme ? config : { ...config, ...DEFAULT_MATERIALS[theme], theme };
}
