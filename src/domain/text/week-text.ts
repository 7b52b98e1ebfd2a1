import type { DatedColumn } from '@/domain/layout/dated-week';
import { getRotationIndex } from '@/domain/schedule/rotation';
import type { Schedule } from '@/domain/schedule/types';
import { countDaysBetween, DAYS_PER_WEEK, getMonday, getWeekday, type IsoDate } from '@/domain/time/date';

import type { Localizer } from './localizer';
import { describeRotationWeek } from './rotation-text';

/** Returns the dates of `columns`: `8–12 March`. */
export function describeWeekDates(columns: readonly DatedColumn[], today: IsoDate, localizer: Localizer): string {
  return localizer.formatDateRange({ startDate: columns[0]!.day.date, endDate: columns.at(-1)!.day.date }, today);
}

export function listWeekdayNames(columns: readonly DatedColumn[], { formatWeekday }: Localizer): string[] {
  return columns.map(({ day }) => formatWeekday(getWeekday(day.date), 'long'));
}

/** Returns `Week A` in a rotation by week. */
export function describeWeekLetter(schedule: Schedule, monday: IsoDate, localizer: Localizer): string | null {
  return describeRotationWeek(schedule, getRotationIndex(schedule, monday), localizer);
}

/** Returns `Week 3` for a week of a term that has a first day. */
export function describeWeekNumber({ term }: Schedule, monday: IsoDate, { translate }: Localizer): string | null {
  if (term.startDate === null || (term.endDate !== null && monday > term.endDate)) return null;
  const number = countDaysBetween(getMonday(term.startDate), monday) / DAYS_PER_WEEK + 1;
  return number >= 1 ? translate('week.number', { number }) : null;
}
