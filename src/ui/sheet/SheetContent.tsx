import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/ui/Text';
import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLayoutSize } from '@/ui/use-layout-size';
import { useRevealFocusedInput } from '@/ui/use-reveal-focused-input';

import { InsideSheetContext } from './inside-sheet-context';

const FOOTER_PADDING = 10;

export type SheetContentProps = PropsWithChildren<{
  title: string;
  /** Replaces the title row. `title` remains the accessible name. */
  header?: ReactNode;
  /** Shown at the end of the title row. */
  action?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}>;

export function SheetContent({
  ref,
  title,
  header,
  action,
  footer,
  children,
}: SheetContentProps & { ref: Ref<View> }): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const { scrollViewRef, contentRef, handleViewportLayout } = useRevealFocusedInput(footerSize?.height);

  // The sheet takes the height of its scroll content, so that content reserves the space of the overlaid footer.
  return (
    <InsideSheetContext value>
      <View ref={ref} role="dialog" aria-label={title} onLayout={handleViewportLayout} style={styles.container}>
        <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
          <View ref={contentRef} style={[styles.content, { paddingBottom: footerSize?.height }]}>
            {header ?? (
              <View style={styles.header}>
                <Text role="heading" variant="heading" style={styles.title}>
                  {title}
                </Text>
                {action}
              </View>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
        <View
          onLayout={handleFooterLayout}
          style={[styles.footer, { paddingBottom: bottom + FOOTER_PADDING, backgroundColor: colors.sheet }]}
        >
          {footer}
        </View>
      </View>
    </InsideSheetContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  content: { gap: 8, paddingHorizontal: PAGE_MARGIN },
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 16 },
  title: { flex: 1 },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: 10,
    paddingTop: FOOTER_PADDING,
    paddingHorizontal: PAGE_MARGIN,
  },
});
