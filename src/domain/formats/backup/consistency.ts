import type { DataFormat, TimetableEntries } from '@/domain/formats/data-format';
import { areUnique, isScheduleConsistent } from '@/domain/schedule/consistency';
import { resolvePattern } from '@/domain/schedule/resolve-pattern';
import { getEndMin } from '@/domain/time/minutes';
import type { Timetable } from '@/domain/timetable/app-data';
import { findExceededLimit, MAX_TIMETABLE_COUNT } from '@/domain/timetable/limits';
import type { Settings } from '@/domain/timetable/settings';

export type ConsistencyError =
  | { code: 'tooManyTimetables' | 'duplicateId' | 'danglingId' }
  | { code: 'tooManySessions' | 'overlap' | 'inconsistentSchedule'; timetableName: string };

/** Returns a repeated identifier, or one that names a missing timetable. */
export function findReferenceError(entries: TimetableEntries, settings: Settings): ConsistencyError | null {
  const listOwnerIds = (list: { timetableId: string }[]): string[] => list.map(({ timetableId }) => timetableId);
  const timetableIds = entries.timetables.map(({ id }) => id);
  const sessionKeys = entries.sessions.map(({ timetableId, session }) => `${timetableId} ${session.id}`);
  const keyLists = [timetableIds, sessionKeys, listOwnerIds(entries.vacations), listOwnerIds(entries.baselines)];
  if (!keyLists.every(areUnique)) return { code: 'duplicateId' };

  const referencedIds = [
    settings.activeTimetableId,
    ...settings.remindTimetableIds,
    ...listOwnerIds([...entries.vacations, ...entries.baselines, ...entries.sessions]),
  ];
  return referencedIds.every((id) => timetableIds.includes(id)) ? null : { code: 'danglingId' };
}

/** Only for a schedule without course dates, whose pattern is the same on every date. */
function hasOverlap({ schedule, createdAt }: Timetable): boolean {
  return resolvePattern(schedule, createdAt.slice(0, 10))
    .flatMap(({ columns }) => columns)
    .some(({ occurrences }) =>
      occurrences.some((occurrence, index) => getEndMin(occurrence) > (occurrences[index + 1]?.startMin ?? Infinity)),
    );
}

/** Returns the first broken rule that spans the records of a timetable, which their schemas cannot check. */
export function findTimetableError(
  timetables: Timetable[],
  { allowsOverlap }: Pick<DataFormat, 'allowsOverlap'>,
): ConsistencyError | null {
  if (timetables.length > MAX_TIMETABLE_COUNT) return { code: 'tooManyTimetables' };
  for (const timetable of timetables) {
    const { name: timetableName, schedule } = timetable;
    // The other limits are newer than version 1, whose data must stay restorable.
    if (findExceededLimit(schedule) === 'repeatingSessions') return { code: 'tooManySessions', timetableName };
    if (!isScheduleConsistent(schedule)) return { code: 'inconsistentSchedule', timetableName };
    if (!allowsOverlap && hasOverlap(timetable)) return { code: 'overlap', timetableName };
  }
  return null;
}
