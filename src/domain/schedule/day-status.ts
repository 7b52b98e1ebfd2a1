import { getEndMin, type TimeRange } from '@/domain/time/minutes';

export type DayStatus<Session> =
  | { phase: 'beforeSchool'; next: Session }
  | { phase: 'inClass'; current: Session; next: Session | undefined }
  | { phase: 'betweenClasses'; previous: Session; next: Session }
  | { phase: 'done' }
  | { phase: 'noClasses' };

/** Returns the position of `minute` within `sessions`, which are one day's occurrences in time order. */
export function getDayStatus<Session extends TimeRange>(
  sessions: readonly Session[],
  minute: number,
): DayStatus<Session> {
  const startedCount = sessions.filter((session) => session.startMin <= minute).length;
  const previous = sessions[startedCount - 1];
  const next = sessions[startedCount];
  if (!previous) return next ? { phase: 'beforeSchool', next } : { phase: 'noClasses' };
  if (minute < getEndMin(previous)) return { phase: 'inClass', current: previous, next };
  return next ? { phase: 'betweenClasses', previous, next } : { phase: 'done' };
}
