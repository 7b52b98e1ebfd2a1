import { memoize, memoizeByIdentity } from '@/domain/common/memoize';
import type { DayType } from '@/domain/schedule/recurrence';
import { resolvePattern } from '@/domain/schedule/resolve-pattern';
import type { Schedule } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';
import type { TimeRange } from '@/domain/time/minutes';

import { getDayPeriods, isInPeriod, listDaySessions, type RepeatingSession, type Slot } from './slots';

export type PeriodCell = {
  slot: Slot;
  /** Null when the day does not hold the period. It can still have a class, for dates with other times. */
  range: TimeRange | null;
  sessions: RepeatingSession[];
  /** The courses that have ended or not started, or that alternate with a shown one. */
  hiddenSessions: RepeatingSession[];
};

const getPatternIdResolver = memoizeByIdentity((schedule: Schedule) =>
  memoize((date: IsoDate) => {
    const columns = resolvePattern(schedule, date).flatMap((page) => page.columns);
    return new Set(columns.flatMap(({ occurrences }) => occurrences.map(({ sessionId }) => sessionId)));
  }),
);

/** Returns one cell for each period index of `day`, with the classes of the pattern around `today`. */
export function listPeriodCells(schedule: Schedule, day: DayType, today: IsoDate): PeriodCell[] {
  const patternIds = getPatternIdResolver(schedule)(today);
  const periods = getDayPeriods(schedule, day);
  const daySessions = listDaySessions(schedule, day);
  return periods.map((range, periodIndex) => {
    const slotSessions = daySessions.filter(({ time }) => isInPeriod(time, periods, periodIndex));
    const isShown = ({ id }: RepeatingSession): boolean => range === null || patternIds.has(id);
    return {
      slot: { weekday: day.weekday, rotationIndex: day.rotationIndex, periodIndex },
      range,
      sessions: slotSessions.filter(isShown),
      hiddenSessions: slotSessions.filter((session) => !isShown(session)),
    };
  });
}
