import isEqual from 'fast-deep-equal';

import { resolveDay } from '@/domain/schedule/resolve-day';
import type { ClassSession, Recurrence, Schedule } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import type { EditResult } from '@/domain/timetable/edit-error';
import { resetOccurrence } from '@/domain/timetable/occurrence-edits';
import { applyScheduleEdits, type ScheduleEdit } from '@/domain/timetable/schedule-edits';
import { addSessions, updateSession } from '@/domain/timetable/session-edits';
import type { SubjectField } from '@/domain/timetable/subjects';

import type { TimedValues } from './form-values';
import { DEFAULT_TIME_RANGE } from './time-entry';

function listRecurrences({ weekdays, rotationDays, rotationWeeks, dateRanges }: TimedValues): Recurrence[] {
  return [
    ...weekdays.map((weekday): Recurrence => ({
      kind: 'weekday',
      weekday,
      rotationIndexes: rotationWeeks,
      dateRanges,
    })),
    ...rotationDays.map((rotationIndex): Recurrence => ({ kind: 'rotationDay', rotationIndex, dateRanges })),
  ];
}

/** A closed date and a period that is not held count, because the override applies again when they are reverted. */
function isRecurringOn(schedule: Schedule, session: ClassSession, date: IsoDate): boolean {
  const sessions: ClassSession[] = [{ ...session, time: { kind: 'clock', ...DEFAULT_TIME_RANGE }, overrides: [] }];
  const { occurrences, suspendedOccurrences } = resolveDay({ ...schedule, sessions }, date);
  return occurrences.length + suspendedOccurrences.length > 0;
}

/** Returns the dates of the overrides of `session` on which the class no longer recurs with the days of `values`. */
export function listOrphanedDates(schedule: Schedule, session: ClassSession, values: TimedValues): IsoDate[] {
  const [recurrence] = listRecurrences(values);
  if (!recurrence || isEqual(recurrence, session.recurrence)) return [];
  return session.overrides
    .map(({ date }) => date)
    .filter((date) => !isRecurringOn(schedule, { ...session, recurrence }, date));
}

/** Updates `session` and removes its orphaned overrides, or adds one class for each chosen day. */
export function saveUsualClass(
  schedule: Schedule,
  session: ClassSession | undefined,
  values: TimedValues,
  sharedFields: readonly SubjectField[],
): EditResult<Schedule> {
  const drafts = listRecurrences(values).map((recurrence) => ({
    ...values,
    recurrence,
    overrides: session?.overrides ?? [],
  }));
  const [draft] = drafts;
  if (!draft) return { ok: false, error: { code: values.subject.trim() ? 'weekdayRequired' : 'subjectRequired' } };
  if (!session) return addSessions(schedule, drafts);
  return applyScheduleEdits(schedule, [
    (current) => updateSession(current, session.id, draft, sharedFields),
    ...listOrphanedDates(schedule, session, values).map(
      (date): ScheduleEdit =>
        (current) =>
          resetOccurrence(current, { sessionId: session.id, date }),
    ),
  ]);
}
