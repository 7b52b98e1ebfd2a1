import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRowLabel, type GridColumn, type GridRow } from '@/domain/layout/week-layout';
import { joinText } from '@/domain/text/join-text';
import type { Weekday } from '@/domain/time/date';
import { MINUTES_PER_DAY } from '@/domain/time/minutes';
import { CompactText } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

import { getRectStyle } from './grid-context';

type WeekdayHeaderProps = { columns: GridColumn[]; todayWeekday?: Weekday; weekdayFormat: 'short' | 'narrow' };

export function WeekdayHeader({ columns, todayWeekday, weekdayFormat }: WeekdayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatWeekday } = useLocalizer();
  return (
    <View style={styles.header}>
      {columns.map(({ weekday }) => {
        const isToday = weekday === todayWeekday;
        const accessibleName = joinText([formatWeekday(weekday, 'long'), isToday ? t('common.today') : null], ', ');
        return (
          <View key={weekday} accessible role="heading" aria-label={accessibleName} style={styles.headerCell}>
            <View style={[styles.pill, isToday && { backgroundColor: colors.accent }]}>
              <CompactText
                variant={isToday ? 'captionBold' : 'caption'}
                color={isToday ? 'onAccent' : 'textSecondary'}
                numberOfLines={1}
              >
                {formatWeekday(weekday, weekdayFormat)}
              </CompactText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

/** The row lines with their labels. Screen readers skip them, because each block names its own time. */
export function RowAxis({ rows, axisWidth }: { rows: GridRow[]; axisWidth: number }): ReactElement[] {
  const colors = useColors();
  const localizer = useLocalizer();
  return rows.map((row) => {
    const { number, time } = getRowLabel(row, localizer);
    // Periods are in the school day, but any other 9:00 could be in the morning or the evening.
    const showsMeridiem = !localizer.uses24HourClock && (row.kind === 'hour' || row.kind === 'extra');
    const colorStyle = { borderColor: colors.line, backgroundColor: row.kind === 'break' ? colors.surface : undefined };
    return (
      <View
        key={row.startMin}
        aria-hidden
        style={[getRectStyle({ ...row, left: 0, width: 1 }), styles.row, colorStyle]}
      >
        <View style={[styles.rowLabel, row.kind === 'hour' && styles.hourLabel, { width: axisWidth }]}>
          {number !== undefined && (
            <CompactText variant="captionBold" color="textSecondary">
              {number}
            </CompactText>
          )}
          {time !== undefined && (
            <CompactText variant="small" color="textSecondary">
              {time}
            </CompactText>
          )}
          {showsMeridiem && (
            <CompactText variant="small" color="textSecondary">
              {localizer.translate(row.startMin < MINUTES_PER_DAY / 2 ? 'calendar.am' : 'calendar.pm')}
            </CompactText>
          )}
        </View>
      </View>
    );
  });
}

export function ColumnLines({ columns }: { columns: GridColumn[] }): ReactElement[] {
  const colors = useColors();
  return columns.map((column) => (
    <View
      key={column.weekday}
      style={[getRectStyle({ ...column, top: 0, height: 1 }), styles.column, { borderColor: colors.line }]}
    />
  ));
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingVertical: 5 },
  headerCell: { flex: 1, alignItems: 'center' },
  pill: { width: '100%', maxWidth: 52, alignItems: 'center', paddingVertical: 3, borderRadius: RADII.pill },
  row: { borderTopWidth: StyleSheet.hairlineWidth },
  rowLabel: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  hourLabel: { justifyContent: 'flex-start', paddingTop: 3 },
  column: { borderLeftWidth: StyleSheet.hairlineWidth },
});
