import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from './Icon';
import { Text } from './Text';
import { BUTTON_HEIGHT, RADII } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'accentSurface', content: 'accent' },
  danger: { fill: 'dangerSurface', content: 'danger' },
  text: { fill: null, content: 'accent' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({ label, onPress, variant = 'primary', icon, isDisabled, isBusy }: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[content]} />}
      {icon && !isBusy && <Icon icon={icon} color={content} size={20} />}
      <Text variant="bodyBold" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1 },
});
