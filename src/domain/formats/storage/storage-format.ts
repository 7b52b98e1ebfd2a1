import * as z from 'zod';

import { assembleTimetables, SECTION_NAMES } from '@/domain/formats/data-format';
import { parseJson } from '@/domain/formats/parse-json';
import { DATA_VERSION, parseSections, STORAGE_FORMATS } from '@/domain/formats/sections';
import { isScheduleConsistent } from '@/domain/schedule/consistency';
import type { AppData } from '@/domain/timetable/app-data';
import { createDefaultSettings } from '@/domain/timetable/settings';
import { DEFAULT_WALLPAPER_CONFIG } from '@/domain/wallpaper/config';

import { serializeSection } from './section-text';

export const STORAGE_KEYS: readonly string[] = ['schemaVersion', ...SECTION_NAMES];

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

const UNREADABLE: DecodedStorage = { data: null, isDamaged: true };

/** Reads any released version. An invalid section other than timetables and sessions never discards classes. */
export function decodeStorage(entries: StorageEntries): DecodedStorage {
  if (STORAGE_KEYS.every((key) => typeof entries[key] !== 'string')) return { data: null, isDamaged: false };
  const format = STORAGE_FORMATS.find(({ version }) => String(version) === entries.schemaVersion);
  if (!format) return UNREADABLE;
  const sections = parseSections(format, (name) => parseJson(entries[name], z.unknown()));
  const { sessions, vacations = [], baselines = [], wallpaper = DEFAULT_WALLPAPER_CONFIG } = sections;
  if (!sections.timetables || !sessions) return UNREADABLE;
  const timetables = assembleTimetables(format, { timetables: sections.timetables, sessions, vacations, baselines });
  if (!timetables.every(({ schedule }) => isScheduleConsistent(schedule))) return UNREADABLE;

  const settings = timetables.some(({ id }) => id === sections.settings?.activeTimetableId) && sections.settings;
  return {
    data: { timetables, settings: settings || createDefaultSettings(timetables), wallpaper },
    isDamaged: !settings || SECTION_NAMES.some((name) => !sections[name]),
  };
}

/**
 * Returns the entries of `data` whose text differs from `storedEntries`. When those are of another version, it returns
 * every entry, so that the new version number never labels an old value.
 */
export function encodeStorage(data: AppData, storedEntries: StorageEntries = {}): Record<string, string> {
  const schemaVersion = String(DATA_VERSION);
  const isSameVersion = storedEntries.schemaVersion === schemaVersion;
  const changedEntries = SECTION_NAMES.map((name) => [name, serializeSection(data, name)] as const).filter(
    ([name, text]) => !isSameVersion || text !== storedEntries[name],
  );
  return { schemaVersion, ...Object.fromEntries(changedEntries) };
}
