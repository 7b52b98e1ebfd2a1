import type { Timetable } from './app-data';

export const LEAD_MINUTES = [0, 5, 10, 15, 30] as const;

export type Settings = {
  /** Zero turns reminders off. */
  leadMin: (typeof LEAD_MINUTES)[number];
  remindTimetableIds: string[];
  activeTimetableId: string;
  /** The timetables that were active before the current one, most recent first. */
  recentTimetableIds: string[];
  reminderScope: 'everyClass' | 'firstClass';
  /** True for a summary of tomorrow on each evening before a class. */
  hasEveningSummary: boolean;
  /** The timetables whose reminder banner the user has dismissed. */
  dismissedReminderBannerIds: string[];
};

/** Returns settings in which the first own timetable, or else the first timetable, is active and raises reminders. */
export function createDefaultSettings(timetables: Timetable[]): Settings {
  const timetable = timetables.find(({ kind }) => kind === 'own') ?? timetables[0];
  if (!timetable) throw new RangeError('timetables must not be empty');
  return {
    leadMin: 10,
    remindTimetableIds: [timetable.id],
    activeTimetableId: timetable.id,
    recentTimetableIds: [],
    reminderScope: 'everyClass',
    hasEveningSummary: false,
    dismissedReminderBannerIds: [],
  };
}
