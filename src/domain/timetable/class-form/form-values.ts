import { memoizeByIdentity } from '@/domain/common/memoize';
import { toggleNumber } from '@/domain/common/number-lists';
import { getCourseDates, getRotationWeeks, isRepeating } from '@/domain/schedule/recurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { getWeekdayPeriods, listHeldPeriods } from '@/domain/schedule/session-time';
import type { ClassDetails, ClassSession, PeriodTimes, Schedule, SessionTime } from '@/domain/schedule/types';
import { getWeekday, type IsoDate, type Weekday } from '@/domain/time/date';
import { findOverride } from '@/domain/timetable/occurrence-edits';
import { isSameSubject, listSubjects, pickNextColor, type SubjectDetails } from '@/domain/timetable/subjects';

import type { CourseDates } from './course-dates';
import type { EditScope, FormTarget } from './form-target';
import { createTimeEntry, DEFAULT_TIME_RANGE, getEnteredTime, type TimeEntry } from './time-entry';

/** At most one of `weekdays` and `rotationDays` has elements. Null `rotationWeeks` is every week. */
type FormDays = { weekdays: Weekday[]; rotationDays: number[]; rotationWeeks: number[] | null };

/** Scope `usual` saves the days and `dateRanges`. Scope `date` saves `date`, `isTest` and `isCancelled`. */
export type FormValues = ClassDetails &
  FormDays & {
    scope: EditScope;
    timeEntry: TimeEntry;
    dateRanges: CourseDates;
    date: IsoDate;
    isTest: boolean;
    isCancelled: boolean;
  };

/** The values that Save stores. `time` is the entry at the bell times that the form shows. */
export type TimedValues = Omit<FormValues, 'timeEntry'> & { time: SessionTime };

const NO_DAYS: FormDays = { weekdays: [], rotationDays: [], rotationWeeks: null };

/** A repeating class describes its subject better than an exam in another location does. */
export const listKnownSubjects = memoizeByIdentity(({ sessions }: Schedule): SubjectDetails[] =>
  listSubjects([...sessions.filter(isRepeating), ...sessions]),
);

function findKnownSubject(schedule: Schedule, subject: string): SubjectDetails | undefined {
  return listKnownSubjects(schedule).find((details) => isSameSubject(details.subject, subject));
}

function getCellDays(schedule: Schedule, date: IsoDate): FormDays {
  const { rotationIndex, sourceDate } = resolveDay(schedule, date);
  if (rotationIndex !== null && schedule.rotation?.unit === 'day') return { ...NO_DAYS, rotationDays: [rotationIndex] };
  const rotationWeeks = rotationIndex === null ? null : [rotationIndex];
  return { ...NO_DAYS, weekdays: [getWeekday(sourceDate ?? date)], rotationWeeks };
}

function getDefaultTime(periods: PeriodTimes): SessionTime {
  const index = listHeldPeriods(periods)[0]?.index;
  return index === undefined
    ? { kind: 'clock', ...DEFAULT_TIME_RANGE }
    : { kind: 'periods', firstIndex: index, lastIndex: index };
}

/** Returns the bell times that the form shows: those of its date, or of its first weekday. */
export function getFormPeriods(
  schedule: Schedule,
  { scope, date, weekdays }: Pick<FormValues, 'scope' | 'date' | 'weekdays'>,
): PeriodTimes {
  return scope === 'date' ? resolveDay(schedule, date).periods : getWeekdayPeriods(schedule, weekdays[0] ?? null);
}

export function getTimedValues(schedule: Schedule, { timeEntry, ...values }: FormValues): TimedValues {
  return { ...values, time: getEnteredTime(timeEntry, getFormPeriods(schedule, values)) };
}

function getNewClassValues({ schedule, request, date }: FormTarget, scope: EditScope): FormValues {
  const days = request.time ? getCellDays(schedule, date) : NO_DAYS;
  const timeEntry = createTimeEntry(request.time ?? getDefaultTime(getFormPeriods(schedule, { ...days, scope, date })));
  const details = { subject: '', location: '', teacher: '', color: pickNextColor(schedule.sessions), note: '' };
  return { ...details, ...days, scope, timeEntry, dateRanges: null, date, isTest: false, isCancelled: false };
}

function getSessionValues(session: ClassSession, scope: EditScope, targetDate: IsoDate): FormValues {
  const { recurrence } = session;
  const date = recurrence.kind === 'singleDate' ? recurrence.date : targetDate;
  const override = scope === 'date' ? findOverride(session, date) : undefined;
  return {
    scope,
    subject: override?.subject ?? session.subject,
    location: override?.location ?? session.location,
    teacher: override?.teacher ?? session.teacher,
    color: override?.color ?? session.color,
    note: override?.note ?? (scope === 'date' && isRepeating(session) ? '' : session.note),
    timeEntry: createTimeEntry(override?.time ?? session.time),
    weekdays: recurrence.kind === 'weekday' ? [recurrence.weekday] : [],
    rotationDays: recurrence.kind === 'rotationDay' ? [recurrence.rotationIndex] : [],
    rotationWeeks: getRotationWeeks(recurrence),
    dateRanges: getCourseDates(recurrence),
    date,
    isTest: override?.isTest ?? false,
    isCancelled: override?.isCancelled ?? false,
  };
}

/** Returns what the form shows in `scope` before the user has entered anything. */
export function getInitialValues(target: FormTarget, scope: EditScope): FormValues {
  const session = scope === 'date' ? (target.movedSession ?? target.session) : target.session;
  return session ? getSessionValues(session, scope, target.date) : getNewClassValues(target, scope);
}

/** Another known subject supplies the location, teacher and colour that the user has not entered. */
export function applyEnteredValues(
  schedule: Schedule,
  initialValues: FormValues,
  enteredValues: Partial<FormValues>,
): FormValues {
  const { subject = initialValues.subject } = enteredValues;
  const knownSubject = isSameSubject(subject, initialValues.subject) ? undefined : findKnownSubject(schedule, subject);
  return { ...initialValues, ...knownSubject, ...enteredValues };
}

/** No week and all `weekCount` weeks both become every week. */
export function toggleRotationWeek(rotationWeeks: number[] | null, index: number, weekCount: number): number[] | null {
  const indexes = toggleNumber(rotationWeeks ?? [], index);
  return indexes.length === 0 || indexes.length === weekCount ? null : indexes;
}
