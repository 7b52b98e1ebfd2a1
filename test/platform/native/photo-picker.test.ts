import { copyFile, mkdir, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { Image, Platform } from 'react-native';
import { openCropper } from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { wallpaperRecordSchema } from '@/domain/formats/v2/wallpaper-record';
import { createPhotoPicker } from '@/platform/native/photo-picker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(async () => {}),
}));

const OPTIONS = { pixelSize: { width: 1080, height: 2400 }, labels: {} };
const picker = createPhotoPicker();

async function pickPhoto() {
  const [photoUri] = await Promise.all([picker.pickPhoto(OPTIONS), jest.runAllTimersAsync()]);
  return photoUri;
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/picked.jpg' }] });
  openCropper.mockResolvedValue({ path: '/cache/crop.jpg' });
});

test('stores the crop under a name that the stored configuration accepts', async () => {
  const photoUri = await pickPhoto();

  expect(copyFile).toHaveBeenCalledWith('/cache/crop.jpg', `/documents/wallpaper/${photoUri}`);
  expect(wallpaperRecordSchema.shape.photoUri.parse(photoUri)).toBe(photoUri);
});

test('excludes the photo directory from iCloud backup', async () => {
  await pickPhoto();

  expect(mkdir).toHaveBeenCalledWith('/documents/wallpaper', { NSURLIsExcludedFromBackupKey: true });
});

test('deletes both temporary files', async () => {
  await pickPhoto();

  expect(unlink.mock.calls).toEqual([['/cache/crop.jpg'], ['file:///cache/picked.jpg']]);
});

test('opens the cropper only after the iOS picker has closed', async () => {
  void picker.pickPhoto(OPTIONS);

  await jest.advanceTimersByTimeAsync(599);
  expect(openCropper).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(openCropper).toHaveBeenCalled();
});

test.each([
  ['ios', 1080, 2400],
  ['android', 922, 2048],
])('crops on %s to %i × %i pixels', async (platform, width, height) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await pickPhoto();

  expect(openCropper.mock.lastCall[0]).toMatchObject({ width, height });
});

test('returns null when the picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await pickPhoto()).toBeNull();
});

test('returns null when the cropper is cancelled', async () => {
  openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  expect(await pickPhoto()).toBeNull();
});

test('rejects when the picker resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(picker.pickPhoto(OPTIONS)).rejects.toThrow('others');
});

test('crops again from the original', async () => {
  await picker.recropPhoto('a.jpg', OPTIONS);

  expect(openCropper.mock.lastCall[0].path).toBe('file:///documents/wallpaper/original-a.jpg');
});

test('resolves a photo in the current document directory', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 1080, height: 2400 });

  expect((await picker.resolvePhoto('a.jpg')).uri).toBe('file:///documents/wallpaper/a.jpg');
});

test('rejects a file without image dimensions', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: -1, height: -1 });

  await expect(picker.resolvePhoto('a.jpg')).rejects.toThrow('a.jpg');
});

test('deletes every file but the current photo and its original', async () => {
  readDir.mockResolvedValue(
    ['a.jpg', 'original-a.jpg', 'b.jpg', 'original-b.jpg'].map((name) => ({ name, path: name })),
  );

  await picker.deletePhotosExcept('a.jpg');

  expect(unlink.mock.calls).toEqual([['b.jpg'], ['original-b.jpg']]);
});
