import { calendarRecordSchema } from '@/domain/formats/v2/calendar-record';
import { buildSessionRecord, sessionRecordSchema } from '@/domain/formats/v2/session-record';
import { isScheduleConsistent } from '@/domain/schedule/consistency';
import { EMPTY_SCHEDULE } from '@/domain/schedule/empty-schedule';
import type { Schedule } from '@/domain/schedule/types';
import { type AppData, findTimetable } from '@/domain/timetable/app-data';

const CALENDAR_FIELDS = calendarRecordSchema.keyof().options;

/** Validates only the fields and sessions that `schedule` does not share with `previous`. */
function areChangesValid(schedule: Schedule, previous: Schedule): boolean {
  const previousSessions = new Set(previous.sessions);
  const changedSessions = schedule.sessions.filter((session) => !previousSessions.has(session));
  const changedFields = CALENDAR_FIELDS.filter((field) => schedule[field] !== previous[field]);
  return (
    changedFields.every((field) => calendarRecordSchema.shape[field].safeParse(schedule[field]).success) &&
    changedSessions.every((session) => sessionRecordSchema.safeParse(buildSessionRecord(session)).success)
  );
}

/**
 * Returns false when the next launch would refuse a schedule that has changed since `previousData`, and with it every
 * timetable. Date arithmetic on a valid schedule can cause that, as in the week after a term that ends in 2099.
 */
export function isReadableAfterEdit(data: AppData, previousData: AppData): boolean {
  return data.timetables.every(({ id, schedule }) => {
    const previous = findTimetable(previousData, id)?.schedule;
    // `updateSchedule` checks the consistency of an existing timetable.
    if (previous) return schedule === previous || areChangesValid(schedule, previous);
    return isScheduleConsistent(schedule) && areChangesValid(schedule, EMPTY_SCHEDULE);
  });
}
