import isEqual from 'fast-deep-equal';
import * as z from 'zod';

import { createId } from '@/domain/common/id';
import { createListSchema } from '@/domain/formats/list-schema';
import { getRotationIndex, listPausedRanges } from '@/domain/schedule/rotation';
import { getUsualPeriods, resolveTime } from '@/domain/schedule/session-time';
import type { ClassSession, PeriodTimes, Schedule } from '@/domain/schedule/types';
import { addDays, DAYS_PER_WEEK, getMonday, type IsoDate } from '@/domain/time/date';
import type { TimetableDraft } from '@/domain/timetable/app-data';

import { completeScheduleV1, listSchoolWeekdaysV1, mapCalendarV1, mapClassV1, ROTATION_WEEKS_V1 } from './mappers';
import { calendarSchemaV1, classSchemaV1, type ClassV1, hasOverlapV1 } from './records';

const rowSchema = z.custom<unknown[]>(Array.isArray);

/** The structure of a payload. Unknown keys and trailing array elements are ignored. */
const payloadSchema = z.object({
  v: z.literal(1),
  n: z.string(),
  s: createListSchema(rowSchema, 300),
  p: createListSchema(rowSchema, 16).optional(),
  r: rowSchema.optional(),
  x: createListSchema(rowSchema, 400).optional(),
});

type Payload = z.infer<typeof payloadSchema>;

function parseRow([weekday, startMin, durationMin, subject, location, color, rotationWeek = null]: unknown[]): ClassV1 {
  const privateFields = { teacher: '', note: '', excludedDates: [] };
  return classSchemaV1.parse({
    weekday,
    startMin,
    durationMin,
    subject,
    location,
    color,
    rotationWeek,
    ...privateFields,
  });
}

/** Throws when `json` is not the payload of a valid timetable. */
export function parsePayloadV1(json: unknown): TimetableDraft {
  const { n: name, s: rows, p: periods = [], r: rotation, x: dateRanges = [] } = payloadSchema.parse(json);
  const calendar = calendarSchemaV1.parse({
    name,
    periods: periods.map(([startMin, durationMin]) => ({ startMin, durationMin })),
    weekRotation: rotation ? { anchorDate: rotation[0], pausesOverBreaks: rotation[1] } : null,
    excludedDateRanges: dateRanges.map(([startDate, endDate]) => ({ startDate, endDate })),
  });
  const classes = rows.map(parseRow);
  if (hasOverlapV1(classes)) throw new RangeError('the classes in s must not overlap');
  if (!rotation && classes.some(({ rotationWeek }) => rotationWeek !== null))
    throw new RangeError('rotationWeek must be null when r is absent');
  const sessions = classes.map((record) => mapClassV1(record, createId()));
  return { name: calendar.name, schedule: completeScheduleV1({ ...mapCalendarV1(calendar), sessions }) };
}

function buildRow(
  { recurrence, time, overrides, subject, location, color }: ClassSession,
  periods: PeriodTimes,
): unknown[] | null {
  const [range] = resolveTime(time, periods);
  if (recurrence.kind !== 'weekday' || recurrence.dateRanges || overrides.length > 0) return null;
  if (!range || range.durationMin > 300) return null;
  const row = [recurrence.weekday, range.startMin, range.durationMin, subject, location, color];
  if (recurrence.rotationIndexes === null) return row;
  return recurrence.rotationIndexes.length === 1 ? [...row, ROTATION_WEEKS_V1[recurrence.rotationIndexes[0]!]] : null;
}

function isRotationExpressible(schedule: Schedule): boolean {
  const { rotation, sessions } = schedule;
  if (!rotation) return true;
  if (rotation.unit !== 'week' || rotation.length !== 2 || rotation.anchors.length > 1) return false;
  const readSchedule = { ...schedule, rotation: { ...rotation, schoolWeekdays: listSchoolWeekdaysV1(sessions) } };
  return isEqual(listPausedRanges(schedule), listPausedRanges(readSchedule));
}

function isCalendarExpressible(schedule: Schedule): boolean {
  const { term, bellSchedules, firstPeriodNumber, prefersHourRows, dayOverrides, daysOff } = schedule;
  const hasPlainPeriods = bellSchedules.length === 1 && firstPeriodNumber === 1 && !prefersHourRows;
  return (
    term.startDate === null &&
    term.endDate === null &&
    (bellSchedules.length === 0 || hasPlainPeriods) &&
    dayOverrides.length === 0 &&
    daysOff.every(({ name }) => name === '') &&
    isRotationExpressible(schedule)
  );
}

function findMondayOfWeekA(schedule: Schedule, fromDate: IsoDate): IsoDate {
  let monday = getMonday(fromDate);
  while (getRotationIndex(schedule, monday) !== 0) monday = addDays(monday, -DAYS_PER_WEEK);
  return monday;
}

/** Returns null unless version 1 says exactly what `schedule` says. It omits each optional key that is not needed. */
export function buildPayloadV1({ name, schedule }: TimetableDraft): Payload | null {
  if (!isCalendarExpressible(schedule)) return null;
  const { rotation, daysOff, sessions } = schedule;
  const calendar = calendarSchemaV1.safeParse({
    name,
    periods: getUsualPeriods(schedule),
    weekRotation: rotation && { ...rotation, anchorDate: findMondayOfWeekA(schedule, rotation.anchors[0]!.date) },
    excludedDateRanges: daysOff,
  }).data;
  const rows = sessions.map((session) => buildRow(session, getUsualPeriods(schedule)));
  if (!calendar || !rows.every((row) => row !== null) || hasOverlapV1(rows.map(parseRow))) return null;

  const { periods, weekRotation } = calendar;
  const payload: Payload = { v: 1, n: name, s: rows };
  if (periods.length > 0) payload.p = periods.map(({ startMin, durationMin }) => [startMin, durationMin]);
  if (weekRotation) payload.r = [weekRotation.anchorDate, weekRotation.pausesOverBreaks];
  if (daysOff.length > 0) payload.x = daysOff.map(({ startDate, endDate }) => [startDate, endDate]);
  return payload;
}
