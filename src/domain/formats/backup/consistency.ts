import { hasOverlap } from '@/domain/schedule/overlap';
import { listSessions } from '@/domain/schedule/schedule';
import type { AppData } from '@/domain/timetable/app-data';
import { MAX_SESSION_COUNT, MAX_TIMETABLE_COUNT } from '@/domain/timetable/limits';

export type ConsistencyError =
  | { code: 'tooManyTimetables' | 'duplicateId' | 'danglingId' }
  | { code: 'tooManySessions' | 'overlap' | 'missingRotation'; timetableName: string };

function hasDuplicate(ids: string[]): boolean {
  return new Set(ids).size < ids.length;
}

/** Returns the first broken rule that spans several records, which the schemas of single records cannot check. */
export function findConsistencyError(data: AppData): ConsistencyError | null {
  const { timetables, sessions, vacations, settings } = data;
  if (timetables.length > MAX_TIMETABLE_COUNT) return { code: 'tooManyTimetables' };

  const timetableIds = timetables.map(({ id }) => id);
  const vacationIds = vacations.map(({ timetableId }) => timetableId);
  if ([timetableIds, vacationIds, sessions.map(({ id }) => id)].some(hasDuplicate)) return { code: 'duplicateId' };

  const referencedIds = [
    settings.activeTimetableId,
    ...settings.remindTimetableIds,
    ...vacationIds,
    ...sessions.map(({ timetableId }) => timetableId),
  ];
  if (referencedIds.some((id) => !timetableIds.includes(id))) return { code: 'danglingId' };

  for (const { id, name: timetableName, weekRotation } of timetables) {
    const ownSessions = listSessions(data, id);
    if (ownSessions.length > MAX_SESSION_COUNT) return { code: 'tooManySessions', timetableName };
    if (hasOverlap(ownSessions)) return { code: 'overlap', timetableName };
    if (!weekRotation && ownSessions.some(({ rotationWeek }) => rotationWeek !== null))
      return { code: 'missingRotation', timetableName };
  }
  return null;
}

/** Removes what no screen can show: deleted classes, and anything that refers to a missing timetable. */
export function removeUnreachableRecords(data: AppData): AppData {
  const timetableIds = new Set(data.timetables.map(({ id }) => id));
  const remindTimetableIds = data.settings.remindTimetableIds.filter((id) => timetableIds.has(id));
  return {
    ...data,
    sessions: data.sessions.filter(({ timetableId, deletedAt }) => deletedAt === null && timetableIds.has(timetableId)),
    vacations: data.vacations.filter(({ timetableId }) => timetableIds.has(timetableId)),
    settings: { ...data.settings, remindTimetableIds },
  };
}
