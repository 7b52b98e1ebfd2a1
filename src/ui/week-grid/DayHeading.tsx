import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinText } from '@/domain/text/join-text';
import { getWeekday, type IsoDate, splitDate } from '@/domain/time/date';
import { CompactText } from '@/ui/Text';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { Touchable } from '@/ui/Touchable';
import { useLocalizer } from '@/ui/use-localizer';

type DayHeadingProps = {
  date: IsoDate;
  isToday: boolean;
  /** `Day 3` in a rotation by day. */
  rotationDay: string | null;
  onPress?: (date: IsoDate) => void;
};

export function DayHeading({ date, isToday, rotationDay, onPress }: DayHeadingProps): ReactElement {
  const colors = useColors();
  const { translate, formatDate, formatWeekday } = useLocalizer();
  const accessibleName = joinText(
    [formatDate(date, 'full'), rotationDay, isToday ? translate('common.today') : null],
    ', ',
  );
  const content = (
    <>
      <CompactText variant={isToday ? 'captionBold' : 'caption'} color={isToday ? 'accent' : 'textSecondary'}>
        {formatWeekday(getWeekday(date), 'short')}
      </CompactText>
      <View style={[styles.pill, isToday && { backgroundColor: colors.accent }]}>
        <CompactText variant="labelBold" color={isToday ? 'onAccent' : 'text'}>
          {splitDate(date).day}
        </CompactText>
      </View>
      {rotationDay !== null && (
        <CompactText variant="small" color="accent" numberOfLines={1}>
          {rotationDay}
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

const styles = StyleSheet.create({
  heading: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', paddingBottom: 3, borderRadius: RADII.block },
  pill: { minWidth: 30, alignItems: 'center', paddingVertical: 1, borderRadius: RADII.pill },
});
