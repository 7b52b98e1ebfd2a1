import type { TimeRange } from '@/domain/time/minutes';

import { resolveDay } from './resolve-day';
import { getUsualRange, getWeekdayPeriods, resolveTime } from './session-time';
import type { PeriodTimes, Schedule, SessionDraft } from './types';

/** Returns the periods in which `session` usually happens: those of its date, its weekday or the usual ones. */
export function getSessionPeriods(schedule: Schedule, { recurrence }: SessionDraft): PeriodTimes {
  if (recurrence.kind === 'singleDate') return resolveDay(schedule, recurrence.date).periods;
  return getWeekdayPeriods(schedule, recurrence.kind === 'weekday' ? recurrence.weekday : null);
}

/** Returns no range for a class whose periods are not held. */
export function listSessionRanges(schedule: Schedule, session: SessionDraft): TimeRange[] {
  const { time } = session;
  return time.kind === 'clock' ? [time] : resolveTime(time, getSessionPeriods(schedule, session));
}

/** Returns the first range of `session` or, when its own periods are not held, its range in another bell schedule. */
export function getSessionRange(schedule: Schedule, session: SessionDraft): TimeRange {
  return listSessionRanges(schedule, session)[0] ?? getUsualRange(schedule, session.time);
}
