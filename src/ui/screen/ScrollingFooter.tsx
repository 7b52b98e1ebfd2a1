import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ScreenFooter } from './ScreenContent';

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
