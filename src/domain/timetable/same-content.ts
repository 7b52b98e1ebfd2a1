import isEqual from 'fast-deep-equal';

import type { ClassSession, Schedule } from '@/domain/schedule/types';

import type { Timetable } from './app-data';

function removeIdentifiers(session: ClassSession): ClassSession {
  const { recurrence } = session;
  const isSingleDate = recurrence.kind === 'singleDate';
  return { ...session, id: '', recurrence: isSingleDate ? { kind: 'singleDate', date: recurrence.date } : recurrence };
}

/** Compares everything but the identifiers of the sessions. */
function isSameSchedule(first: Schedule, second: Schedule): boolean {
  const getContent = (schedule: Schedule): Schedule => ({
    ...schedule,
    sessions: schedule.sessions.map(removeIdentifiers),
  });
  return isEqual(getContent(first), getContent(second));
}

export function isSameContent(first: Timetable, second: Timetable): boolean {
  return first.name === second.name && first.label === second.label && isSameSchedule(first.schedule, second.schedule);
}
