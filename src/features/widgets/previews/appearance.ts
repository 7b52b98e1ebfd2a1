import { type Colors, DARK_COLORS } from '@/ui/theme/tokens';

/** The sizes in points of the three home-screen families on a 6.1-inch iPhone. */
export const WIDGET_SIZES = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};

export const SCENE_SIZE = { width: 370, height: 194 };
export const WIDGET_PADDING = 15;
export const SMALL_CONTENT_WIDTH = WIDGET_SIZES.small.width - 2 * WIDGET_PADDING;
export const WIDE_CONTENT_WIDTH = WIDGET_SIZES.medium.width - 2 * WIDGET_PADDING;

export const BOARD_COLORS: Colors = { ...DARK_COLORS, background: '#0C0D0F', accent: '#FFD23F' };
export const STANDBY_COLORS: Colors = { ...DARK_COLORS, background: '#000000' };
export const LOCK_SCREEN_COLORS: Colors = {
  ...DARK_COLORS,
  text: '#FFFFFF',
  textSecondary: '#E9E0F2',
  surface: 'rgba(255, 255, 255, 0.18)',
};
