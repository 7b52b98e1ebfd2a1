import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';

import { createPickResult, type FilePicker, type FilePickResult } from '@/platform/file-picker';

/**
 * Uses only functions that are native in Hermes. The `utf8` mode of react-native-fs and the TextDecoder polyfill loop
 * over the bytes in JavaScript, which blocks the app for seconds on a large file.
 */
function decodeFile(fileName: string, base64: string): FilePickResult {
  try {
    return createPickResult(fileName, decodeURIComponent(escape(atob(base64))));
  } catch (error) {
    if (error instanceof URIError) return { status: 'notText' };
    throw error;
  }
}

async function readTextFile(uri: string, fileName: string, maxByteCount: number): Promise<FilePickResult> {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked' }], destination: 'cachesDirectory' });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  // react-native-fs takes the text after `file://` as a path without decoding it.
  const filePath = decodeURIComponent(copy.localUri);
  try {
    // An Android document provider may omit the size from the picker's result.
    if ((await stat(filePath)).size > maxByteCount) return { status: 'tooLarge' };
    return decodeFile(fileName, await readFile(filePath, 'base64'));
  } finally {
    // `keepLocalCopy` creates one directory per call.
    await unlink(filePath.slice(0, filePath.lastIndexOf('/')));
  }
}

export function createFilePicker(): FilePicker {
  return {
    async pickTextFile(maxByteCount) {
      try {
        // No type filter: providers report .ics, .csv and .json files under inconsistent MIME types.
        const [{ uri, name, size }] = await pick();
        if (size !== null && size > maxByteCount) return { status: 'tooLarge' };
        return await readTextFile(uri, name ?? '', maxByteCount);
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return { status: 'cancelled' };
        throw error;
      }
    },
  };
}
