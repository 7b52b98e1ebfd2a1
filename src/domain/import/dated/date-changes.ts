import { addToGroup, groupByKey } from '@/domain/common/group-by-key';
import type { ClassCandidate } from '@/domain/import/class-candidate';
import type { Steps } from '@/domain/import/steps';
import { resolveDay } from '@/domain/schedule/resolve-day';
import { matchPeriods } from '@/domain/schedule/session-time';
import type { Occurrence, OccurrenceOverride, PeriodTimes, Schedule } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import { listDates } from '@/domain/time/date';
import { hasEffect } from '@/domain/timetable/occurrence-edits';

import { findUsualNote } from './course-session';
import type { Course } from './courses';
import { getClassKey, getRangeKey, type Lesson } from './dated-event';
import type { SchoolDays } from './school-days';

const OVERRIDDEN_FIELDS = ['location', 'teacher', 'color'] as const;

/** Gives each of `courses` its own lesson among `lessons`, or else a remaining one of its subject. */
function pairLessons(
  courses: readonly Course[],
  lessons: readonly Lesson[],
  owners: ReadonlyMap<Lesson, Course>,
): Map<Course, Lesson> {
  const lessonsByCourse = new Map<Course, Lesson>();
  const getKey = ({ subject, exportedClassId }: Lesson): string => `${exportedClassId} ${subject}`;
  const unpairedLessons: Map<string, Lesson[]> = groupByKey(lessons, getKey);
  const criteria: ((course: Course, lesson: Lesson) => boolean)[] = [
    (course, lesson) => owners.get(lesson) === course,
    (course, lesson) => getClassKey(course.usual) === getClassKey(lesson),
    () => true,
  ];
  for (const isMatch of criteria) {
    for (const course of courses.filter((other) => !lessonsByCourse.has(other))) {
      const subjectLessons = unpairedLessons.get(getKey(course.usual)) ?? [];
      const index = subjectLessons.findIndex((lesson) => isMatch(course, lesson));
      if (index >= 0) lessonsByCourse.set(course, subjectLessons.splice(index, 1)[0]!);
    }
  }
  return lessonsByCourse;
}

/** Returns the text that the description of `lesson` adds to the usual one. */
function findAddedNote(course: Course, { note }: Lesson): string {
  const usualNote = findUsualNote(course);
  return usualNote !== null && note.includes(usualNote) ? note.replace(usualNote, '').trim() : '';
}

/** Returns the override that turns the `occurrences` of `course` on one date into `lesson`. */
function createOverride(
  course: Course,
  occurrences: readonly Occurrence[],
  lesson: Lesson,
  periods: PeriodTimes,
): OccurrenceOverride {
  const override: OccurrenceOverride = { date: lesson.date, isCancelled: false, isTest: lesson.isTest ?? false };
  for (const field of OVERRIDDEN_FIELDS) if (lesson[field] !== course.usual[field]) override[field] = lesson[field];
  if (occurrences.map(getRangeKey).join() !== getRangeKey(lesson)) override.time = matchPeriods(lesson, periods);
  const note = lesson.dateNote || findAddedNote(course, lesson);
  return note ? { ...override, note } : override;
}

function createOneDateClass(lesson: Lesson, periods: PeriodTimes): ClassCandidate {
  const { date, subject, location, teacher, color, isTest, exportedClassId } = lesson;
  return {
    subject,
    location,
    teacher,
    color,
    exportedClassId,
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
  const owners = new Map<Lesson, Course>();
  for (const course of coursesById.values()) for (const lesson of course.lessons) owners.set(lesson, course);
  const overridesById = new Map<string, [OccurrenceOverride, ...OccurrenceOverride[]]>();
  const oneDateClasses: ClassCandidate[] = [];

  for (const date of listDates(range)) {
    const { occurrences, periods } = resolveDay(schedule, date);
    const occurrencesById = groupByKey(occurrences, ({ sessionId }) => sessionId);
    const lessons = lessonsByDate.get(date) ?? [];
    const lessonsByCourse = pairLessons(
      [...occurrencesById.keys()].map((id) => coursesById.get(id)!),
      lessons,
      owners,
    );
    for (const [id, sessionOccurrences] of occurrencesById) {
      const course = coursesById.get(id)!;
      const lesson = lessonsByCourse.get(course);
      const override = lesson
        ? createOverride(course, sessionOccurrences, lesson, periods)
        : { date, isCancelled: true, isTest: false };
      if (hasEffect(override)) addToGroup(overridesById, id, override);
    }
    const pairedLessons = new Set(lessonsByCourse.values());
    for (const lesson of lessons)
      if (!pairedLessons.has(lesson)) oneDateClasses.push(createOneDateClass(lesson, periods));
    yield 1;
  }
  const sessions = schedule.sessions.map((session) => ({ ...session, overrides: overridesById.get(session.id) }));
  return [...sessions, ...oneDateClasses];
}
