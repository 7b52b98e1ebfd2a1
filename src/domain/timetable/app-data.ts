import * as z from 'zod';

import { createId } from '@/domain/common/id';
import { DEFAULT_WALLPAPER_CONFIG, wallpaperConfigSchema } from '@/domain/wallpaper/config';

import {
  classSessionSchema,
  type Settings,
  settingsSchema,
  type Timetable,
  timetableSchema,
  vacationSchema,
} from './schemas';

export const appDataSchema = z.object({
  timetables: z.array(timetableSchema).min(1),
  sessions: z.array(classSessionSchema),
  settings: settingsSchema,
  vacations: z.array(vacationSchema),
  wallpaper: wallpaperConfigSchema,
});

/** Everything that the app stores. It is immutable: each edit returns a new value that shares the unchanged parts. */
export type AppData = z.infer<typeof appDataSchema>;

/** Returns settings in which the first own timetable, or else the first timetable, is active and raises reminders. */
export function createDefaultSettings(timetables: Timetable[]): Settings {
  const timetable = timetables.find(({ kind }) => kind === 'own') ?? timetables[0];
  if (!timetable) throw new RangeError('timetables must not be empty');
  return {
    leadMin: 10,
    remindTimetableIds: [timetable.id],
    activeTimetableId: timetable.id,
    reminderScope: 'everyClass',
    dismissedReminderBannerIds: [],
  };
}

/** Returns the data of a fresh install: one empty own timetable. */
export function createInitialData(timetableName: string, now: Date): AppData {
  const timetables: Timetable[] = [
    {
      id: createId(),
      name: timetableName,
      kind: 'own',
      label: null,
      createdAt: now.toISOString(),
      periods: [],
      weekRotation: null,
      excludedDateRanges: [],
    },
  ];
  const settings = createDefaultSettings(timetables);
  return { timetables, sessions: [], settings, vacations: [], wallpaper: DEFAULT_WALLPAPER_CONFIG };
}
