import { parseTimeRange } from '@test/support/builders';
import { buildDay, importDays, listSchoolDates, USUAL_TIMES } from '@test/support/dated-events';

import { getWeekday } from '@/domain/time/date';

const WEEK = ['ABCD', 'BADE', 'CEAB', 'DCEA', 'EDBC'];
const LATE_TIMES = ['10:00-10:40', '10:50-11:30', '11:40-12:20', '13:20-14:00'];

/** Imports eight weeks of `WEEK`. `getTimes` returns the bell times of a date. */
function importTerm(getTimes, otherDays = []) {
  const days = listSchoolDates(8).map((date) => buildDay(date, WEEK[getWeekday(date) - 1], getTimes(date)));
  return importDays([...days, ...otherDays]).schedule;
}

test('turns the times that the days share into periods', () => {
  expect(importTerm(() => USUAL_TIMES).bellSchedules).toMatchObject([{ periods: USUAL_TIMES.map(parseTimeRange) }]);
});

test('gives a weekday its own bell times', () => {
  expect(importTerm((date) => (getWeekday(date) === 3 ? LATE_TIMES : USUAL_TIMES))).toMatchObject({
    bellSchedules: [{ weekdays: [] }, { name: '10:00–14:00', weekdays: [3] }],
    dayOverrides: [],
  });
});

test('stores a late start as one day override and changes no class', () => {
  const schedule = importTerm((date) => (date === '2027-03-16' ? LATE_TIMES : USUAL_TIMES));
  expect(schedule.dayOverrides).toEqual([
    { date: '2027-03-16', sourceDate: null, bellScheduleId: schedule.bellSchedules[1].id },
  ]);
  expect(schedule.sessions.flatMap(({ overrides }) => overrides)).toEqual([]);
});

test('stores one moved lesson as an override and not as bell times', () => {
  const schedule = importTerm((date) =>
    date === '2027-03-16' ? [...USUAL_TIMES.slice(0, 3), '15:00-16:00'] : USUAL_TIMES,
  );
  expect(schedule.bellSchedules).toHaveLength(1);
  expect(schedule.sessions.flatMap(({ overrides }) => overrides)).toMatchObject([{ time: { startMin: 900 } }]);
});

test('lets a Saturday with the classes of a Monday follow that Monday', () => {
  expect(importTerm(() => USUAL_TIMES, [buildDay('2027-03-20', WEEK[0])]).dayOverrides).toEqual([
    { date: '2027-03-20', sourceDate: '2027-03-22', bellScheduleId: null },
  ]);
});

test('gives a timetable with two lectures a day no periods', () => {
  expect(importDays(listSchoolDates(8).map((date) => buildDay(date, 'A-B'))).schedule.bellSchedules).toEqual([]);
});
