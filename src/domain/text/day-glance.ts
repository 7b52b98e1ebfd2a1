import { getDayStatus } from '@/domain/schedule/day-status';
import { resolveDay } from '@/domain/schedule/resolve-day';
import type { Schedule } from '@/domain/schedule/types';
import { getLocalDate } from '@/domain/time/date';
import { getEndMin, getMinuteOfDay } from '@/domain/time/minutes';

import { joinText } from './join-text';
import type { Localizer } from './localizer';
import { describeIdleDay } from './status-card';
import { describeVacation } from './vacation-text';

/** Returns today in one line, such as `Art now · ends 15:30`. The end is that of the day's last class. */
export function describeDayAtGlance(schedule: Schedule, now: Date, localizer: Localizer): string {
  const { translate, formatTime } = localizer;
  const today = getLocalDate(now);
  const { occurrences } = resolveDay(schedule, today);
  const status = getDayStatus(occurrences, getMinuteOfDay(now));
  if (status.phase === 'done' || status.phase === 'noClasses')
    return (
      describeVacation(schedule, today, localizer)?.title ?? describeIdleDay(schedule, today, status.phase, localizer)
    );

  const classText =
    status.phase === 'inClass'
      ? translate('timetables.glance.now', { subject: status.current.subject })
      : translate('timetables.glance.next', { subject: status.next.subject, time: formatTime(status.next.startMin) });
  const endTime = formatTime(Math.max(...occurrences.map(getEndMin)));
  return joinText([classText, translate('timetables.glance.ends', { time: endTime })]);
}
