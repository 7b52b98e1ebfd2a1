import { compareStrings } from '@/domain/common/compare-strings';
import type { IsoDate } from '@/domain/time/date';

import { type ResolvedTime, resolveTime } from './session-time';
import type { ClassSession, Occurrence, OccurrenceOverride, PeriodTimes } from './types';

/** A different colour or an added note does not mark an occurrence as changed. */
const COMPARED_FIELDS = ['subject', 'location', 'teacher', 'startMin', 'durationMin'] as const;

function createOccurrence(session: ClassSession, { startMin, durationMin, periodSpan }: ResolvedTime): Occurrence {
  const { id: sessionId, subject, location, teacher, color, note } = session;
  const isAdded = session.recurrence.kind === 'singleDate';
  return {
    sessionId,
    subject,
    location,
    teacher,
    color,
    note: isAdded ? '' : note,
    dateNote: isAdded ? note : '',
    startMin,
    durationMin,
    periodSpan,
    status: isAdded ? 'added' : 'usual',
    isTest: false,
    usual: null,
  };
}

/** Returns `session` at the times of `periods`, without any override. */
export function listUsualOccurrences(session: ClassSession, periods: PeriodTimes): Occurrence[] {
  return resolveTime(session.time, periods).map((time) => createOccurrence(session, time));
}

function applyOverride(usual: Occurrence, override: OccurrenceOverride, time: ResolvedTime): Occurrence {
  const occurrence = {
    ...usual,
    ...time,
    subject: override.subject ?? usual.subject,
    location: override.location ?? usual.location,
    teacher: override.teacher ?? usual.teacher,
    color: override.color ?? usual.color,
    dateNote: override.note ?? usual.dateNote,
    isTest: override.isTest,
  };
  if (override.isCancelled) return { ...occurrence, status: 'cancelled' };
  if (usual.status === 'added' || COMPARED_FIELDS.every((field) => occurrence[field] === usual[field]))
    return occurrence;
  const { subject, location, teacher, color, note, startMin, durationMin } = usual;
  return {
    ...occurrence,
    status: 'changed',
    usual: { subject, location, teacher, color, note, startMin, durationMin },
  };
}

/** Returns `session` with its override of `date`, on which it recurs. */
export function listDatedOccurrences(session: ClassSession, periods: PeriodTimes, date: IsoDate): Occurrence[] {
  const override = session.overrides.find((candidate) => candidate.date === date);
  if (!override) return listUsualOccurrences(session, periods);
  const replacedTime = override.time && resolveTime(session.time, periods)[0];
  return resolveTime(override.time ?? session.time, periods).map((time) =>
    applyOverride(createOccurrence(session, replacedTime ?? time), override, time),
  );
}

/** Orders by time, then by subject, so that the order does not depend on the order of entry. */
export function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return (
    first.startMin - second.startMin ||
    first.durationMin - second.durationMin ||
    compareStrings(first.subject, second.subject)
  );
}
