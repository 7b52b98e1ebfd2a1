import { addToGroup } from '@/domain/common/group-by-key';
import type { Result } from '@/domain/common/result';
import { CLASS_COLORS, CLASS_PALETTE } from '@/domain/layout/color';
import { findOverlappingSession } from '@/domain/schedule/overlap';
import type { SessionDraft } from '@/domain/schedule/types';
import type { Weekday } from '@/domain/time/date';
import { createEmptyDraft, type TimetableDraft } from '@/domain/timetable/app-data';
import { MAX_NAME_LENGTH, MAX_SESSION_COUNT } from '@/domain/timetable/limits';
import { sessionDraftSchema } from '@/domain/timetable/schemas';
import { normalizeSubject } from '@/domain/timetable/subjects';
import type { ImportNotice } from '@/domain/timetable/timetable-draft';

import {
  type ClassCandidate,
  findTimeProblem,
  normalizeCandidate,
  shortenCandidate,
  TEXT_FIELDS,
} from './class-candidate';
import { normalizeLine, shortenText } from './import-text';
import type { NoticeList } from './notice-list';

export type ImportedTimetable = { draft: TimetableDraft; notices: ImportNotice[] };

export type ImportedTimetableError = { code: 'tooManyClasses' } | { code: 'noClasses'; notices: ImportNotice[] };

/** The timetable is named by the first of these that is not blank. */
export type NameSources = { title: string | null; fileName: string | null; defaultName: string };

type FileContent = NameSources &
  Partial<Pick<TimetableDraft, 'periods' | 'weekRotation' | 'excludedDateRanges'>> & {
    /** Of two candidates that overlap, the earlier one in this array is kept. */
    candidates: readonly ClassCandidate[];
  };

function chooseName({ title, fileName, defaultName }: NameSources): string {
  const baseName = (fileName ?? '').replace(/\.[a-z]+$/i, '').replaceAll('_', ' ');
  return normalizeLine(title ?? '') || normalizeLine(baseName) || defaultName;
}

/** Returns a function that assigns the palette, in order, to distinct subjects. */
function createColorPicker(): (subject: string) => string {
  const colorsBySubject = new Map<string, string>();
  return (subject) => {
    const key = normalizeSubject(subject);
    const color =
      colorsBySubject.get(key) ?? CLASS_COLORS[colorsBySubject.size % CLASS_COLORS.length] ?? CLASS_PALETTE.blue;
    colorsBySubject.set(key, color);
    return color;
  };
}

/** Returns a draft that satisfies `timetableDraftSchema`, and adds a notice for everything that it omits or shortens. */
export function createImportedTimetable(
  content: FileContent,
  { notices, addNotice, addOverlap }: NoticeList,
): Result<ImportedTimetable, ImportedTimetableError> {
  const { title, fileName, defaultName, candidates, ...timetableFields } = content;
  const getSubjectColor = createColorPicker();
  const sessions: SessionDraft[] = [];
  // Limits each overlap search to one weekday.
  const sessionsByWeekday = new Map<Weekday, [SessionDraft, ...SessionDraft[]]>();
  const candidateKeys = new Set<string>();

  for (const rawCandidate of candidates) {
    const candidate = normalizeCandidate(rawCandidate);
    const problem = candidate.subject === '' ? 'unreadable' : findTimeProblem(candidate);
    if (problem) {
      addNotice(problem, candidate.subject || candidate.location);
      continue;
    }
    const candidateKey = JSON.stringify(candidate);
    if (candidateKeys.has(candidateKey)) continue;
    if (candidateKeys.size === MAX_SESSION_COUNT) return { ok: false, error: { code: 'tooManyClasses' } };
    candidateKeys.add(candidateKey);

    const statedColor = rawCandidate.color && sessionDraftSchema.shape.color.safeParse(rawCandidate.color).data;
    const session = { ...shortenCandidate(candidate), color: statedColor || getSubjectColor(candidate.subject) };
    if (!sessionDraftSchema.safeParse(session).success) {
      addNotice('unreadable', candidate.subject);
      continue;
    }
    for (const field of TEXT_FIELDS) {
      if (session[field] !== candidate[field]) addNotice('textShortened', candidate[field]);
    }
    if (findOverlappingSession(session, sessionsByWeekday.get(session.weekday) ?? [])) {
      addOverlap(session);
      continue;
    }
    sessions.push(session);
    addToGroup(sessionsByWeekday, session.weekday, session);
  }
  if (sessions.length === 0) return { ok: false, error: { code: 'noClasses', notices } };

  const fullName = chooseName({ title, fileName, defaultName });
  const name = shortenText(fullName, MAX_NAME_LENGTH);
  if (name !== fullName) addNotice('textShortened', fullName);
  const draft = { ...createEmptyDraft(name), ...timetableFields, sessions };
  return { ok: true, value: { draft, notices } };
}
