import { memoizeByIdentity } from '@/domain/common/memoize';
import { listIndexes } from '@/domain/common/number-lists';
import { addDays, convertDateToDay, DAYS_PER_WEEK, getMonday, getWeekday, type IsoDate } from '@/domain/time/date';

import { listBreaks } from './closures';
import type { Rotation, Schedule } from './types';

/** A half-open interval of ordinals. An ordinal counts a rotation's units, which are weeks or school days, from 1970. */
type OrdinalRange = { start: number; end: number };

/** Returns none without a rotation. */
export function listRotationIndexes({ rotation }: Schedule): number[] {
  return listIndexes(rotation?.length ?? 0);
}

function getWeekOrdinal(date: IsoDate): number {
  return Math.floor(convertDateToDay(getMonday(date)) / DAYS_PER_WEEK);
}

/** A date on another weekday has the ordinal of the next school day. */
function getSchoolDayOrdinal({ schoolWeekdays }: Rotation, date: IsoDate): number {
  const weekday = getWeekday(date);
  return getWeekOrdinal(date) * schoolWeekdays.length + schoolWeekdays.filter((other) => other < weekday).length;
}

function getOrdinal(rotation: Rotation, date: IsoDate): number {
  return rotation.unit === 'week' ? getWeekOrdinal(date) : getSchoolDayOrdinal(rotation, date);
}

function mergeAdjacentRanges(ranges: OrdinalRange[]): OrdinalRange[] {
  const mergedRanges: OrdinalRange[] = [];
  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && start <= previousRange.end) previousRange.end = Math.max(previousRange.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

/** Returns the units that do not advance the rotation: school days off, or weeks in which every school day is off. */
export const listPausedRanges = memoizeByIdentity((schedule: Schedule): OrdinalRange[] => {
  const { rotation } = schedule;
  if (!rotation?.pausesOverBreaks) return [];
  const schoolDayRanges = listBreaks(schedule).map(({ startDate, endDate }) => ({
    start: getSchoolDayOrdinal(rotation, startDate),
    end: getSchoolDayOrdinal(rotation, addDays(endDate, 1)),
  }));
  const daysPerUnit = rotation.unit === 'week' ? rotation.schoolWeekdays.length : 1;
  return mergeAdjacentRanges(schoolDayRanges)
    .map(({ start, end }) => ({ start: Math.ceil(start / daysPerUnit), end: Math.floor(end / daysPerUnit) }))
    .filter(({ start, end }) => start < end);
});

function countUnpausedUnitsBefore(ordinal: number, pausedRanges: OrdinalRange[]): number {
  let unitCount = ordinal;
  for (const { start, end } of pausedRanges) {
    if (start >= ordinal) break;
    unitCount -= Math.min(end, ordinal) - start;
  }
  return unitCount;
}

/** Returns the index of `date` or, when the rotation does not count that date, the index with which it resumes. */
export function getUpcomingRotationIndex(schedule: Schedule, date: IsoDate): number | null {
  const { rotation } = schedule;
  if (!rotation) return null;
  const { anchors, length } = rotation;
  const anchor = anchors.filter((candidate) => candidate.date <= date).at(-1) ?? anchors[0]!;
  const pausedRanges = listPausedRanges(schedule);
  const unitCount =
    countUnpausedUnitsBefore(getOrdinal(rotation, date), pausedRanges) -
    countUnpausedUnitsBefore(getOrdinal(rotation, anchor.date), pausedRanges);
  return (((anchor.index + unitCount) % length) + length) % length;
}

/** A paused week has the index with which school resumes. A date that a rotation by day does not count has none. */
export function getRotationIndex(schedule: Schedule, date: IsoDate): number | null {
  const { rotation } = schedule;
  if (rotation?.unit === 'day') {
    const ordinal = getSchoolDayOrdinal(rotation, date);
    const isPaused = listPausedRanges(schedule).some(({ start, end }) => start <= ordinal && ordinal < end);
    if (isPaused || !rotation.schoolWeekdays.includes(getWeekday(date))) return null;
  }
  return getUpcomingRotationIndex(schedule, date);
}
