export type FilePickResult =
  { status: 'picked'; fileName: string; bytes: Uint8Array } | { status: 'cancelled' } | { status: 'tooLarge' };

export type FilePicker = {
  /** A file larger than `maxByteCount` is refused without being read. Rejects when the file cannot be opened. */
  pickFile: (maxByteCount: number) => Promise<FilePickResult>;
};
