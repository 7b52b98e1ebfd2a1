import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { fitText, LINE_HEIGHT_RATIO, type Size } from '@/domain/layout/fit-text';
import { type ColorToken, FONT_FAMILIES } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

type WidgetTextProps = TextProps & { size?: number; isBold?: boolean; color?: ColorToken };

/** Text in a widget preview. A preview has a fixed layout, so it ignores the user's text size. */
export function WidgetText({ size = 12, isBold = false, color, style, ...props }: WidgetTextProps): ReactElement {
  const textColor = useColors()[color ?? (isBold ? 'text' : 'textSecondary')];
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        isBold ? styles.bold : styles.medium,
        { color: textColor, fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO },
        style,
      ]}
      {...props}
    />
  );
}

type FittedWidgetTextProps = Size & {
  text: string;
  maxFontSize: number;
  minFontSize: number;
  style?: TextProps['style'];
};

/** Bold text that wraps and shrinks to stay within `width` and `height`. */
export function FittedWidgetText({ text, style, ...options }: FittedWidgetTextProps): ReactElement {
  const { lines, fontSize } = fitText(text, { ...options, weight: 'bold' });
  return (
    <WidgetText isBold size={fontSize} numberOfLines={lines.length} style={style}>
      {lines.join('\n')}
    </WidgetText>
  );
}

const styles = StyleSheet.create({
  medium: { fontFamily: FONT_FAMILIES.medium },
  bold: { fontFamily: FONT_FAMILIES.bold },
});
