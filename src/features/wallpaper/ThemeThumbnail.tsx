import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { CLASS_COLORS } from '@/domain/layout/color';
import type { ThemeName, ThemeSettings } from '@/domain/wallpaper/config';
import { getDisplayColor } from '@/domain/wallpaper/glass';
import { DEFAULT_CARD_BORDER_COLOR, getPalette, THEMES } from '@/domain/wallpaper/themes';
import { ClassBlocks } from '@/ui/scene/ClassShapes';

import { Background } from './scene/Background';

/** Wider than any thumbnail, which shows its middle. */
const SIZE = { width: 100, height: 72 };
const CARD = { x: 26, y: 20, width: 48, height: 45, rx: 6 };
const GLASS_OPACITY = 0.55;
const BLOCK_RADIUS_SCALE = 0.3;
const BLOCKS = [0, 1, 2, 3, 0, 1, 2, 3].map((colorIndex, index) => {
  const rect = { x: 29.5 + 14.2 * (index % 3), y: 23.5 + 13.2 * Math.floor(index / 3), width: 12.6, height: 11.6 };
  return {
    rect,
    marker: { x: rect.x + 3.3, y: rect.y + 1.6, width: 6, height: 1.4 },
    color: CLASS_COLORS[colorIndex]!,
  };
});
/** The outline of a word in heavy capitals, which stands for big text. */
const HEADLINE_PATH = [
  'M27.1 20.5L30.4 20.5L32.6 13.1L32.7 13.1L34.9 20.5L38.2 20.5L42 7.6L38.2 7.6L36.4 15.7L36.3 15.7L34.2 7.6L31.2 7.6L29 15.7L28.9 15.7L27.1 7.6L23.3 7.6',
  'M43.2 20.5L52.4 20.5L52.4 17.7L46.6 17.7L46.6 15.4L51.9 15.4L51.9 12.7L46.6 12.7L46.6 10.3L52.4 10.3L52.4 7.6L43.2 7.6',
  'M54.2 20.5L63.4 20.5L63.4 17.7L57.6 17.7L57.6 15.4L63 15.4L63 12.7L57.6 12.7L57.6 10.3L63.5 10.3L63.5 7.6L54.2 7.6',
  'M65.2 20.5L68.6 20.5L68.6 17.1L69.8 15.6L72.8 20.5L76.9 20.5L72.4 13.3L76.8 7.6L72.8 7.6L68.8 12.8L68.6 12.8L68.6 7.6L65.2 7.6',
].join('');

type ThemeThumbnailProps = Pick<ThemeSettings, 'paletteIndex' | 'material'> & {
  theme: ThemeName;
  photoSource: string | null;
};

/** A theme in its chosen palette. It has a few large blocks and no text, which would be illegible at this size. */
export function ThemeThumbnail({ theme, paletteIndex, material, photoSource }: ThemeThumbnailProps): ReactElement {
  const palette = getPalette(theme, paletteIndex);
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE.width} ${SIZE.height}`} preserveAspectRatio="xMidYMid slice">
        <Background palette={palette} size={SIZE} photoSource={photoSource} isThumbnail />
        {theme === 'bigText' && <Path d={HEADLINE_PATH} fill={getDisplayColor(palette, photoSource !== null)} />}
        <Rect
          {...CARD}
          fill={palette.cardColor}
          fillOpacity={material === 'glass' ? GLASS_OPACITY : 1}
          stroke={palette.cardBorderColor ?? DEFAULT_CARD_BORDER_COLOR}
          strokeWidth={0.6}
        />
        <ClassBlocks classes={BLOCKS} palette={palette} radius={THEMES[theme].blockRadius * BLOCK_RADIUS_SCALE} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 0.86,
    maxHeight: SIZE.height,
    borderRadius: 11,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
