import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { GridBlock } from '@/domain/layout/week-layout';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { getRectStyle, useGridSize } from '@/ui/week-grid/grid-context';

type ShortClassTargetLayerProps = { blocks: GridBlock[]; onPressBlock: (block: GridBlock) => void };

/** Gives each short block a full touch target. It lies under the blocks, because `hitSlop` would cover adjacent ones. */
export function ShortClassTargetLayer({ blocks, onPressBlock }: ShortClassTargetLayerProps): ReactElement[] {
  const colors = useColors();
  const minHeight = MIN_TOUCH_SIZE / useGridSize().height;
  return blocks
    .filter(({ height }) => height < minHeight)
    .map((block) => (
      <Pressable
        key={`${block.left} ${block.top}`}
        aria-hidden
        // With a hardware keyboard on Android, the block itself is the focus stop.
        tabIndex={-1}
        onPress={() => onPressBlock(block)}
        style={({ pressed }) => [
          getRectStyle({ ...block, top: block.top - (minHeight - block.height) / 2, height: minHeight }),
          pressed && { backgroundColor: colors.accentSurface },
        ]}
      />
    ));
}
