import { createId } from '@/domain/common/id';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { getWeekdayPeriods, listHeldPeriods } from '@/domain/schedule/session-time';
import type { PeriodTimes, RepeatingSession, Schedule, SessionTime } from '@/domain/schedule/types';
import { areRangesOverlapping, createTimeRange, getEndMin, type TimeRange } from '@/domain/time/minutes';
import { MIN_DURATION_MIN } from '@/domain/timetable/limits';

import { countWeeks, createRecurrence, listWeekIndexes, setWeekIndexes, type Slot } from './slots';

/** Returns the parts of `range` before and after `period`, without the breaks that separate them from it. */
function listClockRemainders(range: TimeRange, period: TimeRange, periods: PeriodTimes): TimeRange[] {
  const coveredPeriods = listHeldPeriods(periods).filter((other) => areRangesOverlapping(other, range));
  const previousPeriod = coveredPeriods.filter(({ startMin }) => startMin < period.startMin).at(-1);
  const nextPeriod = coveredPeriods.find(({ startMin }) => startMin > period.startMin);
  return [
    createTimeRange(range.startMin, previousPeriod ? getEndMin(previousPeriod) : period.startMin),
    createTimeRange(nextPeriod?.startMin ?? getEndMin(period), getEndMin(range)),
  ].filter(({ durationMin }) => durationMin >= MIN_DURATION_MIN);
}

function listRemainders(time: SessionTime, periods: PeriodTimes, periodIndex: number): SessionTime[] {
  if (time.kind === 'clock')
    return listClockRemainders(time, periods[periodIndex]!, periods).map((range) => ({ kind: 'clock', ...range }));
  return [
    { ...time, lastIndex: periodIndex - 1 },
    { ...time, firstIndex: periodIndex + 1 },
  ].filter(({ firstIndex, lastIndex }) => firstIndex <= lastIndex);
}

/** Returns `session` in only the weeks `weekIndexes`, with the overrides of those weeks. */
export function restrictToWeeks(
  schedule: Schedule,
  session: RepeatingSession,
  weekIndexes: number[],
): RepeatingSession {
  if (countWeeks(schedule) === 1) return session;
  const overrides = session.overrides.filter(({ date }) =>
    weekIndexes.includes(resolveDay(schedule, date).rotationIndex!),
  );
  return setWeekIndexes(schedule, { ...session, overrides }, weekIndexes);
}

/** An occurrence that was moved to another time stays with one part of a split class, and the other parts skip it. */
export function cancelMovedOccurrences(overrides: RepeatingSession['overrides']): RepeatingSession['overrides'] {
  return overrides.map((override) =>
    override.time ? { date: override.date, isCancelled: true, isTest: false } : override,
  );
}

/** Returns what is left of `session` outside `slot`: its other weeks and its other periods. The first keeps the `id`. */
export function subtractSlot(schedule: Schedule, session: RepeatingSession, slot: Slot): RepeatingSession[] {
  const slotWeekIndexes = listWeekIndexes(schedule, createRecurrence(slot));
  const weekIndexes = listWeekIndexes(schedule, session.recurrence);
  const otherWeekIndexes = weekIndexes.filter((index) => !slotWeekIndexes.includes(index));
  const sharedWeekIndexes = weekIndexes.filter((index) => slotWeekIndexes.includes(index));
  const sharedPart = restrictToWeeks(schedule, session, sharedWeekIndexes);
  const parts = listRemainders(session.time, getWeekdayPeriods(schedule, slot.weekday), slot.periodIndex).map(
    (time, index): RepeatingSession => ({
      ...sharedPart,
      time,
      overrides: index === 0 ? sharedPart.overrides : cancelMovedOccurrences(sharedPart.overrides),
    }),
  );
  if (otherWeekIndexes.length > 0) parts.unshift(restrictToWeeks(schedule, session, otherWeekIndexes));
  return parts.map((part, index) => (index === 0 ? part : { ...part, id: createId() }));
}
