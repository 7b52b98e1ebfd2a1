import Utensils from 'lucide-react-native/icons/utensils';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGapBefore } from '@/domain/timetable/periods/period-pattern';
import type { PeriodSetup } from '@/domain/timetable/periods/period-setup';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { CompactText } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

type PeriodListProps = { setup: PeriodSetup; onPressPeriod: (index: number) => void };

/** Marks lunch, or a break that is longer than the usual one, before the period at `index`. */
function GapRow({ setup, index }: { setup: PeriodSetup; index: number }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const minutes = getGapBefore(setup.periods, index);
  const isLunch = index === setup.pattern.lunchIndex;
  if (!minutes || (!isLunch && minutes <= setup.pattern.breakMin)) return null;
  return (
    <View style={[styles.gap, { backgroundColor: colors.surface }]}>
      {isLunch && <Icon icon={Utensils} color="textSecondary" size={14} />}
      <CompactText variant="caption" color="textSecondary">
        {t(isLunch ? 'periods.lunchGap' : 'periods.breakGap', { minutes })}
      </CompactText>
    </View>
  );
}

export function PeriodList({ setup, onPressPeriod }: PeriodListProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useLocalizer();
  return (
    <View>
      {setup.periods.map((period, index) => (
        <Fragment key={index}>
          <GapRow setup={setup} index={index} />
          <ListRow
            title={t('common.period', { number: setup.firstNumber + index })}
            value={formatTimeRange(period)}
            onPress={() => onPressPeriod(index)}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 5,
    borderRadius: RADII.block,
  },
});
