import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { findCountdownDate } from '@/domain/schedule/term-status';
import type { Schedule } from '@/domain/schedule/types';
import { countDaysBetween, type IsoDate } from '@/domain/time/date';

import { joinText } from './join-text';
import type { Localizer } from './localizer';
import { describeRotationIndex } from './rotation-text';

/** Returns the countdown to school and the rotation week or day that follows it, in a vacation or before the term. */
export function describeVacation(
  schedule: Schedule,
  today: IsoDate,
  localizer: Localizer,
): { title: string; description: string } | null {
  const { translate, formatDate } = localizer;
  const resumeDate = findCountdownDate(schedule, today);
  if (resumeDate === null) return null;
  // When `resumeDate` is on a weekend, the first class is in the following week.
  const { rotationIndex } = resolveDay(schedule, findNextOccurrence(schedule, resumeDate)?.date ?? resumeDate);
  return {
    title: translate('vacation.countdown', { dayCount: countDaysBetween(today, resumeDate) }),
    description: joinText([
      translate('vacation.backOn', { date: formatDate(resumeDate, 'full', today) }),
      describeRotationIndex(schedule, rotationIndex, localizer),
    ]),
  };
}
