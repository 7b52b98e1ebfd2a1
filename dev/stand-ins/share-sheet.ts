import { createStore } from 'zustand/vanilla';

import type { ShareSheet } from '@/platform/share-sheet';

import { throwIfFailing } from '../device-state';

/** The text that the stand-in share sheet shows, or null while it is closed. */
export const sharedTextState = createStore<string | null>(() => null);

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName }).click();
}

export function createShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      throwIfFailing('shareSheet');
      sharedTextState.setState(text);
    },
    async shareFile({ uri, fileName }) {
      throwIfFailing('shareSheet');
      const response = await fetch(uri);
      downloadBlob(await response.blob(), fileName);
    },
    async shareTextFile({ text, fileName, mimeType }) {
      throwIfFailing('shareSheet');
      downloadBlob(new Blob([text], { type: mimeType }), fileName);
    },
  };
}
