import fc from 'fast-check';

import { resolveDay } from '@/domain/schedule/resolve-day';
import { addDays, compareDates, listDates } from '@/domain/time/date';
import { hasEffect } from '@/domain/timetable/occurrence-edits';

/** Every date of a generated schedule is in this range. */
export const SCHEDULE_RANGE = { startDate: '2027-03-01', endDate: '2027-05-30' };

const date = fc.constantFrom(...listDates(SCHEDULE_RANGE));
const dateRange = fc.tuple(date, fc.nat(20)).map(([startDate, dayCount]) => ({
  startDate,
  endDate: [addDays(startDate, dayCount), SCHEDULE_RANGE.endDate].sort()[0],
}));
const weekday = fc.integer({ min: 1, max: 7 });
const createNullableArbitrary = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const uniqueByDate = (arbitrary, constraints) =>
  fc.uniqueArray(arbitrary, { selector: (entry) => entry.date, ...constraints }).map((list) => list.sort(compareDates));

const DETAILS = {
  subject: fc.constantFrom('Math', 'English', '국어', 'Art; "studio", 🎨', 'PE'),
  location: fc.constantFrom('', 'Room 3', 'Lab 2', '과학실'),
  teacher: fc.constantFrom('', 'Head of maths'),
  color: fc.constantFrom('#86CBFA', '#1a237e'),
  note: fc.constantFrom('', 'Bring a ruler\nand a compass'),
};

const rotationArbitrary = fc
  .oneof(
    fc.tuple(fc.constant('week'), fc.integer({ min: 2, max: 4 })),
    fc.tuple(fc.constant('day'), fc.integer({ min: 2, max: 12 })),
  )
  .chain(([unit, length]) =>
    fc.record({
      unit: fc.constant(unit),
      length: fc.constant(length),
      schoolWeekdays: fc.constantFrom([1, 2, 3, 4, 5], [1, 2, 3, 4, 5, 6], [1, 3]),
      pausesOverBreaks: fc.boolean(),
      anchors: uniqueByDate(fc.record({ date, index: fc.nat(length - 1) }), { minLength: 1, maxLength: 3 }),
    }),
  );

/** The usual times, and up to two other sets whose periods are in any order or not held. */
function createBellSchedulesArbitrary(periodCount) {
  if (periodCount === 0) return fc.constant([]);
  const createPeriods = (firstMin, durationMin) =>
    Array.from({ length: periodCount }, (_, index) => ({
      startMin: firstMin + index * (durationMin + 10),
      durationMin,
    }));
  const otherPeriods = fc.shuffledSubarray([...createPeriods(600, 35), null], {
    minLength: periodCount,
    maxLength: periodCount,
  });
  return fc.array(otherPeriods, { maxLength: 2 }).map((sets) => [
    { id: 'usual', name: '', weekdays: [], periods: createPeriods(540, 50) },
    ...sets.map((periods, index) => ({
      id: `bells-${index}`,
      name: `Times ${index}`,
      weekdays: index ? [] : [3],
      periods,
    })),
  ]);
}

function createRecurrenceArbitrary(rotation) {
  const dateRanges = createNullableArbitrary(fc.array(dateRange, { minLength: 1, maxLength: 3 }));
  const indexes = Array.from({ length: rotation?.length ?? 0 }, (_, index) => index);
  const rotationIndexes =
    rotation?.unit === 'week' ? createNullableArbitrary(fc.subarray(indexes, { minLength: 1 })) : fc.constant(null);
  const byWeekday = fc.record({ kind: fc.constant('weekday'), weekday, rotationIndexes, dateRanges });
  const byDay =
    rotation?.unit === 'day'
      ? fc.record({ kind: fc.constant('rotationDay'), rotationIndex: fc.constantFrom(...indexes), dateRanges })
      : byWeekday;
  return fc.oneof(byWeekday, byDay, byDay, fc.record({ kind: fc.constant('singleDate'), date }));
}

function createSessionArbitrary(rotation, periodCount) {
  const clockTime = fc.record({
    kind: fc.constant('clock'),
    startMin: fc.integer({ min: 360, max: 1140 }),
    durationMin: fc.integer({ min: 5, max: 300 }),
  });
  const periodTime = fc.tuple(fc.nat(Math.max(0, periodCount - 1)), fc.nat(1)).map(([firstIndex, extraCount]) => ({
    kind: 'periods',
    firstIndex,
    lastIndex: Math.min(firstIndex + extraCount, periodCount - 1),
  }));
  const time = periodCount > 0 ? fc.oneof(periodTime, periodTime, clockTime) : clockTime;
  const override = fc.record(
    { date, isCancelled: fc.boolean(), isTest: fc.boolean(), time, ...DETAILS },
    { requiredKeys: ['date', 'isCancelled', 'isTest'] },
  );
  const overrides = uniqueByDate(override.filter(hasEffect), { maxLength: 8 });
  return fc.record({ ...DETAILS, recurrence: createRecurrenceArbitrary(rotation), time, overrides });
}

/** Any consistent schedule. Its classes may collide, and its overrides may be on dates on which their class is not held. */
export const scheduleArbitrary = fc
  .tuple(createNullableArbitrary(rotationArbitrary), fc.nat(6).chain(createBellSchedulesArbitrary))
  .chain(([rotation, bellSchedules]) =>
    fc.record({
      term: fc.record({
        startDate: createNullableArbitrary(fc.constant('2027-03-10')),
        endDate: createNullableArbitrary(fc.constant('2027-05-20')),
      }),
      rotation: fc.constant(rotation),
      bellSchedules: fc.constant(bellSchedules),
      firstPeriodNumber: fc.constantFrom(1, 0),
      prefersHourRows: fc.boolean(),
      daysOff: fc.array(
        fc.tuple(dateRange, fc.constantFrom('', 'Spring break')).map(([range, name]) => ({ ...range, name })),
        { maxLength: 3 },
      ),
      vacation: createNullableArbitrary(
        dateRange.map(({ startDate, endDate }) => ({ startDate, resumeDate: addDays(endDate, 1) })),
      ),
      dayOverrides: uniqueByDate(
        fc
          .record({
            date,
            sourceDate: createNullableArbitrary(date),
            bellScheduleId: fc.constantFrom(null, ...bellSchedules.map(({ id }) => id)),
          })
          .filter(({ sourceDate, bellScheduleId }) => sourceDate !== null || bellScheduleId !== null),
        { maxLength: 5 },
      ),
      sessions: fc
        .array(createSessionArbitrary(rotation, bellSchedules[0]?.periods.length ?? 0), { maxLength: 12 })
        .map((sessions) => sessions.map((session, index) => ({ id: `session-${index}`, ...session }))),
    }),
  )
  // fast-check also generates objects without a prototype, which the app never has.
  .map((schedule) => JSON.parse(JSON.stringify(schedule)));

/** Returns the listed `fields` of every occurrence, for each date of `SCHEDULE_RANGE`. */
export function listAllOccurrences(schedule, fields) {
  return listDates(SCHEDULE_RANGE).map((day) =>
    resolveDay(schedule, day).occurrences.map((occurrence) => fields.map((field) => occurrence[field]).join()),
  );
}
