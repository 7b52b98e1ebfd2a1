import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinText } from '@/domain/text/join-text';
import { selectVisibleRows } from '@/domain/widgets/row-states';

import { TimerPhrase } from './LiveText';
import { MoreCount } from './MoreCount';
import type { PreviewProps } from './preview-props';
import { ScheduleRow } from './ScheduleRow';
import { WidgetHeader } from './WidgetHeader';
import { WidgetText } from './WidgetText';

const ROW_CAPACITY = 7;

export function DayScheduleWidget({ preview }: PreviewProps): ReactElement {
  const { dateText, entry, labels, timetable, scheduleTemplate } = preview;
  const { rotationText } = scheduleTemplate;
  const { rows, hiddenCount } = selectVisibleRows(preview.scheduleRows, ROW_CAPACITY);
  const timedStatus = entry.phase === 'inClass' ? 'current' : 'next';

  return (
    <>
      <WidgetHeader heading={joinText([dateText, entry.countdown && rotationText])} detail={timetable.title} />
      {!entry.countdown && (
        <View style={styles.summary}>
          <WidgetText isBold size={17}>
            {entry.heading}
          </WidgetText>
          <WidgetText isBold color="textSecondary">
            {joinText([entry.dayText, rotationText])}
          </WidgetText>
        </View>
      )}
      <View style={[styles.rows, hiddenCount > 0 && styles.cutRows]}>
        {rows.map(({ row, status }, index) => (
          <ScheduleRow
            key={index}
            row={row}
            status={status}
            timer={status === timedStatus && <TimerPhrase preview={preview} />}
          />
        ))}
      </View>
      <MoreCount count={hiddenCount} labels={labels} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, marginTop: 4 },
  rows: { flex: 1, marginTop: 6, marginBottom: -6 },
  cutRows: { marginBottom: 3 },
});
