import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, type TextStyle, View } from 'react-native';

import { fitBlockText } from '@/domain/layout/block-text';
import { getBlockTextColor } from '@/domain/layout/color';
import type { FittedText } from '@/domain/layout/fit-text';
import type { GridBlock } from '@/domain/layout/week-layout';
import type { SessionDraft } from '@/domain/schedule/types';
import { joinText } from '@/domain/text/join-text';
import { describeSession } from '@/domain/text/session-text';
import { FONT_FAMILIES, RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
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

type ClassBlockProps<Session> = GridBlock<Session> & { isCancelled: boolean; onPress?: (session: Session) => void };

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

function UnmemoizedClassBlock<Session extends SessionDraft>({
  session,
  isCancelled,
  onPress,
  ...rect
}: ClassBlockProps<Session>): ReactElement {
  const colors = useColors();
  const localizer = useLocalizer();
  const gridSize = useGridSize();
  const inset = 2 * (BLOCK_MARGIN + TEXT_PADDING);
  const textBox = { width: rect.width * gridSize.width - inset, height: rect.height * gridSize.height - inset };
  const fontScale = getBlockFontScale(useFontScale(), textBox.width);
  const { subject, location } = fitBlockText(session, textBox, fontScale);

  const color = isCancelled ? colors.textSecondary : getBlockTextColor(session.color);
  const cancelledText = isCancelled ? localizer.translate('common.notThisWeek') : null;
  const accessibleName = joinText([describeSession(session, localizer), cancelledText], ', ');
  const content = (
    <View style={[styles.block, { backgroundColor: isCancelled ? colors.surface : session.color }]}>
      <FittedLines
        text={subject}
        style={{ color, fontFamily: FONT_FAMILIES.bold, textDecorationLine: isCancelled ? 'line-through' : 'none' }}
      />
      <FittedLines text={location} style={{ color, fontFamily: FONT_FAMILIES.medium }} />
    </View>
  );

  if (!onPress)
    return (
      <View accessible role="img" aria-label={accessibleName} style={getRectStyle(rect)}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress(session)}
      style={({ pressed }) => [getRectStyle(rect), pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

// `memo` erases the type parameter.
export const ClassBlock = memo(UnmemoizedClassBlock) as typeof UnmemoizedClassBlock;

const styles = StyleSheet.create({
  block: {
    flex: 1,
    minHeight: 3,
    justifyContent: 'center',
    margin: BLOCK_MARGIN,
    borderRadius: RADII.block,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.7 },
  text: { textAlign: 'center', includeFontPadding: false },
});
