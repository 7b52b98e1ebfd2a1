import * as z from 'zod';

import { assembleTimetables, SECTION_NAMES, type SectionName } from '@/domain/formats/data-format';
import { parseJson } from '@/domain/formats/parse-json';
import { parseSections, STORAGE_FORMATS } from '@/domain/formats/sections';
import type { AppData } from '@/domain/timetable/app-data';
import { createDefaultSettings } from '@/domain/timetable/settings';
import { removeDanglingIds } from '@/domain/timetable/settings-edits';
import { DEFAULT_WALLPAPER_CONFIG } from '@/domain/wallpaper/config';

import { readRecords } from './read-records';
import { type SalvagedRecords, salvageRecords } from './salvage-records';
import type { StorageEntries } from './storage-format';

export type SalvageLosses = {
  /** The subject of each class that was left out, or an empty string when that is unreadable too. */
  subjects: string[];
  /** The number of timetables that lost their periods, rotation and days off. */
  timetableCount: number;
  /** The stored values that are missing or are not valid as a whole. */
  damagedSections: SectionName[];
};

/** `data` is null when no timetable or class is valid. */
export type Salvage = { data: AppData | null; losses: SalvageLosses };

function countValidRecords({ timetables, sessions, rebuiltCount }: SalvagedRecords): number {
  return timetables.length - rebuiltCount + sessions.length;
}

/** Returns every valid timetable and class of storage that `decodeStorage` refused, and what had to be left out. */
export function salvageStorage(entries: StorageEntries, fallbackName: string, now: Date): Salvage {
  const storedTimetables = readRecords(entries.timetables ?? '');
  const storedSessions = readRecords(entries.sessions ?? '');
  const input = {
    timetableRecords: storedTimetables.records,
    sessionRecords: storedSessions.records,
    fallbackName,
    now,
  };
  // The version number may be the damaged value, so the version is the one that accepts the most records.
  const { format, records } = STORAGE_FORMATS.map((candidate) => ({
    format: candidate,
    records: salvageRecords(candidate, input),
  })).reduce((best, attempt) =>
    countValidRecords(attempt.records) > countValidRecords(best.records) ? attempt : best,
  );

  const sections = parseSections(format, (name) => parseJson(entries[name], z.unknown()));
  const isIntact = { ...sections, timetables: storedTimetables.isIntact, sessions: storedSessions.isIntact };
  const damagedSections = SECTION_NAMES.filter((name) => !isIntact[name]);
  const losses = { subjects: records.lostSubjects, timetableCount: records.rebuiltCount, damagedSections };
  if (records.timetables.length === 0) return { data: null, losses };

  const { vacations = [], baselines = [], wallpaper = DEFAULT_WALLPAPER_CONFIG } = sections;
  const timetables = assembleTimetables(format, { ...records, vacations, baselines });
  const settings = sections.settings ?? createDefaultSettings(timetables);
  return { data: removeDanglingIds({ timetables, settings, wallpaper }), losses };
}
