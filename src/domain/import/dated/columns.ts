import { groupByKey } from '@/domain/common/group-by-key';
import { getRotationIndex } from '@/domain/schedule/rotation';
import type { RepeatingRecurrence, Schedule } from '@/domain/schedule/types';
import { type DateRange, getWeekday, type IsoDate, listDates } from '@/domain/time/date';

/** A weekday, a weekday of one rotation week, or a rotation day, with its dates in ascending order. */
export type Column = { recurrence: RepeatingRecurrence; dates: IsoDate[] };

function getRecurrence(schedule: Schedule, date: IsoDate): RepeatingRecurrence {
  const index = getRotationIndex(schedule, date);
  if (index !== null && schedule.rotation?.unit === 'day')
    return { kind: 'rotationDay', rotationIndex: index, dateRanges: null };
  return {
    kind: 'weekday',
    weekday: getWeekday(date),
    rotationIndexes: index === null ? null : [index],
    dateRanges: null,
  };
}

export function mapDatesToColumns(schedule: Schedule, range: DateRange): Map<IsoDate, Column> {
  const columnsByDate = new Map<IsoDate, Column>();
  for (const dates of groupByKey(listDates(range), (date) => JSON.stringify(getRecurrence(schedule, date))).values()) {
    const column = { recurrence: getRecurrence(schedule, dates[0]), dates };
    for (const date of dates) columnsByDate.set(date, column);
  }
  return columnsByDate;
}
