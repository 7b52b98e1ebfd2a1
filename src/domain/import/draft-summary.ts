import type { SessionDraft } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { WEEKDAYS } from '@/domain/time/date';

/** Returns `13 classes · Mon–Fri`. Weekdays form a range only when three or more are consecutive. */
export function summarizeSessions(sessions: readonly SessionDraft[], { translate, formatWeekday }: Localizer): string {
  const weekdays = WEEKDAYS.filter((weekday) => sessions.some((session) => session.weekday === weekday));
  const names = weekdays.map((weekday) => formatWeekday(weekday, 'short'));
  const isRange = weekdays.length >= 3 && Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  const weekdayText = isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
  return joinText([translate('common.classCount', { count: sessions.length }), weekdayText]);
}

/** Returns `09:00–09:50 · Week A · Room 3`. */
export function describeTimeAndLocation(session: SessionDraft, { translate, formatTimeRange }: Localizer): string {
  const weekText = session.rotationWeek && translate('common.rotationWeek', { letter: session.rotationWeek });
  return joinText([formatTimeRange(session), weekText, session.location]);
}

/** Returns `Mon 09:00–09:50 · Week A · Room 3`. */
export function describeSlot(session: SessionDraft, localizer: Localizer): string {
  return `${localizer.formatWeekday(session.weekday, 'short')} ${describeTimeAndLocation(session, localizer)}`;
}
