import type { TFunction } from 'i18next';

import type { DateStyle, Localizer } from '@/domain/text/localizer';
import { countDaysBetween, type DateRange, getWeekday, type IsoDate, splitDate } from '@/domain/time/date';
import { getMonthStart } from '@/domain/time/month-calendar';

const MONTH_FIRST_REGIONS = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'CA', 'PH', 'CN', 'JP', 'KR', 'TW'];
const HALF_YEAR_DAY_COUNT = 182;

type DateFormatters = Pick<Localizer, 'formatWeekday' | 'formatDate' | 'formatDateRange'>;

/** School years start in different months, so a date across New Year counts as this year's for half a year. */
function isInOtherYear(date: IsoDate, today: IsoDate = date): boolean {
  return (
    splitDate(date).year !== splitDate(today).year && Math.abs(countDaysBetween(today, date)) > HALF_YEAR_DAY_COUNT
  );
}

export function createDateFormatters(t: TFunction, languageTag: string): DateFormatters {
  const order = languageTag.split('-').some((subtag) => MONTH_FIRST_REGIONS.includes(subtag))
    ? 'monthFirst'
    : 'dayFirst';
  const weekdays = t('calendar.weekdays', { returnObjects: true });
  const months = t('calendar.months', { returnObjects: true });
  const shortMonths = t('calendar.shortMonths', { returnObjects: true });

  function applyPattern(date: IsoDate, style: DateStyle): string {
    const { year, month, day } = splitDate(date);
    const pattern = style === 'dayShortMonth' || style === 'dayMonthYear' ? 'dayMonth' : style;
    return t(`calendar.dates.${order}.${pattern}`, {
      year,
      month: (style === 'dayShortMonth' ? shortMonths : months)[month - 1]!,
      day,
      weekday: weekdays[style === 'short' ? 'short' : 'long'][getWeekday(date)],
    });
  }

  function addYear(text: string, date: IsoDate): string {
    return t(`calendar.dates.${order}.withYear`, { date: text, year: splitDate(date).year });
  }

  function formatDate(date: IsoDate, style: DateStyle, today?: IsoDate): string {
    const text = applyPattern(date, style);
    const needsYear = style === 'dayMonthYear' || (style !== 'monthYear' && isInOtherYear(date, today));
    return needsYear ? addYear(text, date) : text;
  }

  function formatDateRange({ startDate, endDate }: DateRange, today?: IsoDate): string {
    if (startDate === endDate) return formatDate(startDate, 'short', today);
    if (getMonthStart(startDate) !== getMonthStart(endDate))
      return `${formatDate(startDate, 'dayShortMonth', today)} – ${formatDate(endDate, 'dayShortMonth', today)}`;
    const { month, day } = splitDate(endDate);
    const text = t(`calendar.dates.${order}.dayMonth`, {
      month: months[month - 1]!,
      day: `${splitDate(startDate).day}–${day}`,
    });
    return isInOtherYear(endDate, today) ? addYear(text, endDate) : text;
  }

  return { formatWeekday: (weekday, style) => weekdays[style][weekday], formatDate, formatDateRange };
}
