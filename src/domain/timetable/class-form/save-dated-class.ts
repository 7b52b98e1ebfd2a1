import isEqual from 'fast-deep-equal';

import { isRepeating } from '@/domain/schedule/recurrence';
import type { ClassSession, OccurrenceKey, Schedule, SessionDraft } from '@/domain/schedule/types';
import type { EditResult } from '@/domain/timetable/edit-error';
import { hasEffect, type OverrideChanges, resetOccurrence, setOverride } from '@/domain/timetable/occurrence-edits';
import { applyScheduleEdits } from '@/domain/timetable/schedule-edits';
import { addSessions, updateSession } from '@/domain/timetable/session-edits';
import { getSubjectChanges } from '@/domain/timetable/subjects';

import type { FormTarget } from './form-target';
import type { TimedValues } from './form-values';

function saveSingleDateClass(
  schedule: Schedule,
  session: ClassSession | undefined,
  values: TimedValues,
  movedFrom?: OccurrenceKey,
): EditResult<Schedule> {
  const { date, isCancelled, isTest } = values;
  const draft: SessionDraft = {
    ...values,
    recurrence: { kind: 'singleDate', date, ...(movedFrom && { movedFrom }) },
    overrides: [{ date, isCancelled, isTest }].filter(hasEffect),
  };
  return session ? updateSession(schedule, session.id, draft) : addSessions(schedule, [draft]);
}

/** Keeps only what differs from `session`, so that the other fields follow its later edits. */
function getOverrideFields(session: ClassSession, values: TimedValues): OverrideChanges {
  const { note, time, isCancelled, isTest } = values;
  return {
    ...getSubjectChanges(session, values),
    ...(note.trim() !== '' && { note }),
    ...(!isEqual(time, session.time) && { time }),
    isCancelled,
    isTest,
  };
}

/** Saves a one-date class, or one occurrence of a repeating class. */
export function saveDatedClass(
  { schedule, session, movedSession, date }: FormTarget,
  values: TimedValues,
): EditResult<Schedule> {
  if (!session || !isRepeating(session)) return saveSingleDateClass(schedule, session, values);
  const key = { sessionId: session.id, date };
  if (values.date !== date)
    return applyScheduleEdits(schedule, [
      (current) => setOverride(current, key, { isCancelled: true }),
      (current) => saveSingleDateClass(current, movedSession, values, key),
    ]);
  return applyScheduleEdits(schedule, [
    (current) => (movedSession ? resetOccurrence(current, key) : current),
    (current) => setOverride(current, key, getOverrideFields(session, values)),
  ]);
}
