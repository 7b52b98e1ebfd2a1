import { areRangesOverlapping, getEndMin } from '@/domain/time/minutes';
import type { SessionDraft } from '@/domain/timetable/schemas';

export type WeeklySlot = Pick<SessionDraft, 'weekday' | 'startMin' | 'durationMin' | 'rotationWeek'>;

export function compareSlots(first: WeeklySlot, second: WeeklySlot): number {
  return first.weekday - second.weekday || first.startMin - second.startMin;
}

function isSharingWeek(first: WeeklySlot, second: WeeklySlot): boolean {
  return first.rotationWeek === null || second.rotationWeek === null || first.rotationWeek === second.rotationWeek;
}

/** Returns true when the time ranges intersect on the same weekday and week. */
export function areSlotsOverlapping(first: WeeklySlot, second: WeeklySlot): boolean {
  return first.weekday === second.weekday && isSharingWeek(first, second) && areRangesOverlapping(first, second);
}

export function findOverlappingSession<Session extends WeeklySlot>(
  candidate: WeeklySlot,
  sessions: readonly Session[],
): Session | undefined {
  return sessions.find((session) => areSlotsOverlapping(session, candidate));
}

/** Sweeps `sessions` in time order, so the cost is O(n log n) and not one comparison per pair. */
export function hasOverlap(sessions: readonly WeeklySlot[]): boolean {
  let runningSessions: WeeklySlot[] = [];
  for (const session of [...sessions].sort(compareSlots)) {
    if (findOverlappingSession(session, runningSessions)) return true;
    runningSessions = runningSessions.filter(
      (runningSession) => runningSession.weekday === session.weekday && getEndMin(runningSession) > session.startMin,
    );
    runningSessions.push(session);
  }
  return false;
}
