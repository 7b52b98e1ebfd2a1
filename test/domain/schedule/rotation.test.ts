import { buildDaysOff, buildRotation, buildSchedule, buildSession } from '@test/support/builders';
import { SCHEDULE_RANGE, scheduleArbitrary } from '@test/support/schedule-arbitrary';
import fc from 'fast-check';

import { listBreaks } from '@/domain/schedule/closures';
import { getRotationIndex, getUpcomingRotationIndex } from '@/domain/schedule/rotation';
import { getMonday, getWeekday, isDateInRanges, listDates } from '@/domain/time/date';
import { correctRotationIndex } from '@/domain/timetable/day-edits';

const DATES = listDates(SCHEDULE_RANGE);
const rotatingScheduleArbitrary = scheduleArbitrary.filter(({ rotation }) => rotation !== null);

/** The reference: steps through every unit between the anchor and `date`. */
function countIndex(schedule, date) {
  const { unit, length, schoolWeekdays, pausesOverBreaks, anchors } = schedule.rotation;
  const anchor = anchors.findLast((candidate) => candidate.date <= date) ?? anchors[0];
  const isCounted = (day) =>
    schoolWeekdays.includes(getWeekday(day)) && !(pausesOverBreaks && isDateInRanges(day, listBreaks(schedule)));
  const getUnit = unit === 'week' ? getMonday : (day) => day;
  const [startDate, endDate] = [getUnit(anchor.date), getUnit(date)].sort();
  const unitCount = new Set(listDates({ startDate, endDate }).slice(0, -1).filter(isCounted).map(getUnit)).size;
  if (unit === 'day' && !isCounted(date)) return null;
  return (anchor.index + (date < anchor.date ? length - 1 : 1) * unitCount) % length;
}

test('gives every date the index that counting one unit at a time gives', () => {
  fc.assert(
    fc.property(rotatingScheduleArbitrary, (schedule) => {
      expect(DATES.map((date) => getRotationIndex(schedule, date))).toEqual(
        DATES.map((date) => countIndex(schedule, date)),
      );
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('alternates across a year with 53 ISO weeks', () => {
  const schedule = buildSchedule({ rotation: buildRotation() });

  expect(['2026-12-28', '2027-01-04'].map((date) => getRotationIndex(schedule, date))).toEqual([0, 1]);
});

test('a Saturday class does not change the week that follows a break from Monday to Friday', () => {
  const schedule = buildSchedule({
    rotation: buildRotation({ pausesOverBreaks: true }),
    daysOff: [buildDaysOff('2027-03-15', '2027-03-19')],
    sessions: [buildSession({ weekday: 6 })],
  });

  expect(getRotationIndex(schedule, '2027-03-22')).toBe(1);
});

test('a correction sets its date and changes no earlier one', () => {
  fc.assert(
    fc.property(rotatingScheduleArbitrary, fc.constantFrom(...DATES), fc.nat(1), (schedule, date, index) => {
      const corrected = correctRotationIndex(schedule, date, index);
      const earlierDates = DATES.filter(
        (other) => other < (schedule.rotation.unit === 'week' ? getMonday(date) : date),
      );
      const listEarlierIndexes = (version) => earlierDates.map((other) => getRotationIndex(version, other));

      expect(getUpcomingRotationIndex(corrected, date)).toBe(index);
      expect(listEarlierIndexes(corrected)).toEqual(listEarlierIndexes(schedule));
    }),
    { seed: 1, numRuns: 100 },
  );
});
