import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schedule } from '@/domain/schedule/types';
import { buildStatusCard } from '@/domain/text/status-card';
import { useAppNavigation } from '@/navigation/routes';
import { useAppState } from '@/store/hooks';
import { CompactText } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/use-font-scale';
import { useLocalizer } from '@/ui/use-localizer';

/** A longer title takes the card's whole width, and the countdown goes below it. */
const MAX_INLINE_TITLE_LENGTH = 30;

/** The current or next class. It opens the day of that class. */
export function StatusCard({ schedule }: { schedule: Schedule }): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const now = useAppState((state) => state.now);
  const isLargeText = useIsLargeText();
  const { date, title, description, color, countdown } = buildStatusCard(schedule, now, useLocalizer());
  const isStacked = isLargeText || title.length > MAX_INLINE_TITLE_LENGTH;

  const countdownText = countdown && (
    <>
      <CompactText variant="bodyBold" color="accent">
        {countdown.remainingText}
      </CompactText>
      <CompactText variant="caption" color="textSecondary">
        {countdown.deadlineText}
      </CompactText>
    </>
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('Day', { date })}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={styles.row}>
        <View style={[styles.colorBar, { backgroundColor: color ?? colors.control }]} />
        <View style={styles.fill}>
          <CompactText variant="bodyBold">{title}</CompactText>
          <CompactText variant="caption" color="textSecondary">
            {description}
          </CompactText>
        </View>
        {countdown && !isStacked && <View style={styles.countdown}>{countdownText}</View>}
      </View>
      {countdown && (
        <View style={styles.progressRow}>
          {isStacked && countdownText}
          <View style={[styles.bar, styles.track, { backgroundColor: colors.line }]}>
            <View style={[styles.bar, { width: `${countdown.progress * 100}%`, backgroundColor: colors.accent }]} />
          </View>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 7, paddingHorizontal: 14, paddingVertical: 11, borderRadius: RADII.card },
  row: { flexDirection: 'row', gap: 10 },
  colorBar: { width: 5, marginVertical: 2, borderRadius: RADII.pill },
  fill: { flex: 1 },
  countdown: { alignItems: 'flex-end' },
  progressRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 4 },
  track: { flexGrow: 1, flexBasis: 60 },
  bar: { height: 4, borderRadius: RADII.pill },
});
