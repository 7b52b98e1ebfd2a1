import { colord } from 'colord';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { memoize } from '@/domain/common/memoize';

import { useColors } from './theme/use-colors';

const RIPPLE_OPACITY = 0.12;

/** Without this colour as a prop, Paper parses two colours in each render to derive it. */
const getPressedColor = memoize((textColor: string) => colord(textColor).alpha(RIPPLE_OPACITY).toRgbString());

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & { children?: ReactNode };

/** The base of every control: a button role, a pressed state and a dimmed disabled state. */
export function Touchable({ children, style, ...props }: TouchableProps): ReactElement {
  const colors = useColors();
  const pressedColor = getPressedColor(colors.text);
  // `borderless` clips the pressed state to the corners. Below API 28 it would also make Paper's own ripple an unmasked
  // background, which Android draws on an ancestor, outside the control.
  const androidRipple = { color: colors.text, alpha: RIPPLE_OPACITY, foreground: true };
  return (
    <TouchableRipple
      role="button"
      borderless
      background={androidRipple}
      rippleColor={pressedColor}
      underlayColor={pressedColor}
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
