import { copyFile, DocumentDirectoryPath, mkdir, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { Image, Platform } from 'react-native';
import { openCropper } from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { createId } from '@/domain/common/id';
import type { Size } from '@/domain/layout/fit-text';
import type { CropOptions, PhotoPicker } from '@/platform/photo-picker';

import { waitForTimeout } from './wait-for-timeout';

/** iOS cannot present the cropper while the picker is still sliding out. */
const IOS_PICKER_DISMISSAL_MS = 600;
/** Bounds the memory that the cropper needs and the size of the original that is kept. */
const MAX_ORIGINAL_SIDE_PX = 4096;
/** Fresco, Android's image decoder, halves the resolution of a local image with a longer side than this. */
const MAX_ANDROID_SIDE_PX = 2048;
const ORIGINAL_PREFIX = 'original-';

function getPhotoDirectory(): string {
  return `${DocumentDirectoryPath}/wallpaper`;
}

/** The system clears its temporary directories eventually, so a failure here needs no handling. */
async function deleteTemporaryFile(uri: string): Promise<void> {
  await unlink(uri).catch(() => {});
}

function getCropSize({ width, height }: Size): Size {
  const scale = Platform.OS === 'android' ? Math.min(1, MAX_ANDROID_SIDE_PX / Math.max(width, height)) : 1;
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Returns the path of a temporary file, or null when the user cancels. */
async function requestCrop(originalUri: string, { pixelSize, labels }: CropOptions): Promise<string | null> {
  try {
    const { path } = await openCropper({
      path: originalUri,
      mediaType: 'photo',
      ...getCropSize(pixelSize),
      compressImageQuality: 0.92,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.confirm,
      cropperCancelText: labels.cancel,
    });
    return path;
  } catch (error) {
    if ((error as { code?: string }).code === 'E_PICKER_CANCELLED') return null;
    throw error;
  }
}

/** Each crop gets a new name, because both platforms cache images by URI. */
async function cropAndStore(originalUri: string, options: CropOptions): Promise<string | null> {
  const cropPath = await requestCrop(originalUri, options);
  if (cropPath === null) return null;
  const photoUri = `${createId()}.jpg`;
  try {
    await mkdir(getPhotoDirectory(), { NSURLIsExcludedFromBackupKey: true });
    await copyFile(cropPath, `${getPhotoDirectory()}/${photoUri}`);
    await copyFile(originalUri, `${getPhotoDirectory()}/${ORIGINAL_PREFIX}${photoUri}`);
    return photoUri;
  } finally {
    await deleteTemporaryFile(cropPath);
  }
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(options) {
      const { didCancel, errorCode, assets } = await launchImageLibrary({
        mediaType: 'photo',
        assetRepresentationMode: 'compatible',
        maxWidth: MAX_ORIGINAL_SIDE_PX,
        maxHeight: MAX_ORIGINAL_SIDE_PX,
      });
      if (didCancel) return null;
      const originalUri = assets?.[0]?.uri;
      if (!originalUri) throw new Error(`launchImageLibrary returned no asset, errorCode ${errorCode}`);
      try {
        if (Platform.OS === 'ios') await waitForTimeout(IOS_PICKER_DISMISSAL_MS);
        return await cropAndStore(originalUri, options);
      } finally {
        await deleteTemporaryFile(originalUri);
      }
    },
    recropPhoto: (photoUri, options) =>
      cropAndStore(`file://${getPhotoDirectory()}/${ORIGINAL_PREFIX}${photoUri}`, options),
    async resolvePhoto(photoUri) {
      const uri = `file://${getPhotoDirectory()}/${photoUri}`;
      // An SVG image has no error event. Android reports a size of -1 for a file that is not an image.
      const size = await Image.getSize(uri);
      if (size.width <= 0) throw new Error(`photoUri must name an image, received ${photoUri}`);
      return { uri, size };
    },
    async deletePhotosExcept(photoUri) {
      const files = await readDir(getPhotoDirectory());
      const unusedFiles = files.filter(({ name }) => name.replace(ORIGINAL_PREFIX, '') !== photoUri);
      await Promise.all(unusedFiles.map(({ path }) => unlink(path)));
    },
  };
}
