import type { Localizer } from '@/domain/text/localizer';
import type { IsoDate } from '@/domain/time/date';

const MAX_LISTED_DATE_COUNT = 6;

/** Returns `Mon 1 March, Mon 8 March`, or for many dates `40 days · 1 Mar – 7 May`. `dates` is ascending. */
export function describeNoticeDates(dates: readonly IsoDate[], today: IsoDate, localizer: Localizer): string {
  const { translate, formatDate, formatDateRange } = localizer;
  if (dates.length <= MAX_LISTED_DATE_COUNT) return dates.map((date) => formatDate(date, 'short', today)).join(', ');
  const range = formatDateRange({ startDate: dates[0]!, endDate: dates.at(-1)! }, today);
  return translate('importReview.manyDates', { total: dates.length, range });
}
