import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listHeldPeriods } from '@/domain/schedule/session-time';
import { describePeriodOverlap } from '@/domain/text/period-text';
import { appendPeriod } from '@/domain/timetable/periods/period-changes';
import { listGaps } from '@/domain/timetable/periods/period-pattern';
import type { PeriodSetup } from '@/domain/timetable/periods/period-setup';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { CompactText, Text } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

import type { PeriodFormState } from './use-period-form';

/** Marks lunch, or a break that is longer than the usual one, before the period at `index`. */
function GapRow({ setup: { periods, pattern }, index }: { setup: PeriodSetup; index: number }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const heldIndex = listHeldPeriods(periods).findIndex((period) => period.index === index);
  const minutes = listGaps(periods)[heldIndex - 1]?.durationMin;
  const isLunch = heldIndex === pattern.lunchIndex;
  if (!minutes || (!isLunch && minutes <= pattern.breakMin)) return null;
  return (
    <View style={[styles.gap, { backgroundColor: colors.surface }]}>
      {isLunch && <Icon icon={Utensils} color="textSecondary" size={14} />}
      <CompactText variant="caption" color="textSecondary">
        {t(isLunch ? 'periods.lunchGap' : 'periods.breakGap', { minutes })}
      </CompactText>
    </View>
  );
}

export function PeriodList({ form: { setup, setSetup, setOpenSheet } }: { form: PeriodFormState }): ReactElement {
  const { t } = useTranslation();
  const localizer = useLocalizer();
  const extendedSetup = appendPeriod(setup);
  return (
    <View>
      <Text variant="caption" color="textSecondary">
        {t('periods.listHint')}
      </Text>
      {setup.periods.map((period, index) => (
        <Fragment key={index}>
          {setup.isUsual && <GapRow setup={setup} index={index} />}
          <ListRow
            title={t('common.period', { number: setup.firstNumber + index })}
            description={describePeriodOverlap(setup, index, localizer) ?? undefined}
            descriptionColor="danger"
            value={period ? localizer.formatTimeRange(period) : t('periods.notHeld')}
            onPress={() => setOpenSheet({ kind: 'period', index })}
          />
        </Fragment>
      ))}
      {extendedSetup && (
        <Button variant="text" icon={Plus} label={t('periods.add')} onPress={() => setSetup(extendedSetup)} />
      )}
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
