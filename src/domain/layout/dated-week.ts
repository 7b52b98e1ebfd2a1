import { groupByKey } from '@/domain/common/group-by-key';
import { getDayStatus } from '@/domain/schedule/day-status';
import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { resolvePattern } from '@/domain/schedule/resolve-pattern';
import { compareOccurrences } from '@/domain/schedule/session-occurrences';
import type { Occurrence, ResolvedDay, Schedule } from '@/domain/schedule/types';
import {
  addDays,
  DAYS_PER_WEEK,
  getLocalDate,
  getMonday,
  getWeekday,
  type IsoDate,
  listDates,
  MONDAY_TO_FRIDAY,
  WEEKDAYS,
} from '@/domain/time/date';
import { areRangesOverlapping, getEndMin, getMinuteOfDay } from '@/domain/time/minutes';

import type { ColumnContent, GridBlock, WeekLayout } from './week-layout';

/** `occurrences` is everything that the column draws, which includes cancelled and suspended classes. */
export type DatedColumn = ColumnContent & { day: ResolvedDay };

/** Covers the longest rotation with a summer break in it. */
const MAX_ROTATION_WEEK_COUNT = 20;

function listWeekDays(schedule: Schedule, monday: IsoDate): ResolvedDay[] {
  return WEEKDAYS.map((weekday) => resolveDay(schedule, addDays(monday, weekday - 1)));
}

function isWeekend(date: IsoDate): boolean {
  return !MONDAY_TO_FRIDAY.includes(getWeekday(date));
}

/** Outside the term no course with dates of its own is running, so the classes come from the nearest weeks of the term. */
function listOutOfTermOccurrences(schedule: Schedule, { date, rotationIndex }: ResolvedDay): Occurrence[] {
  return resolvePattern(schedule, date)
    .filter((page) => page.rotationIndex === null || page.rotationIndex === rotationIndex)
    .flatMap(({ columns }) => columns)
    .filter((column) =>
      column.weekday === null ? column.rotationIndex === rotationIndex : column.weekday === getWeekday(date),
    )
    .flatMap(({ occurrences }) => occurrences.map((occurrence) => ({ ...occurrence, status: 'suspended' })));
}

/** A day off shows its name instead of its usual classes. */
function listFadedOccurrences(schedule: Schedule, day: ResolvedDay): Occurrence[] {
  if (!day.closure || day.closure.reason === 'dayOff') return [];
  return day.closure.reason === 'vacation' ? day.suspendedOccurrences : listOutOfTermOccurrences(schedule, day);
}

function createColumn(schedule: Schedule, day: ResolvedDay): DatedColumn {
  // A class that does not happen gives up its slot to the one that replaces it.
  const absentOccurrences = [...day.cancelledOccurrences, ...listFadedOccurrences(schedule, day)].filter(
    (absent) => !day.occurrences.some((occurrence) => areRangesOverlapping(occurrence, absent)),
  );
  return {
    day,
    periods: day.periods,
    occurrences: [...day.occurrences, ...absentOccurrences].sort(compareOccurrences),
  };
}

/** Returns Monday to Friday of the week of `monday`, and each weekend day that has a class. */
export function listDatedColumns(schedule: Schedule, monday: IsoDate): DatedColumn[] {
  return listWeekDays(schedule, monday)
    .map((day) => createColumn(schedule, day))
    .filter(({ day, occurrences }) => !isWeekend(day.date) || occurrences.length + day.suspendedOccurrences.length > 0);
}

/**
 * Returns the Monday of the week to show at `minute` of `today`. After this week's last class that is the coming week,
 * though a coming week without classes waits until the weekend.
 */
export function getOpeningMonday(schedule: Schedule, today: IsoDate, minute: number): IsoDate {
  const monday = getMonday(today);
  const nextMonday = addDays(monday, DAYS_PER_WEEK);
  const hasClassLeft = ({ date, occurrences }: ResolvedDay): boolean =>
    occurrences.some((occurrence) => date > today || (date === today && getEndMin(occurrence) > minute));
  if (listWeekDays(schedule, monday).some(hasClassLeft)) return monday;
  return isWeekend(today) || listWeekDays(schedule, nextMonday).some(hasClassLeft) ? nextMonday : monday;
}

/** Returns the Monday of the next class from `today` or, when none follows, of the first class of the term. */
export function getFirstClassMonday(schedule: Schedule, today: IsoDate): IsoDate {
  const next = findNextOccurrence(schedule, today) ?? findNextOccurrence(schedule, schedule.term.startDate ?? today);
  return getMonday(next?.date ?? today);
}

/** Returns `monday`, followed by the next weeks in which the other weeks or days of the rotation are held. */
export function listRotationMondays(schedule: Schedule, monday: IsoDate): IsoDate[] {
  const endDate = addDays(monday, MAX_ROTATION_WEEK_COUNT * DAYS_PER_WEEK);
  const heldDays = listDates({ startDate: monday, endDate })
    .map((date) => resolveDay(schedule, date))
    .filter(({ rotationIndex, closure, occurrences }) => rotationIndex !== null && !closure && occurrences.length > 0);
  const firstDays = [...groupByKey(heldDays, ({ rotationIndex }) => rotationIndex).values()].map((days) => days[0]!);
  return [...new Set([monday, ...firstDays.map(({ date }) => getMonday(date))])];
}

/** Returns the block of the class that is in progress at `now`, or else of the next class of that day. */
export function findCurrentOrNextBlock({ columns, blocks }: WeekLayout<DatedColumn>, now: Date): GridBlock | undefined {
  const todayIndex = columns.findIndex(({ day }) => day.date === getLocalDate(now));
  const status = getDayStatus(columns[todayIndex]?.day.occurrences ?? [], getMinuteOfDay(now));
  if (!('next' in status)) return undefined;
  const { sessionId, startMin } = status.phase === 'inClass' ? status.current : status.next;
  return blocks.find(
    ({ columnIndex, occurrence }) =>
      columnIndex === todayIndex && occurrence.sessionId === sessionId && occurrence.startMin === startMin,
  );
}

export function findCurrentBlock(layout: WeekLayout<DatedColumn>, now: Date): GridBlock | undefined {
  const block = findCurrentOrNextBlock(layout, now);
  return block && block.occurrence.startMin <= getMinuteOfDay(now) ? block : undefined;
}
