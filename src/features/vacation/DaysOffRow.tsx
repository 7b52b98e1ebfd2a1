import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinText } from '@/domain/text/join-text';
import { countDaysBetween, countRangeDays, type DateRange } from '@/domain/time/date';
import { useToday } from '@/store/hooks';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useIsLargeText } from '@/ui/use-font-scale';
import { useLocalizer } from '@/ui/use-localizer';

/** `onDelete` receives the dates as the row shows them. */
type DaysOffRowProps = { range: DateRange; onDelete: (datesText: string) => void };

export function DaysOffRow({ range, onDelete }: DaysOffRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useLocalizer();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const today = useToday();

  const dayCount = countRangeDays(range);
  const daysUntilStart = countDaysBetween(today, range.startDate);
  const dateParts =
    dayCount === 1
      ? [formatDate(range.startDate, 'short')]
      : [`${formatDate(range.startDate, 'dayMonth')} –`, formatDate(range.endDate, 'dayMonth')];
  const dates = dateParts.join(' ');
  const description = joinText([
    dayCount === 1 ? t('vacation.daysOff.oneDay') : t('vacation.daysOff.duration', { dayCount }),
    daysUntilStart > 0 ? t('vacation.daysOff.startsIn', { count: daysUntilStart }) : t('vacation.daysOff.now'),
  ]);

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {!isLargeText && <Icon icon={dayCount === 1 ? CalendarOff : CalendarRange} color="accent" />}
      <View accessible style={styles.text}>
        <View style={styles.dates}>
          {dateParts.map((part) => (
            <Text key={part} variant="bodyBold">
              {part}
            </Text>
          ))}
        </View>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <IconButton
        icon={Trash}
        size={20}
        color="textSecondary"
        label={t('vacation.daysOff.remove', { dates })}
        onPress={() => onDelete(dates)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 12,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
  // A range that does not fit on one line wraps between its dates.
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
});
