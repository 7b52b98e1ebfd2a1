/** Call `setFile`, or assign `result`, before the app opens the picker. */
export function createFakeFilePicker() {
  const filePicker = {
    result: { status: 'cancelled' },
    pickFile: jest.fn(async () => filePicker.result),
    /** `content` is bytes, or text to encode as UTF-8. */
    setFile(fileName, content) {
      filePicker.result = { status: 'picked', fileName, bytes: Uint8Array.from(Buffer.from(content)) };
    },
  };
  return filePicker;
}
