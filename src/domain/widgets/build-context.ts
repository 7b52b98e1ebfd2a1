import type { Localizer } from '@/domain/text/localizer';
import { addDays, type IsoDate } from '@/domain/time/date';

const COVERED_DAY_COUNT = 400;

/** What all timetables of one snapshot share. */
export type BuildContext = { dates: IsoDate[]; dateTexts: string[]; localizer: Localizer };

export function createBuildContext(firstDate: IsoDate, localizer: Localizer): BuildContext {
  const dates = Array.from({ length: COVERED_DAY_COUNT }, (_, dayIndex) => addDays(firstDate, dayIndex));
  return { dates, dateTexts: dates.map((date) => localizer.formatDate(date, 'full')), localizer };
}
