import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '@/ui/theme/tokens';
import { useRevealFocusedInput } from '@/ui/use-reveal-focused-input';

/** The scrolling body of a form or list screen, with page margins and the tablet width limit. */
export function ScreenBody({ children }: PropsWithChildren): ReactElement {
  const { scrollViewRef, contentRef, handleViewportLayout } = useRevealFocusedInput();
  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" onLayout={handleViewportLayout}>
      <View ref={contentRef} style={[styles.column, styles.body]}>
        {children}
      </View>
    </ScrollView>
  );
}

/** The fixed controls at the bottom of a screen. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.column, styles.footer]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: PAGE_MARGIN },
  body: { gap: 12, paddingTop: 6, paddingBottom: 24 },
  footer: { gap: 10, paddingTop: 12, paddingBottom: 10 },
});
