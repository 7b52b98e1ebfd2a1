import jsQR from 'jsqr';
import { type ReactElement, useState } from 'react';

import type { ViewfinderProps } from '@/platform/qr-scanner';

async function decodeQrImage(file: File): Promise<string | undefined> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(bitmap, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** Scans an image file in place of camera frames. */
export function ImageViewfinder({ onScan, onError }: ViewfinderProps): ReactElement {
  const [prompt, setPrompt] = useState('Stand-in camera: choose a picture');

  function handleResult(text: string | undefined): void {
    if (text) onScan(text);
    else setPrompt('No QR code in that picture');
  }

  return (
    <label style={{ flex: 1, display: 'grid', placeItems: 'center', color: '#A9AEB5', cursor: 'pointer' }}>
      {prompt}
      <input
        hidden
        type="file"
        accept="image/*"
        onChange={({ target }) => target.files?.[0] && decodeQrImage(target.files[0]).then(handleResult, onError)}
      />
    </label>
  );
}
