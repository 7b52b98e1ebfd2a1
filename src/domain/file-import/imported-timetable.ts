import {
  MAX_DURATION_MIN,
  MAX_LOCATION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SESSION_COUNT,
  MAX_SUBJECT_LENGTH,
  MAX_TEACHER_LENGTH,
  MIN_DURATION_MIN,
} from '@/domain/limits';
import { findOverlappingSession } from '@/domain/overlap';
import type { Result } from '@/domain/result';
import { type SessionDraft, sessionDraftSchema } from '@/domain/schemas';
import { normalizeSubject, pickNextColor } from '@/domain/subjects';
import { isEndingByMidnight } from '@/domain/time';
import { createEmptyDraft, type ImportNotice, type TimetableDraft } from '@/domain/timetable-draft';

import { normalizeLine, shortenLocation, shortenText } from './import-text';

/** A class as a file states it. Its text may be too long, and its time may be invalid or taken. */
export type ClassCandidate = Pick<SessionDraft, 'subject' | 'weekday' | 'startMin' | 'durationMin'> &
  Partial<Omit<SessionDraft, 'color'>>;

export type ImportedTimetable = { draft: TimetableDraft; notices: ImportNotice[] };

export type ImportedTimetableError = { code: 'tooManyClasses' } | { code: 'noClasses'; notices: ImportNotice[] };

/** The timetable is named by the first of these that is not blank. */
export type NameSources = { title: string | null; fileName: string | null; defaultName: string };

type FileContent = NameSources &
  Partial<Pick<TimetableDraft, 'periods' | 'weekRotation' | 'excludedDateRanges'>> & {
    /** Of two candidates that overlap, the earlier one in this array is kept. */
    candidates: readonly ClassCandidate[];
    /** The entries that the parser has already left out. */
    notices?: readonly ImportNotice[];
  };

type NormalizedCandidate = Required<ClassCandidate>;

function normalizeCandidate(candidate: ClassCandidate): NormalizedCandidate {
  return {
    subject: normalizeLine(candidate.subject),
    location: normalizeLine(candidate.location ?? ''),
    teacher: normalizeLine(candidate.teacher ?? ''),
    note: (candidate.note ?? '').normalize('NFC').trim(),
    weekday: candidate.weekday,
    startMin: candidate.startMin,
    durationMin: candidate.durationMin,
    rotationWeek: candidate.rotationWeek ?? null,
    excludedDates: candidate.excludedDates ?? [],
  };
}

function shortenCandidate(candidate: NormalizedCandidate): NormalizedCandidate {
  return {
    ...candidate,
    subject: shortenText(candidate.subject, MAX_SUBJECT_LENGTH),
    location: shortenLocation(candidate.location, MAX_LOCATION_LENGTH),
    teacher: shortenText(candidate.teacher, MAX_TEACHER_LENGTH),
    note: shortenText(candidate.note, MAX_NOTE_LENGTH),
  };
}

/** Returns why no class can have this time, or null when it is valid. */
export function findTimeProblem(
  range: Pick<ClassCandidate, 'startMin' | 'durationMin'>,
): 'tooShort' | 'tooLong' | 'pastMidnight' | null {
  if (range.durationMin < MIN_DURATION_MIN) return 'tooShort';
  if (range.durationMin > MAX_DURATION_MIN) return 'tooLong';
  return isEndingByMidnight(range) ? null : 'pastMidnight';
}

function chooseName({ title, fileName, defaultName }: NameSources): string {
  const baseName = (fileName ?? '').replace(/\.[a-z]+$/i, '').replaceAll('_', ' ');
  return normalizeLine(title ?? '') || normalizeLine(baseName) || defaultName;
}

function removeDuplicates<Value>(values: readonly Value[]): Value[] {
  return [...new Map(values.map((value) => [JSON.stringify(value), value])).values()];
}

/** Returns a draft that satisfies `timetableDraftSchema`, and a notice for everything that it omits or shortens. */
export function createImportedTimetable(content: FileContent): Result<ImportedTimetable, ImportedTimetableError> {
  const { title, fileName, defaultName, candidates, notices: parserNotices = [], ...timetableFields } = content;
  const notices = [...parserNotices];
  const sessions: SessionDraft[] = [];
  const candidateKeys = new Set<string>();
  const firstSessionsBySubject = new Map<string, SessionDraft>();

  for (const rawCandidate of candidates) {
    const candidate = normalizeCandidate(rawCandidate);
    const candidateKey = JSON.stringify(candidate);
    if (candidateKeys.has(candidateKey)) continue;

    const subjectKey = normalizeSubject(candidate.subject);
    const color = firstSessionsBySubject.get(subjectKey)?.color ?? pickNextColor([...firstSessionsBySubject.values()]);
    const session = { ...shortenCandidate(candidate), color };
    if (!sessionDraftSchema.safeParse(session).success) {
      notices.push({ reason: findTimeProblem(session) ?? 'unreadable', title: session.subject || session.location });
      continue;
    }
    if (candidateKeys.add(candidateKey).size > MAX_SESSION_COUNT)
      return { ok: false, error: { code: 'tooManyClasses' } };
    if (!firstSessionsBySubject.has(subjectKey)) firstSessionsBySubject.set(subjectKey, session);

    for (const field of ['subject', 'location', 'teacher', 'note'] as const) {
      if (session[field] === candidate[field]) continue;
      notices.push({ reason: 'textShortened', title: shortenText(candidate[field], MAX_NOTE_LENGTH) });
    }
    if (findOverlappingSession(session, sessions)) notices.push({ reason: 'overlap', session });
    else sessions.push(session);
  }
  if (sessions.length === 0) return { ok: false, error: { code: 'noClasses', notices: removeDuplicates(notices) } };

  const fullName = chooseName({ title, fileName, defaultName });
  const name = shortenText(fullName, MAX_NAME_LENGTH);
  if (name !== fullName) notices.push({ reason: 'textShortened', title: shortenText(fullName, MAX_NOTE_LENGTH) });
  const draft = { ...createEmptyDraft(name), ...timetableFields, sessions };
  return { ok: true, value: { draft, notices: removeDuplicates(notices) } };
}
