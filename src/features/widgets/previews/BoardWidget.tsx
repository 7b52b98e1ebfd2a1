import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

import type { PreviewProps } from './preview-props';
import { FittedWidgetText, WidgetText } from './WidgetText';

const ROW_COUNT = 3;
const LOCATION_WIDTH = 60;
const CURRENT_STATUS_COLOR = '#86DFA4';

export function BoardWidget({ preview: { boardRows, entry, labels, timetable } }: PreviewProps): ReactElement {
  const colors = useColors();
  const timeStyle = { width: useLocalizer().uses24HourClock ? 44 : 70 };
  const rowStyle = [styles.columns, styles.row, { borderColor: colors.line }];

  return (
    <View>
      <View style={[styles.columns, styles.header]}>
        <WidgetText size={9.5} style={[styles.capitals, timeStyle]}>
          {labels.boardTime}
        </WidgetText>
        <WidgetText size={9.5} style={[styles.capitals, styles.subject]}>
          {timetable.label ?? labels.boardSubject}
        </WidgetText>
        <WidgetText size={9.5} style={[styles.capitals, styles.location]}>
          {labels.boardLocation}
        </WidgetText>
        <WidgetText size={9.5} style={[styles.capitals, styles.status]}>
          {labels.boardStatus}
        </WidgetText>
      </View>
      {boardRows.slice(0, ROW_COUNT).map(({ row, status, statusText }) => (
        <View key={row.sessionId} style={rowStyle}>
          <WidgetText isBold size={14} color="accent" style={timeStyle}>
            {row.startText}
          </WidgetText>
          <WidgetText isBold size={13} numberOfLines={2} style={[styles.capitals, styles.subject]}>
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
            color={status === 'later' ? 'textSecondary' : 'text'}
            style={[styles.capitals, styles.status, status === 'current' && styles.current]}
          >
            {statusText}
          </WidgetText>
        </View>
      ))}
      {boardRows.length === 0 && (
        <View style={rowStyle}>
          <WidgetText isBold size={14} color="accent">
            {entry.headline}
          </WidgetText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  header: { height: 20 },
  row: { height: 38, borderTopWidth: 1 },
  capitals: { textTransform: 'uppercase' },
  subject: { flex: 1 },
  location: { width: LOCATION_WIDTH },
  status: { width: 64, textAlign: 'right' },
  current: { color: CURRENT_STATUS_COLOR },
});
