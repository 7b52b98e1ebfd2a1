import { buildDaysOff, buildSchedule, buildSession } from '@test/support/builders';
import { enterText, pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { FileImportScreen } from '@/features/file-import/FileImportScreen';
import { ImportPreviewScreen } from '@/features/import/ImportPreviewScreen';

// The parsers have their own tests, so their screen is replaced by the preview of a given result.
jest.mock('@/features/file-import/FileImportScreen', () => ({ FileImportScreen: jest.fn() }));

const DRAFT = {
  name: 'Spring',
  schedule: buildSchedule({ sessions: [buildSession(), buildSession({ subject: 'Art', weekday: 2 })] }),
};

async function openPreview(notices = [], repeatsAfterDate = undefined) {
  FileImportScreen.mockReturnValue(
    <ImportPreviewScreen route={{ params: { draft: DRAFT, notices, repeatsAfterDate } }} />,
  );
  const app = await renderApp();
  app.adapters.clipboard.text = 'Mon\tTue';
  await pressControl('Import a timetable');
  await pressControl(/^Paste/);
  return app;
}

test('saves an own timetable under the edited name', async () => {
  const { getData } = await openPreview();

  enterText('Term name', ' Autumn ');
  await pressControl('Use as my own');

  expect(getData().timetables.at(-1)).toMatchObject({ name: 'Autumn', kind: 'own' });
  expect(screen.getByRole('button', { name: /^Autumn, switch/ })).toBeOnTheScreen();
});

test('the same file again continues to the update', async () => {
  await openPreview();

  for (const name of ['Use as my own', /switch or edit/, 'Import a timetable', /^Paste/, 'Continue'])
    await pressControl(name);

  expect(screen.getByText('You already have the latest version.')).toBeOnTheScreen();
});

test('asks for a label before it saves a separate timetable', async () => {
  const { getData } = await openPreview();

  await pressControl('Save as separate timetable');
  enterText('Whose timetable is this?', 'Child');
  await pressControl('Save as separate timetable');

  expect(getData().timetables.at(-1)).toMatchObject({ label: 'Child', kind: 'imported' });
});

test('requires a name', async () => {
  await openPreview();

  enterText('Term name', ' ');
  await pressControl('Use as my own');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('omits a deselected class', async () => {
  const { getData } = await openPreview();

  await pressControl(/^Classes/, 'radio');
  await pressControl(/^Math/, 'checkbox');
  await pressControl('Use as my own');

  expect(getData().timetables.at(-1).schedule.sessions).toMatchObject([{ subject: 'Art' }]);
});

test('requires one selected class', async () => {
  await openPreview();

  await pressControl(/^Classes/, 'radio');
  await pressControl(/^Math/, 'checkbox');
  await pressControl(/^Art/, 'checkbox');
  await pressControl('Use as my own');

  expect(screen.getByText('Tick at least one class.')).toBeOnTheScreen();
});

test('saves the other class of an overlap', async () => {
  const { getData } = await openPreview([{ reason: 'overlap', session: buildSession({ subject: 'Lab' }) }]);

  await pressControl('Left out (1)', 'radio');
  await pressControl(/^Use instead: Lab/);
  await pressControl('Use as my own');

  expect(getData().timetables.at(-1).schedule.sessions).toMatchObject([{ subject: 'Lab' }, { subject: 'Art' }]);
});

test('leads from the weeks to the choice between overlapping classes', async () => {
  await openPreview([{ reason: 'overlap', session: buildSession({ location: 'Room 4' }) }]);

  await pressControl('Choose');

  expect(screen.getByText(/Room 4\sOverlaps Math · Room 3/)).toBeOnTheScreen();
});

test('saves only the ticked all-day events as days off', async () => {
  const offers = [
    buildDaysOff('2027-03-15', '2027-03-19', 'Spring break'),
    buildDaysOff('2027-03-22', '2027-03-22', 'Photo day'),
  ];
  const { getData } = await openPreview(offers.map((daysOff) => ({ reason: 'daysOff', daysOff })));

  await pressControl('Choose');
  await pressControl(/^Spring break/, 'checkbox');
  await pressControl('Use as my own');

  expect(getData().timetables.at(-1).schedule.daysOff).toEqual([offers[0]]);
});

test('ends the repeated weeks of a short file on the chosen day', async () => {
  const { getData } = await openPreview([], '2027-03-12');

  await pressControl('Set last day');
  await pressControl('Friday 26 March', 'checkbox');
  await pressControl('Use as my own');

  expect(getData().timetables.at(-1).schedule.term.endDate).toBe('2027-03-26');
});

test('gives the dates of a notice', async () => {
  await openPreview([{ reason: 'cancelled', title: 'Math', dates: ['2027-03-15', '2027-03-22'] }]);

  await pressControl('Left out (1)', 'radio');

  expect(screen.getByText('Mon 15 March, Mon 22 March')).toBeOnTheScreen();
});

test('does not count shortened text as left out', async () => {
  await openPreview([{ reason: 'textShortened', title: 'Mathematics', dates: [] }]);

  await pressControl('Shortened (1)', 'radio');

  expect(screen.getByText('Included, with shortened text')).toBeOnTheScreen();
});

test('renders only the first rows of 900 notices, under their reason', async () => {
  await openPreview(
    Array.from({ length: 900 }, (_, index) => ({ reason: 'cancelled', dates: [], title: `Event ${index}` })),
  );

  await pressControl('Left out (900)', 'radio');

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Event/).length).toBeLessThan(50);
});
