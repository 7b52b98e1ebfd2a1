import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import type { TextLine } from '@/domain/wallpaper/geometry';
import { FONT_FAMILIES } from '@/ui/theme/tokens';

/** On iOS, react-native-svg always requests a weight, which overrides the one that `fontFamily` names. */
const FONT_WEIGHTS = { medium: '500', bold: '700', black: '900' } as const;

type TextLinesProps = { lines: TextLine[]; color: string; opacity?: number };

export function TextLines({ lines, color, opacity }: TextLinesProps): ReactElement[] {
  return lines.map(({ text, x, y, fontSize, weight, anchor }, index) => (
    <Text
      key={index}
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={FONT_FAMILIES[weight]}
      fontWeight={FONT_WEIGHTS[weight]}
      fontSize={fontSize}
      fill={color}
      fillOpacity={opacity}
    >
      {text}
    </Text>
  ));
}
