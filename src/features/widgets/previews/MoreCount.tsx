import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { WidgetLabels } from '@/domain/widgets/snapshot-format';
import { formatCount } from '@/domain/widgets/widget-state';

import { WidgetText } from './WidgetText';

/** `+2 more`, in the bottom margin of a widget whose list is cut. */
export function MoreCount({ count, labels }: { count: number; labels: WidgetLabels }): ReactElement | null {
  if (count === 0) return null;
  return (
    <WidgetText isBold size={10} color="textSecondary" style={styles.text}>
      {formatCount(labels.moreCount, count)}
    </WidgetText>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', bottom: 5, alignSelf: 'center' },
});
