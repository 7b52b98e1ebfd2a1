import { buildBellSchedule, buildData, buildSession } from '@test/support/builders';
import { pressControl, renderApp } from '@test/support/render-app';

import { resolveDay } from '@/domain/schedule/resolve-day';

const USUAL = buildBellSchedule(['09:00-09:50']);
const ASSEMBLY = buildBellSchedule(['09:20-10:00'], { id: 'assembly', name: 'Assembly' });

/** Returns a function that resolves the sheet's date in the stored schedule. */
async function openDayTimes(fields = {}) {
  const sessions = [buildSession({ weekday: 4, periods: [0] })];
  const { getData } = await renderApp({ data: buildData({ bellSchedules: [USUAL, ASSEMBLY], sessions, ...fields }) });
  await pressControl('Thursday 11 March');
  await pressControl('Other times');
  return () => resolveDay(getData().timetables[0].schedule, '2027-03-11');
}

test('gives the date a named set of times', async () => {
  const getDay = await openDayTimes();

  await pressControl('Assembly', 'radio');
  await pressControl('Save');

  expect(getDay().bellSchedule).toEqual(ASSEMBLY);
});

test('combines a later start with shorter periods', async () => {
  const getDay = await openDayTimes();

  await pressControl('2 h later', 'checkbox');
  await pressControl('10 min shorter', 'checkbox');
  await pressControl('Save');

  expect(getDay().occurrences).toMatchObject([{ startMin: 660, durationMin: 40 }]);
});

test('can be undone', async () => {
  const getDay = await openDayTimes();
  await pressControl('2 h later', 'checkbox');
  await pressControl('Save');

  await pressControl('Undo');

  expect(getDay().bellSchedule).toEqual(USUAL);
});

test('opens Periods on new times for the date', async () => {
  const getDay = await openDayTimes();

  await pressControl('New times');
  await pressControl(/^Period 1/);
  await pressControl('Increase Starts');
  await pressControl('Done');
  await pressControl('Save');

  expect(getDay().bellSchedule).toMatchObject({ name: 'Late start', periods: [{ startMin: 545 }] });
});
