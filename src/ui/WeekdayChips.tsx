import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAYS_PER_WEEK, type Weekday, WEEKDAYS } from '@/domain/time/date';

import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { MIN_TOUCH_SIZE } from './theme/tokens';
import { useLocalizer } from './use-localizer';
import { useScaledWidth } from './use-scaled-width';

const MIN_WIDTH_FOR_ONE_LINE = 290;
const TWO_LINE_COLUMN_COUNT = 4;

type WeekdayChipsProps = {
  label: string;
  role?: 'checkbox' | 'radio';
  selectedWeekdays: readonly Weekday[];
  onPress: (weekday: Weekday) => void;
};

export function WeekdayChips({ label, role = 'checkbox', selectedWeekdays, onPress }: WeekdayChipsProps): ReactElement {
  const { formatWeekday } = useLocalizer();
  const columnCount = useScaledWidth() < MIN_WIDTH_FOR_ONE_LINE ? TWO_LINE_COLUMN_COUNT : DAYS_PER_WEEK;
  return (
    <ChipGroup label={label}>
      <View style={styles.line}>
        <View style={styles.weekdays}>
          {WEEKDAYS.map((weekday) => (
            <Chip
              key={weekday}
              role={role}
              columnCount={columnCount}
              label={formatWeekday(weekday, 'short')}
              accessibleName={formatWeekday(weekday, 'long')}
              isSelected={selectedWeekdays.includes(weekday)}
              onPress={() => onPress(weekday)}
            />
          ))}
        </View>
      </View>
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  line: { width: '100%' },
  // On a 320 pt screen the chips extend into the page margins to keep their touch targets.
  weekdays: {
    width: '100%',
    minWidth: DAYS_PER_WEEK * MIN_TOUCH_SIZE,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
