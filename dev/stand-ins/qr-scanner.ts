import type { CameraAccess, QrScanner } from '@/platform/qr-scanner';

import { deviceState } from '../device-state';
import { ImageViewfinder } from './ImageViewfinder';

async function getAccess(): Promise<CameraAccess> {
  return deviceState.getState().cameraPermission;
}

export function createQrScanner(): QrScanner {
  return { getAccess, requestAccess: getAccess, Viewfinder: ImageViewfinder };
}
