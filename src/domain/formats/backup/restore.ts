import { createId } from '@/domain/common/id';
import type { Result } from '@/domain/common/result';
import type { IsoDate } from '@/domain/time/date';
import { type AppData, createDefaultSettings } from '@/domain/timetable/app-data';
import { MAX_TIMETABLE_COUNT } from '@/domain/timetable/limits';
import { mergeData } from '@/domain/timetable/merge-data';
import { createSession } from '@/domain/timetable/session-edits';
import { updateSettings } from '@/domain/timetable/settings-edits';
import { serializeContent } from '@/domain/timetable/timetable-draft';
import { endExpiredVacations } from '@/domain/timetable/vacation';
import { DEFAULT_WALLPAPER_CONFIG } from '@/domain/wallpaper/config';

import { removeUnreachableRecords } from './consistency';

type RecoveryError = 'alreadyPresent' | 'tooManyTimetables';

/** Replaces everything but the wallpaper photo, which a backup does not hold. */
export function restoreBackup(data: AppData, backupData: AppData, today: IsoDate): AppData {
  const wallpaper = { ...backupData.wallpaper, photoUri: data.wallpaper.photoUri };
  return endExpiredVacations(removeUnreachableRecords({ ...backupData, wallpaper }), today);
}

function assignNewIds(data: AppData): AppData {
  const newIds = new Map(data.timetables.map(({ id }) => [id, createId()]));
  const getNewId = (id: string): string => newIds.get(id) ?? id;
  return {
    ...updateSettings(data, { remindTimetableIds: data.settings.remindTimetableIds.map(getNewId) }),
    timetables: data.timetables.map((timetable) => ({ ...timetable, id: getNewId(timetable.id) })),
    sessions: data.sessions.map((session) => createSession(session, getNewId(session.timetableId))),
    vacations: data.vacations.map((vacation) => ({ ...vacation, timetableId: getNewId(vacation.timetableId) })),
  };
}

/** True for the single empty timetable of a fresh install. */
export function isDataEmpty({ timetables, sessions }: AppData): boolean {
  const hasSetup = timetables.some(({ periods, excludedDateRanges }) => periods.length + excludedDateRanges.length > 0);
  return timetables.length === 1 && sessions.length === 0 && !hasSetup;
}

/** Returns `salvagedData` without the timetables that `data` already holds unchanged. */
function omitExistingTimetables(salvagedData: AppData, data: AppData): AppData {
  const existingContents = new Set(data.timetables.map((timetable) => serializeContent(data, timetable)));
  const timetables = salvagedData.timetables.filter(
    (timetable) => !existingContents.has(serializeContent(salvagedData, timetable)),
  );
  return removeUnreachableRecords({ ...salvagedData, timetables });
}

/** Returns what `data` was on a fresh install. A merge keeps only the timetables and settings that differ from it. */
function getMergeBase(data: AppData): AppData {
  return {
    timetables: isDataEmpty(data) ? data.timetables : [],
    sessions: [],
    vacations: [],
    settings: createDefaultSettings(data.timetables),
    wallpaper: DEFAULT_WALLPAPER_CONFIG,
  };
}

/** Adds each timetable of `salvagedData` that `data` does not already hold, and makes the first of them active. */
export function addSalvagedData(data: AppData, salvagedData: AppData, today: IsoDate): Result<AppData, RecoveryError> {
  const addedData = assignNewIds(omitExistingTimetables(salvagedData, data));
  const activeTimetableId = addedData.timetables[0]?.id;
  if (activeTimetableId === undefined) return { ok: false, error: 'alreadyPresent' };

  const mergedData = mergeData({ base: getMergeBase(data), edited: data, stored: addedData });
  if (mergedData.timetables.length > MAX_TIMETABLE_COUNT) return { ok: false, error: 'tooManyTimetables' };
  return { ok: true, value: endExpiredVacations(updateSettings(mergedData, { activeTimetableId }), today) };
}
