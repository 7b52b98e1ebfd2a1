import type { AppData } from './app-data';
import type { IsoDate } from './date';
import type { Vacation } from './schemas';

/** Turns off each vacation whose `resumeDate` has arrived. Its entry in `excludedDateRanges` stays. */
export function endExpiredVacations(data: AppData, today: IsoDate): AppData {
  const isExpired = (vacation: Vacation): boolean => vacation.enabled && vacation.resumeDate <= today;
  if (!data.vacations.some(isExpired)) return data;
  const vacations = data.vacations.map((vacation) =>
    isExpired(vacation) ? { ...vacation, enabled: false } : vacation,
  );
  return { ...data, vacations };
}
