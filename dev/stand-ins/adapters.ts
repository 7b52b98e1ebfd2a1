import type { Adapters } from '@/platform/adapters';

import { createAppLifecycle } from './app-lifecycle';
import { createClipboard } from './clipboard';
import { clock } from './clock';
import { createDeepLinkListener } from './deep-link-listener';
import { createDeviceInfo } from './device-info';
import { createFilePicker } from './file-picker';
import { createImageExporter } from './image-exporter';
import { createPhotoLibrary } from './photo-library';
import { createPhotoPicker } from './photo-picker';
import { createQrScanner } from './qr-scanner';
import { createScheduler } from './scheduler';
import { createShareSheet } from './share-sheet';
import { createStorage } from './storage';
import { createWidgetBridge } from './widget-bridge';

export function createStandIns(): Adapters {
  return {
    appLifecycle: createAppLifecycle(),
    clipboard: createClipboard(),
    clock,
    deepLinkListener: createDeepLinkListener(),
    deviceInfo: createDeviceInfo(),
    errorLog: { logError: (operationName, error) => console.error(`${operationName} failed`, error) },
    filePicker: createFilePicker(),
    haptics: { playLightImpact: () => void navigator.vibrate?.(10) },
    imageExporter: createImageExporter(),
    photoLibrary: createPhotoLibrary(),
    photoPicker: createPhotoPicker(),
    qrScanner: createQrScanner(),
    scheduler: createScheduler(),
    shareBaseUrl: `${location.origin}/viewer/`,
    shareSheet: createShareSheet(),
    storage: createStorage(),
    widgetBridge: createWidgetBridge(),
  };
}
