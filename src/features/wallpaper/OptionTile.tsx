import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/Icon';
import { CompactText } from '@/ui/Text';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { Touchable } from '@/ui/Touchable';
import { useFontScale } from '@/ui/use-font-scale';

type OptionTileProps = { icon: LucideIcon; label: string; isSelected: boolean; onPress: () => void };

/** Unlike a chip, a tile has space for a `label` of two lines. */
export function OptionTile({ icon, label, isSelected, onPress }: OptionTileProps): ReactElement {
  const colors = useColors();
  const isTextEnlarged = useFontScale() > 1;
  const contentColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label.replace('\n', ' ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: isSelected ? colors.accent : colors.surface }]}
    >
      {!isTextEnlarged && <Icon icon={icon} color={contentColor} size={18} />}
      <CompactText variant="captionBold" color={contentColor} align={isTextEnlarged ? 'center' : undefined}>
        {label}
      </CompactText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 4,
    borderRadius: RADII.button,
  },
});
