import type { Result } from '@/domain/common/result';
import { listSessions } from '@/domain/schedule/schedule';
import type { ClassSession } from '@/domain/schedule/types';
import { getEndMin } from '@/domain/time/minutes';
import type { AppData } from '@/domain/timetable/app-data';
import { type SessionError, validateSession } from '@/domain/timetable/session-validation';
import { updateTimetable } from '@/domain/timetable/timetable-edits';

import { type EditedPeriod, stripOriginals } from './period-setup';

/** `session` cannot follow its period because of `cause`. */
type MoveError = { session: ClassSession; cause: SessionError };

/** A session follows the period in which it starts. It keeps its length unless it ends exactly with a period. */
function moveSession(session: ClassSession, periods: readonly EditedPeriod[]): ClassSession {
  const startPeriod = periods.find(
    ({ original }) => original && original.startMin <= session.startMin && session.startMin < getEndMin(original),
  );
  if (!startPeriod?.original) return session;
  const endPeriod = periods.find(({ original }) => original && getEndMin(original) === getEndMin(session));
  const startMin = session.startMin + startPeriod.startMin - startPeriod.original.startMin;
  const durationMin = endPeriod ? getEndMin(endPeriod) - startMin : session.durationMin;
  const isUnchanged = startMin === session.startMin && durationMin === session.durationMin;
  return isUnchanged ? session : { ...session, startMin, durationMin };
}

export function countMovedSessions(sessions: readonly ClassSession[], periods: readonly EditedPeriod[]): number {
  return sessions.filter((session) => moveSession(session, periods) !== session).length;
}

/** Stores the valid `periods` and moves the sessions of each changed one, or changes nothing. */
export function savePeriods(
  data: AppData,
  timetableId: string,
  periods: readonly EditedPeriod[],
): Result<AppData, MoveError> {
  const originals = listSessions(data, timetableId);
  const replacements = new Map(originals.map((session) => [session, moveSession(session, periods)]));
  const movedSessions = [...replacements.values()];
  for (const [original, session] of replacements) {
    if (session === original) continue;
    const otherSessions = movedSessions.filter((other) => other !== session && other.weekday === session.weekday);
    const result = validateSession(session, otherSessions);
    if (!result.ok) return { ok: false, error: { session, cause: result.error } };
  }
  const sessions = data.sessions.map((session) => replacements.get(session) ?? session);
  return { ok: true, value: updateTimetable({ ...data, sessions }, timetableId, { periods: stripOriginals(periods) }) };
}
