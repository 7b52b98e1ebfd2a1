import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useColors } from './theme/use-colors';

const RIPPLE_OPACITY = 0.12;

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & { children?: ReactNode };

/** The base of every control: a button role, a pressed state and a dimmed disabled state. */
export function Touchable({ children, style, ...props }: TouchableProps): ReactElement {
  // `borderless` clips the pressed state to the corners. Below API 28 it would also make Paper's own ripple an unmasked
  // background, which Android draws on an ancestor, outside the control.
  const androidRipple = { color: useColors().text, alpha: RIPPLE_OPACITY, foreground: true };
  return (
    <TouchableRipple
      role="button"
      borderless
      background={androidRipple}
      style={[style, props.disabled && styles.disabled]}
      {...props}
    >
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
