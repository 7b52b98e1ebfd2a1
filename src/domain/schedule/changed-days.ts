import { compareDates, type IsoDate } from '@/domain/time/date';

import { resolveDay } from './resolve-day';
import type { BellSchedule, Occurrence, ResolvedDay, Schedule } from './types';

export type ChangedDay = {
  day: ResolvedDay;
  /** The bell times that this date has instead of those of its weekday. */
  bellSchedule: BellSchedule | null;
  /** The classes that are cancelled, changed or added on this date, or that have a note for it. */
  changedOccurrences: Occurrence[];
};

/** `startMin` is null when a day off or a shift of the rotation has taken the class off `date`. */
type DatedTest = { date: IsoDate; subject: string; note: string; startMin: number | null };

/** Returns, ascending, each date that has an override or a one-date class. */
function listExceptionalDays(schedule: Schedule): ResolvedDay[] {
  const entries = schedule.sessions.flatMap(({ recurrence, overrides }): { date: IsoDate }[] =>
    recurrence.kind === 'singleDate' ? [recurrence] : overrides,
  );
  const dates = new Set([...schedule.dayOverrides, ...entries].map(({ date }) => date));
  return [...dates].sort().map((date) => resolveDay(schedule, date));
}

/** Returns, ascending, the dates that differ from their usual day by more than a test. */
export function listChangedDays(schedule: Schedule): ChangedDay[] {
  const retimedDates = new Set(
    schedule.dayOverrides.flatMap(({ date, bellScheduleId }) => (bellScheduleId === null ? [] : date)),
  );
  return listExceptionalDays(schedule)
    .map((day) => ({
      day,
      bellSchedule: retimedDates.has(day.date) ? day.bellSchedule : null,
      changedOccurrences: [...day.occurrences, ...day.cancelledOccurrences].filter(
        ({ status, dateNote, isTest }) => status !== 'usual' || (dateNote !== '' && !isTest),
      ),
    }))
    .filter(
      ({ day, bellSchedule, changedOccurrences }) => day.sourceDate || bellSchedule || changedOccurrences.length > 0,
    );
}

/** Returns the tests from `fromDate` on that the user has not cancelled, in time order. */
export function listTests(schedule: Schedule, fromDate: IsoDate): DatedTest[] {
  const tests = schedule.sessions.flatMap((session) =>
    session.overrides
      .filter(({ date, isTest, isCancelled }) => isTest && !isCancelled && date >= fromDate)
      .map(({ date, subject = session.subject, note = '' }) => {
        const occurrence = resolveDay(schedule, date).occurrences.find(({ sessionId }) => sessionId === session.id);
        return { date, subject, note: occurrence?.dateNote ?? note, startMin: occurrence?.startMin ?? null };
      }),
  );
  return tests.sort((first, second) => compareDates(first, second) || (first.startMin ?? 0) - (second.startMin ?? 0));
}
