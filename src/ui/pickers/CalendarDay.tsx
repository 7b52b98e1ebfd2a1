import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { type DateRange, type IsoDate, splitDate } from '@/domain/time/date';
import { CompactText } from '@/ui/Text';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

type CalendarDayProps = {
  date: IsoDate;
  /** The selected range that contains `date`. */
  selectedRange: DateRange | undefined;
  isToday: boolean;
  isDisabled: boolean;
  onPress: (date: IsoDate) => void;
};

export function CalendarDay({ date, selectedRange, isToday, isDisabled, onPress }: CalendarDayProps): ReactElement {
  const colors = useColors();
  const { formatDate } = useLocalizer();
  const isSelected = selectedRange !== undefined;
  const isStart = date === selectedRange?.startDate;
  const isEnd = date === selectedRange?.endDate;
  const isBound = isStart || isEnd;

  return (
    <Pressable
      role="checkbox"
      aria-label={formatDate(date, 'full')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={[styles.cell, isDisabled && !isSelected && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          {isSelected && !isStart && <View style={[styles.leftBand, { backgroundColor: colors.accentSurface }]} />}
          {isSelected && !isEnd && <View style={[styles.rightBand, { backgroundColor: colors.accentSurface }]} />}
          <View
            style={[
              styles.circle,
              isToday && [styles.today, { borderColor: colors.accent }],
              pressed && { backgroundColor: colors.line },
              isBound && { backgroundColor: colors.accent },
            ]}
          >
            <CompactText variant={isBound ? 'bodyBold' : 'body'} color={isBound ? 'onAccent' : 'text'}>
              {splitDate(date).day}
            </CompactText>
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center' },
  today: { borderWidth: 1.5 },
  disabled: { opacity: 0.35 },
  leftBand: { position: 'absolute', top: 0, bottom: 0, left: 0, right: '50%' },
  // The overlap hides the seam between cells of fractional width.
  rightBand: { position: 'absolute', top: 0, bottom: 0, left: '50%', right: -1 },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
