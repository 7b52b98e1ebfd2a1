import { type PropsWithChildren, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClipPath, Defs, FeGaussianBlur, FeMerge, FeMergeNode, Filter, G, Rect } from 'react-native-svg';

import type { Size } from '@/domain/layout/fit-text';
import type { WallpaperLayout } from '@/domain/wallpaper/wallpaper-layout';
import { useAdapters } from '@/platform/adapters-context';
import { SceneLayer } from '@/ui/scene/SceneLayer';

type FrostLayerProps = PropsWithChildren<{ layout: WallpaperLayout; blurRadius: number; viewSize: Size }>;

/** A blurred copy of `children` in the shape of the card. */
export function FrostLayer({ layout, blurRadius, viewSize, children }: FrostLayerProps): ReactElement {
  const id = useId();
  const { imageExporter, deviceInfo } = useAdapters();
  const { stdDeviation, downscale } = imageExporter.getBlurParameters(blurRadius, viewSize.width / layout.size.width);
  // The layer is a whole number of pixels, so that enlarging it does not enlarge a rounding error.
  const pixelRatio = deviceInfo.getPixelRatio();
  const width = Math.round((viewSize.width * pixelRatio) / downscale) / pixelRatio;
  const height = Math.round((viewSize.height * pixelRatio) / downscale) / pixelRatio;
  const transform = [{ scaleX: viewSize.width / width }, { scaleY: viewSize.height / height }];

  return (
    <View style={[styles.layer, { width, height, transform }]}>
      <SceneLayer size={layout.size}>
        <Defs>
          <ClipPath id={`${id}card`}>
            <Rect {...layout.card} />
          </ClipPath>
          <Filter id={`${id}blur`}>
            <FeGaussianBlur stdDeviation={stdDeviation} result="blurred" />
            {/* A blur is translucent near the edge of the screen. Stacking it keeps the sharp backdrop hidden. */}
            <FeMerge>
              <FeMergeNode in="blurred" />
              <FeMergeNode in="blurred" />
              <FeMergeNode in="blurred" />
            </FeMerge>
          </Filter>
        </Defs>
        <G clipPath={`url(#${id}card)`}>
          <G filter={`url(#${id}blur)`}>{children}</G>
        </G>
      </SceneLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
