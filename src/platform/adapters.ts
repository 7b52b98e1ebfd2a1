import type { AppLifecycle } from './app-lifecycle';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DeepLinkListener } from './deep-link-listener';
import type { DeviceInfo } from './device-info';
import type { ErrorLog } from './error-log';
import type { FilePicker } from './file-picker';
import type { Haptics } from './haptics';
import type { ImageExporter } from './image-exporter';
import type { KeyValueStorage } from './key-value-storage';
import type { PhotoLibrary } from './photo-library';
import type { PhotoPicker } from './photo-picker';
import type { QrScanner } from './qr-scanner';
import type { Scheduler } from './scheduler';
import type { ShareSheet } from './share-sheet';
import type { WidgetBridge } from './widget-bridge';

/** Everything that differs by environment. The entry point creates the implementations. */
export type Adapters = {
  appLifecycle: AppLifecycle;
  clipboard: Clipboard;
  clock: Clock;
  deepLinkListener: DeepLinkListener;
  deviceInfo: DeviceInfo;
  errorLog: ErrorLog;
  filePicker: FilePicker;
  haptics: Haptics;
  imageExporter: ImageExporter;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  qrScanner: QrScanner;
  scheduler: Scheduler;
  /** The part of a shared link before `#`. */
  shareBaseUrl: string;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  widgetBridge: WidgetBridge;
};
