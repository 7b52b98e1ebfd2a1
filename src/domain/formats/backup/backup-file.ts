import * as z from 'zod';

import type { Result } from '@/domain/common/result';
import { assembleTimetables, type DataFormat, SECTION_NAMES, type SectionName } from '@/domain/formats/data-format';
import { parseJson } from '@/domain/formats/parse-json';
import { BACKUP_FORMATS, DATA_VERSION, parseSections, type Sections } from '@/domain/formats/sections';
import { buildSections } from '@/domain/formats/v2/build-sections';
import type { AppData } from '@/domain/timetable/app-data';
import { MAX_TIMETABLE_COUNT, SCHEDULE_LIMITS } from '@/domain/timetable/limits';
import { purgeDeletedSessions } from '@/domain/timetable/session-deletion';
import { removeDanglingIds } from '@/domain/timetable/settings-edits';

import { type ConsistencyError, findReferenceError, findTimetableError } from './consistency';

/** Holds 6,000 classes with full-length text, as version 1 could, even if JSON escapes every character as six bytes. */
export const MAX_BACKUP_FILE_BYTES = 32 * 1024 * 1024;

const FORMAT_NAME = 'weekglass-backup';
const MAX_TOTAL_SESSION_COUNT =
  MAX_TIMETABLE_COUNT * (SCHEDULE_LIMITS.repeatingSessions + SCHEDULE_LIMITS.datedChanges);

const headerSchema = z.looseObject({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });
const bodySchema = z.object({ createdAt: z.iso.datetime(), data: z.looseObject({}) });

export type Backup = { createdAt: string; data: AppData };

export type BackupError =
  | ConsistencyError
  | { code: 'notBackup' | 'newerVersion' | 'incomplete' | 'tooManyTotalSessions' }
  | { code: 'invalidSection'; section: SectionName };

/** Fails instead of writing a file that `decodeBackup` would refuse. */
export function encodeBackup(currentData: AppData, now: Date): Result<string, ConsistencyError> {
  const error = findTimetableError(currentData.timetables, { allowsOverlap: true });
  if (error) return { ok: false, error };
  // The photo is a file on this phone, so its name means nothing on another.
  const wallpaper = { ...currentData.wallpaper, photoUri: null };
  const data = buildSections(removeDanglingIds(purgeDeletedSessions({ ...currentData, wallpaper })));
  const file = { format: FORMAT_NAME, version: DATA_VERSION, createdAt: now.toISOString(), data };
  return { ok: true, value: JSON.stringify(file) };
}

/** Reads only the lengths of arrays, so that an oversized file is refused before its records are validated. */
function findLimitError(values: Record<string, unknown>): BackupError | null {
  const exceedsLength = (name: SectionName, maxLength: number): boolean =>
    Array.isArray(values[name]) && values[name].length > maxLength;

  if (exceedsLength('timetables', MAX_TIMETABLE_COUNT)) return { code: 'tooManyTimetables' };
  if (exceedsLength('sessions', MAX_TOTAL_SESSION_COUNT)) return { code: 'tooManyTotalSessions' };
  const section = (['vacations', 'baselines'] as const).find((name) => exceedsLength(name, MAX_TIMETABLE_COUNT));
  return section ? { code: 'invalidSection', section } : null;
}

function decodeData(format: DataFormat, values: Record<string, unknown>): Result<AppData, BackupError> {
  const limitError = findLimitError(values);
  if (limitError) return { ok: false, error: limitError };

  const sections = parseSections(format, (name) => values[name]);
  const section = SECTION_NAMES.find((name) => !sections[name]);
  if (section) return { ok: false, error: { code: 'invalidSection', section } };

  const { settings, wallpaper, ...entries } = sections as Required<Sections>;
  const timetables = assembleTimetables(format, entries);
  const error = findReferenceError(entries, settings) ?? findTimetableError(timetables, format);
  return error ? { ok: false, error } : { ok: true, value: { timetables, settings, wallpaper } };
}

/** Reads any released version. */
export function decodeBackup(text: string): Result<Backup, BackupError> {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  const file = parseJson(json, headerSchema);
  if (!file) {
    const isTruncatedBackup = json.startsWith('{') && json.includes(`"${FORMAT_NAME}"`);
    return { ok: false, error: { code: isTruncatedBackup ? 'incomplete' : 'notBackup' } };
  }
  const format = BACKUP_FORMATS.find(({ version }) => version === file.version);
  if (!format) return { ok: false, error: { code: 'newerVersion' } };
  const body = bodySchema.safeParse(file).data;
  if (!body) return { ok: false, error: { code: 'incomplete' } };

  const result = decodeData(format, body.data);
  return result.ok ? { ok: true, value: { createdAt: body.createdAt, data: result.value } } : result;
}
