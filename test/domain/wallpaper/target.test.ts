import { getWallpaperTarget } from '@/domain/wallpaper/target';

const DISPLAYS = {
  phone: { pixelSize: { width: 1080, height: 2400 }, pixelRatio: 2.625, isTablet: false },
  tablet: { pixelSize: { width: 1640, height: 2360 }, pixelRatio: 2, isTablet: true },
};

test.each([
  ['phone', 'phone', 1080, 2400],
  ['tabletPortrait', 'phone', 2048, 2732],
  ['tabletLandscape', 'phone', 2732, 2048],
  ['phone', 'tablet', 1640, 2360],
  ['tabletLandscape', 'tablet', 2360, 1640],
])('device %s on a %s is %i × %i pixels', (device, displayName, width, height) => {
  expect(getWallpaperTarget(device, DISPLAYS[displayName]).pixelSize).toEqual({ width, height });
});
