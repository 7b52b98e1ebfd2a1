import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { listOccurrences } from '@/domain/schedule/occurrences';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { addDays, type DateRange, getLocalDate, getLocalInstant, getWeekday, type IsoDate } from '@/domain/time/date';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time/minutes';

import type { Reminder, ReminderText } from './reminder';
import type { ReminderSlot, SlotQuery } from './slots';
import { COMPARED_DAY_COUNT } from './weekly-slots';

const EVENING_MINUTE = 19 * MINUTES_PER_HOUR;

type DatedEntry = { date: IsoDate; label: string | null };

export function getEveningBefore(date: IsoDate): Date {
  return getLocalInstant(addDays(date, -1), EVENING_MINUTE);
}

/** Returns one reminder on the evening before each date of `entries`, with the labels of that date. */
function createEveningReminders(entries: DatedEntry[], { title, body }: ReminderText): Reminder[] {
  return [...new Set(entries.map(({ date }) => date))].map((date) => {
    const labels = entries.filter((entry) => entry.date === date).map(({ label }) => label);
    const timestamp = getEveningBefore(date).getTime();
    return { title, body: joinText([joinText(labels, ', '), body]), timestamp, repeatsWeekly: false };
  });
}

export function listVacationReminders({ schedules, now }: SlotQuery, { translate }: Localizer): Reminder[] {
  const entries = schedules.flatMap(({ vacation, timetable }) =>
    vacation ? { date: vacation.resumeDate, label: timetable.label } : [],
  );
  const text = { title: translate('reminders.vacationEnd.title'), body: translate('reminders.vacationEnd.body') };
  return createEveningReminders(entries, text).filter(({ timestamp }) => timestamp > now.getTime());
}

function findFirstClassWeekday(range: DateRange, fromDate: IsoDate, sessions: ClassSession[]): IsoDate | null {
  for (
    let date = range.startDate > fromDate ? range.startDate : fromDate;
    date <= range.endDate;
    date = addDays(date, 1)
  ) {
    const weekday = getWeekday(date);
    if (sessions.some((session) => session.weekday === weekday)) return date;
  }
  return null;
}

/** Returns, for each run of dates without classes from `fromDate`, the first on which `weeklySessions` would remind. */
function listBreakStartDates(schedule: Schedule, weeklySessions: ClassSession[], fromDate: IsoDate): IsoDate[] {
  // A calendar file records a holiday as a skipped occurrence of each class.
  const skippedDates = [...new Set(weeklySessions.flatMap(({ excludedDates }) => excludedDates))];
  const dates = [...schedule.excludedDateRanges, ...skippedDates.map((date) => ({ startDate: date, endDate: date }))]
    .flatMap((range) => findFirstClassWeekday(range, fromDate, weeklySessions) ?? [])
    .sort();

  const startDates: IsoDate[] = [];
  let resumeDate: IsoDate | undefined = fromDate;
  for (const date of dates) {
    if (resumeDate === undefined || date < resumeDate || listOccurrences(schedule, date).length > 0) continue;
    startDates.push(date);
    resumeDate = findNextOccurrence(schedule, date, MINUTES_PER_DAY)?.date;
  }
  return startDates;
}

/** Returns a notice before each break that is too distant to have stopped `weeklySlots` from repeating. */
export function listDayOffNotices(query: SlotQuery, weeklySlots: ReminderSlot[], { translate }: Localizer): Reminder[] {
  const fromDate = addDays(getLocalDate(query.now), COMPARED_DAY_COUNT);
  const weeklySessions = weeklySlots.flatMap(({ sessions }) => sessions);
  const entries = query.schedules.flatMap((schedule) => {
    const { id, label } = schedule.timetable;
    const sessions = weeklySessions.filter(({ timetableId }) => timetableId === id);
    return sessions.length > 0
      ? listBreakStartDates(schedule, sessions, fromDate).map((date) => ({ date, label }))
      : [];
  });
  const text = { title: translate('reminders.dayOff.title'), body: translate('reminders.dayOff.body') };
  return createEveningReminders(entries, text);
}
