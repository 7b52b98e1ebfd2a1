import type { Occurrence } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import type { IsoDate } from '@/domain/time/date';
import { getEndMin } from '@/domain/time/minutes';

import type { WidgetEntry } from './snapshot-format';

/** The first class of the next school day. `day` is that day's name within a sentence. */
export type NextSchoolDay = { session: Occurrence; day: string; templateIndex: number };

/** Returns an all-day entry that shows `message` wherever a widget would name a class. */
function createMessageEntry(phase: WidgetEntry['phase'], message: string): WidgetEntry {
  return {
    startMin: 0,
    phase,
    doneCount: 0,
    heading: '',
    periodText: '',
    title: message,
    subtitle: '',
    headline: message,
    timeText: '',
    dayText: '',
    footer: '',
    progressText: '',
    inlineText: message,
    spokenText: `${message}.`,
    countdown: null,
    nextTemplateIndex: null,
  };
}

export function buildEmptyEntry({ translate }: Localizer): WidgetEntry {
  return { ...createMessageEntry('empty', translate('common.noClassesYet')), subtitle: translate('widgets.emptyHint') };
}

export function buildVacationEntry(
  resumeDate: IsoDate,
  dayCount: number,
  { translate, formatDate }: Localizer,
): WidgetEntry {
  return {
    ...createMessageEntry('vacation', translate('widgets.vacation.headline', { dayCount })),
    heading: translate('widgets.vacation.heading'),
    title: translate('widgets.vacation.title', { dayCount }),
    subtitle: translate('widgets.vacation.subtitle'),
    dayText: formatDate(resumeDate, 'short'),
    spokenText: translate('widgets.spoken.vacation', { count: dayCount, date: formatDate(resumeDate, 'full') }),
  };
}

function describeNextSchoolDay(
  { session, day, templateIndex }: NextSchoolDay,
  { translate, formatTime }: Localizer,
): Partial<WidgetEntry> {
  const time = formatTime(session.startMin);
  const dayText = day.charAt(0).toUpperCase() + day.slice(1);
  return {
    title: session.subject,
    subtitle: session.location,
    headline: joinText([session.subject, session.location]),
    timeText: time,
    dayText,
    inlineText: `${dayText} ${time} ${session.subject}`,
    spokenText: `${translate('home.status.nextLater', { name: session.subject, day, time })}.`,
    nextTemplateIndex: templateIndex,
  };
}

/** Returns the entry that follows the last of one day's `sessions`, or that covers a day without any. */
export function buildIdleEntry(
  sessions: Occurrence[],
  heading: string,
  next: NextSchoolDay | null,
  localizer: Localizer,
): WidgetEntry {
  const lastSession = sessions.at(-1);
  const entry = {
    ...createMessageEntry(lastSession ? 'done' : 'noClasses', localizer.translate('home.status.nothingAhead')),
    ...(next && describeNextSchoolDay(next, localizer)),
  };
  return {
    ...entry,
    startMin: lastSession ? getEndMin(lastSession) : 0,
    doneCount: sessions.length,
    heading,
    progressText: heading,
    spokenText: `${heading}. ${entry.spokenText}`,
  };
}
