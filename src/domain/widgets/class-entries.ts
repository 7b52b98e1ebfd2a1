import { type DayStatus, getDayStatus } from '@/domain/schedule/day-status';
import type { Occurrence } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { getWaitStartMin } from '@/domain/text/status-card';
import { getEndMin } from '@/domain/time/minutes';

import type { WidgetCountdown, WidgetEntry } from './snapshot-format';

type ActiveStatus = Exclude<DayStatus<Occurrence>, { phase: 'done' | 'noClasses' }>;
type PhaseFields = Pick<WidgetEntry, 'heading' | 'timeText' | 'inlineText' | 'spokenText' | 'countdown'>;

const TIMER_PLACEHOLDER = '<timer>';

/** `phrase` contains `TIMER_PLACEHOLDER` where the system draws the running timer. */
function createCountdown(startMin: number, endMin: number, phrase: string): WidgetCountdown {
  const [prefix = '', suffix = ''] = phrase.split(TIMER_PLACEHOLDER);
  return { startMin, endMin, prefix, suffix };
}

/** `Math 12:00, Room 3`. */
function describeInline({ subject, startMin, location }: Occurrence, { formatTime }: Localizer): string {
  return joinText([`${subject} ${formatTime(startMin)}`, location], ', ');
}

function describeCurrentClass(current: Occurrence, next: Occurrence | undefined, localizer: Localizer): PhaseFields {
  const { translate, formatTime } = localizer;
  const endMin = getEndMin(current);
  const time = formatTime(endMin);
  const timeText = translate('home.status.ends', { time });
  return {
    heading: translate('widgets.status.current'),
    timeText,
    inlineText: next ? describeInline(next, localizer) : `${current.subject} ${timeText}`,
    spokenText: translate('widgets.spoken.inClass', {
      name: joinText([current.subject, current.location], ', '),
      time,
    }),
    countdown: createCountdown(
      current.startMin,
      endMin,
      translate('home.status.timeLeft', { duration: TIMER_PLACEHOLDER }),
    ),
  };
}

function describeUpcomingClass(previous: Occurrence | undefined, next: Occurrence, localizer: Localizer): PhaseFields {
  const { translate, formatTime } = localizer;
  const time = formatTime(next.startMin);
  const phrase = translate('home.status.timeUntil', { duration: TIMER_PLACEHOLDER });
  return {
    heading: translate(previous ? 'widgets.status.next' : 'widgets.firstClass'),
    timeText: translate('home.status.starts', { time }),
    inlineText: describeInline(next, localizer),
    spokenText: translate('widgets.spoken.waiting', { name: joinText([next.subject, next.location], ', '), time }),
    countdown: createCountdown(getWaitStartMin(previous, next), next.startMin, phrase),
  };
}

function buildEntry(
  startMin: number,
  status: ActiveStatus,
  sessions: Occurrence[],
  firstPeriodNumber: number,
  localizer: Localizer,
): WidgetEntry {
  const { translate, formatTime } = localizer;
  const session = status.phase === 'inClass' ? status.current : status.next;
  const doneCount = sessions.indexOf(session);
  const followingSession = sessions[doneCount + 1];
  const phaseFields =
    status.phase === 'inClass'
      ? describeCurrentClass(session, followingSession, localizer)
      : describeUpcomingClass(sessions[doneCount - 1], session, localizer);
  const doneText = doneCount > 0 ? translate('widgets.doneCount', { doneCount }) : null;
  const dayEndText = translate('home.status.ends', { time: formatTime(getEndMin(sessions.at(-1)!)) });
  return {
    startMin,
    phase: status.phase,
    doneCount,
    periodText: session.periodSpan
      ? translate('common.period', { number: session.periodSpan.firstIndex + firstPeriodNumber })
      : '',
    title: session.subject,
    subtitle: session.location,
    headline: joinText([session.subject, session.location]),
    dayText: '',
    footer: followingSession
      ? joinText([`${formatTime(followingSession.startMin)} ${followingSession.subject}`, followingSession.location])
      : translate('home.status.lastClass'),
    progressText: status.phase === 'beforeSchool' ? phaseFields.timeText : joinText([doneText, dayEndText]),
    nextTemplateIndex: null,
    ...phaseFields,
  };
}

/** Returns an entry for midnight and for each class boundary before the end of the last class in `sessions`. */
export function listClassEntries(
  sessions: Occurrence[],
  firstPeriodNumber: number,
  localizer: Localizer,
): WidgetEntry[] {
  const boundaries = new Set([0, ...sessions.flatMap((session) => [session.startMin, getEndMin(session)])]);
  return [...boundaries].flatMap((minute) => {
    const status = getDayStatus(sessions, minute);
    if (status.phase === 'done' || status.phase === 'noClasses') return [];
    return buildEntry(minute, status, sessions, firstPeriodNumber, localizer);
  });
}
