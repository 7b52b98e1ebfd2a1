import isEqual from 'fast-deep-equal';

import { getRotationWeeks } from '@/domain/schedule/recurrence';
import type { ClassSession, Recurrence, Rotation, Schedule } from '@/domain/schedule/types';

export type ConversionOptions = {
  /** The week whose classes remain when a rotation by week ends. */
  keptWeekIndex: number;
  /** Whether weekday classes move to rotation days when a rotation by day starts. */
  convertsWeekdays: boolean;
};

type WeekdayRecurrence = Extract<Recurrence, { kind: 'weekday' }>;
type RotationDayRecurrence = Extract<Recurrence, { kind: 'rotationDay' }>;

export const DEFAULT_CONVERSION_OPTIONS: ConversionOptions = { keptWeekIndex: 0, convertsWeekdays: true };

/** Returns true when some class meets in only some weeks of the rotation. */
export function hasDifferentWeeks({ sessions }: Schedule): boolean {
  return sessions.some(({ recurrence }) => getRotationWeeks(recurrence) !== null);
}

/** Returns null when none of the weeks of `recurrence` remains. */
function convertWeeks(
  recurrence: WeekdayRecurrence,
  next: Rotation | null,
  keptWeekIndex: number,
): WeekdayRecurrence | null {
  if (recurrence.rotationIndexes === null) return recurrence;
  if (next?.unit !== 'week')
    return recurrence.rotationIndexes.includes(keptWeekIndex) ? { ...recurrence, rotationIndexes: null } : null;
  const indexes = recurrence.rotationIndexes.filter((index) => index < next.length);
  if (indexes.length === 0) return null;
  return { ...recurrence, rotationIndexes: indexes.length === next.length ? null : indexes };
}

/** Rotation days fill the school weekdays in order, week after week. Returns null for a day that does not fit. */
function convertRotationDay(
  recurrence: RotationDayRecurrence,
  { schoolWeekdays }: Rotation,
  next: Rotation | null,
): Recurrence | null {
  const { rotationIndex, dateRanges } = recurrence;
  if (next?.unit === 'day') return rotationIndex < next.length ? recurrence : null;
  const weekIndex = Math.floor(rotationIndex / schoolWeekdays.length);
  if (weekIndex >= (next?.length ?? 1)) return null;
  const weekday = schoolWeekdays[rotationIndex % schoolWeekdays.length]!;
  return { kind: 'weekday', weekday, rotationIndexes: next && [weekIndex], dateRanges };
}

function convertWeekday(recurrence: WeekdayRecurrence, { schoolWeekdays, length }: Rotation): Recurrence {
  const rotationIndex = schoolWeekdays.indexOf(recurrence.weekday);
  const hasRotationDay = rotationIndex >= 0 && rotationIndex < length;
  return hasRotationDay ? { kind: 'rotationDay', rotationIndex, dateRanges: recurrence.dateRanges } : recurrence;
}

/** Returns the sessions of `schedule` under the rotation `next`. An unchanged session keeps its identity. */
export function convertSessions(
  { rotation, sessions }: Schedule,
  next: Rotation | null,
  options: ConversionOptions,
): ClassSession[] {
  const startsRotationDays = next?.unit === 'day' && rotation?.unit !== 'day' && options.convertsWeekdays;
  const hasPeriodClasses = sessions.some(({ time }) => time.kind === 'periods');

  function convertRecurrence({ recurrence, time }: ClassSession): Recurrence | null {
    if (recurrence.kind === 'singleDate') return recurrence;
    if (recurrence.kind === 'rotationDay') return convertRotationDay(recurrence, rotation!, next);
    const keptRecurrence = convertWeeks(recurrence, next, options.keptWeekIndex);
    // Beside classes in periods, one at a clock time is a club, which stays on its weekday.
    const isClub = hasPeriodClasses && time.kind === 'clock';
    return keptRecurrence && startsRotationDays && !isClub ? convertWeekday(keptRecurrence, next) : keptRecurrence;
  }

  return sessions.flatMap((session) => {
    const recurrence = convertRecurrence(session);
    if (recurrence === null) return [];
    return isEqual(recurrence, session.recurrence) ? session : { ...session, recurrence };
  });
}

export function countSessionChanges(before: Schedule, after: Schedule): { changedCount: number; removedCount: number } {
  const previousSessions = new Set(before.sessions);
  return {
    changedCount: after.sessions.filter((session) => !previousSessions.has(session)).length,
    removedCount: before.sessions.length - after.sessions.length,
  };
}
