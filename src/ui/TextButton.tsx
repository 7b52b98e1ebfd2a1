import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { CompactText } from './Text';
import { MIN_TOUCH_SIZE, RADII } from './theme/tokens';
import { Touchable } from './Touchable';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  color?: 'accent' | 'danger';
  icon?: LucideIcon;
  size?: 'regular' | 'small';
  /** Sets the action apart from adjacent text of the same colour. */
  isUnderlined?: boolean;
};

/** An action at the end of a header, banner or toast. Its text aligns with the container's padding. */
export function TextButton({
  label,
  onPress,
  color = 'accent',
  icon,
  size = 'regular',
  isUnderlined,
}: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <CompactText
        variant={size === 'small' ? 'labelBold' : 'bodyBold'}
        color={color}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </CompactText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    marginHorizontal: -8,
    borderRadius: RADII.button,
  },
  underlined: { textDecorationLine: 'underline' },
});
