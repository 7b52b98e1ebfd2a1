import type * as z from 'zod';

import { groupByKey } from '@/domain/common/group-by-key';
import type { ClassSession, Schedule, Vacation } from '@/domain/schedule/types';
import type { TimeRange } from '@/domain/time/minutes';
import type { Timetable } from '@/domain/timetable/app-data';
import type { Settings } from '@/domain/timetable/settings';
import type { WallpaperConfig } from '@/domain/wallpaper/config';

/** Each is a storage key, and a field of a backup's `data`. */
export const SECTION_NAMES = ['timetables', 'sessions', 'settings', 'vacations', 'wallpaper', 'baselines'] as const;

export type SectionName = (typeof SECTION_NAMES)[number];

/** Its `schedule` has no sessions and no vacation yet. */
export type TimetableEntry = Pick<Timetable, 'id' | 'name' | 'kind' | 'label' | 'createdAt' | 'handover' | 'schedule'>;

/** `usualRange` keeps a class in periods recoverable when the record of its timetable is lost. */
export type SessionEntry = {
  timetableId: string;
  deletedAt: string | null;
  usualRange: TimeRange;
  session: ClassSession;
};

type VacationEntry = Vacation & { timetableId: string; enabled: boolean };

type BaselineEntry = { timetableId: string; schedule: Schedule };

export type TimetableEntries = {
  timetables: TimetableEntry[];
  sessions: SessionEntry[];
  vacations: VacationEntry[];
  baselines: BaselineEntry[];
};

/** One version of the records that storage and backups hold. Each schema validates a record and maps it to the domain. */
export type DataFormat = {
  version: number;
  allowsOverlap: boolean;
  timetableSchema: z.ZodType<TimetableEntry>;
  sessionSchema: z.ZodType<SessionEntry>;
  vacationSchema: z.ZodType<VacationEntry>;
  /** Null for a version without that section. */
  baselineSchema: z.ZodType<BaselineEntry> | null;
  settingsSchema: z.ZodType<Settings>;
  wallpaperSchema: z.ZodType<WallpaperConfig>;
  /** Maps what depends on several records. */
  completeSchedule: (schedule: Schedule) => Schedule;
};

/** Nests each entry in its timetable. An entry whose timetable is missing is left out. */
export function assembleTimetables(format: DataFormat, entries: TimetableEntries): Timetable[] {
  const sessionsByTimetableId = groupByKey(entries.sessions, ({ timetableId }) => timetableId);
  return entries.timetables.map((timetable) => {
    const sessionEntries = sessionsByTimetableId.get(timetable.id) ?? [];
    const vacationEntry = entries.vacations.find(({ timetableId }) => timetableId === timetable.id);
    const schedule = format.completeSchedule({
      ...timetable.schedule,
      vacation: vacationEntry?.enabled
        ? { startDate: vacationEntry.startDate, resumeDate: vacationEntry.resumeDate }
        : null,
      sessions: sessionEntries.filter(({ deletedAt }) => deletedAt === null).map(({ session }) => session),
    });
    return {
      ...timetable,
      schedule,
      deletedSessions: sessionEntries.flatMap(({ session, deletedAt }) => (deletedAt ? { session, deletedAt } : [])),
      lastResumeDate: vacationEntry?.enabled === false ? vacationEntry.resumeDate : null,
      baseline: entries.baselines.find(({ timetableId }) => timetableId === timetable.id)?.schedule ?? null,
    };
  });
}
