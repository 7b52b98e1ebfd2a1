export type FilePickResult =
  | { status: 'picked'; fileName: string; text: string }
  | { status: 'cancelled' }
  | { status: 'tooLarge' }
  /** The file's bytes are not UTF-8 text. */
  | { status: 'notText' };

export type FilePicker = {
  /** A file larger than `maxByteCount` is refused without being read. Rejects when the file cannot be opened. */
  pickTextFile: (maxByteCount: number) => Promise<FilePickResult>;
};
