import { resolveDay } from '@/domain/schedule/resolve-day';
import type { IsoDate } from '@/domain/time/date';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time/minutes';
import { getWallClockMinute } from '@/domain/time/wall-clock';

import { listLessons } from './lessons';
import type { ReminderText } from './reminder';
import type { RemindedTimetable, ReminderInputs } from './reminder-inputs';
import { joinLabelledLines, summarizeLessons } from './reminder-text';
import type { ReminderSlot } from './slot';

export const EVENING_MINUTE = 19 * MINUTES_PER_HOUR;
/** Until noon of the announced date. */
const LIFETIME_MIN = 17 * MINUTES_PER_HOUR;

/** Returns a wall-clock minute. */
export function getEveningBefore(date: IsoDate): number {
  return getWallClockMinute(date, EVENING_MINUTE - MINUTES_PER_DAY);
}

/** Returns a slot on the evening before `date`. A tap opens the first of `timetables`, which must not be empty. */
export function createEveningSlot(
  date: IsoDate,
  timetables: RemindedTimetable[],
  { title, body }: ReminderText,
): ReminderSlot {
  const reminder = {
    title,
    body,
    wallClockMinute: getEveningBefore(date),
    repeatsWeekly: false,
    timetableId: timetables[0]!.id,
    isTimeSensitive: false,
    lifetimeMin: LIFETIME_MIN,
  };
  return { reminder, date, timetables, classes: [] };
}

/** Returns null when the summary is off or `date` has no class. */
export function createSummarySlot(inputs: ReminderInputs, date: IsoDate): ReminderSlot | null {
  const { hasEveningSummary, localizer } = inputs;
  if (!hasEveningSummary) return null;
  const timetables = inputs.timetables.filter(({ schedule }) => resolveDay(schedule, date).occurrences.length > 0);
  if (timetables.length === 0) return null;
  const body = joinLabelledLines(
    timetables.map((timetable) => ({
      timetable,
      text: summarizeLessons(listLessons(timetable.schedule, date), localizer),
    })),
  );
  return createEveningSlot(date, timetables, { title: localizer.translate('reminders.summary.title'), body });
}
