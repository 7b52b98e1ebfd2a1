import { removeUnreachableRecords } from '@/domain/formats/backup/consistency';
import { type AppData, appDataSchema, createDefaultSettings } from '@/domain/timetable/app-data';
import { DEFAULT_WALLPAPER_CONFIG } from '@/domain/wallpaper/config';

import { readRecords } from './read-records';
import { salvageSessions, salvageTimetables } from './salvage-records';
import { parseJson, type StorageEntries } from './storage-format';

export type SalvageLosses = {
  /** The subject of each class that was left out, or an empty string when that is unreadable too. */
  subjects: string[];
  /** The number of timetables that lost their periods, A/B weeks and days off. */
  timetableCount: number;
  /** The stored values that are missing or are not valid as a whole. */
  damagedSections: (keyof AppData)[];
};

/** `data` is null when no timetable or class is valid. */
export type Salvage = { data: AppData | null; losses: SalvageLosses };

/** Returns every valid timetable and class of storage that `decodeStorage` refused, and what had to be left out. */
export function salvageStorage(entries: StorageEntries, fallbackName: string, now: Date): Salvage {
  const storedTimetables = readRecords(entries.timetables ?? '');
  const storedSessions = readRecords(entries.sessions ?? '');
  const { sessions, lostSubjects } = salvageSessions(storedSessions.records);
  const { timetables, rebuiltCount } = salvageTimetables(storedTimetables.records, sessions, fallbackName, now);
  const settings = parseJson(entries.settings, appDataSchema.shape.settings);
  const vacations = parseJson(entries.vacations, appDataSchema.shape.vacations);
  const wallpaper = parseJson(entries.wallpaper, appDataSchema.shape.wallpaper);

  const isIntact = {
    timetables: storedTimetables.isIntact,
    sessions: storedSessions.isIntact,
    settings: Boolean(settings),
    vacations: Boolean(vacations),
    wallpaper: Boolean(wallpaper),
  };
  const damagedSections = appDataSchema.keyof().options.filter((section) => !isIntact[section]);
  const losses = { subjects: lostSubjects, timetableCount: rebuiltCount, damagedSections };
  if (timetables.length === 0) return { data: null, losses };

  const data = removeUnreachableRecords({
    timetables,
    sessions,
    settings: settings ?? createDefaultSettings(timetables),
    vacations: vacations ?? [],
    wallpaper: wallpaper ?? DEFAULT_WALLPAPER_CONFIG,
  });
  return { data, losses };
}
