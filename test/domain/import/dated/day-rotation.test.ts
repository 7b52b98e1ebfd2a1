import { buildDay, importDays, listSchoolDates } from '@test/support/dated-events';

import { resolvePattern } from '@/domain/schedule/resolve-pattern';
import { getWeekday } from '@/domain/time/date';

const SIX_DAYS = ['ABCD', 'EFGH', 'BCDA', 'FGHE', 'CDAB', 'GHEF'];
const HOLIDAYS = ['2027-03-17', '2027-04-05', '2027-04-06'];

function buildCycle(dates, cycle) {
  return dates.map((date, index) => buildDay(date, cycle[index % cycle.length]));
}

function listPatternColumns(schedule) {
  const [{ columns }] = resolvePattern(schedule, '2027-03-10');
  return columns.map(({ occurrences }) => occurrences.map(({ subject }) => subject).join(''));
}

test.each([2, 3, 6])('finds a rotation of %i days that pauses over days off', (length) => {
  const cycle = SIX_DAYS.slice(0, length);
  const { schedule } = importDays(buildCycle(listSchoolDates(12, HOLIDAYS), cycle));
  expect(schedule.rotation).toMatchObject({ unit: 'day', length, pausesOverBreaks: true, anchors: [{ index: 0 }] });
  expect(listPatternColumns(schedule)).toEqual(cycle);
});

test('finds a rotation that counts days off', () => {
  const days = buildCycle(listSchoolDates(12), SIX_DAYS).filter(([{ date }]) => !HOLIDAYS.includes(date));
  expect(importDays(days).schedule.rotation).toMatchObject({ length: 6, pausesOverBreaks: false });
});

test('adds an anchor where the file restarts the rotation', () => {
  const dates = listSchoolDates(12);
  const { schedule } = importDays([
    ...buildCycle(dates.slice(0, 20), SIX_DAYS),
    ...buildCycle(dates.slice(20), SIX_DAYS),
  ]);
  expect(schedule.rotation.anchors).toEqual([
    { date: '2027-03-01', index: 0 },
    { date: '2027-03-29', index: 0 },
  ]);
});

test('keeps exam days out of the rotation', () => {
  const dates = listSchoolDates(20);
  const { schedule } = importDays([
    ...buildCycle(dates.slice(0, -5), ['ABCD', 'EFGH']),
    ...buildCycle(dates.slice(-5), ['XX']),
  ]);
  expect(listPatternColumns(schedule)).toEqual(['ABCD', 'EFGH']);
});

test('keeps a weekday that always has the same classes out of the rotation', () => {
  const isWednesday = (date) => getWeekday(date) === 3;
  const dates = listSchoolDates(12);
  const { schedule } = importDays([
    ...buildCycle(
      dates.filter((date) => !isWednesday(date)),
      SIX_DAYS.slice(0, 3),
    ),
    ...buildCycle(dates.filter(isWednesday), ['WXYZ']),
  ]);
  expect(schedule.rotation).toMatchObject({ unit: 'day', length: 3, schoolWeekdays: [1, 2, 4, 5] });
});

test('keeps a weekly club on its weekday', () => {
  const dates = listSchoolDates(12);
  const club = dates.filter((date) => getWeekday(date) === 2).map((date) => buildDay(date, 'K', ['16:00-17:00']));
  expect(listPatternColumns(importDays([...buildCycle(dates, SIX_DAYS), ...club]).schedule)).toEqual([
    ...SIX_DAYS,
    'K',
  ]);
});

test.each([1, 2, 12])('reads %i weeks with equal Mondays, Wednesdays and Fridays as a plain week', (weekCount) => {
  const { schedule } = importDays(buildCycle(listSchoolDates(weekCount), ['ABC', 'DEF', 'ABC', 'DEF', 'ABC']));
  expect(schedule.rotation).toBeNull();
});

test('reads three weeks in which half of the lessons alternate as A/B weeks', () => {
  const cycle = ['ABCD', 'BCDE', 'CDEA', 'DEAB', 'EABC', 'ABXY', 'BCYZ', 'CDZX', 'DEXZ', 'EAYX'];
  expect(importDays(buildCycle(listSchoolDates(3), cycle)).schedule.rotation).toMatchObject({
    unit: 'week',
    length: 2,
  });
});
