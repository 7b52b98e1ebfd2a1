// Frozen: these schemas define what storage 1, link 1 and backup 1 accept, so their limits are literals.
import * as z from 'zod';

import { createListSchema } from '@/domain/formats/list-schema';
import { replaceLoneSurrogates } from '@/domain/text/surrogates';
import { getWeekday } from '@/domain/time/date';
import { getEndMin, type TimeRange } from '@/domain/time/minutes';

/** The number of dates from 2000 to 2099. Version 1 set no limit on its lists, and none of them can be longer. */
const MAX_LIST_LENGTH = 36_525;

const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime();
const dateSchema = z.iso.date().startsWith('20');
const displayTextSchema = z.string().trim().overwrite(replaceLoneSurrogates);
const nameSchema = displayTextSchema.min(1).max(30);
const rotationWeekSchema = z.enum(['A', 'B']).nullable();
const themeSchema = z.enum(['glass', 'flat', 'mono', 'pastel', 'bigText']);
const timeRangeSchema = z.object({ startMin: z.int().min(0).max(1439), durationMin: z.int().min(5).max(300) });

function arePeriodsAscending(periods: TimeRange[]): boolean {
  return periods.every((period, index) => getEndMin(period) <= (periods[index + 1]?.startMin ?? 1440));
}

const dateRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine((range) => range.startDate <= range.endDate, 'startDate must not be after endDate');

const weekRotationSchema = z.object({
  /** The Monday of an A week. */
  anchorDate: dateSchema.refine((date) => getWeekday(date) === 1, 'anchorDate must be a Monday'),
  pausesOverBreaks: z.boolean(),
});

/** The fields of a class that do not depend on where it is stored. */
export const classSchemaV1 = timeRangeSchema
  .extend({
    subject: displayTextSchema.min(1).max(40),
    location: displayTextSchema.max(40),
    teacher: displayTextSchema.max(30),
    weekday: z.literal([1, 2, 3, 4, 5, 6, 7]),
    color: z.string().regex(/^#[0-9a-f]{6}$/i),
    note: displayTextSchema.max(500),
    /** Null means every week. */
    rotationWeek: rotationWeekSchema,
    excludedDates: createListSchema(dateSchema, MAX_LIST_LENGTH),
  })
  .refine((range) => getEndMin(range) <= 1440, 'startMin + durationMin must not exceed 1440');

export const sessionSchemaV1 = classSchemaV1.safeExtend({
  id: idSchema,
  timetableId: idSchema,
  deletedAt: timestampSchema.nullable(),
});

/** The fields of a timetable that do not depend on where it is stored. */
export const calendarSchemaV1 = z.object({
  name: nameSchema,
  periods: createListSchema(timeRangeSchema, 16).refine(arePeriodsAscending, 'periods must be ascending and disjoint'),
  weekRotation: weekRotationSchema.nullable(),
  /** Days off, and a copy of the range of an enabled vacation. */
  excludedDateRanges: createListSchema(dateRangeSchema, MAX_LIST_LENGTH),
});

export const timetableSchemaV1 = calendarSchemaV1.extend({
  id: idSchema,
  kind: z.enum(['own', 'imported']),
  label: nameSchema.nullable(),
  createdAt: timestampSchema,
});

export const settingsSchemaV1 = z.object({
  leadMin: z.literal([0, 5, 10, 15, 30]),
  remindTimetableIds: createListSchema(idSchema, MAX_LIST_LENGTH),
  activeTimetableId: idSchema,
  reminderScope: z.enum(['everyClass', 'firstClass']),
  dismissedReminderBannerIds: createListSchema(idSchema, MAX_LIST_LENGTH).default([]),
});

export const vacationSchemaV1 = z.object({
  timetableId: idSchema,
  enabled: z.boolean(),
  startDate: dateSchema,
  resumeDate: dateSchema,
});

export const wallpaperSchemaV1 = z.object({
  theme: themeSchema,
  material: z.enum(['glass', 'flat']),
  glassType: z.enum(['frosted', 'clear']),
  strength: z.int().min(0).max(100),
  detail: z.int().min(0).max(100),
  /** Any other value, such as a path in an edited backup file, is read as no photo. */
  photoUri: z
    .string()
    .regex(/^[a-z0-9]{1,32}\.jpg$/)
    .nullable()
    .catch(null),
  device: z.enum(['phone', 'tabletPortrait', 'tabletLandscape']),
  cardTopPercent: z.int().min(30).max(45),
  cardBottomPercent: z.int().min(65).max(88),
  lastSaved: z
    .object({ timetableId: z.string(), rotationWeek: rotationWeekSchema, theme: themeSchema, contentHash: z.int() })
    .nullable(),
});

export type ClassV1 = z.infer<typeof classSchemaV1>;
export type CalendarV1 = z.infer<typeof calendarSchemaV1>;

/** Version 1 refuses two classes of one week whose times intersect. */
export function hasOverlapV1(classes: readonly ClassV1[]): boolean {
  const getWeekMinute = ({ weekday, startMin }: ClassV1): number => weekday * 1440 + startMin;
  return ['A', 'B'].some((letter) =>
    classes
      .filter(({ rotationWeek }) => rotationWeek === null || rotationWeek === letter)
      .map((record) => ({ startMin: getWeekMinute(record), durationMin: record.durationMin }))
      .sort((first, second) => first.startMin - second.startMin)
      .some((range, index, ranges) => getEndMin(range) > (ranges[index + 1]?.startMin ?? Infinity)),
  );
}
