import { buildData, buildSchedule, buildTimetable, TIMETABLE_ID } from '@test/support/builders';

import { addDaysOff, listUpcomingDaysOff, removeDaysOff } from '@/domain/timetable/days-off';
import { setVacation } from '@/domain/timetable/vacation';

const TODAY = '2027-03-15';

const buildRange = (startDay, endDay) => ({ startDate: `2027-03-${startDay}`, endDate: `2027-03-${endDay}` });
const buildDataWithDaysOff = (...excludedDateRanges) =>
  buildData({ timetables: [buildTimetable({ excludedDateRanges })] });
const getRanges = (data) => data.timetables[0].excludedDateRanges;

test('lists current and future days off in order, without the vacation', () => {
  const daysOff = buildDataWithDaysOff(buildRange(25, 25), buildRange(10, 11), buildRange(14, 15));
  const schedule = buildSchedule(setVacation(daysOff, TIMETABLE_ID, TODAY, '2027-03-22'), TIMETABLE_ID);

  expect(listUpcomingDaysOff(schedule, TODAY)).toEqual([buildRange(14, 15), buildRange(25, 25)]);
});

test('merges a range with the days off that it intersects', () => {
  const data = buildDataWithDaysOff(buildRange(16, 18), buildRange(20, 22), buildRange(25, 25));

  expect(getRanges(addDaysOff(data, TIMETABLE_ID, buildRange(18, 20)))).toEqual([
    buildRange(25, 25),
    buildRange(16, 22),
  ]);
});

test('removes a future range', () => {
  expect(
    getRanges(removeDaysOff(buildDataWithDaysOff(buildRange(16, 18)), TIMETABLE_ID, buildRange(16, 18), TODAY)),
  ).toEqual([]);
});

test('keeps the elapsed days of a removed range', () => {
  expect(
    getRanges(removeDaysOff(buildDataWithDaysOff(buildRange(10, 18)), TIMETABLE_ID, buildRange(10, 18), TODAY)),
  ).toEqual([buildRange(10, 14)]);
});

test('changes nothing when the timetable has been deleted', () => {
  const data = buildDataWithDaysOff();

  expect(addDaysOff(data, 'deleted', buildRange(16, 18))).toBe(data);
});
