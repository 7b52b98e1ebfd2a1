export type SharedFile = { fileName: string; mimeType: string };

/** The system share sheet. Each method also resolves when the user cancels. */
export type ShareSheet = {
  shareText: (text: string) => Promise<void>;
  /** Shares a copy of the file at `uri`, so the caller can delete the original as soon as this resolves. */
  shareFile: (file: SharedFile & { uri: string }) => Promise<void>;
  /** Shares `text` as a UTF-8 file. */
  shareTextFile: (file: SharedFile & { text: string }) => Promise<void>;
};
