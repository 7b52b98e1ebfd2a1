import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TermWeek } from '@/domain/schedule/term-weeks';
import { isWeekSelected, toggleWeek } from '@/domain/timetable/class-form/course-dates';
import { CompactText } from '@/ui/Text';
import { CHIP_INSET, RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { Touchable } from '@/ui/Touchable';
import { useLocalizer } from '@/ui/use-localizer';

import { useFormState, useFormStore } from './form-store';

export function WeekTile({ week }: { week: TermWeek }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const store = useFormStore();
  const isSelected = useFormState(({ values }) => isWeekSelected(values.dateRanges, week));
  const dateText = useLocalizer().formatDate(week.startDate, 'dayShortMonth');

  function toggleSelection(): void {
    const { values, setValues } = store.getState();
    setValues({ dateRanges: toggleWeek(values.dateRanges, week) });
  }

  return (
    <View style={styles.cell}>
      <Touchable
        role="checkbox"
        aria-label={`${t('week.number', { number: week.number })}, ${dateText}`}
        aria-checked={isSelected}
        onPress={toggleSelection}
        style={[styles.tile, { backgroundColor: isSelected ? colors.accent : colors.surface }]}
      >
        <CompactText variant="bodyBold" color={isSelected ? 'onAccent' : 'text'}>
          {week.number}
        </CompactText>
        <CompactText variant="caption" color={isSelected ? 'onAccent' : 'textSecondary'} align="center">
          {dateText}
        </CompactText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '25%', padding: CHIP_INSET },
  tile: { flexGrow: 1, alignItems: 'center', paddingVertical: 6, borderRadius: RADII.button },
});
