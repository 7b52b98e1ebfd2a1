import * as z from 'zod';

import { type AppData, appDataSchema, createDefaultSettings } from '@/domain/app-data';
import { getLocalDate, getMonday } from '@/domain/date';
import { MAX_SESSION_COUNT, MAX_SUBJECT_LENGTH } from '@/domain/limits';
import { findOverlappingSession } from '@/domain/overlap';
import { type ClassSession, classSessionSchema, type Timetable, timetableSchema } from '@/domain/schemas';
import { parseJson, type StorageEntries } from '@/domain/storage-format';
import { DEFAULT_WALLPAPER_CONFIG } from '@/domain/wallpaper/config';

import { removeUnreachableRecords } from './consistency';
import { readRecords } from './read-records';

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

const subjectSchema = z.object({ subject: z.string() }).catch({ subject: '' });
const identitySchema = timetableSchema.pick({ id: true, name: true, kind: true, label: true });

function salvageSessions(records: unknown[]): { sessions: ClassSession[]; lostSubjects: string[] } {
  const sessionsByTimetableId = new Map<string, ClassSession[]>();
  const lostSubjects: string[] = [];
  for (const record of records) {
    const session = classSessionSchema.safeParse(record).data;
    if (session?.deletedAt) continue;
    const siblings = (session && sessionsByTimetableId.get(session.timetableId)) ?? [];
    if (session && siblings.length < MAX_SESSION_COUNT && !findOverlappingSession(session, siblings)) {
      sessionsByTimetableId.set(session.timetableId, [...siblings, session]);
    } else {
      lostSubjects.push(subjectSchema.parse(record).subject.slice(0, MAX_SUBJECT_LENGTH));
    }
  }
  return { sessions: [...sessionsByTimetableId.values()].flat(), lostSubjects };
}

/** A timetable that is invalid or missing is rebuilt with defaults, so that its classes are kept. */
function salvageTimetables(
  records: unknown[],
  sessions: ClassSession[],
  fallbackName: string,
  now: Date,
): { timetables: Timetable[]; rebuiltCount: number } {
  const validTimetables = records.flatMap((record) => timetableSchema.safeParse(record).data ?? []);
  const identities = records.flatMap((record) => identitySchema.safeParse(record).data ?? []);
  const ids = new Set([...identities.map(({ id }) => id), ...sessions.map(({ timetableId }) => timetableId)]);

  const timetables = [...ids].map((id): Timetable => {
    const timetable = validTimetables.find((candidate) => candidate.id === id) ?? {
      ...(identities.find((identity) => identity.id === id) ?? { id, name: fallbackName, kind: 'own', label: null }),
      createdAt: now.toISOString(),
      periods: [],
      weekRotation: null,
      excludedDateRanges: [],
    };
    const needsRotation = sessions.some((session) => session.timetableId === id && session.rotationWeek !== null);
    if (timetable.weekRotation || !needsRotation) return timetable;
    return { ...timetable, weekRotation: { anchorDate: getMonday(getLocalDate(now)), pausesOverBreaks: false } };
  });
  return { timetables, rebuiltCount: timetables.filter((timetable) => !validTimetables.includes(timetable)).length };
}

/** Returns every valid timetable and class of storage that `decodeStorage` refused, and what had to be left out. */
export function salvageStorage(entries: StorageEntries, fallbackName: string, now: Date): Salvage {
  const storedTimetables = readRecords(entries.timetables ?? '');
  const storedSessions = readRecords(entries.sessions ?? '');
  const { sessions, lostSubjects } = salvageSessions(storedSessions.records);
  const { timetables, rebuiltCount } = salvageTimetables(storedTimetables.records, sessions, fallbackName, now);
  const settings = parseJson(entries.settings, appDataSchema.shape.settings);
  const vacations = parseJson(entries.vacations, appDataSchema.shape.vacations);
  const wallpaper = parseJson(entries.wallpaper, appDataSchema.shape.wallpaper);

  const intactSections = {
    timetables: storedTimetables.isIntact,
    sessions: storedSessions.isIntact,
    settings,
    vacations,
    wallpaper,
  };
  const damagedSections = appDataSchema.keyof().options.filter((section) => !intactSections[section]);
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
