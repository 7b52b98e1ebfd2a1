import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { CardEdges } from '@/domain/wallpaper/config';
import type { WallpaperTarget } from '@/domain/wallpaper/target';
import { getContentArea } from '@/domain/wallpaper/wallpaper-layout';
import { SceneLayer } from '@/ui/scene/SceneLayer';
import { DARK_COLORS } from '@/ui/theme/tokens';

type CardOutlineProps = { target: WallpaperTarget; edges: CardEdges; cornerRadius: number };

/** Shows where the card will be while an edge is dragged. The timetable is laid out again only when the drag ends. */
export function CardOutline({ target, edges, cornerRadius }: CardOutlineProps): ReactElement {
  return (
    <SceneLayer size={target.size}>
      <Rect
        {...getContentArea(target, edges)}
        rx={cornerRadius}
        fill={DARK_COLORS.accent}
        fillOpacity={0.25}
        stroke={DARK_COLORS.accent}
        strokeWidth={cornerRadius / 5}
      />
    </SceneLayer>
  );
}
