import { useState } from 'react';

import type { WeeklySlot } from '@/domain/schedule/overlap';
import type { ClassSession, Schedule, SessionDraft } from '@/domain/schedule/types';
import type { Weekday } from '@/domain/time/date';
import { isSameSubject, listSubjects, pickNextColor } from '@/domain/timetable/subjects';

const DEFAULT_TIME_RANGE = { startMin: 9 * 60, durationMin: 50 };

export type ClassFormValues = Omit<SessionDraft, 'weekday'> & { weekdays: Weekday[] };

export type ClassFieldsProps = { values: ClassFormValues; onChange: (changes: Partial<ClassFormValues>) => void };

type ClassForm = {
  values: ClassFormValues;
  hasChanges: boolean;
  setValues: (changes: Partial<ClassFormValues>) => void;
};

/** A known `subject` supplies its location, teacher and colour. A new one gets the next colour. */
function getNewClassDefaults(schedule: Schedule, slot: Partial<WeeklySlot>, subject: string): ClassFormValues {
  const knownSubject = listSubjects(schedule.sessions).find((details) => isSameSubject(details.subject, subject));
  const timeRange = schedule.timetable.periods[0] ?? DEFAULT_TIME_RANGE;
  return {
    subject: '',
    location: knownSubject?.location ?? '',
    teacher: knownSubject?.teacher ?? '',
    color: knownSubject?.color ?? pickNextColor(schedule.sessions),
    weekdays: slot.weekday ? [slot.weekday] : [],
    startMin: slot.startMin ?? timeRange.startMin,
    durationMin: slot.durationMin ?? timeRange.durationMin,
    rotationWeek: slot.rotationWeek ?? null,
    note: '',
    excludedDates: [],
  };
}

/** Holds only the fields that the user has set, so the others keep following their defaults. */
export function useClassForm(
  schedule: Schedule,
  session: ClassSession | undefined,
  slot: Partial<WeeklySlot> = {},
): ClassForm {
  const [enteredValues, setEnteredValues] = useState<Partial<ClassFormValues>>({});
  const defaults = session
    ? { ...session, weekdays: [session.weekday] }
    : getNewClassDefaults(schedule, slot, enteredValues.subject ?? '');
  const values = { ...defaults, ...enteredValues };
  return {
    values,
    hasChanges: JSON.stringify(values) !== JSON.stringify(defaults),
    setValues: (changes) => setEnteredValues((previous) => ({ ...previous, ...changes })),
  };
}
