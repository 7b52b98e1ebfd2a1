import type { EditError } from '@/domain/timetable/edit-error';
import { MAX_DURATION_MIN, MAX_TIMETABLE_COUNT, MIN_DURATION_MIN, SCHEDULE_LIMITS } from '@/domain/timetable/limits';

import type { Localizer } from './localizer';

export function describeEditError(error: EditError, { translate, formatTimeRange }: Localizer): string {
  switch (error.code) {
    case 'overlap':
      return translate('errors.overlap', { subject: error.session.subject, time: formatTimeRange(error.range) });
    case 'textTooLong':
      return translate('errors.textTooLong', {
        field: translate(`common.fields.${error.field}`),
        max: error.maxLength,
      });
    case 'invalidDuration':
      return translate('errors.invalidDuration', { min: MIN_DURATION_MIN, max: MAX_DURATION_MIN });
    case 'limitExceeded':
      return translate(`errors.limits.${error.limit}`, { max: SCHEDULE_LIMITS[error.limit] });
    case 'tooManyTimetables':
      return translate('errors.tooManyTimetables', { max: MAX_TIMETABLE_COUNT });
    default:
      return translate(`errors.${error.code}`);
  }
}
