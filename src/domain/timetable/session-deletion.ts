import { type AppData, findTimetable } from './app-data';
import type { EditResult } from './edit-error';
import { updateSchedule } from './schedule-edits';
import { findSession, removeSession } from './session-edits';
import { validateSession } from './session-validation';
import { updateTimetable } from './timetable-edits';

/** Moves the session out of the schedule. `restoreSession` can bring it back until it is purged. */
export function deleteSession(data: AppData, timetableId: string, sessionId: string, now: Date): AppData {
  const timetable = findTimetable(data, timetableId);
  const session = timetable && findSession(timetable.schedule, sessionId);
  if (!session) return data;
  return updateTimetable(data, timetableId, {
    schedule: removeSession(timetable.schedule, sessionId),
    deletedSessions: [...timetable.deletedSessions, { session, deletedAt: now.toISOString() }],
  });
}

export function purgeSession(data: AppData, timetableId: string, sessionId: string): AppData {
  const previousEntries = findTimetable(data, timetableId)?.deletedSessions ?? [];
  const deletedSessions = previousEntries.filter(({ session }) => session.id !== sessionId);
  return deletedSessions.length < previousEntries.length
    ? updateTimetable(data, timetableId, { deletedSessions })
    : data;
}

/** Validates again, because the slot may have been filled or the rotation changed since the deletion. */
export function restoreSession(data: AppData, timetableId: string, sessionId: string): EditResult<AppData> {
  const entry = findTimetable(data, timetableId)?.deletedSessions.find(({ session }) => session.id === sessionId);
  if (!entry) return { ok: false, error: { code: 'notFound' } };
  return updateSchedule(purgeSession(data, timetableId, sessionId), timetableId, (schedule) => {
    const result = validateSession(schedule, entry.session);
    return result.ok ? { ...schedule, sessions: [...schedule.sessions, entry.session] } : result;
  });
}

export function purgeDeletedSessions(data: AppData): AppData {
  return data.timetables
    .filter(({ deletedSessions }) => deletedSessions.length > 0)
    .reduce((purgedData, { id }) => updateTimetable(purgedData, id, { deletedSessions: [] }), data);
}
