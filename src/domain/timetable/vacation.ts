import { getVacationRange } from '@/domain/schedule/closures';
import { addDays, getEarliestDate, getMonday, type IsoDate } from '@/domain/time/date';

import { type AppData, getTimetable, type Timetable } from './app-data';
import { updateTimetable } from './timetable-edits';

/** Returns the last chosen `resumeDate` while it is in the future, or else the first Monday at least 4 days ahead. */
export function suggestResumeDate({ lastResumeDate }: Timetable, today: IsoDate): IsoDate {
  return lastResumeDate !== null && lastResumeDate > today ? lastResumeDate : getMonday(addDays(today, 10));
}

/** Starts a vacation on `today`, or moves the end of the current one. A `resumeDate` up to `today` changes nothing. */
export function setVacation(data: AppData, timetableId: string, today: IsoDate, resumeDate: IsoDate): AppData {
  if (resumeDate <= today) return data;
  const { schedule } = getTimetable(data, timetableId);
  // After a flight westwards, the stored `startDate` can be later than `today`.
  const startDate = getEarliestDate(today, schedule.vacation?.startDate);
  return updateTimetable(data, timetableId, {
    schedule: { ...schedule, vacation: { startDate, resumeDate } },
    lastResumeDate: null,
  });
}

/** Ends the vacation, so that classes happen again from `today`. Its elapsed dates become days off. */
export function endVacation(data: AppData, timetableId: string, today: IsoDate): AppData {
  const { schedule } = getTimetable(data, timetableId);
  if (!schedule.vacation) return data;
  const { startDate, resumeDate } = schedule.vacation;
  const elapsedRange = getVacationRange({ startDate, resumeDate: getEarliestDate(today, resumeDate) });
  // It is appended, so that named days off within the vacation keep their names.
  const daysOff = startDate < today ? [...schedule.daysOff, { ...elapsedRange, name: '' }] : schedule.daysOff;
  return updateTimetable(data, timetableId, {
    schedule: { ...schedule, daysOff, vacation: null },
    lastResumeDate: resumeDate,
  });
}

export function endExpiredVacations(data: AppData, today: IsoDate): AppData {
  return data.timetables
    .filter(({ schedule: { vacation } }) => vacation !== null && vacation.resumeDate <= today)
    .reduce((editedData, { id }) => endVacation(editedData, id, today), data);
}
