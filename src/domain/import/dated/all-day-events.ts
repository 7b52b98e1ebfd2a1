import { normalizeLine, shortenText } from '@/domain/import/import-text';
import type { AddNotice, ImportNotice } from '@/domain/import/notice-list';
import { resolveDay } from '@/domain/schedule/resolve-day';
import type { DaysOff, Schedule } from '@/domain/schedule/types';
import { addDays, isDateInRanges, type IsoDate, listDates } from '@/domain/time/date';
import { compareStartDates } from '@/domain/time/date-ranges';
import { MAX_NAME_LENGTH } from '@/domain/timetable/limits';
import { optionalNameSchema } from '@/domain/timetable/schemas';

import type { SchoolDays } from './school-days';

/** How far after its end the repeated classes of a short file are compared with its all-day events. */
const REPEATED_DAY_COUNT = 366;

type AllDayResult = { daysOff: DaysOff[]; offers: ImportNotice[] };

/**
 * An all-day event during repeating classes is offered as days off, because only the user knows whether it cancels them.
 * One that covers days off of `schedule` names them, and any other is left out.
 */
export function applyAllDayEvents(
  schedule: Schedule,
  days: SchoolDays,
  events: readonly DaysOff[],
  addNotice: AddNotice,
): AllDayResult {
  const range = { ...days.range, endDate: addDays(days.range.endDate, days.isShort ? REPEATED_DAY_COUNT : 0) };
  const classDates = listDates(range).filter((date) => resolveDay(schedule, date).occurrences.length > 0);
  const daysOff = schedule.daysOff.map((other) => ({ ...other }));
  const offersByKey = new Map<string, ImportNotice>();
  for (const event of [...events].sort(compareStartDates)) {
    const name = optionalNameSchema.parse(shortenText(normalizeLine(event.name), MAX_NAME_LENGTH));
    const isCovered = (date: IsoDate): boolean => isDateInRanges(date, [event]);
    if (classDates.some(isCovered)) {
      offersByKey.set(JSON.stringify(event), { reason: 'daysOff', daysOff: { ...event, name } });
      continue;
    }
    const coveredRanges = daysOff.filter((other) => !other.name && listDates(other).every(isCovered));
    for (const coveredRange of coveredRanges) coveredRange.name = name;
    if (coveredRanges.length === 0) addNotice('allDay', event.name, event.startDate);
  }
  return { daysOff, offers: [...offersByKey.values()] };
}
