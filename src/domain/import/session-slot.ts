import { resolveDay } from '@/domain/schedule/resolve-day';
import { findBellSchedule, resolveTime } from '@/domain/schedule/session-time';
import type { Recurrence, Schedule, SessionDraft } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { describeRotationDay, describeRotationWeek } from '@/domain/text/rotation-text';
import { convertDateToDay, DAYS_PER_WEEK, type IsoDate } from '@/domain/time/date';
import { getEnclosingRange } from '@/domain/time/date-ranges';
import type { TimeRange } from '@/domain/time/minutes';

import { describeNoticeDates } from './notice-text';

/** Returns no range for a class whose periods are not held. */
export function listUsualRanges(schedule: Schedule, { recurrence, time }: SessionDraft): TimeRange[] {
  if (time.kind === 'clock') return [time];
  if (recurrence.kind === 'singleDate') return resolveTime(time, resolveDay(schedule, recurrence.date).periods);
  const weekday = recurrence.kind === 'weekday' ? recurrence.weekday : null;
  return resolveTime(time, findBellSchedule(schedule, weekday)?.periods ?? []);
}

function listWeekIndexes({ recurrence }: SessionDraft): number[] {
  return recurrence.kind === 'weekday' ? (recurrence.rotationIndexes ?? []) : [];
}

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
  const getStartMin = (session: SessionDraft): number => listUsualRanges(schedule, session)[0]?.startMin ?? 0;
  return (
    getDayRank(first.recurrence) - getDayRank(second.recurrence) ||
    getStartMin(first) - getStartMin(second) ||
    (listWeekIndexes(first)[0] ?? 0) - (listWeekIndexes(second)[0] ?? 0)
  );
}

function describeDay(schedule: Schedule, recurrence: Recurrence, localizer: Localizer): string | null {
  switch (recurrence.kind) {
    case 'weekday':
      return localizer.formatWeekday(recurrence.weekday, 'short');
    case 'rotationDay':
      return `${describeRotationDay(schedule, recurrence.rotationIndex, localizer)} ·`;
    case 'singleDate':
      return `${localizer.formatDate(recurrence.date, 'short')} ·`;
  }
}

function describeCourseDates(recurrence: Recurrence, { formatDateRange }: Localizer): string | null {
  const ranges = recurrence.kind === 'singleDate' ? [] : (recurrence.dateRanges ?? []);
  const range = getEnclosingRange(ranges);
  return range && formatDateRange(range);
}

/** Returns `Mon 09:00–09:50 · Week A · Room 3`, and the dates of the course on a second line. */
export function describeSlot(schedule: Schedule, session: SessionDraft, localizer: Localizer): string {
  const { recurrence, location } = session;
  const times = listUsualRanges(schedule, session).map(localizer.formatTimeRange).join(', ');
  const slot = joinText([
    joinText([describeDay(schedule, recurrence, localizer), times], ' '),
    listWeekIndexes(session)
      .map((index) => describeRotationWeek(schedule, index, localizer))
      .join(', '),
    location,
  ]);
  return joinText([slot, describeCourseDates(recurrence, localizer)], '\n');
}

/** Like `describeSlot`. Several one-date `sessions` give their dates, and the time and room that all of them share. */
export function describeSessions(
  schedule: Schedule,
  sessions: readonly SessionDraft[],
  today: IsoDate,
  localizer: Localizer,
): string {
  if (sessions.length === 1) return describeSlot(schedule, sessions[0]!, localizer);
  const findSharedText = (texts: string[]): string | undefined => (new Set(texts).size === 1 ? texts[0] : undefined);
  const times = sessions.flatMap((session) => listUsualRanges(schedule, session)).map(localizer.formatTimeRange);
  const dates = sessions.flatMap(({ recurrence }) => (recurrence.kind === 'singleDate' ? recurrence.date : []));
  const slot = joinText([findSharedText(times), findSharedText(sessions.map(({ location }) => location))]);
  return joinText([slot, describeNoticeDates([...new Set(dates)], today, localizer)], '\n');
}
