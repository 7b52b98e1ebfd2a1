import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { listDatedColumns } from '@/domain/layout/dated-week';
import type { Schedule } from '@/domain/schedule/types';
import { describeWeekDates } from '@/domain/text/week-text';
import { addDays, DAYS_PER_WEEK, type IsoDate } from '@/domain/time/date';
import { IconButton } from '@/ui/IconButton';
import { CompactText } from '@/ui/Text';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useLocalizer } from '@/ui/use-localizer';

type WeekBarProps = {
  schedule: Schedule;
  monday: IsoDate;
  today: IsoDate;
  onChange: (monday: IsoDate) => void;
  /** Follows the dates. */
  tag: ReactNode;
  /** Precedes the paging buttons. */
  action?: ReactNode;
};

/** The dates of the shown week, and the buttons that page. */
export function WeekBar({ schedule, monday, today, onChange, tag, action }: WeekBarProps): ReactElement {
  const localizer = useLocalizer();
  const describeWeek = (date: IsoDate): string => describeWeekDates(listDatedColumns(schedule, date), today, localizer);

  function moveByWeeks(weekCount: number): void {
    const nextMonday = addDays(monday, weekCount * DAYS_PER_WEEK);
    onChange(nextMonday);
    AccessibilityInfo.announceForAccessibility(describeWeek(nextMonday));
  }

  return (
    <View style={styles.bar}>
      <View style={styles.title}>
        <CompactText role="heading" variant="labelBold" style={styles.dates}>
          {describeWeek(monday)}
        </CompactText>
        {tag}
      </View>
      {action}
      <View style={styles.buttons}>
        <IconButton
          icon={ChevronLeft}
          size={20}
          label={localizer.translate('week.previous')}
          onPress={() => moveByWeeks(-1)}
        />
        <IconButton
          icon={ChevronRight}
          size={20}
          label={localizer.translate('week.next')}
          onPress={() => moveByWeeks(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons stay at the top, so that they do not move under the finger when the title wraps.
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: 8, paddingLeft: 16, paddingRight: 5 },
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  dates: { paddingVertical: 4 },
  buttons: { flexDirection: 'row' },
});
