import { Unzip, UnzipInflate } from 'fflate';

import { MAX_INFLATED_BYTES } from '@/domain/import/spreadsheet/table/table';

/** The sheets and what they refer to, but no picture, chart or theme. */
const PART_NAME_PATTERN = /^xl\/(?:_rels\/|worksheets\/)?[^/]+\.(?:xml|rels)$/i;
/** Deflate expands by at most 1,032 times, so one slice overshoots the limit by at most 1 MiB. */
const SLICE_BYTE_COUNT = 1024;

/**
 * Returns the inflated chunks of each part by its lower-case path, or null when they exceed `MAX_INFLATED_BYTES`. It
 * counts the output, because the sizes that an archive declares can be false. Throws when `bytes` is corrupt.
 */
export function inflateParts(bytes: Uint8Array): Map<string, Uint8Array[]> | null {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let inflatedByteCount = 0;
  const archive = new Unzip((entry) => {
    if (!PART_NAME_PATTERN.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    chunksByPath.set(entry.name.toLowerCase(), chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      inflatedByteCount += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
    const endOffset = offset + SLICE_BYTE_COUNT;
    archive.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    if (inflatedByteCount > MAX_INFLATED_BYTES) return null;
  }
  return chunksByPath;
}
