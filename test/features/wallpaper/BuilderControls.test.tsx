import { allowLoggedErrors } from '@test/fakes/error-log';
import { buildData, buildSession } from '@test/support/builders';
import { advanceTime, pressControl, renderApp } from '@test/support/render-app';
import { layOutPreview, listSceneTexts } from '@test/support/scene';
import { buildDaySessions } from '@test/support/wallpaper';
import { act, fireEvent, screen } from '@testing-library/react-native';

import * as blockText from '@/domain/layout/block-text';
import { DEFAULT_WALLPAPER_CONFIG } from '@/domain/wallpaper/config';

async function openTab(tabName, changes = {}, sessions = [buildSession()]) {
  const wallpaper = { ...DEFAULT_WALLPAPER_CONFIG, ...changes };
  const app = await renderApp({ data: buildData({ sessions, wallpaper }) });
  await pressControl('Make lock screen');
  await pressControl(tabName, 'radio');
  const preview = layOutPreview(/^Lock screen preview/);
  return { ...app, getDrawnPhoto: () => preview.findAllByType('RNSVGImage')[0]?.props.src.uri };
}

async function emitSliderEvent(name, handlerName, value) {
  const slider = screen.getByRole('adjustable', { name }).findByProps({ tapToSeek: true });
  act(() => void slider.props[handlerName](value));
  await advanceTime();
}

describe.each([
  ['Material', 'Strength', 'strength', 55],
  ['Material', 'Detail', 'detail', 15],
  ['Device', 'Top edge of the timetable', 'cardTopPercent', 32],
])('%s slider "%s"', (tabName, name, field, decrementedValue) => {
  test('fits no text and writes no storage during a drag', async () => {
    const fitBlockText = jest.spyOn(blockText, 'fitBlockText');
    const { adapters } = await openTab(tabName);
    const storedJson = adapters.storage.entries.wallpaper;
    fitBlockText.mockClear();

    await emitSliderEvent(name, 'onSlidingStart');
    await emitSliderEvent(name, 'onValueChange', 40);

    expect(fitBlockText).not.toHaveBeenCalled();
    expect(adapters.storage.entries.wallpaper).toBe(storedJson);
  });

  test('stores the value when the drag ends', async () => {
    const { adapters } = await openTab(tabName);

    await emitSliderEvent(name, 'onSlidingComplete', 40);

    expect(JSON.parse(adapters.storage.entries.wallpaper)[field]).toBe(40);
  });

  test('follows a screen reader action', async () => {
    const { getData } = await openTab(tabName);

    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await advanceTime();

    expect(getData().wallpaper[field]).toBe(decrementedValue);
  });
});

test('a palette fits no text again', async () => {
  const fitBlockText = jest.spyOn(blockText, 'fitBlockText');
  await openTab('Theme');
  fitBlockText.mockClear();

  await pressControl('Sunset', 'radio');

  expect(fitBlockText).not.toHaveBeenCalled();
});

test('an edge stops before a name would vanish', async () => {
  const { getData } = await openTab(
    'Device',
    { layout: 'grid', cardTopPercent: 45, cardBottomPercent: 73 },
    buildDaySessions(12),
  );

  fireEvent(screen.getByRole('adjustable', { name: /^Bottom edge/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await advanceTime();

  expect(getData().wallpaper.cardBottomPercent).toBe(73);
});

test('the Rooms switch takes the rooms off the picture', async () => {
  await openTab('Layout');

  await pressControl('Rooms', 'switch');

  expect(listSceneTexts(layOutPreview(/^Lock screen preview/))).not.toContain('Room 3');
});

describe('photo', () => {
  test('keeps the old file when the new choice cannot be stored', async () => {
    const { adapters } = await openTab('Photo');
    await pressControl('Choose a photo');
    allowLoggedErrors();
    adapters.storage.isWriteFailing = true;

    await pressControl('Replace');

    expect(adapters.photoPicker.photoUris).toContain('photo1.jpg');
  });

  test('offers another crop for a device of another shape', async () => {
    const { adapters } = await openTab('Photo');
    await pressControl('Choose a photo');
    await pressControl('Device', 'radio');
    await pressControl('Tablet portrait', 'radio');

    await pressControl('Crop again');

    expect(adapters.photoPicker.recropPhoto.mock.lastCall[1].pixelSize).toEqual({ width: 2048, height: 2732 });
    expect(screen.queryByText('Crop again')).toBeNull();
  });

  test('is cropped to the shape of the chosen device', async () => {
    const { adapters } = await openTab('Photo', { device: 'tabletLandscape' });

    await pressControl('Choose a photo');

    expect(adapters.photoPicker.pickPhoto.mock.lastCall[0].pixelSize).toEqual({ width: 2732, height: 2048 });
  });

  test.each(['Replace', 'Crop'])('%s draws the new file and deletes the old one', async (buttonName) => {
    const { adapters, getDrawnPhoto } = await openTab('Photo');
    await pressControl('Choose a photo');

    await pressControl(buttonName);

    expect(getDrawnPhoto()).toBe('file:///photos/photo2.jpg');
    expect(adapters.photoPicker.photoUris).toEqual(['photo2.jpg']);
  });

  test('stays when the picker is cancelled', async () => {
    const { adapters, getDrawnPhoto } = await openTab('Photo');
    await pressControl('Choose a photo');
    adapters.photoPicker.pickPhoto.mockResolvedValue(null);

    await pressControl('Replace');

    expect(getDrawnPhoto()).toBe('file:///photos/photo1.jpg');
  });

  test('is deleted by Remove', async () => {
    const { adapters, getDrawnPhoto } = await openTab('Photo');
    await pressControl('Choose a photo');

    await pressControl('Remove');

    expect(getDrawnPhoto()).toBeUndefined();
    expect(adapters.photoPicker.photoUris).toEqual([]);
  });

  test('gives a message when the picker fails', async () => {
    const { adapters } = await openTab('Photo');
    adapters.photoPicker.pickPhoto.mockRejectedValue(new Error('not an image'));

    await pressControl('Choose a photo');

    expect(screen.getByText(/^Couldn't open that photo/)).toBeOnTheScreen();
  });

  test("gives a message and the theme's background when its file is missing", async () => {
    const { getDrawnPhoto } = await openTab('Photo', { photoUri: 'missing.jpg' });

    expect(screen.getByText(/^Your photo can't be opened/)).toBeOnTheScreen();
    expect(getDrawnPhoto()).toBeUndefined();
  });
});
