import { listIndexes } from '@/domain/common/number-lists';
import { type DayType, getRotationWeeks, isRepeating } from '@/domain/schedule/recurrence';
import type {
  PeriodTimes,
  RepeatingRecurrence,
  RepeatingSession,
  Schedule,
  SessionTime,
} from '@/domain/schedule/types';
import { areRangesOverlapping } from '@/domain/time/minutes';

import { isSamePreset, type SubjectPreset } from './subject-presets';

/** One period of a rotation day or of a weekday. With a weekday, `rotationIndex` is its week, or null for every week. */
export type Slot = DayType & { periodIndex: number };

export function createRecurrence({ weekday, rotationIndex }: DayType): RepeatingRecurrence {
  if (weekday === null) return { kind: 'rotationDay', rotationIndex: rotationIndex!, dateRanges: null };
  const rotationIndexes = rotationIndex === null ? null : [rotationIndex];
  return { kind: 'weekday', weekday, rotationIndexes, dateRanges: null };
}

/** A schedule without a rotation by week has one week. */
export function countWeeks({ rotation }: Schedule): number {
  return rotation?.unit === 'week' ? rotation.length : 1;
}

export function listWeekIndexes(schedule: Schedule, recurrence: RepeatingRecurrence): number[] {
  return getRotationWeeks(recurrence) ?? listIndexes(countWeeks(schedule));
}

/** Returns `session` in the weeks `weekIndexes`, which are distinct and not empty. */
export function setWeekIndexes(schedule: Schedule, session: RepeatingSession, weekIndexes: number[]): RepeatingSession {
  if (session.recurrence.kind !== 'weekday') return session;
  const rotationIndexes = weekIndexes.length === countWeeks(schedule) ? null : [...weekIndexes].sort();
  return { ...session, recurrence: { ...session.recurrence, rotationIndexes } };
}

/** Returns the repeating classes of `day`, whether or not their course is running. */
export function listDaySessions({ sessions }: Schedule, { weekday, rotationIndex }: DayType): RepeatingSession[] {
  return sessions.filter(isRepeating).filter(({ recurrence }) => {
    if (recurrence.kind === 'rotationDay') return weekday === null && recurrence.rotationIndex === rotationIndex;
    const isInWeek = rotationIndex === null || (recurrence.rotationIndexes?.includes(rotationIndex) ?? true);
    return recurrence.weekday === weekday && isInWeek;
  });
}

export function isInPeriod(time: SessionTime, periods: PeriodTimes, periodIndex: number): boolean {
  if (time.kind === 'periods') return time.firstIndex <= periodIndex && periodIndex <= time.lastIndex;
  const period = periods[periodIndex];
  return period ? areRangesOverlapping(time, period) : false;
}

/** Returns true when `sessions`, which are in `slot`, give it `preset` in each week that it covers. */
export function hasPresetInSlot(
  schedule: Schedule,
  { slot, sessions }: { slot: Slot; sessions: readonly RepeatingSession[] },
  preset: SubjectPreset,
): boolean {
  const presetWeekIndexes = sessions
    .filter((session) => isSamePreset(session, preset))
    .flatMap(({ recurrence }) => listWeekIndexes(schedule, recurrence));
  return listWeekIndexes(schedule, createRecurrence(slot)).every((index) => presetWeekIndexes.includes(index));
}
