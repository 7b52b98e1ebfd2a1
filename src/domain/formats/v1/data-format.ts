import type { DataFormat } from '@/domain/formats/data-format';

import { completeScheduleV1, mapCalendarV1, mapClassV1, removeUnusedWeeksV1 } from './mappers';
import { sessionSchemaV1, settingsSchemaV1, timetableSchemaV1, vacationSchemaV1, wallpaperSchemaV1 } from './records';
import { mapWallpaperV1 } from './wallpaper-mapper';

export const DATA_FORMAT_V1: DataFormat = {
  version: 1,
  allowsOverlap: false,
  timetableSchema: timetableSchemaV1.transform(({ id, kind, label, createdAt, ...calendar }) => ({
    id,
    name: calendar.name,
    kind,
    label,
    createdAt,
    handover: null,
    schedule: mapCalendarV1(calendar),
  })),
  sessionSchema: sessionSchemaV1.transform((record) => ({
    timetableId: record.timetableId,
    deletedAt: record.deletedAt,
    usualRange: { startMin: record.startMin, durationMin: record.durationMin },
    session: mapClassV1(record, record.id),
  })),
  vacationSchema: vacationSchemaV1,
  baselineSchema: null,
  settingsSchema: settingsSchemaV1.transform((record) => ({
    ...record,
    recentTimetableIds: [],
    hasEveningSummary: false,
  })),
  wallpaperSchema: wallpaperSchemaV1.transform(mapWallpaperV1),
  completeSchedule: completeScheduleV1,
};

/** Storage 1 checked fewer rules than backup 1. */
export const STORAGE_FORMAT_V1: DataFormat = {
  ...DATA_FORMAT_V1,
  completeSchedule: (schedule) => removeUnusedWeeksV1(completeScheduleV1(schedule)),
};
