import isEqual from 'fast-deep-equal';

import { listDatedColumns } from '@/domain/layout/dated-week';
import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { listCollidingOccurrences } from '@/domain/schedule/overlap';
import { resolveTime } from '@/domain/schedule/session-time';
import type { ClassSession, Occurrence, Schedule } from '@/domain/schedule/types';
import { addDays, getMonday, type IsoDate } from '@/domain/time/date';
import type { EditResult } from '@/domain/timetable/edit-error';
import { updateOverride } from '@/domain/timetable/occurrence-edits';
import { applyScheduleEdits } from '@/domain/timetable/schedule-edits';
import { isSamePlacement } from '@/domain/timetable/session-edits';
import type { SubjectField } from '@/domain/timetable/subjects';

import { type FormTarget, getDateToShow } from './form-target';
import { type FormValues, getFormPeriods, getInitialValues, getTimedValues, type TimedValues } from './form-values';
import { saveDatedClass } from './save-dated-class';
import { listOrphanedDates, saveUsualClass } from './save-usual-class';

/** The result of saving a form, and what the user has to confirm before it is stored. */
export type SavePlan = {
  schedule: Schedule;
  /** A date of the saved class, when the week from which the editor opened has none. */
  shownDate: IsoDate | null;
  /** The other classes at the new time of a one-date class. */
  collisions: Occurrence[];
  /** The dates whose overrides were removed, because the class no longer recurs on them. */
  orphanedDates: IsoDate[];
};

/** How far before the shown week each search for a class starts. A class that has ended needs the later ones. */
const LOOKBACK_DAY_COUNTS = [0, 28, 182, 3650];

/** Returns the first date of `sessions` from `fromDate` or, when they have ended by then, an earlier one. */
function findClassDate(schedule: Schedule, sessions: ClassSession[], fromDate: IsoDate): IsoDate | null {
  const ownSchedule = { ...schedule, sessions: sessions.map((session) => ({ ...session, overrides: [] })) };
  for (const dayCount of LOOKBACK_DAY_COUNTS) {
    const next = findNextOccurrence(ownSchedule, addDays(fromDate, -dayCount));
    if (next) return next.date;
  }
  return null;
}

function planUsualSave(target: FormTarget, values: TimedValues, sharedFields: SubjectField[]): EditResult<SavePlan> {
  const { schedule: previous, session, request } = target;
  const result = saveUsualClass(previous, session, values, sharedFields);
  if (!result.ok) return result;
  const schedule = result.value;
  const monday = getMonday(request.date);
  const placedSessions = session
    ? schedule.sessions.filter((other) => other.id === session.id && !isSamePlacement(other, session))
    : schedule.sessions.slice(previous.sessions.length);
  // Home could not show such a class, so it could not be edited or deleted either.
  if (placedSessions.some((placed) => findClassDate(schedule, [placed], monday) === null))
    return { ok: false, error: { code: 'neverMeets' } };

  const isInWeek = listDatedColumns(schedule, monday).some(({ occurrences }) =>
    occurrences.some(({ sessionId }) => placedSessions.some(({ id }) => id === sessionId)),
  );
  const shownDate = isInWeek ? null : findClassDate(schedule, placedSessions, monday);
  const orphanedDates = session ? listOrphanedDates(previous, session, values) : [];
  return { ok: true, value: { schedule, shownDate, collisions: [], orphanedDates } };
}

/** The user has accepted the collisions of a class whose date and time are unchanged. */
function listNewCollisions(target: FormTarget, values: TimedValues): Occurrence[] {
  const session = target.movedSession ?? target.session;
  const initialValues = getTimedValues(target.schedule, getInitialValues(target, 'date'));
  const isSameDate = session !== undefined && values.date === initialValues.date;
  const isUnmoved = isSameDate && !initialValues.isCancelled && isEqual(values.time, initialValues.time);
  if (values.isCancelled || isUnmoved) return [];
  const occurrences = listCollidingOccurrences(target.schedule, values.date, values.time);
  return isSameDate ? occurrences.filter(({ sessionId }) => sessionId !== session.id) : occurrences;
}

function planDatedSave(target: FormTarget, values: TimedValues): EditResult<SavePlan> {
  if (resolveTime(values.time, getFormPeriods(target.schedule, values)).length === 0)
    return { ok: false, error: { code: 'periodNotHeld' } };
  const result = saveDatedClass(target, values);
  if (!result.ok) return result;
  const shownDate = getDateToShow(target, values.date);
  const collisions = listNewCollisions(target, values);
  return { ok: true, value: { schedule: result.value, shownDate, collisions, orphanedDates: [] } };
}

export function planSave(
  target: FormTarget,
  formValues: FormValues,
  sharedFields: SubjectField[],
): EditResult<SavePlan> {
  const values = getTimedValues(target.schedule, formValues);
  return values.scope === 'usual' ? planUsualSave(target, values, sharedFields) : planDatedSave(target, values);
}

export function cancelCollisions({ schedule, collisions }: SavePlan, date: IsoDate): EditResult<Schedule> {
  return applyScheduleEdits(
    schedule,
    collisions.map(
      ({ sessionId }) =>
        (current) =>
          updateOverride(current, { sessionId, date }, { isCancelled: true }),
    ),
  );
}
