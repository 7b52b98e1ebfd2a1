import { getDayStatus } from '@/domain/schedule/day-status';
import { findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import type { Schedule } from '@/domain/schedule/types';
import type { Localizer } from '@/domain/text/localizer';
import { addDays, DAYS_PER_WEEK, type IsoDate, listDates } from '@/domain/time/date';
import { getEndMin, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time/minutes';

import { createBuildContext } from './build-context';
import type { WidgetCountdown, WidgetTimetable } from './snapshot-format';
import { createTimetableBuilder, type TimetableSource } from './timetable-builder';

const SAMPLE_PHASES = ['beforeSchool', 'inClass', 'betweenClasses', 'done', 'noClasses'] as const;
const SAMPLE_LEAD_MIN = 30;
const NOON_MIN = 12 * MINUTES_PER_HOUR;

/** A time at which the widgets are in `phase`. */
export type SampleTime = { phase: (typeof SAMPLE_PHASES)[number]; date: IsoDate; minute: number };

/** A still of the timer that the system runs in a placed widget. `progress` is the elapsed fraction, from 0 to 1. */
export type TimerStill = { digits: string; phrase: string; progress: number };

export function createTimerStill({ startMin, endMin, prefix, suffix }: WidgetCountdown, minute: number): TimerStill {
  const hours = Math.floor((endMin - minute) / MINUTES_PER_HOUR);
  const minutes = String((endMin - minute) % MINUTES_PER_HOUR);
  const digits = hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:00` : `${minutes}:00`;
  return { digits, phrase: prefix + digits + suffix, progress: Math.max(0, (minute - startMin) / (endMin - startMin)) };
}

function listDayTimes(schedule: Schedule, date: IsoDate): SampleTime[] {
  const { occurrences } = resolveDay(schedule, date);
  const minutes = occurrences.flatMap((occurrence) => [
    occurrence.startMin - SAMPLE_LEAD_MIN,
    occurrence.startMin + Math.floor(occurrence.durationMin / 2),
    getEndMin(occurrence),
  ]);
  return [...minutes, NOON_MIN]
    .filter((minute) => minute >= 0 && minute < MINUTES_PER_DAY)
    .map((minute) => ({ phase: getDayStatus(occurrences, minute).phase, date, minute }));
}

/** Returns a time for each phase that occurs within a week of the first class from `today`. */
export function listSampleTimes(schedule: Schedule, today: IsoDate): SampleTime[] {
  const startDate = findNextOccurrence(schedule, today)?.date;
  if (!startDate) return [];
  const dates = listDates({ startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) });
  const times = dates.flatMap((date) => listDayTimes(schedule, date));
  return SAMPLE_PHASES.flatMap((phase) => times.find((time) => time.phase === phase) ?? []);
}

/** Returns a timetable that covers `date` alone, at day index 0. */
export function buildSingleDayTimetable(source: TimetableSource, date: IsoDate, localizer: Localizer): WidgetTimetable {
  const builder = createTimetableBuilder(source, createBuildContext(date, 1, localizer));
  builder.runStep();
  return builder.getTimetable();
}
