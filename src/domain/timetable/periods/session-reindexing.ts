import { resolveDay } from '@/domain/schedule/resolve-day';
import { matchPeriods, resolveTime } from '@/domain/schedule/session-time';
import type { ClassSession, PeriodTimes, Schedule, SessionTime } from '@/domain/schedule/types';
import { getSessionPeriods } from '@/domain/schedule/usual-times';
import { hasEffect } from '@/domain/timetable/occurrence-edits';

/** `periodIds` has the former index of each period that remains. Returns null when no period of `time` remains. */
export function reindexTime(time: SessionTime, periodIds: readonly number[]): SessionTime | null {
  if (time.kind === 'clock') return time;
  const indexes = periodIds.flatMap((id, index) => (time.firstIndex <= id && id <= time.lastIndex ? index : []));
  return indexes.length > 0 ? { kind: 'periods', firstIndex: indexes[0]!, lastIndex: indexes.at(-1)! } : null;
}

/** Returns null when `periods` does not hold `time`. */
export function convertToClockTime(time: SessionTime, periods: PeriodTimes): SessionTime | null {
  const [range] = resolveTime(time, periods);
  return range ? { kind: 'clock', startMin: range.startMin, durationMin: range.durationMin } : null;
}

/** An occurrence that was moved to a removed period keeps the time that it has in `schedule`. */
export function reindexOverrides(
  schedule: Schedule,
  { overrides }: ClassSession,
  periodIds: readonly number[],
): ClassSession['overrides'] {
  return overrides
    .map(({ time, ...override }) => {
      const newTime =
        time && (reindexTime(time, periodIds) ?? convertToClockTime(time, resolveDay(schedule, override.date).periods));
      return newTime ? { ...override, time: newTime } : override;
    })
    .filter(hasEffect);
}

/** Makes a repeating class at a clock time follow the periods that match it exactly in `schedule` and did not before. */
export function attachToPeriods(session: ClassSession, schedule: Schedule, previous: Schedule): ClassSession {
  if (session.time.kind !== 'clock' || session.recurrence.kind === 'singleDate') return session;
  if (matchPeriods(session.time, getSessionPeriods(previous, session)).kind === 'periods') return session;
  return { ...session, time: matchPeriods(session.time, getSessionPeriods(schedule, session)) };
}
