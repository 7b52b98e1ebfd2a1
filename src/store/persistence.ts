import {
  decodeStorage,
  encodeStorage,
  RECOVERY_KEY_PREFIX,
  STORAGE_KEYS,
  type StorageEntries,
} from '@/domain/formats/storage/storage-format';
import { getLocalDate } from '@/domain/time/date';
import type { AppData } from '@/domain/timetable/app-data';
import { mergeData } from '@/domain/timetable/merge-data';
import { purgeDeletedSessions } from '@/domain/timetable/session-deletion';
import { endExpiredVacations } from '@/domain/timetable/vacation';
import type { Adapters } from '@/platform/adapters';

import { reportFailure, type StateStore } from './app-state';
import { createSerialJob } from './serial-job';

/** Returns a job that reads storage until a read succeeds, and writes each change as one transaction. */
export function createStorageSync(state: StateStore, { storage, clock }: Adapters): () => Promise<void> {
  const initialData = state.getState().data;
  /** The data that needs no write, because it equals what was last read or written. */
  let cleanData: AppData | null = initialData;
  /** What storage holds, as last read or written. */
  let storedEntries: StorageEntries = {};
  /** Stored values that could not be decoded. The next write copies them to a recovery key. */
  let damagedEntries: StorageEntries | null = null;

  async function readStorage(): Promise<void> {
    const entries = await storage.getMany([...STORAGE_KEYS]);
    const decoded = decodeStorage(entries);
    const edited = state.getState().data;
    storedEntries = entries;
    damagedEntries = decoded.isDamaged ? entries : null;

    if (decoded.data) {
      cleanData = decoded.data;
      const stored = endExpiredVacations(purgeDeletedSessions(decoded.data), getLocalDate(clock.getNow()));
      state.setState({ loadStatus: 'loaded', data: mergeData({ base: initialData, edited, stored }) });
    } else if (decoded.isDamaged && edited === initialData) {
      state.setState({ loadStatus: 'unreadable' });
    } else {
      cleanData = null;
      state.setState({ loadStatus: 'loaded' });
    }
  }

  async function writeStorage(): Promise<void> {
    const { data } = state.getState();
    if (data === cleanData) return;
    const entries = encodeStorage(data, storedEntries);
    if (damagedEntries) entries[RECOVERY_KEY_PREFIX + clock.getNow().toISOString()] = JSON.stringify(damagedEntries);
    await storage.setMany(entries);
    storedEntries = { ...storedEntries, ...entries };
    cleanData = data;
    damagedEntries = null;
  }

  return createSerialJob(async () => {
    try {
      if (state.getState().loadStatus !== 'loaded') await readStorage();
      await writeStorage();
    } catch {
      const { data, loadStatus } = state.getState();
      if (loadStatus === 'loading') state.setState({ loadStatus: 'unreadable' });
      if (data !== cleanData) reportFailure(state, 'storage');
    }
  });
}
