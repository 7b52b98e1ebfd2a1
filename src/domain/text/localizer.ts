import type { TFunction } from 'i18next';

import type { DateRange, IsoDate, Weekday } from '@/domain/time/date';
import type { TimeRange } from '@/domain/time/minutes';

/** The region of `languageTag` decides the order of day and month. */
export type Locale = { languageTag: string; uses24HourClock: boolean };

/** The examples are British English. */
export type DateStyle =
  | 'full' // Monday 22 March
  | 'short' // Mon 22 March
  | 'dayMonth' // 22 March
  | 'dayShortMonth' // 22 Mar
  | 'dayMonthYear' // 22 March 2027
  | 'monthYear'; // March 2027

/** Produces user-facing text. Domain functions take it as a parameter and never read the device's language. */
export type Localizer = {
  uses24HourClock: boolean;
  /** True when AM or PM precedes the time, as in Korean. */
  hasLeadingDayPeriod: boolean;
  translate: TFunction;
  /** `09:00` or `9:00 AM`. */
  formatTime: (minute: number) => string;
  /** `09:00` or `9:00`, for grid axes where the order of the rows implies the day period. */
  formatShortTime: (minute: number) => string;
  /** `13` or `1`, for grid axes. */
  formatHour: (minute: number) => string;
  /** `09:00–09:50`. */
  formatTimeRange: (range: TimeRange) => string;
  /** `50 min` or `1 h 20 min`. */
  formatDuration: (minuteCount: number) => string;
  formatWeekday: (weekday: Weekday, style: 'long' | 'short' | 'narrow') => string;
  /** `today` is the date on which the text is read. With it, a date in another school year shows its year. */
  formatDate: (date: IsoDate, style: DateStyle, today?: IsoDate) => string;
  /** `8–12 March` or `29 Mar – 2 Apr`, and `Fri 19 March` for one date. */
  formatDateRange: (range: DateRange, today?: IsoDate) => string;
};
