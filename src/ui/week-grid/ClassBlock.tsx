import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, type TextStyle, View } from 'react-native';

import { fitBlockText } from '@/domain/layout/block-text';
import { getBlockTextColor } from '@/domain/layout/color';
import type { FittedText } from '@/domain/layout/fit-text';
import type { GridBlock } from '@/domain/layout/week-layout';
import { describeOccurrence } from '@/domain/text/occurrence-text';
import { FONT_FAMILIES, RADII } from '@/ui/theme/tokens';
import { useFontScale } from '@/ui/use-font-scale';
import { useLocalizer } from '@/ui/use-localizer';

import { getRectStyle, useGridSize } from './grid-context';

const BLOCK_MARGIN = 1.5;
const TEXT_PADDING = 2;
/** Columns of at least this width, as on a tablet, get larger text. */
const WIDE_COLUMN_WIDTH = 110;
const WIDE_COLUMN_FONT_SCALE = 1.25;
/** The width in points of a typical word at font scale 1. */
const TYPICAL_WORD_WIDTH = 42;

type ClassBlockProps = { block: GridBlock; columnName: string; onPress?: (block: GridBlock) => void };

/** Stops growing once a typical word fills the column, so that short subjects stay close to the others in font size. */
function getBlockFontScale(userFontScale: number, textWidth: number): number {
  const fontScale = userFontScale * (textWidth >= WIDE_COLUMN_WIDTH ? WIDE_COLUMN_FONT_SCALE : 1);
  return Math.min(fontScale, Math.max(1, textWidth / TYPICAL_WORD_WIDTH));
}

function FittedLines({ text, style }: { text: FittedText; style: TextStyle }): ReactElement | null {
  const { lines, fontSize, lineHeight } = text;
  if (lines.length === 0) return null;
  return (
    <Text allowFontScaling={false} numberOfLines={lines.length} style={[styles.text, { fontSize, lineHeight }, style]}>
      {lines.join('\n')}
    </Text>
  );
}

/** Each layout has new blocks, and the React Compiler compares by identity, so the props are compared by value. */
export const ClassBlock = memo(function ClassBlock({ block, columnName, onPress }: ClassBlockProps): ReactElement {
  const localizer = useLocalizer();
  const gridSize = useGridSize();
  const { occurrence } = block;
  const inset = 2 * (BLOCK_MARGIN + TEXT_PADDING);
  const textBox = { width: block.width * gridSize.width - inset, height: block.height * gridSize.height - inset };
  const fontScale = getBlockFontScale(useFontScale(), textBox.width);
  const { subject, location } = fitBlockText(occurrence, textBox, fontScale);

  const color = getBlockTextColor(occurrence.color);
  const accessibleName = describeOccurrence(occurrence, columnName, localizer);
  const content = (
    <View style={[styles.block, { backgroundColor: occurrence.color }]}>
      <FittedLines text={subject} style={{ color, fontFamily: FONT_FAMILIES.bold }} />
      <FittedLines text={location} style={{ color, fontFamily: FONT_FAMILIES.medium }} />
    </View>
  );

  if (!onPress)
    return (
      <View accessible role="img" aria-label={accessibleName} style={getRectStyle(block)}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress(block)}
      style={({ pressed }) => [getRectStyle(block), pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}, isEqual);

const styles = StyleSheet.create({
  block: { flex: 1, justifyContent: 'center', margin: BLOCK_MARGIN, borderRadius: RADII.block, overflow: 'hidden' },
  pressed: { opacity: 0.7 },
  text: { textAlign: 'center', includeFontPadding: false },
});
