import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorToken, FONT_FAMILIES } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { useCompactFontScale } from './use-font-scale';

const MAX_FONT_SCALE = 2;

type TextProps = NativeTextProps & { variant?: keyof typeof variants; color?: ColorToken; align?: 'center' | 'right' };

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[variants[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** Text in a box that cannot grow. It follows the user's text size only up to the compact limit. */
export function CompactText({ variant = 'body', style, ...props }: TextProps): ReactElement {
  const fontScale = useCompactFontScale();
  const { fontSize, lineHeight } = variants[variant];
  const scaledStyle = { fontSize: fontSize * fontScale, lineHeight: lineHeight * fontScale };
  return <Text variant={variant} allowFontScaling={false} style={[scaledStyle, style]} {...props} />;
}

const variants = StyleSheet.create({
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 25 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  labelBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.medium, fontSize: 10, lineHeight: 13 },
  smallBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
});
