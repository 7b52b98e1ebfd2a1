import * as z from 'zod';

import type { DataFormat } from '@/domain/formats/data-format';
import { createListSchema } from '@/domain/formats/list-schema';
import { isScheduleConsistent } from '@/domain/schedule/consistency';

import { calendarRecordSchema, mapCalendarRecord } from './calendar-record';
import { mapSessionRecord, sessionRecordSchema } from './session-record';
import { settingsRecordSchema } from './settings-record';
import { dateSchema, idSchema, nameSchema, timeRangeSchema, timestampSchema } from './values';
import { wallpaperRecordSchema } from './wallpaper-record';

export const timetableRecordSchema = calendarRecordSchema.extend({
  id: idSchema,
  name: nameSchema,
  kind: z.enum(['own', 'imported']),
  label: nameSchema.nullable(),
  createdAt: timestampSchema,
  handover: z.object({ timetableId: idSchema, originalEndDate: dateSchema.nullable(), endDate: dateSchema }).nullable(),
});

/** A stored class in periods also has its usual clock time. */
export const storedSessionRecordSchema = sessionRecordSchema.safeExtend({
  ...timeRangeSchema.shape,
  timetableId: idSchema,
  deletedAt: timestampSchema.nullable(),
});

export const vacationRecordSchema = z.object({
  timetableId: idSchema,
  enabled: z.boolean(),
  startDate: dateSchema,
  resumeDate: dateSchema,
});

export const baselineRecordSchema = calendarRecordSchema.extend({
  timetableId: idSchema,
  sessions: createListSchema(sessionRecordSchema, 2300),
});

export const DATA_FORMAT_V2: DataFormat = {
  version: 2,
  allowsOverlap: true,
  timetableSchema: timetableRecordSchema.transform(({ id, name, kind, label, createdAt, handover, ...calendar }) => ({
    id,
    name,
    kind,
    label,
    createdAt,
    handover,
    schedule: mapCalendarRecord(calendar),
  })),
  sessionSchema: storedSessionRecordSchema.transform((record) => ({
    timetableId: record.timetableId,
    deletedAt: record.deletedAt,
    usualRange: { startMin: record.startMin, durationMin: record.durationMin },
    session: mapSessionRecord(record),
  })),
  vacationSchema: vacationRecordSchema,
  baselineSchema: baselineRecordSchema
    .transform(({ timetableId, sessions, ...calendar }) => ({
      timetableId,
      schedule: { ...mapCalendarRecord(calendar), sessions: sessions.map(mapSessionRecord) },
    }))
    .refine(({ schedule }) => isScheduleConsistent(schedule), 'a baseline must be a consistent schedule'),
  settingsSchema: settingsRecordSchema,
  wallpaperSchema: wallpaperRecordSchema,
  completeSchedule: (schedule) => schedule,
};
