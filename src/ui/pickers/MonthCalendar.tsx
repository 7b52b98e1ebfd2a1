import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import {
  addDays,
  clampDate,
  type DateRange,
  DAYS_PER_WEEK,
  isDateInRanges,
  type IsoDate,
  WEEKDAYS,
} from '@/domain/time/date';
import { getMonthStart, getNextMonthStart, getPreviousMonthStart, listMonthWeeks } from '@/domain/time/month-calendar';
import { IconButton } from '@/ui/IconButton';
import { InsideSheetContext } from '@/ui/sheet/inside-sheet-context';
import { CompactText } from '@/ui/Text';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useLocalizer } from '@/ui/use-localizer';

import { CalendarDay } from './CalendarDay';

const SELECTABLE_DAY_COUNT = 730;
const WEEK_GAP = 4;
const MAX_WEEK_COUNT = 6;
const WEEKDAY_ROW_HEIGHT = 24;

export type MonthCalendarProps = {
  today: IsoDate;
  /** One date, separate dates or a range. */
  selection: IsoDate | IsoDate[] | DateRange | null;
  /** The calendar opens on its month. It defaults to the first selected date, or else to `today`. */
  initialDate?: IsoDate;
  /** Inclusive bounds of the dates that can be tapped. Each defaults to two years from `today`. */
  minDate?: IsoDate;
  maxDate?: IsoDate;
  /** To select a range with two taps, pass `date` to `extendSelection`. */
  onSelectDate: (date: IsoDate) => void;
};

function listSelectedRanges(selection: MonthCalendarProps['selection']): DateRange[] {
  return [selection ?? []].flat().map((item) => (typeof item === 'string' ? { startDate: item, endDate: item } : item));
}

export function MonthCalendar({
  today,
  selection,
  initialDate,
  onSelectDate,
  ...bounds
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useLocalizer();
  const isInsideSheet = useContext(InsideSheetContext);
  const minDate = bounds.minDate ?? addDays(today, -SELECTABLE_DAY_COUNT);
  const maxDate = bounds.maxDate ?? addDays(today, SELECTABLE_DAY_COUNT);
  const selectedRanges = listSelectedRanges(selection);
  const [monthStart, setMonthStart] = useState(
    getMonthStart(initialDate ?? selectedRanges[0]?.startDate ?? clampDate(today, minDate, maxDate)),
  );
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
                  selectedRange={selectedRanges.find((range) => isDateInRanges(date, [range]))}
                  isToday={date === today}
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
