import type { AppData } from './app-data';
import type { Settings } from './settings';

export function updateSettings(data: AppData, changes: Partial<Settings>): AppData {
  return { ...data, settings: { ...data.settings, ...changes } };
}

export function setTimetableReminded(data: AppData, timetableId: string, isReminded: boolean): AppData {
  const otherIds = data.settings.remindTimetableIds.filter((id) => id !== timetableId);
  return updateSettings(data, { remindTimetableIds: isReminded ? [...otherIds, timetableId] : otherIds });
}

export function activateTimetable(data: AppData, timetableId: string): AppData {
  const { activeTimetableId, recentTimetableIds } = data.settings;
  if (timetableId === activeTimetableId) return data;
  return updateSettings(data, {
    activeTimetableId: timetableId,
    recentTimetableIds: [activeTimetableId, ...recentTimetableIds.filter((id) => id !== timetableId)],
  });
}

/** Removes each setting that names a missing timetable. A missing active one gives way to the most recent. */
export function removeDanglingIds(data: AppData): AppData {
  const { settings } = data;
  const timetableIds = data.timetables.map(({ id }) => id);
  const selectExistingIds = (ids: string[]): string[] => [...new Set(ids)].filter((id) => timetableIds.includes(id));
  const [activeTimetableId = timetableIds[0]!, ...recentTimetableIds] = selectExistingIds([
    settings.activeTimetableId,
    ...settings.recentTimetableIds,
  ]);
  return updateSettings(data, {
    activeTimetableId,
    recentTimetableIds,
    remindTimetableIds: selectExistingIds(settings.remindTimetableIds),
    dismissedReminderBannerIds: selectExistingIds(settings.dismissedReminderBannerIds),
  });
}
