import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import {
  BLOCK_MARGIN,
  type BlockContent,
  type BlockMark,
  getBlockColors,
  MARK_SIZE,
} from '@/domain/layout/block-content';
import type { Occurrence } from '@/domain/schedule/types';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

import { FittedLines } from './FittedLines';

const MARK_ICONS = { test: Pencil, changed: ArrowLeftRight, added: Plus, note: StickyNote };

function MarkIcon({ mark, color }: { mark: BlockMark; color: string }): ReactElement {
  const Glyph = MARK_ICONS[mark];
  return <Glyph color={color} size={MARK_SIZE} strokeWidth={2.75} />;
}

type BlockFaceProps = ViewProps & { occurrence: Occurrence; content: BlockContent };

/** The visible part of a class block. */
export function BlockFace({ occurrence, content, style, ...viewProps }: BlockFaceProps): ReactElement {
  const colors = useColors();
  const { caption, subject, location, testLabel, marks, padding, isLocationChanged } = content;
  const { fill, text: color } = getBlockColors(occurrence, colors);
  const isCancelled = occurrence.status === 'cancelled';
  return (
    <View
      {...viewProps}
      style={[
        styles.block,
        { backgroundColor: fill },
        marks.length > 0 && { paddingTop: padding.top, paddingRight: padding.right },
        isCancelled && [styles.cancelled, { borderColor: colors.control }],
        style,
      ]}
    >
      <FittedLines text={caption} weight="medium" color={color} />
      <FittedLines text={subject} weight="bold" color={color} decoration={isCancelled ? 'line-through' : undefined} />
      <FittedLines
        text={location}
        weight="medium"
        color={color}
        decoration={isLocationChanged ? 'underline' : undefined}
      />
      {testLabel !== null && (
        <View style={[styles.pill, { backgroundColor: color }]}>
          <FittedLines text={testLabel} weight="bold" color={fill} />
        </View>
      )}
      {marks.length > 0 && (
        <View style={styles.marks}>
          {marks.map((mark) => (
            <MarkIcon key={mark} mark={mark} color={color} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, justifyContent: 'center', margin: BLOCK_MARGIN, borderRadius: RADII.block, overflow: 'hidden' },
  cancelled: { borderWidth: 1, borderStyle: 'dashed' },
  pill: { alignSelf: 'center', marginTop: 1, paddingHorizontal: 5, borderRadius: RADII.pill },
  marks: { position: 'absolute', top: 2, right: 3, flexDirection: 'row', gap: 1 },
});
