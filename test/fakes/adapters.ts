import { NOW } from '@test/support/builders';

import { createFakeDeepLinkListener } from './deep-link-listener';
import { createFakeErrorLog } from './error-log';
import { createFakeFilePicker } from './file-picker';
import { createFakeImageExporter } from './image-exporter';
import { createFakePhotoLibrary } from './photo-library';
import { createFakePhotoPicker } from './photo-picker';
import { createFakeQrScanner } from './qr-scanner';
import { createFakeScheduler } from './scheduler';
import { createFakeShareSheet } from './share-sheet';
import { createFakeStorage } from './storage';
import { createFakeWidgetBridge } from './widget-bridge';

function createFakeAppLifecycle() {
  const listeners = new Set();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitForeground: () => listeners.forEach((listener) => listener()),
  };
}

function createFakeClipboard() {
  const clipboard = {
    text: '',
    readText: jest.fn(async () => clipboard.text),
    writeText: jest.fn(async (text) => void (clipboard.text = text)),
  };
  return clipboard;
}

/** Assign `clock.now` to move the time. */
export function createFakeAdapters({ now = NOW, platform = 'ios', languageTag = 'en', uses24HourClock = true } = {}) {
  const clock = { now, getNow: () => clock.now };
  return {
    appLifecycle: createFakeAppLifecycle(),
    clipboard: createFakeClipboard(),
    clock,
    deepLinkListener: createFakeDeepLinkListener(),
    deviceInfo: {
      platform,
      getScreenPixelSize: () => ({ width: 1179, height: 2556 }),
      getPixelRatio: () => 3,
      isTablet: () => false,
      getLocale: () => ({ languageTag, uses24HourClock }),
      getTimeZoneId: () => 'Europe/Berlin',
      getAppVersion: () => '1.2.3',
      openAppSettings: jest.fn(async () => {}),
    },
    errorLog: createFakeErrorLog(),
    filePicker: createFakeFilePicker(),
    haptics: { playLightImpact: jest.fn() },
    imageExporter: createFakeImageExporter(),
    photoLibrary: createFakePhotoLibrary(),
    photoPicker: createFakePhotoPicker(),
    qrScanner: createFakeQrScanner(),
    scheduler: createFakeScheduler(),
    shareBaseUrl: 'weekglass://import',
    shareSheet: createFakeShareSheet(),
    storage: createFakeStorage(),
    widgetBridge: createFakeWidgetBridge(),
  };
}
