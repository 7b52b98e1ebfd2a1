import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & { children?: ReactNode };

/** The base of every control: a button role, a pressed state and a dimmed disabled state. */
export function Touchable({ children, style, ...props }: TouchableProps): ReactElement {
  return (
    <TouchableRipple role="button" borderless style={[style, props.disabled && styles.disabled]} {...props}>
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
