import { type CameraOutput, isScannedCode, type ScannedObjectType, useObjectOutput } from 'react-native-vision-camera';

import type { ViewfinderProps } from '@/platform/qr-scanner';

/** The hook recreates its output whenever the identity of this array changes. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Scans with AVFoundation on iOS. Android uses use-qr-output.android.ts. */
export function useQrOutput({ onScan }: ViewfinderProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) if (value) onScan(value);
    },
  });
}
