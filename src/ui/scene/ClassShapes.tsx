import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { groupByKey } from '@/domain/common/group-by-key';
import { buildRectsPath, type Rect } from '@/domain/wallpaper/geometry';
import { type CardPalette, getClassTone } from '@/domain/wallpaper/palettes/palette';
import type { SceneClass } from '@/domain/wallpaper/scene-timetable';
import { buildBlocksPath, getBlockColors } from '@/domain/wallpaper/themes';

const BORDER_WIDTH = 0.6;

type ClassShapesProps = { classes: Pick<SceneClass, 'color' | 'rect' | 'marker'>[]; palette: CardPalette };

function getPillRadius({ width, height }: Rect): number {
  return Math.min(width, height) / 2;
}

export function ClassMarkers({ classes, palette }: ClassShapesProps): ReactElement[] {
  return [...groupByKey(classes, ({ color }) => getClassTone(palette, color))].map(([tone, group]) => (
    <Path
      key={tone}
      d={buildRectsPath(
        group.map(({ marker }) => marker),
        getPillRadius,
      )}
      fill={tone}
    />
  ));
}

export function ClassBlocks({ classes, palette, radius }: ClassShapesProps & { radius: number }): ReactElement {
  const { fillOpacity, borderColor, hasMarker } = palette.blocks;
  return (
    <>
      {[...groupByKey(classes, ({ color }) => getBlockColors(palette, color).fill)].map(([fill, group]) => (
        <Path
          key={fill}
          d={buildBlocksPath(
            group.map(({ rect }) => rect),
            radius,
          )}
          fill={fill}
          fillOpacity={fillOpacity}
          stroke={borderColor}
          strokeWidth={BORDER_WIDTH}
        />
      ))}
      {hasMarker && <ClassMarkers classes={classes} palette={palette} />}
    </>
  );
}
