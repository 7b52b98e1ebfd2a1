import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { compareOccurrences } from '@/domain/schedule/session-occurrences';
import type { ResolvedDay, Schedule } from '@/domain/schedule/types';
import {
  addDays,
  DAYS_PER_WEEK,
  getMonday,
  getWeekday,
  type IsoDate,
  MONDAY_TO_FRIDAY,
  WEEKDAYS,
} from '@/domain/time/date';
import { getEndMin } from '@/domain/time/minutes';

import type { ColumnContent } from './week-layout';

/** `occurrences` is everything that the column draws, which includes cancelled and suspended classes. */
export type DatedColumn = ColumnContent & { day: ResolvedDay };

const MIN_DATE = '2000-01-01';

function listWeekDays(schedule: Schedule, monday: IsoDate): ResolvedDay[] {
  return WEEKDAYS.map((weekday) => resolveDay(schedule, addDays(monday, weekday - 1)));
}

function isWeekend(date: IsoDate): boolean {
  return !MONDAY_TO_FRIDAY.includes(getWeekday(date));
}

/** A day off shows its name instead of its usual classes. */
function createColumn(day: ResolvedDay): DatedColumn {
  const suspendedOccurrences = day.closure?.reason === 'dayOff' ? [] : day.suspendedOccurrences;
  const occurrences = [...day.occurrences, ...day.cancelledOccurrences, ...suspendedOccurrences];
  return { day, periods: day.periods, occurrences: occurrences.sort(compareOccurrences) };
}

/** Returns Monday to Friday of the week of `monday`, and each weekend day that has a class. */
export function listDatedColumns(schedule: Schedule, monday: IsoDate): DatedColumn[] {
  return listWeekDays(schedule, monday)
    .map(createColumn)
    .filter(({ day, occurrences }) => !isWeekend(day.date) || occurrences.length + day.suspendedOccurrences.length > 0);
}

/** Returns the Monday of the week to show at `minute` of `today`, which is the coming week after this week's last class. */
export function getOpeningMonday(schedule: Schedule, today: IsoDate, minute: number): IsoDate {
  const monday = getMonday(today);
  const lastDay = listWeekDays(schedule, monday)
    .filter(({ occurrences }) => occurrences.length > 0)
    .at(-1);
  const hasEnded = ({ date, occurrences }: ResolvedDay): boolean =>
    date < today || (date === today && occurrences.every((occurrence) => getEndMin(occurrence) <= minute));
  const isWeekOver = lastDay ? hasEnded(lastDay) : isWeekend(today);
  return isWeekOver ? addDays(monday, DAYS_PER_WEEK) : monday;
}

/** Returns the Monday of the next class from `today` or, when none follows, of the first class of the term. */
export function getFirstClassMonday(schedule: Schedule, today: IsoDate): IsoDate {
  const next = findNextOccurrence(schedule, today) ?? findNextOccurrence(schedule, schedule.term.startDate ?? MIN_DATE);
  return getMonday(next?.date ?? today);
}
