import type { CameraOutput } from 'react-native-vision-camera';
// This package creates a native object when it is evaluated and is not linked on iOS, so only this file imports it.
import { type TargetBarcodeFormat, useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import type { ViewfinderProps } from '@/platform/qr-scanner';

/** The hook recreates its output whenever the identity of this array changes. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({ onScan, onError }: ViewfinderProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // 'full' analyses the sensor's largest frames, of 12 megapixels or more. Our patch raises 'preview' from 720 to 1080
    // lines, which gives about four pixels to each of the 137 modules on a side of the densest code.
    outputResolution: 'preview',
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) if (rawValue) onScan(rawValue);
    },
    onError,
  });
}
