import type { ReactElement } from 'react';

import type { GridBlock } from '@/domain/layout/week-layout';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useGridSize } from '@/ui/week-grid/grid-context';

import { GridTarget } from './GridTarget';

type ShortClassTargetLayerProps = { blocks: GridBlock[]; onPressBlock: (block: GridBlock) => void };

/** Gives each short block a full touch target. It lies under the blocks, because `hitSlop` would cover adjacent ones. */
export function ShortClassTargetLayer({ blocks, onPressBlock }: ShortClassTargetLayerProps): ReactElement[] {
  const gridHeight = useGridSize().height;
  const minHeight = MIN_TOUCH_SIZE / gridHeight;
  return blocks
    .filter(({ height }) => Math.round(height * gridHeight) < MIN_TOUCH_SIZE)
    .map((block) => (
      <GridTarget
        key={`${block.left} ${block.top}`}
        left={block.left}
        top={block.top - (minHeight - block.height) / 2}
        width={block.width}
        height={minHeight}
        onPress={() => onPressBlock(block)}
      />
    ));
}
