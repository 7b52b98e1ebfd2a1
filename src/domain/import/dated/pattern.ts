import { groupByKey } from '@/domain/common/group-by-key';
import { memoizeByIdentity } from '@/domain/common/memoize';
import { groupByFrequency } from '@/domain/common/most-frequent';
import { MAX_SESSION_COUNT } from '@/domain/import/imported-timetable';
import type { Steps } from '@/domain/import/steps';
import { listPausedRanges } from '@/domain/schedule/rotation';
import type { DaysOff, Rotation, Schedule } from '@/domain/schedule/types';
import { countRangeDays, DAYS_PER_WEEK, getWeekday, type IsoDate, listDates } from '@/domain/time/date';

import { type Column, mapDatesToColumns } from './columns';
import { countExceptions, type Course, createCourse, splitByRoom } from './courses';
import { getClassKey, getTimeKey, type Lesson } from './dated-event';
import { listRotations } from './rotations';
import type { SchoolDays } from './school-days';

/**
 * `cost` counts the exceptions that `courses` need to match the file: one-date classes, overrides and date ranges.
 * `suspendedCount` counts their dates that are days off.
 */
type Fit = { courses: Course[]; cost: number; oneDateCount: number; suspendedCount: number };

/** `schedule` has the term, the rotation and the days off. */
type Pattern = { schedule: Schedule; courses: Course[]; cost: number };

/** More columns absorb irregular dates by chance, so each step of a rotation adds this share to its cost. */
const COST_SHARE_PER_STEP = 0.04;

/** Groups the lessons of one subject at one time. */
function listClassGroups({ lessons, isShort }: SchoolDays): Lesson[][] {
  if (!isShort)
    return [...groupByKey(lessons, (lesson) => `${lesson.exportedClassId} ${getClassKey(lesson)}`).values()];
  // In a short file a slot repeats with its most common subject, or else its latest, because a substitute is as frequent.
  const rankedLessons = groupByFrequency([...lessons].reverse(), ({ subject }) => subject).flat();
  return [...groupByKey(rankedLessons, ({ time }) => getTimeKey(time)).values()];
}

function splitByWeekday(lessons: readonly Lesson[]): Lesson[][] {
  return [...groupByKey(lessons, ({ date }) => getWeekday(date)).values()];
}

function fitColumns(lessons: readonly Lesson[], columnsByDate: Map<IsoDate, Column>, days: SchoolDays): Fit {
  const courses = [...groupByKey(lessons, ({ date }) => columnsByDate.get(date)!)].flatMap(([column, columnLessons]) =>
    splitByRoom(columnLessons).flatMap((group) => createCourse(group, column, days) ?? []),
  );
  const oneDateCount = lessons.length - courses.flatMap((course) => course.lessons).length;
  const cost = courses.reduce((count, course) => count + countExceptions(course, days), oneDateCount);
  const suspendedCount = courses.flatMap(({ dates }) => [...dates].filter((date) => days.closedDates.has(date))).length;
  return { courses, cost, oneDateCount, suspendedCount };
}

function halvesExceptions(fit: Fit, weeklyFit: Fit, lessonCount: number): boolean {
  // A lone fortnightly class is also a weekly one without exceptions whose free weeks are days off.
  const savesDaysOff = weeklyFit.suspendedCount - fit.suspendedCount - fit.cost > lessonCount / 2;
  return savesDaysOff || fit.cost < weeklyFit.cost / 2 || fit.oneDateCount < weeklyFit.oneDateCount / 2;
}

/** Empty dates are days off only where they suspend a class or pause the rotation. */
function listNeededDaysOff(schedule: Schedule, courses: readonly Course[]): DaysOff[] {
  return schedule.daysOff.filter(
    (range) =>
      listPausedRanges({ ...schedule, daysOff: [range] }).length > 0 ||
      listDates(range).some((date) => courses.some(({ dates }) => dates.has(date))),
  );
}

/**
 * A restart costs the lessons of a day, and a week of the cycle one exception. Any short file fits a rotation, so there a
 * week costs a third of its lessons.
 */
function getRotationCost({ unit, length, schoolWeekdays, anchors }: Rotation, days: SchoolDays): number {
  const weekCount = unit === 'week' ? length : length / schoolWeekdays.length;
  const lessonsPerDay = days.lessons.length / days.lessonsByDate.size;
  const lessonsPerWeek = days.lessons.length / Math.ceil(countRangeDays(days.range) / DAYS_PER_WEEK);
  const weekCost = days.isShort ? lessonsPerWeek / 3 : 1;
  return (anchors.length - 1) * lessonsPerDay + weekCount * weekCost;
}

/** Returns the plain week or the rotation that describes `days` with the fewest exceptions. */
export function* findPattern(days: SchoolDays): Steps<Pattern> {
  const classGroups = listClassGroups(days);
  const weekdayGroups = classGroups.flatMap(splitByWeekday);
  const weekdayColumns = mapDatesToColumns(days.schedule, days.range);
  const fitWeekdays = memoizeByIdentity((lessons: Lesson[]) => fitColumns(lessons, weekdayColumns, days));

  /** A class follows `rotation` where the file says so, it is on every school day, or that halves its exceptions. */
  function fitClass(lessons: Lesson[], rotation: Rotation, columnsByDate: Map<IsoDate, Column>): Fit {
    const weeklyFit = fitWeekdays(lessons);
    const rotatingFit = fitColumns(lessons, columnsByDate, days);
    const isRotating = days.hasWeekLetters
      ? lessons.some(({ weekIndex }) => weekIndex !== undefined)
      : splitByWeekday(lessons).length >= rotation.schoolWeekdays.length ||
        halvesExceptions(rotatingFit, weeklyFit, lessons.length);
    return isRotating ? rotatingFit : weeklyFit;
  }

  const rotations = [...(days.hasWeekLetters ? [] : [null]), ...(yield* listRotations(days))];
  let best: Pattern = { schedule: days.schedule, courses: [], cost: Infinity };
  for (const [index, rotation] of rotations.entries()) {
    const schedule = { ...days.schedule, rotation };
    let cost = rotation ? getRotationCost(rotation, days) : 0;
    const costFactor = 1 + COST_SHARE_PER_STEP * (rotation?.length ?? 0);
    const maxCost = index > 0 ? Math.min(best.cost / costFactor, MAX_SESSION_COUNT) : Infinity;
    if (cost >= maxCost) continue;

    const columnsByDate = mapDatesToColumns(schedule, days.range);
    const courses: Course[] = [];
    for (const lessons of rotation?.unit === 'day' ? classGroups : weekdayGroups) {
      const fit = rotation ? fitClass(lessons, rotation, columnsByDate) : fitWeekdays(lessons);
      courses.push(...fit.courses);
      cost += fit.cost;
      yield index / rotations.length;
      if (cost >= maxCost) break;
    }
    const daysOff = listNeededDaysOff(schedule, courses);
    cost += daysOff.length;
    if (cost < maxCost) best = { schedule: { ...schedule, daysOff }, courses, cost: cost * costFactor };
  }
  return best;
}
