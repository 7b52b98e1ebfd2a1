import isEqual from 'fast-deep-equal';

import { createId } from '@/domain/common/id';
import { memoizeByIdentity } from '@/domain/common/memoize';
import { isRepeating } from '@/domain/schedule/recurrence';
import type { ClassSession, OccurrenceKey, Schedule, SessionDraft } from '@/domain/schedule/types';

import type { EditResult } from './edit-error';
import { validateDraft, validateSession } from './session-validation';
import { isSameSubject, SUBJECT_FIELDS, type SubjectField } from './subjects';

export function createSession(draft: SessionDraft): ClassSession {
  const { subject, location, teacher, color, note, recurrence, time, overrides } = draft;
  return { id: createId(), subject, location, teacher, color, note, recurrence, time, overrides };
}

const indexSessions = memoizeByIdentity(
  (sessions: ClassSession[]) => new Map(sessions.map((session) => [session.id, session])),
);

export function findSession({ sessions }: Schedule, sessionId: string): ClassSession | undefined {
  return indexSessions(sessions).get(sessionId);
}

/** Returns true when both sessions happen on the same dates at the same time. */
export function isSamePlacement(first: SessionDraft, second: SessionDraft): boolean {
  return isEqual(first.recurrence, second.recurrence) && isEqual(first.time, second.time);
}

/** Adds all of `drafts`, or none of them. */
export function addSessions(schedule: Schedule, drafts: readonly SessionDraft[]): EditResult<Schedule> {
  let editedSchedule = schedule;
  for (const draft of drafts) {
    const result = validateSession(editedSchedule, createSession(draft));
    if (!result.ok) return result;
    editedSchedule = { ...editedSchedule, sessions: [...editedSchedule.sessions, result.value] };
  }
  return { ok: true, value: editedSchedule };
}

export function getMovedFrom({ recurrence }: SessionDraft): OccurrenceKey | undefined {
  return recurrence.kind === 'singleDate' ? recurrence.movedFrom : undefined;
}

/**
 * Returns the other sessions that a subject-wide edit of `field` reaches. A one-date class, such as an exam, keeps a
 * location or teacher that no repeating class of the subject has.
 */
export function listSubjectSiblings(
  { sessions }: Schedule,
  session: ClassSession,
  field: SubjectField,
): ClassSession[] {
  const subjectSessions = sessions.filter(({ subject }) => isSameSubject(subject, session.subject));
  const usualValues = new Set([session, ...subjectSessions.filter(isRepeating)].map((other) => other[field]));
  return subjectSessions.filter(
    (other) => other.id !== session.id && (field === 'subject' || field === 'color' || usualValues.has(other[field])),
  );
}

/**
 * Applies `changes`, and copies the resulting `sharedFields` to the other sessions of the original subject. A moved
 * occurrence follows the session in each detail that it had not changed.
 */
export function updateSession(
  schedule: Schedule,
  sessionId: string,
  changes: Partial<SessionDraft>,
  sharedFields: readonly SubjectField[] = [],
): EditResult<Schedule> {
  const original = findSession(schedule, sessionId);
  if (!original) return { ok: false, error: { code: 'notFound' } };
  const candidate = { ...createSession({ ...original, ...changes }), id: sessionId };
  // Other bell times can make two classes collide, which must not block an edit of their text.
  const result = isSamePlacement(original, candidate) ? validateDraft(candidate) : validateSession(schedule, candidate);
  if (!result.ok) return result;

  const siblings = new Map(
    sharedFields.map((field) => [field, new Set(listSubjectSiblings(schedule, original, field))]),
  );
  const sessions = schedule.sessions.map((session) => {
    if (session.id === sessionId) return result.value;
    const isMovedOccurrence = getMovedFrom(session)?.sessionId === sessionId;
    const entries = SUBJECT_FIELDS.filter((field) => session[field] !== result.value[field])
      .filter((field) => siblings.get(field)?.has(session) || (isMovedOccurrence && session[field] === original[field]))
      .map((field) => [field, result.value[field]] as const);
    return entries.length > 0 ? { ...session, ...Object.fromEntries(entries) } : session;
  });
  return { ok: true, value: { ...schedule, sessions } };
}

export function removeSession(schedule: Schedule, sessionId: string): Schedule {
  return { ...schedule, sessions: schedule.sessions.filter(({ id }) => id !== sessionId) };
}

/** Gives each session a new identifier, so that a copy exports other calendar events than its original. */
export function renewSessionIds(schedule: Schedule): Schedule {
  const newIds = new Map(schedule.sessions.map(({ id }) => [id, createId()]));
  const getNewId = (id: string): string => newIds.get(id) ?? id;
  const sessions = schedule.sessions.map((session): ClassSession => {
    const { id, recurrence } = session;
    if (recurrence.kind !== 'singleDate' || !recurrence.movedFrom) return { ...session, id: getNewId(id) };
    const movedFrom = { ...recurrence.movedFrom, sessionId: getNewId(recurrence.movedFrom.sessionId) };
    return { ...session, id: getNewId(id), recurrence: { ...recurrence, movedFrom } };
  });
  return { ...schedule, sessions };
}
