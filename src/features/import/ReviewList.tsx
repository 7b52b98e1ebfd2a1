import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '@/ui/theme/tokens';

/** A virtualized list with the page margins, because a file can have thousands of entries. */
export function ReviewList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      windowSize={5}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: 12,
  },
});
