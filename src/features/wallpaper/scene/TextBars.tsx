import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { measureText } from '@/domain/layout/measure-text';
import type { TextLinesProps } from '@/ui/scene/TextLines';

/** Draws each line as a bar. Phones build a path for every glyph, and text is illegible at thumbnail size anyway. */
export function TextBars({ lines, color }: TextLinesProps): ReactElement | null {
  if (lines.length === 0) return null;
  const bars = lines.map(({ text, x, y, fontSize, weight }) => {
    const width = measureText(text, weight) * fontSize;
    return `M${x - width / 2} ${y}h${width}v${-fontSize / 2}h${-width}z`;
  });
  return <Path d={bars.join('')} fill={color} fillOpacity={0.55} />;
}
