import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/layout/fit-text';
import { useAdapters } from '@/platform/adapters-context';

import { ImageLoadsContext } from './ScenePhoto';

/** `renderScene` returns layers that fill a view of `viewSize` points. */
export type Scene = { pixelSize: Size; renderScene: (viewSize: Size) => ReactNode };

type SceneCapture = {
  /** Returns the URI of a temporary PNG. If the full size fails, it renders at half size and scales up. */
  captureScene: (scene: Scene) => Promise<string>;
  /** Render this before the screen, which then covers it. Android loads an SVG image only when its view is drawn. */
  captureView: ReactElement | null;
};

export function useSceneCapture(): SceneCapture {
  const { imageExporter, deviceInfo } = useAdapters();
  const viewRef = useRef<View>(null);
  const [captureView, setCaptureView] = useState<ReactElement | null>(null);

  async function captureAtScale({ pixelSize, renderScene }: Scene, scale: number): Promise<string> {
    const pointsPerPixel = scale / deviceInfo.getPixelRatio();
    const viewSize = { width: pixelSize.width * pointsPerPixel, height: pixelSize.height * pointsPerPixel };
    const imageLoads: Promise<void>[] = [];
    await new Promise((resolveLayout) =>
      setCaptureView(
        <View key={scale} aria-hidden style={styles.host}>
          <View ref={viewRef} testID="capture-view" collapsable={false} onLayout={resolveLayout} style={viewSize}>
            <ImageLoadsContext value={imageLoads}>{renderScene(viewSize)}</ImageLoadsContext>
          </View>
        </View>,
      ),
    );
    const view = viewRef.current;
    if (!view) throw new Error('captureView was unmounted before its capture');
    return imageExporter.captureImage({
      view,
      pixelSize,
      needsUpscaling: scale < 1,
      imagesLoaded: Promise.all(imageLoads),
    });
  }

  const captureScene = (scene: Scene): Promise<string> =>
    captureAtScale(scene, 1)
      .catch(() => captureAtScale(scene, 0.5))
      .finally(() => setCaptureView(null));

  return { captureScene, captureView };
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
