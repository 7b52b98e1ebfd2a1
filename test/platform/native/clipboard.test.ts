import NativeClipboard from '@react-native-clipboard/clipboard';

import { createClipboard } from '@/platform/native/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => {
  let content = '';
  return { getString: async () => content, setString: jest.fn((text) => void (content = text)) };
});

test('reads the text that was written', async () => {
  await createClipboard().writeText('수학');
  expect(await createClipboard().readText()).toBe('수학');
});

test('rejects when the synchronous native write throws', async () => {
  NativeClipboard.setString.mockImplementationOnce(() => {
    throw new Error('setString failed');
  });
  await expect(createClipboard().writeText('Math')).rejects.toThrow('setString failed');
});
