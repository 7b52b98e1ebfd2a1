import { createFakeAdapters } from '@test/fakes/adapters';

import { encodeStorage } from '@/domain/formats/storage/storage-format';
import { createAppStore } from '@/store/app-store';

/** Creates and loads a store. Pass the `adapters` of an earlier launch to simulate a restart. */
export async function launchStore({ data, adapters = createFakeAdapters() } = {}) {
  if (data) Object.assign(adapters.storage.entries, encodeStorage(data));
  const store = createAppStore(adapters);
  await store.loadState();
  await store.syncAll();
  return { store, adapters, getData: () => store.state.getState().data };
}
