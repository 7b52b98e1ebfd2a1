import isEqual from 'fast-deep-equal';

import type { RepeatingSession, Schedule } from '@/domain/schedule/types';
import type { EditResult } from '@/domain/timetable/edit-error';
import { findOverride } from '@/domain/timetable/occurrence-edits';
import { validateSession } from '@/domain/timetable/session-validation';
import { isSameSubject } from '@/domain/timetable/subjects';

import type { SubjectPreset } from './subject-presets';

/** A modified session is in both lists under the same `id`. */
export type SessionChange = { removed: RepeatingSession[]; added: RepeatingSession[] };

/** What a deleted class has that tapping its subject again would not restore. An empty text is not lost. */
export type LostDetails = { subject: string; teacher: string; note: string; hasDates: boolean; overrideCount: number };

/** Applies all of the change, or none of it. */
export function applyChange(schedule: Schedule, { removed, added }: SessionChange): EditResult<Schedule> {
  const sessions = schedule.sessions.filter(({ id }) => !removed.some((session) => session.id === id));
  for (const session of added) {
    const result = validateSession({ ...schedule, sessions }, session);
    if (!result.ok) return result;
  }
  return { ok: true, value: { ...schedule, sessions: [...sessions, ...added] } };
}

function getLostDetails(
  session: RepeatingSession,
  added: RepeatingSession[],
  presets: readonly SubjectPreset[],
): LostDetails {
  const {
    subject,
    teacher,
    note,
    overrides,
    recurrence: { dateRanges },
  } = session;
  const hasSubject = (other: SubjectPreset): boolean => isSameSubject(other.subject, subject);
  const successors = added.filter(hasSubject);
  return {
    subject,
    teacher: [...successors, ...presets.filter(hasSubject)].some((other) => other.teacher === teacher) ? '' : teacher,
    note: successors.some((other) => other.note === note) ? '' : note,
    hasDates: dateRanges !== null && !successors.some(({ recurrence }) => isEqual(recurrence.dateRanges, dateRanges)),
    overrideCount: overrides.filter(({ date }) => !successors.some((other) => findOverride(other, date))).length,
  };
}

/** Returns the details of the first session that loses any in the change. */
export function findLostDetails(
  { removed, added }: SessionChange,
  presets: readonly SubjectPreset[],
): LostDetails | undefined {
  return removed
    .map((session) => getLostDetails(session, added, presets))
    .find(
      ({ teacher, note, hasDates, overrideCount }) => teacher !== '' || note !== '' || hasDates || overrideCount > 0,
    );
}
