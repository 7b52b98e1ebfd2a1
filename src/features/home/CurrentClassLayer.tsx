import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLocalDate } from '@/domain/date';
import { getDayStatus } from '@/domain/day-status';
import type { GridBlock } from '@/domain/layout/week-layout';
import { listOccurrences } from '@/domain/occurrences';
import type { Schedule } from '@/domain/schedule';
import { getMinuteOfDay } from '@/domain/time';
import { useAppState } from '@/store/hooks';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { getRectStyle } from '@/ui/week-grid/grid-context';

type CurrentClassLayerProps = { schedule: Schedule; blocks: GridBlock[] };

/** Outlines the class in progress. It is the only layer that follows the clock, so blocks do not re-render each minute. */
export function CurrentClassLayer({ schedule, blocks }: CurrentClassLayerProps): ReactElement | null {
  const colors = useColors();
  const now = useAppState((state) => state.now);
  const status = getDayStatus(listOccurrences(schedule, getLocalDate(now)), getMinuteOfDay(now));
  const block = status.phase === 'inClass' && blocks.find(({ session }) => session === status.current);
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
