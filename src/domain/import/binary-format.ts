import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';

import { listZipEntries } from './zip-entries';

export type BinaryFormat =
  | 'workbook'
  | 'oldWorkbook'
  | 'encrypted'
  | 'numbers'
  | 'openDocument'
  | 'document'
  | 'pdf'
  | 'image'
  | 'archive'
  | 'damaged';

const SIGNATURE_LENGTH = 12;
const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
/** PNG, JPEG, GIF, WebP, and HEIC or AVIF. */
const IMAGE_SIGNATURE_PATTERN = /^(?:\x89PNG|\xFF\xD8\xFF|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(?:hei|mif|avi))/s;
const FORMATS_BY_ENTRY_NAME: [RegExp, BinaryFormat][] = [
  [/^xl\/workbook\.bin$/, 'oldWorkbook'],
  [/^xl\//, 'workbook'],
  [/\.iwa$|(?:^|\/)Index\.zip$/, 'numbers'],
  [/^(?:word|ppt|Contents)\//, 'document'],
  [/^content\.xml$/, 'openDocument'],
];

function identifyArchive(bytes: Uint8Array): BinaryFormat {
  const entries = listZipEntries(bytes);
  if (!entries) return 'damaged';
  return FORMATS_BY_ENTRY_NAME.find(([pattern]) => entries.some(({ name }) => pattern.test(name)))?.[1] ?? 'archive';
}

/** Old Office files, Hangul files and encrypted Office files share this container, whose stream names are UTF-16. */
function identifyCompoundFile(fileName: string, bytes: Uint8Array): BinaryFormat {
  if (isomorphicDecode(bytes).includes([...'EncryptedPackage'].join('\0'))) return 'encrypted';
  return /\.(?:doc|ppt|hwp)$/i.test(fileName) ? 'document' : 'oldWorkbook';
}

/** Returns null when `bytes` has none of the known signatures. */
export function identifyBinaryFormat(fileName: string, bytes: Uint8Array): BinaryFormat | null {
  const signature = isomorphicDecode(bytes.subarray(0, SIGNATURE_LENGTH));
  if (signature.startsWith(ZIP_SIGNATURE)) return identifyArchive(bytes);
  if (signature.startsWith(COMPOUND_FILE_SIGNATURE)) return identifyCompoundFile(fileName, bytes);
  if (signature.startsWith('%PDF')) return 'pdf';
  return IMAGE_SIGNATURE_PATTERN.test(signature) ? 'image' : null;
}
