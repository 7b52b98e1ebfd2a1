import { listBreaks } from '@/domain/schedule/closures';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import { hasEffect } from '@/domain/timetable/occurrence-edits';

export function removePrivateText(session: ClassSession): ClassSession {
  const overrides = session.overrides.map((override) => ({ ...override, teacher: undefined, note: undefined }));
  return { ...session, teacher: '', note: '', overrides: overrides.filter(hasEffect) };
}

/** Returns what a link says about `schedule`: no teacher or note, and the vacation as days off. */
export function getSharedSchedule(schedule: Schedule): Schedule {
  return {
    ...schedule,
    daysOff: listBreaks(schedule),
    vacation: null,
    sessions: schedule.sessions.map(removePrivateText),
  };
}
