import { type DayStatus, getDayStatus } from '@/domain/schedule/day-status';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { getWaitStartMin } from '@/domain/text/status-card';
import { getEndMin } from '@/domain/time/minutes';

import { appendTag, getNamingFields } from './entry-text';
import type { ShownClass } from './shown-class';
import type { WidgetCountdown, WidgetEntry } from './snapshot-format';

type ActiveStatus = Exclude<DayStatus<ShownClass>, { phase: 'done' | 'noClasses' }>;
type PhaseFields = Pick<WidgetEntry, 'heading' | 'timeText' | 'inlineText' | 'spokenText' | 'countdown'>;

/** Everything that an entry is built from. `following` is the class after the one that the entry names. */
export type EntrySource = { startMin: number; status: ActiveStatus; following: ShownClass | undefined };

const TIMER_PLACEHOLDER = '<timer>';

/** `phrase` contains `TIMER_PLACEHOLDER` where the system draws the running timer. */
function createCountdown(startMin: number, endMin: number, phrase: string): WidgetCountdown {
  const [prefix = '', suffix = ''] = phrase.split(TIMER_PLACEHOLDER);
  return { startMin, endMin, prefix, suffix };
}

/** `Math 12:00, Room 3`. */
function describeInline(shownClass: ShownClass, { formatTime }: Localizer): string {
  const { subject, startMin, location } = shownClass;
  return appendTag(joinText([`${subject} ${formatTime(startMin)}`, location], ', '), shownClass);
}

/** `12:00 Math · Room 3`. */
function describeInFooter(shownClass: ShownClass, { formatTime }: Localizer): string {
  const { subject, startMin, location } = shownClass;
  return appendTag(joinText([`${formatTime(startMin)} ${subject}`, location]), shownClass);
}

function getSpokenName(shownClass: ShownClass): string {
  return appendTag(joinText([shownClass.subject, shownClass.location], ', '), shownClass);
}

function describeCurrentClass(current: ShownClass, next: ShownClass | undefined, localizer: Localizer): PhaseFields {
  const { translate, formatTime } = localizer;
  const endMin = getEndMin(current);
  const time = formatTime(endMin);
  const timeText = translate('home.status.ends', { time });
  const phrase = translate('home.status.timeLeft', { duration: TIMER_PLACEHOLDER });
  return {
    heading: translate('widgets.status.current'),
    timeText,
    inlineText: next ? describeInline(next, localizer) : appendTag(`${current.subject} ${timeText}`, current),
    spokenText: translate('widgets.spoken.inClass', { name: getSpokenName(current), time }),
    countdown: createCountdown(current.startMin, endMin, phrase),
  };
}

function describeUpcomingClass(previous: ShownClass | undefined, next: ShownClass, localizer: Localizer): PhaseFields {
  const { translate, formatTime } = localizer;
  const time = formatTime(next.startMin);
  const phrase = translate('home.status.timeUntil', { duration: TIMER_PLACEHOLDER });
  return {
    heading: translate(previous ? 'widgets.status.next' : 'widgets.firstClass'),
    timeText: translate('home.status.starts', { time }),
    inlineText: describeInline(next, localizer),
    spokenText: translate('widgets.spoken.waiting', { name: getSpokenName(next), time }),
    countdown: createCountdown(getWaitStartMin(previous, next), next.startMin, phrase),
  };
}

export function buildEntry({ startMin, status, following }: EntrySource, localizer: Localizer): WidgetEntry {
  const isInClass = status.phase === 'inClass';
  return {
    startMin,
    phase: status.phase,
    ...getNamingFields(isInClass ? status.current : status.next, localizer),
    ...(isInClass
      ? describeCurrentClass(status.current, following, localizer)
      : describeUpcomingClass(status.phase === 'betweenClasses' ? status.previous : undefined, status.next, localizer)),
    dayText: '',
    footer: following ? describeInFooter(following, localizer) : localizer.translate('home.status.lastClass'),
    nextTemplateIndex: null,
  };
}

/** Returns a source for midnight and for each start and end of `classes`, except for the last end. */
export function listEntrySources(classes: ShownClass[]): EntrySource[] {
  const boundaries = new Set([0, ...classes.flatMap((shownClass) => [shownClass.startMin, getEndMin(shownClass)])]);
  return [...boundaries]
    .sort((first, second) => first - second)
    .flatMap((minute) => {
      const status = getDayStatus(classes, minute);
      if (status.phase === 'done' || status.phase === 'noClasses') return [];
      const following = status.phase === 'inClass' ? status.next : classes[classes.indexOf(status.next) + 1];
      return { startMin: minute, status, following };
    });
}
