import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/ui/theme/use-colors';
import { ToastHost } from '@/ui/toast/ToastHost';

import { useHasOverlay } from './OverlayHost';

type ScreenProps = PropsWithChildren<{ header: ReactNode; footer?: ReactNode }>;

/** The frame of a screen: safe area, keyboard avoidance, and toasts above `footer`. Render a `Sheet` after it. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const colors = useColors();
  const isFocused = useIsFocused();
  const isCovered = useHasOverlay();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };

  // TalkBack has no modal views. Without `collapsable`, each change of `aria-hidden` would reparent the native children.
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={[styles.fill, insetStyle, { backgroundColor: colors.background }]}
    >
      {/* An edge-to-edge Android window is not resized for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" enabled={isFocused && !isCovered} style={styles.fill}>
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
