import { groupByKey } from '@/domain/common/group-by-key';
import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import type { Occurrence } from '@/domain/schedule/types';
import { getLocalDate, getLocalInstant, type IsoDate } from '@/domain/time/date';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';
import type { Timetable } from '@/domain/timetable/app-data';
import type { Settings } from '@/domain/timetable/settings';

export type LabelledOccurrence = Occurrence & { label: string | null };

export type ReminderSlot = { timestamp: number; occurrences: LabelledOccurrence[] };

export type SlotQuery = { timetables: Timetable[]; settings: Settings; now: Date };

function listDaySlots({ timetables, settings, now }: SlotQuery, date: IsoDate): ReminderSlot[] {
  const dayOccurrences = timetables.flatMap(({ schedule, label }) =>
    resolveDay(schedule, date)
      .occurrences.slice(0, settings.reminderScope === 'firstClass' ? 1 : undefined)
      .map((occurrence) => ({ ...occurrence, label })),
  );
  return [...groupByKey(dayOccurrences, ({ startMin }) => startMin)]
    .map(([startMin, occurrences]) => ({
      occurrences,
      timestamp: getLocalInstant(date, startMin - settings.leadMin).getTime(),
    }))
    .filter(({ timestamp }) => timestamp > now.getTime());
}

export function listSlots(query: SlotQuery, count: number): ReminderSlot[] {
  const slots: ReminderSlot[] = [];
  let date: IsoDate | undefined = getLocalDate(query.now);
  while (date !== undefined && slots.length < count) {
    const afterDate: IsoDate = date;
    slots.push(...listDaySlots(query, date));
    date = query.timetables
      .flatMap(({ schedule }) => findNextOccurrence(schedule, afterDate, MINUTES_PER_DAY)?.date ?? [])
      .sort()[0];
  }
  return slots;
}
