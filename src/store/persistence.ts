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

/** Describes this phone's storage, so it is in no backup or recovery copy. */
const PENDING_RECOVERY_KEY = 'hasPendingRecovery';

/** Returns a job that reads storage until a read succeeds, and writes each change as one transaction. */
export function createStorageSync(state: StateStore, { storage, clock, errorLog }: Adapters): () => Promise<void> {
  const initialData = state.getState().data;
  /** The data that needs no write, because it equals what was last read or written. */
  let cleanData: AppData | null = initialData;
  /** The value of `hasPendingRecovery` that needs no write. */
  let wasRecoveryPending = false;
  /** What storage holds, as last read or written. */
  let storedEntries: StorageEntries = {};
  /** True while `storedEntries` has a value that could not be decoded. The next write copies them to a recovery key. */
  let isDamaged = false;

  async function readStorage(): Promise<void> {
    const { [PENDING_RECOVERY_KEY]: pendingText, ...entries } = await storage.getMany([
      ...STORAGE_KEYS,
      PENDING_RECOVERY_KEY,
    ]);
    const decoded = decodeStorage(entries);
    const edited = state.getState().data;
    storedEntries = entries;
    isDamaged = decoded.isDamaged;
    wasRecoveryPending = isDamaged || pendingText === 'true';
    state.setState({ hasPendingRecovery: wasRecoveryPending });

    if (decoded.data) {
      cleanData = decoded.data;
      const stored = endExpiredVacations(purgeDeletedSessions(decoded.data), getLocalDate(clock.getNow()));
      state.setState({ loadStatus: 'loaded', data: mergeData({ base: initialData, edited, stored }) });
    } else if (isDamaged && edited === initialData) {
      state.setState({ loadStatus: 'unreadable' });
    } else {
      cleanData = null;
      state.setState({ loadStatus: 'loaded' });
    }
  }

  async function writeStorage(): Promise<void> {
    const { data, hasPendingRecovery } = state.getState();
    if (data === cleanData && hasPendingRecovery === wasRecoveryPending) return;
    const dataEntries = encodeStorage(data, storedEntries);
    const entries = { ...dataEntries };
    if (isDamaged) entries[RECOVERY_KEY_PREFIX + clock.getNow().toISOString()] = JSON.stringify(storedEntries);
    if (wasRecoveryPending) entries[PENDING_RECOVERY_KEY] = String(hasPendingRecovery);
    await storage.setMany(entries);
    storedEntries = { ...storedEntries, ...dataEntries };
    cleanData = data;
    wasRecoveryPending = hasPendingRecovery;
    isDamaged = false;
  }

  return createSerialJob(async () => {
    try {
      if (state.getState().loadStatus !== 'loaded') await readStorage();
      await writeStorage();
      if (state.getState().hasUnsavedData) state.setState({ hasUnsavedData: false });
    } catch (error) {
      errorLog.logError('storage', error);
      const { data, loadStatus } = state.getState();
      if (loadStatus === 'loading') state.setState({ loadStatus: 'unreadable' });
      if (data === cleanData) return;
      state.setState({ hasUnsavedData: true });
      reportFailure(state, 'storage');
    }
  });
}
