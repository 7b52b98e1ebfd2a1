import type { Size } from '@/domain/layout/fit-text';

export type CropOptions = { pixelSize: Size; labels: { title: string; confirm: string; cancel: string } };

/** Keeps wallpaper photos in the app's own directory. A `photoUri` is a file name relative to that directory. */
export type PhotoPicker = {
  /** Lets the user choose and crop a photo. Returns its `photoUri`, or null when the user cancels either step. */
  pickPhoto: (options: CropOptions) => Promise<string | null>;
  /** Lets the user crop the original of `photoUri` again. Returns a new `photoUri`, or null when the user cancels. */
  recropPhoto: (photoUri: string, options: CropOptions) => Promise<string | null>;
  /** Returns the absolute URI to draw. Rejects when the file is missing or is not an image. */
  resolvePhoto: (photoUri: string) => Promise<string>;
  deletePhotosExcept: (photoUri: string | null) => Promise<void>;
};
