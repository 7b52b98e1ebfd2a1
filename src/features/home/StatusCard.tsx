import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schedule } from '@/domain/schedule';
import { buildStatusCard } from '@/domain/status-card';
import { useAppState } from '@/store/hooks';
import { CompactText } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useIsLargeText } from '@/ui/use-font-scale';
import { useLocalizer } from '@/ui/use-localizer';

export function StatusCard({ schedule }: { schedule: Schedule }): ReactElement {
  const colors = useColors();
  const now = useAppState((state) => state.now);
  const isLargeText = useIsLargeText();
  const { title, description, color, countdown } = buildStatusCard(schedule, now, useLocalizer());

  return (
    <View accessible style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.row}>
        <View style={[styles.colorBar, { backgroundColor: color ?? colors.control }]} />
        <View style={[styles.fill, !isLargeText && styles.row]}>
          <View style={!isLargeText && styles.fill}>
            <CompactText variant="bodyBold" numberOfLines={3}>
              {title}
            </CompactText>
            <CompactText variant="caption" color="textSecondary">
              {description}
            </CompactText>
          </View>
          {countdown && (
            <View style={isLargeText ? styles.stackedCountdown : styles.countdown}>
              <CompactText variant="bodyBold" color="accent">
                {countdown.remainingText}
              </CompactText>
              <CompactText variant="caption" color="textSecondary">
                {countdown.deadlineText}
              </CompactText>
            </View>
          )}
        </View>
      </View>
      {countdown && (
        <View style={[styles.bar, { backgroundColor: colors.line }]}>
          <View style={[styles.bar, { width: `${countdown.progress * 100}%`, backgroundColor: colors.accent }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 9, paddingHorizontal: 14, paddingVertical: 11, borderRadius: RADII.card },
  row: { flexDirection: 'row', gap: 10 },
  colorBar: { width: 5, marginVertical: 2, borderRadius: RADII.pill },
  fill: { flex: 1 },
  countdown: { alignItems: 'flex-end' },
  stackedCountdown: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  bar: { height: 4, borderRadius: RADII.pill },
});
