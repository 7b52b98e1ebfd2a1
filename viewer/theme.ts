import { DARK_COLORS, LIGHT_COLORS, MIN_TOUCH_SIZE, RADII } from '@/ui/theme/tokens';

/** Exposes the app's tokens as CSS variables. styles/base.css selects the light or dark set. */
export function applyTheme(): void {
  const { style } = document.documentElement;
  for (const [name, color] of Object.entries(LIGHT_COLORS)) style.setProperty(`--light-${name}`, color);
  for (const [name, color] of Object.entries(DARK_COLORS)) style.setProperty(`--dark-${name}`, color);
  for (const [name, radius] of Object.entries(RADII)) style.setProperty(`--radius-${name}`, `${radius}px`);
  style.setProperty('--touch-size', `${MIN_TOUCH_SIZE}px`);
}
