import type { Size } from '@/domain/layout/fit-text';

export type CropOptions = { pixelSize: Size; labels: { title: string; confirm: string; cancel: string } };

/** `uri` is absolute. */
export type ResolvedPhoto = { uri: string; size: Size };

/** Keeps wallpaper photos in the app's own directory. A `photoUri` is a file name relative to that directory. */
export type PhotoPicker = {
  /** Lets the user choose and crop a photo. Returns its `photoUri`, or null when the user cancels either step. */
  pickPhoto: (options: CropOptions) => Promise<string | null>;
  /** Lets the user crop the original of `photoUri` again. Returns a new `photoUri`, or null when the user cancels. */
  recropPhoto: (photoUri: string, options: CropOptions) => Promise<string | null>;
  /** Rejects when the file is missing or is not an image. */
  resolvePhoto: (photoUri: string) => Promise<ResolvedPhoto>;
  deletePhotosExcept: (photoUri: string | null) => Promise<void>;
};
