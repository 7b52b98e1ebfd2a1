import type { FilePicker } from '@/platform/file-picker';

import { throwIfFailing } from '../device-state';

function openFileDialog(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export function createFilePicker(): FilePicker {
  return {
    async pickFile(maxByteCount) {
      throwIfFailing('filePicker');
      const file = await openFileDialog();
      if (!file) return { status: 'cancelled' };
      if (file.size > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    },
  };
}
