export type PickedFile = { fileName: string; text: string };

export type FilePickResult =
  | ({ status: 'picked' } & PickedFile)
  | { status: 'cancelled' }
  | { status: 'tooLarge' }
  /** The file's bytes are not UTF-8 text. */
  | { status: 'notText' };

export type FilePicker = {
  /** A file larger than `maxByteCount` is refused without being read. Rejects when the file cannot be opened. */
  pickTextFile: (maxByteCount: number) => Promise<FilePickResult>;
};

/**
 * Validates the output of a UTF-8 decoder, which may write U+FFFD for an invalid sequence. NUL is valid UTF-8 but
 * occurs only in UTF-16 and binary files. The returned text has no byte-order mark.
 */
export function createPickResult(fileName: string, decodedText: string): FilePickResult {
  if (decodedText.includes('\uFFFD') || decodedText.includes('\0')) return { status: 'notText' };
  return { status: 'picked', fileName, text: decodedText.replace(/^\uFEFF/, '') };
}
