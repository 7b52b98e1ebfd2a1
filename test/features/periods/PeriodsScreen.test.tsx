import { buildBellSchedule, buildData, buildSession } from '@test/support/builders';
import { enterText, pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { resolveDay } from '@/domain/schedule/resolve-day';

const USUAL = buildBellSchedule(['09:00-09:50', '10:00-10:50']);
const LATE = buildBellSchedule(['10:30-11:10', '11:15-11:55'], { id: 'late', name: 'Late', weekdays: [1] });

/** Returns a function that returns the stored schedule. */
async function openPeriods(fields = {}) {
  const data = buildData({ bellSchedules: [USUAL], sessions: [buildSession({ periods: [0] })], ...fields });
  const { getData } = await renderApp({ data });
  await pressControl(/switch or edit timetables/);
  await pressControl(/^Periods/);
  return () => getData().timetables[0].schedule;
}

async function openLateTimes() {
  const getSchedule = await openPeriods({ bellSchedules: [USUAL, LATE] });
  await pressControl('Late', 'radio');
  return getSchedule;
}

async function delayFirstPeriod(stepCount = 1) {
  await pressControl(/^Period 1/);
  for (let step = 0; step < stepCount; step++) await pressControl('Increase Starts');
  await pressControl('Done');
}

test('moves a class with its adjusted period', async () => {
  const getSchedule = await openPeriods();

  await delayFirstPeriod();
  await pressControl('Save');

  expect(resolveDay(getSchedule(), '2027-03-08').occurrences[0].startMin).toBe(545);
});

test('names both classes when a move would overlap', async () => {
  const club = buildSession({ subject: 'Club', startMin: 590, durationMin: 10 });
  await openPeriods({ sessions: [buildSession({ periods: [0] }), club] });

  await delayFirstPeriod();
  await pressControl('Save');

  expect(screen.getByText("Math on Monday can't move with its period. Overlaps Club 09:50–10:00.")).toBeOnTheScreen();
});

test('refuses to save overlapping periods', async () => {
  const getSchedule = await openPeriods();

  await delayFirstPeriod(3);
  await pressControl('Save');

  expect(screen.getByText('Periods 1 and 2 overlap. Change one of them.')).toBeOnTheScreen();
  expect(getSchedule().bellSchedules).toEqual([USUAL]);
});

test('sets the period length to an exact minute', async () => {
  const getSchedule = await openPeriods();

  await pressControl('Period length, 50 min');
  await pressControl('Decrease Period length');
  await pressControl('Done');
  await pressControl('Save');

  expect(getSchedule().bellSchedules[0].periods[0].durationMin).toBe(49);
});

test.each([
  [/^Show the week by the hour/, { prefersHourRows: true }],
  [/^Start at period 0/, { firstPeriodNumber: 0 }],
])('the switch %s changes only %j', async (name, changes) => {
  const getSchedule = await openPeriods();
  const expected = { ...getSchedule(), ...changes };

  await pressControl(name, 'switch');
  await pressControl('Save');

  expect(getSchedule()).toEqual(expected);
});

describe('a lower period count', () => {
  const sessions = [buildSession({ periods: [1] })];

  async function saveLowerCount(choice) {
    const getSchedule = await openPeriods({ sessions });
    await pressControl('Decrease Periods a day');
    await pressControl('Save');
    await pressControl(choice);
    return getSchedule;
  }

  test.each([
    ['Delete the class', []],
    ['Keep without a period', [{ time: { kind: 'clock', startMin: 600 } }]],
  ])('offers "%s"', async (choice, expected) => {
    const getSchedule = await saveLowerCount(choice);

    expect(getSchedule().sessions).toMatchObject(expected);
  });

  test('can be undone', async () => {
    const getSchedule = await saveLowerCount('Delete the class');

    await pressControl('Undo');

    expect(getSchedule()).toMatchObject({ bellSchedules: [USUAL], sessions });
  });
});

describe('other times', () => {
  test('apply to the dates that are tapped on the calendar', async () => {
    const getSchedule = await openLateTimes();

    await pressControl(/^Also on/);
    await pressControl(/^Thursday 11 March/, 'checkbox');
    await pressControl(/^Friday 19 March/, 'checkbox');
    await pressControl('Done');
    await pressControl('Save');

    expect(getSchedule().dayOverrides.map(({ date }) => date)).toEqual(['2027-03-11', '2027-03-19']);
  });

  test('say that a class is skipped when its period is not held', async () => {
    await openLateTimes();

    await pressControl(/^Period 1/);
    await pressControl(/^Not held/, 'switch');
    await pressControl('Done');

    expect(screen.getByText('1 class is skipped: its period is not held')).toBeOnTheScreen();
  });

  test('can be renamed', async () => {
    const getSchedule = await openLateTimes();

    await pressControl('Rename or delete');
    enterText('Name', ' Assembly ');
    await pressControl('Done');
    await pressControl('Save');

    expect(getSchedule().bellSchedules[1].name).toBe('Assembly');
  });

  test('can be deleted', async () => {
    const getSchedule = await openLateTimes();

    await pressControl('Rename or delete');
    await pressControl('Delete');
    await pressControl('Save');

    expect(getSchedule().bellSchedules).toEqual([USUAL]);
  });

  test('are refused past the limit', async () => {
    const others = Array.from({ length: 23 }, (_, index) => ({ ...LATE, id: `other-${index}`, weekdays: [] }));
    await openPeriods({ bellSchedules: [USUAL, ...others] });

    await pressControl('Add other times');

    expect(screen.getByText('A timetable holds up to 24 sets of times.')).toBeOnTheScreen();
  });
});

test('asks before leaving with unsaved changes', async () => {
  await openPeriods();

  await pressControl('Increase Break');
  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
