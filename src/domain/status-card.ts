import { countDaysBetween, DAYS_PER_WEEK, getLocalDate, isDateInRanges, type IsoDate } from './date';
import { getDayStatus } from './day-status';
import type { Localizer } from './localizer';
import { findNextOccurrence, listOccurrences, type Occurrence } from './occurrences';
import type { Schedule } from './schedule';
import type { ClassSession } from './schemas';
import { joinText } from './session-text';
import { getEndMin, getMinuteOfDay, MINUTES_PER_HOUR } from './time';

export type StatusCardContent = {
  title: string;
  description: string;
  /** The colour of the class that the card names. */
  color: string | null;
  /** `progress` is the elapsed fraction of the countdown, from 0 to 1. */
  countdown: { remainingText: string; deadlineText: string; progress: number } | null;
};

function describeCurrentClass(
  current: ClassSession,
  next: ClassSession | undefined,
  minute: number,
  { translate, formatTime, formatDuration }: Localizer,
): StatusCardContent {
  const endMin = getEndMin(current);
  return {
    title: joinText([current.subject, current.location]),
    description: next
      ? translate('home.status.nextToday', {
          name: joinText([next.subject, next.location], ', '),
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

/** Before the first class, the countdown bar covers the last hour. */
function describeUpcomingClass(
  previous: ClassSession | undefined,
  next: ClassSession,
  minute: number,
  { translate, formatTime, formatDuration }: Localizer,
): StatusCardContent {
  const waitStartMin = previous ? getEndMin(previous) : next.startMin - MINUTES_PER_HOUR;
  return {
    title: joinText([next.subject, next.location]),
    description: translate(previous ? 'home.status.break' : 'home.status.firstClass'),
    color: next.color,
    countdown: {
      remainingText: translate('home.status.timeUntil', { duration: formatDuration(next.startMin - minute) }),
      deadlineText: translate('home.status.starts', { time: formatTime(next.startMin) }),
      progress: Math.max(0, (minute - waitStartMin) / (next.startMin - waitStartMin)),
    },
  };
}

function describeDay({ date, session }: Occurrence, today: IsoDate, localizer: Localizer): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 1) return localizer.translate('home.status.tomorrow');
  return dayCount < DAYS_PER_WEEK
    ? localizer.formatWeekday(session.weekday, 'long')
    : localizer.formatDate(date, 'short');
}

function describeLaterClass(next: Occurrence | null, today: IsoDate, localizer: Localizer): string {
  if (!next) return localizer.translate('home.status.nothingAhead');
  return localizer.translate('home.status.nextLater', {
    name: next.session.subject,
    day: describeDay(next, today, localizer),
    time: localizer.formatTime(next.session.startMin),
  });
}

/** Returns what the card above the home grid shows at `now`. */
export function buildStatusCard(schedule: Schedule, now: Date, localizer: Localizer): StatusCardContent {
  const today = getLocalDate(now);
  const minute = getMinuteOfDay(now);
  const status = getDayStatus(listOccurrences(schedule, today), minute);
  switch (status.phase) {
    case 'inClass':
      return describeCurrentClass(status.current, status.next, minute, localizer);
    case 'beforeSchool':
      return describeUpcomingClass(undefined, status.next, minute, localizer);
    case 'betweenClasses':
      return describeUpcomingClass(status.previous, status.next, minute, localizer);
    case 'done':
    case 'noClasses': {
      const next = findNextOccurrence(schedule, today, minute);
      const titleKey = isDateInRanges(today, schedule.excludedDateRanges) ? 'dayOff' : status.phase;
      return {
        title: localizer.translate(`home.status.${titleKey}`),
        description: describeLaterClass(next, today, localizer),
        color: next?.session.color ?? null,
        countdown: null,
      };
    }
  }
}
