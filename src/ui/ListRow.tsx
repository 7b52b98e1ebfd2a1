import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { type ColorToken, PAGE_MARGIN } from './theme/tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './use-font-scale';

export type ListRowProps = {
  title: string;
  description?: string;
  descriptionColor?: ColorToken;
  icon?: LucideIcon;
  /** The current value, shown at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  isEmphasized?: boolean;
  /** Without `onPress` the row is plain content. With it, a `button` row ends in a chevron. */
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
};

/** A row whose pressed state extends under the page margins. */
export function ListRow({
  title,
  description,
  descriptionColor = 'textSecondary',
  icon,
  value,
  trailing,
  isEmphasized,
  onPress,
  role = 'button',
  isChecked,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <Text
      variant="label"
      color="textSecondary"
      numberOfLines={isLargeText ? 2 : 1}
      style={!isLargeText && styles.value}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && <Icon icon={icon} color="textSecondary" size={20} />}
      <View style={styles.text}>
        <Text variant={isEmphasized ? 'bodyBold' : 'body'}>{title}</Text>
        {isLargeText && valueText}
        {description !== undefined && (
          <Text variant="caption" color={descriptionColor}>
            {description}
          </Text>
        )}
      </View>
      {!isLargeText && valueText}
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={styles.row}>
      {content}
      {role === 'button' && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 7,
    paddingHorizontal: PAGE_MARGIN,
    marginHorizontal: -PAGE_MARGIN,
  },
  text: { flex: 1 },
  value: { maxWidth: '55%' },
  chevron: { marginLeft: -6 },
});
