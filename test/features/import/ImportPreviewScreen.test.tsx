import { buildSessionDraft } from '@test/support/builders';
import { buildDraft } from '@test/support/links';
import { enterText, pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { FileImportScreen } from '@/features/file-import/FileImportScreen';
import { ImportPreviewScreen } from '@/features/import/ImportPreviewScreen';

// The parsers have their own tests, so their screen is replaced by the preview of a given result.
jest.mock('@/features/file-import/FileImportScreen', () => ({ FileImportScreen: jest.fn() }));

const DRAFT = buildDraft({ sessions: [buildSessionDraft(), buildSessionDraft({ subject: 'Art', weekday: 2 })] });

async function openPreview(notices = [], draft = DRAFT) {
  FileImportScreen.mockReturnValue(<ImportPreviewScreen route={{ params: { draft, notices } }} />);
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

  expect(getData().timetables[1]).toMatchObject({ name: 'Autumn', kind: 'own' });
  expect(screen.getByRole('button', { name: /^Autumn, switch/ })).toBeOnTheScreen();
});

test('asks for a label before it saves a separate timetable', async () => {
  const { getData } = await openPreview();

  await pressControl('Save as separate timetable');
  enterText('Whose timetable is this?', 'Child');
  await pressControl('Save as separate timetable');

  expect(getData().timetables[1]).toMatchObject({ label: 'Child', kind: 'imported' });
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

  expect(getData().sessions).toMatchObject([{ subject: 'Art' }]);
});

test('requires one selected class', async () => {
  await openPreview();

  await pressControl(/^Classes/, 'radio');
  await pressControl(/^Math/, 'checkbox');
  await pressControl(/^Art/, 'checkbox');
  await pressControl('Use as my own');

  expect(screen.getByText('Tick at least one class.')).toBeOnTheScreen();
});

test('refuses to save more than 300 selected classes', async () => {
  const sessions = Array.from({ length: 300 }, (_, index) =>
    buildSessionDraft({ weekday: 2 + (index % 2), startMin: Math.floor(index / 2) * 5, durationMin: 5 }),
  );
  const { getData } = await openPreview(
    [{ reason: 'overlap', session: buildSessionDraft() }],
    buildDraft({ sessions }),
  );

  await pressControl(/^Left out/, 'radio');
  await pressControl(/^Include/);
  await pressControl('Use as my own');

  expect(screen.getByText(/300 classes/)).toBeOnTheScreen();
  expect(getData().sessions).toEqual([]);
});

test('saves the other class of an overlap', async () => {
  const { getData } = await openPreview([{ reason: 'overlap', session: buildSessionDraft({ subject: 'Lab' }) }]);

  await pressControl('Left out (1)', 'radio');
  await pressControl(/^Use instead: Lab/);
  await pressControl('Use as my own');

  expect(getData().sessions).toMatchObject([{ subject: 'Lab' }, { subject: 'Art' }]);
});

test('does not count shortened text as left out', async () => {
  await openPreview([{ reason: 'textShortened', title: 'Mathematics' }]);

  await pressControl('Shortened (1)', 'radio');

  expect(screen.getByText('Included, with shortened text')).toBeOnTheScreen();
});

test('renders only the first rows of 900 notices, under their reason', async () => {
  await openPreview(Array.from({ length: 900 }, (_, index) => ({ reason: 'happensOnce', title: `Event ${index}` })));

  await pressControl('Left out (900)', 'radio');

  expect(screen.getByText('Happens once')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Event/).length).toBeLessThan(50);
});
