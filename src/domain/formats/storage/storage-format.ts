import type * as z from 'zod';

import { dataSchemaV1 } from '@/domain/formats/v1/records';
import { type AppData, createDefaultSettings } from '@/domain/timetable/app-data';
import { DEFAULT_WALLPAPER_CONFIG } from '@/domain/wallpaper/config';

const SCHEMA_VERSION = 1;
const DATA_KEYS = dataSchemaV1.keyof().options;

export const STORAGE_KEYS: readonly string[] = ['schemaVersion', ...DATA_KEYS];

/** A key with this prefix and an ISO timestamp holds, as JSON, the `StorageEntries` that could not be decoded. */
export const RECOVERY_KEY_PREFIX = 'recovery.';

/** JSON text by storage key. A missing key is null. */
export type StorageEntries = Record<string, string | null>;

type DecodedStorage = {
  /** Null when storage is empty or its timetables and sessions cannot be decoded. */
  data: AppData | null;
  /** True when a stored value is not represented in `data`, so overwriting it would lose information. */
  isDamaged: boolean;
};

/** Returns undefined when `text` is missing, is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string | null | undefined, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

/** Invalid settings, vacations or wallpaper choices fall back to their defaults and never discard classes. */
export function decodeStorage(entries: StorageEntries): DecodedStorage {
  if (STORAGE_KEYS.every((key) => typeof entries[key] !== 'string')) return { data: null, isDamaged: false };

  const { shape } = dataSchemaV1;
  const timetables = parseJson(entries.timetables, shape.timetables);
  const sessions = parseJson(entries.sessions, shape.sessions);
  if (entries.schemaVersion !== String(SCHEMA_VERSION) || !timetables || !sessions)
    return { data: null, isDamaged: true };

  const storedSettings = parseJson(entries.settings, shape.settings);
  const settings = timetables.some(({ id }) => id === storedSettings?.activeTimetableId) ? storedSettings : undefined;
  const vacations = parseJson(entries.vacations, shape.vacations);
  const wallpaper = parseJson(entries.wallpaper, shape.wallpaper);
  const data = {
    timetables,
    sessions,
    settings: settings ?? createDefaultSettings(timetables),
    vacations: vacations ?? [],
    wallpaper: wallpaper ?? DEFAULT_WALLPAPER_CONFIG,
  };
  return { data, isDamaged: !settings || !vacations || !wallpaper };
}

/** Returns the entries of `data` that differ from `storedData`, or all of them when `storedData` is null. */
export function encodeStorage(data: AppData, storedData: AppData | null = null): Record<string, string> {
  const changedKeys = DATA_KEYS.filter((key) => data[key] !== storedData?.[key]);
  const entries = Object.fromEntries(changedKeys.map((key) => [key, JSON.stringify(data[key])]));
  return { schemaVersion: String(SCHEMA_VERSION), ...entries };
}
