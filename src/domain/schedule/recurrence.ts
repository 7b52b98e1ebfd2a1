import { type DateRange, isDateInRanges, type IsoDate, type Weekday, WEEKDAYS } from '@/domain/time/date';

import type { Recurrence, RepeatingRecurrence, SessionDraft } from './types';

/** What selects the repeating classes of a date or of a pattern column. */
export type DayType = { weekday: Weekday | null; rotationIndex: number | null };

export function isRepeating<Session extends SessionDraft>(
  session: Session,
): session is Session & { recurrence: RepeatingRecurrence } {
  return session.recurrence.kind !== 'singleDate';
}

/** Ignores `dateRanges`. It is false for a one-date class. */
export function isOnDayType(recurrence: Recurrence, { weekday, rotationIndex }: DayType): boolean {
  switch (recurrence.kind) {
    case 'weekday':
      return (
        recurrence.weekday === weekday && (recurrence.rotationIndexes?.some((index) => index === rotationIndex) ?? true)
      );
    case 'rotationDay':
      return recurrence.rotationIndex === rotationIndex;
    case 'singleDate':
      return false;
  }
}

/** Returns null for a class of the whole term, and for a one-date class. */
export function getCourseDates(recurrence: Recurrence): DateRange[] | null {
  return recurrence.kind === 'singleDate' ? null : recurrence.dateRanges;
}

/** Returns null unless the class meets in only some weeks of a rotation by week. */
export function getRotationWeeks(recurrence: Recurrence): number[] | null {
  return recurrence.kind === 'weekday' ? recurrence.rotationIndexes : null;
}

/** Returns, ascending, the weekdays on which one of `sessions` repeats. */
export function listSessionWeekdays(sessions: readonly SessionDraft[]): Weekday[] {
  return WEEKDAYS.filter((weekday) =>
    sessions.some(({ recurrence }) => recurrence.kind === 'weekday' && recurrence.weekday === weekday),
  );
}

export function isWithinCourse({ dateRanges }: RepeatingRecurrence, date: IsoDate): boolean {
  return dateRanges === null || isDateInRanges(date, dateRanges);
}
