import { wallpaperRecordSchema } from '@/domain/formats/v2/wallpaper-record';
import { applyTheme, DEFAULT_WALLPAPER_CONFIG } from '@/domain/wallpaper/config';

test('keeps a photo that is a bare file name', () => {
  expect(wallpaperRecordSchema.parse({ ...DEFAULT_WALLPAPER_CONFIG, photoUri: 'a1.jpg' }).photoUri).toBe('a1.jpg');
});

test.each(['../a.jpg', '/data/a.jpg', 'file:///a.jpg', 'https://example.com/a.jpg', '..%2Fa.jpg', 'a.jpg\n..'])(
  'reads photoUri %j as no photo',
  (photoUri) => {
    expect(wallpaperRecordSchema.parse({ ...DEFAULT_WALLPAPER_CONFIG, photoUri }).photoUri).toBeNull();
  },
);

test.each([{ cardTopPercent: 29 }, { cardBottomPercent: 89 }])('refuses %j, which is outside the safe area', (edge) => {
  expect(wallpaperRecordSchema.safeParse({ ...DEFAULT_WALLPAPER_CONFIG, ...edge }).success).toBe(false);
});

test('refuses a palette that no theme has', () => {
  expect(wallpaperRecordSchema.safeParse({ ...DEFAULT_WALLPAPER_CONFIG, paletteIndex: 6 }).success).toBe(false);
});

test('keeps the settings of each theme', () => {
  const config = applyTheme({ ...DEFAULT_WALLPAPER_CONFIG, paletteIndex: 5 }, 'mono');

  expect(wallpaperRecordSchema.parse(config)).toEqual(config);
});
