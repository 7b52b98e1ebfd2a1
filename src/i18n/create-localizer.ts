import type { i18n as I18n } from 'i18next';

import { memoize } from '@/domain/common/memoize';
import type { Locale, Localizer } from '@/domain/text/localizer';
import { getWeekday, splitDate } from '@/domain/time/date';
import { getEndMin, HOURS_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time/minutes';

import { createTranslate } from './create-translate';

const NOON_HOUR = 12;

function getHour(minute: number): number {
  return Math.floor(minute / MINUTES_PER_HOUR);
}

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

export function createLocalizer(i18n: I18n, { languageTag, uses24HourClock }: Locale): Localizer {
  const t = i18n.getFixedT(languageTag);
  const translate = createTranslate(t);
  const weekdays = t('calendar.weekdays', { returnObjects: true });
  const months = t('calendar.months', { returnObjects: true });

  function formatHour(minute: number): string {
    return String(uses24HourClock ? getHour(minute) : getHour(minute) % NOON_HOUR || NOON_HOUR);
  }

  function formatShortTime(minute: number): string {
    const hour = uses24HourClock ? padNumber(formatHour(minute)) : formatHour(minute);
    return `${hour}:${padNumber(minute % MINUTES_PER_HOUR)}`;
  }

  const formatTime = memoize((minute: number): string => {
    const time = formatShortTime(minute);
    if (uses24HourClock) return time;
    return translate(getHour(minute) % HOURS_PER_DAY < NOON_HOUR ? 'calendar.timeAm' : 'calendar.timePm', { time });
  });

  const formatWeekday: Localizer['formatWeekday'] = (weekday, style) => weekdays[style][weekday];

  return {
    uses24HourClock,
    translate,
    formatHour,
    formatShortTime,
    formatTime,
    formatWeekday,
    formatTimeRange: (range) => `${formatTime(range.startMin)}–${formatTime(getEndMin(range))}`,
    formatDuration(minuteCount) {
      const hours = getHour(minuteCount);
      const minutes = minuteCount % MINUTES_PER_HOUR;
      if (hours === 0) return translate('calendar.minutes', { minutes });
      return minutes === 0
        ? translate('calendar.hours', { hours })
        : translate('calendar.hoursMinutes', { hours, minutes });
    },
    formatDate(date, style) {
      const { year, month, day } = splitDate(date);
      const weekday = formatWeekday(getWeekday(date), style === 'short' ? 'short' : 'long');
      return translate(`calendar.dates.${style}`, { year, month: months[month - 1]!, day, weekday });
    },
  };
}
