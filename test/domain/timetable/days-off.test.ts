import { buildDaysOff, buildSchedule } from '@test/support/builders';

import { addDaysOff, deleteDaysOffEntry, removeDaysOff } from '@/domain/timetable/days-off';

const buildRange = (startDay, endDay, name) => buildDaysOff(`2027-03-${startDay}`, `2027-03-${endDay}`, name);

test('keeps days off in date order, with trimmed names', () => {
  const schedule = buildSchedule({ daysOff: [buildRange(25, 25)] });

  expect(addDaysOff(schedule, buildRange(16, 18, ' Trip ')).daysOff).toEqual([
    buildRange(16, 18, 'Trip'),
    buildRange(25, 25),
  ]);
});

test('a new range takes its dates from the days off that it intersects', () => {
  const schedule = buildSchedule({ daysOff: [buildRange(16, 18), buildRange(20, 22)] });

  expect(addDaysOff(schedule, buildRange(18, 20, 'Trip')).daysOff).toEqual([
    buildRange(16, 17),
    buildRange(18, 20, 'Trip'),
    buildRange(21, 22),
  ]);
});

test('opening one date splits its range', () => {
  const schedule = buildSchedule({ daysOff: [buildRange(15, 19, 'Break')] });

  expect(removeDaysOff(schedule, buildRange(17, 17)).daysOff).toEqual([
    buildRange(15, 16, 'Break'),
    buildRange(18, 19, 'Break'),
  ]);
});

test('deleting a past vacation keeps the named day within it', () => {
  const daysOff = [buildRange(17, 17, 'Holiday'), buildRange(15, 19)];

  expect(deleteDaysOffEntry(buildSchedule({ daysOff }), daysOff[1]).daysOff).toEqual([daysOff[0]]);
});
