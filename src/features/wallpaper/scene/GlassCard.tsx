import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';

import type { Rect as SceneRect } from '@/domain/wallpaper/geometry';
import type { Glass } from '@/domain/wallpaper/glass';
import { buildGrainPath, getGrainOpacity, GRAIN_TILE_SIZE } from '@/domain/wallpaper/grain';
import { buildBlocksPath } from '@/domain/wallpaper/themes';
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
function GrainPattern({ id, detail }: { id: string; detail: number }): ReactElement {
  return (
    <Pattern id={id} patternUnits="userSpaceOnUse" width={GRAIN_TILE_SIZE} height={GRAIN_TILE_SIZE}>
      <Path d={buildGrainPath(detail, 1_234_567)} fill="#FFFFFF" fillOpacity={getGrainOpacity(detail)} />
      <Path d={buildGrainPath(detail, 7_654_321)} fill="#000000" fillOpacity={getGrainOpacity(detail)} />
    </Pattern>
  );
}

type ScrimProps = { rects: SceneRect[]; radius: number; color: string; opacity: number };

function Scrim({ rects, radius, color, opacity }: ScrimProps): ReactElement {
  return <Path d={buildBlocksPath(rects, radius)} fill={color} fillOpacity={opacity} />;
}

type GlassCardProps = { layout: WallpaperLayout; blockRadius: number; glass: Glass; detail: number };

export function GlassCard({ layout: { card, timetable }, blockRadius, glass, detail }: GlassCardProps): ReactElement {
  const id = useId();
  const { tintColor, tintOpacity, panelScrimOpacity, blockScrimOpacity, reflectionOpacity } = glass;
  const blockRects = timetable.classes.map(({ rect }) => rect);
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
      {panelScrimOpacity > 0 && (
        <Scrim rects={timetable.panels} radius={blockRadius} color={tintColor} opacity={panelScrimOpacity} />
      )}
      {blockScrimOpacity > 0 && timetable.kind === 'grid' && (
        <Scrim rects={blockRects} radius={blockRadius} color={tintColor} opacity={blockScrimOpacity} />
      )}
      <Rect {...card} fill="none" stroke={`url(#${id}border)`} strokeWidth={1} />
    </>
  );
}
