import * as z from 'zod';

import { findOverlappingSession } from '@/domain/schedule/overlap';
import { getLocalDate, getMonday } from '@/domain/time/date';
import { MAX_SESSION_COUNT, MAX_SUBJECT_LENGTH } from '@/domain/timetable/limits';
import { type ClassSession, classSessionSchema, type Timetable, timetableSchema } from '@/domain/timetable/schemas';

const subjectSchema = z.object({ subject: z.string() });
const identitySchema = timetableSchema.pick({ id: true, name: true, kind: true, label: true });

function readSubject(record: unknown): string {
  return subjectSchema.safeParse(record).data?.subject.slice(0, MAX_SUBJECT_LENGTH) ?? '';
}

/** Leaves out each record that is invalid, overlaps an earlier class or exceeds `MAX_SESSION_COUNT`. */
export function salvageSessions(records: unknown[]): { sessions: ClassSession[]; lostSubjects: string[] } {
  const sessionsByTimetableId = new Map<string, ClassSession[]>();
  const lostSubjects: string[] = [];
  for (const record of records) {
    const session = classSessionSchema.safeParse(record).data;
    if (!session) {
      lostSubjects.push(readSubject(record));
    } else if (session.deletedAt === null) {
      const keptSessions = sessionsByTimetableId.get(session.timetableId) ?? [];
      const canKeep = keptSessions.length < MAX_SESSION_COUNT && !findOverlappingSession(session, keptSessions);
      if (canKeep) sessionsByTimetableId.set(session.timetableId, [...keptSessions, session]);
      else lostSubjects.push(session.subject);
    }
  }
  return { sessions: [...sessionsByTimetableId.values()].flat(), lostSubjects };
}

function rebuildTimetable(identity: z.infer<typeof identitySchema>, now: Date): Timetable {
  return { ...identity, createdAt: now.toISOString(), periods: [], weekRotation: null, excludedDateRanges: [] };
}

/** Makes the week of `now` week A when `timetable` has A or B classes and no rotation. */
function addMissingRotation(timetable: Timetable, sessions: ClassSession[], now: Date): Timetable {
  const needsRotation = sessions.some(({ timetableId, rotationWeek }) => timetableId === timetable.id && rotationWeek);
  if (timetable.weekRotation || !needsRotation) return timetable;
  return { ...timetable, weekRotation: { anchorDate: getMonday(getLocalDate(now)), pausesOverBreaks: false } };
}

/** A timetable that is invalid or missing is rebuilt with defaults, so that its `sessions` are kept. */
export function salvageTimetables(
  records: unknown[],
  sessions: ClassSession[],
  fallbackName: string,
  now: Date,
): { timetables: Timetable[]; rebuiltCount: number } {
  const validTimetables = records.flatMap((record) => timetableSchema.safeParse(record).data ?? []);
  const identities = records.flatMap((record) => identitySchema.safeParse(record).data ?? []);
  const ids = new Set([...identities.map(({ id }) => id), ...sessions.map(({ timetableId }) => timetableId)]);

  function findOrRebuildTimetable(id: string): Timetable {
    const validTimetable = validTimetables.find((timetable) => timetable.id === id);
    if (validTimetable) return validTimetable;
    const identity = identities.find((candidate) => candidate.id === id);
    return rebuildTimetable(identity ?? { id, name: fallbackName, kind: 'own', label: null }, now);
  }

  const timetables = [...ids].map((id) => addMissingRotation(findOrRebuildTimetable(id), sessions, now));
  return { timetables, rebuiltCount: timetables.filter((timetable) => !validTimetables.includes(timetable)).length };
}
