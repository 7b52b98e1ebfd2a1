import { buildData, buildSession, buildTimetable } from '@test/support/builders';
import { enterText, pressControl, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const TIMETABLE = buildTimetable({ periods: [{ startMin: 540, durationMin: 50 }] });

async function openQuickFill(session = buildSession()) {
  const app = await renderApp({ data: buildData({ timetables: [TIMETABLE], sessions: [session] }) });
  await pressControl(/switch or edit timetables/);
  await pressControl('Quick fill');
  return app;
}

test('plays a light impact for a tap on a cell', async () => {
  const { adapters } = await openQuickFill();

  await pressControl('Tuesday, Period 1', 'checkbox');

  expect(adapters.haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

test('fills a Saturday cell', async () => {
  const { getData } = await openQuickFill();

  await pressControl('Show weekend');
  await pressControl('Saturday, Period 1', 'checkbox');

  expect(getData().sessions[1]).toMatchObject({ subject: 'Math', weekday: 6 });
});

test('keeps a class with a note when its removal is declined', async () => {
  const { getData } = await openQuickFill(buildSession({ note: 'Calculator' }));

  await pressControl(/^Monday/, 'checkbox');
  await pressControl('Keep class');

  expect(getData().sessions).toHaveLength(1);
});

test('undo restores a cleared class with all its fields', async () => {
  const session = buildSession({ note: 'Calculator', teacher: 'Ms Lee' });
  const { getData } = await openQuickFill(session);

  await pressControl(/^Monday/, 'checkbox');
  await pressControl('Delete class');
  await pressControl('Undo');

  expect(getData().sessions).toEqual([session]);
});

test('undo restores a class with the location and colour that its subject has now', async () => {
  const { getData } = await openQuickFill();
  await pressControl(/^Monday/, 'checkbox');

  await pressControl('Edit subject');
  enterText('Location', 'Room 9');
  await pressControl('Pink', 'radio');
  await pressControl('Save');
  await pressControl('Undo');

  expect(getData().sessions).toMatchObject([{ location: 'Room 9', color: '#FFA8D0' }]);
});

test('asks before discarding a typed subject that has no class', async () => {
  await openQuickFill();
  await pressControl('Add subjects');
  enterText('Subject', 'Art');
  await pressControl('Start filling');

  await pressControl('Done');

  expect(screen.getByText('1 subject has no period yet')).toBeOnTheScreen();
});

test('shows markup in a subject as text', async () => {
  await openQuickFill(buildSession({ subject: '<b>R&D</b> {{x}}' }));

  expect(screen.getByText('Tap every <b>R&D</b> {{x}} period.')).toBeOnTheScreen();
});
