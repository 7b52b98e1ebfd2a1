import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DatedColumn } from '@/domain/layout/dated-week';
import type { Schedule } from '@/domain/schedule/types';
import { type DayHeadingText, describeDayHeading } from '@/domain/text/day-text';
import type { IsoDate } from '@/domain/time/date';
import { CompactText } from '@/ui/Text';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { Touchable } from '@/ui/Touchable';
import { useLocalizer } from '@/ui/use-localizer';

type DayHeadingProps = DayHeadingText & { date: IsoDate; isToday: boolean; onPress?: (date: IsoDate) => void };

function DayHeading({
  date,
  weekday,
  dayOfMonth,
  caption,
  accessibleName,
  isToday,
  onPress,
}: DayHeadingProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      <CompactText
        variant={isToday ? 'captionBold' : 'caption'}
        color={isToday ? 'accent' : 'textSecondary'}
        numberOfLines={1}
      >
        {weekday}
      </CompactText>
      <View style={[styles.pill, isToday && { backgroundColor: colors.accent }]}>
        <CompactText variant="bodyBold" color={isToday ? 'onAccent' : 'text'}>
          {dayOfMonth}
        </CompactText>
      </View>
      {caption !== null && (
        <CompactText variant="smallBold" color="accent" align="center">
          {caption}
        </CompactText>
      )}
    </>
  );

  return onPress ? (
    <Touchable aria-label={accessibleName} onPress={() => onPress(date)} style={styles.heading}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="heading" aria-label={accessibleName} style={styles.heading}>
      {content}
    </View>
  );
}

type DayHeadingsProps = {
  schedule: Schedule;
  columns: DatedColumn[];
  today: IsoDate;
  /** Without it the headings are read-only. */
  onPressDate?: (date: IsoDate) => void;
};

export function DayHeadings({ schedule, columns, today, onPressDate }: DayHeadingsProps): ReactElement[] {
  const localizer = useLocalizer();
  return columns.map(({ day }, index) => (
    <DayHeading
      key={index}
      {...describeDayHeading(schedule, day, today, localizer)}
      date={day.date}
      isToday={day.date === today}
      onPress={onPressDate}
    />
  ));
}

const styles = StyleSheet.create({
  heading: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', paddingBottom: 4, borderRadius: RADII.block },
  pill: { minWidth: 32, alignItems: 'center', paddingHorizontal: 4, paddingVertical: 1, borderRadius: RADII.pill },
});
