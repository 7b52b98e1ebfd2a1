import isEqual from 'fast-deep-equal';

import { getVacationRange } from '@/domain/schedule/closures';
import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import { listSessionWeekdays } from '@/domain/schedule/recurrence';
import { createUsualBellSchedules, getUsualPeriods, matchPeriods } from '@/domain/schedule/session-time';
import type { ClassSession, DaysOff, Schedule } from '@/domain/schedule/types';
import { getWeekday, MONDAY_TO_FRIDAY, type Weekday } from '@/domain/time/date';
import { repairReferences } from '@/domain/timetable/merge/repair-references';

import type { CalendarV1, ClassV1 } from './records';

export const ROTATION_WEEKS_V1 = ['A', 'B'] as const;

export function mapClassV1(record: ClassV1, id: string): ClassSession {
  const { subject, location, teacher, color, note, weekday, startMin, durationMin, rotationWeek } = record;
  const rotationIndexes = rotationWeek && [ROTATION_WEEKS_V1.indexOf(rotationWeek)];
  // A skipped date outlived a change of weekday, and then had no effect.
  const cancelledDates = [...new Set(record.excludedDates)].filter((date) => getWeekday(date) === weekday).sort();
  return {
    id,
    subject,
    location,
    teacher,
    color,
    note,
    recurrence: { kind: 'weekday', weekday, rotationIndexes, dateRanges: null },
    time: { kind: 'clock', startMin, durationMin },
    overrides: cancelledDates.map((date) => ({ date, isCancelled: true, isTest: false })),
  };
}

/** Returns a schedule without sessions. `completeScheduleV1` finishes it once they and the vacation are added. */
export function mapCalendarV1({ periods, weekRotation, excludedDateRanges }: CalendarV1): Schedule {
  return {
    ...EMPTY_SCHEDULE,
    rotation: weekRotation && {
      unit: 'week',
      length: 2,
      schoolWeekdays: [...MONDAY_TO_FRIDAY],
      pausesOverBreaks: weekRotation.pausesOverBreaks,
      anchors: [{ date: weekRotation.anchorDate, index: 0 }],
    },
    bellSchedules: createUsualBellSchedules(periods),
    daysOff: excludedDateRanges.map((range) => ({ ...range, name: '' })),
  };
}

/** Version 1 paused a week when every weekday with a class was off. */
export function listSchoolWeekdaysV1(sessions: readonly ClassSession[]): Weekday[] {
  const classWeekdays = listSessionWeekdays(sessions);
  return classWeekdays.length > 0 ? classWeekdays : [...MONDAY_TO_FRIDAY];
}

function removeVacationCopy({ daysOff, vacation }: Schedule): DaysOff[] {
  const copy = vacation && { ...getVacationRange(vacation), name: '' };
  const copyIndex = daysOff.findIndex((range) => isEqual(range, copy));
  return daysOff.filter((_range, index) => index !== copyIndex);
}

/** Derives what version 1 left implicit. A class that starts and ends exactly with periods follows them. */
export function completeScheduleV1(schedule: Schedule): Schedule {
  const { rotation, sessions } = schedule;
  const periods = getUsualPeriods(schedule);
  return {
    ...schedule,
    rotation: rotation && { ...rotation, schoolWeekdays: listSchoolWeekdaysV1(sessions) },
    daysOff: removeVacationCopy(schedule),
    sessions: sessions.map((session) =>
      session.time.kind === 'clock' ? { ...session, time: matchPeriods(session.time, periods) } : session,
    ),
  };
}

/** Storage 1 could hold a class of week A or B without a rotation. It becomes a class of every week. */
export function removeUnusedWeeksV1(schedule: Schedule): Schedule {
  return schedule.rotation ? schedule : repairReferences(schedule, [schedule]);
}
