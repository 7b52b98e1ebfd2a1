import type { Rotation } from '@/domain/schedule/types';
import type { DateRange, IsoDate, Weekday } from '@/domain/time/date';

import type { CellPart, PartRole } from './values/cell-part';
import type { PeriodNumbers } from './values/time-label';
import type { Weeks } from './values/weeks';
import type { WrittenDate } from './values/written-date';

/** Has a `span`, a `startMin` or both. */
export type Slot = { span?: PeriodNumbers; startMin?: number; endMin?: number };

/** One class on one day, from a grid or a list. The functions of `resolve/` complete it with the user's answers. */
export type Entry = {
  parts: CellPart[];
  slot: Slot;
  weekday?: Weekday;
  rotationDay?: number;
  /** One date, or the first and last date of a course. */
  writtenDates: WrittenDate[];
  weeks?: Weeks;
  /** Names one of several timetables in the table. An entry with an empty group belongs to all of them. */
  group: string;
  /** The empty cells directly below, which a merged cell may have covered. */
  emptySlots: Slot[];
  /** Resolved from `writtenDates`. */
  date?: IsoDate;
  /** Resolved from `writtenDates` or `weeks`. */
  dateRanges?: DateRange[];
  /** Resolved from `weeks`. */
  rotationIndexes?: number[];
};

export type TableContent = {
  entries: Entry[];
  /** The rows of the day, with or without classes. */
  slots: (Slot & { isBreak?: boolean })[];
  unusedTexts: string[];
  periodNumberBeforeLunch?: number;
  /** The days that the headings name, which includes those without a class. */
  rotationDayCount?: number;
  /** Resolved from the weeks or rotation days of `entries`. */
  rotation?: Rotation;
};

export function joinParts(parts: readonly CellPart[], role: PartRole): string {
  const matchingParts = parts.filter((part) => part.role === role);
  return role === 'subject'
    ? matchingParts.map(({ text, writtenText }, index) => (index === 0 ? text : writtenText)).join(' ')
    : matchingParts.map(({ text }) => text).join(', ');
}

/** Identifies the day of `entry` and the weeks in which it is held. */
export function getEntryDayKey({ weekday, rotationDay, writtenDates, weeks }: Entry): string {
  return `${weekday} ${rotationDay} ${writtenDates.map(({ text }) => text).join()} ${weeks?.numbers.join()}`;
}

/** Returns 0 when `slots` has a period 0, and otherwise 1. */
export function getFirstPeriodNumber(slots: readonly Slot[]): 0 | 1 {
  return slots.some(({ span }) => span?.first === 0) ? 0 : 1;
}
