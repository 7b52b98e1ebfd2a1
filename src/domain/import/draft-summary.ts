import { listSessionWeekdays } from '@/domain/schedule/recurrence';
import type { SessionDraft } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import type { Weekday } from '@/domain/time/date';

/** Returns none when a class follows a rotation by day, and so has no fixed weekday. */
function listUsualWeekdays(sessions: readonly SessionDraft[]): Weekday[] {
  if (sessions.some(({ recurrence }) => recurrence.kind === 'rotationDay')) return [];
  return listSessionWeekdays(sessions);
}

/** Returns `13 classes · Mon–Fri`. Weekdays form a range only when three or more are consecutive. */
export function summarizeSessions(sessions: readonly SessionDraft[], { translate, formatWeekday }: Localizer): string {
  const weekdays = listUsualWeekdays(sessions);
  const names = weekdays.map((weekday) => formatWeekday(weekday, 'short'));
  const isRange = weekdays.length >= 3 && Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  const weekdayText = isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
  return joinText([translate('common.classCount', { count: sessions.length }), weekdayText]);
}
