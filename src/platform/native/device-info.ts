import { Dimensions, Linking, PixelRatio, Platform } from 'react-native';
import { findBestLanguageTag, getCountry, getTimeZone, uses24HourClock } from 'react-native-localize';

import type { Size } from '@/domain/layout/fit-text';
import { LANGUAGES } from '@/i18n/create-i18n';
import type { DeviceInfo } from '@/platform/device-info';

import NativeWeekglass from './specs/NativeWeekglass';

/** Android's threshold for tablet layouts, which every iPad exceeds too. */
const MIN_TABLET_WIDTH = 600;

function getPanelSize(): Size {
  if (Platform.OS === 'ios') {
    // `Dimensions` reports the render size, which differs from the panel on the mini and under Display Zoom.
    const { screenWidthPx, screenHeightPx } = NativeWeekglass.getConstants();
    return { width: screenWidthPx, height: screenHeightPx };
  }
  // Read on each call, because the size changes when a foldable opens.
  const { width, height, scale } = Dimensions.get('screen');
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

export function createDeviceInfo(): DeviceInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getScreenPixelSize() {
      const { width, height } = getPanelSize();
      return { width: Math.min(width, height), height: Math.max(width, height) };
    },
    getPixelRatio: () => PixelRatio.get(),
    isTablet() {
      const { width, height } = Dimensions.get('screen');
      return Math.min(width, height) >= MIN_TABLET_WIDTH;
    },
    getLocale: () => ({
      languageTag: `${findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en'}-${getCountry()}`,
      uses24HourClock: uses24HourClock(),
    }),
    getTimeZoneId: getTimeZone,
    getAppVersion: () => NativeWeekglass.getConstants().appVersion,
    openAppSettings: () => Linking.openSettings(),
  };
}
