import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { unzipSync } from 'fflate';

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

/** Reads the directory of a zip archive and inflates nothing. Returns null when `bytes` has no valid directory. */
function listEntryNames(bytes: Uint8Array): string[] | null {
  const names: string[] = [];
  try {
    unzipSync(bytes, {
      filter({ name }) {
        // fflate trusts the declared entry count, and reads empty names past the end of `bytes`.
        if (name === '') throw new RangeError(`entry ${names.length} must have a name`);
        names.push(name);
        return false;
      },
    });
    return names;
  } catch {
    return null;
  }
}

function identifyArchive(bytes: Uint8Array): BinaryFormat {
  const names = listEntryNames(bytes);
  if (!names) return 'damaged';
  return FORMATS_BY_ENTRY_NAME.find(([pattern]) => names.some((name) => pattern.test(name)))?.[1] ?? 'archive';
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
