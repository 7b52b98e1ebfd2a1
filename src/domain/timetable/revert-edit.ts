import { findOverlap } from '@/domain/schedule/overlap';
import type { ClassSession, Schedule } from '@/domain/schedule/types';

import type { EditResult } from './edit-error';
import { mergeSchedules } from './merge/merge-schedules';
import { findSession, isSamePlacement } from './session-edits';

/** The schedule before and after the edit, and now. */
type EditVersions = { before: Schedule; after: Schedule; current: Schedule };

/** Returns the sessions of `schedule` that `version` lacks, or has on other dates or at another time. */
function listNewPlacements(schedule: Schedule, version: Schedule): ClassSession[] {
  return schedule.sessions.filter((session) => {
    const original = findSession(version, session.id);
    return !original || !isSamePlacement(original, session);
  });
}

/** Undoes the edit from `before` to `after`, and keeps every other edit that `current` has. */
export function revertEdit({ before, after, current }: EditVersions): EditResult<Schedule> {
  if (current === after) return { ok: true, value: before };
  const schedule = mergeSchedules({ baseline: after, current, incoming: before });

  // A class that was added or moved after the edit may occupy the slot of a restored one.
  const laterSessions = listNewPlacements(schedule, before);
  for (const session of listNewPlacements(schedule, current)) {
    const overlap = !laterSessions.includes(session) && findOverlap(schedule, session, laterSessions);
    if (overlap) return { ok: false, error: { code: 'overlap', ...overlap } };
  }
  return { ok: true, value: schedule };
}
