import * as z from 'zod';

import { type AppData, appDataSchema } from '@/domain/app-data';
import { MAX_SESSION_COUNT, MAX_TIMETABLE_COUNT } from '@/domain/limits';
import type { Result } from '@/domain/result';
import { parseJson } from '@/domain/storage-format';

import { type ConsistencyError, findConsistencyError, removeUnreachableRecords } from './consistency';

/** Holds the maximum number of classes with full-length text, even if JSON escapes every character as six bytes. */
export const MAX_BACKUP_FILE_BYTES = 32 * 1024 * 1024;

const FORMAT_NAME = 'weekglass-backup';
const FORMAT_VERSION = 1;

const headerSchema = z.looseObject({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });
const backupSchema = z.object({ createdAt: z.iso.datetime(), data: appDataSchema });
const sectionSchema = appDataSchema.keyof();

export type Backup = z.infer<typeof backupSchema>;

export type BackupError =
  | ConsistencyError
  | { code: 'notBackup' | 'newerVersion' | 'incomplete' | 'tooManyTotalSessions' }
  | { code: 'invalidSection'; section: keyof AppData };

/** Fails instead of writing a file that `decodeBackup` would refuse. */
export function encodeBackup(currentData: AppData, now: Date): Result<string, ConsistencyError> {
  // The photo is a file on this phone, so its name means nothing on another.
  const data = removeUnreachableRecords({ ...currentData, wallpaper: { ...currentData.wallpaper, photoUri: null } });
  const error = findConsistencyError(data);
  if (error) return { ok: false, error };
  const file = { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt: now.toISOString(), data };
  // The file picker takes a literal U+FFFD as the sign of a file that is not UTF-8.
  return { ok: true, value: JSON.stringify(file).replace(/\uFFFD/g, '\\ufffd') };
}

/** Reads only the array's length, so that an oversized file is refused before its records are validated. */
function countRecords(data: unknown, section: keyof AppData): number {
  const records = z.looseObject({}).safeParse(data).data?.[section];
  return Array.isArray(records) ? records.length : 0;
}

export function decodeBackup(text: string): Result<Backup, BackupError> {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  const file = parseJson(json, headerSchema);
  if (!file) {
    const hasFormatName = json.startsWith('{') && json.includes(`"${FORMAT_NAME}"`);
    return { ok: false, error: { code: hasFormatName ? 'incomplete' : 'notBackup' } };
  }
  if (file.version > FORMAT_VERSION) return { ok: false, error: { code: 'newerVersion' } };
  if (countRecords(file.data, 'timetables') > MAX_TIMETABLE_COUNT)
    return { ok: false, error: { code: 'tooManyTimetables' } };
  if (countRecords(file.data, 'sessions') > MAX_TIMETABLE_COUNT * MAX_SESSION_COUNT)
    return { ok: false, error: { code: 'tooManyTotalSessions' } };
  if (countRecords(file.data, 'vacations') > MAX_TIMETABLE_COUNT)
    return { ok: false, error: { code: 'invalidSection', section: 'vacations' } };

  const parsed = backupSchema.safeParse(file);
  if (!parsed.success) {
    const section = sectionSchema.safeParse(parsed.error.issues[0]?.path[1]).data;
    return { ok: false, error: section ? { code: 'invalidSection', section } : { code: 'incomplete' } };
  }
  const error = findConsistencyError(parsed.data.data);
  return error ? { ok: false, error } : { ok: true, value: parsed.data };
}
