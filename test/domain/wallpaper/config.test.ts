import { applyTheme, DEFAULT_WALLPAPER_CONFIG } from '@/domain/wallpaper/config';

test('another theme sets its default material', () => {
  expect(applyTheme(DEFAULT_WALLPAPER_CONFIG, 'bigText')).toMatchObject({ material: 'glass', glassType: 'clear' });
});

test('the current theme keeps a changed material', () => {
  expect(applyTheme({ ...DEFAULT_WALLPAPER_CONFIG, strength: 5 }, 'glass').strength).toBe(5);
});

test('a theme remembers its settings', () => {
  const otherConfig = applyTheme({ ...DEFAULT_WALLPAPER_CONFIG, paletteIndex: 3, strength: 5 }, 'mono');

  expect(applyTheme(otherConfig, 'glass')).toMatchObject({ paletteIndex: 3, strength: 5 });
});
