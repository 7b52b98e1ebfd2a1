import { getUpcomingRotationIndex } from '@/domain/schedule/rotation';
import type { DayOverride, RotationAnchor, Schedule } from '@/domain/schedule/types';
import { addDays, compareDates, DAYS_PER_WEEK, getMonday, type IsoDate } from '@/domain/time/date';

/** Applies `changes` to the override of `date`. An override whose fields are both null is removed. */
export function updateDayOverride(
  schedule: Schedule,
  date: IsoDate,
  changes: Partial<Omit<DayOverride, 'date'>>,
): Schedule {
  const previous = schedule.dayOverrides.find((override) => override.date === date);
  const override = { date, sourceDate: null, bellScheduleId: null, ...previous, ...changes };
  const dayOverrides = [...schedule.dayOverrides.filter((other) => other !== previous), override]
    .filter(({ sourceDate, bellScheduleId }) => sourceDate !== null || bellScheduleId !== null)
    .sort(compareDates);
  return { ...schedule, dayOverrides };
}

/**
 * Gives `date`, or its whole week in a rotation by week, the rotation index `index`. Later dates follow up to the next
 * anchor, and earlier dates are unchanged.
 */
export function correctRotationIndex(schedule: Schedule, date: IsoDate, index: number): Schedule {
  const { rotation } = schedule;
  if (!rotation || getUpcomingRotationIndex(schedule, date) === index) return schedule;
  const getUnitStart = (other: IsoDate): IsoDate => (rotation.unit === 'week' ? getMonday(other) : other);
  const replaceAnchors = (anchors: RotationAnchor[]): Schedule => ({
    ...schedule,
    rotation: { ...rotation, anchors: [...anchors].sort(compareDates) },
  });

  const anchorDate = getUnitStart(date);
  const anchors = rotation.anchors.filter((anchor) => getUnitStart(anchor.date) !== anchorDate);
  // Dates before the first anchor count backwards from it, so they need an anchor of their own to keep their indexes.
  if (anchors.every((anchor) => anchor.date > anchorDate)) {
    const earlierDate = addDays(anchorDate, -DAYS_PER_WEEK);
    anchors.push({ date: earlierDate, index: getUpcomingRotationIndex(schedule, earlierDate)! });
  }
  const uncorrectedSchedule = replaceAnchors(anchors);
  const isAnchorRedundant = getUpcomingRotationIndex(uncorrectedSchedule, anchorDate) === index;
  return isAnchorRedundant ? uncorrectedSchedule : replaceAnchors([...anchors, { date: anchorDate, index }]);
}
