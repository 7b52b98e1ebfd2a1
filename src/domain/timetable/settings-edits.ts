import type { AppData } from './app-data';
import type { Settings } from './schemas';

export function updateSettings(data: AppData, changes: Partial<Settings>): AppData {
  return { ...data, settings: { ...data.settings, ...changes } };
}

export function setTimetableReminded(data: AppData, timetableId: string, isReminded: boolean): AppData {
  const otherIds = data.settings.remindTimetableIds.filter((id) => id !== timetableId);
  return updateSettings(data, { remindTimetableIds: isReminded ? [...otherIds, timetableId] : otherIds });
}

/** Makes the active timetable the only own timetable that raises reminders. Imported timetables keep their setting. */
export function moveRemindersToActiveTimetable(data: AppData): AppData {
  const { activeTimetableId, remindTimetableIds } = data.settings;
  const importedIds = data.timetables
    .filter(({ id, kind }) => kind === 'imported' && id !== activeTimetableId && remindTimetableIds.includes(id))
    .map(({ id }) => id);
  return updateSettings(data, { remindTimetableIds: [...importedIds, activeTimetableId] });
}
