import { createFakeAdapters } from '@test/fakes/adapters';
import { buildData, buildRotation, buildSession, TIMETABLE_ID } from '@test/support/builders';
import { advanceTime, pressControl, renderApp } from '@test/support/render-app';
import { exportScene, getCaptureView, layOutCaptureView, layOutPreview, listSceneTexts } from '@test/support/scene';
import { buildDaySessions } from '@test/support/wallpaper';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { SAMPLES } from '../../../dev/samples/samples';

const TWO_WEEKS = buildData({
  rotation: buildRotation(),
  sessions: [buildSession({ rotationIndexes: [0] }), buildSession({ subject: 'Art', rotationIndexes: [1] })],
});

async function openBuilder({ data = buildData({ sessions: [buildSession()] }), adapters } = {}) {
  const app = await renderApp({ data, adapters });
  await pressControl('Make lock screen');
  return app;
}

test('has an empty state without classes', async () => {
  await openBuilder({ data: buildData() });

  expect(screen.getByText(/your week becomes a wallpaper/)).toBeOnTheScreen();
});

test('explains why one-date classes give no picture', async () => {
  await openBuilder({ data: buildData({ sessions: [buildSession({ date: '2027-03-11' })] }) });

  expect(screen.getByText('No repeating classes')).toBeOnTheScreen();
});

test('says before saving that classes have no name', async () => {
  await openBuilder({ data: buildData({ sessions: buildDaySessions(34) }) });
  await pressControl('Layout', 'radio');

  await pressControl('Grid', 'radio');

  expect(screen.getByRole('alert')).toHaveTextContent('This picture has no space to name 34 classes.');
});

test('mounts at most 400 SVG views for a full school week', async () => {
  await openBuilder({ data: buildData(SAMPLES.school[0].draft.schedule) });
  expect(listSceneTexts(layOutPreview(/^Lock screen preview/))).toContain('Coding');

  const svgViews = screen.root.findAll(({ type }) => typeof type === 'string' && type.startsWith('RNSVG'));

  expect(svgViews.length).toBeLessThanOrEqual(400);
});

test('stores the chosen theme with its material', async () => {
  const { adapters } = await openBuilder();

  await pressControl('Pastel', 'radio');

  expect(JSON.parse(adapters.storage.entries.wallpaper)).toMatchObject({ theme: 'pastel', material: 'flat' });
});

test('shows the chosen week and says which it is', async () => {
  await openBuilder({ data: TWO_WEEKS });
  await pressControl('Layout', 'radio');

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

  test('finishes when Back is pressed during it', async () => {
    const { adapters } = await openBuilder();
    await pressControl('Save to Photos');

    await pressControl('Back');
    await layOutCaptureView();

    expect(adapters.photoLibrary.saveImage).toHaveBeenCalled();
  });

  test('keeps its theme until it ends', async () => {
    const { getData } = await openBuilder();
    const pastelOption = screen.getByRole('radio', { name: 'Pastel' });
    await pressControl('Save to Photos');

    fireEvent.press(pastelOption);

    expect(getData().wallpaper.theme).toBe('glass');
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
  async function saveAndReturnHome(...weekNames) {
    const { store } = await openBuilder({ data: TWO_WEEKS });
    await pressControl('Layout', 'radio');
    for (const weekName of weekNames) {
      await pressControl(weekName, 'radio');
      await exportScene();
      await pressControl('Done');
    }
    await pressControl('Back');
    return store;
  }

  async function renameWeekBClass(store, subject) {
    const [first, second] = TWO_WEEKS.timetables[0].schedule.sessions;
    act(
      () =>
        void store.editSchedule(TIMETABLE_ID, (schedule) => ({
          ...schedule,
          sessions: [first, { ...second, subject }],
        })),
    );
    await advanceTime();
  }

  test('appears only after an edit to what the wallpaper shows', async () => {
    const store = await saveAndReturnHome('All weeks');
    expect(screen.queryByRole('button', { name: 'Update' })).toBeNull();

    await renameWeekBClass(store, 'Music');

    expect(screen.getByRole('button', { name: 'Update' })).toBeOnTheScreen();
  });

  test('returns with the next edit after a dismissal', async () => {
    const store = await saveAndReturnHome('All weeks');
    await renameWeekBClass(store, 'Music');
    await pressControl('Dismiss');
    expect(screen.queryByRole('button', { name: 'Update' })).toBeNull();

    await renameWeekBClass(store, 'Drama');

    expect(screen.getByRole('button', { name: 'Update' })).toBeOnTheScreen();
  });

  test('opens the builder on the week that changed', async () => {
    await renameWeekBClass(await saveAndReturnHome('Week B', 'Week A'), 'Music');

    await pressControl('Update');

    expect(screen.getByRole('img', { name: /^Lock screen preview.*Week B$/ })).toBeOnTheScreen();
  });
});
