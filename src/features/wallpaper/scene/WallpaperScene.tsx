import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { Size } from '@/domain/layout/fit-text';
import type { WallpaperConfig } from '@/domain/wallpaper/config';
import { COVERED_TEXT_OPACITY, getDisplayColor, getGlass } from '@/domain/wallpaper/glass';
import { DEFAULT_CARD_BORDER_COLOR, getPalette, THEMES } from '@/domain/wallpaper/themes';
import type { WallpaperLayout } from '@/domain/wallpaper/wallpaper-layout';
import { SceneLayer } from '@/ui/scene/SceneLayer';
import { TextLines } from '@/ui/scene/TextLines';
import { TimetableDrawing } from '@/ui/scene/TimetableDrawing';

import { Backdrop } from './Backdrop';
import { FrostLayer } from './FrostLayer';
import { GlassCard } from './GlassCard';

type WallpaperSceneProps = {
  layout: WallpaperLayout;
  config: WallpaperConfig;
  /** The absolute URI of the photo. */
  photoSource: string | null;
  viewSize: Size;
};

/** The wallpaper itself. The preview and the export both draw this component. */
export function WallpaperScene({ layout, config, photoSource, viewSize }: WallpaperSceneProps): ReactElement {
  const palette = getPalette(config.theme, config.paletteIndex);
  const { blockRadius } = THEMES[config.theme];
  const hasPhoto = photoSource !== null;
  const glass = config.material === 'glass' ? getGlass(config.theme, config, hasPhoto) : null;
  const backdrop = <Backdrop layout={layout} palette={palette} photoSource={photoSource} />;

  return (
    <>
      <SceneLayer size={layout.size}>{backdrop}</SceneLayer>
      {glass && glass.blurRadius > 0 && (
        <FrostLayer layout={layout} blurRadius={glass.blurRadius} viewSize={viewSize}>
          {backdrop}
        </FrostLayer>
      )}
      <SceneLayer size={layout.size}>
        {glass ? (
          <GlassCard layout={layout} blockRadius={blockRadius} glass={glass} detail={config.detail} />
        ) : (
          <>
            <Rect
              {...layout.card}
              fill={palette.cardColor}
              stroke={palette.cardBorderColor ?? DEFAULT_CARD_BORDER_COLOR}
              strokeWidth={1}
            />
            {/* An opaque card would hide most of big text, so the text continues faintly on it. */}
            <TextLines
              lines={layout.bigText.slice(1)}
              color={getDisplayColor(palette, hasPhoto)}
              opacity={COVERED_TEXT_OPACITY.flat}
            />
          </>
        )}
      </SceneLayer>
      <SceneLayer size={layout.size}>
        <TimetableDrawing timetable={layout.timetable} palette={palette} blockRadius={blockRadius} />
      </SceneLayer>
    </>
  );
}
