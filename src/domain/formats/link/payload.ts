import * as z from 'zod';

import { calendarSchemaV1, classSchemaV1, hasOverlapV1 } from '@/domain/formats/v1/records';
import type { TimetableDraft } from '@/domain/timetable/timetable-draft';

export const LINK_VERSION = 1;
export const MAX_LINK_DATE_RANGE_COUNT = 400;

/** Checks the length before any row, so that a list of many thousand rows is refused quickly. */
function createRowsSchema(maxRowCount: number): z.ZodType<unknown[][]> {
  return z.custom<unknown[][]>(
    (rows) => Array.isArray(rows) && rows.length <= maxRowCount && rows.every(Array.isArray),
  );
}

/**
 * The structure of a payload; `draftSchema` validates the values. Unknown keys and trailing array elements are
 * ignored, so that a later release can add optional data without changing `v`. See docs/formats/link.md.
 */
const payloadSchema = z.object({
  v: z.literal(LINK_VERSION),
  n: z.string(),
  s: createRowsSchema(300),
  p: createRowsSchema(16).optional(),
  r: z.array(z.unknown()).optional(),
  x: createRowsSchema(MAX_LINK_DATE_RANGE_COUNT).optional(),
});

const draftSchema = calendarSchemaV1
  .extend({ sessions: z.array(classSchemaV1) })
  .refine(({ sessions }) => !hasOverlapV1(sessions), 'sessions must not overlap')
  .refine(
    ({ weekRotation, sessions }) =>
      weekRotation !== null || sessions.every(({ rotationWeek }) => rotationWeek === null),
    'rotationWeek must be null when weekRotation is null',
  );

type Payload = z.infer<typeof payloadSchema>;

/** Omits teachers, notes and skipped occurrences, and each optional key that `draft` does not need. */
export function buildPayload({ name, sessions, periods, weekRotation, excludedDateRanges }: TimetableDraft): Payload {
  const payload: Payload = {
    v: LINK_VERSION,
    n: name,
    s: sessions.map(({ weekday, startMin, durationMin, subject, location, color, rotationWeek }) => {
      const row = [weekday, startMin, durationMin, subject, location, color];
      return rotationWeek ? [...row, rotationWeek] : row;
    }),
  };
  if (periods.length > 0) payload.p = periods.map(({ startMin, durationMin }) => [startMin, durationMin]);
  if (weekRotation) payload.r = [weekRotation.anchorDate, weekRotation.pausesOverBreaks];
  if (excludedDateRanges.length > 0) payload.x = excludedDateRanges.map((range) => [range.startDate, range.endDate]);
  return payload;
}

/** Throws when `json` is not the payload of a valid timetable. */
export function parsePayload(json: unknown): TimetableDraft {
  const { n: name, s: sessions, p: periods = [], r: rotation, x: dateRanges = [] } = payloadSchema.parse(json);
  return draftSchema.parse({
    name,
    periods: periods.map(([startMin, durationMin]) => ({ startMin, durationMin })),
    weekRotation: rotation ? { anchorDate: rotation[0], pausesOverBreaks: rotation[1] } : null,
    excludedDateRanges: dateRanges.map(([startDate, endDate]) => ({ startDate, endDate })),
    sessions: sessions.map(([weekday, startMin, durationMin, subject, location, color, rotationWeek = null]) => ({
      weekday,
      startMin,
      durationMin,
      subject,
      location,
      color,
      rotationWeek,
      teacher: '',
      note: '',
      excludedDates: [],
    })),
  });
}
