import { buildData, buildDaysOff, buildRotation, buildSession } from '@test/support/builders';
import { enterText, pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { addDays } from '@/domain/time/date';
import { readWallClock } from '@/domain/time/wall-clock';

const STAFF_DAY = buildDaysOff('2027-03-19', '2027-03-19', 'Staff day');

async function openSchoolYear(fields = {}) {
  const app = await renderApp({ data: buildData({ sessions: [buildSession()], ...fields }) });
  await pressControl('Vacation');
  await pressControl(/^School year/);
  return { ...app, getSchedule: () => app.getData().timetables[0].schedule };
}

describe('term', () => {
  test('sets a first day in the past', async () => {
    const { getSchedule } = await openSchoolYear();

    await pressControl(/^First day/);
    await pressControl('Tuesday 2 March', 'checkbox');

    expect(getSchedule().term.startDate).toBe('2027-03-02');
  });

  test('clears the last day', async () => {
    const { getSchedule } = await openSchoolYear({ term: { startDate: null, endDate: '2027-07-16' } });

    await pressControl(/^Last day/);
    await pressControl('Clear');

    expect(getSchedule().term.endDate).toBeNull();
  });
});

describe('rotation', () => {
  const twoWeeks = {
    rotation: buildRotation(),
    sessions: [buildSession({ rotationIndexes: [0] }), buildSession({ subject: 'Art', rotationIndexes: [1] })],
  };

  test('starts a rotation by day and says which day today is', async () => {
    const { getSchedule } = await openSchoolYear({ sessions: [] });

    await pressControl('By days', 'radio');
    await pressControl(/^Increase/);
    await pressControl(/^Wed 10 March is/);
    await pressControl('Day 3', 'radio');

    expect(getSchedule().rotation).toMatchObject({
      unit: 'day',
      length: 3,
      anchors: [{ date: '2027-03-10', index: 2 }],
    });
  });

  test('says how many classes an end would delete, before it changes any', async () => {
    const { getSchedule } = await openSchoolYear(twoWeeks);

    await pressControl('Every week', 'radio');

    expect(screen.getByRole('alert')).toHaveTextContent('1 class will be deleted.');
    expect(getSchedule()).toMatchObject(twoWeeks);
  });

  test('an end keeps the chosen week', async () => {
    const { getSchedule } = await openSchoolYear(twoWeeks);

    await pressControl('Every week', 'radio');
    await pressControl('Week B', 'radio');
    await pressControl('Change');

    expect(getSchedule()).toMatchObject({ rotation: null, sessions: [{ subject: 'Art' }] });
  });

  test('an end can be undone', async () => {
    const { getSchedule } = await openSchoolYear(twoWeeks);
    await pressControl('Every week', 'radio');
    await pressControl('Change');

    await pressControl('Undo');

    expect(getSchedule()).toMatchObject(twoWeeks);
  });
});

describe('days off', () => {
  test('adds a named range from two taps', async () => {
    const { getSchedule } = await openSchoolYear();
    await pressControl('Add days off');

    enterText('Name', 'Spring break');
    await pressControl('Monday 15 March', 'checkbox');
    await pressControl('Next month');
    await pressControl('Friday 2 April', 'checkbox');
    await pressControl('Add 19 days');

    expect(getSchedule().daysOff).toEqual([buildDaysOff('2027-03-15', '2027-04-02', 'Spring break')]);
  });

  test('skips the reminder of an added day', async () => {
    const { adapters } = await openSchoolYear();
    await pressControl('Add days off');

    await pressControl('Monday 15 March', 'checkbox');
    await pressControl('Add 1 day');

    expect(adapters.scheduler.reminders[0].wallClockMinute).toBe(readWallClock(new Date('2027-03-22T08:50')));
  });

  test('lists a past day that was just added', async () => {
    await openSchoolYear();
    await pressControl('Add days off');

    await pressControl('Monday 1 March', 'checkbox');
    await pressControl('Add 1 day');

    expect(screen.getByText('Mon 1 March')).toBeOnTheScreen();
  });

  test('moves a day off with one tap', async () => {
    const { getSchedule } = await openSchoolYear({ daysOff: [STAFF_DAY] });
    await pressControl(/^Staff day/);

    await pressControl('Friday 26 March', 'checkbox');
    await pressControl('Save');

    expect(getSchedule().daysOff).toEqual([buildDaysOff('2027-03-26', '2027-03-26', 'Staff day')]);
  });

  test('restores a deleted day with Undo', async () => {
    const { getSchedule } = await openSchoolYear({ daysOff: [STAFF_DAY] });
    await pressControl(/^Staff day/);
    await pressControl('Delete');
    expect(getSchedule().daysOff).toEqual([]);

    await pressControl('Undo');

    expect(getSchedule().daysOff).toEqual([STAFF_DAY]);
  });

  test('says why the 401st entry is refused', async () => {
    await openSchoolYear({
      daysOff: Array.from({ length: 400 }, (_, index) => buildDaysOff(addDays('2025-01-01', index))),
    });
    await pressControl('Add days off');

    await pressControl('Monday 15 March', 'checkbox');
    await pressControl('Add 1 day');

    expect(screen.getByRole('alert')).toHaveTextContent('A timetable holds up to 400 entries of days off.');
  });
});

describe('changed days and tests', () => {
  const getDaySheet = (title) => screen.getByRole('heading', { name: title });

  test.each([
    [/Math cancelled/, { isCancelled: true }],
    [/Chapter 4/, { isTest: true, note: 'Chapter 4' }],
  ])('the row %s opens its day', async (rowName, fields) => {
    await openSchoolYear({ sessions: [buildSession({ overrides: [{ date: '2027-03-22', ...fields }] })] });

    await pressControl(rowName);

    expect(getDaySheet('Monday 22 March')).toBeOnTheScreen();
  });

  test('opens a Saturday that has no class', async () => {
    await openSchoolYear();

    await pressControl('Change a day');
    await pressControl('Saturday 20 March', 'checkbox');

    expect(getDaySheet('Saturday 20 March')).toBeOnTheScreen();
  });
});
