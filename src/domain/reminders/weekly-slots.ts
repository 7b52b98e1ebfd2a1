import type { ClassSession } from '@/domain/schedule/types';
import { addDays, DAYS_PER_WEEK, getLocalDate, getLocalInstant, type IsoDate } from '@/domain/time/date';
import { getMinuteOfDay } from '@/domain/time/minutes';

import { compareTimestamps } from './reminder';
import { listDaySlots, listSlots, type ReminderSlot, type SlotQuery } from './slots';

/** A slot repeats when it is the same in both weeks of this window. */
export const COMPARED_DAY_COUNT = 2 * DAYS_PER_WEEK;

/** Sessions with equal keys raise the same reminder, such as one class entered in both week A and week B. */
function getSessionKey({ timetableId, weekday, startMin, subject, location }: ClassSession): string {
  return JSON.stringify([timetableId, weekday, startMin, subject, location]);
}

function getSlotKey(date: IsoDate, sessions: ClassSession[]): string {
  return date + sessions.map(getSessionKey).join();
}

/** Returns the slots of the next 7 days. It stops early once they exceed `capacity`. */
function listFirstWeekSlots(query: SlotQuery, capacity: number): ReminderSlot[] {
  const endDate = addDays(getLocalDate(query.now), DAYS_PER_WEEK);
  const endTimestamp = getLocalInstant(endDate, getMinuteOfDay(query.now)).getTime();
  // A class just after midnight has its reminder on the previous day.
  const slots = listSlots(query, (date, slotCount) => date <= addDays(endDate, 1) && slotCount <= capacity);
  return slots.filter(({ timestamp }) => timestamp <= endTimestamp);
}

/** Returns those of `slots` that are the same one week later. */
function filterWeeklySlots(query: SlotQuery, slots: ReminderSlot[]): ReminderSlot[] {
  const laterDates = new Set(slots.map(({ date }) => addDays(date, DAYS_PER_WEEK)));
  const laterSlots = [...laterDates].flatMap((date) => listDaySlots(query, date));
  const laterKeys = new Set(laterSlots.map(({ date, sessions }) => getSlotKey(date, sessions)));
  return slots.filter(({ date, sessions }) => laterKeys.has(getSlotKey(addDays(date, DAYS_PER_WEEK), sessions)));
}

/** Returns `query` without the weekly sessions and, for `firstClass`, without the later sessions of their weekdays. */
function excludeWeeklySessions(query: SlotQuery, isWeekly: (session: ClassSession) => boolean): SlotQuery {
  const schedules = query.schedules.map((schedule) => {
    const weeklySessions = schedule.sessions.filter(isWeekly);
    const isCovered = (session: ClassSession): boolean =>
      query.settings.reminderScope === 'firstClass'
        ? weeklySessions.some(({ weekday, startMin }) => weekday === session.weekday && startMin <= session.startMin)
        : weeklySessions.includes(session);
    return { ...schedule, sessions: schedule.sessions.filter((session) => !isCovered(session)) };
  });
  return { ...query, schedules };
}

/** Returns one slot more than `capacity` when there are more, so that the caller can detect the overflow. */
function listOneShotSlots(query: SlotQuery, weeklySlots: ReminderSlot[], capacity: number): ReminderSlot[] {
  const weeklyKeys = new Set(weeklySlots.flatMap(({ sessions }) => sessions.map(getSessionKey)));
  const isWeekly = (session: ClassSession): boolean => weeklyKeys.size > 0 && weeklyKeys.has(getSessionKey(session));
  const slots = listSlots(excludeWeeklySessions(query, isWeekly), (_date, slotCount) => slotCount <= capacity);
  if (query.settings.reminderScope === 'everyClass') return slots.slice(0, capacity + 1);

  // On a date that skips a weekly first class, a later session is first, and `slots` lacks it.
  const weeklySessions = query.schedules.flatMap(({ sessions }) => sessions.filter(isWeekly));
  const skippedDates = new Set(weeklySessions.flatMap(({ excludedDates }) => excludedDates));
  const skippedDateSlots = [...skippedDates]
    .flatMap((date) => listDaySlots(query, date))
    .map((slot) => ({ ...slot, sessions: slot.sessions.filter((session) => !isWeekly(session)) }))
    .filter(({ sessions }) => sessions.length > 0);
  const otherSlots = slots.filter(({ date }) => !skippedDates.has(date));
  return [...otherSlots, ...skippedDateSlots].sort(compareTimestamps).slice(0, capacity + 1);
}

/** Divides the slots into weekly triggers and one-shots. It uses one-shots only when both do not fit in `capacity`. */
export function splitSlots(
  query: SlotQuery,
  capacity: number,
): { weeklySlots: ReminderSlot[]; oneShotSlots: ReminderSlot[] } {
  const firstWeekSlots = listFirstWeekSlots(query, capacity);
  if (firstWeekSlots.length <= capacity) {
    const weeklySlots = filterWeeklySlots(query, firstWeekSlots);
    const oneShotCapacity = capacity - weeklySlots.length;
    const oneShotSlots = listOneShotSlots(query, weeklySlots, oneShotCapacity);
    if (oneShotCapacity > 0 || oneShotSlots.length === 0) return { weeklySlots, oneShotSlots };
  }
  return { weeklySlots: [], oneShotSlots: listOneShotSlots(query, [], capacity) };
}
