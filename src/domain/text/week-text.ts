import type { DatedColumn } from '@/domain/layout/dated-week';
import type { GridRow } from '@/domain/layout/week-layout';
import { getRotationIndex } from '@/domain/schedule/rotation';
import { getWeekNumber } from '@/domain/schedule/term-weeks';
import type { Schedule } from '@/domain/schedule/types';
import { getWeekday, type IsoDate } from '@/domain/time/date';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';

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
function describeWeekNumber({ term }: Schedule, monday: IsoDate, { translate }: Localizer): string | null {
  if (term.startDate === null || (term.endDate !== null && monday > term.endDate)) return null;
  const number = getWeekNumber(term.startDate, monday);
  return number >= 1 ? translate('week.number', { number }) : null;
}

/** Returns the week's letter, or else its number in the term. */
export function describeWeekTag(schedule: Schedule, monday: IsoDate, localizer: Localizer): string | null {
  return describeWeekLetter(schedule, monday, localizer) ?? describeWeekNumber(schedule, monday, localizer);
}

/** Returns `AM` or `PM` on a 12-hour clock. Periods are in the school day, but any other 9:00 could be in the evening. */
export function getDayPeriodLabel(row: GridRow, { uses24HourClock, translate }: Localizer): string | null {
  const isClockRow = row.kind === 'hour' || (row.kind === 'extra' && row.hasTrueStart);
  if (uses24HourClock || !isClockRow) return null;
  return translate(row.startMin < MINUTES_PER_DAY / 2 ? 'calendar.am' : 'calendar.pm');
}
