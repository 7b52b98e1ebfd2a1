import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/ui/theme/use-colors';
import { ToastHost } from '@/ui/toast/ToastHost';

type ScreenProps = PropsWithChildren<{ header: ReactNode; footer?: ReactNode }>;

/** The frame of a screen: safe area, keyboard avoidance, and toasts above `footer`. Render a `Sheet` after it. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const colors = useColors();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };

  return (
    <View style={[styles.fill, insetStyle, { backgroundColor: colors.background }]}>
      {/* Android pans the window to the focused field by itself. */}
      <KeyboardAvoidingView behavior={Platform.OS === 'ios' ? 'padding' : undefined} style={styles.fill}>
        {header}
        <View style={styles.fill}>
          {children}
          <ToastHost edge="bottom" />
        </View>
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
