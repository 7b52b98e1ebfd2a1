import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import type { FittedText } from '@/domain/layout/fit-text';
import { FONT_FAMILIES } from '@/ui/theme/tokens';

type FittedLinesProps = {
  text: FittedText;
  weight: keyof typeof FONT_FAMILIES;
  color: string;
  decoration?: TextStyle['textDecorationLine'];
};

/** Centred text whose lines and size are already computed, the user's text size included. */
export function FittedLines({ text, weight, color, decoration }: FittedLinesProps): ReactElement | null {
  const { lines, fontSize, lineHeight } = text;
  if (lines.length === 0) return null;
  const fontStyle = { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, color, textDecorationLine: decoration };
  return (
    <Text allowFontScaling={false} numberOfLines={lines.length} style={[styles.text, fontStyle]}>
      {lines.join('\n')}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', includeFontPadding: false },
});
