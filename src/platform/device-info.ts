import type { Size } from '@/domain/layout/fit-text';
import type { Locale } from '@/domain/text/localizer';

export type DeviceInfo = {
  platform: 'ios' | 'android';
  /** The physical pixels of the display in portrait orientation. */
  getScreenPixelSize: () => Size;
  /** Physical pixels per point of the display. */
  getPixelRatio: () => number;
  isTablet: () => boolean;
  getLocale: () => Locale;
  /** The IANA name, such as `Asia/Seoul`. */
  getTimeZoneId: () => string;
  getAppVersion: () => string;
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
};
