/** Assign `result`, such as `{ status: 'picked', fileName, text }`, before the app opens the picker. */
export function createFakeFilePicker() {
  const filePicker = {
    result: { status: 'cancelled' },
    pickTextFile: jest.fn(async () => filePicker.result),
  };
  return filePicker;
}
