import { buildSchedule, getVacationRange, type Schedule } from '@/domain/schedule/schedule';
import { addDays, type DateRange, getMonday, type IsoDate } from '@/domain/time/date';

import type { AppData } from './app-data';
import { listDaysOff, listElapsedPart } from './days-off';
import type { Vacation } from './schemas';
import { updateTimetable } from './timetable-edits';

/** Returns the last chosen `resumeDate` while it is in the future, or else the first Monday at least 4 days ahead. */
export function suggestResumeDate(data: AppData, timetableId: string, today: IsoDate): IsoDate {
  const previousVacation = data.vacations.find((vacation) => vacation.timetableId === timetableId);
  return previousVacation && previousVacation.resumeDate > today
    ? previousVacation.resumeDate
    : getMonday(addDays(today, 10));
}

/** Stores `vacation`, and `vacationRanges` as its entry in `excludedDateRanges`. */
function replaceVacation(data: AppData, schedule: Schedule, vacation: Vacation, vacationRanges: DateRange[]): AppData {
  const { id } = schedule.timetable;
  return {
    ...updateTimetable(data, id, { excludedDateRanges: [...listDaysOff(schedule), ...vacationRanges] }),
    vacations: [...data.vacations.filter(({ timetableId }) => timetableId !== id), vacation],
  };
}

/** Starts a vacation on `today`, or moves the end of the current one. A `resumeDate` up to `today` changes nothing. */
export function setVacation(data: AppData, timetableId: string, today: IsoDate, resumeDate: IsoDate): AppData {
  if (resumeDate <= today) return data;
  const schedule = buildSchedule(data, timetableId);
  // After a flight westwards, the stored `startDate` can be later than `today`.
  const startDate = schedule.vacation && schedule.vacation.startDate < today ? schedule.vacation.startDate : today;
  const vacation = { timetableId, enabled: true, startDate, resumeDate };
  return replaceVacation(data, schedule, vacation, [getVacationRange(vacation)]);
}

/** Ends the vacation early, so that classes happen again from `today`. */
export function endVacation(data: AppData, timetableId: string, today: IsoDate): AppData {
  const schedule = buildSchedule(data, timetableId);
  if (!schedule.vacation) return data;
  const elapsedRanges = listElapsedPart(getVacationRange(schedule.vacation), today);
  return replaceVacation(data, schedule, { ...schedule.vacation, enabled: false }, elapsedRanges);
}

/** Turns off each vacation whose `resumeDate` has arrived. Its entry in `excludedDateRanges` stays. */
export function endExpiredVacations(data: AppData, today: IsoDate): AppData {
  const isExpired = (vacation: Vacation): boolean => vacation.enabled && vacation.resumeDate <= today;
  if (!data.vacations.some(isExpired)) return data;
  const vacations = data.vacations.map((vacation) =>
    isExpired(vacation) ? { ...vacation, enabled: false } : vacation,
  );
  return { ...data, vacations };
}
