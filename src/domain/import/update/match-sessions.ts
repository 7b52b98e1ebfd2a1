import { groupByKey } from '@/domain/common/group-by-key';
import { createId } from '@/domain/common/id';
import { isRepeating } from '@/domain/schedule/recurrence';
import { getUsualPeriods, resolveTime } from '@/domain/schedule/session-time';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import { normalizeSubject } from '@/domain/timetable/subjects';

/** Maps each session of the newer schedule to the session of the older one that it continues. */
type SessionMatches = Map<ClassSession, ClassSession>;

type GetKey = (session: ClassSession, schedule: Schedule) => unknown;

function getDayKey({ recurrence }: ClassSession): unknown {
  if (recurrence.kind === 'singleDate') return recurrence.date;
  return recurrence.kind === 'weekday' ? recurrence.weekday : [recurrence.rotationIndex];
}

function getStartKey({ time }: ClassSession, schedule: Schedule): unknown {
  return resolveTime(time, getUsualPeriods(schedule))[0]?.startMin;
}

/** From the strictest to the loosest. Every match also has the same subject. */
const SAME_SLOT_KEYS: GetKey[] = [
  ({ recurrence, time, location }) => [recurrence, time, location],
  ({ recurrence, time }) => [recurrence, time],
  (session, schedule) => [getDayKey(session), getStartKey(session, schedule)],
];
const MOVED_KEYS: GetKey[] = [getDayKey, (session) => isRepeating(session) || getDayKey(session)];

function matchByKeys(
  older: Schedule,
  newer: Schedule,
  keyFunctions: GetKey[],
  knownMatches?: SessionMatches,
): SessionMatches {
  const matches: SessionMatches = new Map(knownMatches);
  for (const getKey of keyFunctions) {
    const serializeKey = (session: ClassSession, schedule: Schedule): string =>
      JSON.stringify([normalizeSubject(session.subject), getKey(session, schedule)]);
    const matchedSessions = new Set(matches.values());
    const candidates = groupByKey(
      older.sessions.filter((session) => !matchedSessions.has(session)),
      (session) => serializeKey(session, older),
    );
    for (const session of newer.sessions.filter((other) => !matches.has(other))) {
      const match = candidates.get(serializeKey(session, newer))?.shift();
      if (match) matches.set(session, match);
    }
  }
  return matches;
}

/** Returns the fraction, from 0 to 1, of the sessions of both schedules that have the same subject, day and start. */
export function getSimilarity(older: Schedule, newer: Schedule): number {
  const sessionCount = older.sessions.length + newer.sessions.length;
  return sessionCount === 0 ? 1 : (2 * matchByKeys(older, newer, SAME_SLOT_KEYS).size) / sessionCount;
}

/**
 * Returns `newer` with the identifiers of the sessions and bell schedules of `older` that it continues. A link carries
 * none, so sessions match by subject and time, and bell schedules by name. `addedSessions` match only in their own slot.
 */
export function adoptIdentifiers(older: Schedule, newer: Schedule, addedSessions: ClassSession[]): Schedule {
  const slotMatches = matchByKeys({ ...older, sessions: [...older.sessions, ...addedSessions] }, newer, SAME_SLOT_KEYS);
  const matches = matchByKeys(older, newer, MOVED_KEYS, slotMatches);
  const olderBellSchedules = groupByKey(older.bellSchedules, ({ name }) => name);
  const bellScheduleIds = new Map<string | null, string>(
    newer.bellSchedules.map(({ id, name }) => [id, olderBellSchedules.get(name)?.shift()?.id ?? createId()]),
  );
  return {
    ...newer,
    bellSchedules: newer.bellSchedules.map((bells) => ({ ...bells, id: bellScheduleIds.get(bells.id)! })),
    dayOverrides: newer.dayOverrides.map((override) => ({
      ...override,
      bellScheduleId: bellScheduleIds.get(override.bellScheduleId) ?? null,
    })),
    sessions: newer.sessions.map((session) => ({ ...session, id: matches.get(session)?.id ?? createId() })),
  };
}
