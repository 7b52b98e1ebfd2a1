import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { fitText, LINE_HEIGHT_RATIO, type Size } from '@/domain/layout/fit-text';
import { Text } from '@/ui/Text';
import type { ColorToken } from '@/ui/theme/tokens';

type WidgetTextProps = TextProps & { size?: number; isBold?: boolean; color?: ColorToken };

/** Text in a widget preview. A preview has a fixed layout, so it ignores the user's text size. */
export function WidgetText({ size = 12, isBold = false, color, style, ...props }: WidgetTextProps): ReactElement {
  return (
    <Text
      variant={isBold ? 'bodyBold' : 'body'}
      color={color ?? (isBold ? 'text' : 'textSecondary')}
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO }, style]}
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
