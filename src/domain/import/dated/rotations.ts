import { groupByFrequency } from '@/domain/common/most-frequent';
import type { Steps } from '@/domain/import/steps';
import { getRotationIndex } from '@/domain/schedule/rotation';
import type { Rotation } from '@/domain/schedule/types';
import { compareDates, getMonday, getWeekday, type Weekday } from '@/domain/time/date';
import { ROTATION_LENGTH_RANGES } from '@/domain/timetable/limits';

import { type DaySignature, findAnchors } from './anchors';
import { getClassKey } from './dated-event';
import { getSchoolWeek, type SchoolDays } from './school-days';

type RotationShape = Omit<Rotation, 'anchors'>;

/** On fewer weekdays, a rotation by day says no more than a rotation by week. */
const MIN_ROTATING_WEEKDAY_COUNT = 3;
/** A weekday on which this share of the dates has the same classes may be outside a rotation by day. */
const FIXED_WEEKDAY_SHARE = 0.75;
/** A kind of day that is rarer than this, relative to the most frequent one, is a special day. */
const MIN_ORDINARY_DAY_SHARE = 0.15;

function listShapes(unit: Rotation['unit'], schoolWeekdays: Weekday[]): RotationShape[] {
  const { min, max } = ROTATION_LENGTH_RANGES[unit];
  // The first of two that fit equally well is chosen: days usually pause over a break, and weeks usually do not.
  return Array.from({ length: max - min + 1 }, (_, index) => min + index).flatMap((length) =>
    [unit === 'day', unit !== 'day'].map((pausesOverBreaks) => ({ unit, length, schoolWeekdays, pausesOverBreaks })),
  );
}

function listSignatures({ lessonsByDate }: SchoolDays, unit: Rotation['unit']): DaySignature[] {
  const days = [...lessonsByDate].map(([date, lessons]) => ({
    date,
    signature: [unit === 'week' ? getWeekday(date) : '', ...lessons.map(getClassKey)].join(),
  }));
  const groups = groupByFrequency(days, ({ signature }) => signature);
  return groups
    .flatMap((group, signature) => {
      const isSpecial = unit === 'day' && group.length < MIN_ORDINARY_DAY_SHARE * groups[0]!.length;
      return group.map(({ date }) => ({ date, signature, isSpecial }));
    })
    .sort(compareDates);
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

/** Returns the rotations that the file may have, with their anchors. Those with the fewest anchors come first. */
export function* listRotations(days: SchoolDays): Steps<Rotation[]> {
  const daySignatures = listSignatures(days, 'day');
  const weekSignatures = listSignatures(days, 'week');
  const weekShapes = listShapes('week', getSchoolWeek(days.weekdays));
  const twoWeekShapes = weekShapes.filter(({ length }) => length === 2);
  const shapes = days.hasWeekLetters
    ? twoWeekShapes
    : [...(days.isShort ? twoWeekShapes : weekShapes), ...listDayShapes(days.weekdays, daySignatures)];

  const rotations: Rotation[] = [];
  for (const shape of shapes) {
    const rotation = { ...shape, anchors: [{ date: days.range.startDate, index: 0 }] };
    const anchors = findAnchors(days, rotation, shape.unit === 'week' ? weekSignatures : daySignatures);
    rotations.push(applyWeekLetters(days, { ...shape, anchors }));
    yield rotations.length / shapes.length;
  }
  return rotations.sort((first, second) => first.anchors.length - second.anchors.length);
}

/** Replaces the anchors of `rotation` with those that give each week the letter that the file states, if it does. */
function applyWeekLetters({ schedule, lessons }: SchoolDays, rotation: Rotation): Rotation {
  let statedSchedule = schedule;
  for (const { date, weekIndex } of lessons) {
    if (weekIndex === undefined || weekIndex === getRotationIndex(statedSchedule, date)) continue;
    const monday = getMonday(date);
    const earlierAnchors = statedSchedule.rotation?.anchors.filter((anchor) => anchor.date < monday) ?? [];
    statedSchedule = {
      ...schedule,
      rotation: { ...rotation, anchors: [...earlierAnchors, { date: monday, index: weekIndex }] },
    };
  }
  return statedSchedule.rotation ?? rotation;
}
