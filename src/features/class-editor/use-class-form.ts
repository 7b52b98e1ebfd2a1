import { useState } from 'react';

import { getUsualPeriods, resolveTime } from '@/domain/schedule/session-time';
import type { RouteParams } from '@/navigation/routes';
import type { TimeRange } from '@/domain/time/minutes';
import type { ClassDetails, ClassSession, Schedule } from '@/domain/schedule/types';
import { getWeekday, type Weekday } from '@/domain/time/date';
import { isSameSubject, listSubjects, pickNextColor } from '@/domain/timetable/subjects';

const DEFAULT_TIME_RANGE = { startMin: 9 * 60, durationMin: 50 };

export type ClassFormValues = ClassDetails & TimeRange & { weekdays: Weekday[] };

export type ClassFieldsProps = { values: ClassFormValues; onChange: (changes: Partial<ClassFormValues>) => void };

type ClassForm = {
  values: ClassFormValues;
  hasChanges: boolean;
  setValues: (changes: Partial<ClassFormValues>) => void;
};

/** A known `subject` supplies its location, teacher and colour. A new one gets the next colour. */
function getNewClassDefaults(schedule: Schedule, params: RouteParams['ClassEditor'], subject: string): ClassFormValues {
  const knownSubject = listSubjects(schedule.sessions).find((details) => isSameSubject(details.subject, subject));
  const timeRange =
    (params?.time && resolveTime(params.time, getUsualPeriods(schedule))[0]) ??
    getUsualPeriods(schedule)[0] ??
    DEFAULT_TIME_RANGE;
  return {
    subject: '',
    location: knownSubject?.location ?? '',
    teacher: knownSubject?.teacher ?? '',
    color: knownSubject?.color ?? pickNextColor(schedule.sessions),
    weekdays: params?.date && params.time ? [getWeekday(params.date)] : [],
    startMin: timeRange.startMin,
    durationMin: timeRange.durationMin,
    note: '',
  };
}

/** Holds only the fields that the user has set, so the others keep following their defaults. */
export function useClassForm(
  schedule: Schedule,
  session: ClassSession | undefined,
  params: RouteParams['ClassEditor'],
): ClassForm {
  const [enteredValues, setEnteredValues] = useState<Partial<ClassFormValues>>({});
  const defaults = session
    ? {
        ...session,
        ...DEFAULT_TIME_RANGE,
        ...resolveTime(session.time, getUsualPeriods(schedule))[0],
        weekdays: session.recurrence.kind === 'weekday' ? [session.recurrence.weekday] : [],
      }
    : getNewClassDefaults(schedule, params, enteredValues.subject ?? '');
  const values = { ...defaults, ...enteredValues };
  return {
    values,
    hasChanges: JSON.stringify(values) !== JSON.stringify(defaults),
    setValues: (changes) => setEnteredValues((previous) => ({ ...previous, ...changes })),
  };
}
