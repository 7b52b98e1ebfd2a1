import { groupByKey } from '@/domain/common/group-by-key';
import { groupByFrequency } from '@/domain/common/most-frequent';
import type { Steps } from '@/domain/import/steps';
import { getRotationIndex } from '@/domain/schedule/rotation';
import type { Rotation } from '@/domain/schedule/types';
import { getMonday, getWeekday, type Weekday } from '@/domain/time/date';
import { ROTATION_LENGTH_RANGES } from '@/domain/timetable/limits';

import { type DaySignature, findAnchors } from './anchors';
import { getClassKey } from './dated-event';
import { getSchoolWeek, type SchoolDays } from './school-days';

type RotationShape = Omit<Rotation, 'anchors'>;

/** On fewer weekdays, a rotation by day says no more than a rotation by week. */
const MIN_ROTATING_WEEKDAY_COUNT = 3;
/** A weekday on which this share of the dates has the same classes may be outside a rotation by day. */
const FIXED_WEEKDAY_SHARE = 0.75;

function listShapes(unit: Rotation['unit'], schoolWeekdays: Weekday[]): RotationShape[] {
  const { min, max } = ROTATION_LENGTH_RANGES[unit];
  // The first of two that fit equally well is chosen: days usually pause over a break, and weeks usually do not.
  return Array.from({ length: max - min + 1 }, (_, index) => min + index).flatMap((length) =>
    [unit === 'day', unit !== 'day'].map((pausesOverBreaks) => ({ unit, length, schoolWeekdays, pausesOverBreaks })),
  );
}

function listSignatures({ lessonsByDate }: SchoolDays, unit: Rotation['unit']): DaySignature[] {
  return [...lessonsByDate].map(([date, lessons]) => ({
    date,
    signature: [unit === 'week' ? getWeekday(date) : '', ...lessons.map(getClassKey)].join(),
  }));
}

/** A day that is not half as frequent as the average, such as one of exams, has no fixed index. */
function removeRareDays(days: readonly DaySignature[]): DaySignature[] {
  const groups = groupByKey(days, ({ signature }) => signature);
  return days.filter(({ signature }) => groups.get(signature)!.length >= days.length / groups.size / 2);
}

function listDayShapes(weekdays: Weekday[], signatures: readonly DaySignature[]): RotationShape[] {
  const varyingWeekdays = weekdays.filter((weekday) => {
    const days = signatures.filter(({ date }) => getWeekday(date) === weekday);
    return groupByFrequency(days, ({ signature }) => signature)[0]!.length < FIXED_WEEKDAY_SHARE * days.length;
  });
  if (varyingWeekdays.length < MIN_ROTATING_WEEKDAY_COUNT) return [];
  const weekdaySets = varyingWeekdays.length < weekdays.length ? [weekdays, varyingWeekdays] : [weekdays];
  // A cycle fits any file that ends before it has repeated on two days.
  return weekdaySets.flatMap((set) => listShapes('day', set)).filter(({ length }) => length + 2 <= signatures.length);
}

/** Returns the rotations that the file may have, each with and without its restarts. */
export function* listRotations(days: SchoolDays): Steps<Rotation[]> {
  const weekShapes = listShapes('week', getSchoolWeek(days.weekdays));
  const twoWeekShapes = weekShapes.filter(({ length }) => length === 2);
  if (days.hasWeekLetters) return twoWeekShapes.map((shape) => applyWeekLetters(days, shape));

  const daySignatures = listSignatures(days, 'day');
  const dayShapes = listDayShapes(days.weekdays, daySignatures);
  const signatures = { week: listSignatures(days, 'week'), day: removeRareDays(daySignatures) };
  const rotations: Rotation[] = [];
  for (const shape of [...(days.isShort ? twoWeekShapes : weekShapes), ...dayShapes]) {
    const { startDate } = days.range;
    const rotation = {
      ...shape,
      anchors: [{ date: shape.unit === 'week' ? getMonday(startDate) : startDate, index: 0 }],
    };
    const anchors = findAnchors(days, rotation, signatures[shape.unit]);
    rotations.push(rotation);
    if (anchors.length > 1) rotations.push({ ...shape, anchors });
    yield 0;
  }
  return rotations;
}

/** Adds the anchors that give each week the letter that the file states. */
function applyWeekLetters({ schedule, lessons }: SchoolDays, shape: RotationShape): Rotation {
  let statedSchedule = schedule;
  const letteredLessons = lessons.filter(({ weekIndex }) => weekIndex !== undefined);
  for (const [monday, [{ weekIndex }]] of groupByKey(letteredLessons, ({ date }) => getMonday(date))) {
    if (weekIndex === getRotationIndex(statedSchedule, monday)) continue;
    const anchors = [...(statedSchedule.rotation?.anchors ?? []), { date: monday, index: weekIndex! }];
    statedSchedule = { ...schedule, rotation: { ...shape, anchors } };
  }
  return statedSchedule.rotation!;
}
