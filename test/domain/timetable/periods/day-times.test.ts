import { buildBellSchedule, buildLocalizer, buildSchedule, buildSession } from '@test/support/builders';

import { resolveDay } from '@/domain/schedule/resolve-day';
import { getDayTimes, setDayTimes } from '@/domain/timetable/periods/day-times';

const MONDAY = '2027-03-08';
const NEXT_MONDAY = '2027-03-15';
const USUAL = buildBellSchedule(['09:00-09:50', '10:00-10:50']);
const SCHEDULE = buildSchedule({
  bellSchedules: [USUAL],
  sessions: [buildSession({ periods: [0] }), buildSession({ periods: [1] }), buildSession({ startMin: 960 })],
});
const localizer = buildLocalizer();

const listTimes = (schedule, date) => resolveDay(schedule, date).occurrences.map(localizer.formatTimeRange);
const listNames = ({ bellSchedules }) => bellSchedules.slice(1).map(({ name }) => name);

function changeTimes(schedule, date, changes) {
  return setDayTimes(schedule, date, { ...getDayTimes(schedule, date), ...changes }, localizer);
}

const DELAYED = changeTimes(SCHEDULE, MONDAY, { delayMin: 120 });

test('a delay moves the periods and leaves a class at a clock time', () => {
  expect(listTimes(DELAYED, MONDAY)).toEqual(['11:00–11:50', '12:00–12:50', '16:00–16:50']);
});

test('a delay changes no other date', () => {
  expect(listTimes(DELAYED, NEXT_MONDAY)).toEqual(listTimes(SCHEDULE, NEXT_MONDAY));
});

test('shorter periods keep the breaks between them', () => {
  const schedule = changeTimes(SCHEDULE, MONDAY, { reductionMin: 10 });

  expect(listTimes(schedule, MONDAY)).toEqual(['09:00–09:40', '09:50–10:30', '16:00–16:50']);
});

test('the same delay on another date reuses the bell schedule', () => {
  expect(listNames(changeTimes(DELAYED, NEXT_MONDAY, { delayMin: 120 }))).toEqual(['2 h later']);
});

test('a second delay of one date replaces the first', () => {
  expect(listNames(changeTimes(DELAYED, MONDAY, { delayMin: 60 }))).toEqual(['1 h later']);
});

test('removing the delay leaves nothing behind', () => {
  expect(changeTimes(DELAYED, MONDAY, { delayMin: 0 })).toEqual(SCHEDULE);
});

test('removing the delay keeps a bell schedule that another date uses', () => {
  const schedule = changeTimes(DELAYED, NEXT_MONDAY, { delayMin: 120 });

  expect(listTimes(changeTimes(schedule, MONDAY, { delayMin: 0 }), NEXT_MONDAY)[0]).toBe('11:00–11:50');
});

test('removing the delay keeps a bell schedule that the user has named', () => {
  const schedule = { ...DELAYED, bellSchedules: [USUAL, { ...DELAYED.bellSchedules[1], name: 'Snow' }] };

  expect(listNames(changeTimes(schedule, MONDAY, { delayMin: 0 }))).toEqual(['Snow']);
});

test('a date whose weekday has other times can take the usual ones', () => {
  const late = buildBellSchedule(['10:20-11:00', null], { id: 'late', name: 'Late', weekdays: [1] });

  const schedule = changeTimes({ ...SCHEDULE, bellSchedules: [USUAL, late] }, MONDAY, { base: USUAL });

  expect(listTimes(schedule, MONDAY)).toEqual(listTimes(SCHEDULE, MONDAY));
});

test('a generated name fits the length limit', () => {
  const base = buildBellSchedule(['08:00-08:30', null], { id: 'long', name: 'x'.repeat(30) });

  const schedule = changeTimes({ ...SCHEDULE, bellSchedules: [USUAL, base] }, MONDAY, { base, delayMin: 30 });

  expect(listNames(schedule)[1]).toBe(`${'x'.repeat(28)} 2`);
});
