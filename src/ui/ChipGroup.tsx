import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipScroller } from './ChipScroller';
import { Text } from './Text';
import { CHIP_INSET } from './theme/tokens';

type ChipGroupProps = PropsWithChildren<{
  label?: string;
  /** Text at the end of the label's line. */
  detail?: string;
  /** A scrolling group is one line that extends under the page margins. */
  layout?: 'wrap' | 'scroll';
}>;

export function ChipGroup({ label, detail, layout = 'wrap', children }: ChipGroupProps): ReactElement {
  return (
    <View role="group" aria-label={label}>
      {label !== undefined && (
        <View style={styles.header}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
      )}
      {layout === 'wrap' ? <View style={styles.wrap}>{children}</View> : <ChipScroller>{children}</ChipScroller>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12, marginBottom: 3 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CHIP_INSET },
});
