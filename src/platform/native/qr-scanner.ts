// Metro inlines these named imports, so the camera library is first evaluated when the scanner opens.
import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import type { CameraAccess, QrScanner } from '@/platform/qr-scanner';

import { QrViewfinder } from './QrViewfinder';

async function getAccess(): Promise<CameraAccess> {
  if (!(await getDefaultCameraDevice('back'))) return 'unavailable';
  return VisionCamera.cameraPermissionStatus === 'authorized' ? 'granted' : 'denied';
}

async function requestAccess(): Promise<CameraAccess> {
  const access = await getAccess();
  if (access !== 'denied' || VisionCamera.cameraPermissionStatus !== 'not-determined') return access;
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}

export function createQrScanner(): QrScanner {
  return { getAccess, requestAccess, Viewfinder: QrViewfinder };
}
