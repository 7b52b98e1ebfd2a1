import isEqual from 'fast-deep-equal';

import { isWithinRotation } from '@/domain/schedule/consistency';
import { getUsualPeriods, getUsualRange, matchPeriods } from '@/domain/schedule/session-time';
import type { ClassSession, Recurrence, Schedule, SessionTime } from '@/domain/schedule/types';
import { MONDAY_TO_FRIDAY } from '@/domain/time/date';
import { findSession } from '@/domain/timetable/session-edits';

function listTimes(session: ClassSession | undefined): (SessionTime | undefined)[] {
  return session ? [session, ...session.overrides].map(({ time }) => time) : [];
}

/** Inserting or deleting a period shifts the indexes, so a time from a version with other periods keeps its clock time. */
function repairTime(time: SessionTime, sessionId: string, schedule: Schedule, versions: Schedule[]): SessionTime {
  const periods = getUsualPeriods(schedule);
  const hasSamePeriodCount = (version: Schedule): boolean => getUsualPeriods(version).length === periods.length;
  if (time.kind === 'clock' || versions.every(hasSamePeriodCount)) return time;
  const origins = versions.filter((version) =>
    listTimes(findSession(version, sessionId)).some((other) => isEqual(other, time)),
  );
  return origins.some(hasSamePeriodCount) ? time : matchPeriods(getUsualRange(origins[0]!, time), periods);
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

/** Keeps what refers to a period, rotation index or bell schedule of the `versions` that the merged `schedule` lacks. */
export function repairReferences(schedule: Schedule, versions: Schedule[]): Schedule {
  const dayOverrides = schedule.dayOverrides
    .map((override) => ({
      ...override,
      bellScheduleId: schedule.bellSchedules.find(({ id }) => id === override.bellScheduleId)?.id ?? null,
    }))
    .filter(({ sourceDate, bellScheduleId }) => sourceDate !== null || bellScheduleId !== null);
  const sessions = schedule.sessions.map((session) => ({
    ...session,
    recurrence: repairRecurrence(session.recurrence, schedule),
    time: repairTime(session.time, session.id, schedule, versions),
    overrides: session.overrides.map((override) =>
      override.time ? { ...override, time: repairTime(override.time, session.id, schedule, versions) } : override,
    ),
  }));
  return { ...schedule, dayOverrides, sessions };
}
