import { createStore } from 'zustand/vanilla';

import type { PhotoLibrary } from '@/platform/photo-library';

import { deviceState, throwIfFailing } from '../device-state';

/** The object URLs of the images saved since the page loaded, newest first. */
export const savedImages = createStore<{ urls: string[] }>(() => ({ urls: [] }));

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async saveImage(uri) {
      if (deviceState.getState().photoPermission === 'denied') return 'denied';
      throwIfFailing('photoSave');
      // The caller revokes `uri` after saving.
      const url = URL.createObjectURL(await (await fetch(uri)).blob());
      savedImages.setState(({ urls }) => ({ urls: [url, ...urls] }));
      Object.assign(document.createElement('a'), { href: url, download: 'weekglass.png' }).click();
      return 'saved';
    },
  };
}
