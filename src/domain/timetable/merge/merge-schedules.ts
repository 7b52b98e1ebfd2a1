import { isTermReversed } from '@/domain/schedule/consistency';
import type { BellSchedule, ClassSession, DaysOff, OccurrenceOverride, Schedule, Term } from '@/domain/schedule/types';
import { areDateRangesOverlapping, compareDates } from '@/domain/time/date';
import { compareStartDates, subtractDateRanges } from '@/domain/time/date-ranges';
import { hasEffect } from '@/domain/timetable/occurrence-edits';

import { repairReferences } from './repair-references';
import { mergeLists, mergePrivateValue, mergeValue, type MergeVersions, selectVersions } from './three-way-merge';

const DETAIL_FIELDS = ['subject', 'location', 'color', 'time'] as const;

function mergeDetails<Value extends OccurrenceOverride | ClassSession>(versions: MergeVersions<Value>): Value {
  const entries = [
    ...DETAIL_FIELDS.map((field) => [field, mergeValue(selectVersions(versions, field))]),
    ...(['teacher', 'note'] as const).map((field) => [field, mergePrivateValue(selectVersions(versions, field))]),
  ];
  return { ...versions.incoming, ...Object.fromEntries(entries) };
}

function mergeOverride({
  baseline,
  current,
  incoming,
}: MergeVersions<OccurrenceOverride | undefined>): OccurrenceOverride {
  const empty = { date: (current ?? incoming)!.date, isCancelled: false, isTest: false };
  const versions = { baseline: baseline ?? empty, current: current ?? empty, incoming: incoming ?? empty };
  const override = {
    ...mergeDetails(versions),
    isCancelled: mergeValue(selectVersions(versions, 'isCancelled')),
    isTest: mergeValue(selectVersions(versions, 'isTest')),
  };
  return { ...empty, ...Object.fromEntries(Object.entries(override).filter(([, value]) => value !== undefined)) };
}

/** A session that either side has removed stays removed. */
function mergeSession({
  baseline,
  current,
  incoming,
}: MergeVersions<ClassSession | undefined>): ClassSession | undefined {
  if (!baseline) return current ?? incoming;
  if (!current || !incoming) return undefined;
  const versions = { baseline, current, incoming };
  const overrides = mergeLists(selectVersions(versions, 'overrides'), ({ date }) => date, mergeOverride);
  return {
    ...mergeDetails(versions),
    recurrence: mergeValue(selectVersions(versions, 'recurrence')),
    overrides: overrides.filter(hasEffect).sort(compareDates),
  };
}

/** Each bound is merged alone, unless the term would then end before it starts. */
export function mergeTerm(versions: MergeVersions<Term>): Term {
  const startDate = mergeValue(selectVersions(versions, 'startDate'));
  const endDate = mergeValue(selectVersions(versions, 'endDate'));
  return isTermReversed({ startDate, endDate }) ? versions.incoming : { startDate, endDate };
}

/** Returns, once each, the dates that are off in `daysOff` and are not off under the same name in `otherDaysOff`. */
export function listAddedDaysOff(daysOff: DaysOff[], otherDaysOff: DaysOff[]): DaysOff[] {
  return daysOff.flatMap((range, index) => {
    const knownRanges = [...daysOff.slice(0, index), ...otherDaysOff.filter(({ name }) => name === range.name)];
    return subtractDateRanges(
      [range],
      knownRanges.filter((other) => areDateRangesOverlapping(other, range)),
    );
  });
}

function mergeDaysOff({ baseline, current, incoming }: MergeVersions<DaysOff[]>): DaysOff[] {
  const addedDaysOff = listAddedDaysOff(current, baseline);
  const openedDays = subtractDateRanges(baseline, current);
  return [...subtractDateRanges(incoming, [...openedDays, ...addedDaysOff]), ...addedDaysOff].sort(compareStartDates);
}

/** The usual bell schedules correspond by position, and the merged one decides the number of periods. */
function mergeBellSchedules({ baseline, current, incoming }: MergeVersions<BellSchedule[]>): BellSchedule[] {
  const usual = mergeValue({ baseline: baseline[0], current: current[0], incoming: incoming[0] });
  if (!usual) return [];
  const otherVersions = { baseline: baseline.slice(1), current: current.slice(1), incoming: incoming.slice(1) };
  return [usual, ...mergeLists(otherVersions, ({ id }) => id)].map((bells, index, list) => ({
    ...bells,
    weekdays: bells.weekdays.filter(
      (weekday) => list.findIndex(({ weekdays }) => weekdays.includes(weekday)) === index,
    ),
    periods: usual.periods.map((_period, periodIndex) => bells.periods[periodIndex] ?? null),
  }));
}

/** Applies the changes from `baseline` to `incoming` to `current`. Sessions and bell schedules match by identifier. */
export function mergeSchedules(versions: MergeVersions<Schedule>): Schedule {
  const schedule = {
    term: mergeTerm(selectVersions(versions, 'term')),
    rotation: mergeValue(selectVersions(versions, 'rotation')),
    firstPeriodNumber: mergeValue(selectVersions(versions, 'firstPeriodNumber')),
    prefersHourRows: mergeValue(selectVersions(versions, 'prefersHourRows')),
    vacation: versions.current.vacation,
    bellSchedules: mergeBellSchedules(selectVersions(versions, 'bellSchedules')),
    daysOff: mergeDaysOff(selectVersions(versions, 'daysOff')),
    dayOverrides: mergeLists(selectVersions(versions, 'dayOverrides'), ({ date }) => date).sort(compareDates),
    sessions: mergeLists(selectVersions(versions, 'sessions'), ({ id }) => id, mergeSession),
  };
  return repairReferences(schedule, [versions.incoming, versions.current]);
}
