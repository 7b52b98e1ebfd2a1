import { isEndingByMidnight } from '@/domain/time/minutes';

import { getUsualPeriods } from './session-time';
import type { ClassSession, Recurrence, Rotation, Schedule, Term } from './types';

export function areUnique(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

export function isTermReversed({ startDate, endDate }: Term): boolean {
  return startDate !== null && endDate !== null && startDate > endDate;
}

function isRotationConsistent({ anchors, length, schoolWeekdays }: Rotation): boolean {
  const isAscending = anchors.every(({ date }, index) => date > (anchors[index - 1]?.date ?? ''));
  const hasWeekdays = schoolWeekdays.length > 0 && areUnique(schoolWeekdays);
  return anchors.length > 0 && isAscending && hasWeekdays && anchors.every(({ index }) => index < length);
}

export function isWithinRotation(recurrence: Recurrence, rotation: Rotation | null): boolean {
  const hasIndex = (unit: Rotation['unit'], index: number): boolean =>
    rotation?.unit === unit && index < rotation.length;
  switch (recurrence.kind) {
    case 'weekday':
      return recurrence.rotationIndexes?.every((index) => hasIndex('week', index)) ?? true;
    case 'rotationDay':
      return hasIndex('day', recurrence.rotationIndex);
    case 'singleDate':
      return true;
  }
}

function isSessionConsistent(session: ClassSession, rotation: Rotation | null, periodCount: number): boolean {
  return (
    isWithinRotation(session.recurrence, rotation) &&
    [session, ...session.overrides].every(({ time }) => time?.kind !== 'periods' || time.lastIndex < periodCount) &&
    areUnique(session.overrides.map(({ date }) => date))
  );
}

/** Returns true when every identifier and date key is unique, and every index and reference has its target. */
export function isScheduleConsistent(schedule: Schedule): boolean {
  const { term, rotation, bellSchedules, dayOverrides, sessions } = schedule;
  const periodCount = getUsualPeriods(schedule).length;
  const bellScheduleIds = bellSchedules.map(({ id }) => id);
  return (
    !isTermReversed(term) &&
    (rotation === null || isRotationConsistent(rotation)) &&
    areUnique(bellScheduleIds) &&
    areUnique(bellSchedules.flatMap(({ weekdays }) => weekdays)) &&
    bellSchedules.every(({ periods }) => periods.length === periodCount) &&
    bellSchedules.every(({ periods }) => periods.every((period) => period === null || isEndingByMidnight(period))) &&
    areUnique(dayOverrides.map(({ date }) => date)) &&
    dayOverrides.every(({ bellScheduleId }) => bellScheduleId === null || bellScheduleIds.includes(bellScheduleId)) &&
    areUnique(sessions.map(({ id }) => id)) &&
    sessions.every((session) => isSessionConsistent(session, rotation, periodCount))
  );
}
