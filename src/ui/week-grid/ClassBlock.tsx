import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';

import { BLOCK_MARGIN, fitBlockContent } from '@/domain/layout/block-content';
import type { Size } from '@/domain/layout/fit-text';
import type { GridBlock } from '@/domain/layout/week-layout';
import { describeOccurrence } from '@/domain/text/occurrence-text';
import { useFontScale } from '@/ui/use-font-scale';
import { useLocalizer } from '@/ui/use-localizer';

import { BlockFace } from './BlockFace';
import { getRectStyle, useGridSize } from './grid-context';

type ClassBlockProps = {
  block: GridBlock;
  columnName: string;
  /** The subjects of the grid, from which a shortened subject stays distinct. */
  subjects?: readonly string[];
  onPress?: (block: GridBlock) => void;
};

function getFaceStyle({ left, top, width, height }: GridBlock, gridSize: Size): ViewStyle {
  return {
    position: 'absolute',
    left: left * gridSize.width,
    top: top * gridSize.height,
    width: Math.max(0, width * gridSize.width - 2 * BLOCK_MARGIN),
    height: Math.max(0, height * gridSize.height - 2 * BLOCK_MARGIN),
  };
}

/** Each layout has new blocks, and the React Compiler compares by identity, so the props are compared by value. */
export const ClassBlock = memo(function ClassBlock({
  block,
  columnName,
  subjects,
  onPress,
}: ClassBlockProps): ReactElement {
  const localizer = useLocalizer();
  const gridSize = useGridSize();
  const content = fitBlockContent(block, { gridSize, subjects, fontScale: useFontScale(), localizer });
  const accessibleName = describeOccurrence(block.occurrence, columnName, localizer);
  const faceProps = { occurrence: block.occurrence, content };

  // Only a touch target has to cover the margin, so a read-only block needs no view around its face.
  if (!onPress)
    return (
      <BlockFace
        {...faceProps}
        accessible
        role="img"
        aria-label={accessibleName}
        style={getFaceStyle(block, gridSize)}
      />
    );
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress(block)}
      style={({ pressed }) => [getRectStyle(block), pressed && styles.pressed]}
    >
      <BlockFace {...faceProps} />
    </Pressable>
  );
}, isEqual);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
