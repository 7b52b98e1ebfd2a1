import type { Closure, ResolvedDay, Schedule } from '@/domain/schedule/types';
import { getWeekday, type IsoDate, splitDate } from '@/domain/time/date';

import { joinText } from './join-text';
import type { Localizer } from './localizer';
import { describeRotationDay } from './rotation-text';

/** `caption` is `Day 3` in a rotation by day, `as Fri` on a date that follows another, and otherwise null. */
export type DayHeadingText = { weekday: string; dayOfMonth: string; caption: string | null; accessibleName: string };

/** Returns `Follows Fri 9 April`. */
export function describeSourceDate(sourceDate: IsoDate, today: IsoDate, { translate, formatDate }: Localizer): string {
  return translate('week.follows', { date: formatDate(sourceDate, 'short', today) });
}

/** Returns the name of the days off, or else the reason for `closure`. */
export function describeClosure({ name, reason }: Closure, { translate }: Localizer): string {
  return name || translate(`week.closures.${reason}`);
}

export function describeDayHeading(
  schedule: Schedule,
  { date, sourceDate, rotationIndex, closure }: ResolvedDay,
  today: IsoDate,
  localizer: Localizer,
): DayHeadingText {
  const { translate, formatDate, formatWeekday } = localizer;
  const rotationDay = closure ? null : describeRotationDay(schedule, rotationIndex, localizer);
  const sourceWeekday = sourceDate && formatWeekday(getWeekday(sourceDate), 'short');
  return {
    weekday: formatWeekday(getWeekday(date), 'short'),
    dayOfMonth: String(splitDate(date).day),
    caption: rotationDay ?? (sourceWeekday && translate('week.asWeekday', { weekday: sourceWeekday })),
    accessibleName: joinText(
      [
        formatDate(date, 'full', today),
        rotationDay,
        sourceDate && describeSourceDate(sourceDate, today, localizer),
        date === today ? translate('common.today') : null,
      ],
      ', ',
    ),
  };
}
