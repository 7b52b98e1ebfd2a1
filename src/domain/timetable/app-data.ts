import { createId } from '@/domain/common/id';
import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import { DEFAULT_WALLPAPER_CONFIG, type WallpaperConfig } from '@/domain/wallpaper/config';

import { createDefaultSettings, type Settings } from './settings';

/** A timetable before it is stored: the result of a link, a file or a duplicate. */
export type TimetableDraft = { name: string; schedule: Schedule };

type DeletedSession = { session: ClassSession; deletedAt: string };

/** Records that starting a term moved the last day of `timetableId` from `originalEndDate` to `endDate`. */
export type Handover = { timetableId: string; originalEndDate: IsoDate | null; endDate: IsoDate };

export type Timetable = TimetableDraft & {
  id: string;
  kind: 'own' | 'imported';
  label: string | null;
  createdAt: string;
  /** The sessions whose deletion can still be undone. They count nowhere. */
  deletedSessions: DeletedSession[];
  /** The `resumeDate` of a vacation that was turned off, which the switch offers again. */
  lastResumeDate: IsoDate | null;
  /** The schedule as its link or file last gave it. What differs from it was added by this user. */
  baseline: Schedule | null;
  handover: Handover | null;
};

/** Everything that the app stores. It is immutable: each edit returns a new value that shares the unchanged parts. */
export type AppData = {
  /** Not empty. */
  timetables: Timetable[];
  settings: Settings;
  wallpaper: WallpaperConfig;
};

export function createEmptyDraft(name: string): TimetableDraft {
  return { name, schedule: EMPTY_SCHEDULE };
}

/** Returns an own timetable without a label. */
export function createTimetable({ name, schedule }: TimetableDraft, now: Date): Timetable {
  return {
    id: createId(),
    name,
    kind: 'own',
    label: null,
    createdAt: now.toISOString(),
    schedule,
    deletedSessions: [],
    lastResumeDate: null,
    baseline: null,
    handover: null,
  };
}

/** Returns the data of a fresh install: one empty own timetable. */
export function createInitialData(timetableName: string, now: Date): AppData {
  const timetables = [createTimetable(createEmptyDraft(timetableName), now)];
  return { timetables, settings: createDefaultSettings(timetables), wallpaper: DEFAULT_WALLPAPER_CONFIG };
}

export function findTimetable(data: Pick<AppData, 'timetables'>, timetableId: string): Timetable | undefined {
  return data.timetables.find(({ id }) => id === timetableId);
}

export function getTimetable(data: Pick<AppData, 'timetables'>, timetableId: string): Timetable {
  const timetable = findTimetable(data, timetableId);
  if (!timetable) throw new RangeError(`timetableId must identify a stored timetable, received ${timetableId}`);
  return timetable;
}

export function getActiveTimetable(data: AppData): Timetable {
  return getTimetable(data, data.settings.activeTimetableId);
}
