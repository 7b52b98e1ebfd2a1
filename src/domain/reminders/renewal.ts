import { MINUTES_PER_DAY } from '@/domain/time/minutes';

import type { ComingSlots } from './coming-slots';
import { MAX_PENDING_COUNT, type Reminder } from './reminder';
import { compareSlots } from './slot';

/** With one renewal a day, at any hour, one comes before the pending plan is wrong. */
const RENEWAL_LEAD_MIN = 2 * MINUTES_PER_DAY;

type ComingReminder = Omit<Reminder, 'repeatsWeekly' | 'lifetimeMin'> & { id: string };

/** What ios/Shared/Reminders/ReminderRenewal.swift needs to replace the pending reminders without the app. */
export type ReminderRenewal = {
  /** A wall-clock minute. Until then the weekly triggers stay, because they continue even if no renewal ever runs. */
  renewFrom: number;
  maxPendingCount: number;
  /** Appended to the body of the last pending reminder when others follow it. */
  tapRequest: string;
  /** Soonest first. */
  reminders: ComingReminder[];
};

export function createRenewal(
  { slots, startSlots, endMinute }: ComingSlots,
  firstWrongMinute: number,
  tapRequest: string,
): ReminderRenewal {
  const reminders = [...slots, ...startSlots.filter(({ reminder }) => reminder.wallClockMinute <= endMinute)]
    .sort(compareSlots)
    .map(({ reminder: { wallClockMinute, title, body, timetableId, isTimeSensitive } }, index) => ({
      id: `${wallClockMinute}-${index}`,
      wallClockMinute,
      title,
      body,
      timetableId,
      isTimeSensitive,
    }));
  if (Number.isFinite(endMinute)) reminders.at(-1)!.body += tapRequest;
  return { renewFrom: firstWrongMinute - RENEWAL_LEAD_MIN, maxPendingCount: MAX_PENDING_COUNT, tapRequest, reminders };
}
