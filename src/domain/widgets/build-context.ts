import { getBlockTextColor } from '@/domain/color';
import { addDays, getWeekday, type IsoDate, type Weekday } from '@/domain/date';
import type { Localizer } from '@/domain/localizer';

import { memoize } from './memoize';

const COVERED_DAY_COUNT = 400;

/** What all timetables of one snapshot share. Its functions are memoized, since the days repeat few distinct values. */
export type BuildContext = {
  days: { date: IsoDate; weekday: Weekday }[];
  dateTexts: string[];
  localizer: Localizer;
  getTextColor: (fill: string) => string;
};

export function createBuildContext(firstDate: IsoDate, localizer: Localizer): BuildContext {
  const dates = Array.from({ length: COVERED_DAY_COUNT }, (_, dayIndex) => addDays(firstDate, dayIndex));
  return {
    days: dates.map((date) => ({ date, weekday: getWeekday(date) })),
    dateTexts: dates.map((date) => localizer.formatDate(date, 'full')),
    localizer: {
      ...localizer,
      translate: memoize(localizer.translate) as Localizer['translate'],
      formatTime: memoize(localizer.formatTime),
      formatWeekday: memoize(localizer.formatWeekday),
      formatDate: memoize(localizer.formatDate),
    },
    getTextColor: memoize(getBlockTextColor),
  };
}
