import * as z from 'zod';

import type { AppData } from '@/domain/timetable/app-data';

import type { DataFormat, SectionName, TimetableEntries } from './data-format';
import { createListSchema } from './list-schema';
import { DATA_FORMAT_V1, STORAGE_FORMAT_V1 } from './v1/data-format';
import { DATA_FORMAT_V2 } from './v2/data-format';

export const STORAGE_FORMATS = [STORAGE_FORMAT_V1, DATA_FORMAT_V2];
export const BACKUP_FORMATS = [DATA_FORMAT_V1, DATA_FORMAT_V2];

/** The version of storage and backups that the app writes. */
export const DATA_VERSION = DATA_FORMAT_V2.version;

/** A section that is missing or invalid is undefined. */
export type Sections = Partial<TimetableEntries & Pick<AppData, 'settings' | 'wallpaper'>>;

export function parseSections(format: DataFormat, getValue: (name: SectionName) => unknown): Sections {
  const parseList = <Entry>(name: SectionName, schema: z.ZodType<Entry>): Entry[] | undefined =>
    createListSchema(schema, Infinity).safeParse(getValue(name)).data;
  const timetables = parseList('timetables', format.timetableSchema);
  return {
    timetables: timetables?.length ? timetables : undefined,
    sessions: parseList('sessions', format.sessionSchema),
    settings: z.safeParse(format.settingsSchema, getValue('settings')).data,
    vacations: parseList('vacations', format.vacationSchema),
    wallpaper: z.safeParse(format.wallpaperSchema, getValue('wallpaper')).data,
    baselines: format.baselineSchema ? parseList('baselines', format.baselineSchema) : [],
  };
}
