import { createId } from '@/domain/common/id';
import { EMPTY_SCHEDULE, isScheduleEmpty } from '@/domain/schedule/empty-schedule';
import type { IsoDate } from '@/domain/time/date';
import type { AppData } from '@/domain/timetable/app-data';
import type { EditResult } from '@/domain/timetable/edit-error';
import { MAX_TIMETABLE_COUNT } from '@/domain/timetable/limits';
import { mergeData } from '@/domain/timetable/merge-data';
import { isSameContent } from '@/domain/timetable/same-content';
import { purgeDeletedSessions } from '@/domain/timetable/session-deletion';
import { createDefaultSettings } from '@/domain/timetable/settings';
import { removeDanglingIds, updateSettings } from '@/domain/timetable/settings-edits';
import { endExpiredVacations } from '@/domain/timetable/vacation';
import { DEFAULT_WALLPAPER_CONFIG } from '@/domain/wallpaper/config';

/** Replaces everything but the wallpaper photo, which a backup does not hold. */
export function restoreBackup(data: AppData, backupData: AppData, today: IsoDate): AppData {
  const wallpaper = { ...backupData.wallpaper, photoUri: data.wallpaper.photoUri };
  return endExpiredVacations(purgeDeletedSessions({ ...backupData, wallpaper }), today);
}

/** True for the single empty timetable of a fresh install. */
export function isDataEmpty({ timetables }: AppData): boolean {
  return timetables.length === 1 && timetables.every(({ schedule }) => isScheduleEmpty(schedule));
}

/** Returns, under new identifiers, the timetables of `salvagedData` that `data` does not already hold unchanged. */
function selectMissingTimetables(salvagedData: AppData, data: AppData): AppData {
  const entries = salvagedData.timetables
    .filter((timetable) => !data.timetables.some((other) => isSameContent(timetable, other)))
    .map((timetable) => ({ timetable, newId: createId() }));
  const remindTimetableIds = entries
    .filter(({ timetable }) => salvagedData.settings.remindTimetableIds.includes(timetable.id))
    .map(({ newId }) => newId);
  return {
    ...updateSettings(salvagedData, { remindTimetableIds }),
    timetables: entries.map(({ timetable, newId }) => ({ ...timetable, id: newId })),
  };
}

/** Returns what `data` was on a fresh install. A merge keeps only the timetables and settings that differ from it. */
function getMergeBase(data: AppData): AppData {
  const placeholders = data.timetables.filter(
    ({ schedule }) => data.timetables.length === 1 && schedule.sessions.length === 0,
  );
  return {
    timetables: placeholders.map((timetable) => ({ ...timetable, schedule: EMPTY_SCHEDULE })),
    settings: createDefaultSettings(data.timetables),
    wallpaper: DEFAULT_WALLPAPER_CONFIG,
  };
}

/** Adds each timetable of `salvagedData` that `data` does not already hold, and makes the first of them active. */
export function addSalvagedData(data: AppData, salvagedData: AppData, today: IsoDate): EditResult<AppData> {
  const addedData = selectMissingTimetables(salvagedData, data);
  const activeTimetableId = addedData.timetables[0]?.id;
  if (activeTimetableId === undefined) return { ok: false, error: { code: 'alreadyPresent' } };

  const mergedData = mergeData({
    base: getMergeBase(data),
    edited: data,
    stored: updateSettings(addedData, { activeTimetableId }),
  });
  if (mergedData.timetables.length > MAX_TIMETABLE_COUNT) return { ok: false, error: { code: 'tooManyTimetables' } };
  const activatedData = removeDanglingIds(updateSettings(mergedData, { activeTimetableId }));
  return { ok: true, value: endExpiredVacations(activatedData, today) };
}
