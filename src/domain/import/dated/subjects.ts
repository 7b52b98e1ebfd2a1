import { addToGroup, groupByKey } from '@/domain/common/group-by-key';
import { memoize } from '@/domain/common/memoize';
import { normalizeLine } from '@/domain/import/import-text';
import type { Steps } from '@/domain/import/steps';
import { getWeekday } from '@/domain/time/date';

import type { DatedEvent } from './dated-event';

const COUNTER =
  '(?:(?:week|wk|lecture|lesson|session|woche|vorlesung|semaine|séance|semana|sesión) ?#?\\d\\d?|\\d\\d?(?:주차|교시))';
const COUNTER_PATTERN = new RegExp(`^${COUNTER} ?[-–—:|] ?(?=\\D)| ?[-–—:|,] ${COUNTER}$| \\(${COUNTER}\\)$`, 'i');
/** A topic follows a colon or a dash, and a serial number ends the title. */
const PART_SEPARATOR_PATTERN = /: | [-–—|] | #?(?=\d\d?$)/;

/** Fewer events whose titles have a part in common are more often exams than lessons. */
const MIN_TOPIC_COUNT = 4;

function splitTitle(title: string): string[] {
  return [...new Set(title.split(PART_SEPARATOR_PATTERN))];
}

/** Reduces `Week 1: EU Law` to `EU Law`, and `Physics - P339` to `Physics` when `location` is P339. */
function trimTitle(title: string, location: string): string {
  const text = normalizeLine(title).replace(COUNTER_PATTERN, '');
  const suffix = ` - ${location.trim()}`;
  return text.endsWith(suffix) ? text.slice(0, -suffix.length) : text;
}

/** Gives events in one slot the part of the title that they share, when the rest is a topic or a serial number. */
function extractSlotSubjects(events: readonly DatedEvent[], isTopic: (part: string) => boolean): DatedEvent[] {
  const uniqueEvents = [...groupByKey(events, ({ subject }) => subject).values()]
    .filter(({ length }) => length === 1)
    .flat();
  const partGroups = groupByKey(
    uniqueEvents.flatMap(({ subject }) => splitTitle(subject)),
    (part) => part,
  );
  const isCommon = (part: string): boolean => partGroups.get(part)!.length >= MIN_TOPIC_COUNT && /\p{L}/u.test(part);
  const renamedEvents = new Map<DatedEvent, DatedEvent>();
  for (const event of uniqueEvents) {
    const parts = splitTitle(event.subject);
    const otherParts = parts.filter((part) => !isCommon(part));
    if (otherParts.length > 0 && otherParts.length < parts.length && otherParts.every(isTopic))
      renamedEvents.set(event, { ...event, subject: parts.filter(isCommon).join(' - '), dateNote: event.subject });
  }
  return events.map((event) => renamedEvents.get(event) ?? event);
}

/** Removes what differs between the titles of one class, so that `Ethics: Kant` and `Ethics: Mill` are both `Ethics`. */
export function* extractSubjects(events: readonly DatedEvent[]): Steps<DatedEvent[]> {
  const getTitleTrimmer = memoize((title: string) => memoize((location: string) => trimTitle(title, location)));
  const getParts = memoize(splitTitle);
  const eventsBySlot = new Map<string, [DatedEvent, ...DatedEvent[]]>();
  const partCounts = new Map<string, number>();
  for (const event of events.filter(({ exportedClassId }) => !exportedClassId)) {
    const subject = getTitleTrimmer(event.subject)(event.location ?? '');
    addToGroup(eventsBySlot, `${getWeekday(event.date)} ${event.startMin}`, { ...event, subject });
    for (const part of getParts(subject)) partCounts.set(part, (partCounts.get(part) ?? 0) + 1);
    yield 0;
  }
  // A part that occurs again, as `Physics` in `Physics: Group A` does, is a subject and not a topic.
  const isTopic = (part: string): boolean => partCounts.get(part) === 1 || /^\d+$/.test(part);
  const eventLists = [events.filter(({ exportedClassId }) => exportedClassId)];
  for (const slotEvents of eventsBySlot.values()) {
    eventLists.push(extractSlotSubjects(slotEvents, isTopic));
    yield 0;
  }
  return eventLists.flat();
}
