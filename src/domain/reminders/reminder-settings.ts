import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import type { IsoDate } from '@/domain/time/date';
import type { AppData, Timetable } from '@/domain/timetable/app-data';
import type { Settings } from '@/domain/timetable/settings';
import { setTimetableReminded, updateSettings } from '@/domain/timetable/settings-edits';

/** The evening summary does not depend on the reminders before classes. */
export function areRemindersOn({ leadMin, hasEveningSummary }: Settings): boolean {
  return leadMin > 0 || hasEveningSummary;
}

export function isTimetableReminded(settings: Settings, timetableId: string): boolean {
  return areRemindersOn(settings) && settings.remindTimetableIds.includes(timetableId);
}

export function listRemindedTimetables({ timetables, settings }: AppData): Timetable[] {
  return timetables.filter(({ id }) => isTimetableReminded(settings, id));
}

export function hasClassesAhead({ schedule }: Timetable, today: IsoDate): boolean {
  return findNextOccurrence(schedule, today) !== null;
}

export function dismissReminderBanner(data: AppData, timetableId: string): AppData {
  const dismissedReminderBannerIds = [...new Set([...data.settings.dismissedReminderBannerIds, timetableId])];
  return updateSettings(data, { dismissedReminderBannerIds });
}

/** Returns `data` itself when none of `timetableIds` has a dismissed banner. */
export function restoreReminderBanners(data: AppData, timetableIds: string[]): AppData {
  const dismissedIds = data.settings.dismissedReminderBannerIds;
  const remainingIds = dismissedIds.filter((id) => !timetableIds.includes(id));
  if (remainingIds.length === dismissedIds.length) return data;
  return updateSettings(data, { dismissedReminderBannerIds: remainingIds });
}

/** Turning reminders off dismisses the banner that would offer them again. Turning them on lets it warn again. */
export function applyReminderChoice(data: AppData, timetableId: string, isReminded: boolean): AppData {
  const editedData = setTimetableReminded(data, timetableId, isReminded);
  return isReminded
    ? restoreReminderBanners(editedData, [timetableId])
    : dismissReminderBanner(editedData, timetableId);
}
