import * as z from 'zod';

import { createListSchema } from '@/domain/formats/list-schema';
import type { ClassSession, OccurrenceOverride, Recurrence, SessionTime } from '@/domain/schedule/types';
import { compareDates } from '@/domain/time/date';
import { hasEffect } from '@/domain/timetable/occurrence-edits';

import {
  dateRangeSchema,
  dateSchema,
  idSchema,
  MAX_LIST_LENGTH,
  rotationIndexSchema,
  textSchema,
  timeRangeSchema,
  weekdaySchema,
} from './values';

const periodIndexSchema = z.int().min(0).max(15);

const detailsSchema = z.object({
  subject: textSchema.min(1).max(40),
  location: textSchema.max(40),
  teacher: textSchema.max(30),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  note: textSchema.max(500),
});

/** `periods` holds the first and last period index, and takes precedence over the clock time. */
const timeFieldsSchema = z
  .object({ periods: z.tuple([periodIndexSchema, periodIndexSchema]), ...timeRangeSchema.shape })
  .partial();

type TimeFields = z.infer<typeof timeFieldsSchema>;

/** One of `date`, `rotationIndex` and `weekday` selects the kind of recurrence. */
const recurrenceFieldsSchema = z
  .object({
    date: dateSchema,
    movedFrom: z.object({ sessionId: idSchema, date: dateSchema }),
    rotationIndex: rotationIndexSchema,
    weekday: weekdaySchema,
    rotationIndexes: createListSchema(rotationIndexSchema, 4),
    dateRanges: createListSchema(dateRangeSchema, MAX_LIST_LENGTH),
  })
  .partial();

type RecurrenceFields = z.infer<typeof recurrenceFieldsSchema>;

function areTimeFieldsValid({ periods, startMin, durationMin }: TimeFields): boolean {
  if (periods && periods[0] > periods[1]) return false;
  return startMin === undefined || durationMin === undefined
    ? startMin === durationMin
    : startMin + durationMin <= 1440;
}

function mapTime({ periods, startMin, durationMin }: TimeFields): SessionTime | undefined {
  if (periods) return { kind: 'periods', firstIndex: periods[0], lastIndex: periods[1] };
  return startMin === undefined || durationMin === undefined ? undefined : { kind: 'clock', startMin, durationMin };
}

function buildTimeFields(time: SessionTime): TimeFields {
  if (time.kind === 'periods') return { periods: [time.firstIndex, time.lastIndex] };
  return { startMin: time.startMin, durationMin: time.durationMin };
}

function mapRecurrence(fields: RecurrenceFields): Recurrence | undefined {
  const { date, movedFrom, rotationIndex, weekday, rotationIndexes = null, dateRanges = null } = fields;
  if (date !== undefined) return { kind: 'singleDate', date, ...(movedFrom && { movedFrom }) };
  if (rotationIndex !== undefined) return { kind: 'rotationDay', rotationIndex, dateRanges };
  return weekday && { kind: 'weekday', weekday, rotationIndexes, dateRanges };
}

function buildRecurrenceFields(recurrence: Recurrence): RecurrenceFields {
  if (recurrence.kind === 'singleDate') return { date: recurrence.date, movedFrom: recurrence.movedFrom };
  const dateRanges = recurrence.dateRanges ?? undefined;
  if (recurrence.kind === 'rotationDay') return { rotationIndex: recurrence.rotationIndex, dateRanges };
  return { weekday: recurrence.weekday, rotationIndexes: recurrence.rotationIndexes ?? undefined, dateRanges };
}

const TIME_MESSAGE = 'periods must be ascending, and startMin + durationMin must not exceed 1440';

const overrideRecordSchema = timeFieldsSchema
  .extend({
    ...detailsSchema.partial().shape,
    date: dateSchema,
    isCancelled: z.boolean().optional(),
    isTest: z.boolean().optional(),
  })
  .refine(areTimeFieldsValid, TIME_MESSAGE);

export const sessionRecordSchema = detailsSchema
  .extend({
    id: idSchema,
    ...recurrenceFieldsSchema.shape,
    ...timeFieldsSchema.shape,
    /** The overrides that only cancel, in a third of the bytes. Being required, it also tells version 2 from version 1. */
    cancelledDates: createListSchema(dateSchema, MAX_LIST_LENGTH),
    overrides: createListSchema(overrideRecordSchema, MAX_LIST_LENGTH).optional(),
  })
  .refine(areTimeFieldsValid, TIME_MESSAGE)
  .refine((record) => mapRecurrence(record) && mapTime(record), 'a session must have a recurrence and a time');

type OverrideRecord = z.infer<typeof overrideRecordSchema>;
type SessionRecord = z.infer<typeof sessionRecordSchema>;

function mapOverrideRecord({ periods, startMin, durationMin, ...fields }: OverrideRecord): OccurrenceOverride {
  const time = mapTime({ periods, startMin, durationMin });
  return { ...fields, ...(time && { time }), isCancelled: fields.isCancelled ?? false, isTest: fields.isTest ?? false };
}

function buildOverrideRecord({ time, isCancelled, isTest, ...fields }: OccurrenceOverride): OverrideRecord {
  return {
    ...fields,
    ...(time && buildTimeFields(time)),
    ...(isCancelled && { isCancelled }),
    ...(isTest && { isTest }),
  };
}

export function mapSessionRecord(record: SessionRecord): ClassSession {
  const { id, subject, location, teacher, color, note, cancelledDates, overrides = [] } = record;
  const overrideRecords = [...cancelledDates.map((date) => ({ date, isCancelled: true })), ...overrides];
  return {
    id,
    subject,
    location,
    teacher,
    color,
    note,
    recurrence: mapRecurrence(record)!,
    time: mapTime(record)!,
    overrides: overrideRecords.map(mapOverrideRecord).sort(compareDates),
  };
}

function isPlainCancellation(override: OccurrenceOverride): boolean {
  return override.isCancelled && !hasEffect({ ...override, isCancelled: false });
}

export function buildSessionRecord(session: ClassSession): SessionRecord {
  const { id, subject, location, teacher, color, note } = session;
  const overrides = session.overrides.filter((override) => !isPlainCancellation(override)).map(buildOverrideRecord);
  return {
    id,
    subject,
    location,
    teacher,
    color,
    note,
    ...buildRecurrenceFields(session.recurrence),
    ...buildTimeFields(session.time),
    cancelledDates: session.overrides.filter(isPlainCancellation).map(({ date }) => date),
    overrides: overrides.length > 0 ? overrides : undefined,
  };
}
