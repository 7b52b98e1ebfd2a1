import type * as z from 'zod';

import { findOverlap } from '@/domain/schedule/overlap';
import type { ClassSession, OccurrenceOverride, Schedule, SessionDraft, SessionTime } from '@/domain/schedule/types';
import { isEndingByMidnight } from '@/domain/time/minutes';

import type { EditError, EditResult } from './edit-error';
import { classDetailsSchema, timeRangeSchema } from './schemas';

const overrideDetailsSchema = classDetailsSchema.partial();

function getDetailsError(error: z.ZodError): EditError {
  const [issue] = error.issues;
  const field = issue?.path[0];
  // The colour comes from fixed choices, so an invalid one is a programming error.
  if (field !== 'subject' && field !== 'location' && field !== 'teacher' && field !== 'note') throw error;
  return issue?.code === 'too_big'
    ? { code: 'textTooLong', field, maxLength: Number(issue.maximum) }
    : { code: 'subjectRequired' };
}

function findTimeError(time: SessionTime | undefined): EditError | null {
  if (time?.kind !== 'clock') return null;
  if (!timeRangeSchema.shape.durationMin.safeParse(time.durationMin).success) return { code: 'invalidDuration' };
  return isEndingByMidnight(time) ? null : { code: 'pastMidnight' };
}

function validateFields<Value extends { time?: SessionTime }>(
  value: Value,
  schema: z.ZodType<object>,
): EditResult<Value> {
  const details = schema.safeParse(value);
  const error = details.success ? findTimeError(value.time) : getDetailsError(details.error);
  return error ? { ok: false, error } : { ok: true, value: { ...value, ...details.data } };
}

/** Returns `draft` with its text trimmed, or the reason why its text or time is invalid. */
export function validateDraft<Draft extends SessionDraft>(draft: Draft): EditResult<Draft> {
  return validateFields(draft, classDetailsSchema);
}

export function validateOverride(override: OccurrenceOverride): EditResult<OccurrenceOverride> {
  return validateFields(override, overrideDetailsSchema);
}

/** Returns `session` with its text trimmed, or the reason why it cannot be in `schedule` beside the other sessions. */
export function validateSession(schedule: Schedule, session: ClassSession): EditResult<ClassSession> {
  const result = validateDraft(session);
  if (!result.ok) return result;
  const otherSessions = schedule.sessions.filter(({ id }) => id !== session.id);
  const overlap = findOverlap(schedule, session, otherSessions);
  return overlap ? { ok: false, error: { code: 'overlap', ...overlap } } : result;
}
