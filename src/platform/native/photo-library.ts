import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';

import type { PhotoLibrary } from '@/platform/photo-library';

/** From this API level an app adds to MediaStore without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;
const IOS_DENIAL_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];

/** On iOS the library asks for add-only access by itself. */
async function requestWritePermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
  return (await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE')) === 'granted';
}

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async saveImage(uri) {
      if (!(await requestWritePermission())) return 'denied';
      try {
        // An `album` would need full access to the library.
        await CameraRoll.saveAsset(uri, { type: 'photo' });
        return 'saved';
      } catch (error) {
        if (IOS_DENIAL_CODES.includes((error as { code: string }).code)) return 'denied';
        throw error;
      }
    },
  };
}
