import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/layout/fit-text';
import type { GridRect } from '@/domain/layout/week-layout';
import type { WidgetBlock } from '@/domain/widgets/snapshot-format';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { getRectStyle } from '@/ui/week-grid/grid-context';

import { FittedWidgetText } from './WidgetText';

const BLOCK_MARGIN = 1.25;
const TEXT_INSET = 6;

type PreviewBlockProps = {
  block: GridRect & Pick<WidgetBlock, 'subject' | 'color' | 'textColor'>;
  /** The size in points that the fractions of `block` refer to. */
  parentSize: Size;
  isMuted: boolean;
  isCurrent: boolean;
};

export function PreviewBlock({ block, parentSize, isMuted, isCurrent }: PreviewBlockProps): ReactElement {
  const colors = useColors();
  return (
    <View style={getRectStyle(block)}>
      <View style={[styles.block, { backgroundColor: isMuted ? colors.surface : block.color }]}>
        <FittedWidgetText
          text={block.subject}
          width={block.width * parentSize.width - TEXT_INSET}
          height={block.height * parentSize.height - 2 * BLOCK_MARGIN}
          maxFontSize={10.5}
          minFontSize={9}
          style={[styles.text, { color: isMuted ? colors.textSecondary : block.textColor }]}
        />
      </View>
      {isCurrent && <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.text }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, justifyContent: 'center', margin: BLOCK_MARGIN, borderRadius: RADII.block, overflow: 'hidden' },
  text: { textAlign: 'center' },
  outline: { borderWidth: 2, borderRadius: RADII.block + BLOCK_MARGIN },
});
