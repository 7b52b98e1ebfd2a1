import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DatedColumn, findCurrentBlock } from '@/domain/layout/dated-week';
import type { WeekLayout } from '@/domain/layout/week-layout';
import { useAppState } from '@/store/hooks';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { getRectStyle } from '@/ui/week-grid/grid-context';

/** Outlines the class in progress. It re-renders when that class changes, not each minute. */
export function CurrentClassLayer({ layout }: { layout: WeekLayout<DatedColumn> }): ReactElement | null {
  const colors = useColors();
  const block = useAppState(({ now }) => findCurrentBlock(layout, now));
  if (!block) return null;

  return (
    <View style={[getRectStyle(block), styles.outline, { borderColor: colors.text }]}>
      <View style={[styles.gap, { borderColor: colors.background }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 2, borderRadius: RADII.block + 2, pointerEvents: 'none' },
  gap: { flex: 1, borderWidth: 1, borderRadius: RADII.block },
});
