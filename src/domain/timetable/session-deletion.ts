import type { ClassSession } from '@/domain/schedule/types';

import { type AppData, findTimetable } from './app-data';
import type { EditResult } from './edit-error';
import { updateSchedule } from './schedule-edits';
import { findSession, getMovedFrom } from './session-edits';
import { validateSession } from './session-validation';
import { updateTimetable } from './timetable-edits';

/** Returns true for the session `sessionId` and for each one-date class to which one of its occurrences was moved. */
function belongsToSession(session: ClassSession, sessionId: string): boolean {
  return session.id === sessionId || getMovedFrom(session)?.sessionId === sessionId;
}

/** Takes the session and its moved occurrences out of the schedule. `restoreSession` undoes that until the purge. */
export function deleteSession(data: AppData, timetableId: string, sessionId: string, now: Date): AppData {
  const timetable = findTimetable(data, timetableId);
  if (!timetable || !findSession(timetable.schedule, sessionId)) return data;
  const { schedule, deletedSessions } = timetable;
  const entries = schedule.sessions
    .filter((session) => belongsToSession(session, sessionId))
    .map((session) => ({ session, deletedAt: now.toISOString() }));
  return updateTimetable(data, timetableId, {
    schedule: { ...schedule, sessions: schedule.sessions.filter((session) => !belongsToSession(session, sessionId)) },
    deletedSessions: [...deletedSessions, ...entries],
  });
}

export function purgeSession(data: AppData, timetableId: string, sessionId: string): AppData {
  const previousEntries = findTimetable(data, timetableId)?.deletedSessions ?? [];
  const deletedSessions = previousEntries.filter(({ session }) => !belongsToSession(session, sessionId));
  return deletedSessions.length < previousEntries.length
    ? updateTimetable(data, timetableId, { deletedSessions })
    : data;
}

/** Validates again, because the slot may have been filled or the rotation changed since the deletion. */
export function restoreSession(data: AppData, timetableId: string, sessionId: string): EditResult<AppData> {
  const restoredSessions = (findTimetable(data, timetableId)?.deletedSessions ?? [])
    .map(({ session }) => session)
    .filter((session) => belongsToSession(session, sessionId));
  const session = restoredSessions.find(({ id }) => id === sessionId);
  if (!session) return { ok: false, error: { code: 'notFound' } };
  return updateSchedule(purgeSession(data, timetableId, sessionId), timetableId, (schedule) => {
    const result = validateSession(schedule, session);
    return result.ok ? { ...schedule, sessions: [...schedule.sessions, ...restoredSessions] } : result;
  });
}

export function purgeDeletedSessions(data: AppData): AppData {
  return data.timetables
    .filter(({ deletedSessions }) => deletedSessions.length > 0)
    .reduce((purgedData, { id }) => updateTimetable(purgedData, id, { deletedSessions: [] }), data);
}
