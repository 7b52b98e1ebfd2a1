import { groupByKey } from '@/domain/common/group-by-key';
import { groupByFrequency } from '@/domain/common/most-frequent';
import { scaleProgress, type Steps } from '@/domain/import/steps';
import { listPausedRanges } from '@/domain/schedule/rotation';
import type { Rotation, Schedule } from '@/domain/schedule/types';
import { compareDates, getWeekday, type IsoDate, listDates } from '@/domain/time/date';

import { type Column, mapDatesToColumns } from './columns';
import { countCourseExceptions, type Course, createCourse, splitByRoom } from './courses';
import { getClassKey, getTimeKey, type Lesson } from './dated-event';
import { hasWeekLetters, listRotations } from './rotations';
import type { SchoolDays } from './school-days';

/** `exceptionCount` is the number of entries that a schedule needs beside `courses` to match the file. */
type Fit = { courses: Course[]; exceptionCount: number };

/** `schedule` has the term, the rotation and the days off. */
export type Pattern = Fit & { schedule: Schedule };

/** The lessons of one subject at one time, by weekday, each with its fit to a plain week. */
type ClassGroup = { lessons: Lesson[]; weeklyFit: Fit }[];

/** An exception costs as much as two repeating classes, so that two alternating classes are cheaper than one exception. */
const EXCEPTION_COST = 2;
/** A class that gains less from a rotation only has a few irregular dates. */
const MIN_SAVING_PER_LESSON = 0.5;
/** More columns absorb irregular dates by chance, so each step of a rotation adds this share to its cost. */
const COST_SHARE_PER_STEP = 0.04;

function getFitCost({ courses, exceptionCount }: Fit): number {
  return EXCEPTION_COST * exceptionCount + courses.length;
}

function mergeFits(fits: readonly Fit[]): Fit {
  return {
    courses: fits.flatMap(({ courses }) => courses),
    exceptionCount: fits.reduce((count, fit) => count + fit.exceptionCount, 0),
  };
}

function fitColumns(lessons: readonly Lesson[], columnsByDate: Map<IsoDate, Column>, days: SchoolDays): Fit {
  const fits = [...groupByKey(lessons, ({ date }) => columnsByDate.get(date)!)].flatMap(([column, columnLessons]) =>
    splitByRoom(columnLessons).map((group): Fit => {
      const course = createCourse(group, column, days);
      return course
        ? { courses: [course], exceptionCount: countCourseExceptions(course, days) }
        : { courses: [], exceptionCount: group.length };
    }),
  );
  return mergeFits(fits);
}

function* listClassGroups(days: SchoolDays): Steps<ClassGroup[]> {
  // In a short file a slot repeats with its most common subject, or else its latest, because a substitute is as frequent.
  const lessonGroups = days.isShort
    ? groupByKey(groupByFrequency([...days.lessons].reverse(), ({ subject }) => subject).flat(), ({ time }) =>
        getTimeKey(time),
      )
    : groupByKey(days.lessons, (lesson) => `${lesson.exportedClassId} ${getClassKey(lesson)}`);
  const columnsByDate = mapDatesToColumns(days.schedule, days.range);
  const groups: ClassGroup[] = [];
  for (const group of lessonGroups.values()) {
    const weekdayGroups = [...groupByKey(group, ({ date }) => getWeekday(date)).values()];
    groups.push(weekdayGroups.map((lessons) => ({ lessons, weeklyFit: fitColumns(lessons, columnsByDate, days) })));
    yield groups.length / lessonGroups.size;
  }
  return groups;
}

