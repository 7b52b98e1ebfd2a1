import { createFakeAdapters } from '@test/fakes/adapters';
import { buildData, buildSession, buildTimetable } from '@test/support/builders';
import { advanceTime, pressControl, renderApp } from '@test/support/render-app';
import { exportScene, getCaptureView, layOutCaptureView, layOutPreview, listSceneTexts } from '@test/support/scene';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function openBuilder({ data = buildData({ sessions: [buildSession()] }), adapters } = {}) {
  const app = await renderApp({ data, adapters });
  await pressControl('Make lock screen');
  return app;
}

test('has an empty state without classes', async () => {
  await openBuilder({ data: buildData() });

  expect(screen.getByText(/your week becomes a wallpaper/)).toBeOnTheScreen();
});

test('stores the chosen theme with its material', async () => {
  const { adapters } = await openBuilder();

  await pressControl('Pastel', 'radio');

  expect(JSON.parse(adapters.storage.entries.wallpaper)).toMatchObject({ theme: 'pastel', material: 'flat' });
});

test('shows the chosen week and says which it is', async () => {
  const timetables = [buildTimetable({ weekRotation: { anchorDate: '2027-03-08', pausesOverBreaks: false } })];
  const sessions = [buildSession({ rotationWeek: 'A' }), buildSession({ subject: 'Art', rotationWeek: 'B' })];
  await openBuilder({ data: buildData({ timetables, sessions }) });

  await pressControl('Week B', 'radio');

  const texts = listSceneTexts(layOutPreview(/^Lock screen preview/));
  expect(texts).toEqual(expect.arrayContaining(['Art', 'Week B']));
  expect(texts).not.toContain('Math');
});

describe('saving', () => {
  test('exports the preview without its clock', async () => {
    await openBuilder();
    const previewTexts = listSceneTexts(layOutPreview(/^Lock screen preview/));

    await pressControl('Save to Photos');

    expect([...listSceneTexts(getCaptureView()), 'Wednesday 10 March', '11:32']).toEqual(previewTexts);
  });

  test('marks the button as busy during a save', async () => {
    await openBuilder();

    fireEvent.press(screen.getByRole('button', { name: 'Save to Photos' }));

    expect(screen.getByRole('button', { name: 'Saving…' })).toBeBusy();
  });

  test('saves once after a double tap', async () => {
    const { adapters } = await openBuilder();
    const button = screen.getByRole('button', { name: 'Save to Photos' });

    act(() => [button, button].forEach((target) => fireEvent.press(target)));
    await layOutCaptureView();

    expect(adapters.photoLibrary.saveImage.mock.calls).toEqual([['file:///cache/1179x2556.png']]);
  });

  test.each([
    ['ios', '3. Choose “Use as Wallpaper”'],
    ['android', '3. Choose “Set as wallpaper”'],
  ])('ends with the guide for %s', async (platform, lastStep) => {
    await openBuilder({ adapters: createFakeAdapters({ platform }) });

    await exportScene();

    expect(screen.getByText(lastStep)).toBeOnTheScreen();
  });

  test('renders at half size and scales up when the full size fails', async () => {
    const { adapters } = await openBuilder();
    adapters.imageExporter.captureImage.mockRejectedValueOnce(new Error('out of memory'));

    await exportScene();
    expect(getCaptureView()).toHaveStyle({ width: 196.5, height: 426 });
    await layOutCaptureView();

    expect(adapters.photoLibrary.saveImage).toHaveBeenCalledWith('file:///cache/1179x2556.png');
  });

  test('links to Settings when permission is denied', async () => {
    const { adapters } = await openBuilder();
    adapters.photoLibrary.saveImage.mockResolvedValue('denied');

    await exportScene();
    await pressControl('Open Settings');

    expect(adapters.deviceInfo.openAppSettings).toHaveBeenCalled();
  });

  test('reports a failed save', async () => {
    const { adapters } = await openBuilder();
    adapters.photoLibrary.saveImage.mockRejectedValue(new Error('disk full'));

    await exportScene();

    expect(screen.getByText(/^Couldn't save image/)).toBeOnTheScreen();
  });

  test('deletes the temporary file of a failed save', async () => {
    const { adapters } = await openBuilder();
    adapters.photoLibrary.saveImage.mockRejectedValue(new Error('disk full'));

    await exportScene();

    expect(adapters.imageExporter.temporaryUris.size).toBe(0);
  });
});

describe('offer on home', () => {
  async function saveAndReturnHome() {
    const { store } = await openBuilder();
    await exportScene();
    await pressControl('Done');
    await pressControl('Back');
    return store;
  }

  async function renameClass(store, subject) {
    act(() => store.applyEdit((data) => ({ ...data, sessions: [buildSession({ subject })] })));
    await advanceTime();
  }

  test('appears only after an edit to what the wallpaper shows', async () => {
    const store = await saveAndReturnHome();
    expect(screen.queryByRole('button', { name: 'Update' })).toBeNull();

    await renameClass(store, 'Art');

    expect(screen.getByRole('button', { name: 'Update' })).toBeOnTheScreen();
  });

  test('stays dismissed after another edit', async () => {
    const store = await saveAndReturnHome();
    await renameClass(store, 'Art');

    await pressControl('Dismiss');
    await renameClass(store, 'Music');

    expect(screen.queryByRole('button', { name: 'Update' })).toBeNull();
  });
});
