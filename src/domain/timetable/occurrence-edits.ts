import type { ClassSession, OccurrenceKey, OccurrenceOverride, Schedule } from '@/domain/schedule/types';
import { compareDates, type IsoDate } from '@/domain/time/date';

import type { EditResult } from './edit-error';
import { findSession, getMovedFrom, removeSession } from './session-edits';
import { validateOverride } from './session-validation';

export type OverrideChanges = Partial<Omit<OccurrenceOverride, 'date'>>;

export function findOverride(session: ClassSession, date: IsoDate): OccurrenceOverride | undefined {
  return session.overrides.find((override) => override.date === date);
}

/** Returns false for an override that leaves its occurrence as it is. */
export function hasEffect({
  isCancelled,
  isTest,
  subject,
  location,
  teacher,
  color,
  note,
  time,
}: OccurrenceOverride): boolean {
  return isCancelled || isTest || [subject, location, teacher, color, note, time].some((value) => value !== undefined);
}

/** Replaces the override of `key` with `fields`. Empty `fields` make the occurrence usual again. */
export function setOverride(schedule: Schedule, key: OccurrenceKey, fields: OverrideChanges): EditResult<Schedule> {
  const session = findSession(schedule, key.sessionId);
  if (!session) return { ok: false, error: { code: 'notFound' } };
  const result = validateOverride({ isCancelled: false, isTest: false, ...fields, date: key.date });
  if (!result.ok) return result;
  const otherOverrides = session.overrides.filter(({ date }) => date !== key.date);
  const overrides = [...otherOverrides, result.value].filter(hasEffect).sort(compareDates);
  const sessions = schedule.sessions.map((other) => (other === session ? { ...session, overrides } : other));
  return { ok: true, value: { ...schedule, sessions } };
}

/** Applies `changes` to the override of `key`, and keeps its other fields. */
export function updateOverride(schedule: Schedule, key: OccurrenceKey, changes: OverrideChanges): EditResult<Schedule> {
  const session = findSession(schedule, key.sessionId);
  return setOverride(schedule, key, { ...(session && findOverride(session, key.date)), ...changes });
}

/** Returns the one-date class to which the occurrence `key` was moved. */
export function findMovedSession({ sessions }: Schedule, key: OccurrenceKey): ClassSession | undefined {
  return sessions.find((session) => {
    const movedFrom = getMovedFrom(session);
    return movedFrom?.sessionId === key.sessionId && movedFrom.date === key.date;
  });
}

/** Makes the occurrence `key` the usual class again, on its own date. */
export function resetOccurrence(schedule: Schedule, key: OccurrenceKey): EditResult<Schedule> {
  const movedSession = findMovedSession(schedule, key);
  return setOverride(movedSession ? removeSession(schedule, movedSession.id) : schedule, key, {});
}
