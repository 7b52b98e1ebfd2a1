import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PeriodTimes } from '@/domain/schedule/types';
import { getEndMin } from '@/domain/time/minutes';
import { CompactText } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';
import { useScaledWidth } from '@/ui/use-scaled-width';

/** The screen width, at the default text size, that two time ranges need side by side. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 320;

/** A read-only table of `periods`. It lists those that are not held too, so that its height is constant. */
export function PeriodPreview({ periods, firstNumber }: { periods: PeriodTimes; firstNumber: number }): ReactElement {
  const { translate, formatShortTime } = useLocalizer();
  const colors = useColors();
  const width = useScaledWidth() >= MIN_WIDTH_FOR_TWO_COLUMNS ? '50%' : '100%';
  return (
    <View style={[styles.table, { backgroundColor: colors.surface }]}>
      {periods.map((period, index) => (
        <View key={index} accessible style={[styles.entry, { width }]}>
          <CompactText variant="captionBold" color="textSecondary" style={styles.number}>
            {translate('common.shortPeriod', { number: firstNumber + index })}
          </CompactText>
          <CompactText variant="label" color={period ? 'text' : 'textSecondary'}>
            {period
              ? `${formatShortTime(period.startMin)}–${formatShortTime(getEndMin(period))}`
              : translate('periods.notHeld')}
          </CompactText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 8, paddingLeft: 14, borderRadius: RADII.card },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 3 },
  number: { minWidth: 22 },
});
