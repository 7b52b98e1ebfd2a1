import { listIndexes } from '@/domain/common/number-lists';
import type { DayType } from '@/domain/schedule/recurrence';
import { getRotationIndex } from '@/domain/schedule/rotation';
import type { Schedule } from '@/domain/schedule/types';
import { type IsoDate, MONDAY_TO_FRIDAY, WEEKDAYS } from '@/domain/time/date';

import { countWeeks, listDaySessions } from './slots';

/** Returns the rotation index of the week of `date`, or null without a rotation by week. */
export function getWeekIndex(schedule: Schedule, date: IsoDate): number | null {
  return countWeeks(schedule) > 1 ? getRotationIndex(schedule, date) : null;
}

export function hasRotationDays({ rotation }: Schedule): boolean {
  return rotation?.unit === 'day';
}

/** A weekend day that has a class in any week is a column even without `showsWeekend`. */
export function listWeekdayColumns(schedule: Schedule, weekIndex: number | null, showsWeekend: boolean): DayType[] {
  return WEEKDAYS.filter(
    (weekday) =>
      showsWeekend ||
      MONDAY_TO_FRIDAY.includes(weekday) ||
      listDaySessions(schedule, { weekday, rotationIndex: null }).length > 0,
  ).map((weekday) => ({ weekday, rotationIndex: weekIndex }));
}

/** Divides the indexes of a rotation by day evenly into pages of at most `maxColumnCount`. Without one it has none. */
export function listRotationDayPages({ rotation }: Schedule, maxColumnCount: number): number[][] {
  if (rotation?.unit !== 'day') return [];
  const indexes = listIndexes(rotation.length);
  const pageCount = Math.ceil(rotation.length / maxColumnCount);
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    indexes.filter((index) => Math.floor((index * pageCount) / rotation.length) === pageIndex),
  );
}
