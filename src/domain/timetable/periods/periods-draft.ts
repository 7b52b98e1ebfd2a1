import isEqual from 'fast-deep-equal';

import { createUsualBellSchedules } from '@/domain/schedule/session-time';
import type { BellSchedule, Schedule } from '@/domain/schedule/types';
import type { IsoDate } from '@/domain/time/date';

import { DEFAULT_PERIOD_PATTERN } from './period-pattern';
import { createDefaultSetup, createSetup, type PeriodSetup, replacePeriods } from './period-setup';

/** An empty `name` stands for the suggested one. */
export type BellDraft = Omit<BellSchedule, 'periods'> & { dates: IsoDate[]; setup: PeriodSetup };

/** The state of the Periods screen. The first of `bellDrafts` is the usual one. Read them with `listBellDrafts`. */
export type PeriodsDraft = { bellDrafts: BellDraft[]; prefersHourRows: boolean };

export function listBellDates({ dayOverrides }: Schedule, id: string): IsoDate[] {
  return dayOverrides.filter(({ bellScheduleId }) => bellScheduleId === id).map(({ date }) => date);
}

/** A schedule without periods starts with the default school day. */
export function createPeriodsDraft(schedule: Schedule): PeriodsDraft {
  const { bellSchedules, prefersHourRows, firstPeriodNumber: firstNumber } = schedule;
  const createBellDraft = ({ id, name, weekdays }: BellSchedule, setup: PeriodSetup): BellDraft => ({
    id,
    name,
    weekdays,
    dates: listBellDates(schedule, id),
    setup,
  });
  const bellDrafts = bellSchedules.map((bellSchedule, index) =>
    createBellDraft(bellSchedule, createSetup(bellSchedule.periods, { firstNumber, isUsual: index === 0 })),
  );
  if (bellDrafts.length > 0) return { bellDrafts, prefersHourRows };
  const setup = createDefaultSetup(DEFAULT_PERIOD_PATTERN.periodCount, firstNumber);
  return { bellDrafts: [createBellDraft(createUsualBellSchedules(setup.periods)[0]!, setup)], prefersHourRows };
}

export function getUsualSetup({ bellDrafts }: PeriodsDraft): PeriodSetup {
  return bellDrafts[0]!.setup;
}

/** Gives `setup` the periods that exist in `usualSetup`. One that it has no time for is not held. */
function alignSetup(setup: PeriodSetup, usualSetup: PeriodSetup): PeriodSetup {
  const { periodIds, firstNumber } = usualSetup;
  const periods = periodIds
    .slice(0, usualSetup.periods.length)
    .map((periodId) => setup.periods[setup.periodIds.indexOf(periodId)] ?? null);
  return { ...(isEqual(periods, setup.periods) ? setup : replacePeriods(setup, periods)), periodIds, firstNumber };
}

/** Aligns on reading, so that a period which is removed and added again still has its other times. */
export function listBellDrafts(draft: PeriodsDraft): BellDraft[] {
  const usualSetup = getUsualSetup(draft);
  return draft.bellDrafts.map((bellDraft) => ({ ...bellDraft, setup: alignSetup(bellDraft.setup, usualSetup) }));
}

/** Adds a copy of the usual times. */
export function addBellDraft(draft: PeriodsDraft, id: string): PeriodsDraft {
  const usualSetup = getUsualSetup(draft);
  const { periods } = usualSetup;
  const setup = replacePeriods({ ...usualSetup, isUsual: false, lastEnteredIndex: periods.length }, periods);
  return { ...draft, bellDrafts: [...draft.bellDrafts, { id, name: '', weekdays: [], dates: [], setup }] };
}

export function removeBellDraft(draft: PeriodsDraft, id: string): PeriodsDraft {
  return { ...draft, bellDrafts: draft.bellDrafts.filter((bellDraft) => bellDraft.id !== id) };
}

/** The other bell schedules lose the weekdays and dates in `changes`, and do not hold a period that it appends. */
export function updateBellDraft(draft: PeriodsDraft, id: string, changes: Partial<BellDraft>): PeriodsDraft {
  const bellDrafts = draft.bellDrafts.map((bellDraft) => {
    if (bellDraft.id === id) return { ...bellDraft, ...changes };
    const { weekdays, dates, setup } = bellDraft;
    const lacksPeriod = setup.isUsual && setup.periods.length < (changes.setup?.periods.length ?? 0);
    return {
      ...bellDraft,
      weekdays: weekdays.filter((weekday) => !changes.weekdays?.includes(weekday)),
      dates: dates.filter((date) => !changes.dates?.includes(date)),
      setup: lacksPeriod ? replacePeriods(setup, [...setup.periods, null]) : setup,
    };
  });
  return { ...draft, bellDrafts };
}

/** Returns true when saving either draft would store the same. */
export function isSameDraft(first: PeriodsDraft, second: PeriodsDraft): boolean {
  const getContent = (draft: PeriodsDraft): unknown[] =>
    listBellDrafts(draft).map(({ setup: { periods, periodIds, firstNumber }, ...fields }) => [
      fields,
      periods,
      periodIds.slice(0, periods.length),
      firstNumber,
    ]);
  return first.prefersHourRows === second.prefersHourRows && isEqual(getContent(first), getContent(second));
}
