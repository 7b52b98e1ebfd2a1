import type { DatedOccurrence } from '@/domain/schedule/next-occurrence';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { findCountdownDate } from '@/domain/schedule/term-status';
import type { Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { Localizer } from '@/domain/text/localizer';
import { describeRotationIndex } from '@/domain/text/rotation-text';
import { describeIdleDay, describeUpcomingDay } from '@/domain/text/status-card';
import { countDaysBetween, type IsoDate } from '@/domain/time/date';
import { getEndMin } from '@/domain/time/minutes';

import { appendTag, getNamingFields } from './entry-text';
import { getShownClass } from './shown-class';
import type { WidgetEntry } from './snapshot-format';

/** The first class of the next school day, and the template of that day. */
type NextClass = DatedOccurrence & { templateIndex: number };

/** Returns an entry that shows `message` wherever a widget would name a class. */
function createNotice(phase: WidgetEntry['phase'], message: string, subtitle: string): WidgetEntry {
  return {
    startMin: 0,
    phase,
    heading: '',
    periodText: '',
    title: message,
    tagText: '',
    subtitle,
    note: '',
    timeText: '',
    dayText: '',
    footer: '',
    inlineText: message,
    spokenText: `${message}.`,
    countdown: null,
    nextTemplateIndex: null,
  };
}

function createCountdownNotice(date: IsoDate, resumeDate: IsoDate, { translate, formatDate }: Localizer): WidgetEntry {
  const dayCount = countDaysBetween(date, resumeDate);
  const headline = translate('widgets.vacation.headline', { dayCount });
  return {
    ...createNotice('vacation', headline, translate('widgets.vacation.subtitle')),
    title: translate('widgets.vacation.title', { dayCount }),
    dayText: formatDate(resumeDate, 'short', date),
    spokenText: translate('widgets.spoken.vacation', { count: dayCount, date: formatDate(resumeDate, 'full', date) }),
  };
}

function createIdleEntry(schedule: Schedule, date: IsoDate, next: NextClass, localizer: Localizer): WidgetEntry {
  const phase = resolveDay(schedule, date).occurrences.length > 0 ? 'done' : 'noClasses';
  const heading = describeIdleDay(schedule, date, phase, localizer);
  const shownClass = getShownClass(next.occurrence, schedule, localizer);
  const name = appendTag(shownClass.subject, shownClass);
  const time = localizer.formatTime(shownClass.startMin);
  const day = describeUpcomingDay(next.date, countDaysBetween(date, next.date), localizer);
  const dayText = day.charAt(0).toUpperCase() + day.slice(1);
  const rotationText = describeRotationIndex(schedule, resolveDay(schedule, next.date).rotationIndex, localizer);
  return {
    startMin: 0,
    phase,
    heading,
    ...getNamingFields(shownClass, localizer),
    timeText: time,
    dayText,
    footer: '',
    inlineText: joinText([dayText, rotationText && `(${rotationText})`, time, name], ' '),
    spokenText: `${heading}. ${localizer.translate('home.status.nextLater', { name, day, time })}.`,
    countdown: null,
    nextTemplateIndex: next.templateIndex,
  };
}

function createAllDayEntry(
  schedule: Schedule,
  date: IsoDate,
  next: NextClass | null,
  localizer: Localizer,
): WidgetEntry {
  const { translate } = localizer;
  const resumeDate = findCountdownDate(schedule, date);
  // A countdown would hide a one-date class, such as an exam, that is tomorrow although school has not started.
  const hasClassBeforeSchool = resumeDate && next && next.date < resumeDate && countDaysBetween(date, next.date) === 1;
  if (resumeDate && !hasClassBeforeSchool) return createCountdownNotice(date, resumeDate, localizer);
  if (next) return createIdleEntry(schedule, date, next, localizer);
  return schedule.sessions.length > 0
    ? createNotice('termOver', translate('common.termOver'), translate('widgets.termOverHint'))
    : createNotice('empty', translate('common.noClassesYet'), translate('widgets.emptyHint'));
}

/** Returns the entry that follows the last class of `date`, or that covers a date without any. */
export function buildClosingEntry(
  schedule: Schedule,
  date: IsoDate,
  next: NextClass | null,
  localizer: Localizer,
): WidgetEntry {
  const startMin = Math.max(0, ...resolveDay(schedule, date).occurrences.map(getEndMin));
  return { ...createAllDayEntry(schedule, date, next, localizer), startMin };
}
