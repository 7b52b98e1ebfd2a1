import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from './theme/tokens';
import { useColors } from './theme/use-colors';

type IconProps = { icon: LucideIcon; color?: ColorToken; size?: number };

/** A decorative icon. The control that contains it supplies the accessible name. */
export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}
