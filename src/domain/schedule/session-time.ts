import type { Weekday } from '@/domain/time/date';
import { compareStarts, getEnclosingTimeRange, getEndMin, type TimeRange } from '@/domain/time/minutes';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from '@/domain/timetable/limits';

import type { BellSchedule, PeriodSpan, PeriodTimes, Schedule, SessionTime } from './types';

export type ResolvedTime = TimeRange & { periodSpan: PeriodSpan | null };

export function getUsualPeriods({ bellSchedules }: Schedule): PeriodTimes {
  return bellSchedules[0]?.periods ?? [];
}

/** Returns the bell schedule of `weekday`, or else the usual one. */
export function findBellSchedule({ bellSchedules }: Schedule, weekday: Weekday | null): BellSchedule | null {
  return bellSchedules.find(({ weekdays }) => weekday && weekdays.includes(weekday)) ?? bellSchedules[0] ?? null;
}

export function getWeekdayPeriods(schedule: Schedule, weekday: Weekday | null): PeriodTimes {
  return findBellSchedule(schedule, weekday)?.periods ?? [];
}

/** Returns `bellSchedules` for a timetable that has only the usual `periods`. */
export function createUsualBellSchedules(periods: PeriodTimes): BellSchedule[] {
  return periods.length > 0 ? [{ id: 'usual', name: '', weekdays: [], periods }] : [];
}

/** Returns the periods that are held, in time order. */
export function listHeldPeriods(periods: PeriodTimes): (TimeRange & { index: number })[] {
  return periods.flatMap((period, index) => (period ? { ...period, index } : [])).sort(compareStarts);
}

function resolveSpan({ firstIndex, lastIndex }: PeriodSpan, periods: PeriodTimes): ResolvedTime[] {
  const runs: ReturnType<typeof listHeldPeriods>[] = [[]];
  for (const period of listHeldPeriods(periods)) {
    if (firstIndex <= period.index && period.index <= lastIndex) runs.at(-1)!.push(period);
    else runs.push([]);
  }
  return runs
    .filter((run) => run.length > 0)
    .map((run) => {
      const indexes = run.map(({ index }) => index);
      return {
        ...getEnclosingTimeRange(run)!,
        periodSpan: { firstIndex: Math.min(...indexes), lastIndex: Math.max(...indexes) },
      };
    });
}

/** Returns no range when none of the periods of `time` is held, and several when another period lies between them. */
export function resolveTime(time: SessionTime, periods: PeriodTimes): ResolvedTime[] {
  if (time.kind === 'clock') return [{ startMin: time.startMin, durationMin: time.durationMin, periodSpan: null }];
  const { firstIndex, lastIndex } = time;
  if (firstIndex < lastIndex) return resolveSpan(time, periods);
  const period = periods[firstIndex];
  return period ? [{ ...period, periodSpan: { firstIndex, lastIndex } }] : [];
}

/** Returns a span of periods when `range` starts and ends exactly with `periods`, and otherwise a clock time. */
export function matchPeriods({ startMin, durationMin }: TimeRange, periods: PeriodTimes): SessionTime {
  const firstIndex = periods.findIndex((period) => period?.startMin === startMin);
  const lastIndex = periods.findIndex((period) => period && getEndMin(period) === startMin + durationMin);
  const span: SessionTime = { kind: 'periods', firstIndex, lastIndex };
  const ranges = firstIndex >= 0 && firstIndex <= lastIndex ? resolveTime(span, periods) : [];
  const isExact = ranges.length === 1 && ranges[0]!.startMin === startMin && ranges[0]!.durationMin === durationMin;
  return isExact ? span : { kind: 'clock', startMin, durationMin };
}

/** Returns a valid clock time for `time` outside any date: its range in the first bell schedule that holds it. */
export function getUsualRange({ bellSchedules }: Schedule, time: SessionTime): TimeRange {
  let range: TimeRange | undefined = time.kind === 'clock' ? time : undefined;
  for (const { periods } of bellSchedules) range ??= resolveTime(time, periods)[0];
  const { startMin = 0, durationMin = MIN_DURATION_MIN } = range ?? {};
  return { startMin, durationMin: Math.min(durationMin, MAX_DURATION_MIN) };
}
