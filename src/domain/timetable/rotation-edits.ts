import { findClosure } from '@/domain/schedule/closures';
import { getUpcomingRotationIndex } from '@/domain/schedule/rotation';
import type { Rotation, Schedule } from '@/domain/schedule/types';
import { addDays, getMonday, getWeekday, type IsoDate, MONDAY_TO_FRIDAY, type Weekday } from '@/domain/time/date';

import { correctRotationIndex } from './day-edits';
import { ROTATION_LENGTH_RANGES } from './limits';
import { type ConversionOptions, convertSessions } from './rotation-conversion';

export type RotationCycle = Pick<Rotation, 'unit' | 'length'>;
export type RotationCounting = Pick<Rotation, 'pausesOverBreaks' | 'schoolWeekdays'>;

export function getSchoolWeekdays({ rotation }: Schedule): Weekday[] {
  return rotation?.schoolWeekdays ?? [...MONDAY_TO_FRIDAY];
}

/** Returns the first school day from `today`, or `today` itself after the term. Settings keep the index of this date. */
export function getReferenceDate(schedule: Schedule, today: IsoDate): IsoDate {
  const schoolWeekdays = getSchoolWeekdays(schedule);
  let date = today;
  for (;;) {
    const closure = findClosure(schedule, date);
    if (!closure && schoolWeekdays.includes(getWeekday(date))) return date;
    if (closure?.endDate === null) return today;
    date = addDays(closure?.endDate ?? date, 1);
  }
}

/** Returns the shortest cycle of `unit` that has a column for each class that can be converted. */
export function suggestCycle(schedule: Schedule, unit: Rotation['unit']): RotationCycle {
  const { rotation, sessions } = schedule;
  const { min, max } = ROTATION_LENGTH_RANGES[unit];
  const weekdayCount = getSchoolWeekdays(schedule).length;
  if (unit === 'day') return { unit, length: sessions.length > 0 ? Math.max(min, weekdayCount) : min };
  const weekCount = Math.ceil((rotation?.length ?? 0) / weekdayCount);
  return { unit, length: Math.min(max, Math.max(min, weekCount)) };
}

/** Returns the index under which `date` keeps the classes that it has. */
function getInitialIndex(schedule: Schedule, { unit }: RotationCycle, date: IsoDate): number {
  if (unit === schedule.rotation?.unit) return getUpcomingRotationIndex(schedule, date)!;
  if (unit === 'week' || schedule.sessions.length === 0) return 0;
  return getSchoolWeekdays(schedule).filter((weekday) => weekday < getWeekday(date)).length;
}

function createRotation(schedule: Schedule, cycle: RotationCycle, today: IsoDate): Rotation {
  const { rotation } = schedule;
  const date = getReferenceDate(schedule, today);
  const index = getInitialIndex(schedule, cycle, date) % cycle.length;
  return {
    schoolWeekdays: getSchoolWeekdays(schedule),
    pausesOverBreaks: rotation?.pausesOverBreaks ?? true,
    ...cycle,
    anchors: [{ date, index }],
  };
}

/** Starts, resizes or, with a null `cycle`, ends the rotation. Corrections belong to the old cycle and are removed. */
export function changeRotation(
  schedule: Schedule,
  cycle: RotationCycle | null,
  options: ConversionOptions,
  today: IsoDate,
): Schedule {
  const rotation = cycle && createRotation(schedule, cycle, today);
  return { ...schedule, rotation, sessions: convertSessions(schedule, rotation, options) };
}

/**
 * Says which week or day `date` is. Up to the first anchor this defines the rotation, so every date counts from `date`.
 * After it this is a correction, which leaves earlier dates unchanged.
 */
export function setRotationIndex(schedule: Schedule, date: IsoDate, index: number): Schedule {
  const { rotation } = schedule;
  if (!rotation) return schedule;
  const anchorDate = rotation.unit === 'week' ? getMonday(date) : date;
  if (anchorDate > rotation.anchors[0]!.date) return correctRotationIndex(schedule, date, index);
  return {
    ...schedule,
    rotation: { ...rotation, anchors: [{ date: anchorDate, index }, ...rotation.anchors.slice(1)] },
  };
}

/** Changes which dates the rotation counts. The coming school day keeps its index. */
export function updateRotationCounting(
  schedule: Schedule,
  changes: Partial<RotationCounting>,
  today: IsoDate,
): Schedule {
  if (!schedule.rotation || changes.schoolWeekdays?.length === 0) return schedule;
  const date = getReferenceDate(schedule, today);
  const editedSchedule = { ...schedule, rotation: { ...schedule.rotation, ...changes } };
  return setRotationIndex(editedSchedule, date, getUpcomingRotationIndex(schedule, date)!);
}
