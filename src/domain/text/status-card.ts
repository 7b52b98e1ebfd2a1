import { getDayStatus } from '@/domain/schedule/day-status';
import { type DatedOccurrence, findNextOccurrence } from '@/domain/schedule/next-occurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { isTermOver } from '@/domain/schedule/term-status';
import type { Occurrence, PeriodTimes, Schedule } from '@/domain/schedule/types';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getLocalDate, getWeekday, type IsoDate } from '@/domain/time/date';
import { createTimeRange, getEndMin, getMinuteOfDay, MINUTES_PER_HOUR, type TimeRange } from '@/domain/time/minutes';

import { joinText } from './join-text';
import type { Localizer } from './localizer';

/** A longer gap between two classes is free time, not a break. */
const MAX_BREAK_DURATION_MIN = 90;

export type StatusCardContent = {
  /** The date of the class that the card names, or else today. */
  date: IsoDate;
  title: string;
  description: string;
  /** The colour of the class that the card names. */
  color: string | null;
  /** `progress` is the elapsed fraction of the countdown, from 0 to 1. */
  countdown: { remainingText: string; deadlineText: string; progress: number } | null;
};

type ClassStatus = Omit<StatusCardContent, 'date'>;

function describeTest({ isTest }: Occurrence, { translate }: Localizer): string | null {
  return isTest ? translate('week.tags.test') : null;
}

/** Returns `Math · Room 3 · Test`, with `separator` between the parts. */
function describeClass(occurrence: Occurrence, localizer: Localizer, separator?: string): string {
  return joinText([occurrence.subject, occurrence.location, describeTest(occurrence, localizer)], separator);
}

function describeCurrentClass(
  current: Occurrence,
  next: Occurrence | undefined,
  minute: number,
  localizer: Localizer,
): ClassStatus {
  const { translate, formatTime, formatDuration } = localizer;
  const endMin = getEndMin(current);
  return {
    title: describeClass(current, localizer),
    description: next
      ? translate('home.status.nextToday', {
          name: describeClass(next, localizer, ', '),
          time: formatTime(next.startMin),
        })
      : translate('home.status.lastClass'),
    color: current.color,
    countdown: {
      remainingText: translate('home.status.timeLeft', { duration: formatDuration(endMin - minute) }),
      deadlineText: translate('home.status.ends', { time: formatTime(endMin) }),
      progress: (minute - current.startMin) / current.durationMin,
    },
  };
}

/** Returns the minute at which the countdown bar to `next` starts. Before the first class it covers the last hour. */
export function getWaitStartMin(previous: TimeRange | undefined, next: TimeRange): number {
  return previous ? getEndMin(previous) : next.startMin - MINUTES_PER_HOUR;
}

function describeGap(gap: TimeRange, periods: PeriodTimes, { translate }: Localizer): string {
  const freePeriods = periods.filter(
    (period) => period && gap.startMin <= period.startMin && getEndMin(period) <= getEndMin(gap),
  );
  if (freePeriods.length > 0) return translate('home.status.freePeriods', { count: freePeriods.length });
  return translate(gap.durationMin > MAX_BREAK_DURATION_MIN ? 'home.status.freeTime' : 'home.status.break');
}

function describeUpcomingClass(
  previous: Occurrence | undefined,
  next: Occurrence,
  periods: PeriodTimes,
  minute: number,
  localizer: Localizer,
): ClassStatus {
  const { translate, formatTime, formatDuration } = localizer;
  const waitStartMin = getWaitStartMin(previous, next);
  return {
    title: describeClass(next, localizer),
    description: previous
      ? describeGap(createTimeRange(waitStartMin, next.startMin), periods, localizer)
      : translate('home.status.firstClass'),
    color: next.color,
    countdown: {
      remainingText: translate('home.status.timeUntil', { duration: formatDuration(next.startMin - minute) }),
      deadlineText: translate('home.status.starts', { time: formatTime(next.startMin) }),
      progress: Math.max(0, (minute - waitStartMin) / (next.startMin - waitStartMin)),
    },
  };
}

/** Names `date`, which is `dayCount` days ahead: `tomorrow`, `Monday`, or from a week ahead `Mon 22 March`. */
export function describeUpcomingDay(date: IsoDate, dayCount: number, localizer: Localizer): string {
  if (dayCount === 1) return localizer.translate('home.status.tomorrow');
  return dayCount < DAYS_PER_WEEK
    ? localizer.formatWeekday(getWeekday(date), 'long')
    : localizer.formatDate(date, 'short', addDays(date, -dayCount));
}

/** Returns the reason why no class remains on `date`. */
export function describeIdleDay(
  schedule: Schedule,
  date: IsoDate,
  phase: 'done' | 'noClasses',
  localizer: Localizer,
): string {
  if (phase === 'done') return localizer.translate('home.status.done');
  if (isTermOver(schedule, date)) return localizer.translate('common.termOver');
  const { closure } = resolveDay(schedule, date);
  return closure?.name || localizer.translate(closure ? 'home.status.dayOff' : 'home.status.noClasses');
}

function describeLaterClass(next: DatedOccurrence | null, today: IsoDate, localizer: Localizer): string {
  if (!next) return localizer.translate('home.status.nothingAhead');
  return localizer.translate('home.status.nextLater', {
    name: joinText([next.occurrence.subject, describeTest(next.occurrence, localizer)]),
    day: describeUpcomingDay(next.date, countDaysBetween(today, next.date), localizer),
    time: localizer.formatTime(next.occurrence.startMin),
  });
}

/** Returns what the card above the home grid shows at `now`. */
export function buildStatusCard(schedule: Schedule, now: Date, localizer: Localizer): StatusCardContent {
  const today = getLocalDate(now);
  const minute = getMinuteOfDay(now);
  const { occurrences, periods } = resolveDay(schedule, today);
  const status = getDayStatus(occurrences, minute);
  switch (status.phase) {
    case 'inClass':
      return { date: today, ...describeCurrentClass(status.current, status.next, minute, localizer) };
    case 'beforeSchool':
      return { date: today, ...describeUpcomingClass(undefined, status.next, periods, minute, localizer) };
    case 'betweenClasses':
      return { date: today, ...describeUpcomingClass(status.previous, status.next, periods, minute, localizer) };
    case 'done':
    case 'noClasses': {
      const next = findNextOccurrence(schedule, today, minute);
      return {
        date: next?.date ?? today,
        title: describeIdleDay(schedule, today, status.phase, localizer),
        description: describeLaterClass(next, today, localizer),
        color: next?.occurrence.color ?? null,
        countdown: null,
      };
    }
  }
}
