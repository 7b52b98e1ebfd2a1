import { createId } from '@/domain/common/id';
import type { Result } from '@/domain/common/result';
import { CLASS_COLORS } from '@/domain/layout/color';
import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import { findOverlap } from '@/domain/schedule/overlap';
import type { ClassSession, Schedule, SessionTime } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import type { TimetableDraft } from '@/domain/timetable/app-data';
import { findExceededLimit, MAX_NAME_LENGTH, SCHEDULE_LIMITS } from '@/domain/timetable/limits';
import { nameSchema } from '@/domain/timetable/schemas';
import { normalizeSubject } from '@/domain/timetable/subjects';

import {
  type ClassCandidate,
  type ClassSeries,
  createTextCleaner,
  findTimeProblem,
  parseColor,
  splitLongRange,
} from './class-candidate';
import { normalizeLine, shortenText } from './import-text';
import type { AddNotice, ImportNotice, NoticeList, TitleNotice } from './notice-list';

export type SeriesEntry = { session: ClassSession; series: ClassSeries | undefined };

export type ImportedTimetable = {
  draft: TimetableDraft;
  notices: ImportNotice[];
  /** The last date of a file that lists only a few weeks. The draft repeats them after it. */
  repeatsAfterDate?: IsoDate;
  /** The series of each session of `draft` and `notices`. */
  seriesEntries?: SeriesEntry[];
};

export type ImportedTimetableError = { code: 'tooManyClasses' } | { code: 'noClasses'; notices: TitleNotice[] };

export type ImportResult = Result<ImportedTimetable, ImportedTimetableError>;

/** The timetable is named by the first of these that is not blank. */
export type NameSources = { title: string | null; fileName: string | null; defaultName: string };

type FileContent = NameSources &
  Partial<Omit<Schedule, 'sessions'>> & {
    /** Of two repeating candidates that overlap, the earlier one in this array is kept. */
    candidates: readonly ClassCandidate[];
  };

export const MAX_SESSION_COUNT = SCHEDULE_LIMITS.repeatingSessions + SCHEDULE_LIMITS.datedChanges;

function chooseName({ title, fileName, defaultName }: NameSources, addNotice: AddNotice): string {
  const baseName = (fileName ?? '').replace(/\.[a-z]+$/i, '').replaceAll('_', ' ');
  const fullName = normalizeLine(title ?? '') || normalizeLine(baseName) || defaultName;
  const name = shortenText(fullName, MAX_NAME_LENGTH);
  if (name !== fullName) addNotice('textShortened', fullName);
  return nameSchema.parse(name);
}

/** Returns a function that assigns the palette, in order, to distinct subjects. */
function createColorPicker(): (subject: string) => string {
  const colorsBySubject = new Map<string, string>();
  return (subject) => {
    const key = normalizeSubject(subject);
    const color = colorsBySubject.get(key) ?? CLASS_COLORS[colorsBySubject.size % CLASS_COLORS.length]!;
    colorsBySubject.set(key, color);
    return color;
  };
}

function splitTime(time: SessionTime): SessionTime[] {
  return time.kind === 'clock' ? splitLongRange(time).map((range) => ({ kind: 'clock', ...range })) : [time];
}

/** Returns the distinct valid classes among `candidates`, and stops once there are more than `MAX_SESSION_COUNT`. */
function createSessions(candidates: readonly ClassCandidate[], addNotice: AddNotice): SeriesEntry[] {
  const cleanText = createTextCleaner(candidates, addNotice);
  const getSubjectColor = createColorPicker();
  const sessionsByKey = new Map<string, SeriesEntry>();
  for (const candidate of candidates) {
    if (sessionsByKey.size > MAX_SESSION_COUNT) break;
    const { recurrence, overrides = [], series } = candidate;
    const date = recurrence.kind === 'singleDate' ? recurrence.date : undefined;
    const text = cleanText(candidate, date);
    const timeProblem = candidate.time.kind === 'clock' ? findTimeProblem(candidate.time) : null;
    const problem = text.subject === '' ? 'unreadable' : timeProblem;
    if (problem) {
      addNotice(problem, text.subject || text.location, date);
      continue;
    }
    const color = parseColor(candidate.color) ?? getSubjectColor(text.subject);
    for (const time of splitTime(candidate.time)) {
      const draft = { ...text, color, recurrence, time, overrides };
      sessionsByKey.set(JSON.stringify([draft, candidate.exportedClassId]), {
        session: { id: createId(), ...draft },
        series,
      });
    }
  }
  return [...sessionsByKey.values()];
}

/** Returns a draft within the limits and without overlaps, and a notice for everything that it omits or shortens. */
export function createImportedTimetable(content: FileContent, { addNotice, listNotices }: NoticeList): ImportResult {
  const { title, fileName, defaultName, candidates, ...scheduleFields } = content;
  const entries = createSessions(candidates, addNotice);
  const fullSchedule = { ...EMPTY_SCHEDULE, ...scheduleFields, sessions: entries.map(({ session }) => session) };
  if (fullSchedule.sessions.length === 0) return { ok: false, error: { code: 'noClasses', notices: listNotices() } };
  if (findExceededLimit(fullSchedule)) return { ok: false, error: { code: 'tooManyClasses' } };

  const sessions: ClassSession[] = [];
  const overlapNotices: ImportNotice[] = [];
  for (const { session, series } of entries) {
    const isOtherGroup = series?.id !== series?.choiceId;
    if (isOtherGroup || findOverlap(fullSchedule, session, sessions))
      overlapNotices.push({ reason: 'overlap', session });
    else sessions.push(session);
  }
  const name = chooseName({ title, fileName, defaultName }, addNotice);
  const draft = { name, schedule: { ...fullSchedule, sessions } };
  return { ok: true, value: { draft, notices: [...overlapNotices, ...listNotices()], seriesEntries: entries } };
}
