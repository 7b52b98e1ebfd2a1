import { NativeModules } from 'react-native';

const MAX_BYTE_COUNT = 100;
const documentPicker = { pick: jest.fn(), keepLocalCopy: jest.fn() };
const fileSystem = {
  getConstants: () => ({}),
  addListener() {},
  removeListeners() {},
  stat: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
};

// Only the native modules are replaced. The libraries read them when they are imported.
Object.assign(NativeModules, { RNDocumentPicker: documentPicker, ReactNativeFs: fileSystem });
const { createFilePicker } = require('@/platform/native/file-picker');

function mockFile(bytes, metadata = { name: 'term.xlsx', size: bytes.length }) {
  jest.resetAllMocks();
  documentPicker.pick.mockResolvedValue([{ uri: 'content://documents/1', ...metadata }]);
  documentPicker.keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///My%20Caches/1/picked' }]);
  fileSystem.stat.mockResolvedValue({ size: bytes.length });
  fileSystem.readFile.mockResolvedValue(bytes.toString('base64'));
}

function pickFile() {
  return createFilePicker().pickFile(MAX_BYTE_COUNT);
}

test.each([[[0x50, 0x4b, 0x00, 0xff]], [[]]])('returns the name and the bytes %j', async (bytes) => {
  mockFile(Buffer.from(bytes));
  expect(await pickFile()).toEqual({ status: 'picked', fileName: 'term.xlsx', bytes: Uint8Array.from(bytes) });
});

test.each([null, undefined])('reads a file whose name and size are %s', async (value) => {
  mockFile(Buffer.from('Math'), { name: value, size: value });
  expect(await pickFile()).toMatchObject({ status: 'picked', fileName: '' });
});

test.each([101, null, undefined])(
  'refuses an oversized file without reading it when the reported size is %s',
  async (size) => {
    mockFile(Buffer.alloc(MAX_BYTE_COUNT + 1), { size });
    expect(await pickFile()).toEqual({ status: 'tooLarge' });
    expect(fileSystem.readFile).not.toHaveBeenCalled();
  },
);

test('resolves when the user cancels', async () => {
  documentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickFile()).toEqual({ status: 'cancelled' });
});

test('rejects when the file cannot be copied', async () => {
  mockFile(Buffer.from('Math'));
  documentPicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);
  await expect(pickFile()).rejects.toThrow('offline');
});

test('deletes its copy even when reading fails', async () => {
  mockFile(Buffer.from('Math'));
  fileSystem.readFile.mockRejectedValue(new Error('EIO'));
  await expect(pickFile()).rejects.toThrow('EIO');
  expect(fileSystem.unlink).toHaveBeenCalledWith('/My Caches/1');
});
