import type { Schedule } from './types';

export const EMPTY_SCHEDULE: Schedule = {
  term: { startDate: null, endDate: null },
  rotation: null,
  bellSchedules: [],
  firstPeriodNumber: 1,
  prefersHourRows: false,
  daysOff: [],
  vacation: null,
  dayOverrides: [],
  sessions: [],
};

/** Returns true when the user has entered nothing that determines occurrences. */
export function isScheduleEmpty(schedule: Schedule): boolean {
  const { term, rotation, vacation, bellSchedules, daysOff, dayOverrides, sessions } = schedule;
  return (
    [term.startDate, term.endDate, rotation, vacation].every((value) => value === null) &&
    [bellSchedules, daysOff, dayOverrides, sessions].every((list) => list.length === 0)
  );
}
