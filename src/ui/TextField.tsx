import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type Ref, useContext, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { InsideSheetContext } from './sheet/inside-sheet-context';
import { Text } from './Text';
import { FONT_FAMILIES, MIN_TOUCH_SIZE } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { useAnnouncement } from './use-announcement';
import { useIsLargeText } from './use-font-scale';

export type TextFieldRef = { focus: () => void };

export type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  ref?: Ref<TextFieldRef>;
  label: string;
  /** A `large` field is the main field of its form. */
  size?: 'regular' | 'large';
  error?: string | null;
};

export function TextField({ ref, label, size = 'regular', error, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(InsideSheetContext) ? BottomSheetTextInput : TextInput;
  const underlineColor = isFocused ? colors.accent : colors.line;
  const inputRef = useRef<TextFieldRef | null | undefined>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));
  useAnnouncement(error);

  return (
    <View>
      <Text aria-hidden variant="caption" color="textSecondary">
        {label}
      </Text>
      <Input
        ref={(input: TextFieldRef | null | undefined) => {
          inputRef.current = input;
        }}
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          size === 'large' && !isLargeText && styles.large,
          // A bold placeholder would look like a value.
          size === 'large' && inputProps.value !== '' && styles.bold,
          inputProps.multiline && styles.multiline,
          { color: colors.text, borderBottomColor: error ? colors.danger : underlineColor },
        ]}
        {...inputProps}
      />
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin puts the touch target over the label.
  input: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -6,
    padding: 0,
    borderBottomWidth: 1.5,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
  },
  large: { fontSize: 20 },
  bold: { fontFamily: FONT_FAMILIES.bold },
  multiline: { height: 122, marginTop: 4, paddingTop: 2, textAlignVertical: 'top' },
  error: { marginTop: 4 },
});
