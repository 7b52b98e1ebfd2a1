import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { PLAIN_GRID_STYLE } from '@/domain/wallpaper/grid-style';
import type { ImageLayout } from '@/domain/wallpaper/image-layout';
import { LIGHT_COLORS } from '@/ui/theme/tokens';

import { SceneLayer } from './SceneLayer';
import { TextLines } from './TextLines';
import { TimetableDrawing } from './TimetableDrawing';

/** The timetable-only image. It is light in either colour scheme, because it is sent to other people. */
export function TimetableImage({ layout }: { layout: ImageLayout }): ReactElement {
  return (
    <SceneLayer size={layout.size}>
      <Rect {...layout.size} fill={PLAIN_GRID_STYLE.cardColor} />
      <TextLines lines={layout.title} color={LIGHT_COLORS.text} />
      <TimetableDrawing grid={layout.grid} badge={layout.badge} gridStyle={PLAIN_GRID_STYLE} />
    </SceneLayer>
  );
}
