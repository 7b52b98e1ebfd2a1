import { groupByKey } from '@/domain/common/group-by-key';
import { DAYS_PER_WEEK } from '@/domain/time/date';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';

import { createClassSlot } from './class-slots';
import type { Reminder } from './reminder';
import type { ReminderInputs } from './reminder-inputs';
import type { RemindedClass, ReminderSlot } from './slot';

export const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;
/** A reminder repeats when it is the same in this many consecutive weeks. */
const MIN_WEEK_COUNT = 2;

/** `firstWrongMinute` is the first repeat of the trigger that is not among the listed slots. */
type WeeklySlot = ReminderSlot & { firstWrongMinute: number };

type SlotSplit = { weeklySlots: WeeklySlot[]; oneShotSlots: ReminderSlot[] };

function getMinuteOfWeek({ reminder }: ReminderSlot): number {
  return reminder.wallClockMinute % MINUTES_PER_WEEK;
}

function hasSameContent(first: Reminder, second: Reminder): boolean {
  return first.title === second.title && first.body === second.body && first.timetableId === second.timetableId;
}

function isSameClass(first: RemindedClass, second: RemindedClass): boolean {
  return (
    first.timetable.label === second.timetable.label &&
    first.lesson.subject === second.lesson.subject &&
    first.details === second.details
  );
}

/** `series` is ascending and has every slot in the same minute of the week as `slot`. */
function findFirstWrongMinute({ reminder }: ReminderSlot, series: ReminderSlot[]): number {
  let minute = reminder.wallClockMinute;
  for (const other of series) {
    if (other.reminder.wallClockMinute === minute && hasSameContent(other.reminder, reminder))
      minute += MINUTES_PER_WEEK;
  }
  return minute;
}

/** Returns what `weeklySlots`, which repeat in the same minute, do not say of `slot`, or null when they say it all. */
function findRemainder(inputs: ReminderInputs, slot: ReminderSlot, weeklySlots: ReminderSlot[]): ReminderSlot | null {
  if (weeklySlots.some(({ reminder }) => hasSameContent(reminder, slot.reminder))) return null;
  const weeklyClasses = weeklySlots.flatMap(({ classes }) => classes);
  const classes = slot.classes.filter((candidate) => !weeklyClasses.some((other) => isSameClass(candidate, other)));
  if (classes.length === slot.classes.length) return slot;
  return classes.length > 0 ? createClassSlot(inputs, slot.date, classes) : null;
}

/** Returns one slot more than `capacity` when there are more, so that the caller can detect the overflow. */
function listOneShotSlots(
  inputs: ReminderInputs,
  slots: ReminderSlot[],
  weeklySlots: WeeklySlot[],
  capacity: number,
): ReminderSlot[] {
  const weeklySlotsByMinute = groupByKey(weeklySlots, getMinuteOfWeek);
  const oneShotSlots: ReminderSlot[] = [];
  for (const slot of slots) {
    const remainder = findRemainder(inputs, slot, weeklySlotsByMinute.get(getMinuteOfWeek(slot)) ?? []);
    if (remainder) oneShotSlots.push(remainder);
    if (oneShotSlots.length > capacity) break;
  }
  return oneShotSlots;
}

/** Divides `slots` into weekly triggers and one-shots. It uses one-shots only when both do not fit in `capacity`. */
export function splitSlots(
  inputs: ReminderInputs,
  slots: ReminderSlot[],
  nowMinute: number,
  capacity: number,
): SlotSplit {
  const firstWeekSlots = slots.filter(({ reminder }) => reminder.wallClockMinute <= nowMinute + MINUTES_PER_WEEK);
  if (firstWeekSlots.length <= capacity) {
    const seriesByMinute = groupByKey(slots, getMinuteOfWeek);
    const weeklySlots = firstWeekSlots
      .map((slot) => ({
        ...slot,
        firstWrongMinute: findFirstWrongMinute(slot, seriesByMinute.get(getMinuteOfWeek(slot))!),
      }))
      .filter(
        ({ reminder, firstWrongMinute }) =>
          firstWrongMinute >= reminder.wallClockMinute + MIN_WEEK_COUNT * MINUTES_PER_WEEK,
      );
    const oneShotCapacity = capacity - weeklySlots.length;
    const oneShotSlots = listOneShotSlots(inputs, slots, weeklySlots, oneShotCapacity);
    if (oneShotCapacity > 0 || oneShotSlots.length === 0) return { weeklySlots, oneShotSlots };
  }
  return { weeklySlots: [], oneShotSlots: listOneShotSlots(inputs, slots, [], capacity) };
}
