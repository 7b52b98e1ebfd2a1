import { memoize, memoizeByIdentity } from '@/domain/common/memoize';
import type { DayType } from '@/domain/schedule/recurrence';
import { resolvePattern } from '@/domain/schedule/resolve-pattern';
import { getWeekdayPeriods } from '@/domain/schedule/session-time';
import type { BellSchedule, DayOverride, RepeatingSession, Schedule } from '@/domain/schedule/types';
import { getWeekday, type IsoDate } from '@/domain/time/date';
import type { TimeRange } from '@/domain/time/minutes';

import { isInPeriod, listDaySessions, type Slot } from './slots';

export type PeriodCell = {
  slot: Slot;
  /** Null when the day does not usually hold the period. */
  range: TimeRange | null;
  /** True when other times hold the period on a date of this day, which then needs a class in it. */
  isHeldOnSomeDates: boolean;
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

const listDatedUses = memoizeByIdentity(
  (dayOverrides: DayOverride[]) =>
    new Set(
      dayOverrides.map(({ date, sourceDate, bellScheduleId }) => `${getWeekday(sourceDate ?? date)} ${bellScheduleId}`),
    ),
);

/** A rotation day falls on any weekday and date, so any bell schedule can apply to it. */
function listDatedBellSchedules({ bellSchedules, dayOverrides }: Schedule, { weekday }: DayType): BellSchedule[] {
  return bellSchedules.filter(({ id }) => weekday === null || listDatedUses(dayOverrides).has(`${weekday} ${id}`));
}

/** Returns one cell for each period index of `day`, with the classes of the pattern around `today`. */
export function listPeriodCells(schedule: Schedule, day: DayType, today: IsoDate): PeriodCell[] {
  const patternIds = getPatternIdResolver(schedule)(today);
  const periods = getWeekdayPeriods(schedule, day.weekday);
  const daySessions = listDaySessions(schedule, day);
  const datedBellSchedules = listDatedBellSchedules(schedule, day);
  return periods.map((range, periodIndex) => {
    const slotSessions = daySessions.filter(({ time }) => isInPeriod(time, periods, periodIndex));
    const isShown = ({ id }: RepeatingSession): boolean => range === null || patternIds.has(id);
    return {
      slot: { weekday: day.weekday, rotationIndex: day.rotationIndex, periodIndex },
      range,
      isHeldOnSomeDates: datedBellSchedules.some((bellSchedule) => bellSchedule.periods[periodIndex]),
      sessions: slotSessions.filter(isShown),
      hiddenSessions: slotSessions.filter((session) => !isShown(session)),
    };
  });
}
