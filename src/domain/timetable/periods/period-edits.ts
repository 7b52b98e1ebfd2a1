import isEqual from 'fast-deep-equal';

import { findOverlap, type Overlap } from '@/domain/schedule/overlap';
import { resolveTime } from '@/domain/schedule/session-time';
import type { BellSchedule, ClassSession, Schedule } from '@/domain/schedule/types';
import { getSessionPeriods } from '@/domain/schedule/usual-times';
import { updateDayOverride } from '@/domain/timetable/day-edits';

import { getUsualSetup, listBellDates, listBellDrafts, type PeriodsDraft } from './periods-draft';
import { attachToPeriods, convertToClockTime, reindexOverrides, reindexTime } from './session-reindexing';

/** What happens to an orphan, which is a class whose periods are all removed. */
export type OrphanPolicy = 'delete' | 'keepTime';

/** `original` is the schedule that `draft` was created from. Changes that other screens made since then are kept. */
type PeriodsEdit = { draft: PeriodsDraft; original: Schedule; orphanPolicy: OrphanPolicy };

function listPeriodIds(draft: PeriodsDraft): number[] {
  const { periodIds, periods } = getUsualSetup(draft);
  return periodIds.slice(0, periods.length);
}

function mergeBellSchedules(schedule: Schedule, { draft, original }: PeriodsEdit): BellSchedule[] {
  const periodIds = listPeriodIds(draft);
  const edited = listBellDrafts(draft).map(({ id, name, weekdays, setup }) => ({
    id,
    name,
    weekdays,
    periods: setup.periods,
  }));
  const addedElsewhere = schedule.bellSchedules
    .filter(({ id }) => ![...original.bellSchedules, ...edited].some((other) => other.id === id))
    .map((other) => ({ ...other, periods: periodIds.map((periodId) => other.periods[periodId] ?? null) }));
  return [...edited, ...addedElsewhere];
}

function assignDates(schedule: Schedule, { draft, original }: PeriodsEdit): Schedule {
  const removals = schedule.dayOverrides.flatMap(({ date, bellScheduleId: id }) => {
    const isDeleted = !schedule.bellSchedules.some((other) => other.id === id);
    const isDeselected = draft.bellDrafts.some(
      (other) => other.id === id && !other.dates.includes(date) && listBellDates(original, id).includes(date),
    );
    return id !== null && (isDeleted || isDeselected) ? { date, bellScheduleId: null } : [];
  });
  const additions = draft.bellDrafts.flatMap(({ id, dates }) => {
    const originalDates = listBellDates(original, id);
    return dates.filter((date) => !originalDates.includes(date)).map((date) => ({ date, bellScheduleId: id }));
  });
  return [...removals, ...additions].reduce(
    (edited, { date, bellScheduleId }) => updateDayOverride(edited, date, { bellScheduleId }),
    schedule,
  );
}

/** Stores the draft. A class follows its periods, and one at a clock time stays. */
export function savePeriods(schedule: Schedule, edit: PeriodsEdit): Schedule {
  const { draft, orphanPolicy } = edit;
  const periodIds = listPeriodIds(draft);
  const edited: Schedule = {
    ...assignDates({ ...schedule, bellSchedules: mergeBellSchedules(schedule, edit) }, edit),
    firstPeriodNumber: getUsualSetup(draft).firstNumber === 0 ? 0 : 1,
    prefersHourRows: draft.prefersHourRows,
  };
  const sessions = schedule.sessions.flatMap((session) => {
    const time =
      reindexTime(session.time, periodIds) ??
      (orphanPolicy === 'keepTime' ? convertToClockTime(session.time, getSessionPeriods(schedule, session)) : null);
    if (!time) return [];
    const overrides = reindexOverrides(schedule, session, periodIds);
    const editedSession = attachToPeriods({ ...session, time, overrides }, edited, schedule);
    // Storage validates and serialises only the sessions whose identity has changed.
    return isEqual(editedSession, session) ? session : editedSession;
  });
  return { ...edited, sessions };
}

export function countOrphans({ sessions }: Schedule, draft: PeriodsDraft): number {
  const periodIds = listPeriodIds(draft);
  return sessions.filter(({ time }) => reindexTime(time, periodIds) === null).length;
}

/** Returns the sessions of `edited` whose usual time differs from that in `previous`, or which no longer have one. */
export function compareSessionTimes(
  previous: Schedule,
  edited: Schedule,
): { movedSessions: ClassSession[]; unheldSessions: ClassSession[] } {
  const listMinutes = (schedule: Schedule, session: ClassSession): number[] =>
    resolveTime(session.time, getSessionPeriods(schedule, session)).flatMap((time) => [
      time.startMin,
      time.durationMin,
    ]);
  const previousMinutes = new Map(previous.sessions.map((session) => [session.id, listMinutes(previous, session)]));
  const changedSessions = edited.sessions.filter(
    (session) => !isEqual(listMinutes(edited, session), previousMinutes.get(session.id)),
  );
  const isHeld = (session: ClassSession): boolean => listMinutes(edited, session).length > 0;
  return {
    movedSessions: changedSessions.filter(isHeld),
    unheldSessions: changedSessions.filter((session) => !isHeld(session)),
  };
}

/** Returns the first class that moves with its period onto a repeating class at a clock time. */
export function findBlockedMove(
  previous: Schedule,
  edited: Schedule,
): { session: ClassSession; overlap: Overlap } | null {
  const clockSessions = edited.sessions.filter(({ time }) => time.kind === 'clock');
  for (const session of compareSessionTimes(previous, edited).movedSessions) {
    const otherSessions = clockSessions.filter((other) => other !== session);
    const overlap = findOverlap(edited, session, otherSessions);
    if (overlap) return { session, overlap };
  }
  return null;
}
