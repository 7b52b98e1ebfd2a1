export function createFakeStorage(initialEntries = {}) {
  const storage = {
    entries: { ...initialEntries },
    writeCount: 0,
    isReadFailing: false,
    isWriteFailing: false,
    async getMany(keys) {
      if (storage.isReadFailing) throw new Error('getMany failed');
      return Object.fromEntries(keys.map((key) => [key, storage.entries[key] ?? null]));
    },
    async getAllKeys() {
      if (storage.isReadFailing) throw new Error('getAllKeys failed');
      return Object.keys(storage.entries);
    },
    async setMany(entries) {
      if (storage.isWriteFailing) throw new Error('setMany failed');
      Object.assign(storage.entries, entries);
      storage.writeCount++;
    },
    async removeMany(keys) {
      if (storage.isWriteFailing) throw new Error('removeMany failed');
      for (const key of keys) delete storage.entries[key];
    },
  };
  return storage;
}
