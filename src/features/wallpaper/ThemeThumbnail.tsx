import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/layout/fit-text';
import type { WallpaperConfig } from '@/domain/wallpaper/config';
import type { WallpaperLayout } from '@/domain/wallpaper/wallpaper-layout';
import { useLayoutSize } from '@/ui/use-layout-size';

import { TextBars } from './scene/TextBars';
import { WallpaperScene } from './scene/WallpaperScene';

type ThemeThumbnailProps = { layout: WallpaperLayout; config: WallpaperConfig; photoSource: string | null };

function scaleToCover({ width, height }: Size, frame: Size): Size {
  const scale = Math.max(frame.width / width, frame.height / height);
  return { width: width * scale, height: height * scale };
}

/** The user's own wallpaper in a theme, without the empty area under the clock. */
export function ThemeThumbnail(sceneProps: ThemeThumbnailProps): ReactElement {
  const [frameSize, handleLayout] = useLayoutSize();
  const viewSize = frameSize && scaleToCover(sceneProps.layout.size, frameSize);
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.frame}>
      {viewSize && (
        <View style={viewSize}>
          <WallpaperScene {...sceneProps} viewSize={viewSize} TextComponent={TextBars} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 96,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: 11,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
