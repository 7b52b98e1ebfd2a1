import { createId } from '@/domain/common/id';
import type { Size } from '@/domain/layout/fit-text';
import type { PhotoPicker } from '@/platform/photo-picker';

import { throwIfFailing } from '../device-state';
import { readDataUrl } from './read-data-url';

/** Photos exceed the quota of `localStorage`, so they are kept in Cache Storage. */
const CACHE_NAME = 'dev.photos';

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function readPhoto(path: string): Promise<Blob> {
  const response = await caches.match(path, { cacheName: CACHE_NAME });
  if (!response) throw new Error(`path must name a stored photo, received ${path}`);
  return response.blob();
}

/** Stands in for a user who accepts the cropper's initial, centred frame. */
async function cropAndStore(original: Blob, { width, height }: Size): Promise<string> {
  const bitmap = await createImageBitmap(original);
  const scale = Math.max(width / bitmap.width, height / bitmap.height);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);

  const photoUri = `${createId()}.jpg`;
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/original/${photoUri}`, new Response(original));
  await cache.put(`/crop/${photoUri}`, new Response(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 })));
  return photoUri;
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto({ pixelSize }) {
      throwIfFailing('photoPicker');
      const file = await chooseImageFile();
      return file ? cropAndStore(file, pixelSize) : null;
    },
    async recropPhoto(photoUri, { pixelSize }) {
      throwIfFailing('photoPicker');
      return cropAndStore(await readPhoto(`/original/${photoUri}`), pixelSize);
    },
    async resolvePhoto(photoUri) {
      const photo = await readPhoto(`/crop/${photoUri}`);
      const { width, height } = await createImageBitmap(photo);
      return { uri: await readDataUrl(photo), size: { width, height } };
    },
    async deletePhotosExcept(photoUri) {
      const cache = await caches.open(CACHE_NAME);
      const unusedKeys = (await cache.keys()).filter(({ url }) => url.split('/').at(-1) !== photoUri);
      await Promise.all(unusedKeys.map((key) => cache.delete(key)));
    },
  };
}
