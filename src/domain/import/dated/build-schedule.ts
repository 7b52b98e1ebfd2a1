import { isMajority } from '@/domain/common/most-frequent';
import type { ClassCandidate } from '@/domain/import/class-candidate';
import { scaleProgress, type Steps } from '@/domain/import/steps';
import { matchPeriods } from '@/domain/schedule/session-time';
import type { PeriodTimes, Schedule } from '@/domain/schedule/types';

import { findBellTimes } from './bell-schedules';
import { separateCourses } from './clashes';
import { createCourseSession } from './courses';
import { applyDateChanges } from './date-changes';
import { listDayOverrides } from './day-overrides';
import { findPattern } from './pattern';
import { assignPeriods, findUsualPeriods } from './periods';
import { createSchoolDays, type SchoolDays } from './school-days';

/** `schedule` has the repeating classes alone. `candidates` has them with their overrides, and the one-date classes. */
type DatedSchedule = { schedule: Schedule; candidates: ClassCandidate[] };

function* buildWithPeriods(clockDays: SchoolDays, periods: PeriodTimes): Steps<DatedSchedule> {
  const days = createSchoolDays(yield* assignPeriods(clockDays, periods), clockDays.isShort);
  yield 0;
  const pattern = yield* findPattern(days);
  const bellTimes = findBellTimes(days, periods);
  const emptySchedule = { ...pattern.schedule, bellSchedules: bellTimes.bellSchedules };

  const courses = yield* separateCourses(pattern.courses, emptySchedule, days);
  const coursesById = new Map(courses.map((course, index) => [String(index), course]));
  const sessions = [...coursesById].map(([id, course]) => createCourseSession(course, id, days));
  const dayOverrides = yield* listDayOverrides({ ...emptySchedule, sessions }, days, bellTimes);
  const schedule = { ...emptySchedule, sessions, dayOverrides };
  return { schedule, candidates: yield* applyDateChanges(schedule, coursesById, days) };
}

function countEntries({ schedule, candidates }: DatedSchedule): number {
  const overrides = candidates.flatMap((candidate) => candidate.overrides ?? []);
  return candidates.length + overrides.length + schedule.bellSchedules.length + schedule.dayOverrides.length;
}

/** Returns a schedule with exactly the lessons of `days`. It has periods if most days keep to them, or if they save entries. */
export function* buildSchedule(days: SchoolDays, statedPeriods: PeriodTimes | undefined): Steps<DatedSchedule> {
  const periods = statedPeriods ?? findUsualPeriods(days);
  const fillsPeriods = isMajority([...days.lessonsByDate.values()], (day) =>
    day.every((lesson) => matchPeriods(lesson, periods).kind === 'periods'),
  );
  if (statedPeriods || fillsPeriods || periods.length === 0) return yield* buildWithPeriods(days, periods);

  const withPeriods = yield* scaleProgress(buildWithPeriods(days, periods), 0, 0.5);
  const withoutPeriods = yield* scaleProgress(buildWithPeriods(days, []), 0.5, 1);
  return countEntries(withPeriods) < countEntries(withoutPeriods) ? withPeriods : withoutPeriods;
}
