import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/platform/key-value-storage';

export function createStorage(): KeyValueStorage {
  // A named database runs `setMany` as one transaction. The package's default export is not atomic on iOS.
  return createAsyncStorage('weekglass');
}
