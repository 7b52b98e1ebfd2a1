import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinText } from '@/domain/text/join-text';
import { type RowState, selectVisibleRows } from '@/domain/widgets/row-states';
import type { ColorToken } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

import { MoreCount } from './MoreCount';
import type { PreviewProps } from './preview-props';
import { FittedWidgetText, WidgetText } from './WidgetText';

const ROW_CAPACITY = 3;
const LOCATION_WIDTH = 60;
const CURRENT_STATUS_COLOR = '#86DFA4';

function getStatusColor(status: RowState['status'], tagText: string): ColorToken {
  if (status === 'cancelled') return 'danger';
  if (tagText !== '') return 'accent';
  return status === 'later' ? 'textSecondary' : 'text';
}

export function BoardWidget({ preview: { boardRows, entry, labels, contextText } }: PreviewProps): ReactElement {
  const colors = useColors();
  const timeStyle = { width: useLocalizer().uses24HourClock ? 44 : 70 };
  const { rows, hiddenCount } = selectVisibleRows(boardRows, ROW_CAPACITY);
  const rowStyle = [styles.columns, styles.row, hiddenCount > 0 && styles.cutRow, { borderColor: colors.line }];

  return (
    <>
      <View>
        <View style={[styles.columns, styles.header]}>
          <WidgetText size={9.5} style={[styles.capitals, timeStyle]}>
            {labels.boardTime}
          </WidgetText>
          <WidgetText size={9.5} style={[styles.capitals, styles.subject]}>
            {joinText([entry.dayText, contextText]) || labels.boardSubject}
          </WidgetText>
          <WidgetText size={9.5} style={[styles.capitals, styles.location]}>
            {labels.boardLocation}
          </WidgetText>
          <WidgetText size={9.5} style={[styles.capitals, styles.status]}>
            {labels.boardStatus}
          </WidgetText>
        </View>
        {rows.map(({ row, status, statusText }, index) => (
          <View key={index} style={rowStyle}>
            <WidgetText isBold size={14} color="accent" style={timeStyle}>
              {row.startText}
            </WidgetText>
            <WidgetText
              isBold
              size={13}
              numberOfLines={2}
              style={[styles.capitals, styles.subject, row.isCancelled && styles.cancelled]}
            >
              {row.subject}
            </WidgetText>
            <FittedWidgetText
              text={row.location}
              width={LOCATION_WIDTH}
              height={28}
              maxFontSize={14}
              minFontSize={10}
              style={[styles.location, { color: colors.accent }]}
            />
            <WidgetText
              isBold
              size={9.5}
              numberOfLines={2}
              color={getStatusColor(status, row.tagText)}
              style={[styles.capitals, styles.status, status === 'current' && styles.current]}
            >
              {statusText}
            </WidgetText>
          </View>
        ))}
      </View>
      <MoreCount count={hiddenCount} labels={labels} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  header: { height: 20 },
  row: { height: 38, borderTopWidth: 1 },
  cutRow: { height: 35 },
  cancelled: { textDecorationLine: 'line-through' },
  capitals: { textTransform: 'uppercase' },
  subject: { flex: 1 },
  location: { width: LOCATION_WIDTH },
  status: { width: 64, textAlign: 'right' },
  current: { color: CURRENT_STATUS_COLOR },
});
