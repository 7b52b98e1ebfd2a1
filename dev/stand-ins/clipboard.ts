import type { Clipboard } from '@/platform/clipboard';

import { throwIfFailing } from '../device-state';

export function createClipboard(): Clipboard {
  return {
    async readText() {
      throwIfFailing('clipboard');
      return navigator.clipboard.readText();
    },
    async writeText(text) {
      throwIfFailing('clipboard');
      await navigator.clipboard.writeText(text);
    },
  };
}
