import { type ReactElement, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { Size } from '@/domain/layout/fit-text';
import type { Palette } from '@/domain/wallpaper/palettes/palette';
import { buildPatternPaths } from '@/domain/wallpaper/patterns';
import { ScenePhoto } from '@/ui/scene/ScenePhoto';

/** `glowOpacities` are evenly spaced stops of an eased fade. A linear fade would show a ring where it ends. */
const FULL_DETAIL = { glowOpacities: [1, 0.93, 0.79, 0.61, 0.42, 0.25, 0.11, 0.03, 0], patternRepeatCount: 10 };
const THUMBNAIL_DETAIL = { glowOpacities: [1, 0.42, 0], patternRepeatCount: 6 };

type PaletteShapesProps = { palette: Palette; size: Size; isThumbnail?: boolean };

function PaletteShapes({
  palette: { glows = [], discs = [], pattern },
  size,
  isThumbnail,
}: PaletteShapesProps): ReactElement {
  const id = useId();
  const { glowOpacities, patternRepeatCount } = isThumbnail ? THUMBNAIL_DETAIL : FULL_DETAIL;
  return (
    <>
      <Defs>
        {glows.map(({ color }, index) => (
          <RadialGradient key={index} id={`${id}circle${index}`}>
            {glowOpacities.map((opacity, stopIndex) => (
              <Stop
                key={opacity}
                offset={stopIndex / (glowOpacities.length - 1)}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </RadialGradient>
        ))}
        {discs.map(({ color }, index) => (
          <LinearGradient key={index} id={`${id}circle${glows.length + index}`} x1="0%" y1="0%" x2="0%" y2="100%">
            <Stop offset={0} stopColor={color} stopOpacity={0.9} />
            <Stop offset={1} stopColor={color} stopOpacity={0.2} />
          </LinearGradient>
        ))}
      </Defs>
      {[...glows, ...discs].map(({ x, y, radius }, index) => (
        <Circle
          key={index}
          cx={x * size.width}
          cy={y * size.height}
          r={radius * Math.max(size.width, size.height)}
          fill={`url(#${id}circle${index})`}
        />
      ))}
      {pattern &&
        buildPatternPaths(pattern.name, size, patternRepeatCount).map((path, index) => (
          <Path key={index} d={path} fill={pattern.color} fillOpacity={pattern.opacity} />
        ))}
    </>
  );
}

/** The photo, or else the palette's background. */
export function Background({
  photoSource,
  ...shapeProps
}: PaletteShapesProps & { photoSource: string | null }): ReactElement {
  const { palette, size } = shapeProps;
  return (
    <>
      <Rect {...size} fill={palette.backgroundColor} />
      {/* Android does not redraw an image whose source changes, so another photo is another element. */}
      {photoSource ? (
        <ScenePhoto key={photoSource} uri={photoSource} size={size} />
      ) : (
        <PaletteShapes key={palette.name} {...shapeProps} />
      )}
    </>
  );
}
