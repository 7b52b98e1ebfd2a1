import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRowLabel, type GridRow } from '@/domain/layout/week-layout';
import { getDayPeriodLabel } from '@/domain/text/week-text';
import { CompactText } from '@/ui/Text';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

import { getRectStyle } from './grid-context';

function RowLabel({ row, width }: { row: GridRow; width: number }): ReactElement {
  const localizer = useLocalizer();
  const { number, time } = getRowLabel(row, localizer);
  const dayPeriod = getDayPeriodLabel(row, localizer);
  const dayPeriodText = dayPeriod !== null && (
    <CompactText variant="small" color="textSecondary">
      {dayPeriod}
    </CompactText>
  );
  return (
    <View style={[styles.rowLabel, row.kind === 'hour' && styles.hourLabel, { width }]}>
      {localizer.hasLeadingDayPeriod && dayPeriodText}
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
      {!localizer.hasLeadingDayPeriod && dayPeriodText}
    </View>
  );
}

/**
 * The row lines with their labels. Screen readers skip them, because each block names its own time. Each layout has new
 * `rows`, and the React Compiler compares by identity, so they are compared by value.
 */
export const RowAxis = memo(function RowAxis({ rows, axisWidth }: { rows: GridRow[]; axisWidth: number }) {
  const colors = useColors();
  return rows.map((row, index) => (
    <View
      key={index}
      aria-hidden
      style={[
        getRectStyle({ ...row, left: 0, width: 1 }),
        styles.row,
        { borderColor: colors.line, backgroundColor: row.kind === 'break' ? colors.surface : undefined },
      ]}
    >
      <RowLabel row={row} width={axisWidth} />
    </View>
  ));
}, isEqual);

export function ColumnLines({ columnCount }: { columnCount: number }): ReactElement[] {
  const colors = useColors();
  return Array.from({ length: columnCount }, (_, index) => (
    <View key={index} style={[styles.column, { left: `${(100 * index) / columnCount}%`, borderColor: colors.line }]} />
  ));
}

const styles = StyleSheet.create({
  row: { borderTopWidth: StyleSheet.hairlineWidth },
  rowLabel: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  hourLabel: { justifyContent: 'flex-start', paddingTop: 3 },
  column: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: StyleSheet.hairlineWidth },
});
