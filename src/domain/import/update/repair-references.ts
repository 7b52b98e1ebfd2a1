import { isWithinRotation } from '@/domain/schedule/consistency';
import { getUsualPeriods, getUsualRange } from '@/domain/schedule/session-time';
import type { Recurrence, Schedule, SessionTime } from '@/domain/schedule/types';
import { MONDAY_TO_FRIDAY } from '@/domain/time/date';

/** A class whose periods are gone keeps their times. */
function repairTime(time: SessionTime, schedule: Schedule, previous: Schedule): SessionTime {
  if (time.kind === 'clock' || time.lastIndex < getUsualPeriods(schedule).length) return time;
  return { kind: 'clock', ...getUsualRange(previous, time) };
}

/** A class whose weeks are gone is held every week, and one whose rotation day is gone on a weekday. */
function repairRecurrence(recurrence: Recurrence, { rotation }: Schedule): Recurrence {
  if (recurrence.kind === 'singleDate' || isWithinRotation(recurrence, rotation)) return recurrence;
  const weekday =
    recurrence.kind === 'weekday'
      ? recurrence.weekday
      : MONDAY_TO_FRIDAY[recurrence.rotationIndex % MONDAY_TO_FRIDAY.length]!;
  return { kind: 'weekday', weekday, rotationIndexes: null, dateRanges: recurrence.dateRanges };
}

/** Keeps what refers to a period, rotation index or bell schedule that `previous` had and `schedule` lacks. */
export function repairReferences(schedule: Schedule, previous: Schedule): Schedule {
  const dayOverrides = schedule.dayOverrides
    .map((override) => ({
      ...override,
      bellScheduleId: schedule.bellSchedules.find(({ id }) => id === override.bellScheduleId)?.id ?? null,
    }))
    .filter(({ sourceDate, bellScheduleId }) => sourceDate !== null || bellScheduleId !== null);
  const sessions = schedule.sessions.map((session) => ({
    ...session,
    recurrence: repairRecurrence(session.recurrence, schedule),
    time: repairTime(session.time, schedule, previous),
    overrides: session.overrides.map((override) =>
      override.time ? { ...override, time: repairTime(override.time, schedule, previous) } : override,
    ),
  }));
  return { ...schedule, dayOverrides, sessions };
}
