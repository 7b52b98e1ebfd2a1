import * as z from 'zod';

import { parseJson } from '@/domain/formats/parse-json';
import {
  decodeStorage,
  RECOVERY_KEY_PREFIX,
  STORAGE_KEYS,
  type StorageEntries,
} from '@/domain/formats/storage/storage-format';
import type { KeyValueStorage } from '@/platform/key-value-storage';

export type RecoveryCopy = {
  /** Null for unreadable values that are still under their own keys, because no edit has replaced them yet. */
  createdAt: string | null;
  /** The copy exactly as it is stored. */
  text: string;
};

const entriesSchema = z.record(z.string(), z.string().nullable());

export function getRecoveryEntries(copy: RecoveryCopy): StorageEntries {
  return parseJson(copy.text, entriesSchema) ?? {};
}

/** Returns the newest copy first. Rejects when storage cannot be read. */
export async function listRecoveryCopies(storage: KeyValueStorage, mayBeDamaged: boolean): Promise<RecoveryCopy[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(RECOVERY_KEY_PREFIX));
  const texts = await storage.getMany(keys);
  const copies = keys
    .sort()
    .reverse()
    .map((key) => ({ createdAt: key.slice(RECOVERY_KEY_PREFIX.length), text: texts[key] ?? '' }));
  if (!mayBeDamaged) return copies;

  const entries = await storage.getMany([...STORAGE_KEYS]);
  return decodeStorage(entries).isDamaged ? [{ createdAt: null, text: JSON.stringify(entries) }, ...copies] : copies;
}

export function deleteRecoveryCopy(storage: KeyValueStorage, createdAt: string): Promise<void> {
  return storage.removeMany([RECOVERY_KEY_PREFIX + createdAt]);
}
