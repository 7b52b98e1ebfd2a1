import { groupByKey } from '@/domain/common/group-by-key';
import { memoize } from '@/domain/common/memoize';
import { normalizeLine } from '@/domain/import/import-text';
import { getWeekday } from '@/domain/time/date';

import type { DatedEvent } from './dated-event';

const COUNTER =
  '(?:(?:week|wk|lecture|lesson|session|woche|vorlesung|semaine|séance|semana|sesión) ?#?\\d\\d?|\\d\\d?주차)';
const COUNTER_PATTERN = new RegExp(`^${COUNTER} ?[-–—:|] ?(?=\\D)| ?[-–—:|,] ${COUNTER}$| \\(${COUNTER}\\)$`, 'i');
/** A topic follows a colon or a dash, and a serial number ends the title. */
const PART_SEPARATOR_PATTERN = /: | [-–—|] | #?(?=\d\d?$)/;

/** Fewer events whose titles have a part in common are more often exams than lessons. */
const MIN_TOPIC_COUNT = 4;

/** Returns the common parts of each title that occurs once among `titles`, such as `Ethics` for `Ethics: Kant`. */
function findCommonParts(titles: readonly string[]): Map<string, string> {
  const uniqueTitles = [...groupByKey(titles, (title) => title).values()].filter(({ length }) => length === 1).flat();
  const splitTitle = (title: string): string[] => [...new Set(title.split(PART_SEPARATOR_PATTERN))];
  const partGroups = groupByKey(uniqueTitles.flatMap(splitTitle), (part) => part);
  const isCommon = (part: string): boolean => partGroups.get(part)!.length >= MIN_TOPIC_COUNT && /\p{L}/u.test(part);
  return new Map(uniqueTitles.map((title) => [title, splitTitle(title).filter(isCommon).join(' - ')]));
}

/** Removes what differs between the titles of one class: a counter, as in `Week 1: EU Law`, or the topic of the date. */
export function extractSubjects(events: readonly DatedEvent[]): DatedEvent[] {
  const removeCounter = memoize((title: string) => normalizeLine(title).replace(COUNTER_PATTERN, ''));
  const slots = groupByKey(events, ({ date, startMin }) => `${getWeekday(date)} ${startMin}`);
  return [...slots.values()].flatMap((slotEvents) => {
    const commonParts = findCommonParts(slotEvents.map(({ subject }) => removeCounter(subject)));
    return slotEvents.map((event) => {
      if (event.exportedClassId) return event;
      const title = removeCounter(event.subject);
      const subject = commonParts.get(title);
      return subject && subject !== title ? { ...event, subject, dateNote: title } : { ...event, subject: title };
    });
  });
}
