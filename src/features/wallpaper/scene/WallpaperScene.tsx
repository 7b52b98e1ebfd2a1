import type { ComponentType, ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { Size } from '@/domain/layout/fit-text';
import type { WallpaperConfig } from '@/domain/wallpaper/config';
import { getGlass } from '@/domain/wallpaper/glass';
import { getBigTextColor, THEMES } from '@/domain/wallpaper/themes';
import type { WallpaperLayout } from '@/domain/wallpaper/wallpaper-layout';
import { SceneLayer } from '@/ui/scene/SceneLayer';
import { TextLines, type TextLinesProps } from '@/ui/scene/TextLines';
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
  TextComponent?: ComponentType<TextLinesProps>;
};

/** The wallpaper itself. The preview, the thumbnails and the export all draw this component. */
export function WallpaperScene({
  layout,
  config,
  photoSource,
  viewSize,
  TextComponent,
}: WallpaperSceneProps): ReactElement {
  const theme = THEMES[config.theme];
  const hasPhoto = photoSource !== null;
  const glass = config.material === 'glass' ? getGlass(theme, config, hasPhoto) : null;
  const backdrop = <Backdrop layout={layout} theme={theme} photoSource={photoSource} />;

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
          <GlassCard layout={layout} theme={theme} glass={glass} detail={config.detail} />
        ) : (
          <>
            <Rect {...layout.card} fill={theme.cardColor} stroke="#FFFFFF" strokeOpacity={0.18} strokeWidth={1} />
            {/* An opaque card would cut big text in half, so the text continues faintly on it. */}
            <TextLines lines={layout.bigText} color={getBigTextColor(hasPhoto)} opacity={0.16} />
          </>
        )}
      </SceneLayer>
      <SceneLayer size={layout.size}>
        <TimetableDrawing grid={layout.grid} badge={layout.badge} gridStyle={theme} TextComponent={TextComponent} />
      </SceneLayer>
    </>
  );
}
