export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F4F5F6',
  sheet: '#FFFFFF',
  line: '#E6E8EB',
  /** Sheet handles and other inactive parts of controls. */
  control: '#C9CDD2',
  text: '#111315',
  textSecondary: '#5F646B',
  accent: '#007A74',
  onAccent: '#FFFFFF',
  accentSurface: '#E1F6F4',
  danger: '#C42B3A',
  dangerSurface: '#FDECEE',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#18191B',
  surface: '#2A2C30',
  sheet: '#202225',
  line: '#34363B',
  control: '#55585F',
  text: '#F5F6F7',
  textSecondary: '#A9AEB5',
  accent: '#4FD8CE',
  onAccent: '#00302D',
  accentSurface: '#143634',
  danger: '#FF9098',
  dangerSurface: '#3D1D21',
};

/** The PostScript names equal the file names, so `fontFamily` alone selects the weight on iOS and Android. */
export const FONT_FAMILIES = {
  medium: 'Pretendard-Medium',
  bold: 'Pretendard-Bold',
  black: 'Pretendard-Black',
} as const;

export const RADII = { block: 6, button: 12, card: 14, sheet: 16, pill: 999 } as const;

export const PAGE_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
/** The width of sheets and forms on a tablet. */
export const MAX_CONTENT_WIDTH = 560;
/** A chip's touch target extends this far beyond its pill on each side, which also spaces adjacent chips. */
export const CHIP_INSET = 3;
