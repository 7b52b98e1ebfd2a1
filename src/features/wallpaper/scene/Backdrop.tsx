import { Fragment, memo, type ReactElement, useId } from 'react';
import { Circle, Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { Size } from '@/domain/layout/fit-text';
import { type BackgroundCircle, getBigTextColor, type Theme } from '@/domain/wallpaper/themes';
import type { WallpaperLayout } from '@/domain/wallpaper/wallpaper-layout';
import { ScenePhoto } from '@/ui/scene/ScenePhoto';
import { TextLines } from '@/ui/scene/TextLines';

/** Evenly spaced stops of an eased fade. A linear fade would show a ring where it ends. */
const GLOW_OPACITIES = [1, 0.93, 0.79, 0.61, 0.42, 0.25, 0.11, 0.03, 0];

function ThemeBackground({ theme, size }: { theme: Theme; size: Size }): ReactElement {
  const id = useId();
  const getCircleProps = ({ x, y, radius }: BackgroundCircle): { cx: number; cy: number; r: number } => ({
    cx: x * size.width,
    cy: y * size.height,
    r: radius * Math.max(size.width, size.height),
  });

  return (
    <>
      {theme.glows.map((glow, index) => (
        <Fragment key={glow.color}>
          <Defs>
            <RadialGradient id={`${id}glow${index}`}>
              {GLOW_OPACITIES.map((opacity, stopIndex) => (
                <Stop
                  key={opacity}
                  offset={stopIndex / (GLOW_OPACITIES.length - 1)}
                  stopColor={glow.color}
                  stopOpacity={opacity}
                />
              ))}
            </RadialGradient>
          </Defs>
          <Circle {...getCircleProps(glow)} fill={`url(#${id}glow${index})`} />
        </Fragment>
      ))}
      {theme.discs.map((disc, index) => (
        <Fragment key={disc.color}>
          <Defs>
            <LinearGradient id={`${id}disc${index}`} x1="0%" y1="0%" x2="0%" y2="100%">
              <Stop offset={0} stopColor={disc.color} stopOpacity={0.9} />
              <Stop offset={1} stopColor={disc.color} stopOpacity={0.2} />
            </LinearGradient>
          </Defs>
          <Circle {...getCircleProps(disc)} fill={`url(#${id}disc${index})`} />
        </Fragment>
      ))}
    </>
  );
}

type BackdropProps = { layout: WallpaperLayout; theme: Theme; photoSource: string | null };

/** Everything behind the card: the photo or the theme's background, and big text. */
export const Backdrop = memo(function Backdrop({ layout, theme, photoSource }: BackdropProps): ReactElement {
  const { size, bigText } = layout;
  return (
    <>
      <Rect {...size} fill={theme.backgroundColor} />
      {/* Android does not redraw an image whose source changes, so another photo is another element. */}
      {photoSource ? (
        <ScenePhoto key={photoSource} uri={photoSource} size={size} />
      ) : (
        <ThemeBackground theme={theme} size={size} />
      )}
      <TextLines lines={bigText} color={getBigTextColor(photoSource !== null)} />
    </>
  );
});
