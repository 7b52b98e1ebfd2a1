import { stat, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';

import { createPickResult, type FilePicker, type FilePickResult } from '@/platform/file-picker';

// Hermes has TextEncoder, but React Native's types do not declare it.
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

const BYTE_ORDER_MARK_BYTE_COUNT = 3;

/** React Native reads and decodes a `file:` URI off the JavaScript thread, and needs no network permission for it. */
async function decodeFile(localUri: string, fileName: string, byteCount: number): Promise<FilePickResult> {
  const text: string | null = await (await fetch(localUri)).text();
  // iOS resolves null for invalid UTF-8, drops a byte-order mark, and truncates the text at the first NUL.
  if (text === null) return { status: 'notText' };
  const missingByteCount = byteCount - new TextEncoder().encode(text).length;
  const isComplete = missingByteCount === 0 || missingByteCount === BYTE_ORDER_MARK_BYTE_COUNT;
  return isComplete ? createPickResult(fileName, text) : { status: 'notText' };
}

async function readTextFile(uri: string, fileName: string, maxByteCount: number): Promise<FilePickResult> {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked.txt' }], destination: 'cachesDirectory' });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  // react-native-fs takes the text after `file://` as a path without decoding it.
  const filePath = decodeURIComponent(copy.localUri);
  try {
    // An Android document provider may omit the size from the picker's result.
    const { size } = await stat(filePath);
    if (size > maxByteCount) return { status: 'tooLarge' };
    return await decodeFile(copy.localUri, fileName, size);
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
