import type { Result } from '@/domain/common/result';
import type { Overlap } from '@/domain/schedule/overlap';

import type { ScheduleLimitName } from './limits';

/**
 * `conflict` is an edit that refers to a period, rotation day or bell schedule that has since been removed. `outOfRange`
 * is one with a value that storage does not accept.
 */
export type EditError =
  | { code: 'subjectRequired' | 'invalidDuration' | 'pastMidnight' | 'notFound' | 'conflict' }
  | { code: 'weekdayRequired' | 'neverMeets' | 'periodNotHeld' | 'outOfRange' }
  | { code: 'tooManyTimetables' | 'lastTimetable' | 'timetableNotFound' | 'alreadyPresent' | 'storageFull' }
  | { code: 'textTooLong'; field: 'subject' | 'location' | 'teacher' | 'note'; maxLength: number }
  | { code: 'limitExceeded'; limit: ScheduleLimitName }
  | ({ code: 'overlap' } & Overlap);

export type EditResult<Value> = Result<Value, EditError>;

/** The result of a stored edit. `undoEdit` reverts only that edit, and returns its own error or null. */
export type EditOutcome = EditResult<{ undoEdit: () => EditError | null }>;
