import { createId } from '@/domain/common/id';
import type { Result } from '@/domain/common/result';
import { listSessions } from '@/domain/schedule/schedule';

import type { AppData } from './app-data';
import type { ClassSession, SessionDraft } from './schemas';
import { type SessionError, validateSession } from './session-validation';
import { getSubjectChanges, isSameSubject } from './subjects';

type EditResult = Result<AppData, SessionError>;

export function createSession(draft: SessionDraft, timetableId: string): ClassSession {
  return { ...draft, id: createId(), timetableId, deletedAt: null };
}

function patchSession(data: AppData, sessionId: string, changes: Partial<ClassSession>): AppData {
  const sessions = data.sessions.map((session) => (session.id === sessionId ? { ...session, ...changes } : session));
  return { ...data, sessions };
}

/** Adds all of `drafts` to the timetable, or none of them. */
export function addSessions(data: AppData, timetableId: string, drafts: readonly SessionDraft[]): EditResult {
  const existingSessions = listSessions(data, timetableId);
  const addedSessions: ClassSession[] = [];
  for (const draft of drafts) {
    const result = validateSession(draft, [...existingSessions, ...addedSessions]);
    if (!result.ok) return result;
    addedSessions.push(createSession(result.value, timetableId));
  }
  return { ok: true, value: { ...data, sessions: [...data.sessions, ...addedSessions] } };
}

/** With scope `subject`, a changed subject, location, teacher or colour also applies to the subject's other sessions. */
export function updateSession(
  data: AppData,
  sessionId: string,
  draft: SessionDraft,
  scope: 'session' | 'subject',
): EditResult {
  const originalSession = data.sessions.find(({ id }) => id === sessionId);
  if (!originalSession) return { ok: false, error: { code: 'notFound' } };
  const otherSessions = listSessions(data, originalSession.timetableId).filter(({ id }) => id !== sessionId);
  const result = validateSession(draft, otherSessions);
  if (!result.ok) return result;

  const subjectChanges = getSubjectChanges(originalSession, result.value);
  const sessions = data.sessions.map((session) => {
    if (session.id === sessionId) return { ...session, ...result.value };
    const isInScope =
      scope === 'subject' &&
      session.timetableId === originalSession.timetableId &&
      isSameSubject(session.subject, originalSession.subject);
    return isInScope ? { ...session, ...subjectChanges } : session;
  });
  return { ok: true, value: { ...data, sessions } };
}

/** Marks the session as deleted. It counts nowhere, but `restoreSession` can bring it back until it is purged. */
export function deleteSession(data: AppData, sessionId: string, now: Date): AppData {
  return patchSession(data, sessionId, { deletedAt: now.toISOString() });
}

/** Validates again, because the slot may have been filled or the rotation turned off since the deletion. */
export function restoreSession(data: AppData, sessionId: string): EditResult {
  const session = data.sessions.find(({ id, deletedAt }) => id === sessionId && deletedAt !== null);
  const timetable = data.timetables.find(({ id }) => id === session?.timetableId);
  if (!session || !timetable) return { ok: false, error: { code: 'notFound' } };
  const rotationWeek = timetable.weekRotation ? session.rotationWeek : null;
  const result = validateSession({ ...session, rotationWeek }, listSessions(data, timetable.id));
  return result.ok ? { ok: true, value: patchSession(data, sessionId, { rotationWeek, deletedAt: null }) } : result;
}

/** Removes the session if it is still marked as deleted. */
export function purgeSession(data: AppData, sessionId: string): AppData {
  return { ...data, sessions: data.sessions.filter(({ id, deletedAt }) => id !== sessionId || deletedAt === null) };
}

export function purgeDeletedSessions(data: AppData): AppData {
  const sessions = data.sessions.filter(({ deletedAt }) => deletedAt === null);
  return sessions.length === data.sessions.length ? data : { ...data, sessions };
}
