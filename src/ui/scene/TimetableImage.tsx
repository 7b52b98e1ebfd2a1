import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { ImageLayout } from '@/domain/wallpaper/image-layout';
import { PLAIN_CARD } from '@/domain/wallpaper/palettes/flat';
import { LIGHT_COLORS, RADII } from '@/ui/theme/tokens';

import { SceneLayer } from './SceneLayer';
import { TextLines } from './TextLines';
import { TimetableDrawing } from './TimetableDrawing';

/** The timetable-only image. It is light in either colour scheme, because it is sent to other people. */
export function TimetableImage({ layout }: { layout: ImageLayout }): ReactElement {
  return (
    <SceneLayer size={layout.size}>
      <Rect {...layout.size} fill={PLAIN_CARD.cardColor} />
      <TextLines lines={layout.title} color={LIGHT_COLORS.text} />
      <TimetableDrawing timetable={layout.timetable} palette={PLAIN_CARD} blockRadius={RADII.block} />
    </SceneLayer>
  );
}
