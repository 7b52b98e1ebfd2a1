import { buildBellSchedule, buildData, buildRotation, buildSession, TIMETABLE_ID } from '@test/support/builders';
import { advanceTime, pressControl, renderApp } from '@test/support/render-app';
import { exportScene, getCaptureView, listSceneTexts } from '@test/support/scene';
import { act, screen } from '@testing-library/react-native';

async function openImage(timetableFields = {}) {
  const sessions = [buildSession({ teacher: 'Tutor', note: 'Quiz' })];
  const app = await renderApp({ data: buildData({ ...timetableFields, sessions }) });
  await pressControl('Send');
  await pressControl(/^Image/);
  return app;
}

test('exports the name, periods, subjects, rooms and chosen week, and no teacher or note', async () => {
  await openImage({
    bellSchedules: [buildBellSchedule(['09:00-09:50'])],
    rotation: buildRotation(),
  });

  await pressControl('Week B', 'radio');
  await pressControl('Save to Photos');

  expect(listSceneTexts(getCaptureView()).join('|')).toBe('Spring|Mon|Tue|Wed|Thu|Fri|1|09:00|Math|Room 3|Week B');
});

test('exports every week of a rotation by default', async () => {
  await openImage({ rotation: buildRotation({ length: 3 }) });

  await pressControl('Save to Photos');

  expect(listSceneTexts(getCaptureView()).slice(-3)).toEqual(['A', 'B', 'C']);
});

test('confirms a save', async () => {
  await openImage();

  await exportScene();

  expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
});

test('shares a PNG', async () => {
  const { adapters } = await openImage();

  await exportScene('Share');

  expect(adapters.shareSheet.shareFile).toHaveBeenCalledWith(expect.objectContaining({ mimeType: 'image/png' }));
});

test('deletes the temporary file after a share', async () => {
  const { adapters } = await openImage();

  await exportScene('Share');

  expect(adapters.imageExporter.temporaryUris.size).toBe(0);
});

test('reports a failed share', async () => {
  const { adapters } = await openImage();
  adapters.shareSheet.shareFile.mockRejectedValue(new Error('no activity'));

  await exportScene('Share');

  expect(screen.getByText(/^Couldn't share image/)).toBeOnTheScreen();
});

test('has an empty state without classes', async () => {
  const { store } = await openImage();

  act(() => void store.editSchedule(TIMETABLE_ID, (schedule) => ({ ...schedule, sessions: [] })));
  await advanceTime();

  expect(screen.getByText(/your week becomes a picture/)).toBeOnTheScreen();
});
