import { findNextOccurrence } from '@/domain/schedule/occurrences';
import { getRotationWeek } from '@/domain/schedule/rotation';
import type { Schedule } from '@/domain/schedule/schedule';
import { countDaysBetween, type IsoDate } from '@/domain/time/date';

import type { Localizer } from './localizer';
import { joinText } from './session-text';

/** Returns the countdown to the end of the vacation and the week letter that follows it, or null without a vacation. */
export function describeVacation(
  schedule: Schedule,
  today: IsoDate,
  { translate, formatDate }: Localizer,
): { title: string; description: string } | null {
  if (!schedule.vacation) return null;
  const { resumeDate } = schedule.vacation;
  // When `resumeDate` is on a weekend, the first class is in the following week.
  const letter = getRotationWeek(schedule, findNextOccurrence(schedule, resumeDate, -1)?.date ?? resumeDate);
  return {
    title: translate('vacation.countdown', { dayCount: countDaysBetween(today, resumeDate) }),
    description: joinText([
      translate('vacation.backOn', { date: formatDate(resumeDate, 'full') }),
      letter && translate('common.rotationWeek', { letter }),
    ]),
  };
}
