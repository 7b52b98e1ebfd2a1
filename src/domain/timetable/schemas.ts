import * as z from 'zod';

import { getWeekday, WEEKDAYS } from '@/domain/time/date';
import { getEndMin, isEndingByMidnight, MINUTES_PER_DAY, type TimeRange } from '@/domain/time/minutes';

import {
  MAX_DURATION_MIN,
  MAX_LOCATION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PERIOD_COUNT,
  MAX_SUBJECT_LENGTH,
  MAX_TEACHER_LENGTH,
  MIN_DURATION_MIN,
} from './limits';

export const LEAD_MINUTES = [0, 5, 10, 15, 30] as const;
export const ROTATION_WEEKS = ['A', 'B'] as const;

const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime();

/** The century bound keeps every loop over a date range short. */
const dateSchema = z.iso.date().startsWith('20');

const SURROGATE_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

/** Text that widgets show. It has no unpaired surrogate, for which Swift's decoder would reject the whole snapshot. */
const displayTextSchema = z
  .string()
  .overwrite((text) => text.trim().replace(SURROGATE_PATTERN, (_match, pair?: string) => pair ?? '\uFFFD'));

export const nameSchema = displayTextSchema.min(1).max(MAX_NAME_LENGTH);

export const timeRangeSchema = z.object({
  startMin: z
    .int()
    .min(0)
    .max(MINUTES_PER_DAY - 1),
  durationMin: z.int().min(MIN_DURATION_MIN).max(MAX_DURATION_MIN),
});

function arePeriodsAscending(periods: TimeRange[]): boolean {
  return periods.every((period, index) => getEndMin(period) <= (periods[index + 1]?.startMin ?? MINUTES_PER_DAY));
}

export const periodsSchema = z
  .array(timeRangeSchema)
  .max(MAX_PERIOD_COUNT)
  .refine(arePeriodsAscending, 'periods must be ascending, disjoint and end by minute 1440');

const dateRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine((range) => range.startDate <= range.endDate, 'startDate must not be after endDate');

const weekRotationSchema = z.object({
  /** The Monday of an A week. */
  anchorDate: dateSchema.refine((date) => getWeekday(date) === 1, 'anchorDate must be a Monday'),
  pausesOverBreaks: z.boolean(),
});

/** The fields of a class that do not depend on where it is stored. */
export const sessionDraftSchema = timeRangeSchema
  .extend({
    subject: displayTextSchema.min(1).max(MAX_SUBJECT_LENGTH),
    location: displayTextSchema.max(MAX_LOCATION_LENGTH),
    teacher: z.string().trim().max(MAX_TEACHER_LENGTH),
    weekday: z.literal(WEEKDAYS),
    color: z.string().regex(/^#[0-9a-f]{6}$/i),
    note: z.string().trim().max(MAX_NOTE_LENGTH),
    /** Null means every week. */
    rotationWeek: z.enum(ROTATION_WEEKS).nullable(),
    excludedDates: z.array(dateSchema),
  })
  .refine(isEndingByMidnight, 'startMin + durationMin must not exceed 1440');

export const classSessionSchema = sessionDraftSchema.safeExtend({
  id: idSchema,
  timetableId: idSchema,
  deletedAt: timestampSchema.nullable(),
});

export const timetableSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: z.enum(['own', 'imported']),
  label: nameSchema.nullable(),
  createdAt: timestampSchema,
  /** An empty array means hour rows. */
  periods: periodsSchema,
  weekRotation: weekRotationSchema.nullable(),
  excludedDateRanges: z.array(dateRangeSchema),
});

export const settingsSchema = z.object({
  /** Zero turns reminders off. */
  leadMin: z.literal(LEAD_MINUTES),
  remindTimetableIds: z.array(idSchema),
  activeTimetableId: idSchema,
  reminderScope: z.enum(['everyClass', 'firstClass']),
  /** The timetables whose reminder banner the user has dismissed. */
  dismissedReminderBannerIds: z.array(idSchema).default([]),
});

export const vacationSchema = z.object({
  timetableId: idSchema,
  enabled: z.boolean(),
  /** The date on which the vacation was turned on. It identifies the vacation's entry in `excludedDateRanges`. */
  startDate: dateSchema,
  resumeDate: dateSchema,
});

export type Period = TimeRange;
export type RotationWeek = (typeof ROTATION_WEEKS)[number];
export type WeekRotation = z.infer<typeof weekRotationSchema>;
export type SessionDraft = z.infer<typeof sessionDraftSchema>;
export type ClassSession = z.infer<typeof classSessionSchema>;
export type Timetable = z.infer<typeof timetableSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Vacation = z.infer<typeof vacationSchema>;
