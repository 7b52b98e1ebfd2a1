import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createImageExporter } from '@/platform/native/image-exporter';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn() }));

const PENDING_PROMISE = new Promise(() => {});

function createExporter(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createImageExporter();
}

async function captureImageOn(platform, changes = {}) {
  const request = {
    view: {},
    pixelSize: { width: 1179, height: 2556 },
    needsUpscaling: false,
    imagesLoaded: Promise.resolve(),
  };
  const [uri] = await Promise.all([
    createExporter(platform).captureImage({ ...request, ...changes }),
    jest.runAllTimersAsync(),
  ]);
  return uri;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockImplementation(async () => (Platform.OS === 'ios' ? '/cache/1.png' : 'file:///cache/1.png'));
});

test.each(['ios', 'android'])('returns a file URI on %s', async (platform) => {
  expect(await captureImageOn(platform)).toBe('file:///cache/1.png');
});

test.each([
  ['ios', { format: 'png', width: 393, height: 852, useRenderInContext: true }],
  ['android', { format: 'png', width: 1179, height: 2556 }],
])('passes the size in the unit of %s', async (platform, expectedOptions) => {
  await captureImageOn(platform);

  expect(captureRef.mock.lastCall[1]).toEqual(expectedOptions);
});

test('uses the iOS method that scales for a half-size view', async () => {
  await captureImageOn('ios', { needsUpscaling: true });

  expect(captureRef.mock.lastCall[1]).toMatchObject({ width: 393, useRenderInContext: false });
});

test('rejects on iOS when the photo does not load', async () => {
  await expect(captureImageOn('ios', { imagesLoaded: PENDING_PROMISE })).rejects.toThrow('imagesLoaded');
});

test('captures on Android when a cached photo fires no load event', async () => {
  expect(await captureImageOn('android', { imagesLoaded: PENDING_PROMISE })).toBe('file:///cache/1.png');
});

test('gives iOS the blur in points of the view', () => {
  expect(createExporter('ios').getBlurParameters(20, 0.5)).toEqual({ stdDeviation: 10, downscale: 1 });
});

test.each([2, 10, 26])("reaches a blur of %i points within Android's cap", (radius) => {
  const { stdDeviation, downscale } = createExporter('android').getBlurParameters(radius, 1);

  expect(stdDeviation).toBeLessThanOrEqual(12.5);
  expect((0.4 * 2 * stdDeviation + 0.6) * downscale).toBeCloseTo(radius * 3);
});
