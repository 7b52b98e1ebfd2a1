import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { GridBlock } from '@/domain/layout/week-layout';
import type { ClassSession } from '@/domain/schedule/types';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { getRectStyle, useGridSize } from '@/ui/week-grid/grid-context';

type ShortClassTargetLayerProps = {
  blocks: GridBlock<ClassSession>[];
  onPressSession: (session: ClassSession) => void;
};

/** Gives each short block a full touch target. It lies under the blocks, because `hitSlop` would cover adjacent ones. */
export function ShortClassTargetLayer({ blocks, onPressSession }: ShortClassTargetLayerProps): ReactElement[] {
  const colors = useColors();
  const minHeight = MIN_TOUCH_SIZE / useGridSize().height;
  return blocks
    .filter(({ height }) => height < minHeight)
    .map(({ session, ...rect }) => (
      <Pressable
        key={session.id}
        aria-hidden
        tabIndex={-1}
        onPress={() => onPressSession(session)}
        style={({ pressed }) => [
          getRectStyle({ ...rect, top: rect.top - (minHeight - rect.height) / 2, height: minHeight }),
          pressed && { backgroundColor: colors.accentSurface },
        ]}
      />
    ));
}
