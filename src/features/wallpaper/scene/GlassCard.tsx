import { memo, type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';

import type { Glass } from '@/domain/wallpaper/glass';
import { buildGrainPath, getGrainOpacity, GRAIN_TILE_SIZE } from '@/domain/wallpaper/grain';
import { getBlockRadius } from '@/domain/wallpaper/grid-style';
import type { Theme } from '@/domain/wallpaper/themes';
import type { WallpaperLayout } from '@/domain/wallpaper/wallpaper-layout';

/** Pairs of an offset along the card's diagonal and an opacity. */
type GradientStops = [number, number][];

const BORDER_STOPS: GradientStops = [
  [0, 0.75],
  [0.45, 0.14],
  [1, 0.42],
];
const REFLECTION_STOPS: GradientStops = [
  [0, 0.3],
  [0.34, 1],
  [0.345, 0],
  [0.72, 0],
  [0.725, 0.6],
  [1, 0],
];

function DiagonalGradient({ id, stops }: { id: string; stops: GradientStops }): ReactElement {
  return (
    <LinearGradient id={id} x1="0%" y1="0%" x2="100%" y2="100%">
      {stops.map(([offset, opacity]) => (
        <Stop key={offset} offset={offset} stopColor="#FFFFFF" stopOpacity={opacity} />
      ))}
    </LinearGradient>
  );
}

/** Grain is a pattern of specks, because phones do not implement the turbulence filter. */
const GrainPattern = memo(function GrainPattern({ id, detail }: { id: string; detail: number }): ReactElement {
  return (
    <Pattern id={id} patternUnits="userSpaceOnUse" width={GRAIN_TILE_SIZE} height={GRAIN_TILE_SIZE}>
      <Path d={buildGrainPath(detail, 1_234_567)} fill="#FFFFFF" fillOpacity={getGrainOpacity(detail)} />
      <Path d={buildGrainPath(detail, 7_654_321)} fill="#000000" fillOpacity={getGrainOpacity(detail)} />
    </Pattern>
  );
});

type GlassCardProps = { layout: WallpaperLayout; theme: Theme; glass: Glass; detail: number };

export function GlassCard({ layout: { card, grid }, theme, glass, detail }: GlassCardProps): ReactElement {
  const id = useId();
  const { tintColor, tintOpacity, scrimOpacity, reflectionOpacity } = glass;
  const reflectionStops: GradientStops = REFLECTION_STOPS.map(([offset, opacity]) => [
    offset,
    opacity * reflectionOpacity,
  ]);
  return (
    <>
      <Defs>
        <DiagonalGradient id={`${id}border`} stops={BORDER_STOPS} />
        <DiagonalGradient id={`${id}reflection`} stops={reflectionStops} />
        {detail > 0 && <GrainPattern id={`${id}grain`} detail={detail} />}
      </Defs>
      <Rect {...card} fill={tintColor} fillOpacity={tintOpacity} />
      {reflectionOpacity > 0 && <Rect {...card} fill={`url(#${id}reflection)`} />}
      {detail > 0 && <Rect {...card} fill={`url(#${id}grain)`} />}
      {scrimOpacity > 0 &&
        grid.blocks.map(({ rect }, index) => (
          <Rect
            key={index}
            {...rect}
            rx={getBlockRadius(theme, rect, grid.scale)}
            fill={tintColor}
            fillOpacity={scrimOpacity}
          />
        ))}
      <Rect {...card} fill="none" stroke={`url(#${id}border)`} strokeWidth={1} />
    </>
  );
}
