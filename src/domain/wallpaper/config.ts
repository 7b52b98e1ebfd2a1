import type { IsoDate } from '@/domain/time/date';

export const THEME_NAMES = ['glass', 'flat', 'mono', 'pastel', 'bigText'] as const;
export const MATERIALS = ['glass', 'flat'] as const;
export const GLASS_TYPES = ['frosted', 'clear'] as const;
export const LAYOUT_CHOICES = ['auto', 'grid', 'list'] as const;
export const DEVICES = ['phone', 'tabletPortrait', 'tabletLandscape'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
export type LayoutChoice = (typeof LAYOUT_CHOICES)[number];
export type WallpaperDevice = (typeof DEVICES)[number];

export type ThemeSettings = {
  paletteIndex: number;
  material: (typeof MATERIALS)[number];
  glassType: (typeof GLASS_TYPES)[number];
  strength: number;
  detail: number;
};

export type CardEdges = { cardTopPercent: number; cardBottomPercent: number };

/** The optional parts of a timetable that a picture shows. */
export type ShownParts = { showsName: boolean; showsColors: boolean; showsTimes: boolean; showsLocations: boolean };

export type Picture = ShownParts & {
  device: WallpaperDevice;
  /** The only week in the picture, or null when it has the whole timetable. */
  rotationIndex: number | null;
};

export type SavedWallpaper = Picture & {
  timetableId: string;
  contentHash: number;
  /** The content for which the user declined an update. */
  dismissedHash: number | null;
  /** The week in which the picture is not reported for showing another one. */
  acceptedMonday: IsoDate | null;
};

export type WallpaperConfig = ThemeSettings &
  CardEdges & {
    theme: ThemeName;
    /** The settings with which each theme was last left. */
    settingsByTheme: Partial<Record<ThemeName, ThemeSettings>>;
    /** A file name relative to the app's photo directory, which moves when iOS updates the app. */
    photoUri: string | null;
    layout: LayoutChoice;
    showsTimes: boolean;
    showsLocations: boolean;
    device: WallpaperDevice;
    /** Oldest first. */
    savedWallpapers: SavedWallpaper[];
  };

/** The part of a lock screen between the clock and the buttons, in percent of its height from the top. */
export const SAFE_AREA = { topPercent: 30, bottomPercent: 88 };

export const CONFIG_RANGES = {
  strength: { min: 0, max: 100 },
  detail: { min: 0, max: 100 },
  cardTopPercent: { min: SAFE_AREA.topPercent, max: 45 },
  cardBottomPercent: { min: 65, max: SAFE_AREA.bottomPercent },
};

export const DEFAULT_STRENGTH = 60;

const FROSTED_GLASS: ThemeSettings = {
  paletteIndex: 0,
  material: 'glass',
  glassType: 'frosted',
  strength: DEFAULT_STRENGTH,
  detail: 20,
};
const FLAT_CARD: ThemeSettings = { ...FROSTED_GLASS, material: 'flat' };

const DEFAULT_SETTINGS: Record<ThemeName, ThemeSettings> = {
  glass: FROSTED_GLASS,
  flat: FLAT_CARD,
  mono: FLAT_CARD,
  pastel: FLAT_CARD,
  bigText: { ...FROSTED_GLASS, glassType: 'clear', detail: 15 },
};

export const DEFAULT_WALLPAPER_CONFIG: WallpaperConfig = {
  theme: 'glass',
  ...DEFAULT_SETTINGS.glass,
  settingsByTheme: {},
  photoUri: null,
  layout: 'auto',
  showsTimes: true,
  showsLocations: true,
  device: 'phone',
  // An iPhone's widget row ends at 32% and its buttons start at 87.5%.
  cardTopPercent: 33,
  cardBottomPercent: 86,
  savedWallpapers: [],
};

export function getThemeSettings(config: WallpaperConfig, theme: ThemeName): ThemeSettings {
  if (theme !== config.theme) return config.settingsByTheme[theme] ?? DEFAULT_SETTINGS[theme];
  const { paletteIndex, material, glassType, strength, detail } = config;
  return { paletteIndex, material, glassType, strength, detail };
}

/** Returns `config` with `theme` and that theme's own settings. */
export function applyTheme(config: WallpaperConfig, theme: ThemeName): WallpaperConfig {
  const settingsByTheme = { ...config.settingsByTheme, [config.theme]: getThemeSettings(config, config.theme) };
  return { ...config, ...getThemeSettings(config, theme), theme, settingsByTheme };
}
