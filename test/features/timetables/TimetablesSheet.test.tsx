import { buildBellSchedule, buildData, buildSession, buildTimetable, TIMETABLE_ID } from '@test/support/builders';
import { formatReminderTime } from '@test/support/reminder-builders';
import { advanceTime, enterText, pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { setVacation } from '@/domain/timetable/vacation';

const BELL_SCHEDULES = [buildBellSchedule(['09:00-09:50'])];
const CHILD_SESSIONS = [
  buildSession({ subject: 'Reading', weekday: 3, startMin: 660 }),
  buildSession({ subject: 'Art', weekday: 3, startMin: 880 }),
];
const DATA = buildData({
  timetables: [
    buildTimetable({ bellSchedules: BELL_SCHEDULES, sessions: [buildSession()] }),
    buildTimetable({ id: 'child', kind: 'imported', label: 'Child', sessions: CHILD_SESSIONS }),
  ],
});

async function openSheet(...controlNames) {
  const app = await renderApp({ data: DATA });
  for (const name of [/switch or edit timetables/, ...controlNames]) await pressControl(name);
  return app;
}

test('switches home to the chosen timetable', async () => {
  await openSheet();

  await pressControl(/^Child/, 'radio');

  expect(screen.getByRole('button', { name: /^Reading, Wed/ })).toBeOnTheScreen();
});

test('renames the term', async () => {
  const { getData } = await openSheet('Edit', 'Rename Spring');

  enterText('Term name', ' Summer ');
  await pressControl('Save');

  expect(getData().timetables[0].name).toBe('Summer');
});

test('refuses a blank name', async () => {
  await openSheet('Edit', 'Rename Spring');

  enterText('Term name', ' ');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

test('relabels an imported timetable', async () => {
  const { getData } = await openSheet('Edit', 'Rename Child');

  enterText('Whose timetable is this?', 'Older child');
  await pressControl('Save');

  expect(getData().timetables[1].label).toBe('Older child');
});

test('Undo restores a deleted timetable', async () => {
  const { getData } = await openSheet('Edit', 'Delete Child', 'Delete');
  expect(getData().timetables).toHaveLength(1);

  await pressControl('Undo');

  expect(getData()).toEqual(DATA);
});

test('asks before it deletes a timetable with classes', async () => {
  const { getData } = await openSheet('Edit', 'Delete Child');

  expect(screen.getByText('Delete “Child · Spring”?')).toBeOnTheScreen();
  expect(getData()).toEqual(DATA);
});

test("shows each timetable's day at a glance", async () => {
  await openSheet();

  expect(screen.getByRole('radio', { name: /Reading now · ends 15:30/ })).toBeOnTheScreen();
});

test('a duplicate opens on home with the same classes', async () => {
  await openSheet('Edit', 'Duplicate Spring');

  enterText('Term name', 'Fall');
  await pressControl('Create');

  expect(screen.getByRole('button', { name: /^Fall, switch/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Math, Mon/ })).toBeOnTheScreen();
});

async function createFall(data, ...controlNames) {
  const app = await renderApp({ data });
  for (const name of [/switch or edit timetables/, ...controlNames]) await pressControl(name);
  enterText('Term name', 'Fall');
  return app;
}

test('a new timetable reminds beside the first', async () => {
  const { getData } = await createFall(DATA, 'New timetable');

  await pressControl('Create');

  expect(getData().settings.remindTimetableIds).toEqual([TIMETABLE_ID, getData().timetables[2].id]);
});

test('a duplicate adds no reminder by default', async () => {
  const { getData } = await createFall(DATA, 'Edit', 'Duplicate Spring');

  await pressControl('Create');

  expect(getData().settings.remindTimetableIds).toEqual([TIMETABLE_ID]);
});

describe('during a vacation', () => {
  const vacationData = setVacation(DATA, TIMETABLE_ID, '2027-03-10', '2027-03-22');

  test('a new timetable starts at its end, with the periods and no classes', async () => {
    const { getData } = await createFall(vacationData, 'New timetable');

    await pressControl('Create');

    expect(getData().timetables[2].schedule).toMatchObject({
      term: { startDate: '2027-03-22' },
      bellSchedules: BELL_SCHEDULES,
      sessions: [],
    });
  });

  test.each([
    ['a new timetable', ['New timetable']],
    ['a duplicate', ['Edit', 'Duplicate Spring']],
  ])('%s leaves the evening reminder as the only one before its end', async (_, controlNames) => {
    const { adapters } = await createFall(vacationData, ...controlNames);

    await pressControl('Create');
    await advanceTime(2000);

    const times = adapters.scheduler.reminders.map(formatReminderTime);
    expect(times.filter((time) => time < '2027-03-22')).toEqual(['2027-03-21T19:00']);
  });

  test("another person's timetable does not end the first", async () => {
    const { getData } = await createFall(vacationData, 'New timetable');

    enterText('Whose timetable is this?', 'Younger child');
    await pressControl('Create');

    expect(getData().timetables[0]).toEqual(vacationData.timetables[0]);
  });
});

describe('after the last class', () => {
  const endedTerm = buildTimetable({ term: { startDate: null, endDate: '2027-02-26' }, sessions: [buildSession()] });

  test('a duplicate is a new term', async () => {
    const { getData } = await createFall(buildData({ timetables: [endedTerm] }), 'Edit', 'Duplicate Spring');

    await pressControl('Create');

    expect(getData().timetables[1].schedule.term).toEqual({ startDate: '2027-03-15', endDate: null });
  });

  test('the term after a received one is listed as received', async () => {
    const { getData } = await renderApp({
      data: buildData({ timetables: [{ ...endedTerm, kind: 'imported', label: 'Child' }] }),
    });
    await pressControl(/The term is over/);

    enterText('Term name', 'Fall');
    await pressControl('Create');

    expect(getData().timetables[1]).toMatchObject({ kind: 'imported', label: 'Child' });
  });

  test("home has one card for a vacation's countdown and the next term", async () => {
    await renderApp({
      data: setVacation(
        buildData({ term: { startDate: null, endDate: '2027-03-21' }, sessions: [buildSession()] }),
        TIMETABLE_ID,
        '2027-03-10',
        '2027-03-22',
      ),
    });

    expect(screen.getByRole('button', { name: /D-12 until school/ })).toHaveTextContent(/Set up the next term/);
  });

  test('home opens a next term that exists already', async () => {
    const nextTerm = buildTimetable({ id: 'fall', name: 'Fall', term: { startDate: '2027-03-08', endDate: null } });
    const { getData } = await renderApp({ data: buildData({ timetables: [endedTerm, nextTerm] }) });

    await pressControl(/Open “Fall”/);

    expect(getData().settings.activeTimetableId).toBe('fall');
  });
});
