import isEqual from 'fast-deep-equal';

import { createId } from '@/domain/common/id';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { findBellSchedule, listHeldPeriods } from '@/domain/schedule/session-time';
import type { BellSchedule, PeriodTimes, Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { getWeekday, type IsoDate } from '@/domain/time/date';
import { updateDayOverride } from '@/domain/timetable/day-edits';

import { createUniqueName } from './bell-names';
import { listBellDates } from './periods-draft';

export const DELAY_CHOICES_MIN = [30, 60, 90, 120, 180];
export const REDUCTION_CHOICES_MIN = [5, 10, 15, 20];

/** The times of `base`, starting `delayMin` later, with each period `reductionMin` shorter. */
export type DayTimes = { base: BellSchedule; delayMin: number; reductionMin: number };

/** The breaks keep their lengths. */
export function computePeriods({ base, delayMin, reductionMin }: DayTimes): PeriodTimes {
  const heldIndexes = listHeldPeriods(base.periods).map(({ index }) => index);
  return base.periods.map(
    (period, index) =>
      period && {
        startMin: period.startMin + delayMin - heldIndexes.indexOf(index) * reductionMin,
        durationMin: period.durationMin - reductionMin,
      },
  );
}

/** Returns the bell schedule that `date` has when none is chosen for it. `schedule` must have periods. */
function getDefaultBellSchedule(schedule: Schedule, date: IsoDate): BellSchedule {
  return findBellSchedule(schedule, getWeekday(resolveDay(schedule, date).sourceDate ?? date))!;
}

/** Expresses the times of `date` relative to its default ones where possible, so that a new delay replaces the old. */
export function getDayTimes(schedule: Schedule, date: IsoDate): DayTimes {
  const current = resolveDay(schedule, date).bellSchedule!;
  const base = getDefaultBellSchedule(schedule, date);
  const adjustedTimes = [0, ...DELAY_CHOICES_MIN]
    .flatMap((delayMin) => [0, ...REDUCTION_CHOICES_MIN].map((reductionMin) => ({ base, delayMin, reductionMin })))
    .filter(isAdjusted)
    .find((times) => isEqual(computePeriods(times), current.periods));
  return adjustedTimes ?? { base: current, delayMin: 0, reductionMin: 0 };
}

function isAdjusted({ delayMin, reductionMin }: DayTimes): boolean {
  return delayMin > 0 || reductionMin > 0;
}

/** Returns `2 h later` or `Friday, 5 min shorter`. It is empty for the usual times. */
export function describeDayTimes({ base, delayMin, reductionMin }: DayTimes, localizer: Localizer): string {
  const { translate, formatDuration } = localizer;
  const delay = delayMin > 0 ? translate('periods.names.later', { duration: formatDuration(delayMin) }) : null;
  const reduction =
    reductionMin > 0 ? translate('periods.names.shorter', { duration: formatDuration(reductionMin) }) : null;
  return joinText([base.name, delay, reduction], ', ');
}

/** Returns the bell schedule that `setDayTimes` created for `date`, unless it has been renamed or has another use. */
function findDisposableBellSchedule(schedule: Schedule, date: IsoDate, localizer: Localizer): BellSchedule | null {
  const current = resolveDay(schedule, date).bellSchedule!;
  const times = getDayTimes(schedule, date);
  const isGenerated = isAdjusted(times) && current.name === describeDayTimes(times, localizer);
  const hasOtherUse = current.weekdays.length > 0 || listBellDates(schedule, current.id).length > 1;
  return isGenerated && !hasOtherUse ? current : null;
}

/** Gives `date` the valid `times`. A bell schedule is created only when none has those periods. */
export function setDayTimes(schedule: Schedule, date: IsoDate, times: DayTimes, localizer: Localizer): Schedule {
  const periods = computePeriods(times);
  const usedNames = schedule.bellSchedules.map(({ name }) => name);
  const existing = [times.base, ...schedule.bellSchedules].find((other) => isEqual(other.periods, periods));
  const chosen = existing ?? {
    id: createId(),
    name: createUniqueName(describeDayTimes(times, localizer), usedNames),
    weekdays: [],
    periods,
  };
  if (chosen.id === resolveDay(schedule, date).bellSchedule?.id) return schedule;

  const disposable = findDisposableBellSchedule(schedule, date, localizer);
  const bellSchedules = [
    ...schedule.bellSchedules.filter((other) => other !== disposable),
    ...(existing ? [] : [chosen]),
  ];
  const bellScheduleId = chosen.id === getDefaultBellSchedule(schedule, date).id ? null : chosen.id;
  return updateDayOverride({ ...schedule, bellSchedules }, date, { bellScheduleId });
}
