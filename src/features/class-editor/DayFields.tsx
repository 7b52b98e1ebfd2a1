import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DAYS_PER_WEEK, type Weekday, WEEKDAYS } from '@/domain/time/date';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useLocalizer } from '@/ui/use-localizer';
import { useScaledWidth } from '@/ui/use-scaled-width';

import type { ClassFieldsProps } from './use-class-form';

const MIN_WIDTH_FOR_ONE_LINE = 290;
const TWO_LINE_COLUMN_COUNT = 4;

type DayFieldsProps = ClassFieldsProps & { allowsSeveralDays: boolean };

export function DayFields({ values, onChange, allowsSeveralDays }: DayFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useLocalizer();
  const columnCount = useScaledWidth() < MIN_WIDTH_FOR_ONE_LINE ? TWO_LINE_COLUMN_COUNT : DAYS_PER_WEEK;

  function getNextWeekdays(pressedWeekday: Weekday): Weekday[] {
    if (!allowsSeveralDays) return [pressedWeekday];
    const otherWeekdays = values.weekdays.filter((weekday) => weekday !== pressedWeekday);
    return values.weekdays.includes(pressedWeekday) ? otherWeekdays : [...otherWeekdays, pressedWeekday];
  }

  return (
    <>
      <ChipGroup label={t('classEditor.day')}>
        <View style={styles.line}>
          <View style={styles.weekdays}>
            {WEEKDAYS.map((weekday) => (
              <Chip
                key={weekday}
                role={allowsSeveralDays ? 'checkbox' : 'radio'}
                columnCount={columnCount}
                label={formatWeekday(weekday, 'short')}
                accessibleName={formatWeekday(weekday, 'long')}
                isSelected={values.weekdays.includes(weekday)}
                onPress={() => onChange({ weekdays: getNextWeekdays(weekday) })}
              />
            ))}
          </View>
        </View>
      </ChipGroup>
    </>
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
