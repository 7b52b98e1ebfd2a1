import type { SessionDraft } from '@/domain/schedule/types';
import { isEndingByMidnight, type TimeRange } from '@/domain/time/minutes';
import {
  MAX_DURATION_MIN,
  MAX_LOCATION_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SUBJECT_LENGTH,
  MAX_TEACHER_LENGTH,
  MIN_DURATION_MIN,
} from '@/domain/timetable/limits';

import { normalizeLine, shortenText } from './import-text';
import { shortenLocation } from './shorten-location';

/** A class as a file states it. Its text may be too long, and its time may be invalid or taken. */
export type ClassCandidate = Pick<SessionDraft, 'subject' | 'weekday' | 'startMin' | 'durationMin'> &
  Partial<SessionDraft>;

type NormalizedCandidate = Omit<SessionDraft, 'color'>;

export const TEXT_FIELDS = ['subject', 'location', 'teacher', 'note'] as const;

export function normalizeCandidate(candidate: ClassCandidate): NormalizedCandidate {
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

export function shortenCandidate(candidate: NormalizedCandidate): NormalizedCandidate {
  return {
    ...candidate,
    subject: shortenText(candidate.subject, MAX_SUBJECT_LENGTH),
    location: shortenLocation(candidate.location, MAX_LOCATION_LENGTH),
    teacher: shortenText(candidate.teacher, MAX_TEACHER_LENGTH),
    note: shortenText(candidate.note, MAX_NOTE_LENGTH),
  };
}

/** Returns why no class can have this time, or null when it is valid. */
export function findTimeProblem(range: TimeRange): 'tooShort' | 'tooLong' | 'pastMidnight' | null {
  if (range.durationMin < MIN_DURATION_MIN) return 'tooShort';
  if (range.durationMin > MAX_DURATION_MIN) return 'tooLong';
  return isEndingByMidnight(range) ? null : 'pastMidnight';
}
