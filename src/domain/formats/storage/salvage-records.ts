import * as z from 'zod';

import type { DataFormat, SessionEntry, TimetableEntry } from '@/domain/formats/data-format';
import { isScheduleConsistent } from '@/domain/schedule/consistency';
import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import { findOverlap } from '@/domain/schedule/overlap';
import { getRotationWeeks } from '@/domain/schedule/recurrence';
import type { Rotation } from '@/domain/schedule/types';
import { getLocalDate, getMonday, MONDAY_TO_FRIDAY } from '@/domain/time/date';
import { findExceededLimit, MAX_SUBJECT_LENGTH, ROTATION_LENGTH_RANGES } from '@/domain/timetable/limits';
import { nameSchema } from '@/domain/timetable/schemas';

const subjectSchema = z.object({ subject: z.string() });

/** The fields that identify a timetable in every version. */
const identitySchema = z.object({
  id: z.string().min(1),
  name: nameSchema,
  kind: z.enum(['own', 'imported']),
  label: nameSchema.nullable(),
});

type SalvageInput = { timetableRecords: unknown[]; sessionRecords: unknown[]; fallbackName: string; now: Date };

export type SalvagedRecords = {
  timetables: TimetableEntry[];
  sessions: SessionEntry[];
  lostSubjects: string[];
  rebuiltCount: number;
};

function readSubject(record: unknown): string {
  return subjectSchema.safeParse(record).data?.subject.slice(0, MAX_SUBJECT_LENGTH) ?? '';
}

/** Returns the shortest rotation that `entries` need, starting in the week of `now`. */
function inferRotation(entries: SessionEntry[], now: Date): Rotation | null {
  const recurrences = entries.map(({ session }) => session.recurrence);
  const dayIndexes = recurrences.flatMap((recurrence) =>
    recurrence.kind === 'rotationDay' ? recurrence.rotationIndex : [],
  );
  const weekIndexes = recurrences.flatMap((recurrence) => getRotationWeeks(recurrence) ?? []);
  if (dayIndexes.length + weekIndexes.length === 0) return null;
  const unit = dayIndexes.length > 0 ? 'day' : 'week';
  const { min, max } = ROTATION_LENGTH_RANGES[unit];
  return {
    unit,
    length: Math.min(max, Math.max(min - 1, ...dayIndexes, ...weekIndexes) + 1),
    schoolWeekdays: [...MONDAY_TO_FRIDAY],
    pausesOverBreaks: false,
    anchors: [{ date: getMonday(getLocalDate(now)), index: 0 }],
  };
}

function convertToClockTime(entry: SessionEntry): SessionEntry {
  const { session, usualRange } = entry;
  const overrides = session.overrides.map(({ time, ...override }) =>
    time?.kind === 'clock' ? { ...override, time } : override,
  );
  return { ...entry, session: { ...session, time: { kind: 'clock', ...usualRange }, overrides } };
}

/** Leaves out each entry that is inconsistent, repeated or past the limit, or that overlaps when `format` forbids it. */
function selectUsableEntries(format: DataFormat, timetable: TimetableEntry, entries: SessionEntry[]): SessionEntry[] {
  const keptEntries: SessionEntry[] = [];
  let { schedule } = timetable;
  for (const entry of entries) {
    const { session } = entry;
    const extendedSchedule = { ...schedule, sessions: [...schedule.sessions, session] };
    const isUsable =
      isScheduleConsistent({ ...schedule, sessions: [session] }) &&
      !schedule.sessions.some(({ id }) => id === session.id) &&
      (session.recurrence.kind === 'singleDate' || findExceededLimit(extendedSchedule) !== 'repeatingSessions') &&
      (format.allowsOverlap || !findOverlap(schedule, session));
    if (!isUsable) continue;
    keptEntries.push(entry);
    schedule = extendedSchedule;
  }
  return keptEntries;
}

/** A timetable that is invalid or missing is rebuilt with defaults, so that its sessions are kept. */
export function salvageRecords(format: DataFormat, input: SalvageInput): SalvagedRecords {
  const { timetableRecords, sessionRecords, fallbackName, now } = input;
  const parsedEntries = sessionRecords.map((record) => format.sessionSchema.safeParse(record).data);
  const entries = parsedEntries.flatMap((entry) => (entry?.deletedAt === null ? entry : []));
  const validTimetables = timetableRecords
    .flatMap((record) => format.timetableSchema.safeParse(record).data ?? [])
    .filter(({ schedule }) => isScheduleConsistent(schedule));
  const identities = timetableRecords.flatMap((record) => identitySchema.safeParse(record).data ?? []);
  const lostSubjects = sessionRecords.filter((_record, index) => !parsedEntries[index]).map(readSubject);
  const salvaged: SalvagedRecords = { timetables: [], sessions: [], lostSubjects, rebuiltCount: 0 };

  for (const id of new Set([...identities.map(({ id }) => id), ...entries.map(({ timetableId }) => timetableId)])) {
    let ownEntries = entries.filter(({ timetableId }) => timetableId === id);
    let timetable = validTimetables.find((candidate) => candidate.id === id);
    if (!timetable) {
      const identity = identities.find((candidate) => candidate.id === id);
      const schedule = { ...EMPTY_SCHEDULE, rotation: inferRotation(ownEntries, now) };
      timetable = {
        id,
        name: fallbackName,
        kind: 'own',
        label: null,
        ...identity,
        createdAt: now.toISOString(),
        handover: null,
        schedule,
      };
      ownEntries = ownEntries.map(convertToClockTime);
      salvaged.rebuiltCount++;
    }
    const usableEntries = new Set(selectUsableEntries(format, timetable, ownEntries));
    salvaged.timetables.push(timetable);
    salvaged.sessions.push(...usableEntries);
    lostSubjects.push(...ownEntries.filter((entry) => !usableEntries.has(entry)).map(({ session }) => session.subject));
  }
  return salvaged;
}