/** A class follows `rotation` only where that is clearly cheaper than every week, or where it is on every school day. */
function fitRotation(
  group: ClassGroup,
  rotation: Rotation,
  columnsByDate: Map<IsoDate, Column>,
  days: SchoolDays,
): Fit[] {
  return (rotation.unit === 'day' ? [group] : group.map((weekdayGroup) => [weekdayGroup])).map((part) => {
    const lessons = part.flatMap((weekdayGroup) => weekdayGroup.lessons);
    if (part.length > 1) lessons.sort(compareDates);
    const weeklyFit = mergeFits(part.map((weekdayGroup) => weekdayGroup.weeklyFit));
    const rotatingFit = fitColumns(lessons, columnsByDate, days);
    const isRotating = part.length >= rotation.schoolWeekdays.length || hasWeekLetters({ lessons });
    const saving = getFitCost(weeklyFit) - getFitCost(rotatingFit);
    return isRotating || saving >= MIN_SAVING_PER_LESSON * lessons.length ? rotatingFit : weeklyFit;
  });
}

function* createPattern(groups: readonly ClassGroup[], rotation: Rotation | null, days: SchoolDays): Steps<Pattern> {
  const schedule = { ...days.schedule, rotation };
  const columnsByDate = mapDatesToColumns(schedule, days.range);
  const fits: Fit[] = [];
  for (const group of groups) {
    fits.push(
      ...(rotation ? fitRotation(group, rotation, columnsByDate, days) : group.map(({ weeklyFit }) => weeklyFit)),
    );
    yield 0;
  }
  const { courses, exceptionCount } = mergeFits(fits);
  // Empty dates are days off only where they suspend a class or pause the rotation.
  const daysOff = schedule.daysOff.filter(
    (range) =>
      listPausedRanges({ ...schedule, daysOff: [range] }).length > 0 ||
      listDates(range).some((date) => courses.some(({ dates }) => dates.has(date))),
  );
  const restartCount = rotation ? rotation.anchors.length - 1 : 0;
  return {
    schedule: { ...schedule, daysOff },
    courses,
    exceptionCount: exceptionCount + daysOff.length + restartCount,
  };
}

/** Returns the plain week or the rotation that describes `days` with the fewest exceptions. */
export function* findPattern(days: SchoolDays): Steps<Pattern> {
  const groups = yield* scaleProgress(listClassGroups(days), 0, 0.1);
  const plainPattern = yield* scaleProgress(createPattern(groups, null, days), 0.1, 0.1);
  const rotations = yield* scaleProgress(listRotations(days), 0.1, 0.3);
  // Fewer classes do not justify a rotation: Monday, Wednesday and Friday often have the same ones.
  const minCourseCount = plainPattern.courses.length;

  function getRotationCost({ length }: Rotation, courseCount: number, exceptionCount: number): number {
    // Any two weeks fit a rotation, so in a short file it must change about half of the classes.
    const baseCost = days.isShort ? minCourseCount / 3 : length;
    const fitCost = Math.max(courseCount, minCourseCount) + EXCEPTION_COST * exceptionCount;
    return baseCost + fitCost * (1 + COST_SHARE_PER_STEP * length);
  }

  let best = { pattern: plainPattern, cost: hasWeekLetters(days) ? Infinity : getFitCost(plainPattern) };
  for (const [index, rotation] of rotations.entries()) {
    const progress = 0.3 + (0.7 * index) / rotations.length;
    const { anchors } = rotation;
    if (getRotationCost(rotation, 0, anchors.length - 1) > best.cost) continue;
    const mayIgnoreRestarts = anchors.length > 1 && !hasWeekLetters(days);
    for (const triedAnchors of mayIgnoreRestarts ? [anchors, anchors.slice(0, 1)] : [anchors]) {
      const pattern = yield* scaleProgress(
        createPattern(groups, { ...rotation, anchors: triedAnchors }, days),
        progress,
        progress,
      );
      const courseCount = pattern.courses.length;
      const cost = getRotationCost(rotation, courseCount, pattern.exceptionCount);
      const isTidier = cost === best.cost && best.pattern !== plainPattern && courseCount < best.pattern.courses.length;
      if (cost < best.cost || isTidier) best = { pattern, cost };
    }
  }
  return best.pattern;
}
