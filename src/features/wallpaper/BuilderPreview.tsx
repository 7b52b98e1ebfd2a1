import type { PropsWithChildren, ReactElement } from 'react';

import type { Size } from '@/domain/layout/fit-text';
import { joinText } from '@/domain/text/join-text';
import { describeRotationWeek } from '@/domain/text/rotation-text';
import type { WallpaperConfig } from '@/domain/wallpaper/config';
import { getPalette } from '@/domain/wallpaper/themes';
import type { WallpaperPlan } from '@/domain/wallpaper/wallpaper-plan';
import { ScenePreview } from '@/ui/scene/ScenePreview';
import { useLocalizer } from '@/ui/use-localizer';

import { CardOutline } from './CardOutline';
import { LockScreenOverlay } from './LockScreenOverlay';
import { WallpaperScene } from './scene/WallpaperScene';

const SCREEN_CORNER_RADIUS = 46;

type BuilderPreviewProps = PropsWithChildren<{
  plan: WallpaperPlan;
  config: WallpaperConfig;
  draft: Partial<WallpaperConfig>;
  photoSource: string | null;
}>;

/** The wallpaper as a lock screen. `children` are banners. */
export function BuilderPreview({ plan, config, draft, photoSource, children }: BuilderPreviewProps): ReactElement {
  const localizer = useLocalizer();
  const { input, layout, rotationIndex } = plan;
  const themeName = localizer.translate(`wallpaper.themes.${config.theme}`);
  const weekName = describeRotationWeek(input.timetable.schedule, rotationIndex, localizer);
  const clockColor = photoSource === null ? getPalette(config.theme, config.paletteIndex).displayColor : undefined;

  function renderScene(viewSize: Size): ReactElement {
    const shownConfig = { ...config, ...draft };
    return (
      <>
        <WallpaperScene layout={layout} config={shownConfig} photoSource={photoSource} viewSize={viewSize} />
        <LockScreenOverlay target={input.target} viewWidth={viewSize.width} color={clockColor} />
        {'cardTopPercent' in draft && (
          <CardOutline target={input.target} edges={shownConfig} cornerRadius={layout.card.rx} />
        )}
      </>
    );
  }

  return (
    <ScenePreview
      accessibleName={joinText([localizer.translate('wallpaper.preview', { theme: themeName }), weekName], ', ')}
      size={layout.size}
      cornerRadius={SCREEN_CORNER_RADIUS}
      renderScene={renderScene}
    >
      {children}
    </ScenePreview>
  );
}
