import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { listOccurrences } from '@/domain/schedule/occurrences';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import { getLocalDate, getLocalInstant, type IsoDate } from '@/domain/time/date';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';
import type { Settings } from '@/domain/timetable/settings';

import { compareTimestamps } from './reminder';

/** The classes, at most one per timetable, that start in the same minute and share the reminder at `timestamp`. */
export type ReminderSlot = { date: IsoDate; timestamp: number; sessions: ClassSession[] };

export type SlotQuery = { schedules: Schedule[]; settings: Settings; now: Date };

export function listDaySlots({ schedules, settings, now }: SlotQuery, date: IsoDate): ReminderSlot[] {
  const sessionsByStartMin = new Map<number, ClassSession[]>();
  for (const schedule of schedules) {
    const occurrences = listOccurrences(schedule, date);
    for (const session of settings.reminderScope === 'firstClass' ? occurrences.slice(0, 1) : occurrences) {
      sessionsByStartMin.set(session.startMin, [...(sessionsByStartMin.get(session.startMin) ?? []), session]);
    }
  }
  return [...sessionsByStartMin]
    .map(([startMin, sessions]) => ({
      date,
      sessions,
      timestamp: getLocalInstant(date, startMin - settings.leadMin).getTime(),
    }))
    .filter(({ timestamp }) => timestamp > now.getTime())
    .sort(compareTimestamps);
}

function findNextClassDate(schedules: Schedule[], afterDate: IsoDate): IsoDate | undefined {
  return schedules
    .flatMap((schedule) => findNextOccurrence(schedule, afterDate, MINUTES_PER_DAY)?.date ?? [])
    .sort()[0];
}

/** Returns the slots after `query.now`, soonest first. It adds whole days while `shouldAddDate` returns true. */
export function listSlots(
  query: SlotQuery,
  shouldAddDate: (date: IsoDate, slotCount: number) => boolean,
): ReminderSlot[] {
  const slots: ReminderSlot[] = [];
  let date: IsoDate | undefined = getLocalDate(query.now);
  while (date !== undefined && shouldAddDate(date, slots.length)) {
    slots.push(...listDaySlots(query, date));
    date = findNextClassDate(query.schedules, date);
  }
  return slots;
}
