import type { ThemeName } from './config';
import {
  getOutlinedBlockStyle,
  getPastelBlockStyle,
  getSolidBlockStyle,
  getTranslucentBlockStyle,
  type GridStyle,
  PLAIN_GRID_STYLE,
} from './grid-style';

/** `x` and `y` are fractions of the screen's width and height, and `radius` is a fraction of its longer side. */
export type BackgroundCircle = { x: number; y: number; radius: number; color: string };

export type Theme = GridStyle & {
  backgroundColor: string;
  /** Circles that fade out from their centre. */
  glows: BackgroundCircle[];
  /** Circles with a sharp edge, drawn above the glows. They fade out from top to bottom. */
  discs: BackgroundCircle[];
  /** The colour of glass over the theme's background, and its opacity at full strength. */
  tint: { color: string; maxOpacity: number };
  photoTintColor: string;
  /** For a theme with translucent blocks: the lightest colour that its background can have behind the card. */
  lightestColor?: string;
};

const DARK_TINT = '#0C0B22';
const BIG_TEXT_COLOR = '#6EA8FF';

export function getBigTextColor(hasPhoto: boolean): string {
  return hasPhoto ? '#FFFFFF' : BIG_TEXT_COLOR;
}

export const THEMES: Record<ThemeName, Theme> = {
  glass: {
    backgroundColor: '#141C4B',
    glows: [
      { x: 1, y: 0.04, radius: 0.44, color: '#2A62F0' },
      { x: -0.05, y: 0.38, radius: 0.44, color: '#0FB5A8' },
      { x: 1.05, y: 0.66, radius: 0.46, color: '#7C4DFF' },
      { x: 0.15, y: 1.02, radius: 0.38, color: '#FF6B8E' },
    ],
    discs: [
      { x: 0.93, y: 0.385, radius: 0.125, color: '#56A8FF' },
      { x: 0.04, y: 0.86, radius: 0.13, color: '#FF7F86' },
    ],
    tint: { color: '#171C6B', maxOpacity: 0.52 },
    photoTintColor: DARK_TINT,
    lightestColor: '#FF7F86',
    cardColor: '#1D2358',
    labelColor: '#FFFFFF',
    blockRadius: 9,
    getBlockStyle: getTranslucentBlockStyle,
  },
  flat: {
    ...PLAIN_GRID_STYLE,
    backgroundColor: '#0B6F69',
    glows: [],
    discs: [
      { x: 0.98, y: 0.12, radius: 0.24, color: '#19978D' },
      { x: 0.02, y: 0.99, radius: 0.25, color: '#03403E' },
    ],
    tint: { color: '#FFFFFF', maxOpacity: 0.92 },
    photoTintColor: '#FFFFFF',
  },
  mono: {
    backgroundColor: '#000000',
    glows: [],
    discs: [],
    tint: { color: '#56565C', maxOpacity: 0.92 },
    photoTintColor: '#000000',
    cardColor: '#0F0F10',
    labelColor: '#FFFFFF',
    blockRadius: 3,
    getBlockStyle: () => getSolidBlockStyle('#252527'),
  },
  pastel: {
    backgroundColor: '#F1D9EA',
    glows: [
      { x: 0.3, y: 0, radius: 0.56, color: '#8E80E6' },
      { x: 1.05, y: 0.42, radius: 0.36, color: '#FFCBB0' },
      { x: 0, y: 0.95, radius: 0.42, color: '#94E0D8' },
    ],
    discs: [],
    tint: { color: '#FFFFFF', maxOpacity: 0.92 },
    photoTintColor: '#FFF6F4',
    cardColor: '#FFFCF8',
    labelColor: '#433C55',
    blockRadius: 13,
    getBlockStyle: getPastelBlockStyle,
  },
  bigText: {
    backgroundColor: '#181D7E',
    glows: [
      { x: 0, y: 0, radius: 0.55, color: '#1A4BE0' },
      { x: 1, y: 1, radius: 0.45, color: '#5F2FDB' },
    ],
    discs: [],
    tint: { color: '#0B1078', maxOpacity: 0.74 },
    photoTintColor: DARK_TINT,
    lightestColor: BIG_TEXT_COLOR,
    cardColor: '#10115C',
    labelColor: '#FFFFFF',
    blockRadius: 9,
    getBlockStyle: getOutlinedBlockStyle,
  },
};
