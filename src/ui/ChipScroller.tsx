import { createContext, type PropsWithChildren, type ReactElement, useRef } from 'react';
import { type LayoutRectangle, StyleSheet } from 'react-native';
// Inside a sheet on Android, only this ScrollView wins a horizontal drag from the sheet's pan gesture.
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CHIP_INSET, MAX_CONTENT_WIDTH, PAGE_MARGIN } from './theme/tokens';

/** A chip that is selected when it mounts passes its layout to this function, which scrolls it into view. */
export const RevealChipContext = createContext<((layout: LayoutRectangle) => void) | null>(null);

export function ChipScroller({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportWidth = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH);

  function revealChip({ x, width }: LayoutRectangle): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x + width + PAGE_MARGIN - viewportWidth), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <RevealChipContext value={revealChip}>{children}</RevealChipContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -PAGE_MARGIN },
  content: { paddingHorizontal: PAGE_MARGIN - CHIP_INSET },
});
