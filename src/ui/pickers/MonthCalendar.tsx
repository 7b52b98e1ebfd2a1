import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { type DateRange, DAYS_PER_WEEK, type IsoDate, WEEKDAYS } from '@/domain/time/date';
import { getMonthStart, getNextMonthStart, getPreviousMonthStart, listMonthWeeks } from '@/domain/time/month-calendar';
import { IconButton } from '@/ui/IconButton';
import { InsideSheetContext } from '@/ui/sheet/inside-sheet-context';
import { CompactText } from '@/ui/Text';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useLocalizer } from '@/ui/use-localizer';

import { CalendarDay } from './CalendarDay';

const WEEK_GAP = 4;
const MAX_WEEK_COUNT = 6;
const WEEKDAY_ROW_HEIGHT = 24;

type MonthCalendarProps = {
  /** One date or a range. The calendar opens on its month, or else on the month of `minDate`. */
  selection: IsoDate | DateRange | null;
  /** Inclusive bounds of the dates that can be tapped. */
  minDate: IsoDate;
  maxDate: IsoDate;
  /** To select a range with two taps, pass `date` to `extendSelection`. */
  onSelectDate: (date: IsoDate) => void;
};

export function MonthCalendar({ selection, minDate, maxDate, onSelectDate }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useLocalizer();
  const isInsideSheet = useContext(InsideSheetContext);
  const selectedRange = typeof selection === 'string' ? { startDate: selection, endDate: selection } : selection;
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedRange?.startDate ?? minDate));
  const nextMonthStart = getNextMonthStart(monthStart);

  function showMonth(date: IsoDate): void {
    setMonthStart(date);
    AccessibilityInfo.announceForAccessibility(formatDate(date, 'monthYear'));
  }

  return (
    <View>
      <View style={styles.header}>
        <CompactText role="heading" variant="bodyBold" style={styles.column}>
          {formatDate(monthStart, 'monthYear')}
        </CompactText>
        <IconButton
          icon={ChevronLeft}
          label={t('vacation.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => showMonth(getPreviousMonthStart(monthStart))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('vacation.nextMonth')}
          isDisabled={nextMonthStart > maxDate}
          onPress={() => showMonth(nextMonthStart)}
        />
      </View>
      <View style={[styles.grid, isInsideSheet && styles.fixedHeight]}>
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {WEEKDAYS.map((weekday) => (
            <CompactText key={weekday} variant="caption" color="textSecondary" align="center" style={styles.column}>
              {formatWeekday(weekday, 'narrow')}
            </CompactText>
          ))}
        </View>
        {listMonthWeeks(monthStart).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) =>
              date === null ? (
                <View key={dayIndex} style={styles.column} />
              ) : (
                <CalendarDay
                  key={date}
                  date={date}
                  selectedRange={selectedRange}
                  isDisabled={date < minDate || date > maxDate}
                  onPress={onSelectDate}
                />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  // On a 320 pt screen the grid extends into the page margins to keep its touch targets.
  grid: { width: '100%', minWidth: DAYS_PER_WEEK * MIN_TOUCH_SIZE, alignSelf: 'center', gap: WEEK_GAP },
  // A sheet takes the height of its content, so a shorter month would move the month buttons.
  fixedHeight: { height: WEEKDAY_ROW_HEIGHT + MAX_WEEK_COUNT * (WEEK_GAP + MIN_TOUCH_SIZE) },
  week: { flexDirection: 'row' },
  weekdays: { height: WEEKDAY_ROW_HEIGHT, alignItems: 'center' },
  column: { flex: 1 },
});
