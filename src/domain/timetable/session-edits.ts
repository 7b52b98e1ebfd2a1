import isEqual from 'fast-deep-equal';

import { createId } from '@/domain/common/id';
import type { ClassSession, Schedule, SessionDraft } from '@/domain/schedule/types';

import type { EditResult } from './edit-error';
import { validateDraft, validateSession } from './session-validation';
import { isSameSubject, type SubjectDetails } from './subjects';

export function createSession(draft: SessionDraft): ClassSession {
  const { subject, location, teacher, color, note, recurrence, time, overrides } = draft;
  return { id: createId(), subject, location, teacher, color, note, recurrence, time, overrides };
}

export function findSession({ sessions }: Schedule, sessionId: string): ClassSession | undefined {
  return sessions.find(({ id }) => id === sessionId);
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

/** Applies `changes`, and copies the resulting `sharedFields` to the other sessions of the original subject. */
export function updateSession(
  schedule: Schedule,
  sessionId: string,
  changes: Partial<SessionDraft>,
  sharedFields: readonly (keyof SubjectDetails)[] = [],
): EditResult<Schedule> {
  const original = findSession(schedule, sessionId);
  if (!original) return { ok: false, error: { code: 'notFound' } };
  const candidate = { ...createSession({ ...original, ...changes }), id: sessionId };
  // Other bell times can make two classes collide, which must not block an edit of their text.
  const result = isSamePlacement(original, candidate) ? validateDraft(candidate) : validateSession(schedule, candidate);
  if (!result.ok) return result;

  const sharedValues = Object.fromEntries(sharedFields.map((field) => [field, result.value[field]]));
  const sessions = schedule.sessions.map((session) => {
    if (session.id === sessionId) return result.value;
    const isInScope = sharedFields.length > 0 && isSameSubject(session.subject, original.subject);
    return isInScope ? { ...session, ...sharedValues } : session;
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
