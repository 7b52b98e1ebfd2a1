import { MAX_DURATION_MIN, MAX_SESSION_COUNT, MIN_DURATION_MIN } from '@/domain/timetable/limits';
import type { SessionDraft } from '@/domain/timetable/schemas';
import type { SessionError } from '@/domain/timetable/session-validation';

import type { Localizer } from './localizer';

/** Joins the non-empty `parts`, as in `Chemistry · Lab 2`. */
export function joinText(parts: readonly (string | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns the accessible name of a class block: `Math, Monday 09:00–09:50, Room 3`. */
export function describeSession(session: SessionDraft, localizer: Localizer): string {
  const time = `${localizer.formatWeekday(session.weekday, 'long')} ${localizer.formatTimeRange(session)}`;
  return joinText([session.subject, time, session.location], ', ');
}

export function describeSessionError(error: SessionError, { translate, formatTimeRange }: Localizer): string {
  switch (error.code) {
    case 'overlap':
      return translate('errors.overlap', { subject: error.session.subject, time: formatTimeRange(error.session) });
    case 'textTooLong':
      return translate('errors.textTooLong', {
        field: translate(`common.fields.${error.field}`),
        max: error.maxLength,
      });
    case 'invalidDuration':
      return translate('errors.invalidDuration', { min: MIN_DURATION_MIN, max: MAX_DURATION_MIN });
    case 'tooManySessions':
      return translate('errors.tooManySessions', { max: MAX_SESSION_COUNT });
    default:
      return translate(`errors.${error.code}`);
  }
}
