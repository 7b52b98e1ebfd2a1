import { buildData, buildSession, buildTimetable } from '@test/support/builders';
import { enterText, pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const DATA = buildData({
  timetables: [buildTimetable(), buildTimetable({ id: 'child', kind: 'imported', label: 'Child' })],
  sessions: [buildSession(), buildSession({ timetableId: 'child', subject: 'Reading' })],
});

async function openSheet(...controlNames) {
  const app = await renderApp({ data: DATA });
  for (const name of [/switch or edit timetables/, ...controlNames]) await pressControl(name);
  return app;
}

test('switches home to the chosen timetable', async () => {
  await openSheet();

  await pressControl(/^Child/, 'radio');

  expect(screen.getByRole('button', { name: /^Reading/ })).toBeOnTheScreen();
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
  const { getData } = await openSheet('Edit', 'Delete Child');
  expect(getData().timetables).toHaveLength(1);

  await pressControl('Undo');

  expect(getData()).toEqual(DATA);
});

test('a double tap on Delete does not delete the next timetable', async () => {
  const timetables = [...DATA.timetables, buildTimetable({ id: 'sibling', kind: 'imported', label: 'Sibling' })];
  const { getData } = await renderApp({ data: { ...DATA, timetables } });

  for (const name of [/switch or edit/, 'Edit', 'Delete Child', 'Delete Sibling']) await pressControl(name);

  expect(getData().timetables.map(({ label }) => label)).toEqual([null, 'Sibling']);
});

test('a duplicate opens on home with the same classes', async () => {
  await openSheet('Edit', 'Duplicate Spring');

  enterText('Term name', 'Fall');
  await pressControl('Create');

  expect(screen.getByRole('button', { name: /^Fall, switch/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Math/ })).toBeOnTheScreen();
});

test('a new timetable takes over the reminders by default', async () => {
  const { getData } = await openSheet('New timetable');

  enterText('Term name', 'Fall');
  await pressControl('Create');

  expect(getData().settings.remindTimetableIds).toEqual([getData().timetables[2].id]);
});

test('reminders stay when the user declines to move them', async () => {
  const { getData } = await openSheet('New timetable');

  enterText('Term name', 'Fall');
  await pressControl(/^Move reminders here/, 'switch');
  await pressControl('Create');

  expect(getData().settings.remindTimetableIds).toEqual(DATA.settings.remindTimetableIds);
});
