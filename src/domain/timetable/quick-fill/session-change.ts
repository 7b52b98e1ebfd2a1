import type { Result } from '@/domain/common/result';
import { listSessions } from '@/domain/schedule/schedule';
import type { ClassSession } from '@/domain/schedule/types';
import type { AppData } from '@/domain/timetable/app-data';
import { type SessionError, validateSession } from '@/domain/timetable/session-validation';
import { isSameSubject } from '@/domain/timetable/subjects';

import type { SubjectPreset } from './subject-presets';

/** A reversible edit. A modified session is in both lists under the same `id`. */
export type SessionChange = { removed: ClassSession[]; added: ClassSession[] };

export function invertChange({ removed, added }: SessionChange): SessionChange {
  return { removed: added, added: removed };
}

/** Applies all of the change, or none of it. */
export function applyChange(data: AppData, { removed, added }: SessionChange): Result<AppData, SessionError> {
  const removedIds = new Set(removed.map(({ id }) => id));
  const sessions = data.sessions.filter(({ id }) => !removedIds.has(id));
  for (const session of added) {
    const result = validateSession(session, listSessions({ sessions }, session.timetableId));
    if (!result.ok) return result;
    sessions.push(session);
  }
  return { ok: true, value: { ...data, sessions } };
}

/** Returns a session that the change deletes with a note, or with a teacher that none of `presets` would restore. */
export function findSessionLosingDetails(
  { removed, added }: SessionChange,
  presets: readonly SubjectPreset[],
): ClassSession | undefined {
  return removed.find(({ subject, note, teacher }) => {
    const hasSubject = (other: SubjectPreset): boolean => isSameSubject(other.subject, subject);
    const isNoteKept = added.some((other) => hasSubject(other) && other.note === note);
    const isTeacherKept = [...added, ...presets].some((other) => hasSubject(other) && other.teacher === teacher);
    return (note !== '' && !isNoteKept) || (teacher !== '' && !isTeacherKept);
  });
}
