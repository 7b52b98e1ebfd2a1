import { scaleProgress, type Steps } from '@/domain/import/steps';
import { listPausedRanges } from '@/domain/schedule/rotation';
import type { Rotation, Schedule } from '@/domain/schedule/types';
import { listDates } from '@/domain/time/date';

import {
  type ClassGroup,
  EXCEPTION_COST,
  type Fit,
  fitRotation,
  getFitCost,
  listClassGroups,
  mergeFits,
} from './class-groups';
import { mapDatesToColumns } from './columns';
import { extendToTerm } from './courses';
import { listRotations } from './rotations';
import type { SchoolDays } from './school-days';

/** `schedule` has the term, the rotation and the days off. */
export type Pattern = Fit & { schedule: Schedule };

/** More columns absorb irregular dates by chance, so each step of a rotation adds this share to its cost. */
const COST_SHARE_PER_STEP = 0.04;
/** Any two weeks fit a rotation. At this cost per class, a short file gets one only if about half of them alternate. */
const SHORT_ROTATION_COST = 1.4;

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
  const fit = mergeFits(fits);
  const courses = fit.courses.map(extendToTerm);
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
    exceptionCount: fit.exceptionCount + daysOff.length + restartCount,
  };
}

/** Returns the plain week or the rotation that describes `days` with the fewest exceptions. */
export function* findPattern(days: SchoolDays): Steps<Pattern> {
  const groups = yield* scaleProgress(listClassGroups(days), 0, 0.1);
  const plainPattern = yield* scaleProgress(createPattern(groups, null, days), 0.1, 0.1);
  const rotations = yield* scaleProgress(listRotations(days), 0.1, 0.3);
  const plainCourseCount = plainPattern.courses.length;

  function getRotationCost({ length }: Rotation, courseCount: number, exceptionCount: number): number {
    const baseCost = days.isShort ? SHORT_ROTATION_COST * plainCourseCount : length;
    // Fewer classes than in the plain week count half, because Monday, Wednesday and Friday often have the same ones.
    const fitCost = Math.max(courseCount, (courseCount + plainCourseCount) / 2) + EXCEPTION_COST * exceptionCount;
    return baseCost + fitCost * (1 + COST_SHARE_PER_STEP * length);
  }

  let best = { pattern: plainPattern, cost: days.hasWeekLetters ? Infinity : getFitCost(plainPattern) };
  for (const [index, rotation] of rotations.entries()) {
    const progress = 0.3 + (0.7 * index) / rotations.length;
    const { anchors } = rotation;
    if (getRotationCost(rotation, 0, anchors.length - 1) > best.cost) continue;
    const mayIgnoreRestarts = anchors.length > 1 && !days.hasWeekLetters;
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
