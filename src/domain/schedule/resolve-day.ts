import { groupByKey } from '@/domain/common/group-by-key';
import { memoize, memoizeByIdentity } from '@/domain/common/memoize';
import { getWeekday, type IsoDate } from '@/domain/time/date';

import { findClosure } from './closures';
import { isOnDayType, isRepeating, isWithinCourse } from './recurrence';
import { getRotationIndex } from './rotation';
import { compareOccurrences, listDatedOccurrences, listUsualOccurrences } from './session-occurrences';
import { findBellSchedule } from './session-time';
import type { ClassSession, Occurrence, ResolvedDay, Schedule } from './types';

function getGroupKey({ recurrence }: ClassSession): string {
  switch (recurrence.kind) {
    case 'weekday':
      return `weekday ${recurrence.weekday}`;
    case 'rotationDay':
      return `rotationDay ${recurrence.rotationIndex}`;
    case 'singleDate':
      return recurrence.date;
  }
}

const groupSessions = memoizeByIdentity((sessions: ClassSession[]) => groupByKey(sessions, getGroupKey));

const removeBreaks = memoizeByIdentity((schedule: Schedule): Schedule => ({
  ...schedule,
  daysOff: [],
  vacation: null,
}));

function listRepeatingSessions(schedule: Schedule, date: IsoDate, rotationIndex: number | null): ClassSession[] {
  const groups = groupSessions(schedule.sessions);
  // A paused day has no index, so its usual classes are those that it would have without any break.
  const dayType = {
    weekday: getWeekday(date),
    rotationIndex: rotationIndex ?? getRotationIndex(removeBreaks(schedule), date),
  };
  return [`weekday ${dayType.weekday}`, `rotationDay ${dayType.rotationIndex}`]
    .flatMap((key) => groups.get(key) ?? [])
    .filter(isRepeating)
    .filter(({ recurrence }) => isOnDayType(recurrence, dayType) && isWithinCourse(recurrence, date));
}

function computeDay(schedule: Schedule, date: IsoDate): ResolvedDay {
  const override = schedule.dayOverrides.find((candidate) => candidate.date === date);
  const sourceDate = override?.sourceDate ?? null;
  const closure = sourceDate === null ? findClosure(schedule, date) : null;
  const patternDate = sourceDate ?? date;
  const rotationIndex = getRotationIndex(schedule, patternDate);
  const bellSchedule =
    schedule.bellSchedules.find(({ id }) => id === override?.bellScheduleId) ??
    findBellSchedule(schedule, getWeekday(patternDate));
  const periods = bellSchedule?.periods ?? [];

  const repeatingSessions = listRepeatingSessions(schedule, patternDate, rotationIndex);
  const singleDateSessions = groupSessions(schedule.sessions).get(date) ?? [];
  const datedOccurrences = [...(closure ? [] : repeatingSessions), ...singleDateSessions]
    .flatMap((session) => listDatedOccurrences(session, periods, date))
    .sort(compareOccurrences);
  const suspendedOccurrences = (closure ? repeatingSessions : [])
    .flatMap((session) => listUsualOccurrences(session, periods))
    .map((occurrence): Occurrence => ({ ...occurrence, status: 'suspended' }))
    .sort(compareOccurrences);

  return {
    date,
    closure,
    sourceDate,
    rotationIndex,
    bellSchedule,
    periods,
    occurrences: datedOccurrences.filter(({ status }) => status !== 'cancelled'),
    cancelledOccurrences: datedOccurrences.filter(({ status }) => status === 'cancelled'),
    suspendedOccurrences,
  };
}

const getDayResolver = memoizeByIdentity((schedule: Schedule) =>
  memoize((date: IsoDate) => computeDay(schedule, date)),
);

/** Returns what happens on `date`. The result is shared by all callers with the same immutable `schedule`. */
export function resolveDay(schedule: Schedule, date: IsoDate): ResolvedDay {
  return getDayResolver(schedule)(date);
}
