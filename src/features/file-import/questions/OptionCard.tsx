import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { BUTTON_HEIGHT, RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { Touchable } from '@/ui/Touchable';

type OptionCardProps = { title: string; description?: string; isSelected: boolean; onPress: () => void };

export function OptionCard({ title, description, isSelected, onPress }: OptionCardProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, { backgroundColor: isSelected ? colors.accentSurface : colors.surface }]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'textSecondary'} size={22} />
      <View style={styles.text}>
        <Text variant="bodyBold">{title}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
});
