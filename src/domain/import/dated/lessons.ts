import { memoize } from '@/domain/common/memoize';
import { isBreakTitle } from '@/domain/import/break-title';
import { createTextCleaner, findTimeProblem, parseColor, splitLongRange } from '@/domain/import/class-candidate';
import type { AddNotice, NoticeReason } from '@/domain/import/notice-list';
import type { Steps } from '@/domain/import/steps';
import { addDays, compareDates } from '@/domain/time/date';
import { compareStarts, createTimeRange, getEndMin, MINUTES_PER_DAY } from '@/domain/time/minutes';
import { MIN_DURATION_MIN } from '@/domain/timetable/limits';

import type { DatedEvent, Lesson } from './dated-event';
import { extractSubjects } from './subjects';

type LessonTime = Pick<Lesson, 'date' | 'startMin' | 'durationMin' | 'time'>;

/** Splits `event` at midnight, and into parts that are short enough for a class. */
function splitEvent(event: DatedEvent): LessonTime[] {
  const endMin = getEndMin(event);
  return [
    { date: event.date, ...createTimeRange(event.startMin, Math.min(endMin, MINUTES_PER_DAY)) },
    { date: addDays(event.date, 1), ...createTimeRange(0, endMin - MINUTES_PER_DAY) },
  ]
    .filter(({ durationMin }) => durationMin >= MIN_DURATION_MIN)
    .flatMap((part) =>
      splitLongRange(part).map((range): LessonTime => ({
        date: part.date,
        ...range,
        time: { kind: 'clock', ...range },
      })),
    );
}

/** Returns the distinct classes among `events` in time order, and adds a notice for each event that is not a class. */
export function* listLessons(events: readonly DatedEvent[], addNotice: AddNotice): Steps<Lesson[]> {
  const titledEvents = yield* extractSubjects(events);
  const cleanText = createTextCleaner(titledEvents, addNotice);
  const isBreak = memoize(isBreakTitle);

  function findOmissionReason({ subject, durationMin, exportedClassId }: DatedEvent): NoticeReason | null {
    if (subject === '') return 'unreadable';
    return !exportedClassId && isBreak(subject) ? 'break' : findTimeProblem({ startMin: 0, durationMin });
  }

  const lessonsByKey = new Map<string, Lesson>();
  for (const [index, event] of titledEvents.entries()) {
    yield index / events.length;
    const reason = findOmissionReason(event);
    if (reason) {
      addNotice(reason, event.subject || (event.location ?? ''), event.date);
      continue;
    }
    const text = cleanText(event, event.date);
    const dateNote = event.dateNote && cleanText({ note: event.dateNote }, event.date).note;
    for (const part of splitEvent(event)) {
      const { date, startMin, durationMin } = part;
      const key = [date, startMin, durationMin, text.subject, text.location, event.exportedClassId].join('\n');
      if (!lessonsByKey.has(key))
        lessonsByKey.set(key, { ...event, ...text, color: parseColor(event.color) ?? '', dateNote, ...part });
    }
  }
  return [...lessonsByKey.values()].sort(
    (first, second) => compareDates(first, second) || compareStarts(first, second),
  );
}
