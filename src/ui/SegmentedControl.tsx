import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { CompactText } from './Text';
import { MIN_TOUCH_SIZE, RADII } from './theme/tokens';
import { useColors } from './theme/use-colors';

const SEGMENT_INSET = 3;

type SegmentedControlProps<Value> = {
  accessibleName: string;
  options: readonly { value: Value; label: string; accessibleName?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  accessibleName,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={accessibleName} style={[styles.track, { backgroundColor: colors.surface }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibleName}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && [styles.selected, { backgroundColor: colors.background }]]}>
              <CompactText
                variant={isSelected ? 'labelBold' : 'label'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </CompactText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.button },
  target: { flexGrow: 1, flexShrink: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  pressed: { opacity: 0.6 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, borderRadius: RADII.button - SEGMENT_INSET },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' },
});
