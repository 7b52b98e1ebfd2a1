import { type ComponentType, Fragment, memo, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { getBlockRadius, type GridStyle } from '@/domain/wallpaper/grid-style';
import type { SceneGrid } from '@/domain/wallpaper/scene-grid';
import type { WeekBadge } from '@/domain/wallpaper/week-badge';

import { TextLines, type TextLinesProps } from './TextLines';

const BORDER_WIDTH = 0.5;
const RULE_OPACITY = 0.12;

type TimetableDrawingProps = {
  grid: SceneGrid;
  badge: WeekBadge | null;
  gridStyle: GridStyle;
  TextComponent?: ComponentType<TextLinesProps>;
};

/** The axes, blocks and week badge of a scene. */
export const TimetableDrawing = memo(function TimetableDrawing({
  grid,
  badge,
  gridStyle,
  TextComponent = TextLines,
}: TimetableDrawingProps): ReactElement {
  const { cardColor, labelColor, getBlockStyle } = gridStyle;
  return (
    <>
      {grid.rules.map((rule, index) => (
        <Rect key={index} {...rule} fill={labelColor} fillOpacity={RULE_OPACITY} />
      ))}
      <TextComponent lines={grid.labels} color={labelColor} />
      {grid.blocks.map(({ rect, marker, color, lines }, index) => {
        const { fill, fillOpacity, textColor, borderColor, markerColor } = getBlockStyle(color);
        return (
          <Fragment key={index}>
            <Rect
              {...rect}
              rx={getBlockRadius(gridStyle, rect, grid.scale)}
              fill={fill}
              fillOpacity={fillOpacity}
              stroke={borderColor}
              strokeWidth={BORDER_WIDTH}
            />
            {markerColor && <Rect {...marker} rx={marker.height / 2} fill={markerColor} />}
            <TextComponent lines={lines} color={textColor} />
          </Fragment>
        );
      })}
      {badge && (
        <>
          <Rect {...badge.rect} rx={badge.rect.height / 2} fill={labelColor} />
          <TextComponent lines={[badge.line]} color={cardColor} />
        </>
      )}
    </>
  );
});
