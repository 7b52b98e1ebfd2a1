import NativeClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '@/platform/clipboard';

export function createClipboard(): Clipboard {
  return {
    readText: () => NativeClipboard.getString(),
    writeText: async (text) => NativeClipboard.setString(text),
  };
}
