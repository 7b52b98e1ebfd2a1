import type { i18n as I18n, TFunction } from 'i18next';

import { memoize } from '@/domain/common/memoize';
import type { Locale, Localizer } from '@/domain/text/localizer';
import { getEndMin, HOURS_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time/minutes';

import { createDateFormatters } from './create-date-formatters';

const NOON_HOUR = 12;

function getHour(minute: number): number {
  return Math.floor(minute / MINUTES_PER_HOUR);
}

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

/** A widget snapshot asks for each text about ten times, and takes twice as long without this cache. */
function cacheTranslations(t: TFunction): TFunction {
  const getText = memoize((argumentsJson: string) => Reflect.apply(t, undefined, JSON.parse(argumentsJson)));
  return new Proxy(t, { apply: (_target, _receiver, args) => getText(JSON.stringify(args)) });
}

export function createLocalizer(i18n: I18n, { languageTag, uses24HourClock }: Locale): Localizer {
  const translate = cacheTranslations(i18n.getFixedT(languageTag));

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

  return {
    uses24HourClock,
    hasLeadingDayPeriod: translate('calendar.timeAm', { time: '0' }).startsWith(translate('calendar.am')),
    translate,
    formatHour,
    formatShortTime,
    formatTime,
    ...createDateFormatters(translate, languageTag),
    formatTimeRange: (range) => `${formatTime(range.startMin)}–${formatTime(getEndMin(range))}`,
    formatDuration(minuteCount) {
      const hours = getHour(minuteCount);
      const minutes = minuteCount % MINUTES_PER_HOUR;
      if (hours === 0) return translate('calendar.minutes', { minutes });
      return minutes === 0
        ? translate('calendar.hours', { hours })
        : translate('calendar.hoursMinutes', { hours, minutes });
    },
  };
}
