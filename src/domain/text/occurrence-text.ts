import type { Occurrence } from '@/domain/schedule/types';

import { joinDifferingParts, joinText } from './join-text';
import type { Localizer } from './localizer';

/** Returns the words for what sets this date of a class apart, such as `Test` and `Changed`. */
export function listOccurrenceTags({ status, isTest }: Occurrence, { translate }: Localizer): string[] {
  if (status === 'cancelled' || status === 'suspended') return [translate(`week.tags.${status}`)];
  return [
    ...(isTest ? [translate('week.tags.test')] : []),
    ...(status === 'usual' ? [] : [translate(`week.tags.${status}`)]),
  ];
}

/** Returns the accessible name of a class block: `Math, Monday 09:00–09:50, Room 3, Test`. */
export function describeOccurrence(occurrence: Occurrence, dayName: string, localizer: Localizer): string {
  const { subject, location, dateNote } = occurrence;
  const time = joinText([dayName, localizer.formatTimeRange(occurrence)], ' ');
  return joinText([subject, time, location, ...listOccurrenceTags(occurrence, localizer), dateNote], ', ');
}

/** Returns the usual details that a changed occurrence replaces, such as `09:00–09:50 · Room 3`. */
export function describeReplacedDetails(occurrence: Occurrence, { formatTimeRange }: Localizer): string {
  const { usual } = occurrence;
  if (!usual) return '';
  const listDetails = (details: typeof usual): string[] => [
    details.subject,
    formatTimeRange(details),
    details.teacher,
    details.location,
  ];
  return joinDifferingParts(listDetails(usual), listDetails(occurrence));
}
