import { unlink } from '@dr.pogodin/react-native-fs';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { BlurParameters, CaptureRequest, ImageExporter } from '@/platform/image-exporter';

import { waitForTimeout } from './wait-for-timeout';

const IOS_IMAGE_TIMEOUT_MS = 10_000;
const ANDROID_IMAGE_TIMEOUT_MS = 1000;
/** Layout and load events arrive before the native views have been mounted and drawn. */
const DRAW_DELAY_MS = 100;

// On Android, react-native-svg passes 2 × stdDeviation to RenderScript as a radius in bitmap pixels, capped at 25.
// RenderScript blurs with a standard deviation of 0.4 × radius + 0.6.
const MAX_ANDROID_RADIUS = 25;
const ANDROID_SIGMA_SLOPE = 0.4;
const ANDROID_SIGMA_OFFSET = 0.6;

async function captureOnIos({ view, pixelSize, needsUpscaling, imagesLoaded }: CaptureRequest): Promise<string> {
  const hasLoaded = await Promise.race([imagesLoaded.then(() => true), waitForTimeout(IOS_IMAGE_TIMEOUT_MS)]);
  if (!hasLoaded) throw new Error(`imagesLoaded did not resolve within ${IOS_IMAGE_TIMEOUT_MS} ms`);
  await waitForTimeout(DRAW_DELAY_MS);
  const path = await captureRef(view, {
    format: 'png',
    width: pixelSize.width / PixelRatio.get(),
    height: pixelSize.height / PixelRatio.get(),
    // The default method can return a blank image for a large view, but only it scales the view to the given size.
    useRenderInContext: !needsUpscaling,
  });
  return `file://${path}`;
}

async function captureOnAndroid({ view, pixelSize, imagesLoaded }: CaptureRequest): Promise<string> {
  // A bitmap that the preview has put in the cache is drawn at once and fires no load event.
  await Promise.race([imagesLoaded, waitForTimeout(ANDROID_IMAGE_TIMEOUT_MS)]);
  await waitForTimeout(DRAW_DELAY_MS);
  return captureRef(view, { format: 'png', ...pixelSize });
}

/** iOS ignores the viewBox and reads `stdDeviation` as points. */
function getIosBlurParameters(radius: number, viewScale: number): BlurParameters {
  return { stdDeviation: radius * viewScale, downscale: 1 };
}

function getAndroidBlurParameters(radius: number, viewScale: number): BlurParameters {
  const sigmaPx = radius * viewScale * PixelRatio.get();
  const downscale = Math.ceil(sigmaPx / (ANDROID_SIGMA_SLOPE * MAX_ANDROID_RADIUS + ANDROID_SIGMA_OFFSET));
  const radiusPx = (sigmaPx / downscale - ANDROID_SIGMA_OFFSET) / ANDROID_SIGMA_SLOPE;
  return { stdDeviation: Math.max(0, radiusPx / 2), downscale };
}

export function createImageExporter(): ImageExporter {
  const isIos = Platform.OS === 'ios';
  return {
    captureImage: isIos ? captureOnIos : captureOnAndroid,
    deleteImage: (uri) => unlink(uri),
    getBlurParameters: isIos ? getIosBlurParameters : getAndroidBlurParameters,
  };
}
