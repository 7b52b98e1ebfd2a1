import * as z from 'zod';

import type { Result } from '@/domain/common/result';
import { parseJson } from '@/domain/formats/storage/storage-format';
import { dataSchemaV1 } from '@/domain/formats/v1/records';
import type { AppData } from '@/domain/timetable/app-data';
import { MAX_SESSION_COUNT, MAX_TIMETABLE_COUNT } from '@/domain/timetable/limits';

import { type ConsistencyError, findConsistencyError, removeUnreachableRecords } from './consistency';

/** Holds the maximum number of classes with full-length text, even if JSON escapes every character as six bytes. */
export const MAX_BACKUP_FILE_BYTES = 32 * 1024 * 1024;

const FORMAT_NAME = 'weekglass-backup';
const FORMAT_VERSION = 1;

const headerSchema = z.looseObject({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });
const backupSchema = z.object({ createdAt: z.iso.datetime(), data: dataSchemaV1 });
const sectionSchema = dataSchemaV1.keyof();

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

/** Reads only the lengths of arrays, so that an oversized file is refused before its records are validated. */
function findLimitError(data: unknown): BackupError | null {
  const { timetables, sessions, vacations } = z.looseObject({}).catch({}).parse(data);
  const exceedsLength = (records: unknown, maxLength: number): boolean =>
    Array.isArray(records) && records.length > maxLength;
  if (exceedsLength(timetables, MAX_TIMETABLE_COUNT)) return { code: 'tooManyTimetables' };
  if (exceedsLength(sessions, MAX_TIMETABLE_COUNT * MAX_SESSION_COUNT)) return { code: 'tooManyTotalSessions' };
  if (exceedsLength(vacations, MAX_TIMETABLE_COUNT)) return { code: 'invalidSection', section: 'vacations' };
  return null;
}

/** Distinguishes a backup that was cut off from any other file. */
function getHeaderError(json: string): BackupError {
  const hasFormatName = json.startsWith('{') && json.includes(`"${FORMAT_NAME}"`);
  return { code: hasFormatName ? 'incomplete' : 'notBackup' };
}

/** The path of an issue inside `data` starts with `['data', section]`. */
function getSchemaError({ issues }: z.ZodError): BackupError {
  const section = sectionSchema.safeParse(issues[0]?.path[1]).data;
  return section ? { code: 'invalidSection', section } : { code: 'incomplete' };
}

export function decodeBackup(text: string): Result<Backup, BackupError> {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  const file = parseJson(json, headerSchema);
  if (!file) return { ok: false, error: getHeaderError(json) };
  if (file.version > FORMAT_VERSION) return { ok: false, error: { code: 'newerVersion' } };

  const limitError = findLimitError(file.data);
  if (limitError) return { ok: false, error: limitError };

  const { data: backup, error: schemaError } = backupSchema.safeParse(file);
  if (schemaError) return { ok: false, error: getSchemaError(schemaError) };

  const consistencyError = findConsistencyError(backup.data);
  return consistencyError ? { ok: false, error: consistencyError } : { ok: true, value: backup };
}
