import { type UnzipFileInfo, unzipSync } from 'fflate';

/** Reads the directory of a zip archive and inflates nothing. Returns null when `bytes` has no valid directory. */
export function listZipEntries(bytes: Uint8Array): UnzipFileInfo[] | null {
  const entries: UnzipFileInfo[] = [];
  try {
    unzipSync(bytes, {
      filter(entry) {
        // fflate trusts the declared entry count, and reads empty names past the end of `bytes`.
        if (entry.name === '') throw new RangeError(`entry ${entries.length} must have a name`);
        entries.push(entry);
        return false;
      },
    });
    return entries;
  } catch {
    return null;
  }
}
