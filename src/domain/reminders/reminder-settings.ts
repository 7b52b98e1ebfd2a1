import type { AppData } from '@/domain/timetable/app-data';
import type { Settings } from '@/domain/timetable/settings';
import { setTimetableReminded, updateSettings } from '@/domain/timetable/settings-edits';

export function isTimetableReminded({ leadMin, remindTimetableIds }: Settings, timetableId: string): boolean {
  return leadMin > 0 && remindTimetableIds.includes(timetableId);
}

export function dismissReminderBanner(data: AppData, timetableId: string): AppData {
  const dismissedReminderBannerIds = [...new Set([...data.settings.dismissedReminderBannerIds, timetableId])];
  return updateSettings(data, { dismissedReminderBannerIds });
}

/** Turning a timetable's reminders off also dismisses the banner that would offer them again. */
export function applyReminderChoice(data: AppData, timetableId: string, isReminded: boolean): AppData {
  const editedData = setTimetableReminded(data, timetableId, isReminded);
  return isReminded ? editedData : dismissReminderBanner(editedData, timetableId);
}
