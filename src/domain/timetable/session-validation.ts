import type { Result } from '@/domain/common/result';
import { findOverlappingSession } from '@/domain/schedule/overlap';
import { isEndingByMidnight } from '@/domain/time/minutes';

import { MAX_SESSION_COUNT } from './limits';
import { type SessionDraft, sessionDraftSchema } from './schemas';

export type SessionError =
  | { code: 'subjectRequired' | 'invalidDuration' | 'pastMidnight' | 'tooManySessions' | 'notFound' }
  | { code: 'textTooLong'; field: 'subject' | 'location' | 'teacher' | 'note'; maxLength: number }
  | { code: 'overlap'; session: SessionDraft };

function parseDraft(draft: SessionDraft): Result<SessionDraft, SessionError> {
  const parseResult = sessionDraftSchema.safeParse(draft);
  if (parseResult.success) return { ok: true, value: parseResult.data };
  for (const issue of parseResult.error.issues) {
    const field = issue.path[0];
    if (field === 'durationMin') return { ok: false, error: { code: 'invalidDuration' } };
    if (field === 'subject' || field === 'location' || field === 'teacher' || field === 'note') {
      if (issue.code !== 'too_big') return { ok: false, error: { code: 'subjectRequired' } };
      return { ok: false, error: { code: 'textTooLong', field, maxLength: Number(issue.maximum) } };
    }
  }
  if (!isEndingByMidnight(draft)) return { ok: false, error: { code: 'pastMidnight' } };
  // The remaining fields come from fixed choices, so an invalid value is a programming error.
  throw parseResult.error;
}

/** Returns `draft` with its text trimmed, or the reason why it cannot be added to `otherSessions`. */
export function validateSession(
  draft: SessionDraft,
  otherSessions: readonly SessionDraft[],
): Result<SessionDraft, SessionError> {
  const result = parseDraft(draft);
  if (!result.ok) return result;
  if (otherSessions.length >= MAX_SESSION_COUNT) return { ok: false, error: { code: 'tooManySessions' } };
  const session = findOverlappingSession(draft, otherSessions);
  return session ? { ok: false, error: { code: 'overlap', session } } : result;
}
