import NativeSlider from '@react-native-community/slider';
import { type ReactElement, useRef, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { CompactText } from './Text';
import { MIN_TOUCH_SIZE } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { useCompactFontScale } from './use-font-scale';

const LABEL_WIDTH = 62;
const VALUE_WIDTH = 34;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 20;

type SliderProps = {
  label: string;
  accessibleName?: string;
  /** An integer from `min` to `max`. It should not change during a drag. */
  value: number;
  min: number;
  max: number;
  /** The part of the track in which the thumb can move. */
  limits?: { min: number; max: number };
  unit?: string;
  isDisabled?: boolean;
  /** Called for each move of a drag. */
  onPreview: (value: number) => void;
  /** Called when a drag ends, and for each step that a screen reader or keyboard makes. */
  onCommit: (value: number) => void;
};

export function Slider({
  label,
  accessibleName = label,
  value,
  min,
  max,
  limits,
  unit = '',
  isDisabled: isTurnedOff = false,
  onPreview,
  onCommit,
}: SliderProps): ReactElement {
  const colors = useColors();
  const fontScale = useCompactFontScale();
  const isDraggingRef = useRef(false);
  const [dragValue, setDragValue] = useState<number | null>(null);
  const { min: lowerLimit, max: upperLimit } = limits ?? { min, max };
  const isDisabled = isTurnedOff || lowerLimit === upperLimit;
  const valueText = `${dragValue ?? value}${unit}`;

  function handleValueChange(nextValue: number): void {
    // A hardware keyboard changes the value without the events that start and complete a drag.
    if (!isDraggingRef.current) {
      if (nextValue !== value) onCommit(Math.round(nextValue));
      return;
    }
    setDragValue(Math.round(nextValue));
    onPreview(Math.round(nextValue));
  }

  function handleSlidingComplete(nextValue: number): void {
    isDraggingRef.current = false;
    setDragValue(null);
    onCommit(Math.round(nextValue));
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const step = Math.max(1, Math.round((max - min) / ACCESSIBILITY_STEP_COUNT));
    if (!isDisabled)
      onCommit(actionName === 'increment' ? Math.min(upperLimit, value + step) : Math.max(lowerLimit, value - step));
  }

  // The row is the accessible element, so that its name, value and steps are the same on both platforms.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      aria-label={accessibleName}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      aria-disabled={isDisabled}
      style={styles.row}
    >
      <CompactText
        aria-hidden
        variant="label"
        color={isDisabled ? 'textSecondary' : 'text'}
        style={{ minWidth: LABEL_WIDTH * fontScale }}
      >
        {label}
      </CompactText>
      <View aria-hidden style={styles.track}>
        <NativeSlider
          disabled={isDisabled}
          value={value}
          minimumValue={min}
          maximumValue={max}
          // The library warns about equal limits.
          lowerLimit={isDisabled ? min : lowerLimit}
          upperLimit={isDisabled ? max : upperLimit}
          step={1}
          tapToSeek
          minimumTrackTintColor={isDisabled ? colors.control : colors.accent}
          maximumTrackTintColor={colors.control}
          thumbTintColor={isDisabled ? colors.control : colors.accent}
          onSlidingStart={() => (isDraggingRef.current = true)}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
          style={styles.slider}
        />
      </View>
      <CompactText
        aria-hidden
        variant="label"
        color="textSecondary"
        align="right"
        style={{ width: VALUE_WIDTH * fontScale }}
      >
        {valueText}
      </CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
