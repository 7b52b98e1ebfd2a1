import { memoizeByIdentity } from '@/domain/common/memoize';
import { addDays, type IsoDate } from '@/domain/time/date';

import { isRepeating } from './recurrence';
import { resolveDay } from './resolve-day';
import type { Occurrence, ResolvedDay, Schedule } from './types';

export type DatedOccurrence = { date: IsoDate; occurrence: Occurrence };

/** Ends the search for a class that never happens, such as one in a period that is never held. */
const MAX_SEARCH_STEP_COUNT = 400;

/** Returns, ascending, the dates that can have a class although they are closed or outside every course. */
const listExceptionDates = memoizeByIdentity(({ sessions, dayOverrides }: Schedule): IsoDate[] =>
  [
    ...sessions.flatMap(({ recurrence }) => (recurrence.kind === 'singleDate' ? recurrence.date : [])),
    ...dayOverrides.flatMap(({ date, sourceDate }) => (sourceDate === null ? [] : date)),
  ].sort(),
);

/** Returns the first date from `date` that is within the dates of a repeating class. */
function findCourseDate({ sessions }: Schedule, date: IsoDate): IsoDate | undefined {
  let firstStartDate: IsoDate | undefined;
  for (const session of sessions) {
    if (!isRepeating(session)) continue;
    if (session.recurrence.dateRanges === null) return date;
    for (const { startDate, endDate } of session.recurrence.dateRanges) {
      if (endDate < date) continue;
      if (startDate <= date) return date;
      if (firstStartDate === undefined || startDate < firstStartDate) firstStartDate = startDate;
    }
  }
  return firstStartDate;
}

/** Returns the next date that can have a class. A closure or a gap between courses is one step, whatever its length. */
function findCandidateDate(schedule: Schedule, { date, closure }: ResolvedDay): IsoDate | undefined {
  const lastSkippedDate = closure ? closure.endDate : date;
  const courseDate = lastSkippedDate === null ? undefined : findCourseDate(schedule, addDays(lastSkippedDate, 1));
  const exceptionDate = listExceptionDates(schedule).find((other) => other > date);
  // `sort` moves undefined to the end.
  return [courseDate, exceptionDate].sort()[0];
}

/** Returns the first occurrence that starts after `afterMinute` on `fromDate`, or on a later date. */
export function findNextOccurrence(schedule: Schedule, fromDate: IsoDate, afterMinute = -1): DatedOccurrence | null {
  let date: IsoDate | undefined = fromDate;
  for (let stepIndex = 0; date !== undefined && stepIndex < MAX_SEARCH_STEP_COUNT; stepIndex++) {
    const day = resolveDay(schedule, date);
    const occurrence = day.occurrences.find(({ startMin }) => day.date > fromDate || startMin > afterMinute);
    if (occurrence) return { date, occurrence };
    date = findCandidateDate(schedule, day);
  }
  return null;
}
