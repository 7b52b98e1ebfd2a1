import { config } from '@/config';
import type { Adapters } from '@/platform/adapters';

import { createAppLifecycle } from './app-lifecycle';
import { createClipboard } from './clipboard';
import { createDeepLinkListener } from './deep-link-listener';
import { createDeviceInfo } from './device-info';
import { errorLog } from './error-log';
import { createFilePicker } from './file-picker';
import { createHaptics } from './haptics';
import { createImageExporter } from './image-exporter';
import { createPhotoLibrary } from './photo-library';
import { createPhotoPicker } from './photo-picker';
import { createQrScanner } from './qr-scanner';
import { createScheduler } from './scheduler';
import { createShareSheet } from './share-sheet';
import { createStorage } from './storage';
import { createZoneCorrectedClock } from './time-zone-correction';
import { createWidgetBridge } from './widget-bridge';

export function createNativeAdapters(): Adapters {
  return {
    appLifecycle: createAppLifecycle(),
    clipboard: createClipboard(),
    clock: createZoneCorrectedClock(),
    deepLinkListener: createDeepLinkListener(),
    deviceInfo: createDeviceInfo(),
    errorLog,
    filePicker: createFilePicker(),
    haptics: createHaptics(),
    imageExporter: createImageExporter(),
    photoLibrary: createPhotoLibrary(),
    photoPicker: createPhotoPicker(),
    qrScanner: createQrScanner(),
    scheduler: createScheduler(),
    shareBaseUrl: config.shareBaseUrl,
    shareSheet: createShareSheet(),
    storage: createStorage(),
    widgetBridge: createWidgetBridge(),
  };
}
