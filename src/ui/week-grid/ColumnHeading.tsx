import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CompactText } from '@/ui/Text';

/** The heading of a column that has no date. */
export function ColumnHeading({ label, accessibleName }: { label: string; accessibleName: string }): ReactElement {
  return (
    <CompactText
      role="heading"
      aria-label={accessibleName}
      variant="caption"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      style={styles.heading}
    >
      {label}
    </CompactText>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, paddingVertical: 8 },
});
