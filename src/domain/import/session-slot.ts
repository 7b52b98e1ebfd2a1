import { getCourseDates, getRotationWeeks } from '@/domain/schedule/recurrence';
import type { Recurrence, Schedule, SessionDraft } from '@/domain/schedule/types';
import { listSessionRanges } from '@/domain/schedule/usual-times';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { describeRotationDay, describeRotationWeek } from '@/domain/text/rotation-text';
import { convertDateToDay, DAYS_PER_WEEK, type IsoDate } from '@/domain/time/date';
import { getEnclosingRange } from '@/domain/time/date-ranges';

import { describeNoticeDates } from './notice-text';

function getDayRank(recurrence: Recurrence): number {
  switch (recurrence.kind) {
    case 'weekday':
      return recurrence.weekday - 1;
    case 'rotationDay':
      return DAYS_PER_WEEK + recurrence.rotationIndex;
    case 'singleDate':
      return convertDateToDay(recurrence.date);
  }
}

/** Orders weekdays before rotation days before single dates, and the classes of one day by their start. */
export function compareSlots(schedule: Schedule, first: SessionDraft, second: SessionDraft): number {
  const getStartMin = (session: SessionDraft): number => listSessionRanges(schedule, session)[0]?.startMin ?? 0;
  return (
    getDayRank(first.recurrence) - getDayRank(second.recurrence) ||
    getStartMin(first) - getStartMin(second) ||
    (getRotationWeeks(first.recurrence)?.[0] ?? 0) - (getRotationWeeks(second.recurrence)?.[0] ?? 0)
  );
}

/** Returns `Mon`, `Day 3`, or a date in `dateStyle`. */
export function describeSessionDay(
  schedule: Schedule,
  recurrence: Recurrence,
  dateStyle: 'short' | 'dayShortMonth',
  localizer: Localizer,
): string | null {
  switch (recurrence.kind) {
    case 'weekday':
      return localizer.formatWeekday(recurrence.weekday, 'short');
    case 'rotationDay':
      return describeRotationDay(schedule, recurrence.rotationIndex, localizer);
    case 'singleDate':
      return localizer.formatDate(recurrence.date, dateStyle);
  }
}

/** Returns `Mon 09:00–09:50 · Week A · Room 3`, and the dates of the course on a second line. */
export function describeSlot(schedule: Schedule, session: SessionDraft, localizer: Localizer): string {
  const { recurrence, location } = session;
  const times = listSessionRanges(schedule, session).map(localizer.formatTimeRange).join(', ');
  const day = describeSessionDay(schedule, recurrence, 'short', localizer);
  const courseRange = getEnclosingRange(getCourseDates(recurrence) ?? []);
  const slot = joinText([
    recurrence.kind === 'weekday' ? joinText([day, times], ' ') : joinText([day, times]),
    getRotationWeeks(recurrence)
      ?.map((index) => describeRotationWeek(schedule, index, localizer))
      .join(', '),
    location,
  ]);
  return joinText([slot, courseRange && localizer.formatDateRange(courseRange)], '\n');
}

/** Like `describeSlot`. Several one-date `sessions` give their dates, and the time and location that they share. */
export function describeSessions(
  schedule: Schedule,
  sessions: readonly SessionDraft[],
  today: IsoDate,
  localizer: Localizer,
): string {
  if (sessions.length === 1) return describeSlot(schedule, sessions[0]!, localizer);
  const findSharedText = (texts: string[]): string | undefined => (new Set(texts).size === 1 ? texts[0] : undefined);
  const times = sessions.flatMap((session) => listSessionRanges(schedule, session)).map(localizer.formatTimeRange);
  const dates = sessions.flatMap(({ recurrence }) => (recurrence.kind === 'singleDate' ? recurrence.date : []));
  const slot = joinText([findSharedText(times), findSharedText(sessions.map(({ location }) => location))]);
  return joinText([slot, describeNoticeDates([...new Set(dates)], today, localizer)], '\n');
}
