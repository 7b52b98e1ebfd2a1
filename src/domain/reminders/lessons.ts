import { resolveDay } from '@/domain/schedule/resolve-day';
import type { Occurrence, Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import type { IsoDate } from '@/domain/time/date';
import { getEndMin } from '@/domain/time/minutes';

/** After a longer break, such as lunch, the student has left the room and needs another reminder. */
const MAX_DOUBLE_LESSON_BREAK_MIN = 20;

/** Returns the index of the lesson that `occurrence` continues with no class in between, or -1. */
function findContinuedIndex(lessons: Occurrence[], { subject, location, startMin }: Occurrence): number {
  return lessons.findIndex(
    (lesson) =>
      lesson.subject === subject &&
      lesson.location === location &&
      startMin - getEndMin(lesson) <= MAX_DOUBLE_LESSON_BREAK_MIN &&
      lessons.every((other) => other.startMin < getEndMin(lesson)),
  );
}

function extendLesson(lesson: Occurrence, continuation: Occurrence): Occurrence {
  return {
    ...lesson,
    durationMin: Math.max(getEndMin(lesson), getEndMin(continuation)) - lesson.startMin,
    isTest: lesson.isTest || continuation.isTest,
    dateNote: joinText([...new Set([lesson.dateNote, continuation.dateNote])]),
  };
}

/** Returns the classes of `date` in time order, with back-to-back classes of one subject and location as one. */
export function listLessons(schedule: Schedule, date: IsoDate): Occurrence[] {
  const lessons: Occurrence[] = [];
  for (const occurrence of resolveDay(schedule, date).occurrences) {
    const index = findContinuedIndex(lessons, occurrence);
    if (index < 0) lessons.push(occurrence);
    else lessons[index] = extendLesson(lessons[index]!, occurrence);
  }
  return lessons;
}
