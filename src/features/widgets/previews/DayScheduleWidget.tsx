import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PreviewProps } from './preview-props';
import { ScheduleRow } from './ScheduleRow';
import { WidgetHeader } from './WidgetHeader';
import { WidgetText } from './WidgetText';

const MAX_ROW_COUNT = 7;

export function DayScheduleWidget({ preview }: PreviewProps): ReactElement {
  const { dateText, entry, timetable, timer } = preview;
  const rows = timer ? preview.rows : preview.boardRows;
  // On a long day, finished classes are dropped first.
  const firstIndex = timer ? Math.min(entry.doneCount, Math.max(0, rows.length - MAX_ROW_COUNT)) : 0;

  return (
    <>
      <WidgetHeader heading={dateText} detail={timetable.title} />
      {!timer && (
        <View style={styles.summary}>
          <WidgetText isBold size={17}>
            {entry.heading}
          </WidgetText>
          <WidgetText isBold color="textSecondary">
            {rows.length > 0 ? entry.dayText : entry.headline}
          </WidgetText>
        </View>
      )}
      <View style={styles.rows}>
        {rows.slice(firstIndex, firstIndex + MAX_ROW_COUNT).map(({ row, status }, index) => (
          <ScheduleRow
            key={row.sessionId}
            row={row}
            status={status}
            timerPhrase={firstIndex + index === entry.doneCount ? timer?.phrase : undefined}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, marginTop: 4 },
  rows: { flex: 1, marginTop: 6, marginBottom: -6 },
});
