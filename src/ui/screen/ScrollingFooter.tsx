import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ScreenFooter } from './ScreenContent';

/** The screen height, at a font scale of 1, that a tall footer and a usable grid need together. */
const MIN_SCREEN_HEIGHT = 450;

/** Returns false when text is so large for the screen that a tall footer would leave the content almost no height. */
export function useCanFitTallFooter(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height >= MIN_SCREEN_HEIGHT * fontScale;
}

/** A tall footer. With large text or an open keyboard it scrolls, so that the content above stays visible. */
export function ScrollingFooter({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" style={styles.footer}>
      <ScreenFooter>{children}</ScreenFooter>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '52%' },
});
