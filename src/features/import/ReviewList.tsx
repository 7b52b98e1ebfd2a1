import type { PropsWithChildren, ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '@/ui/theme/tokens';

/** A virtualized list with the page margins, because a file can have thousands of entries. */
export function ReviewList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      style={styles.list}
      contentContainerStyle={[styles.column, styles.content]}
      {...props}
    />
  );
}

/** Fixed content that aligns with a `ReviewList`. */
export function ReviewSection({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.column, styles.section]}>{children}</View>;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: PAGE_MARGIN },
  content: { paddingBottom: 12 },
  section: { gap: 6, paddingBottom: 8 },
});
