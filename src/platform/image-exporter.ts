import type { View } from 'react-native';

import type { Size } from '@/domain/layout/fit-text';

export type CaptureRequest = {
  view: View;
  /** The size of the PNG. */
  pixelSize: Size;
  /** True when `view` has fewer pixels than `pixelSize`. */
  needsUpscaling: boolean;
  /** Resolves when every image in `view` has fired its load event. */
  imagesLoaded: Promise<unknown>;
};

/** Draw the blurred layer `downscale` times smaller, with this `stdDeviation`, and enlarge the result. */
export type BlurParameters = { stdDeviation: number; downscale: number };

export type ImageExporter = {
  /** Writes a temporary PNG file and returns its URI. */
  captureImage: (request: CaptureRequest) => Promise<string>;
  /** Deletes a file that `captureImage` wrote. */
  deleteImage: (uri: string) => Promise<void>;
  /** Returns how this renderer blurs by `radius` scene units when one scene unit measures `viewScale` points. */
  getBlurParameters: (radius: number, viewScale: number) => BlurParameters;
};
