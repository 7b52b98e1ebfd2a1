import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GridBlock } from '@/domain/layout/week-layout';
import { getMinuteOfDay } from '@/domain/time/minutes';
import { useAppState } from '@/store/hooks';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { getRectStyle } from '@/ui/week-grid/grid-context';

/** Outlines `block`, which is today's current or next class, once it has started. */
export function CurrentClassLayer({ block }: { block: GridBlock }): ReactElement | null {
  const colors = useColors();
  const hasStarted = useAppState(({ now }) => getMinuteOfDay(now) >= block.session.startMin);
  if (!hasStarted) return null;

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
