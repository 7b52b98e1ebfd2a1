import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useContext, useRef, useState } from 'react';
import { type LayoutChangeEvent, Pressable, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { RevealChipContext } from './ChipScroller';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { CompactText } from './Text';
import { CHIP_INSET, MIN_TOUCH_SIZE, RADII } from './theme/tokens';
import { useColors } from './theme/use-colors';

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  accessibleName?: string;
  icon?: LucideIcon;
  dotColor?: string;
  /** Makes the chip one of this many equal columns of a wrapping `ChipGroup`. */
  columnCount?: number;
};

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  accessibleName,
  icon,
  dotColor,
  columnCount,
}: ChipProps): ReactElement {
  const colors = useColors();
  const contentColor = isSelected ? 'onAccent' : 'text';
  const revealChip = useContext(RevealChipContext);
  const [wasSelectedOnMount] = useState(isSelected);
  const needsRevealRef = useRef(true);
  // The React Compiler does not memoize a callback that is created for each element of a list.
  const handlePress = useLatestCallback(onPress);

  function handleLayout(event: LayoutChangeEvent): void {
    if (needsRevealRef.current) revealChip?.(event.nativeEvent.layout);
    needsRevealRef.current = false;
  }

  return (
    <Pressable
      onLayout={revealChip && wasSelectedOnMount ? handleLayout : undefined}
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        columnCount ? { width: `${Math.floor(10_000 / columnCount) / 100}%` } : styles.intrinsicTarget,
        pressed && styles.pressed,
      ]}
    >
      <View
        style={[
          styles.pill,
          !columnCount && styles.intrinsicPill,
          { backgroundColor: isSelected ? colors.accent : colors.surface },
        ]}
      >
        {icon && <Icon icon={icon} color={contentColor} size={16} />}
        {dotColor !== undefined && (
          <View style={[styles.dotRing, isSelected && { backgroundColor: colors.onAccent }]}>
            <ColorDot color={dotColor} size={10} />
          </View>
        )}
        <CompactText
          variant={isSelected ? 'labelBold' : 'label'}
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </CompactText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { padding: CHIP_INSET },
  intrinsicTarget: { minWidth: MIN_TOUCH_SIZE, maxWidth: 260 },
  pressed: { opacity: 0.6 },
  pill: {
    minHeight: MIN_TOUCH_SIZE - 2 * CHIP_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.pill,
  },
  intrinsicPill: { paddingHorizontal: 14 },
  // Without a ring, a blue or green dot is lost on the selected fill.
  dotRing: { padding: 1.5, margin: -1.5, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
