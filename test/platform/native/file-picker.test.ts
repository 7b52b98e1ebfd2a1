import { isUtf8 } from 'node:buffer';

import { stat, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { createFilePicker } from '@/platform/native/file-picker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ stat: jest.fn(), unlink: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const MAX_BYTE_COUNT = 100;

/** What `Response.text` resolves to: `String(bytes, charset)` on Android, an NSString read as a C string on iOS. */
const DECODERS = {
  android: (bytes) => bytes.toString(),
  ios: (bytes) => (isUtf8(bytes) ? new TextDecoder().decode(bytes).split('\0')[0] : null),
};

function mockFile(bytes, { platform = 'ios', reportedSize = bytes.length } = {}) {
  jest.resetAllMocks();
  pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'term.ics', size: reportedSize }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///My%20Caches/1/picked.txt' }]);
  stat.mockResolvedValue({ size: bytes.length });
  global.fetch = jest.fn(async () => ({ text: async () => DECODERS[platform](bytes) }));
}

function pickFile() {
  return createFilePicker().pickFile(MAX_BYTE_COUNT);
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('returns the name and the text without its byte-order mark', async () => {
    mockFile(Buffer.from('\uFEFF수학'), { platform });
    expect(await pickFile()).toEqual({ status: 'picked', fileName: 'term.ics', text: '수학' });
  });

  test.each([
    ['CP949', Buffer.from([0xbc, 0xf6, 0xc7, 0xd0])],
    ['Latin-1', Buffer.from('Français', 'latin1')],
    ['UTF-16', Buffer.from('Math', 'utf16le')],
    ['.xlsx', Buffer.from([0x50, 0x4b, 0x03, 0x04, 0x14, 0x00])],
    ['partly zeroed', Buffer.from('Math\0\0\0Music')],
  ])('refuses a %s file as not text', async (_, bytes) => {
    mockFile(bytes, { platform });
    expect(await pickFile()).toEqual({ status: 'notText' });
  });
});

test.each([101, null])('refuses an oversized file without reading it when the reported size is %s', async (size) => {
  mockFile(Buffer.alloc(MAX_BYTE_COUNT + 1, 'a'), { reportedSize: size });
  expect(await pickFile()).toEqual({ status: 'tooLarge' });
  expect(fetch).not.toHaveBeenCalled();
});

test('resolves when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickFile()).toEqual({ status: 'cancelled' });
});

test('rejects when the file cannot be copied', async () => {
  mockFile(Buffer.from('Math'));
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);
  await expect(pickFile()).rejects.toThrow('offline');
});

test('deletes its copy even when reading fails', async () => {
  mockFile(Buffer.from('Math'));
  fetch.mockRejectedValue(new Error('EIO'));
  await expect(pickFile()).rejects.toThrow('EIO');
  expect(unlink).toHaveBeenCalledWith('file:///My Caches/1');
});
