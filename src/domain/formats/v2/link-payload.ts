// A link packs the records of version 2 into arrays, because a QR code holds about 1,300 compressed bytes.
import * as z from 'zod';

import { createId } from '@/domain/common/id';
import { createListSchema } from '@/domain/formats/list-schema';
import { isScheduleConsistent } from '@/domain/schedule/consistency';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import type { TimetableDraft } from '@/domain/timetable/app-data';

import { calendarRecordSchema, mapCalendarRecord } from './calendar-record';
import { packRow, packRows, type RowShape, unpackRow, unpackRows } from './rows';
import { buildSessionRecord, mapSessionRecord, sessionRecordSchema } from './session-record';
import { nameSchema } from './values';

const TIME_FIELDS = ['periods', 'startMin', 'durationMin'];

// No shape has `teacher` or `note`, so neither can be written to a link or read from one.
const SESSION_SHAPE: RowShape = [
  'subject',
  'location',
  'color',
  ...TIME_FIELDS,
  'weekday',
  'rotationIndex',
  'date',
  'rotationIndexes',
  ['dateRanges', ['startDate', 'endDate']],
  'cancelledDates',
  ['overrides', ['date', 'isTest', 'location', ...TIME_FIELDS, 'subject', 'color', 'isCancelled']],
];
const TERM_SHAPE: RowShape = ['startDate', 'endDate'];
const ROTATION_SHAPE: RowShape = [
  'unit',
  'length',
  'schoolWeekdays',
  'pausesOverBreaks',
  ['anchors', ['date', 'index']],
];
const BELL_SCHEDULE_SHAPE: RowShape = ['name', 'weekdays', ['periods', ['startMin', 'durationMin']]];
const DAYS_OFF_SHAPE: RowShape = ['startDate', 'endDate', 'name'];
const DAY_OVERRIDE_SHAPE: RowShape = ['date', 'bellScheduleId', 'sourceDate'];

const rowSchema = z.custom<unknown[]>(Array.isArray);

/** The structure of a payload. Unknown keys and trailing array elements are ignored. */
const payloadSchema = z.object({
  v: z.literal(2),
  n: nameSchema,
  s: createListSchema(rowSchema, 2300),
  t: rowSchema,
  r: rowSchema.nullable(),
  b: createListSchema(rowSchema, 24),
  f: z.number(),
  h: z.boolean(),
  x: createListSchema(rowSchema, 400),
  d: createListSchema(rowSchema, 400),
});

type Payload = z.infer<typeof payloadSchema>;

function packSession(session: ClassSession): unknown[] {
  const { cancelledDates, ...record } = buildSessionRecord(session);
  return packRow(cancelledDates.length > 0 ? { ...record, cancelledDates } : record, SESSION_SHAPE);
}

function parseSession(row: unknown[]): ClassSession {
  const defaults = { id: createId(), teacher: '', note: '', cancelledDates: [] };
  return mapSessionRecord(sessionRecordSchema.parse({ ...defaults, ...unpackRow(row, SESSION_SHAPE) }));
}

/** The identifier of a bell schedule in a link is its index. */
export function buildPayloadV2({ name, schedule }: TimetableDraft): Payload {
  const { rotation, bellSchedules } = schedule;
  const dayOverrides = schedule.dayOverrides.map(({ bellScheduleId, ...override }) => ({
    ...override,
    bellScheduleId: bellScheduleId && String(bellSchedules.findIndex(({ id }) => id === bellScheduleId)),
  }));
  return {
    v: 2,
    n: name,
    s: schedule.sessions.map(packSession),
    t: packRow(schedule.term, TERM_SHAPE),
    r: rotation && packRow(rotation, ROTATION_SHAPE),
    b: packRows(bellSchedules, BELL_SCHEDULE_SHAPE),
    f: schedule.firstPeriodNumber,
    h: schedule.prefersHourRows,
    x: packRows(schedule.daysOff, DAYS_OFF_SHAPE),
    d: packRows(dayOverrides, DAY_OVERRIDE_SHAPE),
  };
}

/** Throws when `json` is not the payload of a valid timetable. */
export function parsePayloadV2(json: unknown): TimetableDraft {
  const payload = payloadSchema.parse(json);
  const calendar = calendarRecordSchema.parse({
    term: { startDate: null, endDate: null, ...unpackRow(payload.t, TERM_SHAPE) },
    rotation: payload.r && unpackRow(payload.r, ROTATION_SHAPE),
    bellSchedules: unpackRows(payload.b, BELL_SCHEDULE_SHAPE).map((record, index) => ({
      ...record,
      id: String(index),
    })),
    firstPeriodNumber: payload.f,
    prefersHourRows: payload.h,
    daysOff: unpackRows(payload.x, DAYS_OFF_SHAPE),
    dayOverrides: unpackRows(payload.d, DAY_OVERRIDE_SHAPE).map((record) => ({
      sourceDate: null,
      bellScheduleId: null,
      ...record,
    })),
  });
  const schedule: Schedule = { ...mapCalendarRecord(calendar), sessions: payload.s.map(parseSession) };
  if (!isScheduleConsistent(schedule)) throw new RangeError('the payload must describe a consistent schedule');
  return { name: payload.n, schedule };
}
