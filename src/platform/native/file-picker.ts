import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';

import type { FilePicker, FilePickResult } from '@/platform/file-picker';

async function readPickedFile(uri: string, fileName: string, maxByteCount: number): Promise<FilePickResult> {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked' }], destination: 'cachesDirectory' });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  // react-native-fs takes the text after `file://` as a path without decoding it.
  const filePath = decodeURIComponent(copy.localUri);
  try {
    const { size } = await stat(filePath);
    if (size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', fileName, bytes: fromBase64(await readFile(filePath, 'base64')) };
  } finally {
    // `keepLocalCopy` creates one directory per call.
    await unlink(filePath.slice(0, filePath.lastIndexOf('/')));
  }
}

export function createFilePicker(): FilePicker {
  return {
    async pickFile(maxByteCount) {
      try {
        // No type filter: providers report .ics, .csv and .json files under inconsistent MIME types.
        const [{ uri, name, size }] = await pick();
        // A provider may omit `name` and `size`. iOS converts NSNull to null but nil to undefined, so accept both.
        if ((size ?? 0) > maxByteCount) return { status: 'tooLarge' };
        return await readPickedFile(uri, name ?? '', maxByteCount);
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return { status: 'cancelled' };
        throw error;
      }
    },
  };
}
