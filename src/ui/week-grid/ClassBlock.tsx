import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { fitBlockContent } from '@/domain/layout/block-content';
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

/** Each layout has new blocks, and the React Compiler compares by identity, so the props are compared by value. */
export const ClassBlock = memo(function ClassBlock({
  block,
  columnName,
  subjects,
  onPress,
}: ClassBlockProps): ReactElement {
  const localizer = useLocalizer();
  const content = fitBlockContent(block, { gridSize: useGridSize(), subjects, fontScale: useFontScale(), localizer });
  const accessibleName = describeOccurrence(block.occurrence, columnName, localizer);
  const face = <BlockFace occurrence={block.occurrence} content={content} />;

  if (!onPress)
    return (
      <View accessible role="img" aria-label={accessibleName} style={getRectStyle(block)}>
        {face}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress(block)}
      style={({ pressed }) => [getRectStyle(block), pressed && styles.pressed]}
    >
      {face}
    </Pressable>
  );
}, isEqual);

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
