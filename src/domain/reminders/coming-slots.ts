import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { addDays, countDaysBetween, type IsoDate } from '@/domain/time/date';
import { splitWallClockMinute } from '@/domain/time/wall-clock';

import { listClassSlots } from './class-slots';
import { createSummarySlot, getEveningBefore } from './evening-reminders';
import { MAX_PENDING_COUNT } from './reminder';
import type { ReminderInputs } from './reminder-inputs';
import { listSchoolStartSlots } from './school-starts';
import { compareSlots, type ReminderSlot } from './slot';

/** The widget extension decodes the whole list within its 30 MB. This is a school year of three children. */
const MAX_ENCODED_LENGTH = 900_000;
/** The characters of JSON that surround the title and body of one reminder. */
const ENCODING_OVERHEAD = 130;
/** A few milliseconds of work without a JIT. */
const CLASS_COUNT_PER_STEP = 70;

/** Every delivery that is due before `endMinute`. */
export type ComingSlots = {
  /** The class reminders and summaries, soonest first. */
  slots: ReminderSlot[];
  /** The reminders before a start of school, also those after `endMinute`. */
  startSlots: ReminderSlot[];
  /** A wall-clock minute, or `Infinity` when no class follows `slots`. */
  endMinute: number;
};

type ListOptions = {
  nowMinute: number;
  /** Counts from the first slot, so that a long vacation does not use it up. */
  dayCount: number;
  waitForIdle?: () => Promise<void>;
};

/** Yields, ascending, each date from `fromDate` on which any of `timetables` has a class. */
function* iterateClassDates({ timetables }: ReminderInputs, fromDate: IsoDate): Generator<IsoDate> {
  const nextDates = timetables.map(({ schedule }) => findNextOccurrence(schedule, fromDate)?.date);
  // `sort` moves undefined to the end.
  const getEarliestDate = (): IsoDate | undefined => [...nextDates].sort()[0];
  for (let date = getEarliestDate(); date !== undefined; date = getEarliestDate()) {
    yield date;
    for (const [index, { schedule }] of timetables.entries()) {
      if (nextDates[index] === date) nextDates[index] = findNextOccurrence(schedule, addDays(date, 1))?.date;
    }
  }
}

/** Lists the deliveries after `nowMinute`. It awaits `waitForIdle` between steps, so that taps are handled meanwhile. */
export async function listComingSlots(
  inputs: ReminderInputs,
  { nowMinute, dayCount, waitForIdle }: ListOptions,
): Promise<ComingSlots> {
  const isComing = ({ reminder }: ReminderSlot): boolean => reminder.wallClockMinute > nowMinute;
  const startSlots = listSchoolStartSlots(inputs).filter(isComing);

  function listDaySlots(date: IsoDate): ReminderSlot[] {
    const summarySlot = startSlots.some((slot) => slot.date === date) ? null : createSummarySlot(inputs, date);
    return [...(summarySlot ? [summarySlot] : []), ...listClassSlots(inputs, date)].filter(isComing);
  }

  const slots: ReminderSlot[] = [];
  let endMinute = Infinity;
  let encodedLength = 0;
  let stepClassCount = 0;
  for (const date of iterateClassDates(inputs, splitWallClockMinute(nowMinute).date)) {
    const isFull = encodedLength > MAX_ENCODED_LENGTH && slots.length > MAX_PENDING_COUNT;
    if (isFull || countDaysBetween(slots[0]?.date ?? date, date) >= dayCount) {
      endMinute = getEveningBefore(date);
      break;
    }
    if (stepClassCount >= CLASS_COUNT_PER_STEP) {
      await waitForIdle?.();
      stepClassCount = 0;
    }
    for (const slot of listDaySlots(date)) {
      slots.push(slot);
      encodedLength += ENCODING_OVERHEAD + slot.reminder.title.length + slot.reminder.body.length;
    }
    for (const { schedule } of inputs.timetables) stepClassCount += resolveDay(schedule, date).occurrences.length;
  }
  return { slots: slots.sort(compareSlots), startSlots, endMinute };
}
