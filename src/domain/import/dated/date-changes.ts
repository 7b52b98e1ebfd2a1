import { addToGroup, groupByKey } from '@/domain/common/group-by-key';
import type { ClassCandidate, ClassSeries } from '@/domain/import/class-candidate';
import type { Steps } from '@/domain/import/steps';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { matchPeriods } from '@/domain/schedule/session-time';
import type { Occurrence, OccurrenceOverride, PeriodTimes, Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import { listDates } from '@/domain/time/date';
import { hasEffect } from '@/domain/timetable/occurrence-edits';

import { type Course, mapLessonsByDate } from './courses';
import { getRangeKey, type Lesson } from './dated-event';
import type { SchoolDays } from './school-days';

const OVERRIDDEN_FIELDS = ['location', 'teacher', 'color'] as const;

/** Two classes of a Weekglass export can share a subject, and an override cannot replace the note of one. */
function isSameClass(usual: Lesson, lesson: Lesson): boolean {
  return usual.subject === lesson.subject && (!lesson.exportedClassId || usual.note === lesson.note);
}

/** Returns the override that turns the `occurrences` of one session on one date into `lesson`. */
function createOverride(occurrences: readonly Occurrence[], lesson: Lesson, periods: PeriodTimes): OccurrenceOverride {
  const usual = occurrences[0]!;
  const override: OccurrenceOverride = { date: lesson.date, isCancelled: false, isTest: lesson.isTest ?? false };
  for (const field of OVERRIDDEN_FIELDS) if (lesson[field] !== usual[field]) override[field] = lesson[field];
  if (occurrences.map(getRangeKey).join() !== getRangeKey(lesson)) override.time = matchPeriods(lesson, periods);
  // A description that changes with every lesson says nothing, whereas an addition to the usual one does.
  const addedNote = usual.note && lesson.note.includes(usual.note) ? lesson.note.replace(usual.note, '').trim() : '';
  const note = lesson.dateNote || addedNote;
  return note ? { ...override, note } : override;
}

/** A course that is only partly beside a parallel group belongs to no group, so that its other dates stay. */
function findSeries({ usual, lessons }: Course): ClassSeries | undefined {
  return lessons.every(({ series }) => series === usual.series) ? usual.series : undefined;
}

function createOneDateClass(lesson: Lesson, periods: PeriodTimes): ClassCandidate {
  const { date, isTest } = lesson;
  return {
    ...lesson,
    note: joinText([lesson.note, lesson.dateNote], '\n'),
    recurrence: { kind: 'singleDate', date },
    time: matchPeriods(lesson, periods),
    overrides: isTest ? [{ date, isCancelled: false, isTest }] : [],
  };
}

/**
 * Compares each date of `schedule` with the file, and returns its sessions with the overrides and one-date classes that
 * make them equal. This is why a wrong guess about the pattern cannot change a date.
 */
export function* applyDateChanges(
  schedule: Schedule,
  coursesById: ReadonlyMap<string, Course>,
  { range, lessonsByDate }: SchoolDays,
): Steps<ClassCandidate[]> {
  const getCourse = (id: string): Course => coursesById.get(id)!;
  const overridesById = new Map<string, [OccurrenceOverride, ...OccurrenceOverride[]]>();
  const oneDateClasses: ClassCandidate[] = [];
  for (const date of listDates(range)) {
    const { occurrences, periods } = resolveDay(schedule, date);
    const occurrencesById = groupByKey(occurrences, ({ sessionId }) => sessionId);
    const findOwnLesson = (id: string): Lesson | undefined => mapLessonsByDate(getCourse(id)).get(date);
    const ownLessons = new Set([...occurrencesById.keys()].map(findOwnLesson));
    const otherLessons = new Set(lessonsByDate.get(date)?.filter((lesson) => !ownLessons.has(lesson)));
    for (const [id, sessionOccurrences] of occurrencesById) {
      const lesson = findOwnLesson(id) ?? [...otherLessons].find((other) => isSameClass(getCourse(id).usual, other));
      const override = lesson
        ? createOverride(sessionOccurrences, lesson, periods)
        : { date, isCancelled: true, isTest: false };
      if (hasEffect(override)) addToGroup(overridesById, id, override);
      if (lesson) otherLessons.delete(lesson);
    }
    for (const lesson of otherLessons) oneDateClasses.push(createOneDateClass(lesson, periods));
    yield 1;
  }
  const sessions = schedule.sessions.map((session) => ({
    ...session,
    series: findSeries(getCourse(session.id)),
    overrides: overridesById.get(session.id),
  }));
  return [...sessions, ...oneDateClasses];
}
