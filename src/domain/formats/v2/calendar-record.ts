import * as z from 'zod';

import { createListSchema } from '@/domain/formats/list-schema';
import type { Schedule } from '@/domain/schedule/types';

import {
  dateRangeSchema,
  dateSchema,
  idSchema,
  MAX_LIST_LENGTH,
  optionalNameSchema,
  rotationIndexSchema,
  timeRangeSchema,
  weekdaysSchema,
} from './values';

const rotationSchema = z
  .object({
    unit: z.enum(['week', 'day']),
    length: z.int().min(2).max(12),
    schoolWeekdays: weekdaysSchema,
    pausesOverBreaks: z.boolean(),
    anchors: createListSchema(z.object({ date: dateSchema, index: rotationIndexSchema }), MAX_LIST_LENGTH),
  })
  .refine(({ unit, length }) => unit === 'day' || length <= 4, 'length must not exceed 4 when unit is week');

const bellScheduleSchema = z.object({
  id: idSchema,
  name: optionalNameSchema,
  weekdays: weekdaysSchema,
  periods: createListSchema(timeRangeSchema.nullable(), 16),
});

const dayOverrideSchema = z.object({
  date: dateSchema,
  sourceDate: dateSchema.nullable(),
  bellScheduleId: idSchema.nullable(),
});

/** A schedule without its sessions and vacation, which have their own sections. */
export const calendarRecordSchema = z.object({
  term: z.object({ startDate: dateSchema.nullable(), endDate: dateSchema.nullable() }),
  rotation: rotationSchema.nullable(),
  bellSchedules: createListSchema(bellScheduleSchema, 24),
  firstPeriodNumber: z.literal([0, 1]),
  prefersHourRows: z.boolean(),
  daysOff: createListSchema(dateRangeSchema.safeExtend({ name: optionalNameSchema }), MAX_LIST_LENGTH),
  dayOverrides: createListSchema(dayOverrideSchema, MAX_LIST_LENGTH),
});

type CalendarRecord = z.infer<typeof calendarRecordSchema>;

export function mapCalendarRecord(record: CalendarRecord): Schedule {
  return { ...record, vacation: null, sessions: [] };
}

export function buildCalendarRecord(schedule: Schedule): CalendarRecord {
  const { term, rotation, bellSchedules, firstPeriodNumber, prefersHourRows, daysOff, dayOverrides } = schedule;
  return { term, rotation, bellSchedules, firstPeriodNumber, prefersHourRows, daysOff, dayOverrides };
}
