import { applyTheme, DEFAULT_WALLPAPER_CONFIG, wallpaperConfigSchema } from '@/domain/wallpaper/config';

test('keeps a photo that is a bare file name', () => {
  expect(wallpaperConfigSchema.parse({ ...DEFAULT_WALLPAPER_CONFIG, photoUri: 'a1.jpg' }).photoUri).toBe('a1.jpg');
});

test.each(['../a.jpg', '/data/a.jpg', 'file:///a.jpg', 'https://example.com/a.jpg', '..%2Fa.jpg', 'a.jpg\n..'])(
  'reads photoUri %j as no photo',
  (photoUri) => {
    expect(wallpaperConfigSchema.parse({ ...DEFAULT_WALLPAPER_CONFIG, photoUri }).photoUri).toBeNull();
  },
);

test.each([{ cardTopPercent: 29 }, { cardBottomPercent: 89 }])('refuses %j, which is outside the safe area', (edge) => {
  expect(wallpaperConfigSchema.safeParse({ ...DEFAULT_WALLPAPER_CONFIG, ...edge }).success).toBe(false);
});

test('another theme sets its default material', () => {
  expect(applyTheme(DEFAULT_WALLPAPER_CONFIG, 'bigText')).toMatchObject({ material: 'glass', glassType: 'clear' });
});

test('the current theme keeps a changed material', () => {
  expect(applyTheme({ ...DEFAULT_WALLPAPER_CONFIG, strength: 5 }, 'glass').strength).toBe(5);
});
