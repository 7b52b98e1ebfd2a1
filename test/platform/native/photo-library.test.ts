import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';

import { createPhotoLibrary } from '@/platform/native/photo-library';

jest.mock('@react-native-camera-roll/camera-roll', () => ({ CameraRoll: { saveAsset: jest.fn() } }));

const URI = 'file:///cache/1.png';

afterEach(() => jest.restoreAllMocks());

test('saves without an album, which would need full access', async () => {
  expect(await createPhotoLibrary().saveImage(URI)).toBe('saved');
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(URI, { type: 'photo' });
});

test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])('reports %s as denied', async (code) => {
  CameraRoll.saveAsset.mockRejectedValueOnce({ code });

  expect(await createPhotoLibrary().saveImage(URI)).toBe('denied');
});

test('rejects for any other failure', async () => {
  CameraRoll.saveAsset.mockRejectedValueOnce({ code: 'E_UNABLE_TO_SAVE' });

  await expect(createPhotoLibrary().saveImage(URI)).rejects.toEqual({ code: 'E_UNABLE_TO_SAVE' });
});

test.each([
  [28, 'denied'],
  [29, 'saved'],
])('without write permission, a save on Android API %i is %s', async (apiLevel, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');

  expect(await createPhotoLibrary().saveImage(URI)).toBe(expected);
});
