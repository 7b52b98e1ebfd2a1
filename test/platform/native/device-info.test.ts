import { Dimensions, Platform } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';

import { createDeviceInfo } from '@/platform/native/device-info';

jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(),
  getCountry: () => 'US',
  uses24HourClock: () => false,
}));
jest.mock('@/platform/native/specs/NativeWeekglass', () => ({
  getConstants: () => ({ screenWidthPx: 1080, screenHeightPx: 2340 }),
}));

function createDevice(platform, screen) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Dimensions, 'get').mockReturnValue(screen);
  return createDeviceInfo();
}

test('an iPhone mini reports its panel size, not its render size', () => {
  const device = createDevice('ios', { width: 375, height: 812, scale: 3 });
  expect(device.getScreenPixelSize()).toEqual({ width: 1080, height: 2340 });
});

test('an Android phone with a fractional scale reports whole pixels', () => {
  const device = createDevice('android', { width: 411.43, height: 914.29, scale: 2.625 });
  expect(device.getScreenPixelSize()).toEqual({ width: 1080, height: 2400 });
});

test('a device in landscape reports its portrait size', () => {
  const device = createDevice('android', { width: 1280, height: 800, scale: 2 });
  expect(device.getScreenPixelSize()).toEqual({ width: 1600, height: 2560 });
});

test.each([
  [599, false],
  [600, true],
])('isTablet with a shorter side of %i points is %s', (height, expected) => {
  expect(createDevice('android', { width: 960, height, scale: 2 }).isTablet()).toBe(expected);
});

test('the locale has the best supported language, the region and the clock setting', () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'ko' });
  expect(createDeviceInfo().getLocale()).toEqual({ languageTag: 'ko-US', uses24HourClock: false });
});

test('the locale is English when no preferred language is supported', () => {
  findBestLanguageTag.mockReturnValue(undefined);
  expect(createDeviceInfo().getLocale().languageTag).toBe('en-US');
});
