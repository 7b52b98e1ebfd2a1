import type { Size } from '@/domain/layout/fit-text';
import type { DeviceInfo } from '@/platform/device-info';

import { version } from '../../package.json';
import { deviceState } from '../device-state';

const SCREENS = {
  '1179x2556': { width: 1179, height: 2556, pixelRatio: 3, isTablet: false },
  '750x1334': { width: 750, height: 1334, pixelRatio: 2, isTablet: false },
  '1080x2400': { width: 1080, height: 2400, pixelRatio: 2.625, isTablet: false },
  '1290x2796': { width: 1290, height: 2796, pixelRatio: 3, isTablet: false },
  '1640x2360': { width: 1640, height: 2360, pixelRatio: 2, isTablet: true },
};

function getScreen(): Size & { pixelRatio: number; isTablet: boolean } {
  return SCREENS[deviceState.getState().screen];
}

export function createDeviceInfo(): DeviceInfo {
  return {
    platform: deviceState.getState().platform,
    getScreenPixelSize: () => ({ width: getScreen().width, height: getScreen().height }),
    getPixelRatio: () => getScreen().pixelRatio,
    isTablet: () => getScreen().isTablet,
    getLocale: () => ({ languageTag: navigator.language, uses24HourClock: deviceState.getState().hourCycle === 24 }),
    getTimeZoneId: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    getAppVersion: () => version,
    // Stands in for a user who opens the system settings, allows everything and returns.
    openAppSettings: async () =>
      deviceState.setState({
        notificationPermission: 'granted',
        exactAlarmPermission: 'granted',
        photoPermission: 'granted',
        cameraPermission: 'granted',
      }),
  };
}
