import type { KeyValueStorage } from '@/platform/key-value-storage';

import { throwIfFailing } from '../device-state';

const KEY_PREFIX = 'storage.';

export function createStorage(): KeyValueStorage {
  return {
    async getMany(keys) {
      throwIfFailing('storageRead');
      return Object.fromEntries(keys.map((key) => [key, localStorage.getItem(KEY_PREFIX + key)]));
    },
    async getAllKeys() {
      throwIfFailing('storageRead');
      return Object.keys(localStorage)
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length));
    },
    async setMany(entries) {
      throwIfFailing('storageWrite');
      for (const [key, value] of Object.entries(entries)) localStorage.setItem(KEY_PREFIX + key, value);
    },
    async removeMany(keys) {
      throwIfFailing('storageWrite');
      for (const key of keys) localStorage.removeItem(KEY_PREFIX + key);
    },
  };
}
