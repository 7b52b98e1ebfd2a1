import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { IconButton } from './IconButton';
import { CompactText, Text } from './Text';
import { MIN_TOUCH_SIZE, RADII } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { Touchable } from './Touchable';
import { useIsLargeText } from './use-font-scale';

type StepperProps = {
  label: string;
  value: number;
  valueText: string;
  step: number;
  /** A button whose result is not allowed is disabled. */
  isAllowed: (value: number) => boolean;
  onChange: (value: number) => void;
  /** Makes the value a button, for a picker that sets it exactly. */
  onPressValue?: () => void;
};

export function Stepper({
  label,
  value,
  valueText,
  step,
  isAllowed,
  onChange,
  onPressValue,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();

  // Yoga widens a content-sized row to all available space when a child has `flexGrow`, which would hide the label.
  const valueStyle = [styles.value, isLargeText && styles.stackedValue];
  // The callbacks depend on a whole form, whose other steppers should not render these buttons.
  const decreaseValue = useLatestCallback(() => onChange(value - step));
  const increaseValue = useLatestCallback(() => onChange(value + step));
  const handleValuePress = useLatestCallback(() => onPressValue?.());
  const text = (
    <CompactText variant="bodyBold" color={onPressValue ? 'accent' : 'text'} align="center" numberOfLines={1}>
      {valueText}
    </CompactText>
  );

  return (
    <View role="group" aria-label={label} style={isLargeText ? styles.stack : styles.row}>
      <Text style={!isLargeText && styles.label}>{label}</Text>
      <View style={[styles.control, { backgroundColor: colors.surface }]}>
        <IconButton
          icon={Minus}
          size={18}
          label={t('periods.stepper.decrease', { label })}
          isDisabled={!isAllowed(value - step)}
          onPress={decreaseValue}
        />
        {onPressValue ? (
          <Touchable aria-label={`${label}, ${valueText}`} onPress={handleValuePress} style={valueStyle}>
            {text}
          </Touchable>
        ) : (
          <View aria-live="polite" style={valueStyle}>
            {text}
          </View>
        )}
        <IconButton
          icon={Plus}
          size={18}
          label={t('periods.stepper.increase', { label })}
          isDisabled={!isAllowed(value + step)}
          onPress={increaseValue}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 3 },
  stack: { gap: 4, paddingVertical: 6 },
  label: { flex: 1 },
  control: { flexDirection: 'row', borderRadius: RADII.button },
  value: { minWidth: 82, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: RADII.button },
  stackedValue: { flexGrow: 1 },
});
