import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/layout/fit-text';
import type { WidgetBlock, WidgetRect } from '@/domain/widgets/snapshot-format';
import { BLOCK_INSET, BLOCK_LINE_HEIGHT, MIN_BLOCK_FONT_SIZE } from '@/domain/widgets/week-blocks';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

import { FittedWidgetText, WidgetText } from './WidgetText';

const BLOCK_MARGIN = BLOCK_INSET.height / 2;

type PreviewBlockProps = {
  block: WidgetRect & Pick<WidgetBlock, 'title' | 'style' | 'caption' | 'isMarked' | 'color' | 'textColor'>;
  /** The size in points that the fractions of `block` refer to. */
  parentSize: Size;
  isCurrent: boolean;
};

export function PreviewBlock({ block, parentSize, isCurrent }: PreviewBlockProps): ReactElement {
  const colors = useColors();
  const isFilled = block.style === 'filled';
  const color = isFilled ? block.textColor : colors.textSecondary;
  const width = block.width * parentSize.width;
  const height = block.height * parentSize.height;
  const frame = {
    left: block.left * parentSize.width + BLOCK_MARGIN,
    top: block.top * parentSize.height + BLOCK_MARGIN,
    width: width - 2 * BLOCK_MARGIN,
    height: height - 2 * BLOCK_MARGIN,
  };

  return (
    <View style={[styles.block, frame, { backgroundColor: isFilled ? block.color : colors.surface }]}>
      {block.caption !== '' && (
        <WidgetText size={MIN_BLOCK_FONT_SIZE} style={[styles.text, { color }]}>
          {block.caption}
        </WidgetText>
      )}
      <FittedWidgetText
        text={block.title}
        width={width - BLOCK_INSET.width}
        height={block.caption ? frame.height - BLOCK_LINE_HEIGHT : frame.height}
        maxFontSize={10.5}
        minFontSize={MIN_BLOCK_FONT_SIZE}
        style={[styles.text, { color }, block.style === 'cancelled' && styles.cancelled]}
      />
      {block.isMarked && <View style={[styles.mark, { backgroundColor: color }]} />}
      {isCurrent && <View style={[styles.outline, { borderColor: colors.text }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', justifyContent: 'center', borderRadius: RADII.block },
  text: { textAlign: 'center' },
  cancelled: { textDecorationLine: 'line-through' },
  mark: { position: 'absolute', top: 3, right: 3, width: 4, height: 4, borderRadius: RADII.pill },
  outline: { position: 'absolute', inset: -BLOCK_MARGIN, borderWidth: 2, borderRadius: RADII.block + BLOCK_MARGIN },
});
