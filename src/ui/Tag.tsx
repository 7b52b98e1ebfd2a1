import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { CompactText } from './Text';
import { MIN_TOUCH_SIZE, RADII } from './theme/tokens';
import { useColors } from './theme/use-colors';

/** A word or two of status, such as `Week A` or `Changed`. `children` follow the label. */
export function Tag({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors.accentSurface }]}>
      <CompactText variant="smallBold" color="accent" numberOfLines={1}>
        {label}
      </CompactText>
      {children}
    </View>
  );
}

/** A tag that opens the choice of another value. */
export function TagButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.target, pressed && styles.pressed]}>
      <Tag label={label}>
        <View style={styles.chevron}>
          <Icon icon={ChevronDown} color="accent" size={14} />
        </View>
      </Tag>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chevron: { marginLeft: 2, marginRight: -3 },
  pressed: { opacity: 0.6 },
});
